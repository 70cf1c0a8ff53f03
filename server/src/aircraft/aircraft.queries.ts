import { type Aircraft, registrationSchema, toMatchKey } from "@crewlark/domain/aircraft/aircraft.schema";
import { idSchema, instantSchema, type Page } from "@crewlark/domain/api/common.schema";
import type { TripReference } from "@crewlark/domain/trips/trip-reference.schema";
import { sql } from "kysely";
import { z } from "zod";
import { buildPageQuery, decodeCursor, joinConditions } from "../database/pagination";
import type { RouteRequest } from "../http/router";

const aircraftCursorSchema = z.tuple([registrationSchema]);
const conflictCursorSchema = z.tuple([instantSchema, idSchema]);

/** `q` matches part of the registration, without case, spaces or hyphens. */
export function buildAircraftListQuery({ q, active, cursor, limit }: RouteRequest<"listAircraft">["query"]) {
	const sortKey = decodeCursor(cursor, aircraftCursorSchema);
	return buildPageQuery<Aircraft>(
		sql`
			select json_build_object('id', id, 'registration', registration, 'type', type, 'active', active) as item,
				json_build_array(match_key) as sort_key
			from aircraft
			where ${joinConditions([
				q && sql`strpos(match_key, ${toMatchKey(q)}) > 0`,
				active !== undefined && sql`active = ${active}`,
				sortKey && sql`match_key > ${sortKey[0]}`,
			])}
			order by match_key`,
		limit,
	);
}

/** Selects no row for an unknown aircraft. Drafts count; a trip that only touches the interval does not. */
export function buildAircraftConflictQuery(
	aircraftId: string,
	{ startAt, endAt, excludeTripId, cursor, limit }: RouteRequest<"listAircraftConflicts">["query"],
) {
	const sortKey = decodeCursor(cursor, conflictCursorSchema);
	const pageQuery = buildPageQuery<TripReference>(
		sql`
			select json_build_object('id', id, 'code', code, 'startDate', start_date, 'endDate', end_date) as item,
				json_build_array(app.format_instant(start_at), id) as sort_key
			from trips
			where ${joinConditions([
				sql`aircraft_id = ${aircraftId} and status not in ('completed', 'cancelled')`,
				sql`start_at < ${new Date(endAt)} and end_at > ${new Date(startAt)}`,
				excludeTripId && sql`id <> ${excludeTripId}`,
				sortKey && sql`(start_at, id) > (${new Date(sortKey[0])}, ${sortKey[1]})`,
			])}
			order by start_at, id`,
		limit,
	);
	return sql<Page<TripReference>>`select (${pageQuery}) from aircraft where id = ${aircraftId}`;
}
