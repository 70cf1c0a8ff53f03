import { checkSeatOffer, listReleasableOffers } from "@crewlark/domain/assignments/assignment-actions";
import { isOpenAssignment } from "@crewlark/domain/assignments/assignment-state";
import type { Assignment } from "@crewlark/domain/assignments/assignment.schema";
import { compareByCrewType, countOpenSeats } from "@crewlark/domain/trips/crew-fill";
import { coverRemainingLegs } from "@crewlark/domain/trips/quick-entry";
import { hasReached } from "@crewlark/domain/trips/trip-deadlines";
import { describeOverlap } from "@crewlark/domain/trips/trip-overlap";
import { deriveTripStatus, isClosedStatus } from "@crewlark/domain/trips/trip-status";
import type { Trip } from "@crewlark/domain/trips/trip.schema";
import { CREW_TYPE_LABELS, type CrewType } from "@crewlark/domain/users/user.schema";

export interface Slot {
	key: string;
	crewType: CrewType;
	/** Null for a seat that nobody has accepted or been offered. */
	assignment: Assignment | null;
}

export interface CrewRoster {
	/** Per crew type: acceptances, then offers, then seats without an offer. */
	slots: Slot[];
	/** Offers whose seats other people have filled. */
	releasableOffers: Assignment[];
	/** Declined and withdrawn assignments, newest first. */
	closedAssignments: Assignment[];
}

export function buildCrewRoster(trip: Trip, now: Date): CrewRoster {
	const releasableOffers = listReleasableOffers(trip, now);
	const slots = [...trip.requirements].sort(compareByCrewType).flatMap(({ crewType, count }): Slot[] => {
		const assignments = trip.assignments.filter(
			(assignment) => assignment.crewType === crewType && !releasableOffers.includes(assignment),
		);
		const assignedSlots = [
			...assignments.filter(({ state }) => state === "accepted"),
			...assignments.filter(({ state }) => state === "offered"),
		].map((assignment) => ({ key: assignment.id, crewType, assignment }));
		const emptySlotCount = isClosedStatus(trip.status) ? 0 : Math.max(0, count - assignedSlots.length);
		const emptySlots = Array.from({ length: emptySlotCount }, (_, index) => ({
			key: `${crewType}-${index}`,
			crewType,
			assignment: null,
		}));
		return [...assignedSlots, ...emptySlots];
	});
	const closedAssignments = trip.assignments.filter((assignment) => !isOpenAssignment(assignment)).reverse();
	return { slots, releasableOffers, closedAssignments };
}

export interface AssignmentFlag {
	kind: "decline_reason" | "deactivated" | "overlap" | "inactive_offer" | "change_pending" | "change_seen";
	text: string;
}

/** The lines below a person's name. */
export function listAssignmentFlags(trip: Trip, assignment: Assignment, now: Date): AssignmentFlag[] {
	const { state, crewType, declineReason, userActive, overlappingTrips, acknowledgement } = assignment;
	if (!isOpenAssignment(assignment)) {
		return declineReason ? [{ kind: "decline_reason", text: `“${declineReason}”` }] : [];
	}
	if (state === "offered" && countOpenSeats(trip.requirements, crewType) === 0) {
		return [{ kind: "inactive_offer", text: "Seat filled" }];
	}
	if (state === "offered" && (hasReached(trip.endAt, now) || deriveTripStatus(trip, now) !== "published")) {
		return [{ kind: "inactive_offer", text: "Offer expired" }];
	}
	if (isClosedStatus(trip.status)) return [];

	const flags: AssignmentFlag[] = [];
	if (!userActive) flags.push({ kind: "deactivated", text: "Account deactivated" });
	if (overlappingTrips.length > 0) flags.push({ kind: "overlap", text: describeOverlap(overlappingTrips) });
	if (acknowledgement === "pending") flags.push({ kind: "change_pending", text: "Hasn’t seen latest change" });
	if (acknowledgement === "acknowledged") flags.push({ kind: "change_seen", text: "Seen latest change" });
	return flags;
}

export function listAssignableCrewTypes(trip: Trip, now: Date): CrewType[] {
	return [...trip.requirements]
		.sort(compareByCrewType)
		.map(({ crewType }) => crewType)
		.filter((crewType) => !checkSeatOffer(trip, crewType, now));
}

export function canCoverRemainingLegs(trip: Trip, now: Date): boolean {
	return deriveTripStatus(trip, now) === "in_progress" && coverRemainingLegs(trip, now) !== null;
}

/** "flight attendants" */
export function formatCrewTypePlural(crewType: CrewType): string {
	return `${CREW_TYPE_LABELS[crewType].toLowerCase()}s`;
}
