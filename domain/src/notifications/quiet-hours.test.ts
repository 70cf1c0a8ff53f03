import { buildQuietPrefs } from "@crewlark/test/support/notice-builders";
import { expect, test } from "vitest";
import { findNextTimeOfDay, findQuietPeriod, listDaySegments } from "./quiet-hours";

test.each([
	["one minute before the start", "2027-06-10T01:59Z", {}],
	["the end", "2027-06-10T11:00Z", {}],
	["the second 01:15 after an end of 01:30", "2027-11-07T06:15Z", { quietEnd: "01:30" }],
	["midnight in Dubai for a New York window", "2027-03-29T20:00Z", {}],
	["the night with quiet hours off", "2027-06-10T04:30Z", { quietHours: false }],
	["the end of a pause", "2027-06-10T15:00Z", { pausedUntil: "2027-06-10T15:00:00Z" }],
])("%s is not quiet", (_name, now, prefs) => {
	expect(findQuietPeriod(buildQuietPrefs(prefs), new Date(now))).toBeNull();
});

test.each([
	["the start", "2027-06-10T02:00Z", "2027-06-10T11:00Z", {}],
	["after midnight", "2027-06-10T04:30Z", "2027-06-10T11:00Z", {}],
	["the short night", "2027-03-14T04:00Z", "2027-03-14T11:00Z", {}],
	["the long night", "2027-11-07T03:00Z", "2027-11-07T12:00Z", {}],
	["a skipped end", "2027-03-14T04:00Z", "2027-03-14T07:00Z", { quietEnd: "02:30" }],
	["a repeated end", "2027-11-07T03:00Z", "2027-11-07T05:30Z", { quietEnd: "01:30" }],
	["the second 01:15 after a start of 01:30", "2027-11-07T06:15Z", "2027-11-07T12:00Z", { quietStart: "01:30" }],
	["Dubai", "2027-03-29T20:00Z", "2027-03-30T03:00Z", { timeZone: "Asia/Dubai" }],
	["a daytime window", "2027-06-10T14:00Z", "2027-06-10T21:00Z", { quietStart: "09:00", quietEnd: "17:00" }],
	[
		"a skipped gap between windows",
		"2027-03-14T04:00Z",
		"2027-03-15T06:15Z",
		{ quietStart: "02:45", quietEnd: "02:15" },
	],
])("%s: %s is quiet until %s", (_name, now, until, prefs) => {
	expect(findQuietPeriod(buildQuietPrefs(prefs), new Date(now))).toEqual({
		reason: "quiet_hours",
		until: new Date(until),
	});
});

test("a pause that ends inside quiet hours lasts until they end", () => {
	const prefs = buildQuietPrefs({ pausedUntil: "2027-06-10T03:00:00Z" });
	expect(findQuietPeriod(prefs, new Date("2027-06-09T20:00Z"))).toEqual({
		reason: "paused",
		until: new Date("2027-06-10T11:00Z"),
	});
});

test.each([
	["18:00", "2027-06-10T22:00Z"],
	["06:30", "2027-06-11T10:30Z"],
])("the next %s after noon in New York is %s", (time, expected) => {
	expect(findNextTimeOfDay(time, "America/New_York", new Date("2027-06-10T16:00Z"))).toEqual(new Date(expected));
});

test("an overnight window is quiet at both ends of the 24-hour bar", () => {
	expect(listDaySegments({ quietStart: "22:00", quietEnd: "07:00" })).toEqual([
		{ startMinute: 0, endMinute: 420, isQuiet: true },
		{ startMinute: 420, endMinute: 1320, isQuiet: false },
		{ startMinute: 1320, endMinute: 1440, isQuiet: true },
	]);
});

test("a window that starts at midnight has no empty segment", () => {
	expect(listDaySegments({ quietStart: "00:00", quietEnd: "06:30" })).toEqual([
		{ startMinute: 0, endMinute: 390, isQuiet: true },
		{ startMinute: 390, endMinute: 1440, isQuiet: false },
	]);
});
