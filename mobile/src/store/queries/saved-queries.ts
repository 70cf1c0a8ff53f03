import { isClosedStatus } from "@crewlark/domain/trips/trip-status";
import type { Trip } from "@crewlark/domain/trips/trip.schema";
import type { DehydratedState, InfiniteData, QueryCacheNotifyEvent } from "@tanstack/react-query";
import { isTripDetailKey } from "./query-keys";

/** Together these stay below the 2 MB that Android can read from one AsyncStorage entry. */
export const MAX_TRIP_DETAIL_BYTES = 1_000_000;
export const MAX_OTHER_QUERY_BYTES = 600_000;

const MAX_SAVED_PAGE_COUNT = 3;

type SavedQuery = DehydratedState["queries"][number];

/** Cached data is immutable, so each value is measured once. */
const byteLengthByData = new WeakMap<object, number>();

/** Keeps the open trips that start soonest and the most recently updated other queries, within their size limits. */
export function selectSavedQueries(queries: SavedQuery[]): SavedQuery[] {
	const openTrips = queries.filter(isOpenTripQuery).sort((first, second) => getStartMs(first) - getStartMs(second));
	const otherQueries = queries
		.filter((query) => !isOpenTripQuery(query))
		.sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);
	return [
		...takeWithinLimit(openTrips, MAX_TRIP_DETAIL_BYTES),
		...takeWithinLimit(otherQueries, MAX_OTHER_QUERY_BYTES),
	];
}

/** False for the start of a fetch, for a transient query, and for a next page beyond `MAX_SAVED_PAGE_COUNT`. */
export function affectsSavedQueries(event: QueryCacheNotifyEvent): boolean {
	if (event.query.meta?.isTransient) return false;
	if (event.type !== "updated") return event.type === "removed";
	const { action, query } = event;
	const isNextPage = action.type === "success" && !action.manual && query.state.fetchMeta?.fetchMore !== undefined;
	if (isNextPage) return (query.state.data as InfiniteData<unknown>).pages.length <= MAX_SAVED_PAGE_COUNT;
	return action.type !== "fetch";
}

function isOpenTripQuery({ queryKey, state }: SavedQuery): boolean {
	return isTripDetailKey(queryKey) && !isClosedStatus((state.data as Trip).status);
}

function getStartMs({ state }: SavedQuery): number {
	return Date.parse((state.data as Trip).startAt);
}

function takeWithinLimit(queries: SavedQuery[], maxBytes: number): SavedQuery[] {
	const savedQueries: SavedQuery[] = [];
	let totalBytes = 0;
	for (const query of queries) {
		const savedQuery = toSavedForm(query);
		const dataKey = Object(query.state.data) as object;
		const byteLength = byteLengthByData.get(dataKey) ?? new TextEncoder().encode(JSON.stringify(savedQuery)).length;
		byteLengthByData.set(dataKey, byteLength);
		if (totalBytes + byteLength > maxBytes) continue;
		totalBytes += byteLength;
		savedQueries.push(savedQuery);
	}
	return savedQueries;
}

/** Drops the last error, and the later pages of a paged list. */
function toSavedForm(query: SavedQuery): SavedQuery {
	const { pages, pageParams } = (query.state.data ?? {}) as Partial<InfiniteData<unknown>>;
	const data =
		pages && pageParams
			? { pages: pages.slice(0, MAX_SAVED_PAGE_COUNT), pageParams: pageParams.slice(0, MAX_SAVED_PAGE_COUNT) }
			: query.state.data;
	return { ...query, state: { ...query.state, data, status: "success", error: null, fetchFailureReason: null } };
}
