import type { Api } from "@crewlark/domain/api/api";
import type { Trip } from "@crewlark/domain/trips/trip.schema";
import { type UseMutationResult, useQueryClient } from "@tanstack/react-query";
import { hasErrorCode } from "../../model/error.model";
import { isSubmissionSaved, type TripSubmission } from "../../model/trip-input.model";
import { useCommand } from "../queries/command.hooks";
import { queryKeys } from "../queries/query-keys";

const FIRST_VERSION = 1;

export type SaveTripCommand = UseMutationResult<Trip, Error, TripSubmission>;

/** Updates the trip `id` from `version`, or creates it when `version` is undefined. */
export function useSaveTrip(id: string, version: number | undefined): SaveTripCommand {
	const queryClient = useQueryClient();
	return useCommand({
		sendCommand: (api, submission: TripSubmission) =>
			version === undefined
				? createTrip(api, id, submission)
				: api.updateTrip({ params: { id }, body: { ...submission, version } }),
		findAppliedResult: (api, submission) => findSavedTrip(api, id, submission),
		getAffectedKeys: () => [queryKeys.trip(id), queryKeys.tripLists, queryKeys.aircraft],
		onSuccess: (trip) => queryClient.setQueryData(queryKeys.trip(trip.id), trip),
	});
}

/** A repeated `id` returns the trip of an earlier attempt whose response was lost. Later edits are then saved to it. */
async function createTrip(api: Api, id: string, submission: TripSubmission): Promise<Trip> {
	const trip = await api.createTrip({ body: { ...submission, id } });
	if (isSubmissionSaved(trip, submission)) return trip;
	return api.updateTrip({ params: { id }, body: { ...submission, version: FIRST_VERSION } });
}

async function findSavedTrip(api: Api, id: string, submission: TripSubmission): Promise<Trip | undefined> {
	try {
		const trip = await api.getTrip({ params: { id } });
		return isSubmissionSaved(trip, submission) ? trip : undefined;
	} catch (error) {
		if (hasErrorCode(error, "not_found")) return undefined;
		throw error;
	}
}

/** True when `latestTrip` is a later version than `baseTrip`, and not the result of `command` itself. */
export function hasConcurrentEdit(baseTrip: Trip, latestTrip: Trip, command: SaveTripCommand): boolean {
	// The event of a save can arrive before its response.
	const isOwnSave = command.isSuccess || (command.isPending && isSubmissionSaved(latestTrip, command.variables));
	return latestTrip.version > baseTrip.version && !isOwnSave;
}
