import type { AuditAction } from "@crewlark/domain/audit/audit.schema";
import { writeAuditEntries } from "../audit/write-audit-entries";
import type { Queryable } from "../database/database";
import { type Audience, publishEvents } from "../realtime/publish-events";

export interface UserChange {
	action: Extract<AuditAction, `user.${string}`>;
	actorId: string | null;
	userId: string;
	at: Date;
}

/** Writes the audit entry, and publishes `user.updated` to admins, developers, the user and `extraAudience`. */
export async function recordUserChange(
	transaction: Queryable,
	{ action, actorId, userId, at }: UserChange,
	extraAudience: Audience = {},
): Promise<void> {
	const { roles = [], userIds = [] } = extraAudience;
	await writeAuditEntries(transaction, [{ action, actorId, entityId: userId, at }]);
	await publishEvents(transaction, [
		{
			event: { type: "user.updated", data: { userId } },
			audience: { roles: ["admin", "developer", ...roles], userIds: [userId, ...userIds] },
		},
	]);
}
