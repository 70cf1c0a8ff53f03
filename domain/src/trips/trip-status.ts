import type { Instant } from "../time/local-time";
import { isFullyCrewed } from "./crew-fill";
import { getAutoCompleteTime, hasReached } from "./trip-deadlines";
import type { Trip, TripStatus } from "./trip.schema";

/** The fields that determine a trip's status. Both `Trip` and `TripSummary` have them. */
export type TripState = Pick<Trip, "status" | "startAt" | "endAt" | "requirements">;

/** Completed and cancelled trips are read-only. */
export function isClosedStatus(status: TripStatus): boolean {
	return status === "completed" || status === "cancelled";
}

/** Lists, in order, the statuses that `trip` passes through automatically given its fill and `now`. */
export function listStatusTransitions(trip: TripState, now: Instant): TripStatus[] {
	const status = getNextStatus(trip, now);
	return status ? [status, ...listStatusTransitions({ ...trip, status }, now)] : [];
}

/**
 * Returns the status after every automatic transition. A command derives the status before its change as well
 * as after it, so that a removal after `startAt` finds the trip already in progress.
 */
export function deriveTripStatus(trip: TripState, now: Instant): TripStatus {
	return listStatusTransitions(trip, now).at(-1) ?? trip.status;
}

/** The `current` period of the trip list: in progress, or not completed and not yet ended. */
export function isCurrentTrip(trip: Pick<Trip, "status" | "endAt">, now: Instant): boolean {
	if (trip.status === "completed") return false;
	return !hasReached(trip.status === "in_progress" ? getAutoCompleteTime(trip) : trip.endAt, now);
}

/** A trip from which deactivation and deletion withdraw an accepted person: open, and not yet departed. */
export function isFutureTrip(trip: Pick<Trip, "status" | "startAt">, now: Instant): boolean {
	return (trip.status === "published" || trip.status === "confirmed") && !hasReached(trip.startAt, now);
}

function getNextStatus(trip: TripState, now: Instant): TripStatus | null {
	switch (trip.status) {
		case "published":
			return isFullyCrewed(trip.requirements) ? "confirmed" : null;
		case "confirmed":
			if (!isFullyCrewed(trip.requirements)) return "published";
			return hasReached(trip.startAt, now) ? "in_progress" : null;
		case "in_progress":
			return hasReached(getAutoCompleteTime(trip), now) ? "completed" : null;
		default:
			return null;
	}
}
