import { expect, test } from "vitest";
import { setRangeEnd } from "./date-range.model";

test.each([
	["to", "2027-05-20", { from: "2027-05-10", to: "2027-05-20" }],
	["to", "2027-05-01", { from: "2027-05-01", to: "2027-05-01" }],
	["from", "2027-06-01", { from: "2027-06-01", to: "2027-06-01" }],
])("setting %s to %s never inverts the range", (end, date, expected) => {
	expect(setRangeEnd({ from: "2027-05-10", to: "2027-05-12" }, end, date)).toEqual(expected);
});
