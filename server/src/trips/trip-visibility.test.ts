import { randomUUID } from "node:crypto";
import { buildRoutePath } from "@crewlark/domain/api/route-definition";
import { assignmentRoutes } from "@crewlark/domain/assignments/assignment.routes";
import { tripRoutes } from "@crewlark/domain/trips/trip.routes";
import { setUpTestServer } from "@crewlark/test/support/set-up-test-server";
import {
	acknowledgeChange,
	cancelTrip,
	createCrewedTrip,
	createDraftTrip,
	createPublishedTrip,
	declineOffer,
	editTrip,
	offerSeat,
	offerSeats,
	readTrip,
	withdrawAssignment,
} from "@crewlark/test/support/trip-fixtures";
import { beforeEach, describe, expect, test } from "vitest";

const server = setUpTestServer({ now: "2027-05-01T12:00:00Z" });
let admin, pilot, otherPilot;

beforeEach(async () => {
	admin = await server.createUser("admin");
	pilot = await server.createUser("contractor");
	otherPilot = await server.createUser("contractor", { name: "Leo Marsh", phone: "+12015550142" });
});

describe("a contractor's trips", () => {
	test("after an aircraft change, the crew can read the new aircraft and not the old one", async () => {
		const trip = await createCrewedTrip(server, admin, [pilot]);
		await editTrip(admin, trip, { aircraft: { registration: "N8XCL", type: "Falcon 8X" } });
		const { rows } = await server.database.queryAsUser(pilot.id, "select registration from aircraft");
		expect(rows).toEqual([{ registration: "N8XCL" }]);
	});

	test("acceptance check 8, draft privacy: a draft queried by id looks like a trip that does not exist", async () => {
		const draft = await createDraftTrip(server, admin);
		const { body } = await pilot.sendRequest("GET", `/trips/${randomUUID()}`);
		expect(await pilot.sendRequest("GET", `/trips/${draft.id}`)).toMatchObject({ status: 404, body });
	});

	test("someone else's trip is hidden", async () => {
		const trip = await createCrewedTrip(server, admin, [otherPilot]);
		await expect(readTrip(pilot, trip)).rejects.toMatchObject({ status: 404 });
		await expect(acknowledgeChange(pilot, trip)).rejects.toMatchObject({ status: 404 });
	});

	test.each([
		["removal", (trip) => withdrawAssignment(admin, trip.assignments[0])],
		["cancellation", (trip) => cancelTrip(admin, trip)],
	])("a %s hides the trip", async (_name, removePilot) => {
		const trip = await createCrewedTrip(server, admin, [pilot]);
		await removePilot(trip);
		await expect(readTrip(pilot, trip)).rejects.toMatchObject({ status: 404 });
		expect((await pilot.api.listTrips({ query: {} })).items).toEqual([]);
	});

	test.each([
		["its cancellation", (trip) => cancelTrip(admin, trip)],
		["a second offer is withdrawn", async (trip) => withdrawAssignment(admin, await offerSeat(admin, trip, pilot))],
	])("a declined trip stays under Past after %s", async (_name, changeTrip) => {
		const trip = await createPublishedTrip(server, admin);
		await declineOffer(pilot, await offerSeat(admin, trip, pilot));
		await changeTrip(trip);
		expect((await pilot.api.listMyTrips({ query: { period: "past" } })).items).toMatchObject([
			{ id: trip.id, assignmentState: "declined", assignments: [{ state: "declined" }] },
		]);
	});

	test("a declined trip that is offered again is current and not past", async () => {
		const trip = await createPublishedTrip(server, admin);
		await declineOffer(pilot, await offerSeat(admin, trip, pilot));
		await offerSeat(admin, trip, pilot);
		expect(await pilot.api.listMyTrips({ query: {} })).toMatchObject({ items: [{ assignmentState: "offered" }] });
		expect(await pilot.api.listMyTrips({ query: { period: "past" } })).toMatchObject({ totalCount: 0 });
	});
});

describe("co-crew", () => {
	test("an accepted person appears with a name and a crew type only", async () => {
		const trip = await readTrip(pilot, await createCrewedTrip(server, admin, [pilot, otherPilot]));
		expect(trip.coCrew).toEqual([{ name: "Leo Marsh", crewType: "pilot", state: "accepted" }]);
		expect(JSON.stringify(trip)).not.toMatch(new RegExp(`${otherPilot.id}|2015550142`));
	});

	test.each([
		[2, [{ name: "Leo Marsh", crewType: "pilot", state: "offered" }]],
		[1, []],
	])("two offers for %i open seats show %j", async (seatCount, coCrew) => {
		const trip = await createPublishedTrip(server, admin, { seats: { pilot: seatCount } });
		await offerSeats(admin, trip, [pilot, otherPilot]);
		expect((await readTrip(pilot, trip)).coCrew).toEqual(coCrew);
	});

	test("a decline and its reason reach the admin and not the crew", async () => {
		const trip = await createCrewedTrip(server, admin, [pilot], { seats: { pilot: 2 } });
		await declineOffer(otherPilot, await offerSeat(admin, trip, otherPilot), "Medical renewal");
		expect((await readTrip(admin, trip)).assignments[1].declineReason).toBe("Medical renewal");
		expect(JSON.stringify(await readTrip(pilot, trip))).not.toMatch(/Medical|Leo/);
	});

	test("a developer reads a decline without its reason", async () => {
		const trip = await createPublishedTrip(server, admin);
		await declineOffer(pilot, await offerSeat(admin, trip, pilot), "Medical renewal");
		const { assignments } = await readTrip(await server.createUser("developer"), trip);
		expect(assignments).toMatchObject([{ state: "declined", declineReason: null }]);
	});

	test("someone who declined sees no crew", async () => {
		const trip = await createCrewedTrip(server, admin, [pilot, otherPilot]);
		await declineOffer(pilot, trip.assignments[0]);
		expect((await readTrip(pilot, trip)).coCrew).toEqual([]);
	});
});

describe("a developer", () => {
	test("reads a trip as an admin does", async () => {
		const trip = await createCrewedTrip(server, admin, [pilot]);
		expect(await readTrip(await server.createUser("developer"), trip)).toEqual(trip);
	});

	const writeRoutes = Object.values({ ...tripRoutes, ...assignmentRoutes }).filter(({ method }) => method !== "GET");

	test.each(writeRoutes)("is refused $method $path", async (route) => {
		const developer = await server.createUser("developer");
		expect(await developer.sendRequest(route.method, buildRoutePath(route, { id: randomUUID() }), {})).toMatchObject({
			status: 403,
		});
	});
});
