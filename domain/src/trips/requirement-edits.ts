import type { Assignment } from "../assignments/assignment.schema";
import { formatSeat } from "./crew-fill";
import type { RuleViolation } from "./rule-violation";
import type { RequirementInput } from "./trip-input.schema";
import type { Requirement } from "./trip.schema";

/** Every trip except a draft needs at least one seat. */
export function checkHasSeat(requirements: RequirementInput[]): RuleViolation | null {
	if (requirements.length > 0) return null;
	const message = "A published trip needs at least one seat.";
	return { code: "invalid_input", message, fields: { requirements: message } };
}

/** Rejects an edit that leaves a crew type with fewer seats than acceptances. */
export function checkRequirementEdit(current: Requirement[], edited: RequirementInput[]): RuleViolation | null {
	for (const { crewType, acceptedCount } of current) {
		const index = edited.findIndex((requirement) => requirement.crewType === crewType);
		if ((edited[index]?.count ?? 0) < acceptedCount) {
			const people = acceptedCount === 1 ? "1 person has" : `${acceptedCount} people have`;
			const message = `${people} accepted a ${formatSeat(crewType)}. Remove someone from the trip first.`;
			const path = index === -1 ? "requirements" : `requirements.${index}.count`;
			return { code: "conflict", message, fields: { [path]: message } };
		}
	}
	return null;
}

/** Lists the offers that an edit withdraws because `edited` no longer has their crew type. */
export function listDroppedOffers(assignments: Assignment[], edited: RequirementInput[]): Assignment[] {
	const crewTypes = new Set(edited.map(({ crewType }) => crewType));
	return assignments.filter(({ state, crewType }) => state === "offered" && !crewTypes.has(crewType));
}
