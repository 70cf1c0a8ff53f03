import { MINUTE_MS } from "@crewlark/domain/time/duration";
import { sql } from "kysely";
import type { ServerContext } from "../core/server-context";
import { createBatchLoader } from "../database/batch-loader";
import { createUnauthorizedError } from "../database/database";
import type { Caller } from "./caller";
import { createSessionLoader } from "./session-loader";
import { createAccessTokenVerifier, parseBearerToken } from "./tokens";

/** `last_used_at` is written at most this often, so that most reads write nothing. */
const LAST_USED_RESOLUTION_MS = MINUTE_MS;

/** The returned function reads the session on every call, so sign-out, deactivation and role changes apply immediately. */
export function createAuthenticator(
	context: ServerContext,
): (authorizationHeader: string | undefined) => Promise<Caller> {
	const { system } = context.database;
	const verifyAccessToken = createAccessTokenVerifier(context);
	const loadSession = createSessionLoader(system);
	const recordSessionUse = createBatchLoader(async (sessionIds) => {
		// SKIP LOCKED prevents a deadlock between two batches. A later request records a skipped session.
		const { rows } = await sql<{ id: string; lastUsedAt: Date }>`
			update private.sessions set last_used_at = ${context.clock.now()}
			where id = any (array(select id from private.sessions where id = any (${sessionIds}) for no key update skip locked))
			returning id, last_used_at`.execute(system);
		return new Map(rows.map(({ id, lastUsedAt }) => [id, lastUsedAt]));
	});

	return async (authorizationHeader) => {
		const claims = await verifyAccessToken(parseBearerToken(authorizationHeader));
		const session = claims && (await loadSession(claims.sessionId));
		if (!session) throw createUnauthorizedError();

		const now = context.clock.now();
		if (claims.generation > session.confirmedGeneration) {
			await system
				.updateTable("private.sessions")
				.set({ lastUsedAt: now, confirmedGeneration: sql`greatest(confirmed_generation, ${claims.generation})` })
				.where("id", "=", session.id)
				.execute();
		} else if (now.getTime() - session.lastUsedAt.getTime() >= LAST_USED_RESOLUTION_MS) {
			await recordSessionUse(session.id);
		}
		return { id: session.userId, role: session.role, sessionId: session.id };
	};
}
