import { useQuery } from "@tanstack/react-query";
import { usePagedQuery } from "../queries/paged-query.hooks";
import { queryKeys } from "../queries/query-keys";
import { useApi } from "../session/session.hooks";

export function useTrip(tripId: string) {
	const api = useApi();
	return useQuery({ queryKey: queryKeys.trip(tripId), queryFn: () => api.getTrip({ params: { id: tripId } }) });
}

export function useTripHistory(tripId: string) {
	const api = useApi();
	return usePagedQuery({
		queryKey: [...queryKeys.trip(tripId), "history"],
		fetchPage: (cursor) => api.listTripHistory({ params: { id: tripId }, query: { cursor } }),
		isTransient: true,
	});
}
