import { SECOND_MS } from "@crewlark/domain/time/duration";
import { createStore, type StoreApi } from "zustand/vanilla";
import { type ApiTransport, NetworkError } from "../../services/api.service";
import type { Unsubscribe } from "../../services/device.service";
import type { RealtimeClient } from "../realtime/realtime-client";

/** Shorter than the request timeout, so that a brief look at the app does not mistake saved data for current. */
const CONNECTION_DELAY_MS = 3 * SECOND_MS;

export interface Connectivity {
	/** True when the latest request got no response. The operating system's network state never sets it. */
	isOffline: boolean;
	/** True after `CONNECTION_DELAY_MS` without a socket, as when requests hang or a proxy rejects WebSockets. */
	isConnectionDelayed: boolean;
	/** The server time at which the cached data was last known to be current. */
	syncedAtMs: number | null;
	/** Server time minus device time. */
	clockOffsetMs: number;
}

export function createConnectivityStore(): StoreApi<Connectivity> {
	return createStore<Connectivity>(() => ({
		isOffline: false,
		isConnectionDelayed: false,
		syncedAtMs: null,
		clockOffsetMs: 0,
	}));
}

/** Keeps `isConnectionDelayed` current. Call it before `realtime` starts. */
export function trackConnectionDelay(connectivity: StoreApi<Connectivity>, realtime: RealtimeClient): Unsubscribe {
	let timer: ReturnType<typeof setTimeout> | undefined;
	const unsubscribe = realtime.status.subscribe((status) => {
		if (status === "connected") {
			clearTimeout(timer);
			timer = undefined;
			connectivity.setState({ isConnectionDelayed: false });
		} else {
			timer ??= setTimeout(() => connectivity.setState({ isConnectionDelayed: true }), CONNECTION_DELAY_MS);
		}
	});
	return () => {
		unsubscribe();
		clearTimeout(timer);
	};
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
