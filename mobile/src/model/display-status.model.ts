import { ASSIGNMENT_STATE_LABELS, type AssignmentState } from "@crewlark/domain/assignments/assignment.schema";
import { haveOffersExpired } from "@crewlark/domain/assignments/contractor-actions";
import type { Instant } from "@crewlark/domain/time/local-time";
import { type Trip, TRIP_STATUS_LABELS, type TripStatus } from "@crewlark/domain/trips/trip.schema";

export type DisplayStatus = TripStatus | AssignmentState | "expired";

export const DISPLAY_STATUS_LABELS: Record<DisplayStatus, string> = {
	...TRIP_STATUS_LABELS,
	...ASSIGNMENT_STATE_LABELS,
	expired: "Expired",
};

/** A contractor sees their own assignment state until an accepted trip starts. Other roles see the trip's status. */
export function getDisplayStatus(
	trip: Pick<Trip, "status" | "endAt" | "assignmentState">,
	now: Instant,
): DisplayStatus {
	const { status, assignmentState } = trip;
	if (assignmentState === "offered" && haveOffersExpired(trip, now)) return "expired";
	if (assignmentState === "accepted" && (status === "in_progress" || status === "completed")) return status;
	return assignmentState ?? status;
}
