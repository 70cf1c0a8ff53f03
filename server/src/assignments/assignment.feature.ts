import { checkWithdraw, listReleasableOffers } from "@crewlark/domain/assignments/assignment-actions";
import type { Assignment } from "@crewlark/domain/assignments/assignment.schema";
import { assertAllowed } from "@crewlark/domain/trips/rule-violation";
import type { Trip } from "@crewlark/domain/trips/trip.schema";
import type { Caller } from "../auth/caller";
import type { Feature } from "../core/feature";
import { type CommandScope, runTripCommand } from "../trips/trip-command";
import { runAssignmentCommand } from "./assignment-command";
import { buildCandidateListQuery } from "./candidate.queries";
import { createOffers, replaceAssignment } from "./create-offers";
import { acceptAssignment, declineAssignment } from "./respond-to-assignment";
import { withdrawAssignments } from "./withdraw-assignments";

export const registerAssignments: Feature = ({ router, context: { database, clock } }) => {
	function runAsCaller<Result>(caller: Caller, callback: (scope: CommandScope) => Promise<Result>): Promise<Result> {
		return database.runAsUser(caller.id, (transaction) => callback({ transaction, actor: caller, clock }));
	}

	router.addRoute("listCandidates", ({ caller, params, query }) =>
		database.readJsonAsUser(caller.id, buildCandidateListQuery(params.id, query)),
	);

	router.addRoute("createOffers", async ({ caller, params, body }) => {
		const trip = await runAsCaller(caller, (scope) =>
			runTripCommand(scope, { tripId: params.id, inviteeIds: body.userIds }, (command) => createOffers(command, body)),
		);
		return { items: listOffers(trip, body.userIds), nextCursor: null };
	});

	router.addRoute("replaceAssignment", async ({ caller, params, body }) => {
		const { trip } = await runAsCaller(caller, (scope) =>
			runAssignmentCommand(scope, { assignmentId: params.id, inviteeIds: body.userIds }, (command, assignment) =>
				replaceAssignment(command, assignment, body),
			),
		);
		return { items: listOffers(trip, body.userIds), nextCursor: null };
	});

	router.addRoute("respondToAssignment", async ({ caller, params, body }) => {
		const result = await runAsCaller(caller, (scope) =>
			runAssignmentCommand(scope, { assignmentId: params.id }, (command, assignment) =>
				body.response === "accept"
					? acceptAssignment(command, assignment, body.tripVersion)
					: declineAssignment(command, assignment, body.reason || null),
			),
		);
		return result.assignment;
	});

	router.addRoute("withdrawAssignment", async ({ caller, params }) => {
		const result = await runAsCaller(caller, (scope) =>
			runAssignmentCommand(scope, { assignmentId: params.id }, (command, assignment) => {
				assertAllowed(checkWithdraw(command.trip, assignment, command.now));
				return withdrawAssignments(command, [assignment]);
			}),
		);
		return result.assignment;
	});

	router.addRoute("releaseOffers", async ({ caller, params }) => {
		let releasedIds: string[] = [];
		const trip = await runAsCaller(caller, (scope) =>
			runTripCommand(scope, { tripId: params.id }, (command) => {
				const offers = listReleasableOffers(command.trip, command.now);
				releasedIds = offers.map(({ id }) => id);
				return withdrawAssignments(command, offers);
			}),
		);
		return { items: trip.assignments.filter(({ id }) => releasedIds.includes(id)), nextCursor: null };
	});
};

function listOffers(trip: Trip, userIds: string[]): Assignment[] {
	return trip.assignments.filter(({ state, userId }) => state === "offered" && userIds.includes(userId));
}
