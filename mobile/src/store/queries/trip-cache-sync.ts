import type { Api } from "@crewlark/domain/api/api";
import type { ServerFrame } from "@crewlark/domain/realtime/frames";
import { isClosedStatus } from "@crewlark/domain/trips/trip-status";
import type { Trip } from "@crewlark/domain/trips/trip.schema";
import type { User } from "@crewlark/domain/users/user.schema";
import type { QueryClient } from "@tanstack/react-query";
import { hasErrorCode } from "../../model/error.model";
import { isTripDetailKey, queryKeys } from "./query-keys";

export const MAX_SAVED_UPCOMING_TRIPS = 300;

/** Lets the visible screens refetch first, and merges a burst of events. */
const SYNC_DELAY_MS = 200;

interface TripCacheSyncOptions {
	user: User;
	api: Api;
	queryClient: QueryClient;
	signal: AbortSignal;
}

/**
 * Returns a frame listener that keeps the details of upcoming trips cached for offline use, whether or not a
 * screen shows them, and removes a trip that the user can no longer read from every cached list.
 */
export function createTripCacheSync({
	user,
	api,
	queryClient,
	signal,
}: TripCacheSyncOptions): (frame: ServerFrame) => void {
	const changedTripIds = new Set<string>();
	let isFullSyncRequested = false;
	let isSyncScheduled = false;

	async function syncUpcomingTrips(): Promise<void> {
		const { items } = await api.listUpcomingTrips({ query: { limit: MAX_SAVED_UPCOMING_TRIPS } });
		if (signal.aborted) return;
		// A trip that changed during the request may be stale in its response.
		for (const trip of items.filter(({ id }) => !changedTripIds.has(id))) {
			queryClient.setQueryData(queryKeys.trip(trip.id), trip);
		}
		if (user.role !== "contractor") return;
		// An open trip that is missing from the response has ended, or was withdrawn while the socket was closed.
		for (const [, trip] of queryClient.getQueriesData<Trip>({
			predicate: ({ queryKey }) => isTripDetailKey(queryKey),
		})) {
			if (trip && !isClosedStatus(trip.status) && !items.some(({ id }) => id === trip.id)) changedTripIds.add(trip.id);
		}
	}

	async function syncTrip(id: string): Promise<void> {
		try {
			// Sends no request when an open screen has already refetched the trip.
			await queryClient.fetchQuery({ queryKey: queryKeys.trip(id), queryFn: () => api.getTrip({ params: { id } }) });
		} catch (error) {
			if (!hasErrorCode(error, "not_found")) throw error;
			for (const query of queryClient.getQueryCache().findAll({ queryKey: queryKeys.tripLists })) {
				query.setState({ data: omitItem(query.state.data, id) });
			}
		}
	}

	async function runSync(): Promise<void> {
		try {
			if (isFullSyncRequested) {
				isFullSyncRequested = false;
				await syncUpcomingTrips();
			}
			for (const id of [...changedTripIds]) {
				changedTripIds.delete(id);
				await queryClient.invalidateQueries({
					queryKey: queryKeys.trip(id),
					exact: true,
					type: "inactive",
					refetchType: "none",
				});
				await syncTrip(id);
			}
		} catch {
			// The next `ready` frame requests a full sync.
			changedTripIds.clear();
		}
		isSyncScheduled = false;
		scheduleSync();
	}

	function scheduleSync(): void {
		if (isSyncScheduled || signal.aborted || (!isFullSyncRequested && changedTripIds.size === 0)) return;
		isSyncScheduled = true;
		setTimeout(() => void runSync(), SYNC_DELAY_MS);
	}

	return (frame) => {
		if (frame.type === "ready" || frame.type === "aircraft.updated") isFullSyncRequested = true;
		if (frame.type === "trip.updated" || frame.type === "assignment.updated") changedTripIds.add(frame.data.tripId);
		scheduleSync();
	};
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
