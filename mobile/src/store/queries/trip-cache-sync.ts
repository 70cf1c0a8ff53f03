import type { Api } from "@crewlark/domain/api/api";
import type { ServerFrame } from "@crewlark/domain/realtime/frames";
import { isClosedStatus } from "@crewlark/domain/trips/trip-status";
import type { Trip } from "@crewlark/domain/trips/trip.schema";
import type { User } from "@crewlark/domain/users/user.schema";
import type { QueryClient } from "@tanstack/react-query";
import { hasErrorCode } from "../../model/error.model";
import { isTripDetailKey, queryKeys } from "./query-keys";
import { isTemporaryServerError, RETRY_DELAY_MS } from "./query-retry";

export const MAX_SAVED_UPCOMING_TRIPS = 300;

/** A page must load within the request timeout on a slow network, because a timeout restarts the connection. */
export const SYNC_PAGE_SIZE = 50;

const FULL_SYNC_FRAME_TYPES: ServerFrame["type"][] = ["ready", "aircraft.updated", "profile.updated"];

/** Lets the visible screens refetch first, and merges a burst of events. */
const SYNC_DELAY_MS = 200;

interface TripCacheSyncOptions {
	user: User;
	api: Api;
	queryClient: QueryClient;
	signal: AbortSignal;
}

export interface TripCacheSync {
	handleFrame: (frame: ServerFrame) => void;
	requestFullSync: () => void;
}

/**
 * Keeps the details of upcoming trips cached for offline use, whether or not a screen shows them, and removes a
 * trip that the user can no longer read from every cached list.
 */
export function createTripCacheSync({ user, api, queryClient, signal }: TripCacheSyncOptions): TripCacheSync {
	const changedTripIds = new Set<string>();
	let isFullSyncRequested = false;
	let isSyncScheduled = false;

	async function syncUpcomingTrips(): Promise<void> {
		const upcomingTripIds = new Set<string>();
		let cursor: string | undefined;
		do {
			const { items, nextCursor } = await api.listUpcomingTrips({ query: { limit: SYNC_PAGE_SIZE, cursor } });
			if (signal.aborted) return;
			for (const trip of items) {
				upcomingTripIds.add(trip.id);
				// A trip that changed during the request may be stale in its response.
				if (!changedTripIds.has(trip.id)) queryClient.setQueryData(queryKeys.trip(trip.id), trip);
			}
			cursor = nextCursor ?? undefined;
		} while (cursor !== undefined && upcomingTripIds.size < MAX_SAVED_UPCOMING_TRIPS);

		for (const { id, status } of listSavedTrips(queryClient)) {
			if (!isClosedStatus(status) && !upcomingTripIds.has(id)) await evictTrip(id);
		}
	}

	/** The saved copy of a trip that is no longer upcoming may have missed its cancellation or completion. */
	async function evictTrip(id: string): Promise<void> {
		// A contractor may also have lost access, and then the trip must leave the saved lists.
		if (user.role === "contractor") await syncTrip(id);
		queryClient.removeQueries({ queryKey: queryKeys.trip(id), exact: true, type: "inactive" });
	}

	async function syncTrip(id: string): Promise<void> {
		const queryKey = queryKeys.trip(id);
		await queryClient.invalidateQueries({ queryKey, exact: true, type: "inactive", refetchType: "none" });
		try {
			// Sends no request when an open screen has already refetched the trip.
			await queryClient.fetchQuery({ queryKey, queryFn: () => api.getTrip({ params: { id } }) });
		} catch (error) {
			if (!hasErrorCode(error, "not_found")) throw error;
			for (const query of queryClient.getQueryCache().findAll({ queryKey: queryKeys.tripLists })) {
				query.setState({ data: omitItem(query.state.data, id) });
			}
		}
	}

	async function runSync(): Promise<void> {
		let nextDelayMs = SYNC_DELAY_MS;
		try {
			if (isFullSyncRequested) {
				isFullSyncRequested = false;
				await syncUpcomingTrips();
			}
			for (const id of [...changedTripIds]) {
				changedTripIds.delete(id);
				await syncTrip(id);
			}
		} catch (error) {
			changedTripIds.clear();
			// After a network failure, the next `ready` frame requests the full sync.
			if (isTemporaryServerError(error)) {
				isFullSyncRequested = true;
				nextDelayMs = RETRY_DELAY_MS;
			}
		}
		isSyncScheduled = false;
		scheduleSync(nextDelayMs);
	}

	function scheduleSync(delayMs = SYNC_DELAY_MS): void {
		if (isSyncScheduled || signal.aborted || (!isFullSyncRequested && changedTripIds.size === 0)) return;
		isSyncScheduled = true;
		setTimeout(() => void runSync(), delayMs);
	}

	return {
		handleFrame(frame) {
			if (FULL_SYNC_FRAME_TYPES.includes(frame.type)) isFullSyncRequested = true;
			if (frame.type === "trip.updated" || frame.type === "assignment.updated") changedTripIds.add(frame.data.tripId);
			scheduleSync();
		},
		requestFullSync() {
			isFullSyncRequested = true;
			scheduleSync();
		},
	};
}

export function listSavedTrips(queryClient: QueryClient): Trip[] {
	return queryClient
		.getQueriesData<Trip>({ predicate: ({ queryKey }) => isTripDetailKey(queryKey) })
		.flatMap(([, trip]) => trip ?? []);
}

/** Copies `data` without the array elements whose `id` is `itemId`, at any depth. */
function omitItem(data: unknown, itemId: string): unknown {
	if (Array.isArray(data)) {
		return data.filter((item: { id?: string } | null) => item?.id !== itemId).map((item) => omitItem(item, itemId));
	}
	if (typeof data === "object" && data !== null) {
		return Object.fromEntries(Object.entries(data).map(([key, value]) => [key, omitItem(value, itemId)]));
	}
	return data;
}
