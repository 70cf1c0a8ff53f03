import { describe, expect, it } from "vitest";
import { buildTimeZoneIndex, formatZoneCodeWithOffset, searchTimeZones } from "./search-time-zones";

const NOW = "2027-05-06T18:00:00Z";
const index = buildTimeZoneIndex(NOW);

describe("searchTimeZones", () => {
	it.each([
		[" new YORK ", "America/New_York"],
		["America/New_York", "America/New_York"],
		["eastern", "America/New_York"],
		["EDT", "America/New_York"],
		["est", "America/New_York"],
		["São Paulo", "America/Sao_Paulo"],
		["st. john’s", "America/St_Johns"],
		["oslo", "Europe/Oslo"],
		["utc", "UTC"],
		["UTC+5:45", "Asia/Kathmandu"],
	])("ranks %j as %s", (query, expectedTimeZone) => {
		expect(searchTimeZones(index, query)[0]).toBe(expectedTimeZone);
	});

	it.each(["UTC+4", "gmt +04:00", "+4"])("finds Dubai by the offset %j", (query) => {
		expect(searchTimeZones(index, query)).toContain("Asia/Dubai");
	});

	it("lists zones by city for a blank query", () => {
		expect(searchTimeZones(index, " ").slice(0, 3)).toEqual(["Africa/Abidjan", "Africa/Accra", "America/Adak"]);
	});

	it("lists nothing for an unknown name", () => {
		expect(searchTimeZones(index, "Atlantis")).toEqual([]);
	});
});

describe("formatZoneCodeWithOffset", () => {
	it.each([
		["America/New_York", "EDT · UTC−4"],
		["Asia/Kolkata", "IST · UTC+5:30"],
		["Asia/Dubai", "UTC+4"],
		["UTC", "UTC"],
	])("formats %s as %s", (timeZone, expectedText) => {
		expect(formatZoneCodeWithOffset(NOW, timeZone)).toBe(expectedText);
	});
});
