import type { Api } from "@crewlark/domain/api/api";
import type { User } from "@crewlark/domain/users/user.schema";
import type { QueryClient } from "@tanstack/react-query";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { AppServices } from "../../services/app-services";
import { createQueryClient } from "../queries/query-client";
import { getAffectedQueryKeys, queryKeys } from "../queries/query-keys";
import { persistQueries } from "../queries/query-persistence";
import { createQueryRefresher, type QueryRefresher } from "../queries/query-refresher";
import { createTripCacheSync } from "../queries/trip-cache-sync";
import { RealtimeClient } from "../realtime/realtime-client";
import { createAuthenticatedApi, type TokenSource } from "./authenticated-api";
import type { Connectivity } from "./connectivity";
import { createUserStorage, type UserStorage } from "./user-storage";

/** All state of one signed-in user. Nothing in it is shared with the next user of the device. */
export interface UserSession {
	/** The account at the start of the session. `useProfile` returns its current values. */
	user: User;
	api: Api;
	queryClient: QueryClient;
	refreshQueries: QueryRefresher;
	realtime: RealtimeClient;
	connectivity: StoreApi<Connectivity>;
	storage: UserStorage;
	/** Aborted when the session ends. */
	signal: AbortSignal;
}

interface UserSessionOptions {
	services: AppServices;
	user: User;
	tokenSource: TokenSource;
	signal: AbortSignal;
	onProfileLoaded: (profile: User) => Promise<void>;
}

export async function createUserSession({
	services,
	user,
	tokenSource,
	signal,
	onProfileLoaded,
}: UserSessionOptions): Promise<UserSession> {
	const connectivity = createStore<Connectivity>(() => ({ isOffline: false, syncedAtMs: null, clockOffsetMs: 0 }));
	const storage = createUserStorage(services.storage, user.id, signal);

	const api = createAuthenticatedApi(services.sendRequest, tokenSource, (isReachable) => {
		connectivity.setState({ isOffline: !isReachable });
		// The reconnect loop probes the server, and its `ready` frame refetches whatever failed.
		if (!isReachable) realtime.dropConnection();
	});

	const realtime = new RealtimeClient({
		openSocket: services.openSocket,
		// A rejected handshake exposes no status code, so an HTTP request first refreshes an expired token.
		async getAccessToken() {
			const profile = await api.getProfile();
			queryClient.setQueryData(queryKeys.profile, profile);
			await onProfileLoaded(profile);
			return tokenSource.getTokens().accessToken;
		},
	});

	const queryClient = createQueryClient(() => realtime.isConnected());
	const refreshQueries = createQueryRefresher(queryClient);
	const session = { user, api, queryClient, refreshQueries, realtime, connectivity, storage, signal };
	await persistQueries(session);
	if (signal.aborted) return session;

	const subscriptions = [
		realtime.onFrame((frame) => {
			if (frame.type === "ready")
				connectivity.setState({ clockOffsetMs: Date.parse(frame.data.serverTime) - Date.now() });
			connectivity.setState(({ clockOffsetMs }) => ({ syncedAtMs: Date.now() + clockOffsetMs }));
			refreshQueries(getAffectedQueryKeys(frame));
		}),
		realtime.onFrame(createTripCacheSync(session)),
		services.device.onNetworkChange(() => realtime.checkConnection()),
		services.device.onForegroundChange((isForeground) => {
			if (isForeground) realtime.checkConnection();
		}),
	];
	signal.addEventListener("abort", () => {
		subscriptions.forEach((unsubscribe) => unsubscribe());
		realtime.stop();
		queryClient.clear();
	});
	realtime.start();
	return session;
}
