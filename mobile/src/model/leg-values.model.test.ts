import { EDITED_VALUES } from "@crewlark/test/support/editor-fixtures";
import { describe, expect, test } from "vitest";
import { insertLeg, setLocalTime } from "./leg-edits.model";
import { computeInterval, formatLocalZoneCode, getPickerTime } from "./leg-values.model";

const { legs } = EDITED_VALUES;
const TODAY = "2027-03-01";

describe("getPickerTime", () => {
	test("a first departure opens on tomorrow morning", () => {
		expect(getPickerTime(insertLeg([], 0), { legIndex: 0, side: "departure" }, TODAY)).toBe("2027-03-02T09:00");
	});

	test("an arrival opens two hours after its departure, in the destination's time zone", () => {
		const position = { legIndex: 1, side: "arrival" };
		expect(getPickerTime(setLocalTime(legs, position, ""), position, TODAY)).toBe("2027-03-29T15:00");
	});

	test("a departure opens two hours after the previous arrival", () => {
		expect(getPickerTime(insertLeg(legs, 2), { legIndex: 2, side: "departure" }, TODAY)).toBe("2027-03-29T21:45");
	});

	test("a leg inserted before the first opens on the morning of the trip's first day", () => {
		expect(getPickerTime(insertLeg(legs, 0), { legIndex: 0, side: "departure" }, TODAY)).toBe("2027-03-27T09:00");
	});
});

test.each([
	["2027-11-07T00:30", "EDT"],
	["2027-11-07T01:30", "EDT or EST"],
	["2027-11-07T01:30-05:00", "EST"],
])("the zone code of %s in New York is %s", (localTime, expectedCode) => {
	expect(formatLocalZoneCode(localTime, "America/New_York")).toBe(expectedCode);
});

test("the interval of a trip ignores an incomplete leg", () => {
	expect(computeInterval(insertLeg(legs, 2))).toEqual({
		startAt: "2027-03-27T23:00:00.000Z",
		endAt: "2027-03-29T15:45:00.000Z",
	});
});
