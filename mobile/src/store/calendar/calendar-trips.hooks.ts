import type { Trip, TripSummary } from "@crewlark/domain/trips/trip.schema";
import { type QueryClient, useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import type { DateSpan } from "../../model/calendar-dates.model";
import { selectCalendarTrips } from "../../model/calendar-trips.model";
import { useClock } from "../clock.hooks";
import { fetchAllPages } from "../queries/fetch-all-pages";
import type { QueryState } from "../queries/paged-query.hooks";
import { isTripDetailKey, queryKeys } from "../queries/query-keys";
import { useIsOffline, useSession } from "../session/session.hooks";

export interface CalendarQuery extends QueryState<TripSummary[]> {
	/** The app is offline and the span is not saved, so `data` holds only the saved trip details. */
	isPartial: boolean;
}

/** At least every trip that covers a day of the span. Offline, newer saved trip details replace the span's copies. */
export function useCalendarTrips(
	{ startDate: from, endDate: to }: DateSpan,
	{ isVisible }: { isVisible: boolean },
): CalendarQuery {
	const { api, user, queryClient } = useSession();
	const { now } = useClock();
	const isOffline = useIsOffline();
	const { data, dataUpdatedAt, error, refetch } = useQuery({
		queryKey: [...queryKeys.tripLists, "calendar", { from, to }],
		queryFn: () =>
			fetchAllPages((pageQuery) => api.listTrips({ query: { from, to, omitAttention: true, ...pageQuery } })),
		// A hidden calendar refetches once when it is shown again, instead of on every event.
		subscribed: isVisible,
	});

	const trips = useMemo(() => {
		const knownTrips = isOffline ? [...(data ?? []), ...listTripsSavedAfter(queryClient, dataUpdatedAt)] : data;
		return knownTrips && selectCalendarTrips(knownTrips, user.role, now);
	}, [data, dataUpdatedAt, isOffline, queryClient, user.role, now]);

	return { data: trips, error, refetch, isPartial: isOffline && data === undefined };
}

function listTripsSavedAfter(queryClient: QueryClient, epochMs: number): TripSummary[] {
	return queryClient
		.getQueriesData<Trip>({
			predicate: ({ queryKey, state }) => isTripDetailKey(queryKey) && state.dataUpdatedAt > epochMs,
		})
		.flatMap(([, trip]) => (trip ? [{ ...trip, attention: [] }] : []));
}
