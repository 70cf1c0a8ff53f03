import { useQuery } from "@tanstack/react-query";
import { fetchTripListPage, filterSavedTrips, type ListedTrip, type TripFilters } from "../../model/trip-list.model";
import { useClock } from "../clock.hooks";
import { useDebouncedValue } from "../debounced-value.hooks";
import { type PagedQuery, usePagedQuery } from "../queries/paged-query.hooks";
import { queryKeys } from "../queries/query-keys";
import { listSavedTrips } from "../queries/trip-cache-sync";
import { useApi, useIsOffline, useSession } from "../session/session.hooks";

interface TripListQuery extends PagedQuery<ListedTrip> {
	/** The filters that `data` matches. They lag behind the requested filters while those load. */
	loadedFilters: TripFilters;
}

/** Offline, the saved trips take the place of the pages that cannot be fetched. */
export function useTripList({ category, dateRange, searchText }: TripFilters): TripListQuery {
	const { api, queryClient } = useSession();
	const { now } = useClock();
	const isOffline = useIsOffline();
	const filters = { category, dateRange, searchText: useDebouncedValue(searchText.trim()) };
	const query = usePagedQuery({
		queryKey: [...queryKeys.tripLists, "filtered", filters],
		fetchPage: (cursor) => fetchTripListPage(api, filters, cursor),
		isTransient: category !== "all" || dateRange !== null || filters.searchText !== "",
	});
	const loadedFilters = query.firstPage?.filters ?? filters;
	const isComplete = query.data !== undefined && !query.hasNextPage;
	if (!isOffline || isComplete) return { ...query, loadedFilters };

	const loadedTrips = query.data ?? [];
	const loadedIds = new Set(loadedTrips.map(({ id }) => id));
	const savedTrips = listSavedTrips(queryClient).filter(({ id }) => !loadedIds.has(id));
	const trips = [...loadedTrips, ...filterSavedTrips(savedTrips, loadedFilters, now)];
	// Without a saved match the error stays, because the server may have one.
	return trips.length > 0 ? { ...query, loadedFilters, data: trips, hasNextPage: false } : { ...query, loadedFilters };
}

export function useAttentionCount(): number {
	const api = useApi();
	const { data } = useQuery({
		queryKey: [...queryKeys.tripLists, "attentionCount"],
		queryFn: () => api.countAttentionTrips(),
	});
	return data?.count ?? 0;
}
