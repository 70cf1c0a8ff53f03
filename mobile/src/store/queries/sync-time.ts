import type { Query, QueryClient } from "@tanstack/react-query";
import debounce from "lodash.debounce";
import type { StoreApi } from "zustand/vanilla";
import type { Connectivity } from "../session/connectivity";
import { COALESCE_WINDOW_MS } from "./query-refresher";

/** Long enough for the refresher to have started the refetches that a frame causes. */
const CHECK_DELAY_MS = 3 * COALESCE_WINDOW_MS;

/**
 * Returns a function to call when every change up to now has been requested from the server. That time becomes
 * `syncedAtMs` once the mounted queries have loaded, so a brief connection cannot make old data look recent.
 */
export function createSyncTimeRecorder(queryClient: QueryClient, connectivity: StoreApi<Connectivity>): () => void {
	const queryCache = queryClient.getQueryCache();
	let pendingSyncTimeMs: number | null = null;

	const scheduleCheck = debounce(() => {
		if (queryCache.getAll().some(isAwaitingRefetch)) return;
		connectivity.setState({ syncedAtMs: pendingSyncTimeMs });
		pendingSyncTimeMs = null;
	}, CHECK_DELAY_MS);

	queryCache.subscribe(({ type }) => {
		if (type === "updated" && pendingSyncTimeMs !== null) scheduleCheck();
	});

	return () => {
		pendingSyncTimeMs = Date.now() + connectivity.getState().clockOffsetMs;
		scheduleCheck();
	};
}

function isAwaitingRefetch(query: Query): boolean {
	const { data, isInvalidated, fetchStatus } = query.state;
	const isSaved = data !== undefined && !query.meta?.isTransient;
	return isSaved && query.isActive() && (isInvalidated || fetchStatus !== "idle");
}
