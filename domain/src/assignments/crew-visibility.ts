import { compareByCrewType, countOpenSeats } from "../trips/crew-fill";
import type { Trip } from "../trips/trip.schema";
import type { CrewType } from "../users/user.schema";
import { isOpenAssignment } from "./assignment-state";
import type { CoCrewMember } from "./assignment.schema";

/** A trip with every assignment, as an admin reads it. */
type CrewedTrip = Pick<Trip, "status" | "requirements" | "assignments">;

/** The visibility rule that the database enforces for contractors. */
export function canContractorReadTrip(trip: CrewedTrip, contractorId: string): boolean {
	return (
		trip.status !== "draft" &&
		trip.assignments.some(({ userId, state }) => userId === contractorId && state !== "withdrawn")
	);
}

/** Computes `Trip.coCrew` for one contractor. Competing offers stay hidden, and someone who declined sees nobody. */
export function listCoCrew(trip: CrewedTrip, contractorId: string): CoCrewMember[] {
	const openAssignments = trip.assignments.filter(isOpenAssignment);
	if (!openAssignments.some(({ userId }) => userId === contractorId)) return [];

	const members: CoCrewMember[] = [];
	for (const { userId, userName, crewType, state } of openAssignments) {
		const isVisible = state === "accepted" || (state === "offered" && !hasCompetingOffers(trip, crewType));
		if (isVisible && userId !== contractorId) members.push({ name: userName, crewType, state });
	}
	return members.sort(compareByCrewType);
}

function hasCompetingOffers(trip: CrewedTrip, crewType: CrewType): boolean {
	const offers = trip.assignments.filter((offer) => offer.state === "offered" && offer.crewType === crewType);
	return offers.length > countOpenSeats(trip.requirements, crewType);
}
