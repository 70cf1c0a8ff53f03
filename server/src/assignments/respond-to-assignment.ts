import type { Assignment } from "@crewlark/domain/assignments/assignment.schema";
import { checkAccept, checkDecline } from "@crewlark/domain/assignments/contractor-actions";
import { assertAllowed } from "@crewlark/domain/trips/rule-violation";
import { checkVersion } from "@crewlark/domain/trips/trip-actions";
import type { Updateable } from "kysely";
import { writeAuditEntries } from "../audit/write-audit-entries";
import { createTripNotices } from "../notifications/create-notices";
import { createAssignmentAuditEntry, type TripCommand } from "../trips/trip-command";
import type { TripTables } from "../trips/trip.tables";

/** Accepting also acknowledges `tripVersion`. A repeated acceptance changes nothing. */
export async function acceptAssignment(
	command: TripCommand,
	assignment: Assignment,
	tripVersion: number,
): Promise<void> {
	if (assignment.state === "accepted") return;
	const { trip, now } = command;
	assertAllowed(checkVersion(trip, tripVersion) ?? checkAccept(trip, assignment, now));
	await recordResponse(command, assignment, "accepted", {
		seenVersion: trip.version,
		hasPendingChange: false,
		acknowledgedAt: assignment.acknowledgement === "pending" ? now : undefined,
	});
}

/** A repeated decline changes nothing. */
export async function declineAssignment(
	command: TripCommand,
	assignment: Assignment,
	reason: string | null,
): Promise<void> {
	if (assignment.state === "declined") return;
	assertAllowed(checkDecline(command.trip, assignment, command.now));
	await recordResponse(command, assignment, "declined", { declineReason: reason, hasPendingChange: false });
}

async function recordResponse(
	command: TripCommand,
	assignment: Assignment,
	state: "accepted" | "declined",
	columns: Updateable<TripTables["assignments"]>,
): Promise<void> {
	const { transaction, trip, now } = command;
	await transaction
		.updateTable("assignments")
		.set({ ...columns, state, respondedAt: now })
		.where("id", "=", assignment.id)
		.execute();
	await writeAuditEntries(transaction, [createAssignmentAuditEntry(command, `assignment.${state}`, assignment)]);
	await createTripNotices(transaction, { kind: "response", tripId: trip.id, assignmentId: assignment.id, now });
}
