import type { Assignment } from "@crewlark/domain/assignments/assignment.schema";
import type { AssignmentDelivery } from "@crewlark/domain/notifications/delivery.schema";
import { useQuery } from "@tanstack/react-query";
import { useCommand } from "../queries/command.hooks";
import { queryKeys } from "../queries/query-keys";
import { useApi } from "../session/session.hooks";

export type AssignmentReference = Pick<Assignment, "id" | "tripId">;

/** The latest notice of the assignment. All assignments of a trip share one request. */
export function useAssignmentDelivery({ id, tripId }: AssignmentReference): AssignmentDelivery | undefined {
	const api = useApi();
	const { data } = useQuery({
		queryKey: queryKeys.deliveries(tripId),
		queryFn: () => api.listTripDeliveries({ params: { id: tripId } }),
		select: ({ items }) => items.find(({ assignmentId }) => assignmentId === id),
	});
	return data;
}

/** The command's input is the assignment's `nextReminderAt` before the reminder. */
export function useRemindAssignment({ id, tripId }: AssignmentReference) {
	return useCommand<string | null, AssignmentDelivery>({
		sendCommand: (api) => api.remindAssignment({ params: { id } }),
		async findAppliedResult(api, previousReminderAt) {
			const { items } = await api.listTripDeliveries({ params: { id: tripId } });
			return items.find(
				({ assignmentId, nextReminderAt }) => assignmentId === id && nextReminderAt !== previousReminderAt,
			);
		},
		getAffectedKeys: () => [queryKeys.trip(tripId)],
	});
}
