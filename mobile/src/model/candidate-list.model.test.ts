import { expect, test } from "vitest";
import { describeAvailability, groupCandidates } from "./candidate-list.model";

const TODAY = "2027-05-06";
const buildTrip = (startDate: string, endDate = startDate) => ({ code: "CL-7", startDate, endDate });
const TRIP = buildTrip("2027-05-10");

test.each([
	[null, "No other trips"],
	[buildTrip("2027-05-01", "2027-05-04"), "Last trip ended Tue 4 May"],
	[buildTrip("2027-05-08", "2027-05-10"), "Back from CL-7, Mon 10 May"],
	[buildTrip("2027-05-10"), "Also on CL-7 that day"],
	[buildTrip("2027-05-10", "2027-05-11"), "Next trip Mon 10 May"],
	[buildTrip("2028-01-03"), "Next trip Mon 3 Jan 2028"],
])("the nearest trip %j reads %s", (nearestTrip, expected) => {
	expect(describeAvailability({ overlappingTrips: [], offeredTrips: [], nearestTrip }, TRIP, TODAY)).toBe(expected);
});

test("an overlapping trip is described instead of the nearest one", () => {
	const candidate = { overlappingTrips: [buildTrip("2027-05-09", "2027-05-11")], nearestTrip: buildTrip("2027-05-14") };
	expect(describeAvailability(candidate, TRIP, TODAY)).toBe("Away Sun 9 – Tue 11 May");
});

test("an unanswered offer at the same time is described instead of the nearest trip", () => {
	const candidate = { overlappingTrips: [], offeredTrips: [TRIP], nearestTrip: buildTrip("2027-05-14") };
	expect(describeAvailability(candidate, TRIP, TODAY)).toBe("Also offered CL-7 then");
});

test("free people come first, and a selected person is listed exactly once", () => {
	const [declined, booked, free, unlisted] = [
		{ id: "declined", hasDeclined: true, overlappingTrips: [] },
		{ id: "booked", overlappingTrips: [TRIP] },
		{ id: "free", overlappingTrips: [] },
		{ id: "unlisted", overlappingTrips: [] },
	];
	expect(groupCandidates(TRIP, [declined, booked, free], [free, unlisted])).toMatchObject([
		{ title: "Free 10 May", candidates: [free] },
		{ title: "Already booked", candidates: [booked] },
		{ title: "Declined this trip", candidates: [declined] },
		{ title: "Selected earlier", candidates: [unlisted] },
	]);
});
