import type { Instant } from "../time/local-time";
import { countOpenSeats } from "../trips/crew-fill";
import type { RuleViolation } from "../trips/rule-violation";
import { checkEdit } from "../trips/trip-actions";
import { getDeclineDeadline, hasReached, isPastDeclineDeadline } from "../trips/trip-deadlines";
import { describeOverlap } from "../trips/trip-overlap";
import { isClosedStatus, isCurrentTrip, type TripState } from "../trips/trip-status";
import type { Trip } from "../trips/trip.schema";
import type { Assignment } from "./assignment.schema";

export const UNASSIGNED_MESSAGE = "This trip is no longer assigned to you";

type OwnAssignment = Pick<Assignment, "state" | "crewType" | "overlappingTrips">;

export interface ContractorActions {
	canAccept: boolean;
	/** Why an offer cannot be accepted: "Seat filled", "Overlaps trip X" and so on. Null for any other state. */
	acceptViolation: RuleViolation | null;
	/** The offer can be accepted, but the decline deadline has passed. */
	isAcceptFinal: boolean;
	canDecline: boolean;
	declineDeadline: Date;
	/** The trip is accepted and current, and the contractor must message an admin to leave it. */
	isDeclineClosed: boolean;
	/** The trip ended before the offer was answered. */
	isExpired: boolean;
}

/** The responses that the assignee may give to `assignment`. */
export function getContractorActions(trip: TripState, assignment: OwnAssignment, now: Instant): ContractorActions {
	const isOffer = assignment.state === "offered";
	const acceptViolation = checkAccept(trip, assignment, now);
	const declineViolation = checkDecline(trip, assignment, now);
	return {
		canAccept: !acceptViolation,
		acceptViolation: isOffer ? acceptViolation : null,
		isAcceptFinal: !acceptViolation && isPastDeclineDeadline(trip, now),
		canDecline: !declineViolation,
		declineDeadline: getDeclineDeadline(trip),
		isDeclineClosed: declineViolation?.code === "decline_closed" && isCurrentTrip(trip, now),
		isExpired: isOffer && haveOffersExpired(trip, now),
	};
}

export function haveOffersExpired(trip: Pick<Trip, "status" | "endAt">, now: Instant): boolean {
	return isClosedStatus(trip.status) || hasReached(trip.endAt, now);
}

export function checkAccept(trip: TripState, assignment: OwnAssignment, now: Instant): RuleViolation | null {
	if (assignment.state !== "offered") return createStateViolation(assignment);
	if (haveOffersExpired(trip, now)) return { code: "trip_not_open", message: "This offer has expired" };
	if (countOpenSeats(trip.requirements, assignment.crewType) === 0)
		return { code: "seat_filled", message: "Seat filled" };
	if (trip.status === "in_progress") return { code: "trip_not_open", message: "This trip is already under way" };
	if (assignment.overlappingTrips.length > 0) {
		return { code: "overlap", message: describeOverlap(assignment.overlappingTrips) };
	}
	return null;
}

export function checkDecline(trip: TripState, assignment: OwnAssignment, now: Instant): RuleViolation | null {
	if (assignment.state === "offered") return checkEdit(trip, now);
	if (assignment.state !== "accepted") return createStateViolation(assignment);
	if (!isPastDeclineDeadline(trip, now)) return checkEdit(trip, now);
	return {
		code: "decline_closed",
		message: "Declining closes 48 hours before departure. Message the admin if you can’t make this trip.",
	};
}

function createStateViolation({ state }: OwnAssignment): RuleViolation {
	return {
		code: "invalid_transition",
		message: state === "withdrawn" ? UNASSIGNED_MESSAGE : `You have already ${state} this trip`,
	};
}
