import { EDITED_TRIP } from "@crewlark/test/support/editor-fixtures";
import { expect, test } from "vitest";
import { findUnlistedCode, listFrequentAirports } from "./airport-suggestions.model";

test("the most visited airport is suggested first", () => {
	expect(listFrequentAirports([EDITED_TRIP]).map(({ code }) => code)).toEqual(["EGLF", "KTEB", "OMDW"]);
});

test.each([
	[" zz99 ", "ZZ99"],
	["teb", null],
	["kteb", null],
	["teterboro", null],
])("the search text %j is the unlisted code %j", (searchText, expectedCode) => {
	expect(findUnlistedCode(searchText, [{ icao: "KTEB", iata: "TEB" }])).toBe(expectedCode);
});
