import { expect, test } from "vitest";
import {
	describeCancellation,
	describeCompletion,
	describeOfferConsequence,
	describeWithdrawal,
} from "./trip-confirmation.model";

const BEFORE_START = new Date("2027-05-06T18:00:00Z");
const AFTER_START = new Date("2027-05-11T18:00:00Z");
const ACCEPTANCE = { userName: "Ana Ruiz", userActive: true, state: "accepted", crewType: "pilot" };
const TRIP = {
	code: "CL-7",
	status: "confirmed",
	startAt: "2027-05-10T13:00:00Z",
	endAt: "2027-05-12T13:00:00Z",
	endTz: "Europe/London",
	requirements: [{ crewType: "pilot", count: 1, acceptedCount: 1 }],
	assignments: [{ userName: "Leo Marsh", state: "declined" }, ACCEPTANCE],
};

test("cancelling names only the people with an open assignment", () => {
	expect(describeCancellation(TRIP)).toMatch(/^Ana Ruiz will be withdrawn/);
});

test("completing before the last arrival states that arrival", () => {
	expect(describeCompletion(TRIP, AFTER_START)).toContain("isn’t due to land until Wed 12 May 14:00 BST");
});

test.each([
	[BEFORE_START, "goes back to Published"],
	[AFTER_START, "takes no new offers"],
])("removing a pilot at %s warns that the trip %s", (now, expected) => {
	expect(describeWithdrawal(TRIP, ACCEPTANCE, now)).toContain(expected);
});

test.each([
	[1, 1, null],
	[4, 1, "The first to accept gets the seat."],
	[3, 2, "The first 2 to accept get the seats."],
])("%i offers for %i open seats read %s", (offerCount, count, expected) => {
	const trip = { ...TRIP, requirements: [{ crewType: "pilot", count, acceptedCount: 0 }] };
	expect(describeOfferConsequence(trip, "pilot", offerCount)).toBe(expected);
});
