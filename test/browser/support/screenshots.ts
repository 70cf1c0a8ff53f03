import { fileURLToPath } from "node:url";
import type { Page } from "@playwright/test";
import { applyDisplay, type Display, getFormFactor, LARGE_TEXT_DISPLAY } from "./display";
import { VIEWPORTS } from "./environment";

const OUTPUT_DIRECTORY = fileURLToPath(new URL("../../../screenshots", import.meta.url));

const DISPLAYS: Display[] = [
	...Object.values(VIEWPORTS).flatMap((viewport): Display[] => [
		{ viewport, colorScheme: "light" },
		{ viewport, colorScheme: "dark" },
	]),
	LARGE_TEXT_DISPLAY,
];

/** Writes `screenshots/<name>/<size>-<variant>.png`, and `screenshots/<name>.png` with all of them side by side. */
export async function saveScreenshots(page: Page, name: string): Promise<void> {
	const images = { phone: "", phoneLandscape: "", tablet: "" };
	for (const display of DISPLAYS) {
		const { viewport, colorScheme } = display;
		const variant = display === LARGE_TEXT_DISPLAY ? "large-text" : colorScheme;
		await applyDisplay(page, display);
		const png = await page.screenshot({
			path: `${OUTPUT_DIRECTORY}/${name}/${viewport.width}x${viewport.height}-${variant}.png`,
		});
		images[getFormFactor(viewport)] += `<img src="data:image/png;base64,${png.toString("base64")}">`;
	}

	const overviewPage = await page.context().newPage();
	await overviewPage.setViewportSize({ width: 1960, height: 1140 });
	await overviewPage.setContent(`
		<style>body { margin: 4px; background: #8f9bb3 } div { display: flex; align-items: start } img { margin: 6px }</style>
		<div><div style="zoom: 0.75">${images.phone}</div><div style="zoom: 0.6; flex-direction: column">${images.phoneLandscape}</div></div>
		<div style="zoom: 0.405">${images.tablet}</div>`);
	await overviewPage.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.png` });
}
