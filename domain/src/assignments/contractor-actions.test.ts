import { expect, test } from "vitest";
import { getContractorActions } from "./contractor-actions";

const DEADLINE = "2027-03-13T13:00:00.000Z";
const AFTER_DEADLINE = "2027-03-13T13:00:00.001Z";
const TRIP = {
	status: "published",
	startAt: "2027-03-15T13:00:00.000Z",
	endAt: "2027-03-15T16:00:00.000Z",
	requirements: [
		{ crewType: "pilot", count: 2, acceptedCount: 1 },
		{ crewType: "mechanic", count: 1, acceptedCount: 1 },
	],
};

function getActions(assignmentFields, now) {
	return getContractorActions(
		TRIP,
		{ state: "offered", crewType: "pilot", overlappingTrips: [], ...assignmentFields },
		now,
	);
}

test("an offer can be accepted or declined", () => {
	expect(getActions({}, DEADLINE)).toEqual({
		canAccept: true,
		acceptViolation: null,
		isAcceptFinal: false,
		canDecline: true,
		declineDeadline: new Date(DEADLINE),
		isDeclineClosed: false,
		isExpired: false,
	});
});

test("accepting is final after the deadline", () => {
	expect(getActions({}, AFTER_DEADLINE)).toMatchObject({ canAccept: true, isAcceptFinal: true, canDecline: true });
});

test.each([
	["Seat filled", { crewType: "mechanic" }],
	["Overlaps trip CL-1042", { overlappingTrips: [{ code: "CL-1042" }] }],
])("a blocked offer says %s and can still be declined", (message, assignmentFields) => {
	expect(getActions(assignmentFields, DEADLINE)).toMatchObject({
		canAccept: false,
		acceptViolation: { message },
		canDecline: true,
	});
});

test("an offer expires at the trip's end", () => {
	expect(getActions({}, TRIP.endAt)).toMatchObject({ canAccept: false, isExpired: true });
});

test.each([
	[DEADLINE, { canDecline: true, isDeclineClosed: false }],
	[AFTER_DEADLINE, { canDecline: false, isDeclineClosed: true }],
	[TRIP.endAt, { canDecline: false, isDeclineClosed: false }],
])("an accepted assignment at %s has %j", (now, expected) => {
	expect(getActions({ state: "accepted" }, now)).toMatchObject({
		canAccept: false,
		acceptViolation: null,
		...expected,
	});
});

test("a declined assignment has no actions", () => {
	expect(getActions({ state: "declined" }, DEADLINE)).toMatchObject({ canAccept: false, canDecline: false });
});
