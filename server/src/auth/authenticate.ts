import { MINUTE_MS } from "@crewlark/domain/time/duration";
import { sql } from "kysely";
import type { ServerContext } from "../core/server-context";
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

	return async (authorizationHeader) => {
		const claims = await verifyAccessToken(parseBearerToken(authorizationHeader));
		const session = claims && (await loadSession(claims.sessionId));
		if (!session) throw createUnauthorizedError();

		const now = context.clock.now();
		if (
			claims.generation > session.confirmedGeneration ||
			now.getTime() - session.lastUsedAt.getTime() >= LAST_USED_RESOLUTION_MS
		) {
			await system
				.updateTable("private.sessions")
				.set({ lastUsedAt: now, confirmedGeneration: sql`greatest(confirmed_generation, ${claims.generation})` })
				.where("id", "=", session.id)
				.execute();
		}
		return { id: session.userId, role: session.role, sessionId: session.id };
	};
}
