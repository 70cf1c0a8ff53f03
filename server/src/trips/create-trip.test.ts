import { randomUUID } from "node:crypto";
import { setUpTestServer } from "@crewlark/test/support/set-up-test-server";
import {
	buildTripInput,
	createDraftTrip,
	createPublishedTrip,
	editTrip,
	listHistoryActions,
} from "@crewlark/test/support/trip-fixtures";
import { beforeAll, describe, expect, test } from "vitest";

const server = setUpTestServer({ now: "2027-03-01T12:00:00Z" });
let admin;

beforeAll(async () => {
	admin = await server.createUser("admin");
});

const buildLeg = (origin, departLocal, destination, arriveLocal) => ({ origin, departLocal, destination, arriveLocal });
const createWithLegs = (...legs) => createDraftTrip(server, admin, { legs });
const publishDraft = ({ id, version }) => admin.api.publishTrip({ params: { id }, body: { version } });

test("concurrent requests with one client-generated id create one trip", async () => {
	const body = { ...buildTripInput(server), id: randomUUID(), code: "RETRY" };
	const trips = await Promise.all([1, 2, 3].map(() => admin.api.createTrip({ body })));
	expect(trips.map(({ id }) => id)).toEqual([body.id, body.id, body.id]);
	expect(await listHistoryActions(admin, body)).toEqual(["trip.created"]);
});

describe("legs", () => {
	test("a trip's times, dates, zones and route come from its legs", async () => {
		const trip = await createWithLegs(
			buildLeg("KTEB", "2027-03-27T19:00", "EGLF", "2027-03-28T06:45"),
			buildLeg("EGLF", "2027-03-29T10:00", "OMDW", "2027-03-29T19:45"),
		);
		expect(trip).toMatchObject({
			startAt: "2027-03-27T23:00:00.000Z",
			endAt: "2027-03-29T15:45:00.000Z",
			startDate: "2027-03-27",
			endDate: "2027-03-29",
			startTz: "America/New_York",
			endTz: "Asia/Dubai",
			route: ["KTEB", "EGLF", "OMDW"],
			legs: [{ arriveAt: "2027-03-28T05:45:00.000Z" }, { departAt: "2027-03-29T09:00:00.000Z" }],
		});
	});

	test.each([
		["KTEB", "2027-11-07T01:30-04:00", "2027-11-07T05:30:00.000Z"],
		["KTEB", "2027-11-07T01:30-05:00", "2027-11-07T06:30:00.000Z"],
		["CYVR", "2027-12-15T09:00", "2027-12-15T16:00:00.000Z"],
		["KPSC", "2027-06-01T09:00", "2027-06-01T16:00:00.000Z"],
		["OMDW", "2027-03-14T02:30", "2027-03-13T22:30:00.000Z"],
	])("a departure from %s at %s is %s", async (code, departLocal, startAt) => {
		const trip = await createWithLegs(buildLeg(code, departLocal, code, `${departLocal.slice(0, 10)}T12:00`));
		expect(trip.startAt).toBe(startAt);
	});

	test.each([
		["lands before it leaves", buildLeg("KLAX", "2027-03-24T22:30", "YSSY", "2027-03-25T07:30"), "arriveLocal"],
		["leaves at a skipped time", buildLeg("EGLF", "2027-03-28T01:30", "LSGG", "2027-03-28T06:00"), "departLocal"],
		["leaves at a repeated time", buildLeg("KTEB", "2027-11-07T01:30", "KPBI", "2027-11-07T06:00"), "departLocal"],
		[
			"has an unknown airport without a zone",
			buildLeg("ZZ99", "2027-06-01T09:00", "KPBI", "2027-06-02T09:00"),
			"originTz",
		],
	])("a leg that %s is rejected on its field", async (_name, leg, field) => {
		await expect(createWithLegs(leg)).rejects.toMatchObject({
			status: 400,
			fields: { [`legs.0.${field}`]: expect.any(String) },
		});
	});

	test("an IATA code in any case continues a leg that ends at the ICAO code", async () => {
		const trip = await createWithLegs(
			buildLeg("KPBI", "2027-06-01T09:00", "KTEB", "2027-06-01T12:00"),
			buildLeg(" teb ", "2027-06-01T14:00", "pbi", "2027-06-01T17:00"),
		);
		expect(trip.route).toEqual(["KPBI", "KTEB", "KPBI"]);
	});

	test.each([
		[
			buildLeg("RJTT", "2027-03-25T00:30", "PHNL", "2027-03-24T12:30"),
			{ "2027-03-23": 0, "2027-03-24": 1, "2027-03-25": 1, "2027-03-26": 0 },
		],
		[buildLeg("KVNY", "2028-02-29T21:00", "KLAS", "2028-02-29T22:00"), { "2028-02-29": 1, "2028-03-01": 0 }],
	])("the date filter finds a trip from $origin on its airport-local dates", async (leg, expectedCounts) => {
		const { code } = await createWithLegs(leg);
		for (const [date, expectedCount] of Object.entries(expectedCounts)) {
			const { items } = await admin.api.listTrips({ query: { from: date, to: date, q: code } });
			expect(items, date).toHaveLength(expectedCount);
		}
	});

	test("a leg id that belongs to another trip is not reused", async () => {
		const [{ id }] = (await createDraftTrip(server, admin)).legs;
		const copy = await createWithLegs({ ...buildTripInput(server).legs[0], id });
		expect(copy.legs[0].id).not.toBe(id);
	});
});

describe("code", () => {
	test("a code that differs only in case is a conflict on the code field", async () => {
		await createDraftTrip(server, admin, { code: "vip-1" });
		await expect(createDraftTrip(server, admin, { code: " VIP-1" })).rejects.toMatchObject({
			status: 409,
			fields: { code: "Another trip already has this code." },
		});
	});

	test("the automatic code skips one that an admin typed", async () => {
		const number = Number((await admin.api.reserveTripCode()).code.replace("CL-", ""));
		await createDraftTrip(server, admin, { code: `CL-${number + 1}` });
		expect(await createDraftTrip(server, admin, { code: "" })).toMatchObject({ code: `CL-${number + 2}` });
	});
});

describe("aircraft", () => {
	const createWithAircraft = (registration, type) =>
		createDraftTrip(server, admin, { aircraft: { registration, type } });

	test("a known registration matches without case or hyphens and keeps its type", async () => {
		const { aircraft } = await createWithAircraft("G-LARK", "Falcon 8X");
		expect(await createWithAircraft("glark", "Another type")).toMatchObject({ aircraft });
	});

	test("a new registration needs a type", async () => {
		await expect(createWithAircraft("N1NEW", " ")).rejects.toMatchObject({
			fields: { "aircraft.type": "Enter the aircraft type." },
		});
	});

	test("a new aircraft is announced", async () => {
		const socket = await admin.openSocket();
		const { aircraftId } = await createWithAircraft("N2NEW", "Global 7500");
		expect(await socket.takeFrame("aircraft.updated")).toEqual({ aircraftId });
	});

	test("concurrent saves of a new registration share one aircraft", async () => {
		const trips = await Promise.all([1, 2, 3, 4].map(() => createWithAircraft("N3NEW", "Global 7500")));
		expect(new Set(trips.map(({ aircraftId }) => aircraftId)).size).toBe(1);
	});

	test("a retired aircraft stays on its trips but takes no new one", async () => {
		const trip = await createWithAircraft("N4OLD", "Learjet 35");
		await admin.api.updateAircraft({ params: { id: trip.aircraftId }, body: { active: false } });
		await expect(editTrip(admin, trip, { notes: "Ferry flight" })).resolves.toMatchObject({ version: 2 });
		await expect(createWithAircraft("N4OLD")).rejects.toThrow("N4OLD is retired");
	});
});

describe("publishing", () => {
	test("publishing a draft raises its version and is logged", async () => {
		const trip = await publishDraft(await createDraftTrip(server, admin));
		expect(trip).toMatchObject({ status: "published", version: 2 });
		expect(await listHistoryActions(admin, trip)).toEqual(["trip.created", "trip.published"]);
	});

	test.each([
		["on creation", () => createPublishedTrip(server, admin, { seats: {} })],
		["as a draft", async () => publishDraft(await createDraftTrip(server, admin, { seats: {} }))],
		["by a save", async () => editTrip(admin, await createDraftTrip(server, admin, { seats: {} }), { publish: true })],
	])("a trip without seats cannot be published %s", async (_name, publish) => {
		await expect(publish()).rejects.toMatchObject({ status: 400, fields: { requirements: expect.any(String) } });
	});

	test("a published trip cannot be published again", async () => {
		await expect(publishDraft(await createPublishedTrip(server, admin))).rejects.toMatchObject({
			code: "invalid_transition",
		});
	});

	test("an unknown trip is 404", async () => {
		await expect(publishDraft({ id: randomUUID(), version: 1 })).rejects.toMatchObject({ status: 404 });
	});
});

describe("limits", () => {
	test("notes keep SQL and JSON syntax as text", async () => {
		const notes = `'); drop table trips; -- {"a": "\\u0000"} ✈️`;
		expect(await createDraftTrip(server, admin, { notes })).toMatchObject({ notes });
	});

	test("5,001 characters of notes are rejected", async () => {
		await expect(createDraftTrip(server, admin, { notes: "x".repeat(5001) })).rejects.toThrow("at most 5,000");
	});

	test("51 legs are rejected", async () => {
		await expect(createWithLegs(...Array(51).fill(buildTripInput(server).legs[0]))).rejects.toThrow("at most 50 legs");
	});
});
