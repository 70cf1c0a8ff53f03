import type { User } from "@crewlark/domain/users/user.schema";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type { QueryClient } from "@tanstack/react-query";
import {
	type PersistedClient,
	persistQueryClientRestore,
	persistQueryClientSubscribe,
} from "@tanstack/react-query-persist-client";
import type { UserStorage } from "../session/user-storage";

/** Android reads at most about 2 MB per AsyncStorage entry. */
const MAX_CACHE_LENGTH = 900_000;

/** Increment when a cached response changes shape incompatibly. */
const CACHE_FORMAT_VERSION = 1;

interface PersistenceOptions {
	user: User;
	queryClient: QueryClient;
	storage: UserStorage;
	signal: AbortSignal;
}

/** Restores the user's saved queries, then saves every change until `signal` is aborted. */
export async function persistQueries({ user, queryClient, storage, signal }: PersistenceOptions): Promise<void> {
	const options = {
		queryClient,
		persister: createAsyncStoragePersister({ storage, key: "queries", serialize: serializeWithinLimit }),
		buster: `${CACHE_FORMAT_VERSION}:${user.role}`,
	};
	// An unreadable cache is discarded and refetched.
	await persistQueryClientRestore({ ...options, maxAge: Infinity }).catch(() => undefined);
	const unsubscribe = persistQueryClientSubscribe({
		...options,
		dehydrateOptions: {
			// The default would drop a query whose last refetch failed.
			shouldDehydrateQuery: (query) => query.state.data !== undefined && !query.meta?.isTransient,
		},
	});
	signal.addEventListener("abort", unsubscribe);
}

/** Keeps the most recently updated queries that fit in `MAX_CACHE_LENGTH`. */
function serializeWithinLimit(client: PersistedClient): string {
	let totalLength = 0;
	const queries = client.clientState.queries
		.map((query) => ({ ...query, state: { ...query.state, status: "success", error: null, fetchFailureReason: null } }))
		.sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
		.filter((query) => (totalLength += JSON.stringify(query).length) <= MAX_CACHE_LENGTH);
	return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}
