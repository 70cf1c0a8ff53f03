import { EDITED_TRIP, EDITED_VALUES } from "@crewlark/test/support/editor-fixtures";
import { describe, expect, test } from "vitest";
import { createBlankValues, parseTripForm, toFormErrors } from "./trip-form.model";
import { isSubmissionSaved } from "./trip-input.model";

function getMessagesByPath(values) {
	return Object.fromEntries(parseTripForm(values).errors.map(({ path, message }) => [path, message]));
}

test("a blank form reports each missing value on its field", () => {
	expect(getMessagesByPath(createBlankValues())).toMatchObject({
		"aircraft.registration": "Enter a registration.",
		"legs.0.departure.code": "Enter an airport.",
		"legs.0.arrival.code": "Enter an airport.",
		"legs.0.departure.localTime": "Choose a date and time.",
		"legs.0.arrival.localTime": "Choose a date and time.",
	});
});

test("a preset date has no time zone until an airport is chosen", () => {
	expect(createBlankValues("2027-05-10").legs[0].departure).toMatchObject({
		localTime: "2027-05-10T09:00",
		timeZone: "",
	});
});

test("notes over the limit are reported on their field", () => {
	expect(getMessagesByPath({ ...EDITED_VALUES, notes: "a".repeat(5001) })).toEqual({
		notes: "Use at most 5,000 characters.",
	});
});

test.each([
	["legs.12.arriveLocal", ["legs.12.arrival.localTime"]],
	["legs.0.originTz", ["legs.0.departure.timeZone"]],
	["requirements.1.count", ["seats"]],
	["aircraft.registration", ["aircraft.registration"]],
	["legs", []],
	["version", []],
])("the server path %s is shown on %j", (inputPath, expectedPaths) => {
	expect(toFormErrors({ [inputPath]: "Message" }).map(({ path }) => path)).toEqual(expectedPaths);
});

describe("isSubmissionSaved", () => {
	const { input } = parseTripForm(EDITED_VALUES);

	test("is true for the unchanged form of a trip", () => {
		expect(isSubmissionSaved(EDITED_TRIP, input)).toBe(true);
	});

	test("ignores a blank code and the hyphen of a registration", () => {
		expect(isSubmissionSaved(EDITED_TRIP, { ...input, code: "", aircraft: { registration: "GLARK" } })).toBe(true);
	});

	test.each([
		{ code: "OTHER" },
		{ notes: "New" },
		{ requirements: [] },
		{ legs: [] },
		{ aircraft: { registration: "N1" } },
	])("is false after %j", (changes) => {
		expect(isSubmissionSaved(EDITED_TRIP, { ...input, ...changes })).toBe(false);
	});

	test("is false for a draft that should have been published", () => {
		expect(isSubmissionSaved({ ...EDITED_TRIP, status: "draft" }, { ...input, publish: true })).toBe(false);
	});
});
