import type { Locator, Page } from "@playwright/test";

/** The card of trip `code` within the My Trips section named `sectionTitle`. */
export function getCardInSection(page: Page, sectionTitle: string, code: string): Locator {
	return page.getByRole("group", { name: sectionTitle }).getByRole("group", { name: `Trip ${code}`, exact: true });
}

export function getWhatChangedCard(page: Page): Locator {
	return page.getByRole("group", { name: "What changed" });
}
