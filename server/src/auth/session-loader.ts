import type { Role } from "@crewlark/domain/users/user.schema";
import { sql } from "kysely";
import { createBatchLoader } from "../database/batch-loader";
import type { Queryable } from "../database/database";

interface ActiveSession {
	id: string;
	userId: string;
	role: Role;
	confirmedGeneration: number;
	lastUsedAt: Date;
}

/** Returns a function that reads the session of an active user. */
export function createSessionLoader(system: Queryable): (sessionId: string) => Promise<ActiveSession | undefined> {
	return createBatchLoader(async (sessionIds) => {
		// The subquery hides the array's length, which would otherwise make PostgreSQL plan every execution.
		const { rows } = await sql<ActiveSession>`
			select sessions.id, sessions.user_id, users.role, sessions.confirmed_generation, sessions.last_used_at
			from private.sessions join users on users.id = sessions.user_id
			where sessions.id = any (array(select unnest(${sessionIds}::uuid[]))) and users.active`.execute(system);
		return new Map(rows.map((session) => [session.id, session]));
	});
}
