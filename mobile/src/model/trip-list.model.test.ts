import { setUpTestServer } from "@crewlark/test/support/set-up-test-server";
import { createDraftTrip, createPublishedTrip } from "@crewlark/test/support/trip-fixtures";
import { beforeAll, expect, test } from "vitest";
import { DEFAULT_TRIP_FILTERS, fetchTripListPage, filterSavedTrips } from "./trip-list.model";

const NOW = new Date("2027-05-06T18:00:00Z");
const server = setUpTestServer({ now: NOW.toISOString() });

let admin, trips;
beforeAll(async () => {
	admin = await server.createUser("admin");
	const aircraft = { registration: "G-LARK", type: "Global 7500" };
	trips = [
		await createPublishedTrip(server, admin, { code: "LATER", startInHours: 240, aircraft }),
		await createDraftTrip(server, admin, { code: "OLDER", startInHours: -240, aircraft }),
		await createDraftTrip(server, admin, { code: "NEXT", startInHours: 24 }),
		await createDraftTrip(server, admin, { code: "RECENT", startInHours: -24 }),
	];
});

async function fetchAllTrips(filters, cursor?: string) {
	const { items, nextCursor } = await fetchTripListPage(admin.api, filters, cursor);
	return nextCursor ? [...items, ...(await fetchAllTrips(filters, nextCursor))] : items;
}

const FILTER_CASES = [
	[{}, ["NEXT", "LATER", "RECENT", "OLDER"]],
	[{ category: "past" }, ["RECENT", "OLDER"]],
	[{ category: "draft" }, ["NEXT", "RECENT", "OLDER"]],
	[{ category: "attention" }, ["LATER"]],
	[{ searchText: "glark" }, ["LATER", "OLDER"]],
	[{ searchText: "next" }, ["NEXT"]],
	[{ dateRange: { from: "2027-05-05", to: "2027-05-07" } }, ["NEXT", "RECENT"]],
];

test.each(FILTER_CASES)("the filters %j list %j", async (filters, expectedCodes) => {
	const listedTrips = await fetchAllTrips({ ...DEFAULT_TRIP_FILTERS, ...filters });
	expect(listedTrips.map(({ code }) => code)).toEqual(expectedCodes);
});

test.each(FILTER_CASES)("the filters %j select the same saved trips offline as on the server", async (overrides) => {
	const filters = { ...DEFAULT_TRIP_FILTERS, ...overrides };
	expect(filterSavedTrips(trips, filters, NOW)).toMatchObject(await fetchAllTrips(filters));
});

test("the first page holds past trips when no current trip matches", async () => {
	const page = await fetchTripListPage(admin.api, { ...DEFAULT_TRIP_FILTERS, searchText: "older" });
	expect(page).toMatchObject({ items: [{ code: "OLDER", period: "past" }], nextCursor: null });
});
