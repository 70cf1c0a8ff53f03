import type { Trip } from "@crewlark/domain/trips/trip.schema";
import type { Colors, StatusColors } from "../../model/colors.model";
import { DISPLAY_STATUS_LABELS, type DisplayStatus, getDisplayStatus } from "../../model/display-status.model";
import { useClock } from "../../store/clock.hooks";
import { Badge } from "../badge.component";
import type { IconName } from "../icon.component";
import { useColors } from "../theme.hooks";
import { ASSIGNMENT_STATE_ICONS, TRIP_STATUS_ICONS } from "./status-badge.component";

export const DISPLAY_STATUS_ICONS: Record<DisplayStatus, IconName> = {
	...TRIP_STATUS_ICONS,
	...ASSIGNMENT_STATE_ICONS,
	expired: "hourglass",
};

export function getDisplayStatusColors(colors: Colors, status: DisplayStatus): StatusColors {
	return { ...colors.trip, ...colors.assignment, expired: colors.assignment.withdrawn }[status];
}

/** The contractor's own state on `trip`, or the trip's status for other roles. */
export function DisplayStatusBadge({ trip }: { trip: Pick<Trip, "status" | "endAt" | "assignmentState"> }) {
	const status = getDisplayStatus(trip, useClock().now);
	return (
		<Badge
			label={DISPLAY_STATUS_LABELS[status]}
			icon={DISPLAY_STATUS_ICONS[status]}
			colors={getDisplayStatusColors(useColors(), status)}
		/>
	);
}
