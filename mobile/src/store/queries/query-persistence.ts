import type { User } from "@crewlark/domain/users/user.schema";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type { QueryClient } from "@tanstack/react-query";
import {
	type PersistedClient,
	persistQueryClientRestore,
	persistQueryClientSave,
} from "@tanstack/react-query-persist-client";
import debounce from "lodash.debounce";
import type { StoreApi } from "zustand/vanilla";
import type { Connectivity } from "../session/connectivity";
import type { UserStorage } from "../session/user-storage";
import { affectsSavedQueries, selectSavedQueries } from "./saved-queries";

/** Increment when a cached response changes shape incompatibly. */
const CACHE_FORMAT_VERSION = 1;
const SAVE_DELAY_MS = 250;

type SavedCache = PersistedClient & Pick<Connectivity, "syncedAtMs" | "clockOffsetMs">;

interface PersistenceOptions {
	user: User;
	queryClient: QueryClient;
	connectivity: StoreApi<Connectivity>;
	storage: UserStorage;
	signal: AbortSignal;
}

/** Restores the user's saved cache, then saves every change until `signal` is aborted. `saveQueries` skips the delay. */
export async function persistQueries({
	user,
	queryClient,
	connectivity,
	storage,
	signal,
}: PersistenceOptions): Promise<{ saveQueries: () => void }> {
	const persister = createAsyncStoragePersister({
		storage,
		key: "queries",
		throttleTime: 0,
		serialize(client) {
			const { syncedAtMs, clockOffsetMs } = connectivity.getState();
			const clientState = { mutations: [], queries: selectSavedQueries(client.clientState.queries) };
			return JSON.stringify({ ...client, clientState, syncedAtMs, clockOffsetMs } satisfies SavedCache);
		},
		deserialize(json) {
			const { syncedAtMs, clockOffsetMs, ...client } = JSON.parse(json) as SavedCache;
			connectivity.setState({ syncedAtMs, clockOffsetMs });
			return client;
		},
	});
	const options = { queryClient, persister, buster: `${CACHE_FORMAT_VERSION}:${user.role}` };

	// An unreadable cache is discarded and refetched.
	await persistQueryClientRestore({ ...options, maxAge: Infinity }).catch(() => undefined);

	// The library's own subscription copies the whole cache on every event, which is quadratic for a bulk update.
	const scheduleSave = debounce(
		() =>
			void persistQueryClientSave({
				...options,
				// The default would drop a query whose last refetch failed.
				dehydrateOptions: {
					shouldDehydrateQuery: (query) => query.state.data !== undefined && !query.meta?.isTransient,
				},
			}),
		SAVE_DELAY_MS,
		{ maxWait: 4 * SAVE_DELAY_MS },
	);
	const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
		if (affectsSavedQueries(event)) scheduleSave();
	});
	signal.addEventListener("abort", () => {
		unsubscribe();
		scheduleSave.cancel();
	});

	return {
		saveQueries() {
			scheduleSave();
			scheduleSave.flush();
		},
	};
}
