import { fileURLToPath } from "node:url";
import type { Page, ViewportSize } from "@playwright/test";
import { VIEWPORTS } from "./environment";

const OUTPUT_DIRECTORY = fileURLToPath(new URL("../../../screenshots", import.meta.url));

/** Layout callbacks and sheet positions settle over several frames after a resize. */
const SETTLE_FRAME_COUNT = 12;

export async function applyDisplay(page: Page, viewport: ViewportSize, colorScheme: "light" | "dark"): Promise<void> {
	await page.setViewportSize(viewport);
	await page.emulateMedia({ colorScheme });
	await page.evaluate(async (frameCount) => {
		for (let index = 0; index < frameCount; index++) await new Promise(requestAnimationFrame);
	}, SETTLE_FRAME_COUNT);
}

/** Writes `screenshots/<name>/<size>-<scheme>.png`, and `screenshots/<name>.png` with all of them side by side. */
export async function saveScreenshots(page: Page, name: string): Promise<void> {
	const images = { phone: "", phoneLandscape: "", tablet: "" };
	for (const viewport of Object.values(VIEWPORTS)) {
		for (const colorScheme of ["light", "dark"] as const) {
			await applyDisplay(page, viewport, colorScheme);
			const png = await page.screenshot({
				path: `${OUTPUT_DIRECTORY}/${name}/${viewport.width}x${viewport.height}-${colorScheme}.png`,
			});
			images[getImageGroup(viewport)] += `<img src="data:image/png;base64,${png.toString("base64")}">`;
		}
	}

	const overviewPage = await page.context().newPage();
	await overviewPage.setViewportSize({ width: 1700, height: 1140 });
	await overviewPage.setContent(`
		<style>body { margin: 4px; background: #8f9bb3 } div { display: flex; align-items: start } img { margin: 6px }</style>
		<div><div style="zoom: 0.75">${images.phone}</div><div style="zoom: 0.6; flex-direction: column">${images.phoneLandscape}</div></div>
		<div style="zoom: 0.405">${images.tablet}</div>`);
	await overviewPage.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.png` });
}

function getImageGroup(viewport: ViewportSize) {
	if (viewport === VIEWPORTS.phoneLandscape) return "phoneLandscape";
	return viewport.width <= VIEWPORTS.phone.width ? "phone" : "tablet";
}
