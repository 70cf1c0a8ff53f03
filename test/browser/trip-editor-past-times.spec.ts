import { createCrewedTrip, readTrip } from "../support/trip-fixtures";
import { pressButton } from "./support/actions";
import { buildShuttleLegs, chooseTime, getLegField, openTripAction } from "./support/editor-actions";
import { expect, test } from "./support/fixtures";
import { getTripSummary } from "./support/trip-actions";

test.describe("a confirmed trip that is moved into the past", () => {
	let admin, trip, page;
	test.beforeEach(async ({ server, openApp }) => {
		admin = await server.createUser("admin");
		const pilot = await server.createUser("contractor");
		trip = await createCrewedTrip(server, admin, [pilot], { legs: buildShuttleLegs(1) });
		({ page } = await openTripAction(openApp, admin, trip.code, "Edit trip"));
		await chooseTime(page, 1, "Departs", "2027-04-01T09:00");
		await chooseTime(page, 1, "Arrives", "2027-04-01T12:00");
		await pressButton(page, "Save changes");
		await expect(page.getByRole("dialog")).toContainText("saving marks it Completed");
	});

	test("is unchanged after Keep editing", async () => {
		await pressButton(page, "Keep editing");
		await expect(getLegField(page, 1, "Departs")).toContainText("1 Apr 09:00");
		expect(await readTrip(admin, trip)).toMatchObject({ status: "confirmed", startAt: trip.startAt });
	});

	test("is completed after Save anyway", async () => {
		await pressButton(page, "Save anyway");
		await expect(getTripSummary(page)).toContainText("Completed");
	});
});
