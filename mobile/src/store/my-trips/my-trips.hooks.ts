import type { Trip } from "@crewlark/domain/trips/trip.schema";
import { useQuery } from "@tanstack/react-query";
import { hasErrorCode } from "../../model/error.model";
import { selectNewerTrip } from "../../model/my-trips.model";
import { fetchAllPages } from "../queries/fetch-all-pages";
import { type QueryState, usePagedQuery } from "../queries/paged-query.hooks";
import { queryKeys } from "../queries/query-keys";
import { useApi } from "../session/session.hooks";
import { useTrip } from "../trips/trip.hooks";

export const PAST_TRIPS_KEY = [...queryKeys.tripLists, "mine", "past"];

/** Every pending and upcoming trip of the signed-in contractor, in full. */
export function useMyCurrentTrips() {
	const api = useApi();
	return useQuery({
		queryKey: [...queryKeys.tripLists, "mine", "current"],
		queryFn: () => fetchAllPages((pageQuery) => api.listMyTrips({ query: { period: "current", ...pageQuery } })),
	});
}

export function useMyPastTrips() {
	const api = useApi();
	return usePagedQuery({
		queryKey: PAST_TRIPS_KEY,
		fetchPage: (cursor) => api.listMyTrips({ query: { period: "past", cursor } }),
	});
}

/** One trip of the signed-in contractor. While its detail is missing or older, its copy in the lists is shown. */
export function useMyTrip(tripId: string): QueryState<Trip> {
	const currentTrips = useMyCurrentTrips().data ?? [];
	const pastTrips = useMyPastTrips().data ?? [];
	const { data, error, refetch } = useTrip(tripId);

	if (hasErrorCode(error, "not_found")) return { data: undefined, error, refetch };
	const listedTrip = [...currentTrips, ...pastTrips].find(({ id }) => id === tripId);
	return { data: selectNewerTrip(data, listedTrip), error, refetch };
}
