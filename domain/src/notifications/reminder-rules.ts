import type { Assignment } from "../assignments/assignment.schema";
import { MINUTE_MS } from "../time/duration";
import { hasReached } from "../trips/trip-deadlines";
import { isClosedStatus } from "../trips/trip-status";
import type { Trip } from "../trips/trip.schema";

export const REMINDER_INTERVAL_MS = 15 * MINUTE_MS;

/** What "Remind" would repeat, or null when there is nothing to repeat. */
export function getReminderKind(
	assignment: Pick<Assignment, "state" | "acknowledgement" | "userActive">,
	trip: Pick<Trip, "status" | "endAt">,
	now: Date,
): "offer" | "change" | null {
	if (!assignment.userActive || isClosedStatus(trip.status)) return null;
	if (assignment.state === "offered") return hasReached(trip.endAt, now) ? null : "offer";
	return assignment.acknowledgement === "pending" ? "change" : null;
}

export function computeNextReminderAt(lastRemindedAt: string | null): string | null {
	return lastRemindedAt && new Date(Date.parse(lastRemindedAt) + REMINDER_INTERVAL_MS).toISOString();
}

/** Whole minutes, rounded up, until the next reminder is allowed. 0 when it is allowed at `now`. */
export function countMinutesUntilReminder(nextReminderAt: string | null, now: Date): number {
	if (!nextReminderAt) return 0;
	// The app's `now` advances once a minute, so it can precede the reminder that was just sent.
	const remainingMs = Math.min(Date.parse(nextReminderAt) - now.getTime(), REMINDER_INTERVAL_MS);
	return Math.max(0, Math.ceil(remainingMs / MINUTE_MS));
}
