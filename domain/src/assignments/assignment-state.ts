import type { Assignment } from "./assignment.schema";

export function isOpenAssignment({ state }: Pick<Assignment, "state">): boolean {
	return state === "offered" || state === "accepted";
}

/** Returns the latest non-withdrawn assignment of a trip as its contractor reads it. */
export function findOwnAssignment(trip: { assignments: Assignment[] }): Assignment | undefined {
	return trip.assignments.filter(({ state }) => state !== "withdrawn").at(-1);
}
