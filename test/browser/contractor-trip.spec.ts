import { offerNewTrip } from "../support/notice-fixtures";
import { createCrewedTrip, delayTrip, offerSeat, readTrip, withdrawAssignment } from "../support/trip-fixtures";
import { getButton, getTripCard, getVisibleText, pressButton } from "./support/actions";
import { VIEWPORTS } from "./support/environment";
import { expect, test } from "./support/fixtures";
import { getWhatChangedCard } from "./support/my-trips-actions";
import { getTripSummary, openTrip } from "./support/trip-actions";

let admin, pilot;

test.beforeEach(async ({ server }) => {
	admin = await server.createUser("admin");
	pilot = await server.createUser("contractor");
});

test("an offer is accepted from its detail", async ({ server, openApp }) => {
	const { trip } = await offerNewTrip(server, admin, pilot);
	const { page } = await openApp(pilot);
	await openTrip(page, trip.code);
	await getVisibleText(page, "You’re offered the pilot seat").waitFor();

	await pressButton(page, "Accept");

	await expect(getVisibleText(page, "You accepted the pilot seat")).toBeVisible();
});

test("What changed shows two edits as their net change", async ({ server, openApp }) => {
	const trip = await createCrewedTrip(server, admin, [pilot]);
	const { page } = await openApp(pilot);
	await openTrip(page, trip.code);

	await delayTrip(admin, await delayTrip(admin, trip, 2), -0.5);

	await expect(getWhatChangedCard(page)).toContainText("Leg 1 leaves 1 h 30 min later");
	await expect(page.getByRole("group", { name: "Departs KTEB: 15:30 EDT (was 14:00 EDT)" })).toBeVisible();
});

test("Got it records the acknowledgement and keeps the acceptance", async ({ server, openApp }) => {
	const trip = await delayTrip(admin, await createCrewedTrip(server, admin, [pilot]), 2);
	const { page } = await openApp(pilot);

	await pressButton(page, /Times changed on leg 1/);
	await pressButton(page, "Got it");

	await expect(getWhatChangedCard(page)).toBeHidden();
	expect((await readTrip(admin, trip)).assignments).toMatchObject([
		{ state: "accepted", acknowledgement: "acknowledged" },
	]);
});

test("an edit that races with Got it stays pending", async ({ server, openApp }) => {
	const trip = await delayTrip(admin, await createCrewedTrip(server, admin, [pilot]), 2);
	const { page } = await openApp(pilot);
	await page.route("**/acknowledge", (route) => delayTrip(admin, trip, 1).then(() => route.continue()), { times: 1 });
	await openTrip(page, trip.code);

	await pressButton(page, "Got it");

	await expect(getWhatChangedCard(page)).toContainText("Leg 1 leaves 1 h later");
});

test("an open detail says when the trip is no longer assigned", async ({ server, openApp }) => {
	const trip = await createCrewedTrip(server, admin, [pilot]);
	const { page } = await openApp(pilot);
	await openTrip(page, trip.code);
	await getTripSummary(page).waitFor();

	await withdrawAssignment(admin, trip.assignments[0]);

	await expect(getVisibleText(page, "This trip is no longer assigned to you")).toBeVisible();
	await expect(getTripSummary(page)).toBeHidden();
});

test("an open detail of a withdrawn offer shows the trip when it is offered again", async ({ server, openApp }) => {
	const { trip, offer } = await offerNewTrip(server, admin, pilot);
	const { page } = await openApp(pilot);
	await openTrip(page, trip.code);
	await withdrawAssignment(admin, offer);
	await getVisibleText(page, "This trip is no longer assigned to you").waitFor();

	await offerSeat(admin, trip, pilot);

	await expect(getButton(page, "Accept")).toBeEnabled();
});

test("co-crew appears live with name and crew type", async ({ server, openApp }) => {
	const attendant = await server.createUser("contractor", { name: "Maya Lind", crewType: "flight_attendant" });
	const trip = await createCrewedTrip(server, admin, [pilot], { seats: { pilot: 1, flight_attendant: 1 } });
	const { page } = await openApp(pilot);
	await openTrip(page, trip.code);

	await offerSeat(admin, trip, attendant);

	const coCrew = page.getByRole("group", { name: "Crew with you" });
	await expect(coCrew).toContainText("Maya Lind");
	await expect(coCrew).toContainText("Flight attendant · awaiting reply");
});

test("narrowing a tablet's window keeps the open trip and the typed decline reason", async ({ server, openApp }) => {
	const { trip } = await offerNewTrip(server, admin, pilot);
	const { page } = await openApp(pilot, { viewport: VIEWPORTS.tabletLandscape });
	const reasonField = page.getByRole("textbox", { name: "Reason (optional)" });
	await openTrip(page, trip.code);
	await pressButton(getTripCard(page, trip.code), "Decline");
	await reasonField.fill("Away that week");

	await page.setViewportSize(VIEWPORTS.phone);

	await expect(reasonField).toHaveValue("Away that week");
	await pressButton(page, "Keep offer");
	await expect(getTripSummary(page)).toBeVisible();
});
