import type { Locator, Page } from "@playwright/test";
import { getButton, openTab } from "./actions";

/** Resolves once the trips of the current month have loaded. */
export async function openCalendar(page: Page): Promise<void> {
	await openTab(page, "Calendar");
	await getButton(page, /^Monday .*, \d+ trips?$/)
		.first()
		.waitFor();
}

/** Matches one bar per week in the month view, or the trip's row in the week view. */
export function getTripBars(page: Page, code: string): Locator {
	return getButton(page, new RegExp(`^${code}, `));
}

/** `dayTitle` is a string such as "Monday 10 May". */
export function getDay(page: Page, dayTitle: string): Locator {
	return getButton(page, new RegExp(`^${dayTitle}, `));
}

/** Presses the day's number, because bars cover the middle of a day. */
export function selectDay(page: Page, dayTitle: string): Promise<void> {
	return getDay(page, dayTitle).click({ position: { x: 14, y: 14 } });
}
