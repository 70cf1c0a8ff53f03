import { setImmediate } from "node:timers/promises";
import type { Role } from "@crewlark/domain/users/user.schema";
import { sql } from "kysely";
import type { Queryable } from "../database/database";
import { prepareQuery } from "../database/prepared-statements";

interface ActiveSession {
	id: string;
	userId: string;
	role: Role;
	confirmedGeneration: number;
	lastUsedAt: Date;
}

/**
 * Returns a function that reads the session of an active user. The calls of one event loop iteration share a query.
 * That query starts after the last of them, so no call sees an earlier state.
 */
export function createSessionLoader(system: Queryable): (sessionId: string) => Promise<ActiveSession | undefined> {
	let pendingIds: string[] = [];
	let pendingBatch: Promise<Map<string, ActiveSession>> | undefined;

	async function loadBatch(): Promise<Map<string, ActiveSession>> {
		await setImmediate();
		const sessionIds = pendingIds;
		pendingIds = [];
		pendingBatch = undefined;
		// The subquery hides the array's length, which would otherwise make PostgreSQL plan every execution.
		const { rows } = await prepareQuery(sql<ActiveSession>`
			select sessions.id, sessions.user_id, users.role, sessions.confirmed_generation, sessions.last_used_at
			from private.sessions join users on users.id = sessions.user_id
			where sessions.id = any (array(select unnest(${sessionIds}::uuid[]))) and users.active`).execute(system);
		return new Map(rows.map((session) => [session.id, session]));
	}

	return async (sessionId) => {
		pendingIds.push(sessionId);
		pendingBatch ??= loadBatch();
		return (await pendingBatch).get(sessionId);
	};
}
