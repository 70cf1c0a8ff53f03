import type { Page } from "@crewlark/domain/api/common.schema";
import type { TripHistoryEntry } from "@crewlark/domain/trips/trip.routes";
import { type RawBuilder, sql } from "kysely";
import { AUDIT_ENTRY_FIELDS } from "../audit/audit.queries";
import { buildPageQuery, decodeCursor, joinConditions, sequenceCursorSchema } from "../database/pagination";
import type { RouteRequest } from "../http/router";

/** Selects no row for an unknown `tripId`. */
export function buildTripHistoryQuery(
	tripId: string,
	{ cursor, limit }: RouteRequest<"listTripHistory">["query"],
): RawBuilder<Page<TripHistoryEntry>> {
	const sortKey = decodeCursor(cursor, sequenceCursorSchema);
	const pageQuery = buildPageQuery(
		sql`
			select
				json_build_object(${AUDIT_ENTRY_FIELDS}, 'change', (
					select json_build_object('before', before, 'after', after) from trip_revisions
					where entry.action = 'trip.updated' and trip_id = entry.trip_id and version = entry.trip_version)) as item,
				json_build_array(entry.seq) as sort_key
			from audit_entries as entry
			where ${joinConditions([sql`entry.trip_id = ${tripId}`, sortKey && sql`entry.seq < ${sortKey[0]}`])}
			order by entry.seq desc`,
		limit,
	);
	return sql`select (${pageQuery}) from trips where id = ${tripId}`;
}
