import type { Assignment } from "@crewlark/domain/assignments/assignment.schema";
import type { Trip } from "@crewlark/domain/trips/trip.schema";
import { type CommandScope, createTripNotFoundError, runTripCommand, type TripCommand } from "../trips/trip-command";

/**
 * Runs a trip command on the trip of `assignmentId`. Resolves to the changed trip and assignment. Rejects with
 * 404 when the actor cannot read the assignment, as a contractor cannot after its withdrawal.
 */
export async function runAssignmentCommand(
	scope: CommandScope,
	{ assignmentId, inviteeIds }: { assignmentId: string; inviteeIds?: string[] },
	applyChange: (command: TripCommand, assignment: Assignment) => Promise<void>,
): Promise<{ trip: Trip; assignment: Assignment }> {
	function requireAssignment({ assignments }: Trip): Assignment {
		const assignment = assignments.find(({ id }) => id === assignmentId);
		if (!assignment) throw createTripNotFoundError(scope.actor.role);
		return assignment;
	}

	const { tripId } = await scope.transaction
		.selectFrom("assignments")
		.select("tripId")
		.where("id", "=", assignmentId)
		.executeTakeFirstOrThrow(() => createTripNotFoundError(scope.actor.role));
	const trip = await runTripCommand(scope, { tripId, inviteeIds }, (command) =>
		applyChange(command, requireAssignment(command.trip)),
	);
	return { trip, assignment: requireAssignment(trip) };
}
