import { randomUUID } from "node:crypto";
import { setUpTestServer } from "@crewlark/test/support/set-up-test-server";
import {
	cancelTrip,
	createDraftTrip,
	createPublishedTrip,
	offerSeat,
	readTrip,
	withdrawAssignment,
} from "@crewlark/test/support/trip-fixtures";
import { beforeAll, expect, test } from "vitest";

const server = setUpTestServer({ now: "2027-05-01T12:00:00Z" });
let admin;
beforeAll(async () => {
	admin = await server.createUser("admin");
});

/** From 2027-05-11 12:00Z to 15:00Z unless `options` moves it. */
function createTripOn(registration, options) {
	return createPublishedTrip(server, admin, { aircraft: { registration, type: "Falcon 7X" }, ...options });
}

function updateAircraft({ aircraftId }, body) {
	return admin.api.updateAircraft({ params: { id: aircraftId }, body });
}

async function listRegistrations(query) {
	return (await admin.api.listAircraft({ query })).items.map(({ registration }) => registration);
}

function listConflicts({ aircraftId, startAt, endAt }, query) {
	return admin.api.listAircraftConflicts({ params: { id: aircraftId }, query: { startAt, endAt, ...query } });
}

test.each(["glark", " g-la ", "G LARK", "ark"])("'%s' finds G-LARK", async (q) => {
	await createTripOn("G-LARK");
	await createTripOn("N100");
	expect(await listRegistrations({ q })).toEqual(["G-LARK"]);
});

test("aircraft are paged by registration", async () => {
	for (const registration of ["OE-PC", "OE-PA", "OE-PB"]) await createTripOn(registration);
	const firstPage = await admin.api.listAircraft({ query: { q: "OE-P", limit: 2 } });
	expect(firstPage.items).toMatchObject([{ registration: "OE-PA" }, { registration: "OE-PB" }]);
	expect(await listRegistrations({ q: "OE-P", cursor: firstPage.nextCursor })).toEqual(["OE-PC"]);
});

test("the active filter separates retired aircraft", async () => {
	await createTripOn("N201");
	await updateAircraft(await createTripOn("N202"), { active: false });
	expect(await listRegistrations({ q: "N20", active: true })).toEqual(["N201"]);
	expect(await listRegistrations({ q: "N20", active: false })).toEqual(["N202"]);
});

test("each changed value is audited once", async () => {
	const trip = await createTripOn("N300");
	for (const body of [{ type: "Falcon 8X" }, { type: " Falcon  8X ", active: false }, {}, { active: true }]) {
		await updateAircraft(trip, body);
	}
	const { items } = await admin.api.listAuditEntries({ query: { entity: "aircraft" } });
	expect(items.filter(({ subjectName }) => subjectName === "N300").map(({ action }) => action)).toEqual([
		"aircraft.restored",
		"aircraft.retired",
		"aircraft.updated",
		"aircraft.created",
	]);
});

test("a corrected type reaches an assigned contractor without a new trip version", async () => {
	const trip = await createTripOn("N400");
	const pilot = await server.createUser("contractor");
	await offerSeat(admin, trip, pilot);
	const socket = await pilot.openSocket();
	await updateAircraft(trip, { type: "Falcon 8X" });
	expect(await socket.takeFrame("aircraft.updated")).toEqual({ aircraftId: trip.aircraftId });
	expect(await readTrip(pilot, trip)).toMatchObject({
		aircraft: { type: "Falcon 8X" },
		version: trip.version,
		pendingChange: null,
	});
});

test("a withdrawn contractor receives no aircraft event", async () => {
	const formerTrip = await createTripOn("N501");
	const currentTrip = await createTripOn("N502");
	const pilot = await server.createUser("contractor");
	await withdrawAssignment(admin, await offerSeat(admin, formerTrip, pilot));
	await offerSeat(admin, currentTrip, pilot);
	const socket = await pilot.openSocket();
	for (const trip of [formerTrip, currentTrip]) await updateAircraft(trip, { type: "Falcon 8X" });
	expect(await socket.takeFrame("aircraft.updated")).toEqual({ aircraftId: currentTrip.aircraftId });
});

test("a blank type is refused", async () => {
	await expect(updateAircraft(await createTripOn("N600"), { type: " " })).rejects.toMatchObject({
		fields: { type: "Enter the aircraft type." },
	});
});

test("an unknown aircraft is not found", async () => {
	await expect(updateAircraft({ aircraftId: randomUUID() }, { active: false })).rejects.toMatchObject({ status: 404 });
});

test("conflicts include drafts, and omit cancelled trips, other aircraft and the edited trip", async () => {
	const trip = await createTripOn("N700");
	const draft = await createDraftTrip(server, admin, { aircraft: trip.aircraft });
	await cancelTrip(admin, await createTripOn("N700"));
	await createTripOn("N701");
	expect((await listConflicts(trip, { excludeTripId: trip.id })).items).toEqual([
		{ id: draft.id, code: draft.code, startDate: "2027-05-11", endDate: "2027-05-11" },
	]);
});

test.each([
	["09:00", "12:00", 0, "N801"],
	["09:00", "12:01", 1, "N802"],
	["14:59", "18:00", 1, "N803"],
	["15:00", "18:00", 0, "N804"],
])(
	"%s to %s has %i conflicts with a trip from 12:00 to 15:00",
	async (startTime, endTime, expectedCount, registration) => {
		const interval = { startAt: `2027-05-11T${startTime}:00Z`, endAt: `2027-05-11T${endTime}:00Z` };
		expect((await listConflicts(await createTripOn(registration), interval)).items).toHaveLength(expectedCount);
	},
);
