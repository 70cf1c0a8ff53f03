import type { Assignment } from "../assignments/assignment.schema";
import type { RuleViolation } from "./rule-violation";
import type { TripReference } from "./trip-reference.schema";
import { isClosedStatus } from "./trip-status";
import type { Trip } from "./trip.schema";

type TripInterval = Pick<Trip, "status" | "startAt" | "endAt">;

/** A person and their other accepted trips that overlap the trip at hand. */
export type CrewOverlap = Pick<Assignment, "userId" | "userName" | "overlappingTrips">;

/** Trips that only touch do not overlap, and a completed or cancelled trip overlaps nothing. */
export function doTripsOverlap(first: TripInterval, second: TripInterval): boolean {
	return (
		!isClosedStatus(first.status) &&
		!isClosedStatus(second.status) &&
		Date.parse(first.startAt) < Date.parse(second.endAt) &&
		Date.parse(second.startAt) < Date.parse(first.endAt)
	);
}

/** "Overlaps trip CL-1042" or "Overlaps trip CL-1042 and trip CL-1043" */
export function describeOverlap(overlappingTrips: TripReference[]): string {
	return `Overlaps ${formatTripCodes(overlappingTrips)}`;
}

/** Lists the overlaps of accepted crew that `after` has and `before` did not. */
export function listNewOverlaps(before: Pick<Trip, "assignments">, after: Pick<Trip, "assignments">): CrewOverlap[] {
	return after.assignments
		.filter(({ state }) => state === "accepted")
		.map(({ id, userId, userName, overlappingTrips }) => {
			const knownTrips = before.assignments.find((assignment) => assignment.id === id)?.overlappingTrips ?? [];
			const knownTripIds = new Set(knownTrips.map((trip) => trip.id));
			return { userId, userName, overlappingTrips: overlappingTrips.filter((trip) => !knownTripIds.has(trip.id)) };
		})
		.filter(({ overlappingTrips }) => overlappingTrips.length > 0);
}

/** The warning that an admin overrides to send an offer. */
export function checkOfferOverlaps(overlaps: CrewOverlap[]): RuleViolation | null {
	return checkOverlaps(overlaps, "You can still send the offer, but they can’t accept it while the trips overlap.");
}

/** The warning that an admin overrides to save an edit. */
export function checkEditOverlaps(overlaps: CrewOverlap[]): RuleViolation | null {
	return checkOverlaps(overlaps, "You can still save, and both trips will be flagged.");
}

function checkOverlaps(overlaps: CrewOverlap[], consequence: string): RuleViolation | null {
	const sentences = overlaps
		.filter(({ overlappingTrips }) => overlappingTrips.length > 0)
		.map(
			({ userName, overlappingTrips }) =>
				`${userName} has accepted ${formatTripCodes(overlappingTrips)} at the same time.`,
		);
	return sentences.length > 0 ? { code: "overlap_warning", message: [...sentences, consequence].join(" ") } : null;
}

function formatTripCodes(trips: TripReference[]): string {
	return trips.map(({ code }) => `trip ${code}`).join(" and ");
}
