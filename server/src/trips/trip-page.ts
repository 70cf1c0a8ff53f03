import { idSchema, instantSchema, type Page } from "@crewlark/domain/api/common.schema";
import { type RawBuilder, sql } from "kysely";
import { z } from "zod";
import { buildPageQuery, decodeCursor, joinConditions } from "../database/pagination";
import { buildOpaqueInstant } from "./trip-intervals";

const startCursorSchema = z.tuple([instantSchema, idSchema]);

/** One page of `trips as trip`, ordered by start. */
export interface TripSelection {
	conditions: Parameters<typeof joinConditions>[0];
	isDescending: boolean;
	cursor: string | undefined;
	limit: number;
}

/** The WHERE and ORDER BY clauses of `selection`. */
export function buildSelectionClauses({ conditions, isDescending, cursor }: TripSelection): RawBuilder<unknown> {
	const sortKey = decodeCursor(cursor, startCursorSchema);
	const comparison = isDescending ? sql`<` : sql`>`;
	const isAfterCursor =
		sortKey && sql`(trip.start_at, trip.id) ${comparison} (${buildOpaqueInstant(new Date(sortKey[0]))}, ${sortKey[1]})`;
	return sql`where ${joinConditions([...conditions, isAfterCursor])} ${buildStartOrder(isDescending)}`;
}

export function buildStartOrder(isDescending: boolean): RawBuilder<unknown> {
	return isDescending ? sql`order by trip.start_at desc, trip.id desc` : sql`order by trip.start_at, trip.id`;
}

/** The subquery hides the value from the planner, so that it reuses one generic plan for every page size. */
export function buildPageLimit(limit: number): RawBuilder<unknown> {
	return sql`limit (select ${limit + 1}::integer)`;
}

/** An array of the ids on the page, followed by the first id of the next page. */
export function buildPageIds(selection: TripSelection, source: RawBuilder<unknown> = sql`trips`): RawBuilder<unknown> {
	return sql`array(
		select trip.id from ${source} as trip ${buildSelectionClauses(selection)} ${buildPageLimit(selection.limit)})`;
}

/** Builds `itemJson` only for the trips in `pageIds`. */
export function buildTripPageQuery<Item>(
	pageIds: RawBuilder<unknown>,
	itemJson: RawBuilder<unknown>,
	limit: number,
	extraFields?: RawBuilder<unknown>,
): RawBuilder<Page<Item>> {
	return buildPageQuery(
		sql`
			select ${itemJson} as item, json_build_array(app.format_instant(trip.start_at), trip.id) as sort_key
			from unnest(${pageIds}) with ordinality as entry (trip_id, position)
			join trips as trip on trip.id = entry.trip_id
			order by entry.position`,
		limit,
		extraFields,
	);
}
