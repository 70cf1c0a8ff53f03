import type { Assignment } from "@crewlark/domain/assignments/assignment.schema";
import { countMinutesUntilReminder, getReminderKind } from "@crewlark/domain/notifications/reminder-rules";
import type { Trip } from "@crewlark/domain/trips/trip.schema";
import { Button } from "../../../components/button.component";
import { showErrorToast } from "../../../components/toast.component";
import { useClock } from "../../../store/clock.hooks";
import {
	type AssignmentReference,
	useAssignmentDelivery,
	useRemindAssignment,
} from "../../../store/notifications/delivery.hooks";
import { useIsOffline, useProfile } from "../../../store/session/session.hooks";
import { DeliveryText } from "./extra/delivery-text.component";

/** What became of the assignee's latest notice. For admins and developers. */
export function DeliveryStatusLine({ assignment }: { assignment: AssignmentReference }) {
	const latest = useAssignmentDelivery(assignment);
	if (!latest) return null;
	return <DeliveryText delivery={latest.delivery} prefix={latest.isReminder ? "Reminder · " : ""} />;
}

interface RemindButtonProps {
	trip: Pick<Trip, "status" | "endAt">;
	assignment: Assignment;
}

/** Renders nothing unless the viewer is an admin and an offer or a change awaits the assignee. */
export function RemindButton({ trip, assignment }: RemindButtonProps) {
	const { now } = useClock();
	const { role } = useProfile();
	const isOffline = useIsOffline();
	const nextReminderAt = useAssignmentDelivery(assignment)?.nextReminderAt ?? null;
	const remindAssignment = useRemindAssignment(assignment);
	if (role !== "admin" || !getReminderKind(assignment, trip, now)) return null;

	const remainingMinutes = countMinutesUntilReminder(nextReminderAt, now);
	const delayText = remainingMinutes > 0 ? ` in ${remainingMinutes} min` : "";
	return (
		<Button
			appearance="outline"
			size="small"
			icon="notifications-outline"
			label={`Remind${delayText}`}
			aria-label={`Remind ${assignment.userName}${delayText}`}
			disabled={isOffline || remainingMinutes > 0}
			loading={remindAssignment.isPending}
			onPress={() => remindAssignment.mutate(nextReminderAt, { onError: showErrorToast })}
		/>
	);
}
