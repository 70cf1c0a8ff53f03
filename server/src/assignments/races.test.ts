import { setTimeout as delay } from "node:timers/promises";
import { setUpTestServer } from "@crewlark/test/support/set-up-test-server";
import {
	acceptOffer,
	cancelTrip,
	createCrewedTrip,
	createPublishedTrip,
	delayTrip,
	editTrip,
	listHistoryActions,
	offerSeat,
	offerSeats,
	readTrip,
} from "@crewlark/test/support/trip-fixtures";
import { beforeAll, expect, test } from "vitest";

const server = setUpTestServer({ now: "2027-05-01T12:00:00Z" });
const ROUND_COUNT = 20;
let admin;

beforeAll(async () => {
	admin = await server.createUser("admin");
});

const createPilots = (count) => Promise.all(Array.from({ length: count }, () => server.createUser("contractor")));

/**
 * Defines a test that calls `runRound` repeatedly. Its argument sends requests concurrently and resolves to "ok"
 * or the error code of each. The first request's start varies by round, so that the interleavings differ.
 */
function testRace(name, runRound) {
	test(name, async () => {
		for (let round = 0; round < ROUND_COUNT; round++) {
			const leadMs = (round % 5) * 2 - 4;
			await runRound((requests) =>
				Promise.all(
					requests.map(async (sendRequest, index) => {
						await delay(Math.max(0, index === 0 ? -leadMs : leadMs));
						return sendRequest().then(
							() => "ok",
							(error) => error.code,
						);
					}),
				),
			);
		}
		expect(server.listLoggedErrors()).toEqual([]);
	});
}

testRace("of four pilots who accept the last seat, one gets it", async (runConcurrently) => {
	const pilots = await createPilots(4);
	const trip = await createPublishedTrip(server, admin);
	const offers = await offerSeats(admin, trip, pilots);
	const outcomes = await runConcurrently(pilots.map((pilot, index) => () => acceptOffer(pilot, offers[index], 1)));
	expect(outcomes.sort()).toEqual(["ok", "seat_filled", "seat_filled", "seat_filled"]);
	expect(await readTrip(admin, trip)).toMatchObject({
		status: "confirmed",
		requirements: [{ count: 1, acceptedCount: 1 }],
	});
});

testRace("of two overlapping trips that one pilot accepts, one is accepted", async (runConcurrently) => {
	const [pilot] = await createPilots(1);
	const offers = [];
	for (const startInHours of [100, 101]) {
		offers.push(await offerSeat(admin, await createPublishedTrip(server, admin, { startInHours }), pilot));
	}
	const outcomes = await runConcurrently(offers.map((offer) => () => acceptOffer(pilot, offer, 1)));
	expect(outcomes.sort()).toEqual(["ok", "overlap"]);
});

testRace("two seats that are filled at once confirm the trip once", async (runConcurrently) => {
	const pilots = await createPilots(2);
	const trip = await createPublishedTrip(server, admin, { seats: { pilot: 2 } });
	const offers = await offerSeats(admin, trip, pilots);
	await runConcurrently(pilots.map((pilot, index) => () => acceptOffer(pilot, offers[index], 1)));
	expect((await listHistoryActions(admin, trip)).slice(-3)).toEqual([
		"assignment.accepted",
		"assignment.accepted",
		"trip.confirmed",
	]);
});

testRace("an acceptance against a cancellation ends withdrawn", async (runConcurrently) => {
	const [pilot] = await createPilots(1);
	const trip = await createPublishedTrip(server, admin);
	const offer = await offerSeat(admin, trip, pilot);
	const outcomes = await runConcurrently([() => acceptOffer(pilot, offer, 1), () => cancelTrip(admin, trip)]);
	expect(outcomes).toEqual([expect.toBeOneOf(["ok", "not_found"]), "ok"]);
	expect(await readTrip(admin, trip)).toMatchObject({ status: "cancelled", assignments: [{ state: "withdrawn" }] });
});

testRace("an acceptance against a time edit is stale or has the change pending", async (runConcurrently) => {
	const [pilot] = await createPilots(1);
	const trip = await createPublishedTrip(server, admin);
	const offer = await offerSeat(admin, trip, pilot);
	const outcomes = await runConcurrently([() => acceptOffer(pilot, offer, 1), () => delayTrip(admin, trip, 6)]);
	expect(outcomes).toEqual([expect.toBeOneOf(["ok", "stale_version"]), "ok"]);
	expect((await readTrip(admin, trip)).assignments).toMatchObject([
		{ state: outcomes[0] === "ok" ? "accepted" : "offered", acknowledgement: "pending" },
	]);
});

testRace(
	"an acceptance against a delay of the pilot's other trip leaves no unnoticed overlap",
	async (runConcurrently) => {
		const [pilot] = await createPilots(1);
		const earlierTrip = await createCrewedTrip(server, admin, [pilot], { startInHours: 94 });
		const offer = await offerSeat(admin, await createPublishedTrip(server, admin, { startInHours: 100 }), pilot);
		expect(
			await runConcurrently([() => acceptOffer(pilot, offer, 1), () => delayTrip(admin, earlierTrip, 6)]),
		).toBeOneOf([
			["ok", "overlap_warning"],
			["overlap", "ok"],
		]);
	},
);

testRace("of two saves of one version, one is stored", async (runConcurrently) => {
	const trip = await createPublishedTrip(server, admin);
	const notes = ["First", "Second"];
	const outcomes = await runConcurrently(notes.map((text) => () => editTrip(admin, trip, { notes: text })));
	expect(outcomes.toSorted()).toEqual(["ok", "stale_version"]);
	expect(await readTrip(admin, trip)).toMatchObject({ version: 2, notes: notes[outcomes.indexOf("ok")] });
});

testRace("offers to the same people in opposite orders do not deadlock", async (runConcurrently) => {
	const pilots = await createPilots(4);
	const trips = [await createPublishedTrip(server, admin), await createPublishedTrip(server, admin)];
	expect(
		await runConcurrently([
			() => offerSeats(admin, trips[0], pilots),
			() => offerSeats(admin, trips[1], pilots.toReversed()),
		]),
	).toEqual(["ok", "ok"]);
});

testRace("a deactivation against offers and edits leaves no open assignment", async (runConcurrently) => {
	const [pilot] = await createPilots(1);
	const acceptedTrip = await createCrewedTrip(server, admin, [pilot], { startInHours: 100 });
	const trip = await createPublishedTrip(server, admin);
	const outcomes = await runConcurrently([
		() => admin.api.deactivateUser({ params: { id: pilot.id }, body: { withdrawAccepted: true } }),
		() => offerSeat(admin, trip, pilot),
		() => delayTrip(admin, trip, 1),
		() => delayTrip(admin, acceptedTrip, 1),
	]);
	expect(outcomes).toEqual(["ok", expect.toBeOneOf(["ok", "conflict"]), "ok", "ok"]);
	expect((await admin.api.listTrips({ query: { userId: pilot.id } })).items).toEqual([]);
});
