import { HOUR_MS } from "@crewlark/domain/time/duration";
import {
	createUserWithDevice,
	listSettledPushes,
	NEW_YORK_QUIET_HOURS,
	QUIET_INSTANT,
} from "../support/notice-fixtures";
import { createCrewedTrip, createDraftTrip } from "../support/trip-fixtures";
import { getButton, pressButton } from "./support/actions";
import { buildShuttleLegs, getLeg, getLegField } from "./support/editor-actions";
import { expect, test } from "./support/fixtures";
import {
	chooseAssignmentAction,
	chooseTripAction,
	getAssignmentRow,
	getTripSummary,
	openTrip,
} from "./support/trip-actions";

let admin;
test.beforeEach(async ({ server }) => {
	admin = await server.createUser("admin");
});

async function openTripAsAdmin(openApp, trip) {
	const { page } = await openApp(admin);
	await openTrip(page, trip.code);
	return page;
}

test("publishing a draft opens its seats", async ({ server, openApp }) => {
	const page = await openTripAsAdmin(openApp, await createDraftTrip(server, admin));
	await expect(getTripSummary(page)).toContainText("Draft");
	await expect(getButton(page, "Assign pilot seat")).toBeHidden();
	await pressButton(page, "Publish");
	await expect(getButton(page, "Assign pilot seat")).toBeVisible();
});

test("completing a trip leaves only Duplicate and History", async ({ server, openApp }) => {
	const trip = await createCrewedTrip(server, admin, [await server.createUser("contractor")], { startInHours: 1 });
	server.clock.advance(5 * HOUR_MS);
	const page = await openTripAsAdmin(openApp, trip);
	await chooseTripAction(page, "Mark complete");
	await pressButton(page, "Complete trip");

	await expect(getTripSummary(page)).toContainText("Completed");
	await pressButton(page, "Trip actions");
	await expect(page.getByRole("dialog").getByRole("button", { name: /^(?!Close)/ })).toHaveText([
		/Duplicate/,
		/History/,
	]);
});

test.describe("during quiet hours", () => {
	test.use({ serverOptions: { now: QUIET_INSTANT } });

	test("acceptance check 7, cancellation: everyone is withdrawn and gets a push", async ({ server, openApp }) => {
		const crew = [
			await createUserWithDevice(server, "contractor", NEW_YORK_QUIET_HOURS),
			await createUserWithDevice(server, "contractor", NEW_YORK_QUIET_HOURS),
		];
		const page = await openTripAsAdmin(openApp, await createCrewedTrip(server, admin, crew));
		await expect(getTripSummary(page)).toContainText("Confirmed");

		await chooseTripAction(page, "Cancel trip");
		await pressButton(page.getByRole("dialog", { name: /^Cancel/ }), "Cancel trip");

		await expect(getTripSummary(page)).toContainText("Cancelled");
		for (const pilot of crew) {
			await expect(getAssignmentRow(page, pilot.name)).toContainText("Withdrawn");
			expect(await listSettledPushes(server, pilot)).toMatchObject([
				{ urgent: true, payload: { title: expect.stringMatching(/cancelled/i) } },
			]);
		}
	});
});

test.describe("between the legs of a trip", () => {
	test.use({ serverOptions: { now: "2027-05-31T20:00:00Z" } });

	test("removing a pilot offers to cover the remaining legs", async ({ server, openApp }) => {
		const pilot = await server.createUser("contractor");
		const trip = await createCrewedTrip(server, admin, [pilot], { legs: buildShuttleLegs(2) });
		server.clock.advance(24 * HOUR_MS);
		const page = await openTripAsAdmin(openApp, trip);

		await chooseAssignmentAction(page, pilot.name, "Remove from trip");
		await pressButton(page, "Remove");
		await expect(getTripSummary(page)).toContainText("In progress");
		await pressButton(page, "Cover pilot seat");

		await expect(getLegField(page, 1, "From")).toContainText("KPBI");
		await expect(getLeg(page, 2)).toBeHidden();
	});
});
