import type { Assignment } from "@crewlark/domain/assignments/assignment.schema";
import {
	checkDecline,
	type ContractorActions,
	getContractorActions,
} from "@crewlark/domain/assignments/contractor-actions";
import { getMyTripsSection, groupMyTrips, type MyTripsSection } from "@crewlark/domain/assignments/my-trips-sections";
import type { Instant } from "@crewlark/domain/time/local-time";
import { formatDateRange, formatDateTimeWithZone, formatTimeWithZone } from "@crewlark/domain/time/time-format";
import { formatSeat } from "@crewlark/domain/trips/crew-fill";
import { hasReached } from "@crewlark/domain/trips/trip-deadlines";
import { describeOverlap } from "@crewlark/domain/trips/trip-overlap";
import type { Trip } from "@crewlark/domain/trips/trip.schema";
import { CREW_TYPE_LABELS } from "@crewlark/domain/users/user.schema";
import { getDisplayStatus } from "./display-status.model";

const PAST_PREVIEW_COUNT = 3;
/** The cards that a small phone shows without scrolling. */
const INITIALLY_VISIBLE_CARD_COUNT = 2;

export interface ResponsePrompt {
	/** `offer` shows Decline and Accept, `declinable` shows Decline, and `locked` shows Message admin. */
	kind: "offer" | "declinable" | "locked";
	canAccept: boolean;
	/** "Seat filled" or "Overlaps trip X". */
	warning: string | null;
	/** States the decline deadline, or what would make accepting possible. */
	hint: string | null;
}

/** The sections of My Trips, with only the latest past trips. */
export function buildMyTripsSections(
	currentTrips: Trip[],
	pastTrips: Trip[],
	now: Instant,
): Record<MyTripsSection, Trip[]> {
	// The lists are fetched separately, so a trip that has just moved can be in both.
	const tripsById = new Map([...pastTrips, ...currentTrips].map((trip) => [trip.id, trip]));
	const sections = groupMyTrips([...tripsById.values()], now);
	return { ...sections, past: sections.past.slice(0, PAST_PREVIEW_COUNT) };
}

/** Counts the offers that need a response and the accepted trips whose change needs an acknowledgement. */
export function countTripsAwaitingAction(trips: Trip[], now: Instant): number {
	const { pending, upcoming } = groupMyTrips(trips, now);
	return pending.length + upcoming.filter(hasPendingChange).length;
}

/** The accepted trips with an unacknowledged change, or none when all of their cards show without scrolling. */
export function listTripsForChangeBanner(
	{ pending, upcoming }: Record<MyTripsSection, Trip[]>,
	noticeCount: number,
): Trip[] {
	const visibleCount = Math.max(0, INITIALLY_VISIBLE_CARD_COUNT - noticeCount - pending.length);
	return upcoming.slice(visibleCount).some(hasPendingChange) ? upcoming.filter(hasPendingChange) : [];
}

function hasPendingChange({ pendingChange }: Trip): boolean {
	return Boolean(pendingChange);
}

/** A connection that drops between two requests can leave the saved detail older than the list. */
export function selectNewerTrip(detail: Trip | undefined, listedTrip: Trip | undefined): Trip | undefined {
	return !detail || (listedTrip && listedTrip.version > detail.version) ? listedTrip : detail;
}

/** "Mon 10 – Wed 12 May · Pilot · Departs 10:30 EDT" */
export function formatCardDescription(
	trip: Trip,
	{ crewType }: Assignment,
	{ now, today }: { now: Instant; today: string },
): string {
	const parts = [formatDateRange(trip.startDate, trip.endDate, { currentDate: today }), CREW_TYPE_LABELS[crewType]];
	if (getMyTripsSection(trip, now) !== "past") {
		const nextEvent = hasReached(trip.startAt, now)
			? `${hasReached(trip.endAt, now) ? "Ended" : "Ends"} ${formatTimeWithZone(trip.endAt, trip.endTz)}`
			: `Departs ${formatTimeWithZone(trip.startAt, trip.startTz)}`;
		parts.push(preventLineBreaks(nextEvent));
	}
	return parts.join(" · ");
}

/** "You accepted the pilot seat" */
export function describeOwnAssignment(trip: Trip, { state, crewType }: Assignment, now: Instant): string {
	const seat = preventLineBreaks(formatSeat(crewType));
	if (getDisplayStatus(trip, now) === "expired") return `The offer of the ${seat} has expired`;
	return state === "offered" ? `You’re offered the ${seat}` : `You ${state} the ${seat}`;
}

/** The contractor's own decline reason, or the rule that now prevents a decline. */
export function explainOwnAssignment(trip: Trip, assignment: Assignment, now: Instant): string | undefined {
	if (assignment.declineReason) return `“${assignment.declineReason}”`;
	const { isDeclineClosed } = getContractorActions(trip, assignment, now);
	return isDeclineClosed ? checkDecline(trip, assignment, now)?.message : undefined;
}

/** Returns null for a past trip, which takes no response. */
export function getResponsePrompt(trip: Trip, assignment: Assignment, now: Instant): ResponsePrompt | null {
	if (getMyTripsSection(trip, now) === "past") return null;

	const actions = getContractorActions(trip, assignment, now);
	const { canAccept, acceptViolation } = actions;
	const deadline = formatDateTimeWithZone(actions.declineDeadline, trip.startTz);
	if (assignment.state === "offered") {
		return {
			kind: "offer",
			canAccept,
			warning: acceptViolation?.message ?? null,
			hint: getOfferHint(actions, deadline),
		};
	}

	const warning = assignment.overlappingTrips.length > 0 ? describeOverlap(assignment.overlappingTrips) : null;
	if (actions.canDecline) return { kind: "declinable", canAccept, warning, hint: `Declining closes ${deadline}` };
	const hint = hasReached(trip.startAt, now) ? "A delay or a problem?" : "Declining has closed.\nCan’t make this trip?";
	return { kind: "locked", canAccept, warning, hint };
}

function getOfferHint({ acceptViolation, isAcceptFinal }: ContractorActions, deadline: string): string | null {
	if (acceptViolation?.code === "seat_filled") return "You can accept if the seat reopens";
	if (acceptViolation?.code === "overlap") return "You can’t accept while the trips overlap";
	if (acceptViolation) return null;
	return isAcceptFinal ? "Accepting is final this close to departure" : `Accepting becomes final ${deadline}`;
}

function preventLineBreaks(text: string): string {
	return text.replaceAll(" ", "\u00A0");
}
