import { randomUUID } from "node:crypto";
import { setUpTestServer } from "@crewlark/test/support/set-up-test-server";
import {
	acceptOffer,
	cancelTrip,
	createCrewedTrip,
	createDraftTrip,
	createPublishedTrip,
	declineOffer,
	listHistoryActions,
	offerSeat,
	offerSeats,
	readTrip,
	withdrawAssignment,
} from "@crewlark/test/support/trip-fixtures";
import { beforeAll, beforeEach, describe, expect, test } from "vitest";

const server = setUpTestServer({ now: "2027-05-01T12:00:00Z" });
let admin, pilot, otherPilot, attendant;

beforeAll(async () => {
	admin = await server.createUser("admin");
});
beforeEach(async () => {
	pilot = await server.createUser("contractor", { name: "Leo Marsh" });
	otherPilot = await server.createUser("contractor");
	attendant = await server.createUser("contractor", { crewType: "flight_attendant" });
});

const listStates = async (trip) => (await readTrip(admin, trip)).assignments.map(({ state }) => state);

describe("offering", () => {
	test("several people receive offers for their own crew types, in the order given", async () => {
		const trip = await createPublishedTrip(server, admin, { seats: { pilot: 1, flight_attendant: 1 } });
		expect(await offerSeats(admin, trip, [attendant, pilot, otherPilot])).toMatchObject([
			{ userId: attendant.id, crewType: "flight_attendant", state: "offered" },
			{ userId: pilot.id, crewType: "pilot", state: "offered" },
			{ userId: otherPilot.id, crewType: "pilot", state: "offered" },
		]);
	});

	test("an offer, a response and a withdrawal keep the trip's version", async () => {
		const trip = await createCrewedTrip(server, admin, [pilot]);
		await withdrawAssignment(admin, trip.assignments[0]);
		expect(await readTrip(admin, trip)).toMatchObject({ version: 1 });
	});

	test("a repeated user id makes one offer", async () => {
		const trip = await createPublishedTrip(server, admin);
		expect(await offerSeats(admin, trip, [pilot, pilot])).toHaveLength(1);
	});

	test.each([
		["a draft", () => createDraftTrip(server, admin)],
		["a confirmed trip", () => createCrewedTrip(server, admin, [otherPilot])],
		["a trip in progress", () => createCrewedTrip(server, admin, [otherPilot], { startInHours: -1 })],
		["a trip that has ended", () => createPublishedTrip(server, admin, { startInHours: -3 })],
		["a cancelled trip", async () => cancelTrip(admin, await createPublishedTrip(server, admin))],
	])("%s takes no offers", async (_name, createTrip) => {
		await expect(offerSeat(admin, await createTrip(), pilot)).rejects.toMatchObject({ code: "trip_not_open" });
	});

	test("one person of a crew type that the trip does not need rejects the whole request", async () => {
		const trip = await createPublishedTrip(server, admin);
		await expect(offerSeats(admin, trip, [pilot, attendant])).rejects.toThrow(
			"This trip has no flight attendant seat.",
		);
		expect(await listStates(trip)).toEqual([]);
	});

	test("a filled crew type takes no offers while another seat is open", async () => {
		const trip = await createCrewedTrip(server, admin, [pilot], { seats: { pilot: 1, mechanic: 1 } });
		await expect(offerSeat(admin, trip, otherPilot)).rejects.toMatchObject({ code: "seat_filled" });
	});

	test("a person has at most one open assignment on a trip", async () => {
		const trip = await createPublishedTrip(server, admin);
		await offerSeat(admin, trip, pilot);
		await expect(offerSeat(admin, trip, pilot)).rejects.toThrow("Leo Marsh is already on this trip.");
	});

	test("offering again after a decline makes a new assignment", async () => {
		const trip = await createPublishedTrip(server, admin);
		await declineOffer(pilot, await offerSeat(admin, trip, pilot));
		await offerSeat(admin, trip, pilot);
		expect(await listStates(trip)).toEqual(["declined", "offered"]);
	});

	test("a deactivated contractor gets no offer", async () => {
		const trip = await createPublishedTrip(server, admin);
		await server.database.query("update users set active = false where id = $1", [pilot.id]);
		await expect(offerSeat(admin, trip, pilot)).rejects.toThrow("Leo Marsh is deactivated.");
	});

	test.each([
		["an admin", () => admin],
		["an unknown id", () => ({ id: randomUUID() })],
	])("%s gets no offer", async (_name, getUser) => {
		const trip = await createPublishedTrip(server, admin);
		await expect(offerSeat(admin, trip, getUser())).rejects.toMatchObject({ status: 400 });
	});
});

describe("withdrawing", () => {
	test("removing an acceptance drops a confirmed trip to published", async () => {
		const trip = await createCrewedTrip(server, admin, [pilot]);
		await withdrawAssignment(admin, trip.assignments[0]);
		expect(await readTrip(admin, trip)).toMatchObject({ status: "published", requirements: [{ acceptedCount: 0 }] });
	});

	test("a trip in progress stays in progress when someone is removed", async () => {
		const trip = await createCrewedTrip(server, admin, [pilot], { startInHours: -1 });
		await withdrawAssignment(admin, trip.assignments[0]);
		expect(await readTrip(admin, trip)).toMatchObject({ status: "in_progress" });
	});

	test("a declined assignment cannot be withdrawn", async () => {
		const offer = await offerSeat(admin, await createPublishedTrip(server, admin), pilot);
		await declineOffer(pilot, offer);
		await expect(withdrawAssignment(admin, offer)).rejects.toMatchObject({ code: "invalid_transition" });
	});

	test("releasing withdraws only the offers of filled crew types", async () => {
		const trip = await createPublishedTrip(server, admin, { seats: { pilot: 1, flight_attendant: 1 } });
		const [offer] = await offerSeats(admin, trip, [pilot, otherPilot, attendant]);
		await acceptOffer(pilot, offer);
		const { items } = await admin.api.releaseOffers({ params: { id: trip.id } });
		expect(items).toMatchObject([{ userId: otherPilot.id, state: "withdrawn" }]);
		expect(await listStates(trip)).toEqual(["accepted", "withdrawn", "offered"]);
	});
});

describe("replacing", () => {
	const replaceWith = (trip, contractor) =>
		admin.api.replaceAssignment({ params: { id: trip.assignments[0].id }, body: { userIds: [contractor.id] } });

	test("one request withdraws the person, reopens the trip and offers the seat", async () => {
		const trip = await createCrewedTrip(server, admin, [pilot]);
		expect((await replaceWith(trip, otherPilot)).items).toMatchObject([{ userId: otherPilot.id, state: "offered" }]);
		expect((await listHistoryActions(admin, trip)).slice(-3)).toEqual([
			"assignment.withdrawn",
			"trip.reopened",
			"assignment.offered",
		]);
	});

	test("an overlap warning leaves the replaced person on the trip", async () => {
		const trip = await createCrewedTrip(server, admin, [pilot]);
		await createCrewedTrip(server, admin, [otherPilot]);
		await expect(replaceWith(trip, otherPilot)).rejects.toMatchObject({ code: "overlap_warning" });
		expect(await readTrip(admin, trip)).toEqual(trip);
	});

	test("the replacement must have the same crew type", async () => {
		const trip = await createCrewedTrip(server, admin, [attendant], { seats: { pilot: 1, flight_attendant: 1 } });
		await expect(replaceWith(trip, pilot)).rejects.toThrow("Leo Marsh can’t take a flight attendant seat.");
	});

	test("nobody is replaced on a trip in progress", async () => {
		const trip = await createCrewedTrip(server, admin, [pilot], { startInHours: -1 });
		await expect(replaceWith(trip, otherPilot)).rejects.toMatchObject({ code: "trip_not_open" });
	});
});
