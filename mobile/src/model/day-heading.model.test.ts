import { expect, test } from "vitest";
import { getDayHeading } from "./day-heading.model";

const CLOCK = { today: "2027-01-03", timeZone: "America/New_York" };

test.each([
	["2027-01-03T05:00:00Z", "Today"],
	["2027-01-03T04:59:00Z", "Yesterday"],
	["2027-01-01T12:00:00Z", "Fri 1 Jan"],
	["2026-12-31T12:00:00Z", "Thu 31 Dec 2026"],
])("an item from %s is headed %s in New York", (instant, expected) => {
	expect(getDayHeading(instant, undefined, CLOCK)).toBe(expected);
});

test("an item from the same local day as the previous one has no heading", () => {
	expect(getDayHeading("2027-01-02T12:00:00Z", "2027-01-03T04:00:00Z", CLOCK)).toBeNull();
});
