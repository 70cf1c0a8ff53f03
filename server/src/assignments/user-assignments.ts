import { isOpenAssignment } from "@crewlark/domain/assignments/assignment-state";
import { isWithdrawnOnAccountClosure } from "@crewlark/domain/users/account-rules";
import { sql } from "kysely";
import type { Queryable } from "../database/database";
import { publishEvents } from "../realtime/publish-events";
import { applyTripCommand } from "../trips/trip-command";
import { createTripEvent } from "../trips/trip-events";
import { buildIsCurrent, buildStartBound, getAutoCompleteCutoff } from "../trips/trip-intervals";
import { withdrawAssignments } from "./withdraw-assignments";

/**
 * In an admin's transaction, locks the trips of a contractor's open assignments by id and then the contractor,
 * which is the lock order of trip commands. Call it before locking any user. It locks nothing for other roles.
 */
export async function lockUserTrips(transaction: Queryable, userId: string): Promise<void> {
	await sql`savepoint lock_user_trips`.execute(transaction);
	const lockedTripIds = await listOpenTripIds(transaction, userId);
	await sql`select from trips where id = any (${lockedTripIds}) order by id for no key update`.execute(transaction);
	await sql`select from users where id = ${userId} and role = 'contractor' for no key update`.execute(transaction);

	const openTripIds = await listOpenTripIds(transaction, userId);
	if (openTripIds.some((tripId) => !lockedTripIds.includes(tripId))) {
		// An offer was committed before the user lock. Locking its trip now would reverse the lock order.
		await sql`rollback to savepoint lock_user_trips`.execute(transaction);
		await lockUserTrips(transaction, userId);
	}
}

/** Withdraws the user's offers and, with `includeAccepted`, their accepted future trips. Requires `lockUserTrips`. */
export async function withdrawUserAssignments(
	transaction: Queryable,
	{ actorId, userId, includeAccepted, now }: { actorId: string; userId: string; includeAccepted: boolean; now: Date },
): Promise<void> {
	for (const tripId of await listOpenTripIds(transaction, userId)) {
		await applyTripCommand({ transaction, actor: { id: actorId, role: "admin" }, now }, tripId, async (command) => {
			const { trip } = command;
			const assignment = trip.assignments.filter(isOpenAssignment).find((open) => open.userId === userId);
			if (assignment && isWithdrawnOnAccountClosure(trip, assignment, { includeAccepted, now })) {
				await withdrawAssignments(command, [assignment]);
			}
		});
	}
}

/** True when the user has an offered or accepted assignment on a current trip. */
export async function hasOpenAssignments(transaction: Queryable, userId: string, now: Date): Promise<boolean> {
	const currentTrip = await selectOpenTrips(transaction, userId)
		.where(buildIsCurrent(now).$castTo<boolean>())
		.limit(1)
		.executeTakeFirst();
	return currentTrip !== undefined;
}

/**
 * Publishes `trip.updated` for the current trips that show the user's name, phone or active flag.
 * `transaction` is an admin's or the user's own.
 */
export async function publishUserTripEvents(transaction: Queryable, userId: string, now: Date): Promise<void> {
	const cutoff = getAutoCompleteCutoff(now);
	const { rows } = await sql<{ tripId: string; readerIds: string[] }>`
		select trip_id, case when bool_or(is_shown_to_crew) then app.list_trip_audience(trip_id) else '{}' end as reader_ids
		from (
			select trip_id, state <> 'withdrawn' as is_shown_to_crew from assignments
			where user_id = ${userId} and trip_end_at > ${cutoff}
			union all
			select trip.id, true from trips as trip
			where app.get_caller_role() = 'admin' and ${buildStartBound(cutoff)} and trip.end_at > ${cutoff}
				and ${userId} = any (trip.updated_by || array(select created_by from trip_revisions where trip_id = trip.id))
		) as mention
		group by trip_id`.execute(transaction);
	await publishEvents(
		transaction,
		rows.map(({ tripId, readerIds }) => createTripEvent(tripId, readerIds)),
	);
}

function selectOpenTrips(transaction: Queryable, userId: string) {
	return transaction
		.selectFrom("assignments")
		.innerJoin("trips as trip", "trip.id", "assignments.tripId")
		.select("trip.id")
		.where("assignments.userId", "=", userId)
		.where("assignments.state", "in", ["offered", "accepted"])
		.where("trip.status", "<>", "completed");
}

async function listOpenTripIds(transaction: Queryable, userId: string): Promise<string[]> {
	const trips = await selectOpenTrips(transaction, userId).execute();
	return trips.map(({ id }) => id);
}
