import { describe, expect, test } from "vitest";
import { describeZoneDataMismatch, formatClockOffset, getDayHeading } from "./console.model";

test.each([
	[-59_000, "Matches the server"],
	[300_000, "5 min behind"],
	[-5_400_000, "1 h 30 min ahead"],
])("a clock offset of %i ms reads %s", (clockOffsetMs, expected) => {
	expect(formatClockOffset(clockOffsetMs)).toBe(expected);
});

describe("describeZoneDataMismatch", () => {
	test("returns null for equal releases", () => {
		expect(describeZoneDataMismatch("2026d", "2026d")).toBeNull();
	});

	test.each([
		["2026d", "2027a", "Update the app."],
		["2027b", "2027a", "Update the server."],
	])("names the older side of app %s and server %s", (appVersion, serverVersion, expected) => {
		expect(describeZoneDataMismatch(appVersion, serverVersion)).toContain(expected);
	});
});

describe("getDayHeading", () => {
	const clock = { timeZone: "America/New_York", today: "2027-05-06" };

	test.each([
		["2027-05-07T02:00:00Z", "Today"],
		["2027-05-06T03:59:00Z", "Yesterday"],
		["2027-05-03T12:00:00Z", "Mon 3 May"],
		["2026-12-31T12:00:00Z", "Thu 31 Dec 2026"],
	])("labels %s as %s", (at, expected) => {
		expect(getDayHeading({ at }, undefined, clock)).toBe(expected);
	});

	test("returns null within one local day that spans two UTC days", () => {
		expect(getDayHeading({ at: "2027-05-06T20:00:00Z" }, { at: "2027-05-07T02:00:00Z" }, clock)).toBeNull();
	});
});
