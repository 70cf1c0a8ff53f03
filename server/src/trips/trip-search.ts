import { type RawBuilder, sql } from "kysely";
import { buildPageIds, buildPageLimit, buildSelectionClauses, buildStartOrder, type TripSelection } from "./trip-page";

/** Larger than the number of current trips, so that searching them never needs the search index. */
const SCAN_ROW_COUNT = 3000;

/** True when the code or the registration of `trips as trip` contains `searchKey`, a result of `toMatchKey`. */
export function buildSearchCondition(searchKey: string): RawBuilder<unknown> {
	return sql`(strpos(trip.match_key, ${searchKey}) > 0
		or exists (select from aircraft where id = trip.aircraft_id and strpos(aircraft.match_key, ${searchKey}) > 0))`;
}

/**
 * The page ids of an admin's or a developer's search. A frequent key fills the page from the first
 * `SCAN_ROW_COUNT` trips of `selection`. Otherwise the key is rare enough to sort all of its matches.
 */
export function buildSearchPageIds(selection: TripSelection, searchKey: string): RawBuilder<unknown> {
	return sql`(
		with scanned as materialized (
			select trip.id, trip.start_at, trip.match_key, trip.aircraft_id from trips as trip
			${buildSelectionClauses(selection)} limit ${sql.lit(SCAN_ROW_COUNT)}
		), matched as (
			select trip.id from scanned as trip where ${buildSearchCondition(searchKey)}
			${buildStartOrder(selection.isDescending)} ${buildPageLimit(selection.limit)}
		)
		select case
			when (select count(*) from matched) > ${selection.limit} or (select count(*) from scanned) < ${sql.lit(SCAN_ROW_COUNT)}
				then array(select id from matched)
			else ${buildPageIds(selection, sql`app.search_trips(${searchKey})`)} end)`;
}
