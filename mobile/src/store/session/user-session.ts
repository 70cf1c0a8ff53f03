import type { Api } from "@crewlark/domain/api/api";
import { SECOND_MS } from "@crewlark/domain/time/duration";
import type { User } from "@crewlark/domain/users/user.schema";
import type { QueryClient } from "@tanstack/react-query";
import type { StoreApi } from "zustand/vanilla";
import type { AppServices } from "../../services/app-services";
import { createQueryClient } from "../queries/query-client";
import { getAffectedQueryKeys, queryKeys } from "../queries/query-keys";
import { persistQueries } from "../queries/query-persistence";
import { createQueryRefresher, type QueryRefresher } from "../queries/query-refresher";
import { retryFailedRefetches } from "../queries/query-retry";
import { createSyncTimeRecorder } from "../queries/sync-time";
import { createTripCacheSync } from "../queries/trip-cache-sync";
import { RealtimeClient } from "../realtime/realtime-client";
import { createAuthenticatedApi, type TokenSource } from "./authenticated-api";
import { type Connectivity, createConnectivityStore, trackConnectionDelay, trackReachability } from "./connectivity";
import { createUserStorage, type UserStorage } from "./user-storage";

/** While requests are answered and no socket opens, everything is refetched at about this interval. */
const FALLBACK_REFRESH_INTERVAL_MS = 30 * SECOND_MS;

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
	const connectivity = createConnectivityStore();
	const storage = createUserStorage(services.storage, user.id, signal);
	let lastFallbackRefreshAtMs = 0;

	const realtime: RealtimeClient = new RealtimeClient({
		openSocket: services.openSocket,
		// A rejected handshake exposes no status code, so an HTTP request first refreshes an expired token.
		async getAccessToken() {
			const profile = await api.getProfile();
			queryClient.setQueryData(queryKeys.profile, profile);
			await onProfileLoaded(profile);
			return tokenSource.getTokens().accessToken;
		},
		onHandshakeFailed() {
			if (Date.now() - lastFallbackRefreshAtMs >= FALLBACK_REFRESH_INTERVAL_MS) refreshWithoutSocket();
		},
	});

	const api = createAuthenticatedApi(trackReachability(services.sendRequest, connectivity, realtime), tokenSource);
	const queryClient = createQueryClient(() => realtime.isConnected());
	const refreshQueries = createQueryRefresher(queryClient);
	const session = { user, api, queryClient, refreshQueries, realtime, connectivity, storage, signal };
	const { saveQueries } = await persistQueries(session);
	if (signal.aborted) return session;

	const tripCacheSync = createTripCacheSync(session);
	const recordSyncTime = createSyncTimeRecorder(queryClient, connectivity);
	retryFailedRefetches(queryClient, refreshQueries);

	function refreshWithoutSocket(): void {
		lastFallbackRefreshAtMs = Date.now();
		refreshQueries([queryKeys.all]);
		tripCacheSync.requestFullSync();
		recordSyncTime();
	}

	const subscriptions = [
		trackConnectionDelay(connectivity, realtime),
		realtime.onFrame((frame) => {
			if (frame.type === "ready") {
				connectivity.setState({ clockOffsetMs: Date.parse(frame.data.serverTime) - Date.now() });
			}
			refreshQueries(getAffectedQueryKeys(frame));
			tripCacheSync.handleFrame(frame);
			recordSyncTime();
		}),
		services.device.onNetworkChange(() => realtime.checkConnection()),
		services.device.onForegroundChange((isForeground) => {
			// The system may suspend or terminate a background app before the delayed save runs.
			if (!isForeground) return saveQueries();
			const { isOffline, isConnectionDelayed } = connectivity.getState();
			if (isConnectionDelayed && !isOffline) refreshWithoutSocket();
			realtime.checkConnection();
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
