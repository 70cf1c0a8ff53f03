import type { CDPSession, Page, ViewportSize } from "@playwright/test";
import { VIEWPORTS } from "./environment";
import { setFontScale } from "./font-scale";

export interface Display {
	viewport: ViewportSize;
	colorScheme: "light" | "dark";
	fontScale?: number;
}

export const LARGE_TEXT_DISPLAY: Display = { viewport: VIEWPORTS.smallPhone, colorScheme: "light", fontScale: 2 };

/** The status bar or notch and the home indicator of an iPhone and of an iPad. */
const SAFE_AREA_INSETS = {
	phone: { top: 47, right: 0, bottom: 34, left: 0 },
	phoneLandscape: { top: 0, right: 47, bottom: 21, left: 47 },
	tablet: { top: 24, right: 0, bottom: 20, left: 0 },
};

/** Layout callbacks and sheet positions settle over several frames after a resize. */
const SETTLE_FRAME_COUNT = 16;

const sessionsByPage = new WeakMap<Page, CDPSession>();

export function getFormFactor({ width, height }: ViewportSize): keyof typeof SAFE_AREA_INSETS {
	if (width <= VIEWPORTS.phone.width) return "phone";
	return height <= VIEWPORTS.phoneLandscape.height ? "phoneLandscape" : "tablet";
}

export async function applyDisplay(page: Page, { viewport, colorScheme, fontScale = 1 }: Display): Promise<void> {
	if (!sessionsByPage.has(page)) sessionsByPage.set(page, await page.context().newCDPSession(page));
	const insets = SAFE_AREA_INSETS[getFormFactor(viewport)];
	await sessionsByPage.get(page).send("Emulation.setSafeAreaInsetsOverride", { insets });
	await page.setViewportSize(viewport);
	await page.emulateMedia({ colorScheme });
	await setFontScale(page, fontScale);
	await page.evaluate(async (frameCount) => {
		for (let index = 0; index < frameCount; index++) await new Promise(requestAnimationFrame);
	}, SETTLE_FRAME_COUNT);
}
