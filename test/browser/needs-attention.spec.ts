import { HOUR_MS } from "@crewlark/domain/time/duration";
import {
	acceptOffer,
	acknowledgeChange,
	cancelTrip,
	createCrewedTrip,
	createPublishedTrip,
	declineOffer,
	delayTrip,
	offerSeat,
	readTrip,
} from "../support/trip-fixtures";
import { getButton, getTripCard, getVisibleText, pressButton } from "./support/actions";
import { buildShuttleLegs } from "./support/editor-actions";
import { expect, test } from "./support/fixtures";
import { chooseTripAction, getAssignmentRow, getCandidate, openTrip } from "./support/trip-actions";

let admin, pilot, page;
test.beforeEach(async ({ server, openApp }) => {
	admin = await server.createUser("admin");
	pilot = await server.createUser("contractor", { name: "Leo Marsh" });
	({ page } = await openApp(admin));
});

async function expectAttentionReason(trip, reason: string): Promise<void> {
	await expect(getButton(getTripCard(page, trip.code), new RegExp(`^${reason}`))).toBeVisible();
	await expect(page.getByRole("radio", { name: "Needs attention, 1" })).toBeVisible();
}

async function expectNoAttention(): Promise<void> {
	await expect(getVisibleText(page, "Nothing needs attention")).toBeVisible();
	await expect(page.getByRole("radio", { name: "Needs attention", exact: true })).toBeVisible();
}

test.describe("a reason appears and clears live", () => {
	test.beforeEach(async () => {
		await page.getByRole("radio", { name: "Needs attention" }).click();
		await expectNoAttention();
	});

	test("a seat without an offer", async ({ server }) => {
		const trip = await createPublishedTrip(server, admin);
		await expectAttentionReason(trip, "Pilot seat is open");
		await offerSeat(admin, trip, pilot);
		await expectNoAttention();
	});

	test("an offer unanswered for 12 hours", async ({ server }) => {
		const trip = await createPublishedTrip(server, admin);
		const offer = await offerSeat(admin, trip, pilot);
		server.clock.advance(12 * HOUR_MS);
		await expectAttentionReason(trip, "Leo Marsh hasn’t replied");
		await acceptOffer(pilot, offer);
		await expectNoAttention();
	});

	test("an unacknowledged change", async ({ server }) => {
		const trip = await delayTrip(admin, await createCrewedTrip(server, admin, [pilot]), 2);
		await expectAttentionReason(trip, "Leo Marsh hasn’t seen the change");
		await acknowledgeChange(pilot, trip);
		await expectNoAttention();
	});

	test("overlapping crew", async ({ server }) => {
		const acceptedTrip = await createCrewedTrip(server, admin, [pilot]);
		const trip = await createPublishedTrip(server, admin);
		await offerSeat(admin, trip, pilot, { overrideOverlap: true });
		await expectAttentionReason(trip, "Leo Marsh has an overlapping trip");
		await cancelTrip(admin, acceptedTrip);
		await expectNoAttention();
	});

	test("deactivated crew", async ({ server }) => {
		const trip = await createCrewedTrip(server, admin, [pilot]);
		await admin.api.deactivateUser({ params: { id: pilot.id }, body: { withdrawAccepted: false } });
		await expectAttentionReason(trip, "Leo Marsh is deactivated");
		await admin.api.reactivateUser({ params: { id: pilot.id } });
		await expectNoAttention();
	});

	test("a departure that passes with a seat open", async ({ server }) => {
		const trip = await createPublishedTrip(server, admin, { startInHours: 1 });
		const offer = await offerSeat(admin, trip, pilot);
		await expectAttentionReason(trip, "Leo Marsh hasn’t replied");
		server.clock.advance(HOUR_MS);
		await expectAttentionReason(trip, "Departure passed with a pilot seat open");
		await acceptOffer(pilot, offer);
		await expectNoAttention();
	});
});

test.describe("taps from the Trips tab", () => {
	let tapCounter;
	const getTapCount = () => tapCounter.evaluate(({ count }) => count);

	test.beforeEach(async () => {
		tapCounter = await page.evaluateHandle(() => {
			const counter = { count: 0 };
			window.addEventListener("pointerdown", () => counter.count++, { capture: true });
			return counter;
		});
	});

	test("a decline becomes a new offer in 4", async ({ server }) => {
		await server.createUser("contractor", { name: "Ana Ruiz" });
		await declineOffer(pilot, await offerSeat(admin, await createPublishedTrip(server, admin), pilot));

		await page.getByRole("radio", { name: "Needs attention" }).click();
		await pressButton(page, "Leo Marsh declined");
		await getCandidate(page, "Ana Ruiz").click();
		await pressButton(page, "Send offer");

		await expect(getAssignmentRow(page, "Ana Ruiz")).toContainText("Offered");
		expect(await getTapCount()).toBe(4);
	});

	test("an unanswered offer gets a reminder in 2", async ({ server }) => {
		await offerSeat(admin, await createPublishedTrip(server, admin), pilot);
		server.clock.advance(12 * HOUR_MS);

		await pressButton(page, "Leo Marsh hasn’t replied");
		await pressButton(page.getByRole("dialog", { name: "Leo Marsh" }), "Remind");

		await expect(getAssignmentRow(page, "Leo Marsh")).toContainText("Reminder ·");
		expect(await getTapCount()).toBe(2);
	});

	test("a whole trip is delayed by 2 hours and saved in 5", async ({ server }) => {
		const trip = await createCrewedTrip(server, admin, [pilot], { legs: buildShuttleLegs(2) });

		await openTrip(page, trip.code);
		await chooseTripAction(page, "Delay");
		await page.getByRole("radio", { name: "+2 h" }).click();
		await pressButton(page, "Save new times");

		await expect(page.getByRole("dialog")).toBeHidden();
		const { legs } = await readTrip(admin, trip);
		expect(legs.map(({ departAt }) => departAt)).toEqual(["2027-06-01T15:00:00.000Z", "2027-06-02T15:00:00.000Z"]);
		expect(await getTapCount()).toBe(5);
	});
});

test("a double tap on Send offer sends one request", async ({ server }) => {
	await createPublishedTrip(server, admin);
	await pressButton(page, "Pilot seat is open");
	await getCandidate(page, "Leo Marsh").click();
	let offerRequestCount = 0;
	page.on("request", (request) => {
		if (request.postData()?.includes(pilot.id)) offerRequestCount++;
	});

	// Both clicks run in one task, before React can disable the button.
	await getButton(page, "Send offer").evaluate((button: HTMLElement) => {
		button.click();
		button.click();
	});

	await expect(page.getByRole("dialog")).toBeHidden();
	expect(offerRequestCount).toBe(1);
});
