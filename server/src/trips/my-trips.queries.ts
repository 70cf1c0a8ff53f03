import type { Page } from "@crewlark/domain/api/common.schema";
import type { Trip } from "@crewlark/domain/trips/trip.schema";
import { type RawBuilder, sql } from "kysely";
import type { RouteRequest } from "../http/router";
import { getAutoCompleteCutoff } from "./trip-intervals";
import { CALLER_ID, getTripJson } from "./trip-json";
import { buildPageIds, buildTripPageQuery } from "./trip-page";

export function buildMyTripsQuery(
	{ period, cursor, limit }: RouteRequest<"listMyTrips">["query"],
	now: Date,
): RawBuilder<Page<Trip> & { totalCount: number }> {
	// The SQL form of `getMyTripsSection` for the sections Pending response and Upcoming.
	const currentTrips = sql`
		select trip_id as id, trip_start_at as start_at from assignments
		where user_id = ${CALLER_ID} and state in ('offered', 'accepted') and trip_end_at > ${getAutoCompleteCutoff(now)}
			and case (select status from trips where id = trip_id)
				when 'completed' then false
				when 'in_progress' then state = 'accepted' or trip_end_at > ${now}
				else trip_end_at > ${now} end`;
	const pastTrips = sql`
		select trip_id as id, trip_start_at as start_at from assignments where user_id = ${CALLER_ID} and state <> 'withdrawn'
		except ${currentTrips}`;
	const pageIds = buildPageIds({ conditions: [], isDescending: period === "past", cursor, limit }, sql`own_trips`);

	return sql`
		with own_trips as (${period === "past" ? pastTrips : currentTrips})
		${buildTripPageQuery(pageIds, getTripJson("contractor"), limit, sql`'totalCount', (select count(*) from own_trips)`)}`;
}
