import type { Assignment } from "@crewlark/domain/assignments/assignment.schema";
import type { Trip } from "@crewlark/domain/trips/trip.schema";
import { ConfirmSheet } from "../../../../components/sheets/confirm-sheet.component";
import {
	describeCancellation,
	describeCompletion,
	describeWithdrawal,
} from "../../../../model/trip-confirmation.model";
import { useClock } from "../../../../store/clock.hooks";
import { useWithdrawAssignment } from "../../../../store/trips/crewing.hooks";
import { useSetTripStatus } from "../../../../store/trips/trip-status.hooks";

interface ConfirmationProps {
	trip: Trip;
	onClose: () => void;
}

export function CancelTripSheet({ trip, onClose }: ConfirmationProps) {
	const command = useSetTripStatus(trip, "cancelled");
	return (
		<ConfirmSheet
			destructive
			title={`Cancel ${trip.code}?`}
			message={describeCancellation(trip)}
			confirmLabel="Cancel trip"
			cancelLabel="Keep trip"
			command={command}
			onConfirm={() => command.mutate(undefined, { onSuccess: onClose })}
			onClose={onClose}
		/>
	);
}

export function CompleteTripSheet({ trip, onClose }: ConfirmationProps) {
	const { now } = useClock();
	const command = useSetTripStatus(trip, "completed");
	return (
		<ConfirmSheet
			title={`Complete ${trip.code}?`}
			message={describeCompletion(trip, now)}
			confirmLabel="Complete trip"
			cancelLabel="Keep open"
			command={command}
			onConfirm={() => command.mutate(undefined, { onSuccess: onClose })}
			onClose={onClose}
		/>
	);
}

export function WithdrawAssignmentSheet({ trip, assignment, onClose }: ConfirmationProps & { assignment: Assignment }) {
	const { now } = useClock();
	const command = useWithdrawAssignment(assignment);
	return (
		<ConfirmSheet
			destructive
			title={`Remove ${assignment.userName}?`}
			message={describeWithdrawal(trip, assignment, now)}
			confirmLabel="Remove"
			cancelLabel="Keep on trip"
			command={command}
			onConfirm={() => command.mutate(undefined, { onSuccess: onClose })}
			onClose={onClose}
		/>
	);
}
