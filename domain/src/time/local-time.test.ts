import fc from "fast-check";
import moment from "moment-timezone";
import { expect, test } from "vitest";
import { MINUTE_MS } from "./duration";
import { resolveLocalTime, toLocalDateTime } from "./local-time";

test.each([
	["2027-03-27T19:00", "America/New_York", "2027-03-27T23:00Z"],
	["2027-03-28T06:45", "Europe/London", "2027-03-28T05:45Z"],
	["2027-12-15T09:00", "America/Vancouver", "2027-12-15T16:00Z"],
	["2027-03-14T02:30", "Asia/Dubai", "2027-03-13T22:30Z"],
	["2027-11-07T01:30-05:00", "America/New_York", "2027-11-07T06:30Z"],
])("%s in %s is %s", (localDateTime, timeZone, expected) => {
	expect(resolveLocalTime(localDateTime, timeZone)).toEqual({ kind: "unique", instant: new Date(expected) });
});

test("a wall time that a clock change skips reports the transition", () => {
	expect(resolveLocalTime("2027-03-28T01:30", "Europe/London")).toEqual({
		kind: "skipped",
		transitionAt: new Date("2027-03-28T01:00Z"),
	});
});

test("a wall time that a clock change repeats reports both instants", () => {
	expect(resolveLocalTime("2027-11-07T01:30", "America/New_York")).toEqual({
		kind: "ambiguous",
		earlier: new Date("2027-11-07T05:30Z"),
		later: new Date("2027-11-07T06:30Z"),
	});
});

test("an unknown time zone throws", () => {
	expect(() => resolveLocalTime("2027-05-10T09:00", "Mars/Olympus")).toThrow(RangeError);
});

test("an instant near any clock change survives a round trip through local time", () => {
	const transitions = moment.tz.names().flatMap((timeZone) =>
		moment.tz
			.zone(timeZone)
			.untils.filter((epochMs) => epochMs > Date.parse("2026-01-01") && epochMs < Date.parse("2036-01-01"))
			.map((epochMs) => ({ timeZone, epochMs })),
	);
	const roundTrip = fc.property(
		fc.constantFrom(...transitions),
		fc.integer({ min: -180, max: 180 }),
		({ timeZone, epochMs }, minutes) => {
			const instant = new Date(epochMs + minutes * MINUTE_MS);
			expect(resolveLocalTime(toLocalDateTime(instant, timeZone), timeZone)).toEqual({ kind: "unique", instant });
		},
	);
	fc.assert(roundTrip, { seed: 1, numRuns: 2000 });
});
