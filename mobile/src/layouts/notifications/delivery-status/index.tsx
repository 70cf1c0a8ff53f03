import type { Assignment } from "@crewlark/domain/assignments/assignment.schema";
import type { Trip } from "@crewlark/domain/trips/trip.schema";
import { memo } from "react";
import { Button } from "../../../components/button.component";
import { type AssignmentReference, useAssignmentDelivery } from "../../../store/notifications/delivery.hooks";
import { useIsOffline } from "../../../store/session/session.hooks";
import { DeliveryText } from "./extra/delivery-text.component";
import { useReminder } from "./extra/reminder.hooks";

/** What became of the assignee's latest notice. For admins and developers. */
export const DeliveryStatusLine = memo(function DeliveryStatusLine({
	assignment,
}: {
	assignment: AssignmentReference;
}) {
	const latest = useAssignmentDelivery(assignment);
	if (!latest) return null;
	return <DeliveryText delivery={latest.delivery} prefix={latest.isReminder ? "Reminder · " : ""} />;
});

interface RemindButtonProps {
	trip: Pick<Trip, "status" | "endAt">;
	assignment: Assignment;
}

export function RemindButton({ trip, assignment }: RemindButtonProps) {
	const isOffline = useIsOffline();
	const reminder = useReminder(trip, assignment);
	if (!reminder) return null;

	return (
		<Button
			appearance="outline"
			size="small"
			icon="notifications-outline"
			label={`Remind${reminder.delayText}`}
			aria-label={`Remind ${assignment.userName}${reminder.delayText}`}
			disabled={isOffline || reminder.isRateLimited}
			loading={reminder.isPending}
			onPress={() => reminder.sendReminder()}
		/>
	);
}
