import { expect, test } from "vitest";
import { findAttentionSheet } from "./trip-sheet.model";

const NOW = new Date("2027-05-06T18:00:00Z");
const TRIP = {
	startAt: "2027-05-06T12:00:00Z",
	endAt: "2027-05-08T12:00:00Z",
	requirements: [{ crewType: "pilot", count: 2, acceptedCount: 1 }],
};
const ASSIGN_SHEET = { kind: "assign", crewType: "pilot" };
const ASSIGNMENT_SHEET = { kind: "assignment", assignmentId: "assignment-1" };

test.each([
	["published", "seat_open", null, ASSIGN_SHEET],
	["published", "seat_open", "assignment-1", ASSIGN_SHEET],
	["published", "departed_with_open_seat", null, ASSIGN_SHEET],
	["in_progress", "departed_with_open_seat", null, undefined],
	["published", "offer_unanswered", "assignment-1", ASSIGNMENT_SHEET],
	["published", "crew_overlap", "assignment-1", ASSIGNMENT_SHEET],
	["published", "crew_deactivated", "assignment-1", ASSIGNMENT_SHEET],
	["in_progress", "change_unacknowledged", "assignment-1", ASSIGNMENT_SHEET],
])("on a %s trip, the reason %s with assignmentId %s opens %j", (status, kind, assignmentId, expected) => {
	const attention = [{ kind, crewType: "pilot", assignmentId }];
	expect(findAttentionSheet({ ...TRIP, status, attention }, NOW)).toEqual(expected);
});
