import { setUpTestServer } from "@crewlark/test/support/set-up-test-server";
import { beforeAll, expect, test } from "vitest";

const server = setUpTestServer();
let admin;
beforeAll(async () => {
	admin = await server.createUser("admin");
});

async function searchCodes(q, limit = 10) {
	const { items } = await admin.api.searchAirports({ query: { q, limit } });
	return items.map(({ icao }) => icao);
}

test.each([
	["kteb", "KTEB"],
	[" Teb ", "KTEB"],
	["SAN", "KSAN"],
	["teter", "KTEB"],
	["nice", "LFMN"],
	["luton london", "EGGW"],
	["ZÜRICH", "LSZH"],
	["Łódź", "EPLL"],
	["o’hare", "KORD"],
	["van-nuys", "KVNY"],
	["saint maarten", "TNCM"],
	["boston", "KBOS"],
	["san fran", "KSFO"],
	["dubai", "OMDB"],
	["geneva", "LSGG"],
	["west palm", "KPBI"],
	["vail", "KEGE"],
	["turks and caicos", "MBPV"],
	["st barts", "TFFJ"],
])("the first result for '%s' is %s", async (query, expected) => {
	expect((await searchCodes(query))[0]).toBe(expected);
});

test("a city finds an airport that serves it under another name", async () => {
	expect(await searchCodes("new york")).toContain("KTEB");
});

test.each(["", "%", "qqqqqq"])("'%s' finds nothing", async (query) => {
	expect(await searchCodes(query)).toEqual([]);
});

test("the next page continues the results", async () => {
	const firstPage = await admin.api.searchAirports({ query: { q: "london", limit: 3 } });
	const secondPage = await admin.api.searchAirports({ query: { q: "london", limit: 3, cursor: firstPage.nextCursor } });
	expect([...firstPage.items, ...secondPage.items].map(({ icao }) => icao)).toEqual(await searchCodes("london", 6));
});
