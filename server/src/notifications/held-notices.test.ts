import { HOUR_MS } from "@crewlark/domain/time/duration";
import {
	createUserWithDevice,
	listInbox,
	listSettledPushes,
	NEW_YORK_QUIET_HOURS,
	offerNewTrip,
	QUIET_END_INSTANT,
	QUIET_INSTANT,
	updatePrefs,
	waitForDeliveries,
} from "@crewlark/test/support/notice-fixtures";
import { setUpTestServer } from "@crewlark/test/support/set-up-test-server";
import { sendTestMessage } from "@crewlark/test/support/test-messages";
import {
	acceptOffer,
	cancelTrip,
	createCrewedTrip,
	delayTrip,
	withdrawAssignment,
} from "@crewlark/test/support/trip-fixtures";
import { beforeAll, beforeEach, describe, expect, test } from "vitest";

const server = setUpTestServer({ now: QUIET_INSTANT });
let admin;
let pilot;

beforeAll(async () => {
	admin = await createUserWithDevice(server, "admin", { emailMissed: false });
});
beforeEach(async () => {
	pilot = await createUserWithDevice(server, "contractor", { ...NEW_YORK_QUIET_HOURS, emailMissed: false });
});

/** Lets the current deliveries be decided, moves the clock, and resolves to the payloads of all the pilot's pushes. */
async function listPayloadsAt(instant) {
	await waitForDeliveries(server, pilot);
	server.clock.setTime(instant);
	return (await listSettledPushes(server, pilot)).map(({ payload }) => payload);
}

async function createHeldOffer(options) {
	const created = await offerNewTrip(server, admin, pilot, options);
	expect(await listSettledPushes(server, pilot)).toEqual([]);
	return created;
}

test("an offer is held until the end of quiet hours", async () => {
	await createHeldOffer();
	expect((await listInbox(pilot))[0].delivery).toMatchObject({
		state: "held",
		holdReason: "quiet_hours",
		heldUntil: QUIET_END_INSTANT,
	});
	expect(await listPayloadsAt("2027-06-10T10:59:59Z")).toEqual([]);
	expect(await listPayloadsAt(QUIET_END_INSTANT)).toHaveLength(1);
});

test("a held notice is announced without a banner and then once with one", async () => {
	const socket = await pilot.openSocket();
	await createHeldOffer();
	expect(await socket.takeFrame("notice.created")).toMatchObject({ showBanner: false });
	await updatePrefs(pilot, { quietEnd: "06:00" });
	await listPayloadsAt(QUIET_END_INSTANT);
	expect(await socket.takeFrame("notice.created")).toMatchObject({ showBanner: true });
});

describe("rescheduling", () => {
	test("switching quiet hours off releases a held offer", async () => {
		await createHeldOffer();
		await updatePrefs(pilot, { quietHours: false });
		expect(await listSettledPushes(server, pilot)).toHaveLength(1);
	});

	test("the phone's new zone moves the release", async () => {
		await createHeldOffer();
		await updatePrefs(pilot, { deviceTimeZone: "Europe/London" });
		await waitForDeliveries(server, pilot);
		expect((await listInbox(pilot))[0].delivery.heldUntil).toBe("2027-06-10T06:00:00.000Z");
	});

	test("a pause extends the hold", async () => {
		await createHeldOffer();
		await updatePrefs(pilot, { pausedUntil: "2027-06-10T14:30:00Z" });
		expect(await listPayloadsAt(QUIET_END_INSTANT)).toEqual([]);
		expect(await listPayloadsAt("2027-06-10T14:30Z")).toHaveLength(1);
	});

	test("an event that is switched off during the hold is never sent", async () => {
		await createHeldOffer();
		await updatePrefs(pilot, { newAssignment: false });
		expect(await listPayloadsAt(QUIET_END_INSTANT)).toEqual([]);
	});

	test("wakeForImminentTrips releases a held offer when its trip moves to within 24 hours", async () => {
		await updatePrefs(pilot, { wakeForImminentTrips: true });
		const { trip } = await createHeldOffer({ startInHours: 48 });
		await delayTrip(admin, trip, -40);
		expect(await listSettledPushes(server, pilot)).toMatchObject([{ event: "newAssignment" }]);
	});

	test("wakeForImminentTrips releases a held offer 24 hours before the departure", async () => {
		await updatePrefs(pilot, { wakeForImminentTrips: true });
		await createHeldOffer({ startInHours: 25 });
		expect(await listPayloadsAt(Date.parse(QUIET_INSTANT) + HOUR_MS)).toHaveLength(1);
	});
});

describe("stale notices", () => {
	test("a held offer of a cancelled trip is never sent, and the cancellation is sent immediately", async () => {
		const { trip } = await createHeldOffer();
		await cancelTrip(admin, trip);
		expect(await listPayloadsAt(QUIET_INSTANT)).toMatchObject([{ data: { kind: "cancellation" } }]);
		expect(await listPayloadsAt(QUIET_END_INSTANT)).toHaveLength(1);
	});

	test("a held offer that was answered is dropped", async () => {
		await acceptOffer(pilot, (await createHeldOffer()).offer);
		expect(await listPayloadsAt(QUIET_END_INSTANT)).toEqual([]);
	});

	test("an offer that is made and withdrawn during one hold sends nothing", async () => {
		await withdrawAssignment(admin, (await createHeldOffer()).offer);
		expect(await listPayloadsAt(QUIET_END_INSTANT)).toEqual([]);
	});

	test("a deactivated user gets no held notice", async () => {
		await delayTrip(admin, await createCrewedTrip(server, admin, [pilot]), 1);
		await server.database.query("update users set active = false where id = $1", [pilot.id]);
		expect(await listPayloadsAt(QUIET_END_INSTANT)).toEqual([]);
	});
});

describe("merging", () => {
	test("three held edits become one push with the net change", async () => {
		let trip = await createCrewedTrip(server, admin, [pilot]);
		for (const hours of [1, 4, -3]) trip = await delayTrip(admin, trip, hours);
		expect(await listPayloadsAt(QUIET_END_INSTANT)).toMatchObject([
			{ title: `${trip.code} changed`, body: expect.stringContaining("Leg 1 leaves 2 h later") },
		]);
	});

	test("a held offer is sent with the trip's latest departure", async () => {
		await delayTrip(admin, (await createHeldOffer()).trip, 2);
		expect(await listPayloadsAt(QUIET_END_INSTANT)).toMatchObject([
			{ data: { kind: "offer" }, body: expect.stringContaining("Departs 02:30 EDT") },
		]);
	});

	test("offers of different trips are not merged", async () => {
		await createHeldOffer();
		await createHeldOffer();
		expect(await listPayloadsAt(QUIET_END_INSTANT)).toHaveLength(2);
	});
});

describe("messages", () => {
	async function sendAdminMessages(bodies) {
		const thread = await admin.api.findOrCreateThread({ body: { contractorId: pilot.id } });
		const socket = await admin.openSocket();
		const messages = [];
		for (const body of bodies) messages.push(await sendTestMessage(socket, thread.id, body));
		return messages;
	}

	function markRead({ id, threadId }) {
		return pilot.api.markThreadRead({ params: { id: threadId }, body: { messageId: id } });
	}

	test("held messages merge per thread", async () => {
		await sendAdminMessages(["One", "Two", "Three"]);
		expect(await listPayloadsAt(QUIET_END_INSTANT)).toMatchObject([
			{ title: "3 new messages", body: `${admin.name}: Three` },
		]);
	});

	test("held messages that were read are dropped", async () => {
		const [, secondMessage] = await sendAdminMessages(["One", "Two", "Three"]);
		await markRead(secondMessage);
		expect(await listPayloadsAt(QUIET_END_INSTANT)).toMatchObject([{ title: admin.name, body: "Three" }]);
	});
});
