import { isOpenAssignment } from "@crewlark/domain/assignments/assignment-state";
import type { Assignment } from "@crewlark/domain/assignments/assignment.schema";
import { formatDateRange, formatDateTimeWithZone } from "@crewlark/domain/time/time-format";
import { countOpenSeats, formatSeat } from "@crewlark/domain/trips/crew-fill";
import { computeTripSpan, resolveLegs } from "@crewlark/domain/trips/resolve-legs";
import { hasReached } from "@crewlark/domain/trips/trip-deadlines";
import type { TripInput } from "@crewlark/domain/trips/trip-input.schema";
import { deriveTripStatus } from "@crewlark/domain/trips/trip-status";
import type { Trip } from "@crewlark/domain/trips/trip.schema";
import type { CrewType } from "@crewlark/domain/users/user.schema";
import { skipAirportLookup } from "./trip-input.model";

export function describeCancellation(trip: Trip): string {
	const names = trip.assignments.filter(isOpenAssignment).map(({ userName }) => userName);
	if (names.length === 0) return "Nobody is assigned to it. A cancelled trip can’t be reopened.";
	const subject = names.length <= 2 ? names.join(" and ") : `All ${names.length} people`;
	return `${subject} will be withdrawn and notified at once, even during quiet hours. A cancelled trip can’t be reopened.`;
}

export function describeCompletion(trip: Trip, now: Date): string {
	const consequence = "A completed trip can’t be changed, and its crew are free for other trips.";
	if (hasReached(trip.endAt, now)) return consequence;
	return `Its last leg isn’t due to land until ${formatDateTimeWithZone(trip.endAt, trip.endTz)}. ${consequence}`;
}

/** The consequence of an `input` that would start or complete `trip` as soon as it is saved, or null. */
export function describeIrreversibleEdit(trip: Trip, input: TripInput, now: Date): string | null {
	const resolution = resolveLegs(input.legs, skipAirportLookup);
	if (!resolution.success) return null;
	const span = computeTripSpan(resolution.legs);
	const requirements = input.requirements.map((requirement) => ({
		...requirement,
		acceptedCount: trip.requirements.find(({ crewType }) => crewType === requirement.crewType)?.acceptedCount ?? 0,
	}));
	const status = deriveTripStatus(trip, now);
	const savedStatus = deriveTripStatus({ ...span, status, requirements }, now);
	if (savedStatus === status) return null;

	const dates = formatDateRange(span.startDate, span.endDate, { currentDate: trip.startDate });
	switch (savedStatus) {
		case "in_progress":
			return `${trip.code} (${dates}) would already have left, so saving marks it In progress. It then takes no new offers and can’t go back.`;
		case "completed":
			return `${trip.code} (${dates}) would already be over, so saving marks it Completed. A completed trip can’t be changed.`;
		default:
			return null;
	}
}

export function describeWithdrawal(trip: Trip, assignment: Assignment, now: Date): string {
	const { userName, userActive, state, crewType } = assignment;
	const personEffect = `${userName} will ${userActive ? "be notified and " : ""}no longer see ${trip.code}.`;
	if (state !== "accepted") return personEffect;
	switch (deriveTripStatus(trip, now)) {
		case "confirmed":
			return `${personEffect} The trip goes back to Published until the ${formatSeat(crewType)} is filled.`;
		case "in_progress":
			return `${personEffect} A trip under way takes no new offers, so cover its remaining legs with a new trip.`;
		default:
			return `${personEffect} The ${formatSeat(crewType)} opens again.`;
	}
}

/** What sending `offerCount` offers does besides offering, or null. */
export function describeOfferConsequence(
	trip: Trip,
	crewType: CrewType,
	offerCount: number,
	replacedAssignment?: Assignment,
): string | null {
	if (replacedAssignment) return `Sending removes ${replacedAssignment.userName} from this trip.`;
	const openSeatCount = countOpenSeats(trip.requirements, crewType);
	if (offerCount <= openSeatCount) return null;
	return openSeatCount === 1
		? "The first to accept gets the seat."
		: `The first ${openSeatCount} to accept get the seats.`;
}
