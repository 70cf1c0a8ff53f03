import { expect, test } from "vitest";
import { buildCrewRoster, listAssignmentFlags } from "./crew-roster.model";

const NOW = new Date("2027-05-06T18:00:00Z");
const AFTER_END = new Date("2027-05-13T00:00:00Z");

function buildAssignment(id: string, state: string, overrides = {}) {
	return {
		id,
		state,
		crewType: "pilot",
		userActive: true,
		overlappingTrips: [],
		acknowledgement: "none",
		...overrides,
	};
}

function buildTrip(pilotSeatCount: number, assignments, status = "published") {
	const acceptedCount = assignments.filter(({ state }) => state === "accepted").length;
	return {
		status,
		startAt: "2027-05-10T13:00:00Z",
		endAt: "2027-05-12T13:00:00Z",
		requirements: [{ crewType: "pilot", count: pilotSeatCount, acceptedCount }],
		assignments,
	};
}

const listSlotIds = (trip) => buildCrewRoster(trip, NOW).slots.map(({ assignment }) => assignment?.id ?? null);
const listFlagTexts = (trip, now = NOW) => listAssignmentFlags(trip, trip.assignments[0], now).map(({ text }) => text);

test("slots list acceptances, then offers, then seats without an offer", () => {
	const assignments = [
		buildAssignment("a", "offered"),
		buildAssignment("b", "accepted"),
		buildAssignment("c", "declined"),
	];
	expect(listSlotIds(buildTrip(3, assignments))).toEqual(["b", "a", null]);
});

test("more offers than seats leave no empty slot", () => {
	expect(listSlotIds(buildTrip(1, [buildAssignment("a", "offered"), buildAssignment("b", "offered")]))).toEqual([
		"a",
		"b",
	]);
});

test("an offer whose seat is filled moves from the slots to the releasable offers", () => {
	const trip = buildTrip(1, [buildAssignment("a", "offered"), buildAssignment("b", "accepted")], "confirmed");
	expect(buildCrewRoster(trip, NOW)).toMatchObject({ slots: [{ key: "b" }], releasableOffers: [{ id: "a" }] });
});

test("a cancelled trip has no open seats", () => {
	const trip = buildTrip(2, [buildAssignment("a", "withdrawn")], "cancelled");
	expect(buildCrewRoster(trip, NOW)).toMatchObject({ slots: [], closedAssignments: [{ id: "a" }] });
});

test("an accepted assignment shows every problem", () => {
	const problems = { userActive: false, overlappingTrips: [{ code: "CL-7" }], acknowledgement: "pending" };
	expect(listFlagTexts(buildTrip(2, [buildAssignment("a", "accepted", problems)]))).toEqual([
		"Account deactivated",
		"Overlaps trip CL-7",
		"Hasn’t seen latest change",
	]);
});

test("a completed trip flags nobody", () => {
	expect(listFlagTexts(buildTrip(1, [buildAssignment("a", "accepted", { userActive: false })], "completed"))).toEqual(
		[],
	);
});

test("an offer expires when its trip ends", () => {
	expect(listFlagTexts(buildTrip(1, [buildAssignment("a", "offered")]), AFTER_END)).toEqual(["Offer expired"]);
});
