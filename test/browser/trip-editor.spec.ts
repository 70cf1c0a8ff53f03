import {
	createCrewedTrip,
	createDraftTrip,
	createPublishedTrip,
	listHistoryActions,
	readTrip,
} from "../support/trip-fixtures";
import { getButton, getVisibleText, pressButton } from "./support/actions";
import {
	buildShuttleLegs,
	chooseAircraft,
	chooseTime,
	fillTrip,
	getItinerary,
	getLeg,
	getLegField,
	getTextField,
	openNewTrip,
	openTripAction,
	setSeatCount,
} from "./support/editor-actions";
import { VIEWPORTS } from "./support/environment";
import { expect, test } from "./support/fixtures";
import { getTripSummary } from "./support/trip-actions";

const NEW_TRIP = { registration: "N780CL", type: "Falcon 8X", legs: buildShuttleLegs(1) };

let admin;
test.beforeEach(async ({ server }) => {
	admin = await server.createUser("admin");
});

async function listTrips() {
	return (await admin.api.listUpcomingTrips({ query: {} })).items;
}

/** Lets the next create reach the server, runs `beforeFailure`, and then fails the request. */
function dropCreateResponse(page, beforeFailure?) {
	return page.route(
		/\/trips$/,
		async (route) => {
			await route.fetch();
			await beforeFailure?.();
			await route.abort();
		},
		{ times: 1 },
	);
}

test("a draft is saved with the filled-in code, a new aircraft, seats and notes", async ({ openApp }) => {
	const { page } = await openNewTrip(openApp, admin);
	await fillTrip(page, { ...NEW_TRIP, seats: { Pilot: 1, Mechanic: 2 }, notes: "Two passengers." });
	const code = await getTextField(page, "Trip code").inputValue();
	await pressButton(page, "Save as Draft");

	await expect(getTripSummary(page)).toContainText("Draft");
	expect(await listTrips()).toMatchObject([
		{
			code,
			aircraft: { registration: "N780CL", type: "Falcon 8X" },
			requirements: [
				{ crewType: "pilot", count: 1 },
				{ crewType: "mechanic", count: 2 },
			],
			notes: "Two passengers.",
		},
	]);
});

test("a known registration fills in its type, whatever its case and hyphens", async ({ server, openApp }) => {
	await createDraftTrip(server, admin);
	const { page } = await openNewTrip(openApp, admin);
	await chooseAircraft(page, "n-650cl");
	await expect(getButton(page, /^Aircraft type/)).toContainText("Gulfstream G650");
});

test("an airport of a current trip is chosen in one tap, and the destination is asked for next", async ({
	server,
	openApp,
}) => {
	await createDraftTrip(server, admin);
	const { page } = await openNewTrip(openApp, admin, { reducedMotion: "no-preference" });
	await getLegField(page, 1, "From").click();
	await expect(page.getByRole("searchbox")).toBeFocused();
	await pressButton(page, /^KTEB Teterboro/);
	await expect(page.getByRole("dialog", { name: "Where to?" }).getByRole("searchbox")).toBeFocused();
	await expect(getVisibleText(page, "Leg 1, from KTEB")).toBeInViewport();
});

test("a tail swap to a new aircraft does not inherit the old type", async ({ server, openApp }) => {
	const trip = await createPublishedTrip(server, admin);
	const { page } = await openTripAction(openApp, admin, trip.code, "Edit trip");
	await chooseAircraft(page, "g-lark");
	await expect(getTextField(page, "Aircraft type")).toHaveValue("");
	await pressButton(page, "Save changes");
	await expect(getVisibleText(page, "Enter the aircraft type.")).toBeVisible();
});

test("a busy aircraft gets a warning and is still saved", async ({ server, openApp }) => {
	const otherTrip = await createPublishedTrip(server, admin, { legs: buildShuttleLegs(2) });
	const { page } = await openNewTrip(openApp, admin);
	await fillTrip(page, { registration: "N650CL", legs: buildShuttleLegs(1) });
	await expect(getVisibleText(page, `N650CL is already on trip ${otherTrip.code} (1 – 2 Jun).`)).toBeVisible();
	await pressButton(page, "Publish");
	await expect(getTripSummary(page)).toContainText("Published");
});

test("a code that the server refuses is scrolled into view and can be corrected", async ({ server, openApp }) => {
	const otherTrip = await createDraftTrip(server, admin);
	const { page } = await openNewTrip(openApp, admin, { viewport: VIEWPORTS.smallPhone });
	await fillTrip(page, { ...NEW_TRIP, code: otherTrip.code.toLowerCase(), notes: "Two passengers." });
	await pressButton(page, "Publish");
	await expect(getVisibleText(page, "Another trip already has this code.")).toBeInViewport();

	await getTextField(page, "Trip code").fill("pop-up-1");
	await pressButton(page, "Publish");
	await expect(page.getByRole("heading", { name: "POP-UP-1" })).toBeVisible();
});

test("a refused save of 50 legs scrolls to the first invalid one", async ({ server, openApp }) => {
	const trip = await createDraftTrip(server, admin, { legs: buildShuttleLegs(50) });
	const { page } = await openTripAction(openApp, admin, trip.code, "Edit trip");
	await chooseTime(page, 30, "Arrives", "2027-06-30T08:00");
	await getTextField(page, "Notes").fill("Typed at the end of the form.");
	await expect(getVisibleText(page, "A trip has at most 50 legs.")).toBeVisible();
	await pressButton(page, "Publish");
	await expect(getLeg(page, 30).getByRole("alert")).toBeInViewport();
});

test("seats cannot be lowered below the accepted crew", async ({ server, openApp }) => {
	const trip = await createCrewedTrip(server, admin, [await server.createUser("contractor")]);
	const { page } = await openTripAction(openApp, admin, trip.code, "Edit trip");
	await setSeatCount(page, "Pilot", 0);
	await pressButton(page, "Save changes");
	await expect(getVisibleText(page, /^1 person has accepted a pilot seat/)).toBeInViewport();
});

test("legs keep their ids when one is removed and the others are delayed", async ({ server, openApp }) => {
	const trip = await createPublishedTrip(server, admin, { legs: buildShuttleLegs(3) });
	const { page } = await openTripAction(openApp, admin, trip.code, "Edit trip");
	await pressButton(page, "Leg 1 options");
	await pressButton(page, "Remove leg");
	await pressButton(page, "Leg 1 options");
	await pressButton(page, /^Delay/);
	await page.getByRole("radio", { name: "+30 min" }).click();
	await pressButton(page, "Use new times");
	await pressButton(page, "Save changes");

	await expect(getItinerary(page)).toContainText("09:30 EDT");
	expect((await readTrip(admin, trip)).legs).toMatchObject([
		{ id: trip.legs[1].id, departAt: "2027-06-02T13:30:00.000Z" },
		{ id: trip.legs[2].id, departAt: "2027-06-03T13:30:00.000Z" },
	]);
});

test("an edit that makes crew overlap is saved only with a logged override", async ({ server, openApp }) => {
	const pilot = await server.createUser("contractor", { name: "Ana Ruiz" });
	const [firstLeg, secondLeg] = buildShuttleLegs(2);
	const trip = await createCrewedTrip(server, admin, [pilot], { legs: [firstLeg] });
	const nextTrip = await createCrewedTrip(server, admin, [pilot], { legs: [secondLeg] });
	const { page } = await openTripAction(openApp, admin, trip.code, "Edit trip");
	await chooseTime(page, 1, "Arrives", "2027-06-02T10:00");
	await pressButton(page, "Save changes");
	await expect(page.getByRole("dialog")).toContainText(`Ana Ruiz has accepted trip ${nextTrip.code} at the same time.`);
	expect((await readTrip(admin, trip)).version).toBe(trip.version);

	await pressButton(page, "Save anyway");
	await expect(getItinerary(page)).toContainText("10:00 EDT +1");
	expect(await listHistoryActions(admin, trip)).toContain("trip.overlap_overridden");
});

test("an untouched editor closes without a question", async ({ openApp }) => {
	const { page } = await openNewTrip(openApp, admin);
	await expect(getTextField(page, "Trip code")).toHaveValue(/^CL-/);
	await pressButton(page, "Close editor");
	await expect(page.getByRole("tab", { name: /^Trips/ })).toBeVisible();
});

test("closing an edited form asks before its values are discarded", async ({ openApp }) => {
	const { page } = await openNewTrip(openApp, admin);
	await chooseTime(page, 1, "Departs", "2027-06-01T09:00");
	await pressButton(page, "Close editor");
	await pressButton(page, "Keep editing");
	await expect(getLegField(page, 1, "Departs")).toContainText("1 Jun 09:00");

	await pressButton(page, "Close editor");
	await pressButton(page, "Discard");
	await expect(page.getByRole("tab", { name: /^Trips/ })).toBeVisible();
});

test("resizing keeps typed text and its focus", async ({ openApp }) => {
	const { page } = await openNewTrip(openApp, admin);
	await getTextField(page, "Notes").fill("Half a sent");
	for (const viewport of [VIEWPORTS.phoneLandscape, VIEWPORTS.tabletLandscape, VIEWPORTS.phone]) {
		await page.setViewportSize(viewport);
		await expect(getButton(page, "Publish")).toBeInViewport();
		await expect(getTextField(page, "Notes")).toHaveValue("Half a sent");
		await expect(getTextField(page, "Notes")).toBeFocused();
	}
});

test("offline, saving is disabled and the form keeps its values and its code", async ({ openApp }) => {
	const { page, setOffline } = await openNewTrip(openApp, admin);
	await fillTrip(page, NEW_TRIP);
	const code = await getTextField(page, "Trip code").inputValue();
	await setOffline(true);
	await expect(getButton(page, "Publish")).toBeDisabled();
	await expect(getVisibleText(page, "You’re offline. Reconnect to make changes.")).toBeVisible();

	await setOffline(false);
	await pressButton(page, "Publish");
	await expect(page.getByRole("heading", { name: code })).toBeVisible();
});

test("a create whose response is lost opens the one trip that it made", async ({ openApp }) => {
	const { page } = await openNewTrip(openApp, admin);
	await fillTrip(page, NEW_TRIP);
	await dropCreateResponse(page);
	await Promise.all([page.waitForEvent("requestfailed"), pressButton(page, "Publish")]);
	await expect(getTripSummary(page)).toContainText("Published");
	expect(await listTrips()).toHaveLength(1);
});

test("saving other values after a lost response updates the trip that it made", async ({ openApp }) => {
	const { page, setOffline } = await openNewTrip(openApp, admin);
	await fillTrip(page, NEW_TRIP);
	await dropCreateResponse(page, () => setOffline(true));
	await Promise.all([
		page.waitForEvent("requestfailed", (request) => request.method() === "POST"),
		pressButton(page, "Save as Draft"),
	]);
	await expect(getButton(page, "Save as Draft")).toHaveAttribute("aria-busy", "false");
	await getTextField(page, "Trip code").fill("RENAMED");

	await setOffline(false);
	await pressButton(page, "Publish");
	await expect(getTripSummary(page)).toContainText("Published");
	expect(await listTrips()).toMatchObject([{ code: "RENAMED", version: 2 }]);
});
