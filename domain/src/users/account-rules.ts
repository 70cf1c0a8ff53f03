import { createValidationError } from "../api/api-error";
import type { Assignment } from "../assignments/assignment.schema";
import type { Instant } from "../time/local-time";
import type { RuleViolation } from "../trips/rule-violation";
import { isClosedStatus, isFutureTrip } from "../trips/trip-status";
import type { Trip } from "../trips/trip.schema";
import type { User } from "./user.schema";

type AccountValues = Pick<User, "email" | "name" | "phone" | "role" | "crewType">;

/** Returns the editable values of `user` after `update`. Throws a 400 `ApiError` for a contractor without a crew type. */
export function applyUserUpdate(user: AccountValues, update: Partial<AccountValues>): AccountValues {
	const { email, name, phone, role, crewType } = { ...user, ...update };
	if (role === "contractor" && !crewType) throw createValidationError({ crewType: "Choose a crew type." });
	return { email, name, phone, role, crewType: role === "contractor" ? crewType : null };
}

/** Checks a change of role or crew type. */
export function checkPositionChange(
	user: User,
	{ role, crewType }: AccountValues,
	{ hasOpenAssignments, hasOtherActiveAdmin }: { hasOpenAssignments: boolean; hasOtherActiveAdmin: boolean },
): RuleViolation | null {
	const isRoleChanged = role !== user.role;
	if (crewType !== user.crewType && hasOpenAssignments) {
		const message = `${user.name} has open offers or accepted trips. Withdraw those first.`;
		return { code: "conflict", message, fields: { [isRoleChanged ? "role" : "crewType"]: message } };
	}
	if (isRoleChanged && !hasOtherActiveAdmin) {
		const message = "You are the only active admin. Make someone else an admin first.";
		return { code: "conflict", message, fields: { role: message } };
	}
	return null;
}

export function checkNotDeleted(user: User): RuleViolation | null {
	return user.deletedAt ? createTransitionViolation("This account has been deleted.") : null;
}

export function checkInvitationResend(user: User): RuleViolation | null {
	if (user.active) return null;
	return (
		checkNotDeleted(user) ?? createTransitionViolation("Reactivate this account before you invite the person again.")
	);
}

export function checkDeactivation(user: User, actorId: string): RuleViolation | null {
	return user.id === actorId
		? createTransitionViolation("You can’t deactivate your own account. Ask another admin.")
		: null;
}

export function checkDeletionCompletion(user: User, actorId: string): RuleViolation | null {
	if (!user.deletionRequestedAt) {
		return createTransitionViolation("This person has no open request to delete their account.");
	}
	return user.id === actorId
		? createTransitionViolation("You can’t delete your own account. Ask another admin.")
		: null;
}

/** Deactivation and deletion withdraw open offers and, with `includeAccepted`, accepted future trips. */
export function isWithdrawnOnAccountClosure(
	trip: Pick<Trip, "status" | "startAt">,
	{ state }: Pick<Assignment, "state">,
	{ includeAccepted, now }: { includeAccepted: boolean; now: Instant },
): boolean {
	if (state === "offered") return !isClosedStatus(trip.status);
	return state === "accepted" && includeAccepted && isFutureTrip(trip, now);
}

function createTransitionViolation(message: string): RuleViolation {
	return { code: "invalid_transition", message };
}
