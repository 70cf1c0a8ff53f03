import { createStore, type StoreApi } from "zustand/vanilla";
import { type ApiTransport, NetworkError } from "../../services/api.service";
import type { RealtimeClient } from "../realtime/realtime-client";

export interface Connectivity {
	/** True when the latest request got no response. The operating system's network state never sets it. */
	isOffline: boolean;
	/** True when requests are answered but no socket opens, as behind a proxy that rejects WebSockets. */
	isSocketBlocked: boolean;
	/** The server time at which the cached data was last known to be current. */
	syncedAtMs: number | null;
	/** Server time minus device time. */
	clockOffsetMs: number;
}

export function createConnectivityStore(): StoreApi<Connectivity> {
	return createStore<Connectivity>(() => ({
		isOffline: false,
		isSocketBlocked: false,
		syncedAtMs: null,
		clockOffsetMs: 0,
	}));
}

/** Wraps `transport` so that the outcome of each request updates `isOffline`. */
export function trackReachability(
	transport: ApiTransport,
	connectivity: StoreApi<Connectivity>,
	realtime: RealtimeClient,
): ApiTransport {
	return async (request, accessToken) => {
		const connectionId = realtime.getConnectionId();
		try {
			const response = await transport(request, accessToken);
			connectivity.setState({ isOffline: false });
			return response;
		} catch (error) {
			// A request that was sent on the previous network can time out after the app has reconnected.
			const hasReconnected = realtime.isConnected() && realtime.getConnectionId() !== connectionId;
			const isOffline = error instanceof NetworkError && !hasReconnected;
			connectivity.setState({ isOffline });
			// The reconnect loop probes the server, and its `ready` frame refetches whatever failed.
			if (isOffline) realtime.dropConnection();
			throw error;
		}
	};
}
