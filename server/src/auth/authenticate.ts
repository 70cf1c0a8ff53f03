import { MINUTE_MS } from "@crewlark/domain/time/duration";
import type { Role } from "@crewlark/domain/users/user.schema";
import { sql } from "kysely";
import type { ServerContext } from "../core/server-context";
import { createUnauthorizedError } from "../database/database";
import { prepareQuery } from "../database/prepared-statements";
import type { Caller } from "./caller";
import { parseBearerToken, verifyToken } from "./tokens";

/** `last_used_at` is written at most this often, so that most reads write nothing. */
const LAST_USED_RESOLUTION_MS = MINUTE_MS;

interface SessionRow {
	userId: string;
	role: Role;
	confirmedGeneration: number;
	lastUsedAt: Date;
}

/** Reads the session on every request, so sign-out, deactivation and role changes apply immediately. */
export async function authenticateRequest(
	context: ServerContext,
	authorizationHeader: string | undefined,
): Promise<Caller> {
	const claims = await verifyToken(context, parseBearerToken(authorizationHeader), "access");
	if (!claims) throw createUnauthorizedError();

	const { system } = context.database;
	const { rows } = await prepareQuery(sql<SessionRow>`
		select sessions.user_id, users.role, sessions.confirmed_generation, sessions.last_used_at
		from private.sessions join users on users.id = sessions.user_id
		where sessions.id = ${claims.sessionId} and users.active`).execute(system);
	const [session] = rows;
	if (!session) throw createUnauthorizedError();

	const now = context.clock.now();
	if (
		claims.generation > session.confirmedGeneration ||
		now.getTime() - session.lastUsedAt.getTime() >= LAST_USED_RESOLUTION_MS
	) {
		await system
			.updateTable("private.sessions")
			.set({ lastUsedAt: now, confirmedGeneration: sql`greatest(confirmed_generation, ${claims.generation})` })
			.where("id", "=", claims.sessionId)
			.execute();
	}
	return { id: session.userId, role: session.role, sessionId: claims.sessionId };
}
