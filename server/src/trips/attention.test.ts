import { HOUR_MS } from "@crewlark/domain/time/duration";
import { describeAttentionReason } from "@crewlark/domain/trips/trip-attention";
import { setUpTestServer } from "@crewlark/test/support/set-up-test-server";
import { drainTripFrames, moveClock } from "@crewlark/test/support/trip-events";
import {
	acceptOffer,
	acknowledgeChange,
	cancelTrip,
	createCrewedTrip,
	createDraftTrip,
	createPublishedTrip,
	declineOffer,
	delayTrip,
	editTrip,
	offerSeat,
	offerSeats,
	withdrawAssignment,
} from "@crewlark/test/support/trip-fixtures";
import { beforeEach, expect, test } from "vitest";

const server = setUpTestServer({ now: "2027-05-01T12:00:00Z", limits: { sweepIntervalMs: 25 } });
let admin, pilot, socket;

beforeEach(async () => {
	admin = await server.createUser("admin");
	pilot = await server.createUser("contractor", { name: "Leo Marsh" });
	socket = await admin.openSocket();
});

const advanceHours = (hours) => moveClock(server, server.clock.now().getTime() + hours * HOUR_MS);
const listAttentionTrips = async () => (await admin.api.listTrips({ query: { attention: true, limit: 500 } })).items;

async function listReasons(trip) {
	const item = (await listAttentionTrips()).find(({ id }) => id === trip.id);
	return item ? item.attention.map((reason) => describeAttentionReason(reason, item.status)) : null;
}

/** Asserts that `act` announces the trip. Resolves to its reasons, or to null when it is not listed. */
async function listReasonsAfter(trip, act) {
	await drainTripFrames(server, [socket]);
	await act();
	const [frames] = await drainTripFrames(server, [socket]);
	expect(frames).toContainEqual({ type: "trip.updated", data: { tripId: trip.id } });
	return listReasons(trip);
}

test("an open seat appears on publishing and clears with an offer", async () => {
	const trip = await createDraftTrip(server, admin);
	expect(await listReasons(trip)).toBeNull();
	expect(await listReasonsAfter(trip, () => editTrip(admin, trip, { publish: true }))).toEqual(["Pilot seat is open"]);
	expect(await listReasonsAfter(trip, () => offerSeat(admin, trip, pilot))).toBeNull();
});

test("one offer leaves the second of two seats open", async () => {
	const trip = await createPublishedTrip(server, admin, { seats: { pilot: 2 } });
	expect(await listReasonsAfter(trip, () => offerSeat(admin, trip, pilot))).toEqual(["Pilot seat is open"]);
});

test("a decline names the person and clears on cancelling", async () => {
	const trip = await createCrewedTrip(server, admin, [pilot]);
	expect(await listReasonsAfter(trip, () => declineOffer(pilot, trip.assignments[0]))).toEqual(["Leo Marsh declined"]);
	expect(await listReasonsAfter(trip, () => cancelTrip(admin, trip))).toBeNull();
});

test.each([
	["after 12 hours", 240, 12],
	["48 hours before departure", 50, 2],
])("an unanswered offer appears %s and clears on acceptance", async (_name, startInHours, overdueInHours) => {
	const trip = await createPublishedTrip(server, admin, { startInHours });
	const offer = await offerSeat(admin, trip, pilot);
	await advanceHours(overdueInHours - 0.25);
	expect(await listReasons(trip)).toBeNull();
	expect(await listReasonsAfter(trip, () => advanceHours(0.25))).toEqual(["Leo Marsh hasn’t replied"]);
	expect(await listReasonsAfter(trip, () => acceptOffer(pilot, offer))).toBeNull();
});

test("an unanswered offer for a filled seat needs no attention", async () => {
	const trip = await createPublishedTrip(server, admin, { startInHours: 10 });
	const [offer] = await offerSeats(admin, trip, [pilot, await server.createUser("contractor")]);
	expect(await listReasonsAfter(trip, () => acceptOffer(pilot, offer))).toBeNull();
});

test("a change appears and clears on acknowledgement", async () => {
	const trip = await createCrewedTrip(server, admin, [pilot]);
	expect(await listReasonsAfter(trip, () => delayTrip(admin, trip, 1))).toEqual(["Leo Marsh hasn’t seen the change"]);
	expect(await listReasonsAfter(trip, () => acknowledgeChange(pilot, { ...trip, version: 2 }))).toBeNull();
});

test("an overlap appears and clears when another trip changes", async () => {
	const trip = await createCrewedTrip(server, admin, [pilot], { startInHours: 100 });
	const otherTrip = await createCrewedTrip(server, admin, [pilot], { startInHours: 90 });
	expect(await listReasonsAfter(trip, () => delayTrip(admin, otherTrip, 9, { overrideOverlap: true }))).toEqual([
		"Leo Marsh has an overlapping trip",
	]);
	expect(await listReasonsAfter(trip, () => withdrawAssignment(admin, otherTrip.assignments[0]))).toBeNull();
});

test("deactivated crew appears and clears on reactivation", async () => {
	const trip = await createCrewedTrip(server, admin, [pilot]);
	const params = { id: pilot.id };
	expect(await listReasonsAfter(trip, () => admin.api.deactivateUser({ params, body: {} }))).toEqual([
		"Leo Marsh is deactivated",
	]);
	expect(await listReasonsAfter(trip, () => admin.api.reactivateUser({ params }))).toBeNull();
});

test("a departure with an open seat appears and clears when the trip ends", async () => {
	const trip = await createPublishedTrip(server, admin, { startInHours: 1 });
	expect(await listReasonsAfter(trip, () => moveClock(server, trip.startAt))).toEqual([
		"Departure passed with a pilot seat open",
	]);
	expect(await listReasonsAfter(trip, () => moveClock(server, trip.endAt))).toBeNull();
});

test("a trip in progress that loses a pilot is under way with a seat open", async () => {
	const trip = await createCrewedTrip(server, admin, [pilot], { startInHours: 1 });
	await moveClock(server, trip.startAt);
	const params = { id: trip.assignments[0].id };
	expect(await listReasonsAfter(trip, () => admin.api.withdrawAssignment({ params }))).toEqual([
		"Under way with a pilot seat open",
	]);
});

test("the count equals the length of the list", async () => {
	await createPublishedTrip(server, admin, { seats: { pilot: 1, mechanic: 1 } });
	expect(await admin.api.countAttentionTrips()).toEqual({ count: (await listAttentionTrips()).length });
});
