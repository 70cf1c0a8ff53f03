import { CREW_TYPE_LABELS, CREW_TYPES, type CrewType } from "../users/user.schema";
import type { Requirement } from "./trip.schema";

export function getFillTotals(requirements: Requirement[]): { acceptedCount: number; seatCount: number } {
	return {
		acceptedCount: requirements.reduce((sum, { acceptedCount }) => sum + acceptedCount, 0),
		seatCount: requirements.reduce((sum, { count }) => sum + count, 0),
	};
}

/** "2/3 accepted" */
export function formatFill(requirements: Requirement[]): string {
	const { acceptedCount, seatCount } = getFillTotals(requirements);
	return `${acceptedCount}/${seatCount} accepted`;
}

export function isFullyCrewed(requirements: Requirement[]): boolean {
	return requirements.length > 0 && requirements.every(({ count, acceptedCount }) => acceptedCount >= count);
}

/** Returns 0 for a `crewType` that the trip does not require. */
export function countOpenSeats(requirements: Requirement[], crewType: CrewType): number {
	const requirement = requirements.find((candidate) => candidate.crewType === crewType);
	return requirement ? requirement.count - requirement.acceptedCount : 0;
}

/** Orders items as `CREW_TYPES`. */
export function compareByCrewType(first: { crewType: CrewType }, second: { crewType: CrewType }): number {
	return CREW_TYPES.indexOf(first.crewType) - CREW_TYPES.indexOf(second.crewType);
}

/** "flight attendant seat" */
export function formatSeat(crewType: CrewType): string {
	return `${CREW_TYPE_LABELS[crewType].toLowerCase()} seat`;
}
