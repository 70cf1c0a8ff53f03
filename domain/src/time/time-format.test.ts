import { expect, test } from "vitest";
import { formatDuration, MINUTE_MS } from "./duration";
import { formatDateRange, formatDayOffset, formatZoneCode } from "./time-format";

test.each([
	["America/New_York", "EDT"],
	["Asia/Dubai", "UTC+4"],
	["Asia/Kathmandu", "UTC+5:45"],
	["America/Sao_Paulo", "UTC−3"],
])("the zone code of %s is %s", (timeZone, expected) => {
	expect(formatZoneCode("2027-03-29T12:00Z", timeZone)).toBe(expected);
});

test.each([
	["2027-03-26", "+1"],
	["2027-03-25", ""],
	["2027-03-24", "−1"],
])("the day offset from 2027-03-25 to %s is '%s'", (date, expected) => {
	expect(formatDayOffset("2027-03-25", date)).toBe(expected);
});

test.each([
	["2027-05-10", "2027-05-10", "Mon 10 May"],
	["2027-05-10", "2027-05-12", "Mon 10 – Wed 12 May"],
	["2027-12-30", "2028-01-02", "Thu 30 Dec – Sun 2 Jan 2028"],
])("the range %s to %s reads '%s' during 2027", (startDate, endDate, expected) => {
	expect(formatDateRange(startDate, endDate, { currentDate: "2027-01-08" })).toBe(expected);
});

test.each([
	[0, "0 min"],
	[405, "6 h 45 min"],
	[-120, "2 h"],
	[1500, "1 day 1 h"],
])("%i minutes reads '%s'", (minutes, expected) => {
	expect(formatDuration(minutes * MINUTE_MS)).toBe(expected);
});
