import { MINUTE_MS } from "@crewlark/domain/time/duration";
import { QueryCache, QueryClient } from "@tanstack/react-query";
import { hasErrorCode } from "../../model/error.model";

/** Options for queries that are not worth keeping offline, such as search results. */
export const TRANSIENT_QUERY_OPTIONS = { gcTime: MINUTE_MS, meta: { isTransient: true } };

export function createQueryClient(isSocketConnected: () => boolean): QueryClient {
	return new QueryClient({
		queryCache: new QueryCache({
			onError(error, query) {
				// The user can no longer read this data, so it must leave the screen and the saved cache.
				if (hasErrorCode(error, "forbidden", "not_found")) query.setState({ data: undefined });
			},
		}),
		defaultOptions: {
			queries: {
				networkMode: "always",
				// Every query is refetched on `ready`, which replaces per-query retries.
				retry: false,
				// While the socket is connected, events invalidate whatever changes.
				staleTime: () => (isSocketConnected() ? Infinity : 0),
				gcTime: Infinity,
				refetchOnWindowFocus: false,
				refetchOnReconnect: false,
			},
			// The default mode would pause a mutation while offline and replay it later.
			mutations: { networkMode: "always", gcTime: 0 },
		},
	});
}
