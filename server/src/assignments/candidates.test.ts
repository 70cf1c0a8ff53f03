import { randomUUID } from "node:crypto";
import { setUpTestServer } from "@crewlark/test/support/set-up-test-server";
import { createCrewedTrip, createPublishedTrip, declineOffer, offerSeat } from "@crewlark/test/support/trip-fixtures";
import { beforeAll, expect, test } from "vitest";

const server = setUpTestServer({ now: "2027-05-01T12:00:00Z" });
let admin, trip;

beforeAll(async () => {
	admin = await server.createUser("admin");
	const createPilot = (name) => server.createUser("contractor", { name });
	trip = await createPublishedTrip(server, admin, { startInHours: 1000 });

	await createCrewedTrip(server, admin, [await createPilot("Abe Busy")], {
		code: "TOUR",
		startInHours: 10,
		durationHours: 2000,
	});
	const nearbyPilot = await createPilot("Émile Near");
	for (const [code, startInHours] of Object.entries({ EARLIER: 900, NEAREST: 1020, LATER: 1100 })) {
		await createCrewedTrip(server, admin, [nearbyPilot], { code, startInHours });
	}
	const decliner = await createPilot("dana Declined");
	await declineOffer(decliner, await offerSeat(admin, trip, decliner));
	const freePilot = await createPilot("Zoë Free");
	for (const [code, startInHours] of Object.entries({ CONCURRENT: 1001, UNRELATED: 1200 })) {
		await offerSeat(admin, await createPublishedTrip(server, admin, { code, startInHours }), freePilot);
	}

	await offerSeat(admin, trip, await createPilot("Already Offered"));
	await admin.api.deactivateUser({ params: { id: (await createPilot("Not Active")).id }, body: {} });
	await server.createUser("contractor", { crewType: "mechanic" });
});

const listCandidates = (query, id = trip.id) =>
	admin.api.listCandidates({ params: { id }, query: { crewType: "pilot", ...query } });

test("pages list free, active, unassigned people of the crew type by name, then overlapping ones", async () => {
	const firstPage = await listCandidates({ limit: 2 });
	const lastPage = await listCandidates({ limit: 2, cursor: firstPage.nextCursor });
	expect([...firstPage.items, ...lastPage.items].map(({ name }) => name)).toEqual([
		"dana Declined",
		"Émile Near",
		"Zoë Free",
		"Abe Busy",
	]);
	expect(lastPage.nextCursor).toBeNull();
});

test.each([
	["abe", { overlappingTrips: [{ code: "TOUR" }], nearestTrip: null, hasDeclined: false }],
	["emile", { overlappingTrips: [], nearestTrip: { code: "NEAREST" }, hasDeclined: false }],
	["DANA", { overlappingTrips: [], nearestTrip: null, hasDeclined: true }],
	["zoe", { overlappingTrips: [], offeredTrips: [{ code: "CONCURRENT" }] }],
])("the search %s finds a person with %j", async (q, expected) => {
	expect((await listCandidates({ q })).items).toMatchObject([expected]);
});

test("a search does not match e-mail addresses", async () => {
	expect((await listCandidates({ q: "example" })).items).toEqual([]);
});

test("an unknown trip is 404", async () => {
	await expect(listCandidates({}, randomUUID())).rejects.toMatchObject({ status: 404 });
});
