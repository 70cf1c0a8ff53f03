import { expect, test } from "vitest";
import { hasUserValues, listUserFlags, pickChangedValues, splitAcceptedTrips } from "./user.model";

const NOW = new Date("2027-05-06T12:00:00Z");
const user = {
	name: "Ana Ruiz",
	phone: "+12015550142",
	active: true,
	lastSignInAt: NOW.toISOString(),
	deletionRequestedAt: null,
};

test("an active user who has signed in has no flags", () => {
	expect(listUserFlags(user)).toEqual([]);
});

test("a deletion request precedes the other flags", () => {
	const flags = listUserFlags({ active: false, lastSignInAt: null, deletionRequestedAt: NOW.toISOString() });
	expect(flags).toEqual(["deletionRequested", "inactive", "neverSignedIn"]);
});

test("pickChangedValues keeps a cleared value and drops an unchanged one", () => {
	expect(pickChangedValues(user, { name: "Ana Ruiz", phone: null })).toEqual({ phone: null });
});

test.each([
	[{ name: "Ana Ruiz", phone: undefined }, true],
	[{ name: "Ana Ruiz", phone: null }, false],
])("hasUserValues of %o is %s", (changes, expected) => {
	expect(hasUserValues(user, changes)).toBe(expected);
});

test("splitAcceptedTrips ignores offers and counts an unfilled trip past its start as departed", () => {
	const offered = { status: "published", startAt: "2027-05-08T12:00:00Z", assignmentState: "offered" };
	const future = { ...offered, assignmentState: "accepted" };
	const departed = { ...future, startAt: "2027-05-06T11:00:00Z" };
	expect(splitAcceptedTrips([offered, future, departed], NOW)).toEqual({
		futureTrips: [future],
		departedTrips: [departed],
	});
});
