import { addDays } from "@crewlark/domain/time/local-time";
import { expect, type Locator, type Page } from "@playwright/test";
import { getButton, pressButton } from "./actions";
import { chooseTripAction, openTrip, searchTrips } from "./trip-actions";

type AirportLabel = "From" | "To";
type TimeLabel = "Departs" | "Arrives";

export interface LegEntry {
	/** Omitted: the leg starts where the previous one ended. */
	origin?: string;
	destination: string;
	departLocal: string;
	arriveLocal: string;
}

export interface TripEntry {
	code?: string;
	registration: string;
	/** Required for a new aircraft, and omitted for a known one. */
	type?: string;
	legs: LegEntry[];
	/** Seat counts by crew type label, such as `{ Pilot: 1 }`. A new trip starts with 2 pilots. */
	seats?: Record<string, number>;
	notes?: string;
}

export function getLeg(page: Page, legNumber: number): Locator {
	return page.getByRole("group", { name: `Leg ${legNumber}`, exact: true });
}

export function getLegField(page: Page, legNumber: number, label: AirportLabel | TimeLabel): Locator {
	return getButton(page, new RegExp(`^Leg ${legNumber} ${label}`));
}

export function getTextField(page: Page, label: string): Locator {
	return page.getByRole("textbox", { name: label, exact: true });
}

/** Types `text` in the open search sheet named `title` and chooses the first option. */
export async function chooseFirstOption(page: Page, title: string, text: string): Promise<void> {
	const sheet = page.getByRole("dialog", { name: title, exact: true });
	await sheet.getByRole("searchbox").fill(text);
	await sheet.getByRole("searchbox").press("Enter");
	await expect(sheet).toBeHidden();
}

export async function chooseAircraft(page: Page, registration: string): Promise<void> {
	await pressButton(page, /^Registration/);
	await chooseFirstOption(page, "Aircraft", registration);
}

/** After an origin, the editor opens the sheet of a blank destination by itself. */
export async function chooseAirport(page: Page, legNumber: number, label: AirportLabel, text: string): Promise<void> {
	await getLegField(page, legNumber, label).click();
	await chooseFirstOption(page, `Where ${label.toLowerCase()}?`, text);
}

/** Enters `value` in the open date or date-time picker. */
export async function confirmPicker(page: Page, value: string): Promise<void> {
	await page.getByLabel(/^Date( and time)?$/).fill(value);
	await pressButton(page, "Done");
}

export async function chooseTime(page: Page, legNumber: number, label: TimeLabel, localTime: string): Promise<void> {
	await getLegField(page, legNumber, label).click();
	await confirmPicker(page, localTime);
}

export async function setSeatCount(page: Page, crewTypeLabel: string, count: number): Promise<void> {
	const stepper = page.getByRole("group", { name: `${crewTypeLabel} seats`, exact: true });
	await stepper.waitFor();
	const [currentCount = "0"] = await stepper.getByRole("status").allTextContents();
	const difference = count - Number(currentCount);
	for (let pressCount = 0; pressCount < Math.abs(difference); pressCount++) {
		await pressButton(stepper, difference > 0 ? /^Add/ : /^Remove/);
	}
}

/** Fills in the open, blank editor without saving. */
export async function fillTrip(
	page: Page,
	{ code, registration, type, legs, seats = {}, notes }: TripEntry,
): Promise<void> {
	await expect(getTextField(page, "Trip code")).not.toHaveValue("");
	if (code) await getTextField(page, "Trip code").fill(code);
	await chooseAircraft(page, registration);
	if (type) await getTextField(page, "Aircraft type").fill(type);

	for (const [index, leg] of legs.entries()) {
		const legNumber = index + 1;
		if (index === 0) await chooseAirport(page, legNumber, "From", leg.origin);
		else await pressButton(page, "Add leg");
		await chooseFirstOption(page, "Where to?", leg.destination);
		if (index > 0 && leg.origin && leg.origin !== legs[index - 1].destination) {
			await chooseAirport(page, legNumber, "From", leg.origin);
		}
		await chooseTime(page, legNumber, "Departs", leg.departLocal);
		await chooseTime(page, legNumber, "Arrives", leg.arriveLocal);
	}
	for (const [crewTypeLabel, count] of Object.entries(seats)) await setSeatCount(page, crewTypeLabel, count);
	if (notes) await getTextField(page, "Notes").fill(notes);
}

/** Opens the app as `admin` on a blank editor. */
export async function openNewTrip(openApp, admin: { id: string }, contextOptions?) {
	const app = await openApp(admin, contextOptions);
	await getButton(app.page, "New trip").first().click();
	return app;
}

/** Opens the app as `admin` on the trip `code`, and chooses `actionName` from its menu. */
export async function openTripAction(openApp, admin: { id: string }, code: string, actionName: string) {
	const app = await openApp(admin);
	await searchTrips(app.page, code);
	await openTrip(app.page, code);
	await chooseTripAction(app.page, actionName);
	return app;
}

export function getItinerary(page: Page): Locator {
	return page.getByRole("list", { name: "Itinerary" });
}

/** Legs of 3 hours between KTEB and KPBI, one a day from 1 June 2027. */
export function buildShuttleLegs(legCount: number): LegEntry[] {
	return Array.from({ length: legCount }, (_value, index) => {
		const [origin, destination] = index % 2 === 0 ? ["KTEB", "KPBI"] : ["KPBI", "KTEB"];
		const date = addDays("2027-06-01", index);
		return { origin, destination, departLocal: `${date}T09:00`, arriveLocal: `${date}T12:00` };
	});
}
