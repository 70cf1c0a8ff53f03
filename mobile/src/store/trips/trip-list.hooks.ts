import { useQuery } from "@tanstack/react-query";
import { fetchTripListPage, type TripFilters } from "../../model/trip-list.model";
import { useDebouncedValue } from "../debounced-value.hooks";
import { usePagedQuery } from "../queries/paged-query.hooks";
import { queryKeys } from "../queries/query-keys";
import { useApi } from "../session/session.hooks";

export function useTripList({ category, dateRange, searchText }: TripFilters) {
	const api = useApi();
	const filters = { category, dateRange, searchText: useDebouncedValue(searchText.trim()) };
	return usePagedQuery({
		queryKey: [...queryKeys.tripLists, "filtered", filters],
		fetchPage: (cursor) => fetchTripListPage(api, filters, cursor),
		isTransient: filters.searchText !== "" || dateRange !== null,
	});
}

export function useAttentionCount(): number {
	const api = useApi();
	const { data } = useQuery({
		queryKey: [...queryKeys.tripLists, "attentionCount"],
		queryFn: () => api.countAttentionTrips(),
	});
	return data?.count ?? 0;
}
