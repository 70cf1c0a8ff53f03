import type { Locator, Page } from "@playwright/test";
import { getTripCard, pressButton } from "./actions";

export function searchTrips(page: Page, text: string): Promise<void> {
	return page.getByRole("searchbox", { name: "Search code or registration" }).fill(text);
}

/** Opens a trip whose card is rendered in the visible list. */
export function openTrip(page: Page, code: string): Promise<void> {
	return getTripCard(page, code).getByRole("button").first().click();
}

export async function chooseTripAction(page: Page, name: string): Promise<void> {
	await pressButton(page, "Trip actions");
	await pressButton(page.getByRole("dialog"), name);
}

/** The band at the top of the open trip, which holds its status. */
export function getTripSummary(page: Page): Locator {
	return page.getByRole("group", { name: "Trip summary" });
}

export function getAssignmentRow(page: Page, userName: string): Locator {
	return page.getByRole("group", { name: userName, exact: true });
}

export async function chooseAssignmentAction(page: Page, userName: string, name: string | RegExp): Promise<void> {
	await getAssignmentRow(page, userName).getByRole("button").first().click();
	await pressButton(page.getByRole("dialog"), name);
}

export function getCandidate(page: Page | Locator, name: string): Locator {
	return page.getByRole("checkbox", { name });
}
