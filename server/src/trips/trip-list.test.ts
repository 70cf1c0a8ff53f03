import { setUpTestServer } from "@crewlark/test/support/set-up-test-server";
import {
	cancelTrip,
	completeTrip,
	createCrewedTrip,
	createDraftTrip,
	createPublishedTrip,
	declineOffer,
	offerSeat,
} from "@crewlark/test/support/trip-fixtures";
import { beforeAll, describe, expect, test } from "vitest";

const server = setUpTestServer({ now: "2027-05-01T12:00:00Z" });
let admin, pilot;

beforeAll(async () => {
	admin = await server.createUser("admin");
	pilot = await server.createUser("contractor");
	const publishTrip = (options) => createPublishedTrip(server, admin, options);
	const crewTrip = (options) => createCrewedTrip(server, admin, [pilot], options);

	await publishTrip({ code: "TOUR", startInHours: -60 * 24, durationHours: 90 * 24 });
	await offerSeat(admin, await publishTrip({ code: "OFFERED", startInHours: 48 }), pilot);
	await declineOffer(pilot, await offerSeat(admin, await publishTrip({ code: "DECLINED", startInHours: 72 }), pilot));
	await crewTrip({ code: "ACCEPTED", startInHours: 96, aircraft: { registration: "G-LARK", type: "Falcon 8X" } });
	await createDraftTrip(server, admin, { code: "DRAFT-7", startInHours: 120 });
	await cancelTrip(admin, await publishTrip({ code: "CANCELLED", startInHours: 144 }));
	await completeTrip(admin, await crewTrip({ code: "COMPLETED", startInHours: -1 }));

	server.clock.setTime("2027-04-30T12:00:00Z");
	await offerSeat(admin, await publishTrip({ code: "EXPIRED", startInHours: 10 }), pilot);
	await crewTrip({ code: "LANDED", startInHours: -1, durationHours: 6 });
});

async function listCodes(user, query, routeName = "listTrips") {
	return (await user.api[routeName]({ query })).items.map(({ code }) => code);
}

async function listCodesByPage(user, query, routeName = "listTrips") {
	const codes = [];
	let cursor;
	do {
		const page = await user.api[routeName]({ query: { ...query, limit: 2, cursor } });
		codes.push(...page.items.map(({ code }) => code));
		cursor = page.nextCursor;
	} while (cursor);
	return codes;
}

describe("an admin's list", () => {
	test.each([
		[{ period: "current" }, ["TOUR", "LANDED", "OFFERED", "DECLINED", "ACCEPTED", "DRAFT-7", "CANCELLED"]],
		[{ period: "past" }, ["COMPLETED", "EXPIRED"]],
		[{ status: "published" }, ["TOUR", "EXPIRED", "OFFERED", "DECLINED"]],
		[{ status: "published", period: "past" }, ["EXPIRED"]],
		[{ from: "2027-05-03", to: "2027-05-04" }, ["TOUR", "OFFERED", "DECLINED"]],
		[{ from: "2027-05-07" }, ["TOUR", "CANCELLED"]],
		[{ to: "2027-04-30" }, ["TOUR", "LANDED", "EXPIRED"]],
		[{ from: "2028-01-01", to: "9999-12-31" }, []],
		[{ q: " draft 7" }, ["DRAFT-7"]],
		[{ q: "ft–7" }, ["DRAFT-7"]],
		[{ q: "glark" }, ["ACCEPTED"]],
		[{ q: "red" }, ["EXPIRED", "OFFERED"]],
		[{ q: "red", period: "current" }, ["OFFERED"]],
		[{ q: "%" }, []],
		[{ q: "a:* | '" }, []],
	])("%j selects %j", async (query, expectedCodes) => {
		expect(await listCodes(admin, query)).toEqual(expectedCodes);
	});

	test("the userId filter selects offered and accepted trips with their state", async () => {
		const { items } = await admin.api.listTrips({ query: { userId: pilot.id, period: "current" } });
		expect(items).toMatchObject([
			{ code: "LANDED", assignmentState: "accepted" },
			{ code: "OFFERED", assignmentState: "offered" },
			{ code: "ACCEPTED", assignmentState: "accepted" },
		]);
	});

	test.each([{}, { period: "current" }, { q: "ed" }])("pages of %j list each trip once", async (query) => {
		expect(await listCodesByPage(admin, query)).toEqual(await listCodes(admin, query));
	});

	test("a malformed cursor is rejected with 400", async () => {
		await expect(listCodes(admin, { cursor: "5b315d" })).rejects.toMatchObject({ status: 400 });
	});

	test("the upcoming list holds the current trips in full", async () => {
		const { items } = await admin.api.listUpcomingTrips({ query: {} });
		expect(items.map(({ code }) => code)).toEqual(await listCodes(admin, { period: "current" }));
		expect(items[1]).toEqual(await admin.api.getTrip({ params: { id: items[1].id } }));
	});
});

describe("a contractor's list", () => {
	test.each([
		[{}, ["LANDED", "EXPIRED", "COMPLETED", "OFFERED", "DECLINED", "ACCEPTED"]],
		[{ from: "2027-05-05", to: "2027-05-31" }, ["ACCEPTED"]],
		[{ q: "g-lark" }, ["ACCEPTED"]],
		[{ q: "draft" }, []],
		[{ status: "draft" }, []],
		[{ attention: true }, []],
	])("%j selects %j", async (query, expectedCodes) => {
		expect(await listCodes(pilot, query)).toEqual(expectedCodes);
	});

	test("another person's id in the userId filter selects nothing", async () => {
		expect(await listCodes(await server.createUser("contractor"), { userId: pilot.id })).toEqual([]);
	});
});

describe("My Trips", () => {
	test.each([
		["current", ["LANDED", "OFFERED", "ACCEPTED"]],
		["past", ["DECLINED", "COMPLETED", "EXPIRED"]],
	])("the %s period pages through %j", async (period, expectedCodes) => {
		expect(await listCodesByPage(pilot, { period }, "listMyTrips")).toEqual(expectedCodes);
	});

	test("totalCount covers every page", async () => {
		expect(await pilot.api.listMyTrips({ query: { period: "past", limit: 1 } })).toMatchObject({ totalCount: 3 });
	});
});
