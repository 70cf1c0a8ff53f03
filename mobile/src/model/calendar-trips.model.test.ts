import { describe, expect, test } from "vitest";
import { chooseBarLabel, formatTripTimes, selectCalendarTrips } from "./calendar-trips.model";

const NOW = "2027-05-06T18:00:00Z";

const TRIP = {
	id: "trip",
	code: "CL-1042",
	route: ["KTEB", "EGGW", "LFMN"],
	status: "published",
	assignmentState: null,
	startAt: "2027-05-10T14:30:00Z",
	startTz: "America/New_York",
	startDate: "2027-05-10",
	endAt: "2027-05-12T10:55:00Z",
	endTz: "Europe/Paris",
	endDate: "2027-05-12",
};

describe("selectCalendarTrips", () => {
	test("orders trips by departure", () => {
		const earlierTrip = { ...TRIP, id: "earlier trip", startAt: "2027-05-09T14:30:00Z" };
		expect(selectCalendarTrips([TRIP, earlierTrip], "admin", NOW)).toEqual([earlierTrip, TRIP]);
	});

	test("omits an offer whose later copy is declined", () => {
		const copies = ["offered", "declined"].map((assignmentState) => ({ ...TRIP, assignmentState }));
		expect(selectCalendarTrips(copies, "contractor", NOW)).toEqual([]);
	});

	test("omits an expired offer", () => {
		expect(selectCalendarTrips([{ ...TRIP, assignmentState: "offered" }], "contractor", TRIP.endAt)).toEqual([]);
	});
});

describe("chooseBarLabel", () => {
	test.each([
		[30, { code: "CL-1042", route: "KTEB → EGGW → LFMN" }],
		[15, { code: "CL-1042", route: "LFMN" }],
		[7, { code: "CL-1042", route: null }],
		[4, { code: "1042", route: null }],
	])("fits %i characters", (maxLength, expectedLabel) => {
		expect(chooseBarLabel(TRIP, maxLength)).toEqual(expectedLabel);
	});

	test("shortens a round trip to its first destination", () => {
		expect(chooseBarLabel({ ...TRIP, route: ["KTEB", "MYNN", "KTEB"] }, 15).route).toBe("MYNN");
	});
});

describe("formatTripTimes", () => {
	test("uses each airport's local time", () => {
		expect(formatTripTimes(TRIP)).toBe("Mon 10:30 EDT – Wed 12:55 CEST");
	});

	test("uses dates when a weekday repeats", () => {
		const trip = { ...TRIP, endAt: "2027-05-17T10:55:00Z", endDate: "2027-05-17" };
		expect(formatTripTimes(trip)).toBe("10 May 10:30 EDT – 17 May 12:55 CEST");
	});
});
