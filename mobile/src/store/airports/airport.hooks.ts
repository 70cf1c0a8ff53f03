import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { listFrequentAirports } from "../../model/airport-suggestions.model";
import type { AirportValues } from "../../model/leg-values.model";
import { TRANSIENT_QUERY_OPTIONS } from "../queries/query-client";
import { queryKeys } from "../queries/query-keys";
import { useApi } from "../session/session.hooks";

/** While a new `searchText` loads, the previous results stay in `data`. */
export function useAirportSearch(searchText: string) {
	const api = useApi();
	return useQuery({
		queryKey: [...queryKeys.airports, "search", searchText],
		queryFn: async () => (await api.searchAirports({ query: { q: searchText } })).items,
		enabled: searchText !== "",
		placeholderData: keepPreviousData,
		...TRANSIENT_QUERY_OPTIONS,
	});
}

/** The airports that current trips visit most often. Empty until they have loaded. */
export function useFrequentAirports(): AirportValues[] {
	const api = useApi();
	const { data = [] } = useQuery({
		queryKey: [...queryKeys.airports, "frequent"],
		queryFn: async () => listFrequentAirports((await api.listUpcomingTrips({ query: {} })).items),
		...TRANSIENT_QUERY_OPTIONS,
	});
	return data;
}
