import { findTimeZoneName } from "@crewlark/domain/time/local-time";
import { expect, test } from "vitest";
import { AIRPORT_CODES_BY_CITY, SHORT_NAME_BY_CODE } from "./airport-aliases";
import { airportRecords, findAirport, findAirportRecord, toAirport } from "./airport-directory";

test.each(["KTEB", "TEB", " teb "])("'%s' is Teterboro", (code) => {
	expect(findAirport(code)).toEqual({
		icao: "KTEB",
		iata: "TEB",
		name: "Teterboro Airport",
		shortName: "Teterboro",
		tz: "America/New_York",
	});
});

test.each(["ZZ99", "", "constructor"])("'%s' is no airport", (code) => {
	expect(findAirport(code)).toBeUndefined();
});

test.each([
	["EGLF", "Europe/London"],
	["OMDW", "Asia/Dubai"],
	["RJTT", "Asia/Tokyo"],
	["PHNL", "Pacific/Honolulu"],
	["YSSY", "Australia/Sydney"],
	["CYVR", "America/Vancouver"],
	["ENGM", "Europe/Oslo"],
])("%s is in %s", (code, expected) => {
	expect(findAirport(code).tz).toBe(expected);
});

test.each([
	["a wrong listed zone", "KPSC", "America/Los_Angeles"],
	["coordinates in the sea", "LGLE", "Europe/Athens"],
	["coordinates across a border", "MMCM", "America/Cancun"],
	["two zones at its coordinates", "ZWAK", "Asia/Shanghai"],
])("an airport with %s (%s) is in %s", (_description, code, expected) => {
	expect(findAirport(code).tz).toBe(expected);
});

test("an airport with out-of-range coordinates has its listed zone", () => {
	expect(findAirport("CLC4").tz).toBe(findAirportRecord("CLC4").listedTimeZone);
});

test("a listed zone that is not in the time zone database is never returned", () => {
	const airports = airportRecords.filter(({ listedTimeZone }) => !findTimeZoneName(listedTimeZone)).map(toAirport);
	expect(airports.filter(({ tz }) => !findTimeZoneName(tz))).toEqual([]);
});

test.each([
	["EGGW", "Luton"],
	["LFMN", "Nice"],
	["KSAV", "Savannah"],
	["KLAX", "Los Angeles"],
	["DBS", "Dubois"],
])("the short name of %s is %s", (code, expected) => {
	expect(findAirport(code).shortName).toBe(expected);
});

test("every alias names an airport in the directory", () => {
	const codes = [...Object.keys(SHORT_NAME_BY_CODE), ...Object.values(AIRPORT_CODES_BY_CITY).flat()];
	expect(codes.filter((code) => !findAirportRecord(code))).toEqual([]);
});
