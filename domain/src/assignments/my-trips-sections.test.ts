import { expect, test } from "vitest";
import { getMyTripsSection, groupMyTrips } from "./my-trips-sections";

const NOW = "2027-05-15T18:00:00.000Z";

/** A trip from 09:00 to 12:00 UTC on `day` of May. */
function buildTrip(assignmentState, status, day) {
	return { assignmentState, status, startAt: `2027-05-${day}T09:00:00.000Z`, endAt: `2027-05-${day}T12:00:00.000Z` };
}

test.each([
	["offered", "published", 16, "pending"],
	["offered", "confirmed", 16, "pending"],
	["offered", "in_progress", 15, "past"],
	["accepted", "published", 16, "upcoming"],
	["accepted", "in_progress", 15, "upcoming"],
	["accepted", "published", 15, "past"],
	["accepted", "completed", 16, "past"],
	["declined", "published", 16, "past"],
])("on 15 May, %s on a %s trip of %i May is %s", (assignmentState, status, day, expected) => {
	expect(getMyTripsSection(buildTrip(assignmentState, status, day), NOW)).toBe(expected);
});

test("a delayed trip that is under way heads Upcoming", () => {
	const trips = [
		buildTrip("accepted", "in_progress", 18),
		buildTrip("accepted", "confirmed", 16),
		buildTrip("accepted", "confirmed", 17),
	];
	expect(groupMyTrips(trips.toReversed(), NOW).upcoming).toEqual(trips);
});

test("Past lists the latest trip first", () => {
	const trips = [buildTrip("accepted", "completed", 10), buildTrip("accepted", "completed", 11)];
	expect(groupMyTrips(trips, NOW).past).toEqual(trips.toReversed());
});
