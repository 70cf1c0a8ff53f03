import type { Instant } from "../time/local-time";
import { countOpenSeats, formatSeat } from "../trips/crew-fill";
import type { RuleViolation } from "../trips/rule-violation";
import { checkEdit, checkTripTakesOffers } from "../trips/trip-actions";
import { deriveTripStatus, type TripState } from "../trips/trip-status";
import type { Trip } from "../trips/trip.schema";
import type { CrewType, User } from "../users/user.schema";
import { isOpenAssignment } from "./assignment-state";
import type { Assignment } from "./assignment.schema";

type SeatAssignment = Pick<Assignment, "state" | "crewType">;
export type Invitee = Pick<User, "id" | "name" | "active"> & { crewType: CrewType };

/** The actions that an admin may take on `assignment`. */
export function getAssignmentActions(
	trip: TripState,
	assignment: SeatAssignment,
	now: Instant,
): { canWithdraw: boolean; canReplace: boolean } {
	return { canWithdraw: !checkWithdraw(trip, assignment, now), canReplace: !checkReplace(trip, assignment, now) };
}

/** Checks that `trip` has an open seat of `crewType` that can be offered. */
export function checkSeatOffer(trip: TripState, crewType: CrewType, now: Instant): RuleViolation | null {
	const violation = checkTripTakesOffers(trip, now);
	if (violation) return violation;
	if (!trip.requirements.some((requirement) => requirement.crewType === crewType)) {
		return { code: "conflict", message: `This trip has no ${formatSeat(crewType)}.` };
	}
	if (countOpenSeats(trip.requirements, crewType) > 0) return null;
	return { code: "seat_filled", message: `Every ${formatSeat(crewType)} is filled.` };
}

/** Checks that `invitee` can receive an offer, in place of `replacedAssignment` if that is given. */
export function checkInvitee(
	trip: Pick<Trip, "assignments">,
	invitee: Invitee,
	replacedAssignment?: SeatAssignment,
): RuleViolation | null {
	if (!invitee.active) return { code: "conflict", message: `${invitee.name} is deactivated.` };
	if (trip.assignments.some((assignment) => assignment.userId === invitee.id && isOpenAssignment(assignment))) {
		return { code: "conflict", message: `${invitee.name} is already on this trip.` };
	}
	if (replacedAssignment && replacedAssignment.crewType !== invitee.crewType) {
		return { code: "conflict", message: `${invitee.name} can’t take a ${formatSeat(replacedAssignment.crewType)}.` };
	}
	return null;
}

export function checkWithdraw(trip: TripState, assignment: SeatAssignment, now: Instant): RuleViolation | null {
	if (isOpenAssignment(assignment)) return checkEdit(trip, now);
	return { code: "invalid_transition", message: `This assignment is already ${assignment.state}.` };
}

/** Replacing is allowed when the seat could be offered after `assignment` is withdrawn. */
export function checkReplace(trip: TripState, assignment: SeatAssignment, now: Instant): RuleViolation | null {
	const requirements = trip.requirements.map((requirement) =>
		assignment.state === "accepted" && requirement.crewType === assignment.crewType
			? { ...requirement, acceptedCount: requirement.acceptedCount - 1 }
			: requirement,
	);
	const tripAfterWithdrawal = { ...trip, status: deriveTripStatus(trip, now), requirements };
	return checkWithdraw(trip, assignment, now) ?? checkSeatOffer(tripAfterWithdrawal, assignment.crewType, now);
}

/** Lists the offers that "Release other offers" withdraws: those of crew types whose seats are all filled. */
export function listReleasableOffers(trip: TripState & Pick<Trip, "assignments">, now: Instant): Assignment[] {
	if (checkEdit(trip, now)) return [];
	return trip.assignments.filter(
		({ state, crewType }) => state === "offered" && countOpenSeats(trip.requirements, crewType) === 0,
	);
}
