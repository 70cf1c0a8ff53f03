import type { Assignment } from "@crewlark/domain/assignments/assignment.schema";
import { countMinutesUntilReminder, getReminderKind } from "@crewlark/domain/notifications/reminder-rules";
import type { Trip } from "@crewlark/domain/trips/trip.schema";
import { showErrorToast } from "../../../../components/toast.component";
import { useClock } from "../../../../store/clock.hooks";
import { useAssignmentDelivery, useRemindAssignment } from "../../../../store/notifications/delivery.hooks";
import { useProfile } from "../../../../store/session/session.hooks";

/** The state of a Remind control. Null unless the viewer is an admin and an offer or a change awaits the assignee. */
export function useReminder(trip: Pick<Trip, "status" | "endAt">, assignment: Assignment) {
	const { now } = useClock();
	const { role } = useProfile();
	const nextReminderAt = useAssignmentDelivery(assignment)?.nextReminderAt ?? null;
	const command = useRemindAssignment(assignment);
	if (role !== "admin" || !getReminderKind(assignment, trip, now)) return null;

	const remainingMinutes = countMinutesUntilReminder(nextReminderAt, now);
	return {
		delayText: remainingMinutes > 0 ? ` in ${remainingMinutes} min` : "",
		isRateLimited: remainingMinutes > 0,
		isPending: command.isPending,
		// The callbacks of `mutate` would not run after a menu that calls this has closed.
		sendReminder: (onSent?: () => void) => void command.mutateAsync(nextReminderAt).then(onSent, showErrorToast),
	};
}
