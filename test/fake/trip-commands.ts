import type { Assignment } from "@crewlark/domain/assignments/assignment.schema";
import type { AuditAction } from "@crewlark/domain/audit/audit.schema";
import { listStatusTransitions } from "@crewlark/domain/trips/trip-status";
import { type FakeTransaction, requireRow, writeAuditEntry } from "./fake-state";
import { notifyAssignee } from "./notices";
import { listStaffTrips } from "./trip-views";

const AUDIT_ACTION_BY_STATUS = {
	published: "trip.reopened",
	confirmed: "trip.confirmed",
	in_progress: "trip.started",
	completed: "trip.completed",
};
const WITHDRAWAL_KIND_BY_STATE = { offered: "offer_withdrawal", accepted: "removal" };

/** Applies every automatic status transition that the fill and the time call for. */
export function settleTripStatuses(transaction: FakeTransaction): void {
	const { state, now } = transaction;
	for (const trip of listStaffTrips(state)) {
		for (const status of listStatusTransitions(trip, now)) {
			requireRow(state.trips, trip.id).status = status;
			const isTimed = status === "in_progress" || status === "completed";
			writeTripAuditEntry(transaction, AUDIT_ACTION_BY_STATUS[status], trip, isTimed ? { actorId: null } : {});
		}
	}
}

export function withdrawAssignments(
	transaction: FakeTransaction,
	assignments: Assignment[],
	noticeKind?: "cancellation",
): void {
	for (const assignment of assignments) {
		requireRow(transaction.state.assignments, assignment.id).state = "withdrawn";
		writeAssignmentAuditEntry(transaction, "assignment.withdrawn", assignment);
		notifyAssignee(transaction, assignment, { kind: noticeKind ?? WITHDRAWAL_KIND_BY_STATE[assignment.state] });
	}
	settleTripStatuses(transaction);
}

export function writeTripAuditEntry(transaction: FakeTransaction, action: AuditAction, { id }, fields = {}): void {
	writeAuditEntry(transaction, action, { entityId: id, tripId: id, ...fields });
}

export function writeAssignmentAuditEntry(
	transaction: FakeTransaction,
	action: AuditAction,
	{ id, tripId, userId }: Assignment,
): void {
	writeAuditEntry(transaction, action, { entityId: id, tripId, subjectUserId: userId });
}
