import type { AuditAction } from "@crewlark/domain/audit/audit.schema";
import { type Role, ROLES, STAFF_ROLES } from "@crewlark/domain/users/user.schema";
import { publishUserTripEvents } from "../assignments/user-assignments";
import { writeAuditEntries } from "../audit/write-audit-entries";
import type { Queryable } from "../database/database";
import { publishEvents } from "../realtime/publish-events";

interface UserChange {
	action: Extract<AuditAction, `user.${string}`>;
	actorId: string | null;
	userId: string;
	at: Date;
}

/** Writes the audit entry, and publishes `user.updated` to the user, admins and developers. */
export async function recordUserChange(
	transaction: Queryable,
	{ action, actorId, userId, at }: UserChange,
): Promise<void> {
	await writeAuditEntries(transaction, [{ action, actorId, entityId: userId, at }]);
	await publishEvents(transaction, [
		{ event: { type: "user.updated", data: { userId } }, audience: { roles: STAFF_ROLES, userIds: [userId] } },
	]);
}

/** Also reaches the contractors who display the name: co-crew on trips, and all of them for the sender of admin messages. */
export async function recordProfileChange(transaction: Queryable, change: UserChange, userRole: Role): Promise<void> {
	const { userId } = change;
	const audience = { roles: userRole === "contractor" ? STAFF_ROLES : ROLES, userIds: [userId] };
	await recordUserChange(transaction, change);
	await publishEvents(transaction, [{ event: { type: "profile.updated", data: { userId } }, audience }]);
	await publishUserTripEvents(transaction, userId, change.at);
}
