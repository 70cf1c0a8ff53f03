import type { Trip } from "@crewlark/domain/trips/trip.schema";
import { useQueryClient } from "@tanstack/react-query";
import { useCommand } from "../queries/command.hooks";
import { queryKeys } from "../queries/query-keys";

const ROUTE_NAME_BY_STATUS = { published: "publishTrip", cancelled: "cancelTrip", completed: "completeTrip" } as const;

export function useSetTripStatus({ id, version }: Trip, status: keyof typeof ROUTE_NAME_BY_STATUS) {
	const queryClient = useQueryClient();
	return useCommand({
		sendCommand: (api) => api[ROUTE_NAME_BY_STATUS[status]]({ params: { id }, body: { version } }),
		async findAppliedResult(api) {
			const trip = await api.getTrip({ params: { id } });
			return trip.status === status ? trip : undefined;
		},
		onSuccess: (trip) => queryClient.setQueryData(queryKeys.trip(id), trip),
		getAffectedKeys: () => [queryKeys.trip(id), queryKeys.tripLists],
	});
}
