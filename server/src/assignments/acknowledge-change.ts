import { isOpenAssignment } from "@crewlark/domain/assignments/assignment-state";
import { assertAllowed } from "@crewlark/domain/trips/rule-violation";
import { checkVersion } from "@crewlark/domain/trips/trip-actions";
import { hasCrewChange } from "@crewlark/domain/trips/trip-change";
import { isClosedStatus } from "@crewlark/domain/trips/trip-status";
import { writeAuditEntries } from "../audit/write-audit-entries";
import { markTripNoticesOpened } from "../notifications/open-notices";
import { createAssignmentAuditEntry, type TripCommand } from "../trips/trip-command";
import { findSnapshotAtVersion } from "../trips/trip-revisions";

/** Records that the contractor has seen the trip at `version`. An edit after that version stays pending. */
export async function acknowledgeChange(command: TripCommand, version: number): Promise<void> {
	const { transaction, trip, now } = command;
	if (version > trip.version) assertAllowed(checkVersion(trip, version));
	const assignment = trip.assignments.find(isOpenAssignment);
	if (!assignment || isClosedStatus(trip.status)) return;

	const { seenVersion } = await transaction
		.selectFrom("assignments")
		.select("seenVersion")
		.where("id", "=", assignment.id)
		.executeTakeFirstOrThrow();
	if (version <= seenVersion) return;

	const previouslySeen = (await findSnapshotAtVersion(transaction, trip.id, seenVersion)) ?? trip;
	const nowSeen = (await findSnapshotAtVersion(transaction, trip.id, version)) ?? trip;
	const hasSeenChange = hasCrewChange(previouslySeen, nowSeen);
	const hasPendingChange = hasCrewChange(nowSeen, trip);
	await transaction
		.updateTable("assignments")
		.set({ seenVersion: version, hasPendingChange, acknowledgedAt: hasSeenChange ? now : undefined })
		.where("id", "=", assignment.id)
		.execute();

	if (hasSeenChange) {
		await writeAuditEntries(transaction, [
			createAssignmentAuditEntry(command, "assignment.change_acknowledged", assignment),
		]);
	}
	// The notice of an edit that is still pending must stay unopened, so that it is still pushed and mailed.
	if (!hasPendingChange) await markTripNoticesOpened(transaction, { tripId: trip.id, now });
}
