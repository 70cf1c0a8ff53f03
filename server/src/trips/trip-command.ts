import { isDeepStrictEqual } from "node:util";
import { ApiError } from "@crewlark/domain/api/api-error";
import type { Assignment } from "@crewlark/domain/assignments/assignment.schema";
import { UNASSIGNED_MESSAGE } from "@crewlark/domain/assignments/contractor-actions";
import type { AuditAction } from "@crewlark/domain/audit/audit.schema";
import { getNextCheckTime } from "@crewlark/domain/trips/trip-deadlines";
import { listStatusTransitions } from "@crewlark/domain/trips/trip-status";
import type { Trip } from "@crewlark/domain/trips/trip.schema";
import type { Role } from "@crewlark/domain/users/user.schema";
import { sql } from "kysely";
import type { NewAuditEntry } from "../audit/write-audit-entries";
import type { Clock } from "../core/clock";
import type { Queryable } from "../database/database";
import { loadTrip } from "./load-trip";
import { publishTripEvents } from "./trip-events";

/** The transaction of one request, which runs as `actor`. */
export interface CommandScope {
	transaction: Queryable;
	actor: { id: string; role: Role };
	clock: Clock;
}

export interface TripCommand extends Omit<CommandScope, "clock"> {
	/** The locked trip as `actor` reads it, after any timed transition that was due. */
	trip: Trip;
	now: Date;
}

/**
 * Locks a trip with its crew and `inviteeIds`, then runs `applyTripCommand`. Resolves to the changed trip.
 * Rejects with 404 when the actor cannot read the trip.
 */
export async function runTripCommand(
	{ transaction, actor, clock }: CommandScope,
	{ tripId, inviteeIds }: { tripId: string; inviteeIds?: string[] },
	applyChange: (command: TripCommand) => Promise<void>,
): Promise<Trip> {
	await lockTrip(transaction, tripId, inviteeIds);
	return applyTripCommand({ transaction, actor, now: clock.now() }, tripId, applyChange);
}

/** Runs `applyChange` on a trip that is already locked, then updates its status and publishes its events. */
export async function applyTripCommand(
	{ transaction, actor, now }: Omit<TripCommand, "trip">,
	tripId: string,
	applyChange: (command: TripCommand) => Promise<void>,
): Promise<Trip> {
	const { role } = actor;
	const before = await requireTrip(transaction, tripId, role);
	await applyChange({ transaction, actor, now, trip: await settleTripStatus(transaction, before, role, now) });
	const after = await settleTripStatus(transaction, await requireTrip(transaction, tripId, role), role, now);

	if (!isDeepStrictEqual(before, after)) {
		// A contractor's command never makes the next check earlier.
		if (role === "admin") await scheduleNextCheck(transaction, after, now);
		await publishTripEvents(transaction, before, after);
	}
	return after;
}

export async function lockTrip(transaction: Queryable, tripId: string, inviteeIds: string[] = []): Promise<void> {
	await sql`select app.lock_trip(${tripId}, ${inviteeIds})`.execute(transaction);
}

export async function requireTrip(transaction: Queryable, tripId: string, role: Role): Promise<Trip> {
	const trip = await loadTrip(transaction, tripId, role);
	if (!trip) throw createTripNotFoundError(role);
	return trip;
}

/** The message is the same for a trip that is absent and for one that is hidden. */
export function createTripNotFoundError(role: Role): ApiError {
	return new ApiError("not_found", role === "contractor" ? UNASSIGNED_MESSAGE : "This trip doesn’t exist.");
}

/** Records each automatic transition that the fill of `trip` and `now` call for. Resolves to the resulting trip. */
export async function settleTripStatus(transaction: Queryable, trip: Trip, role: Role, now: Date): Promise<Trip> {
	const statuses = listStatusTransitions(trip, now);
	for (const status of statuses) {
		await sql`select app.record_trip_status(${trip.id}, ${status}, ${now})`.execute(transaction);
	}
	return statuses.length > 0 ? requireTrip(transaction, trip.id, role) : trip;
}

/** `trip` must have every assignment. */
export async function scheduleNextCheck(transaction: Queryable, trip: Trip, now: Date): Promise<void> {
	const nextCheckAt = getNextCheckTime(trip, now);
	await transaction
		.updateTable("trips")
		.set({ nextCheckAt })
		.where("id", "=", trip.id)
		.where("nextCheckAt", "is distinct from", nextCheckAt)
		.execute();
}

export function createTripAuditEntry({ actor, trip, now }: TripCommand, action: AuditAction): NewAuditEntry {
	return { action, actorId: actor.id, entityId: trip.id, tripId: trip.id, at: now };
}

export function createAssignmentAuditEntry(
	command: TripCommand,
	action: AuditAction,
	assignment: Pick<Assignment, "id" | "userId">,
): NewAuditEntry {
	return { ...createTripAuditEntry(command, action), entityId: assignment.id, subjectUserId: assignment.userId };
}
