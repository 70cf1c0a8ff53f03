import { SESSION_IDLE_TIMEOUT_MS } from "@crewlark/domain/auth/sign-in-rules";
import type { User } from "@crewlark/domain/users/user.schema";
import { writeAuditEntries } from "../audit/write-audit-entries";
import type { ServerContext } from "../core/server-context";
import type { Queryable } from "../database/database";
import { requestSessionCheck } from "../realtime/publish-events";
import { recordUserChange } from "../users/record-user-change";
import { USER_JSON } from "../users/user.queries";
import type { TokenClaims } from "./tokens";

/** Resolves to null when the user has been deactivated, or no longer has the address `email`. */
export function createSession(
	{ database, clock }: ServerContext,
	userId: string,
	email: string,
): Promise<{ claims: TokenClaims; user: User } | null> {
	return database.system.transaction().execute(async (transaction) => {
		const now = clock.now();
		// The row lock orders this transaction against a deactivation, which deletes the user's sessions.
		const account = await transaction
			.updateTable("users")
			.set({ lastSignInAt: now })
			.where("id", "=", userId)
			.where("email", "=", email)
			.where("active", "=", true)
			.returning(USER_JSON.as("user"))
			.executeTakeFirst();
		if (!account) return null;

		const claims = await transaction
			.insertInto("private.sessions")
			.values({ userId, createdAt: now, lastUsedAt: now })
			.returning(["id as sessionId", "confirmedGeneration as generation"])
			.executeTakeFirstOrThrow();
		await recordUserChange(transaction, { action: "user.signed_in", actorId: userId, userId, at: now });
		return { claims, user: account.user };
	});
}

/**
 * Resolves to the claims that succeed those of a refresh token, or to null when the session has ended.
 * The previous token stays valid until its successor is used; any other reuse ends the session.
 */
export function rotateSession(
	{ database, clock }: ServerContext,
	{ sessionId, generation }: TokenClaims,
): Promise<TokenClaims | null> {
	return database.system.transaction().execute(async (transaction) => {
		const now = clock.now();
		const session = await transaction
			.selectFrom("private.sessions as sessions")
			.innerJoin("users", "users.id", "sessions.userId")
			.select(["sessions.userId", "sessions.confirmedGeneration"])
			.where("sessions.id", "=", sessionId)
			.where("sessions.lastUsedAt", ">=", getIdleCutoff(now))
			.where("users.active", "=", true)
			.forUpdate("sessions")
			.executeTakeFirst();
		if (!session) return null;

		if (generation < session.confirmedGeneration) {
			await deleteSession(transaction, sessionId);
			await writeAuditEntries(transaction, [{ action: "user.session_revoked", entityId: session.userId, at: now }]);
			return null;
		}
		await transaction
			.updateTable("private.sessions")
			.set({ confirmedGeneration: generation, lastUsedAt: now })
			.where("id", "=", sessionId)
			.execute();
		return { sessionId, generation: generation + 1 };
	});
}

/** Ending a session that has already ended succeeds. */
export function endSession({ database, clock }: ServerContext, sessionId: string): Promise<void> {
	return database.system.transaction().execute(async (transaction) => {
		const userId = await deleteSession(transaction, sessionId);
		if (!userId) return;
		await writeAuditEntries(transaction, [
			{ action: "user.signed_out", actorId: userId, entityId: userId, at: clock.now() },
		]);
	});
}

export async function pruneIdleSessions({ database, clock }: ServerContext): Promise<void> {
	await database.system.deleteFrom("private.sessions").where("lastUsedAt", "<", getIdleCutoff(clock.now())).execute();
}

/** The session's device token is deleted by cascade. Resolves to the id of the session's user. */
async function deleteSession(transaction: Queryable, sessionId: string): Promise<string | undefined> {
	const session = await transaction
		.deleteFrom("private.sessions")
		.where("id", "=", sessionId)
		.returning("userId")
		.executeTakeFirst();
	if (session) await requestSessionCheck(transaction, session.userId);
	return session?.userId;
}

function getIdleCutoff(now: Date): Date {
	return new Date(now.getTime() - SESSION_IDLE_TIMEOUT_MS);
}
