import type { Api } from "@crewlark/domain/api/api";
import { isOpenAssignment } from "@crewlark/domain/assignments/assignment-state";
import type { Assignment } from "@crewlark/domain/assignments/assignment.schema";
import type { CrewType } from "@crewlark/domain/users/user.schema";
import { useDebouncedValue } from "../debounced-value.hooks";
import { useCommand } from "../queries/command.hooks";
import { usePagedQuery } from "../queries/paged-query.hooks";
import { queryKeys } from "../queries/query-keys";
import { useApi } from "../session/session.hooks";

export function useCandidates(tripId: string, crewType: CrewType, searchText: string) {
	const api = useApi();
	const filters = { crewType, q: useDebouncedValue(searchText.trim()) || undefined };
	return usePagedQuery({
		queryKey: [...queryKeys.candidates, tripId, filters],
		fetchPage: (cursor) => api.listCandidates({ params: { id: tripId }, query: { ...filters, cursor } }),
		isTransient: true,
	});
}

/** With `replacedAssignmentId`, the same transaction withdraws that assignment. */
export function useSendOffers(tripId: string, replacedAssignmentId?: string) {
	return useCrewingCommand<{ userIds: string[]; overrideOverlap: boolean }>(tripId, {
		sendCommand: (api, body) =>
			replacedAssignmentId
				? api.replaceAssignment({ params: { id: replacedAssignmentId }, body })
				: api.createOffers({ params: { id: tripId }, body }),
		isApplied: (openAssignments, { userIds }) =>
			userIds.every((userId) => openAssignments.some((assignment) => assignment.userId === userId)) &&
			openAssignments.every(({ id }) => id !== replacedAssignmentId),
	});
}

export function useWithdrawAssignment(assignment: Assignment) {
	return useCrewingCommand(assignment.tripId, {
		sendCommand: (api) => api.withdrawAssignment({ params: { id: assignment.id } }),
		isApplied: (openAssignments) => openAssignments.every(({ id }) => id !== assignment.id),
	});
}

/** The input lists the offers that the admin sees as releasable. */
export function useReleaseOffers(tripId: string) {
	return useCrewingCommand<Assignment[]>(tripId, {
		sendCommand: (api) => api.releaseOffers({ params: { id: tripId } }),
		isApplied: (openAssignments, offers) => offers.every((offer) => openAssignments.every(({ id }) => id !== offer.id)),
	});
}

interface CrewingCommandOptions<Input> {
	sendCommand: (api: Api, input: Input) => Promise<unknown>;
	/** Decides from the trip's offered and accepted assignments whether a command with a lost response was applied. */
	isApplied: (openAssignments: Assignment[], input: Input) => boolean;
}

function useCrewingCommand<Input = void>(tripId: string, { sendCommand, isApplied }: CrewingCommandOptions<Input>) {
	return useCommand<Input>({
		sendCommand,
		async findAppliedResult(api, input) {
			const trip = await api.getTrip({ params: { id: tripId } });
			return isApplied(trip.assignments.filter(isOpenAssignment), input) ? trip : undefined;
		},
		getAffectedKeys: () => [queryKeys.trip(tripId), queryKeys.tripLists],
	});
}
