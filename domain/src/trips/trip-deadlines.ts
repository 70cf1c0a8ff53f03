import type { Assignment } from "../assignments/assignment.schema";
import { HOUR_MS } from "../time/duration";
import type { Instant } from "../time/local-time";
import type { Trip } from "./trip.schema";

export const DECLINE_NOTICE_MS = 48 * HOUR_MS;
export const AUTO_COMPLETE_DELAY_MS = 24 * HOUR_MS;

/** An unanswered offer needs attention after this long, or when the departure is within `DEPARTURE_ATTENTION_MS`. */
export const OFFER_RESPONSE_TIMEOUT_MS = 12 * HOUR_MS;
export const DEPARTURE_ATTENTION_MS = 48 * HOUR_MS;

/** True at and after `instant`. */
export function hasReached(instant: Instant, now: Instant): boolean {
	return new Date(now).getTime() >= new Date(instant).getTime();
}

/** The last instant at which an accepted assignment can be declined. */
export function getDeclineDeadline(trip: Pick<Trip, "startAt">): Date {
	return new Date(Date.parse(trip.startAt) - DECLINE_NOTICE_MS);
}

export function isPastDeclineDeadline(trip: Pick<Trip, "startAt">, now: Instant): boolean {
	return new Date(now).getTime() > getDeclineDeadline(trip).getTime();
}

export function getAutoCompleteTime(trip: Pick<Trip, "endAt">): Date {
	return new Date(Date.parse(trip.endAt) + AUTO_COMPLETE_DELAY_MS);
}

/** The instant from which `offer` needs attention if it is still unanswered. */
export function getOfferOverdueTime(trip: Pick<Trip, "startAt">, offer: Pick<Assignment, "createdAt">): Date {
	return new Date(
		Math.min(
			Date.parse(offer.createdAt) + OFFER_RESPONSE_TIMEOUT_MS,
			Date.parse(trip.startAt) - DEPARTURE_ATTENTION_MS,
		),
	);
}

type ScheduledTrip = Pick<Trip, "status" | "startAt" | "endAt" | "assignments">;

/** The first instant after `now` at which elapsed time alone can change how `trip` is shown, or null. */
export function getNextCheckTime(trip: ScheduledTrip, now: Instant): Date | null {
	const futureTimes = listCheckTimes(trip).filter((epochMs) => !hasReached(epochMs, now));
	return futureTimes.length > 0 ? new Date(Math.min(...futureTimes)) : null;
}

function listCheckTimes(trip: ScheduledTrip): number[] {
	if (trip.status === "completed") return [];
	// These only move from the current trips to the past ones.
	if (trip.status === "draft" || trip.status === "cancelled") return [Date.parse(trip.endAt)];

	const offers = trip.assignments.filter(({ state }) => state === "offered");
	return [
		...offers.map((offer) => getOfferOverdueTime(trip, offer).getTime()),
		// The deadline is inclusive, so declining closes one millisecond later.
		getDeclineDeadline(trip).getTime() + 1,
		Date.parse(trip.startAt),
		Date.parse(trip.endAt),
		getAutoCompleteTime(trip).getTime(),
	];
}
