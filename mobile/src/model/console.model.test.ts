import { describe, expect, test } from "vitest";
import { describeZoneDataMismatch, formatClockOffset } from "./console.model";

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
