import { expect, test } from "vitest";
import {
	describeCancellation,
	describeCompletion,
	describeIrreversibleEdit,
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
	startDate: "2027-05-10",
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

function buildInput(date: string, pilotCount = 1) {
	const airports = {
		origin: "KTEB",
		originTz: "America/New_York",
		destination: "KPBI",
		destinationTz: "America/New_York",
	};
	return {
		legs: [{ ...airports, departLocal: `${date}T09:00`, arriveLocal: `${date}T12:00` }],
		requirements: [{ crewType: "pilot", count: pilotCount }],
	};
}

test.each([
	["2027-05-06", /Thu 6 May.*marks it In progress/],
	["2027-04-10", /Sat 10 Apr.*marks it Completed/],
	["2026-05-10", /10 May 2026.*marks it Completed/],
])("moving a confirmed trip to %s is irreversible", (date, expected) => {
	expect(describeIrreversibleEdit(TRIP, buildInput(date), BEFORE_START)).toMatch(expected);
});

test("dropping the open seat of a departed trip is irreversible", () => {
	const trip = { ...TRIP, status: "published", requirements: [{ crewType: "pilot", count: 2, acceptedCount: 1 }] };
	expect(describeIrreversibleEdit(trip, buildInput("2027-05-11"), AFTER_START)).toMatch(/marks it In progress/);
});

test.each([
	["moving a confirmed trip to a future date", buildInput("2027-05-07"), BEFORE_START],
	["moving a trip with an open seat into the past", buildInput("2027-04-10", 2), BEFORE_START],
	["editing a trip that stays in progress", buildInput("2027-05-11"), AFTER_START],
])("%s is reversible", (_description, input, now) => {
	expect(describeIrreversibleEdit(TRIP, input, now)).toBeNull();
});
