import type { Api } from "@crewlark/domain/api/api";
import type { Assignment, AssignmentState } from "@crewlark/domain/assignments/assignment.schema";
import { SECOND_MS } from "@crewlark/domain/time/duration";
import { useHasJustChanged } from "../debounced-value.hooks";
import { useCommand } from "../queries/command.hooks";
import { queryKeys } from "../queries/query-keys";

const EDIT_GUARD_MS = SECOND_MS;

/** True just after an edit arrives, when a press would accept or acknowledge values that the user has not read. */
export function useIsEditUnread(tripVersion: number): boolean {
	return useHasJustChanged(tripVersion, EDIT_GUARD_MS);
}

/** The command's input is the trip version that the contractor saw. */
export function useAcceptOffer(assignment: Assignment, onSuccess?: (assignment: Assignment) => void) {
	return useCommand({
		sendCommand: (api, tripVersion: number) =>
			api.respondToAssignment({ params: { id: assignment.id }, body: { response: "accept", tripVersion } }),
		findAppliedResult: (api) => findAssignmentInState(api, assignment, "accepted"),
		getAffectedKeys: () => getTripKeys(assignment.tripId),
		onSuccess,
	});
}

export function useDeclineAssignment(assignment: Assignment, onSuccess?: (assignment: Assignment) => void) {
	return useCommand({
		sendCommand: (api, reason: string) =>
			api.respondToAssignment({ params: { id: assignment.id }, body: { response: "decline", reason: reason || null } }),
		findAppliedResult: (api) => findAssignmentInState(api, assignment, "declined"),
		getAffectedKeys: () => getTripKeys(assignment.tripId),
		onSuccess,
	});
}

/** The command's input is the trip version that the contractor saw, so a later change stays pending. */
export function useAcknowledgeChange(tripId: string) {
	return useCommand({
		sendCommand: (api, version: number) => api.acknowledgeTripChange({ params: { id: tripId }, body: { version } }),
		async findAppliedResult(api) {
			const trip = await api.getTrip({ params: { id: tripId } });
			return trip.pendingChange ? undefined : trip;
		},
		getAffectedKeys: () => getTripKeys(tripId),
	});
}

function getTripKeys(tripId: string) {
	return [queryKeys.trip(tripId), queryKeys.tripLists];
}

async function findAssignmentInState(api: Api, { id, tripId }: Assignment, state: AssignmentState) {
	const { assignments } = await api.getTrip({ params: { id: tripId } });
	return assignments.find((assignment) => assignment.id === id && assignment.state === state);
}
