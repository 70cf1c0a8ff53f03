import { DAY_MS } from "@crewlark/domain/time/duration";
import { AUTO_COMPLETE_DELAY_MS } from "@crewlark/domain/trips/trip-deadlines";
import { type RawBuilder, sql } from "kysely";

// Conditions on `trips as trip`. Lists are ordered by start_at, so each condition on a trip's end has a
// redundant bound on start_at that keeps the index scan away from unrelated history.

/** The subquery hides `instant` from the planner, which then reuses one generic plan instead of planning each call. */
export function buildOpaqueInstant(instant: Date | RawBuilder<unknown>): RawBuilder<unknown> {
	return sql`(select ${instant}::timestamptz)`;
}

/** A lower bound on start_at that holds for every trip that ends at or after `earliestEnd`. */
export function buildStartBound(earliestEnd: Date | RawBuilder<unknown>): RawBuilder<unknown> {
	const instant = buildOpaqueInstant(earliestEnd);
	// The interval must equal the one in trips_long_idx. OFFSET 0 keeps min() from scanning trips_start_idx.
	return sql`trip.start_at >= (
		select least(${instant} - interval '336 hours', min(start_at))
		from (select start_at from trips where end_at - start_at > interval '336 hours' and end_at >= ${instant} offset 0) as long_trip)`;
}

/** The SQL form of `isCurrentTrip`. */
export function buildIsCurrent(now: Date): RawBuilder<unknown> {
	return sql`case trip.status
		when 'completed' then false
		when 'in_progress' then trip.end_at > ${getAutoCompleteCutoff(now)}
		else trip.end_at > ${now} end`;
}

/** No current trip ends before this instant. */
export function getAutoCompleteCutoff(now: Date): Date {
	return new Date(now.getTime() - AUTO_COMPLETE_DELAY_MS);
}

/** An instant before the `YYYY-MM-DD` `date` begins in any time zone. */
export function getInstantBeforeDate(date: string): Date {
	return new Date(Date.parse(date) - DAY_MS);
}

/** An instant after the `YYYY-MM-DD` `date` has ended in every time zone. */
export function getInstantAfterDate(date: string): Date {
	return new Date(Date.parse(date) + 2 * DAY_MS);
}
