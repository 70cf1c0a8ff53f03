import { isOpenAssignment } from "@crewlark/domain/assignments/assignment-state";
import { assertAllowed } from "@crewlark/domain/trips/rule-violation";
import { checkCancel, checkComplete, checkPublish, checkVersion } from "@crewlark/domain/trips/trip-actions";
import { getNextCheckTime } from "@crewlark/domain/trips/trip-deadlines";
import { markAssignmentsWithdrawn } from "../assignments/withdraw-assignments";
import { writeAuditEntries } from "../audit/write-audit-entries";
import { createTripNotices } from "../notifications/create-notices";
import { createTripAuditEntry, type TripCommand } from "./trip-command";
import { writeTripVersion } from "./trip-rows";

export async function publishTrip(command: TripCommand, version: number): Promise<void> {
	const { transaction, trip } = command;
	assertAllowed(checkVersion(trip, version) ?? checkPublish(trip));
	await writeTripVersion(command, { status: "published" });
	await writeAuditEntries(transaction, [createTripAuditEntry(command, "trip.published")]);
}

export async function cancelTrip(command: TripCommand, version: number): Promise<void> {
	const { transaction, trip, now } = command;
	assertAllowed(checkVersion(trip, version) ?? checkCancel(trip, now));
	const openAssignments = trip.assignments.filter(isOpenAssignment);
	await closeTrip(command, "cancelled");
	await markAssignmentsWithdrawn(command, openAssignments);
	await writeAuditEntries(transaction, [createTripAuditEntry(command, "trip.cancelled")]);
	await createTripNotices(transaction, {
		kind: "cancellation",
		tripId: trip.id,
		previousStatus: trip.status,
		assignmentIds: openAssignments.map(({ id }) => id),
		now,
	});
}

export async function completeTrip(command: TripCommand, version: number): Promise<void> {
	const { transaction, trip, now } = command;
	assertAllowed(checkVersion(trip, version) ?? checkComplete(trip, now));
	await closeTrip(command, "completed");
	await writeAuditEntries(transaction, [createTripAuditEntry(command, "trip.completed")]);
}

/** The next check is written with the status, because the row policy allows no update of a closed trip. */
function closeTrip(command: TripCommand, status: "cancelled" | "completed"): Promise<void> {
	return writeTripVersion(command, { status, nextCheckAt: getNextCheckTime({ ...command.trip, status }, command.now) });
}
