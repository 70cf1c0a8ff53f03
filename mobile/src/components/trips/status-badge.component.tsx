import { ASSIGNMENT_STATE_LABELS, type AssignmentState } from "@crewlark/domain/assignments/assignment.schema";
import { TRIP_STATUS_LABELS, type TripStatus } from "@crewlark/domain/trips/trip.schema";
import { Badge } from "../badge.component";
import type { IconName } from "../icon.component";
import { useColors } from "../theme.hooks";

export const TRIP_STATUS_ICONS: Record<TripStatus, IconName> = {
	draft: "pencil",
	published: "megaphone",
	confirmed: "checkmark-circle",
	in_progress: "airplane",
	completed: "flag",
	cancelled: "close-circle",
};

export const ASSIGNMENT_STATE_ICONS: Record<AssignmentState, IconName> = {
	offered: "time",
	accepted: "checkmark",
	declined: "close-circle",
	withdrawn: "remove-circle",
};

export function TripStatusBadge({ status }: { status: TripStatus }) {
	return (
		<Badge label={TRIP_STATUS_LABELS[status]} icon={TRIP_STATUS_ICONS[status]} colors={useColors().trip[status]} />
	);
}

export function AssignmentStateBadge({ state }: { state: AssignmentState }) {
	return (
		<Badge
			label={ASSIGNMENT_STATE_LABELS[state]}
			icon={ASSIGNMENT_STATE_ICONS[state]}
			colors={useColors().assignment[state]}
		/>
	);
}
