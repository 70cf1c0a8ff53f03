import { setUpTestServer } from "@crewlark/test/support/set-up-test-server";
import { drainTripFrames } from "@crewlark/test/support/trip-events";
import {
	acceptOffer,
	createCrewedTrip,
	createPublishedTrip,
	declineOffer,
	editTrip,
	offerSeat,
	withdrawAssignment,
} from "@crewlark/test/support/trip-fixtures";
import { beforeEach, expect, test } from "vitest";

const server = setUpTestServer({ now: "2027-05-01T12:00:00Z" });
const TRIP = "trip.updated";
const ASSIGNMENT = "assignment.updated";
let admin, pilot, outsider, trip, sockets;

beforeEach(async () => {
	admin = await server.createUser("admin");
	pilot = await server.createUser("contractor");
	outsider = await server.createUser("contractor");
	const colleague = await server.createUser("contractor");
	const developer = await server.createUser("developer");
	trip = await createCrewedTrip(server, admin, [pilot, colleague], { seats: { pilot: 3 } });
	sockets = await Promise.all([admin, developer, pilot, colleague, outsider].map((user) => user.openSocket()));
});

/** Resolves to the frame types that `act` sends to each person. Admins and developers must hear the same. */
async function recordFrameTypes(act) {
	await drainTripFrames(server, sockets);
	await act();
	const frameTypes = (await drainTripFrames(server, sockets)).map((frames) => frames.map(({ type }) => type));
	expect(frameTypes[1]).toEqual(frameTypes[0]);
	return { staff: frameTypes[0], pilot: frameTypes[2], colleague: frameTypes[3], outsider: frameTypes[4] };
}

test("a new trip reaches only admins and developers", async () => {
	expect(await recordFrameTypes(() => createPublishedTrip(server, admin))).toEqual({
		staff: [TRIP],
		pilot: [],
		colleague: [],
		outsider: [],
	});
});

test.each([
	["decline", () => declineOffer(pilot, trip.assignments[0])],
	["removal", () => withdrawAssignment(admin, trip.assignments[0])],
])("a %s reaches the whole crew, and only its holder learns the assignment's id", async (_name, act) => {
	expect(await recordFrameTypes(act)).toEqual({
		staff: [TRIP, ASSIGNMENT],
		pilot: [TRIP, ASSIGNMENT],
		colleague: [TRIP],
		outsider: [],
	});
});

test("an offer reaches the person who can now read the trip", async () => {
	expect(await recordFrameTypes(() => offerSeat(admin, trip, outsider))).toMatchObject({
		outsider: [TRIP, ASSIGNMENT],
	});
});

test("a removed person hears nothing of later edits", async () => {
	await withdrawAssignment(admin, trip.assignments[0]);
	expect(await recordFrameTypes(() => editTrip(admin, trip, { notes: "New hotel" }))).toMatchObject({
		pilot: [],
		colleague: [TRIP],
	});
});

test.each([
	["crew member", () => pilot],
	["admin who saved it", () => admin],
])("a new name of the %s reaches everyone who reads the trip", async (_name, getUser) => {
	expect(await recordFrameTypes(() => getUser().api.updateProfile({ body: { name: "New Name" } }))).toEqual({
		staff: [TRIP],
		pilot: [TRIP],
		colleague: [TRIP],
		outsider: [],
	});
});

test("a command that changes nothing sends nothing", async () => {
	expect(await recordFrameTypes(() => acceptOffer(pilot, trip.assignments[0]))).toMatchObject({ staff: [], pilot: [] });
});
