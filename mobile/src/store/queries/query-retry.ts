import { SECOND_MS } from "@crewlark/domain/time/duration";
import type { Query, QueryClient } from "@tanstack/react-query";
import { hasErrorCode } from "../../model/error.model";
import type { QueryRefresher } from "./query-refresher";

export const RETRY_DELAY_MS = 10 * SECOND_MS;

/** True for a temporary failure that leaves the socket connected, so that no `ready` frame repeats the request. */
export function isTemporaryServerError(error: unknown): boolean {
	return hasErrorCode(error, "internal", "rate_limited");
}

/** Repeats each refetch that fails with a temporary server error, because the event that caused it is not resent. */
export function retryFailedRefetches(queryClient: QueryClient, refreshQueries: QueryRefresher): void {
	const waitingQueries = new Set<Query>();

	queryClient.getQueryCache().subscribe((event) => {
		if (event.type !== "updated" || event.action.type !== "error") return;
		const query = event.query as Query;
		// A query without data shows its error and a Retry button.
		if (query.state.data === undefined || !isTemporaryServerError(query.state.error)) return;
		if (waitingQueries.has(query)) return;
		waitingQueries.add(query);
		setTimeout(() => {
			waitingQueries.delete(query);
			refreshQueries([query.queryKey]);
		}, RETRY_DELAY_MS);
	});
}
