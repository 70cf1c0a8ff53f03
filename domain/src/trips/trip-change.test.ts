import { randomUUID } from "node:crypto";
import { buildLegInput, resolveValidLegs } from "@crewlark/test/support/leg-fixtures";
import { expect, test } from "vitest";
import { diffTrips, hasCrewChange, listCrewChanges } from "./trip-change";
import { describeChange, formatChangeFlag, formatChangesAsText, summarizeChanges } from "./trip-change-wording";

const TO_LUTON = buildLegInput("KTEB", "2027-05-10T09:00", "EGGW", "2027-05-10T20:50", { id: randomUUID() });
const TO_NICE = buildLegInput("EGGW", "2027-05-12T10:00", "LFMN", "2027-05-12T12:55", { id: randomUUID() });
const TO_TETERBORO = buildLegInput("LFMN", "2027-05-13T10:00", "KTEB", "2027-05-13T13:00", { id: randomUUID() });
const DELAYED_TO_LUTON = { ...TO_LUTON, departLocal: "2027-05-10T10:30", arriveLocal: "2027-05-10T22:20" };
const OTHER_AIRCRAFT = { registration: "N780CL", type: "Falcon 8X" };

function buildSnapshot({ legs = [TO_LUTON, TO_NICE], ...overrides } = {}) {
	return {
		code: "TR-1042",
		aircraft: { registration: "N650CL", type: "Gulfstream G650" },
		legs: resolveValidLegs(legs),
		requirements: [{ crewType: "pilot", count: 2 }],
		notes: null,
		...overrides,
	};
}

function diffEdit(edit) {
	return diffTrips(buildSnapshot(), buildSnapshot(edit));
}

function describeEdit(edit) {
	return diffEdit(edit).map(describeChange);
}

test.each([
	["identical values", {}],
	["empty notes for no notes", { notes: "" }],
	["a corrected aircraft type", { aircraft: { registration: "N650CL", type: "Gulfstream G650ER" } }],
	["a leg deleted and typed again", { legs: [TO_LUTON, { ...TO_NICE, id: randomUUID() }] }],
	["a zone that displays the same time", { legs: [{ ...TO_LUTON, originTz: "America/Detroit" }, TO_NICE] }],
])("a save with %s is no change", (_description, edit) => {
	expect(diffEdit(edit)).toEqual([]);
});

test("a delay shows old and new times", () => {
	expect(describeEdit({ legs: [DELAYED_TO_LUTON, TO_NICE] })).toEqual([
		{
			headline: "Leg 1 leaves 1 h 30 min later",
			rows: [
				{ label: "Departs KTEB", oldValue: "09:00 EDT", newValue: "10:30 EDT" },
				{ label: "Arrives EGGW", oldValue: "20:50 BST", newValue: "22:20 BST" },
			],
		},
	]);
});

test("a row shows dates when its date moves", () => {
	expect(describeEdit({ legs: [{ ...TO_LUTON, arriveLocal: "2027-05-11T00:10" }, TO_NICE] })).toEqual([
		{
			headline: "Leg 1 lands 3 h 20 min later",
			rows: [{ label: "Arrives EGGW", oldValue: "Mon 10 May 20:50 BST", newValue: "Tue 11 May 00:10 BST" }],
		},
	]);
});

test("a zone correction that keeps the instant shows the new local time", () => {
	const correctedLeg = { ...TO_LUTON, originTz: "America/Chicago", departLocal: "2027-05-10T08:00" };
	expect(describeEdit({ legs: [correctedLeg, TO_NICE] })).toEqual([
		{
			headline: "Leg 1 has a corrected time zone",
			rows: [{ label: "Departs KTEB", oldValue: "09:00 EDT", newValue: "08:00 CDT" }],
		},
	]);
});

test("a rerouted leg also reports its new departure", () => {
	expect(
		describeEdit({ legs: [TO_LUTON, { ...TO_NICE, destination: "LSGG", departLocal: "2027-05-12T09:00" }] }),
	).toEqual([
		{
			headline: "Leg 2 now flies EGGW → LSGG and leaves 1 h earlier",
			rows: [
				{ label: "Departs EGGW", oldValue: "10:00 BST", newValue: "09:00 BST" },
				{ label: "To", oldValue: "LFMN", newValue: "LSGG" },
			],
		},
	]);
});

test("an added leg shows its dates and times", () => {
	expect(describeEdit({ legs: [TO_LUTON, TO_NICE, TO_TETERBORO] })).toEqual([
		{
			headline: "Leg 3 added: LFMN → KTEB",
			rows: [
				{ label: "Departs LFMN", oldValue: null, newValue: "Thu 13 May 10:00 CEST" },
				{ label: "Arrives KTEB", oldValue: null, newValue: "Thu 13 May 13:00 EDT" },
			],
		},
	]);
});

test("removing the first leg does not report the renumbered one", () => {
	expect(describeEdit({ legs: [TO_NICE] })).toMatchObject([{ headline: "Leg removed: KTEB → EGGW" }]);
});

test.each([
	["Aircraft is now N780CL", { aircraft: OTHER_AIRCRAFT }, true],
	["Leg removed: EGGW → LFMN", { legs: [TO_LUTON] }, true],
	[
		"2 pilot seats removed. 1 flight attendant seat added",
		{ requirements: [{ crewType: "flight_attendant", count: 1 }] },
		false,
	],
	["Notes added", { notes: "Bring your passport." }, false],
	["Trip code is now TR-9", { code: "TR-9" }, false],
])("the edit '%s' has that summary and the expected concern for crew", (summary, edit, expectedConcern) => {
	expect(summarizeChanges(diffEdit(edit))).toBe(summary);
	expect(hasCrewChange(buildSnapshot(), buildSnapshot(edit))).toBe(expectedConcern);
});

test("crew changes omit notes", () => {
	const after = buildSnapshot({ aircraft: OTHER_AIRCRAFT, notes: "New" });
	expect(listCrewChanges(buildSnapshot(), after)).toMatchObject([{ kind: "aircraft" }]);
});

test.each([
	["Times changed on leg 1", { legs: [DELAYED_TO_LUTON, TO_NICE] }],
	["Times changed on legs 1 and 2", { legs: [DELAYED_TO_LUTON, { ...TO_NICE, departLocal: "2027-05-12T10:05" }] }],
	["Route changed", { legs: [TO_LUTON] }],
	["Route and times changed", { legs: [DELAYED_TO_LUTON] }],
	["Aircraft changed", { aircraft: OTHER_AIRCRAFT }],
	["Times and aircraft changed", { legs: [DELAYED_TO_LUTON, TO_NICE], aircraft: OTHER_AIRCRAFT }],
	[null, { notes: "New" }],
])("the card flag reads %s", (expected, edit) => {
	expect(formatChangeFlag(diffEdit(edit))).toBe(expected);
});

test("a long summary counts the omitted legs and keeps the aircraft", () => {
	const toBoston = buildLegInput("KTEB", "2027-05-14T10:00", "KBOS", "2027-05-14T11:00", { id: randomUUID() });
	expect(summarizeChanges(diffEdit({ legs: [TO_TETERBORO, toBoston], aircraft: OTHER_AIRCRAFT }))).toBe(
		"Leg removed: KTEB → EGGW. Leg removed: EGGW → LFMN. Leg 1 added: LFMN → KTEB. Aircraft is now N780CL. 1 more change",
	);
});

test("plain text lists each headline with its rows", () => {
	expect(formatChangesAsText(diffEdit({ legs: [TO_LUTON], aircraft: OTHER_AIRCRAFT })).split("\n")).toEqual([
		"Leg removed: EGGW → LFMN",
		"Departs EGGW: removed (was Wed 12 May 10:00 BST)",
		"Arrives LFMN: removed (was Wed 12 May 12:55 CEST)",
		"",
		"Aircraft is now N780CL",
		"Registration: N780CL (was N650CL)",
		"Type: Falcon 8X (was Gulfstream G650)",
	]);
});
