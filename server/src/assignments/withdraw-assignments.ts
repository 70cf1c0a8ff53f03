import type { Assignment } from "@crewlark/domain/assignments/assignment.schema";
import { writeAuditEntries } from "../audit/write-audit-entries";
import { createTripNotices } from "../notifications/create-notices";
import { createAssignmentAuditEntry, type TripCommand } from "../trips/trip-command";

/** Withdraws offered or accepted `assignments` of the command's trip and notifies their holders. */
export async function withdrawAssignments(command: TripCommand, assignments: Assignment[]): Promise<void> {
	if (assignments.length === 0) return;
	const { transaction, trip, now } = command;
	await markAssignmentsWithdrawn(command, assignments);
	await createTripNotices(transaction, {
		kind: "withdrawal",
		tripId: trip.id,
		assignments: assignments.map(({ id, state }) => ({ id, previousState: state === "accepted" ? state : "offered" })),
		now,
	});
}

/** Writes the withdrawals and their audit entries, without notices. */
export async function markAssignmentsWithdrawn(command: TripCommand, assignments: Assignment[]): Promise<void> {
	if (assignments.length === 0) return;
	const assignmentIds = assignments.map(({ id }) => id);
	await command.transaction
		.updateTable("assignments")
		.set({ state: "withdrawn", hasPendingChange: false })
		.where("id", "in", assignmentIds)
		.execute();
	await writeAuditEntries(
		command.transaction,
		assignments.map((assignment) => createAssignmentAuditEntry(command, "assignment.withdrawn", assignment)),
	);
}
