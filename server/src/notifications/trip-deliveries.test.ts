import { randomUUID } from "node:crypto";
import { MINUTE_MS } from "@crewlark/domain/time/duration";
import {
	createUserWithDevice,
	listSettledPushes,
	NEW_YORK_QUIET_HOURS,
	offerNewTrip,
	QUIET_END_INSTANT,
	QUIET_INSTANT,
	updatePrefs,
	waitForDeliveries,
} from "@crewlark/test/support/notice-fixtures";
import { setUpTestServer } from "@crewlark/test/support/set-up-test-server";
import {
	createCrewedTrip,
	createPublishedTrip,
	delayTrip,
	listHistoryActions,
	offerSeats,
} from "@crewlark/test/support/trip-fixtures";
import { beforeAll, beforeEach, describe, expect, test } from "vitest";

const server = setUpTestServer({ now: QUIET_INSTANT });
let admin;
let pilot;

beforeAll(async () => {
	admin = await createUserWithDevice(server, "admin", { emailMissed: false });
});
beforeEach(async () => {
	pilot = await createUserWithDevice(server, "contractor", { emailMissed: false });
});

const listDeliveries = async ({ id }) => (await admin.api.listTripDeliveries({ params: { id } })).items;
const sendReminder = ({ id }) => admin.api.remindAssignment({ params: { id } });

test("an admin sees what became of each person's offer", async () => {
	const crew = [
		pilot,
		await createUserWithDevice(server, "contractor", NEW_YORK_QUIET_HOURS),
		await createUserWithDevice(server, "contractor", { newAssignment: false }),
		await server.createUser("contractor"),
	];
	const trip = await createPublishedTrip(server, admin);
	const offers = await offerSeats(admin, trip, crew);
	for (const member of crew) await waitForDeliveries(server, member);

	const statusesById = new Map(
		(await listDeliveries(trip)).map(({ assignmentId, delivery }) => [assignmentId, delivery]),
	);
	expect(crew.map(({ id }) => statusesById.get(offers.find(({ userId }) => userId === id).id))).toMatchObject([
		{ state: "pushed", pushedAt: QUIET_INSTANT },
		{ state: "held", heldUntil: QUIET_END_INSTANT },
		{ state: "muted" },
		{ state: "emailed", emailedAt: QUIET_INSTANT },
	]);
});

test("an admin is told when a person opens their offer", async () => {
	const { trip } = await offerNewTrip(server, admin, pilot);
	await waitForDeliveries(server, pilot);
	const socket = await admin.openSocket();
	await pilot.api.openNotices({ body: { tripId: trip.id } });
	await socket.takeFrame("delivery.updated", ({ tripId }) => tripId === trip.id);
	expect(await listDeliveries(trip)).toMatchObject([{ delivery: { state: "opened" } }]);
});

test("the admin's own notice of a response is not shown as the person's", async () => {
	expect(await listDeliveries(await createCrewedTrip(server, admin, [pilot]))).toMatchObject([{ kind: "offer" }]);
});

test.each(["listTripDeliveries", "remindAssignment"])("%s responds with 404 for an unknown id", async (name) => {
	await expect(admin.api[name]({ params: { id: randomUUID() } })).rejects.toMatchObject({ status: 404 });
});

describe("Remind", () => {
	test("repeats an unanswered offer", async () => {
		const { trip, offer } = await offerNewTrip(server, admin, pilot);
		await waitForDeliveries(server, pilot);
		expect(await sendReminder(offer)).toMatchObject({ isReminder: true, nextReminderAt: "2027-06-10T04:45:00.000Z" });
		expect((await listSettledPushes(server, pilot)).map(({ payload }) => payload.title)).toEqual([
			`New assignment: ${trip.code}`,
			`Reminder: ${trip.code} needs your answer`,
		]);
	});

	test("repeats the net unacknowledged change", async () => {
		const trip = await delayTrip(admin, await delayTrip(admin, await createCrewedTrip(server, admin, [pilot]), 1), 2);
		await waitForDeliveries(server, pilot);
		await sendReminder(trip.assignments[0]);
		expect((await listSettledPushes(server, pilot)).at(-1).payload).toMatchObject({
			title: `Reminder: ${trip.code} changed`,
			body: expect.stringContaining("3 h later"),
		});
	});

	test("is audited", async () => {
		const { trip, offer } = await offerNewTrip(server, admin, pilot);
		await sendReminder(offer);
		expect((await listHistoryActions(admin, trip)).at(-1)).toBe("assignment.reminded");
	});

	test("is held in quiet hours and merged with the held offer", async () => {
		await updatePrefs(pilot, NEW_YORK_QUIET_HOURS);
		await sendReminder((await offerNewTrip(server, admin, pilot)).offer);
		expect(await listSettledPushes(server, pilot)).toEqual([]);
		server.clock.setTime(QUIET_END_INSTANT);
		expect(await listSettledPushes(server, pilot)).toHaveLength(1);
	});

	test("is allowed again after 15 minutes", async () => {
		const { offer } = await offerNewTrip(server, admin, pilot);
		await sendReminder(offer);
		server.clock.advance(14 * MINUTE_MS);
		await expect(sendReminder(offer)).rejects.toMatchObject({
			status: 429,
			message: expect.stringContaining("in 1 min"),
		});
		server.clock.advance(MINUTE_MS);
		expect((await sendReminder(offer)).nextReminderAt).toBe("2027-06-10T05:00:00.000Z");
	});

	test("succeeds once among concurrent requests", async () => {
		const { offer } = await offerNewTrip(server, admin, pilot);
		const results = await Promise.allSettled([sendReminder(offer), sendReminder(offer), sendReminder(offer)]);
		expect(results.filter(({ status }) => status === "fulfilled")).toHaveLength(1);
	});

	test("is rejected with 409 when nothing is unanswered", async () => {
		const trip = await createCrewedTrip(server, admin, [pilot]);
		await expect(sendReminder(trip.assignments[0])).rejects.toMatchObject({ code: "invalid_transition" });
	});
});
