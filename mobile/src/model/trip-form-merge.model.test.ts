import { EDITED_VALUES as base } from "@crewlark/test/support/editor-fixtures";
import { expect, test } from "vitest";
import { appendReturnLeg, removeLeg, setLocalTime } from "./leg-edits.model";
import { mergeTripForms } from "./trip-form-merge.model";

function retimeLeg(legIndex, localTime) {
	return { ...base, legs: setLocalTime(base.legs, { legIndex, side: "departure" }, localTime) };
}

test("edits of different fields are combined", () => {
	const local = { ...base, notes: "Local", seats: { ...base.seats, mechanic: 1 } };
	const remote = { ...base, code: "REMOTE", seats: { ...base.seats, pilot: 3 } };
	expect(mergeTripForms(base, local, remote)).toMatchObject({
		values: { notes: "Local", code: "REMOTE", seats: { pilot: 3, mechanic: 1 } },
		conflicts: [],
	});
});

test("edits of different legs are combined", () => {
	const local = retimeLeg(0, "2027-03-27T18:00");
	const remote = retimeLeg(1, "2027-03-29T11:00");
	expect(mergeTripForms(base, local, remote)).toMatchObject({
		values: { legs: [local.legs[0], remote.legs[1]] },
		conflicts: [],
	});
});

test("different edits of one leg are a conflict that keeps the local one", () => {
	const local = retimeLeg(1, "2027-03-29T09:00");
	expect(mergeTripForms(base, local, retimeLeg(1, "2027-03-29T11:00"))).toEqual({
		values: local,
		conflicts: ["leg 2"],
	});
});

test("the same edit on both sides is no conflict", () => {
	const edited = retimeLeg(0, "2027-03-27T18:00");
	expect(mergeTripForms(base, edited, edited).conflicts).toEqual([]);
});

test("a remotely added leg is kept when the local legs are unchanged", () => {
	const remote = { ...base, legs: appendReturnLeg(base.legs) };
	expect(mergeTripForms(base, { ...base, notes: "Local" }, remote).values).toEqual({ ...remote, notes: "Local" });
});

test("a local edit of legs that were restructured remotely is a conflict", () => {
	const remote = { ...base, legs: removeLeg(base.legs, 1) };
	expect(mergeTripForms(base, retimeLeg(1, "2027-03-29T09:00"), remote).conflicts).toEqual(["the legs"]);
});
