import { describe, expect, test } from "vitest";
import { getDisplayStatus } from "./display-status.model";
import {
	buildMyTripsSections,
	countTripsAwaitingAction,
	describeOwnAssignment,
	explainOwnAssignment,
	formatCardDescription,
	getResponsePrompt,
	listTripsForChangeBanner,
	selectNewerTrip,
} from "./my-trips.model";

const DECLINE_DEADLINE = "2027-03-13T13:00:00.000Z";
const AFTER_DECLINE_DEADLINE = "2027-03-13T13:00:00.001Z";

function buildOwnTrip(state, tripFields = {}) {
	const trip = {
		id: "trip",
		status: "published",
		assignmentState: state,
		startAt: "2027-03-15T13:00:00.000Z",
		startTz: "America/New_York",
		startDate: "2027-03-15",
		endAt: "2027-03-15T20:00:00.000Z",
		endTz: "Europe/London",
		endDate: "2027-03-15",
		requirements: [{ crewType: "pilot", count: 2, acceptedCount: 1 }],
		...tripFields,
	};
	return { trip, assignment: { state, crewType: "pilot", overlappingTrips: [] } };
}

describe("getResponsePrompt", () => {
	test.each([
		["offered", DECLINE_DEADLINE, { kind: "offer", hint: "Accepting becomes final Sat 13 Mar 08:00 EST" }],
		["offered", AFTER_DECLINE_DEADLINE, { kind: "offer", hint: "Accepting is final this close to departure" }],
		["accepted", DECLINE_DEADLINE, { kind: "declinable", hint: "Declining closes Sat 13 Mar 08:00 EST" }],
		["accepted", AFTER_DECLINE_DEADLINE, { kind: "locked" }],
	])("for an %s assignment at %s", (state, now, expectedPrompt) => {
		const { trip, assignment } = buildOwnTrip(state);
		expect(getResponsePrompt(trip, assignment, now)).toMatchObject(expectedPrompt);
	});

	test("warns when an edit made two accepted trips overlap", () => {
		const { trip, assignment } = buildOwnTrip("accepted");
		const overlappingAssignment = { ...assignment, overlappingTrips: [{ code: "CL-1040" }] };
		expect(getResponsePrompt(trip, overlappingAssignment, DECLINE_DEADLINE).warning).toBe("Overlaps trip CL-1040");
	});

	test("is null for an expired offer", () => {
		const { trip, assignment } = buildOwnTrip("offered");
		expect(getResponsePrompt(trip, assignment, trip.endAt)).toBeNull();
	});
});

test.each([
	["offered", "published", "expired"],
	["accepted", "published", "accepted"],
	["accepted", "in_progress", "in_progress"],
	["accepted", "completed", "completed"],
	["declined", "completed", "declined"],
	[null, "published", "published"],
])("at its end, a trip with assignment state %s and status %s shows as %s", (state, status, expectedStatus) => {
	const { trip } = buildOwnTrip(state, { status });
	expect(getDisplayStatus(trip, trip.endAt)).toBe(expectedStatus);
});

test("an expired offer is described as expired", () => {
	const { trip, assignment } = buildOwnTrip("offered");
	expect(describeOwnAssignment(trip, assignment, trip.endAt)).toMatch(/^The offer of the pilot\sseat has expired$/);
});

test("the detail states the 48-hour rule only once it prevents a decline", () => {
	const { trip, assignment } = buildOwnTrip("accepted");
	expect(explainOwnAssignment(trip, assignment, DECLINE_DEADLINE)).toBeUndefined();
	expect(explainOwnAssignment(trip, assignment, AFTER_DECLINE_DEADLINE)).toContain("48 hours before departure");
});

test("the card of a trip under way shows when it ends", () => {
	const { trip, assignment } = buildOwnTrip("accepted", { status: "in_progress" });
	const description = formatCardDescription(trip, assignment, { now: trip.startAt, today: trip.startDate });
	expect(description).toMatch(/^Mon 15 Mar · Pilot · Ends\s20:00\sGMT$/);
});

test("a trip that is in both lists has one card, from the current list", () => {
	const offeredTrip = buildOwnTrip("offered").trip;
	const declinedTrip = buildOwnTrip("declined").trip;
	expect(buildMyTripsSections([offeredTrip], [declinedTrip], DECLINE_DEADLINE)).toEqual({
		pending: [offeredTrip],
		upcoming: [],
		past: [],
	});
});

describe("unacknowledged changes", () => {
	const changedTrip = buildOwnTrip("accepted", { pendingChange: {} }).trip;
	const unchangedTrip = buildOwnTrip("accepted", { pendingChange: null }).trip;
	const changedOffer = buildOwnTrip("offered", { pendingChange: {} }).trip;

	test("the tab counts each offer and each changed trip once", () => {
		expect(countTripsAwaitingAction([changedTrip, unchangedTrip, changedOffer], DECLINE_DEADLINE)).toBe(2);
	});

	test.each([
		[0, []],
		[1, [changedTrip]],
	])(
		"a changed trip after one trip and %i notice cards is listed only when it is off screen",
		(noticeCount, expected) => {
			expect(listTripsForChangeBanner({ pending: [], upcoming: [unchangedTrip, changedTrip] }, noticeCount)).toEqual(
				expected,
			);
		},
	);
});

test.each([
	[1, "detail"],
	[2, "detail"],
	[3, "list"],
])("a detail at version 2 and a listed trip at version %i show the %s", (version, expectedSource) => {
	expect(selectNewerTrip({ version: 2, source: "detail" }, { version, source: "list" }).source).toBe(expectedSource);
});
