import { createVerbatimTextSchema, idSchema, type Page } from "@crewlark/domain/api/common.schema";
import type { Candidate } from "@crewlark/domain/assignments/assignment.schema";
import { type RawBuilder, sql } from "kysely";
import { z } from "zod";
import { buildPageQuery, decodeCursor, joinConditions } from "../database/pagination";
import type { RouteRequest } from "../http/router";
import { buildStartBound } from "../trips/trip-intervals";
import { buildPageLimit } from "../trips/trip-page";
import { buildWordCondition } from "../users/user.queries";
import { buildOverlappingTripsJson, OTHER_TRIP_JSON } from "./assignment-json";

const candidateCursorSchema = z.tuple([z.boolean(), createVerbatimTextSchema(100), idSchema]);

/** The people who have accepted a trip that overlaps `trips as target`. */
const BUSY_USER_IDS = sql`
	select unnest(array(select user_id from assignments where trip_id = trip.id and state = 'accepted'))
	from trips as trip
	where ${buildStartBound(sql`target.start_at`)} and trip.start_at < target.end_at
		and trip.end_at > target.start_at and trip.status <> 'completed'`;

const NEAREST_TRIP_JSON = sql`(
	select ${OTHER_TRIP_JSON} from trips as other_trip
	where other_trip.id = (
		select trip_id from (
			(select trip_id, trip_end_at, trip.start_at - trip_end_at as gap from assignments
				where user_id = candidate.id and state = 'accepted' and trip_end_at <= trip.start_at
				order by trip_end_at desc limit 1)
			union all
			(select trip_id, trip_end_at, trip_start_at - trip.end_at from assignments
				where user_id = candidate.id and state = 'accepted' and trip_end_at > trip.end_at and trip_start_at >= trip.end_at)
		) as neighbor
		order by gap, trip_end_at limit 1))`;

const OFFERED_TRIPS_JSON = sql`array(
	select ${OTHER_TRIP_JSON} from trips as other_trip
	where other_trip.status = 'published' and other_trip.id = any (array(
		select trip_id from assignments
		where user_id = candidate.id and state = 'offered' and trip_end_at > trip.start_at and trip_start_at < trip.end_at))
	order by other_trip.code)`;

const CANDIDATE_JSON = sql`json_build_object(
	'id', candidate.id,
	'name', candidate.name,
	'crewType', candidate.crew_type,
	'overlappingTrips', case when candidate.is_busy then ${buildOverlappingTripsJson(sql`candidate.id`)} else '[]' end,
	'offeredTrips', ${OFFERED_TRIPS_JSON},
	'nearestTrip', ${NEAREST_TRIP_JSON},
	'hasDeclined', candidate.id = any (array(select user_id from assignments where trip_id = trip.id and state = 'declined')))`;

/** Selects no row for an unknown `tripId`. */
export function buildCandidateListQuery(
	tripId: string,
	{ crewType, q, cursor, limit }: RouteRequest<"listCandidates">["query"],
): RawBuilder<Page<Candidate>> {
	const sortKey = decodeCursor(cursor, candidateCursorSchema);
	const contractors = sql`
		select users.id, users.name, users.crew_type, users.sort_name, users.id in (${BUSY_USER_IDS}) as is_busy
		from users
		where ${joinConditions([
			sql`users.active and users.crew_type = ${crewType}`,
			sql`users.id <> all (array(select user_id from assignments where trip_id = target.id and state in ('offered', 'accepted')))`,
			// The picker shows no e-mail addresses, so only names match.
			q && buildWordCondition(q, "sort_name"),
		])}`;
	const pageQuery = buildPageQuery(
		sql`
			select ${CANDIDATE_JSON} as item, json_build_array(candidate.is_busy, candidate.sort_name, candidate.id) as sort_key
			from (select target.id, target.start_at, target.end_at) as trip, (
				select * from (${contractors} offset 0) as contractor
				where ${joinConditions([sortKey && sql`(is_busy, sort_name, id) > (${sql.join(sortKey)})`])}
				order by is_busy, sort_name, id ${buildPageLimit(limit)}) as candidate
			order by candidate.is_busy, candidate.sort_name, candidate.id`,
		limit,
	);
	return sql`select (${pageQuery}) from trips as target where target.id = ${tripId}`;
}
