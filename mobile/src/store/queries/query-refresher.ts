import type { Query, QueryClient, QueryKey } from "@tanstack/react-query";
import { isTripDetailKey } from "./query-keys";

/** The events of one transaction arrive within this window and cause one refetch. */
export const COALESCE_WINDOW_MS = 8;

/** Invalidates every query under `keyPrefixes` and refetches the mounted ones. */
export type QueryRefresher = (keyPrefixes: readonly QueryKey[]) => void;

/**
 * `invalidateQueries` alone is not enough: it is lost during a query's first fetch, and cancelling fetches
 * starves a query under a steady stream of events. A fetching query therefore stays dirty until it settles.
 */
export function createQueryRefresher(queryClient: QueryClient): QueryRefresher {
	const queryCache = queryClient.getQueryCache();
	const dirtyQueries = new Set<Query>();
	let flushTimer: ReturnType<typeof setTimeout> | undefined;

	function invalidateQueries(queries: Query[]): void {
		const querySet = new Set(queries);
		void queryClient.invalidateQueries({ predicate: (query) => querySet.has(query) });
	}

	function flushIdleQueries(): void {
		flushTimer = undefined;
		const idleQueries = [...dirtyQueries].filter((query) => query.state.fetchStatus === "idle");
		idleQueries.forEach((query) => dirtyQueries.delete(query));
		// The cache refetches its oldest queries first, which would put an open trip behind the lists that it covers.
		invalidateQueries(idleQueries.filter(({ queryKey }) => isTripDetailKey(queryKey)));
		invalidateQueries(idleQueries.filter(({ queryKey }) => !isTripDetailKey(queryKey)));
	}

	function scheduleFlush(): void {
		if (dirtyQueries.size > 0) flushTimer ??= setTimeout(flushIdleQueries, COALESCE_WINDOW_MS);
	}

	queryCache.subscribe((event) => {
		const query = event.query as Query;
		if (event.type === "removed") dirtyQueries.delete(query);
		if (dirtyQueries.has(query) && query.state.fetchStatus === "idle") scheduleFlush();
	});

	return (keyPrefixes) => {
		for (const queryKey of keyPrefixes) {
			queryCache.findAll({ queryKey }).forEach((query) => dirtyQueries.add(query));
		}
		scheduleFlush();
	};
}
