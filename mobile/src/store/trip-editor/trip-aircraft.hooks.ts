import { type Aircraft, toMatchKey } from "@crewlark/domain/aircraft/aircraft.schema";
import type { TripReference } from "@crewlark/domain/trips/trip-reference.schema";
import { skipToken, useQuery } from "@tanstack/react-query";
import { useAircraftList } from "../aircraft/aircraft.hooks";
import { TRANSIENT_QUERY_OPTIONS } from "../queries/query-client";
import { queryKeys } from "../queries/query-keys";
import { useApi } from "../session/session.hooks";

/** The stored aircraft that has `registration`, if there is one. */
export function useKnownAircraft(registration: string): Aircraft | undefined {
	const { data } = useAircraftList({ q: registration || undefined });
	return data?.find((aircraft) => toMatchKey(aircraft.registration) === toMatchKey(registration));
}

/** The other trips of the aircraft `registration` during `interval`. */
export function useAircraftConflicts(
	registration: string,
	interval: { startAt: string; endAt: string } | null,
	excludeTripId: string,
): TripReference[] {
	const api = useApi();
	const id = useKnownAircraft(registration)?.id;
	const { data } = useQuery({
		queryKey: [...queryKeys.tripLists, "aircraftConflicts", id, interval, excludeTripId],
		queryFn:
			id && interval
				? () => api.listAircraftConflicts({ params: { id }, query: { ...interval, excludeTripId } })
				: skipToken,
		...TRANSIENT_QUERY_OPTIONS,
	});
	return data?.items ?? [];
}
