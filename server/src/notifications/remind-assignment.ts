import { ApiError } from "@crewlark/domain/api/api-error";
import type { AssignmentDelivery } from "@crewlark/domain/notifications/delivery.schema";
import { countMinutesUntilReminder, getReminderKind } from "@crewlark/domain/notifications/reminder-rules";
import { STAFF_ROLES } from "@crewlark/domain/users/user.schema";
import { sql } from "kysely";
import { writeAuditEntries } from "../audit/write-audit-entries";
import type { ServerContext } from "../core/server-context";
import type { Queryable } from "../database/database";
import { publishEvents } from "../realtime/publish-events";
import { loadTrip } from "../trips/load-trip";
import { findSnapshotAtVersion } from "../trips/trip-revisions";
import { serializeChange } from "./create-notices";
import { findAssignmentDelivery } from "./trip-deliveries";

/** Queues a reminder, to which the recipient's preferences apply. Resolves to null for an unknown `assignmentId`. */
export function remindAssignment(
	{ database, clock }: ServerContext,
	adminId: string,
	assignmentId: string,
): Promise<AssignmentDelivery | null> {
	return database.runAsUser(adminId, async (transaction) => {
		const row = await lockAssignmentTrip(transaction, assignmentId);
		const trip = row && (await loadTrip(transaction, row.tripId, "admin"));
		const assignment = trip?.assignments.find(({ id }) => id === assignmentId);
		if (!row || !trip || !assignment) return null;

		const now = clock.now();
		const reminderKind = getReminderKind(assignment, trip, now);
		if (!reminderKind) {
			throw new ApiError("invalid_transition", `${assignment.userName} has no open offer or change to be reminded of.`);
		}
		const previous = await findAssignmentDelivery(transaction, assignment);
		const waitMinutes = countMinutesUntilReminder(previous?.nextReminderAt ?? null, now);
		if (waitMinutes > 0) {
			throw new ApiError(
				"rate_limited",
				`${assignment.userName} was reminded recently. Try again in ${waitMinutes} min.`,
			);
		}

		const before =
			reminderKind === "change" ? await findSnapshotAtVersion(transaction, trip.id, row.seenVersion) : null;
		const change = before ? serializeChange({ before, after: trip }) : null;
		await sql`select app.create_reminder_notice(${assignmentId}, ${change}, ${now})`.execute(transaction);
		await writeAuditEntries(transaction, [
			{
				action: "assignment.reminded",
				actorId: adminId,
				entityId: assignmentId,
				tripId: trip.id,
				subjectUserId: assignment.userId,
				at: now,
			},
		]);
		// The audit entry is part of the trip's history.
		await publishEvents(transaction, [
			{ event: { type: "trip.updated", data: { tripId: trip.id } }, audience: { roles: STAFF_ROLES } },
		]);
		return findAssignmentDelivery(transaction, assignment);
	});
}

async function lockAssignmentTrip(transaction: Queryable, assignmentId: string) {
	await sql`select app.lock_trip(trip_id, '{}') from assignments where id = ${assignmentId}`.execute(transaction);
	return transaction
		.selectFrom("assignments")
		.select(["tripId", "seenVersion"])
		.where("id", "=", assignmentId)
		.executeTakeFirst();
}
