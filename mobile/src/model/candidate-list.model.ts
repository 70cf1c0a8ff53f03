import type { Candidate } from "@crewlark/domain/assignments/assignment.schema";
import { formatDateRange } from "@crewlark/domain/time/time-format";
import type { TripReference } from "@crewlark/domain/trips/trip-reference.schema";

export interface CandidateGroup {
	id: string;
	title: string;
	candidates: Candidate[];
}

/** The last group holds the selected people whom `candidates` omits, so that nobody gets an offer unseen. */
export function groupCandidates(
	trip: TripReference,
	candidates: Candidate[],
	selectedCandidates: Candidate[],
): CandidateGroup[] {
	const undeclined = candidates.filter(({ hasDeclined }) => !hasDeclined);
	const listedIds = new Set(candidates.map(({ id }) => id));
	return [
		{
			id: "free",
			title: `Free ${formatDateRange(trip.startDate, trip.endDate, { showWeekday: false })}`,
			candidates: undeclined.filter(({ overlappingTrips }) => overlappingTrips.length === 0),
		},
		{
			id: "booked",
			title: "Already booked",
			candidates: undeclined.filter(({ overlappingTrips }) => overlappingTrips.length > 0),
		},
		{ id: "declined", title: "Declined this trip", candidates: candidates.filter(({ hasDeclined }) => hasDeclined) },
		{
			id: "selected",
			title: "Selected earlier",
			candidates: selectedCandidates.filter(({ id }) => !listedIds.has(id)),
		},
	].filter((group) => group.candidates.length > 0);
}

/** Describes the candidate's overlapping trip or offer, or else the trip that is nearest to `trip`. */
export function describeAvailability(
	{ overlappingTrips, offeredTrips, nearestTrip }: Pick<Candidate, "overlappingTrips" | "offeredTrips" | "nearestTrip">,
	trip: TripReference,
	today: string,
): string {
	const formatDates = (startDate: string, endDate = startDate) =>
		formatDateRange(startDate, endDate, { currentDate: today });
	if (overlappingTrips.length > 0) {
		return `Away ${overlappingTrips.map(({ startDate, endDate }) => formatDates(startDate, endDate)).join(" and ")}`;
	}
	if (offeredTrips.length > 0) return `Also offered ${offeredTrips.map(({ code }) => code).join(" and ")} then`;
	if (!nearestTrip) return "No other trips";
	if (nearestTrip.endDate < today) return `Last trip ended ${formatDates(nearestTrip.endDate)}`;

	const isBefore = nearestTrip.endDate <= trip.startDate;
	const isAfter = nearestTrip.startDate >= trip.endDate;
	if (isBefore && isAfter) return `Also on ${nearestTrip.code} that day`;
	return isBefore
		? `Back from ${nearestTrip.code}, ${formatDates(nearestTrip.endDate)}`
		: `Next trip ${formatDates(nearestTrip.startDate)}`;
}
