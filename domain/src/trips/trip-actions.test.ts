import { expect, test } from "vitest";
import { getAssignmentActions } from "../assignments/assignment-actions";
import { formatFill } from "./crew-fill";
import { getTripActions } from "./trip-actions";
import { listStatusTransitions } from "./trip-status";

const INSTANTS = {
	"before its start": "2027-05-01T12:00:00.000Z",
	"at its start": "2027-05-10T12:00:00.000Z",
	"at its end": "2027-05-12T12:00:00.000Z",
	"24 hours after its end": "2027-05-13T12:00:00.000Z",
};

function buildTrip(status, acceptedCount) {
	const requirements = [{ crewType: "pilot", count: 2, acceptedCount }];
	return { status, startAt: INSTANTS["at its start"], endAt: INSTANTS["at its end"], requirements };
}

const listAllowedActions = (actions) => Object.keys(actions).filter((name) => actions[name]);

test.each([
	["draft", 0, "at its start", []],
	["published", 1, "24 hours after its end", []],
	["published", 2, "before its start", ["confirmed"]],
	["published", 2, "at its start", ["confirmed", "in_progress"]],
	["confirmed", 1, "before its start", ["published"]],
	["confirmed", 2, "24 hours after its end", ["in_progress", "completed"]],
	["in_progress", 0, "before its start", []],
	["in_progress", 2, "at its end", []],
])("a %s trip with %i of 2 seats filled, %s, passes through %j", (status, acceptedCount, time, expected) => {
	expect(listStatusTransitions(buildTrip(status, acceptedCount), INSTANTS[time])).toEqual(expected);
});

test.each([
	["draft", 0, "before its start", ["canEdit", "canPublish", "canCancel"]],
	["published", 1, "at its start", ["canEdit", "canOffer", "canCancel"]],
	["published", 1, "at its end", ["canEdit", "canCancel"]],
	["confirmed", 2, "before its start", ["canEdit", "canCancel"]],
	["confirmed", 2, "at its start", ["canEdit", "canCancel", "canComplete"]],
	["in_progress", 1, "at its start", ["canEdit", "canCancel", "canComplete"]],
	["in_progress", 2, "24 hours after its end", []],
	["cancelled", 0, "before its start", []],
])("a %s trip with %i of 2 seats filled, %s, has the actions %j", (status, acceptedCount, time, expected) => {
	expect(listAllowedActions(getTripActions(buildTrip(status, acceptedCount), INSTANTS[time]))).toEqual(expected);
});

test.each([
	["accepted", "confirmed", 2, ["canWithdraw", "canReplace"]],
	["accepted", "in_progress", 2, ["canWithdraw"]],
	["accepted", "completed", 2, []],
	["offered", "published", 1, ["canWithdraw", "canReplace"]],
	["offered", "confirmed", 2, ["canWithdraw"]],
	["declined", "published", 1, []],
])(
	"an %s assignment on a %s trip with %i of 2 seats filled has the actions %j",
	(state, status, acceptedCount, expected) => {
		const actions = getAssignmentActions(
			buildTrip(status, acceptedCount),
			{ state, crewType: "pilot" },
			INSTANTS["before its start"],
		);
		expect(listAllowedActions(actions)).toEqual(expected);
	},
);

test("the fill adds up every crew type", () => {
	const { requirements } = buildTrip("published", 2);
	expect(formatFill([...requirements, { crewType: "mechanic", count: 1, acceptedCount: 0 }])).toBe("2/3 accepted");
});
