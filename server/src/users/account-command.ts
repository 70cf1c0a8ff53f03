import { createForbiddenError } from "@crewlark/domain/api/api-error";
import type { User } from "@crewlark/domain/users/user.schema";
import { sql } from "kysely";
import { lockUserTrips } from "../assignments/user-assignments";
import type { Caller } from "../auth/caller";
import type { ServerContext } from "../core/server-context";
import { createUnauthorizedError, type Queryable } from "../database/database";
import { requestSessionCheck } from "../realtime/publish-events";
import { selectUser } from "./user.queries";

/** One admin's command on one locked account. */
export interface AccountCommand {
	transaction: Queryable;
	actorId: string;
	/** The account before the command. */
	user: User;
	now: Date;
}

/** Serialises changes of accounts until `transaction` ends. Must precede every row lock. */
export async function lockAccounts(transaction: Queryable): Promise<void> {
	await sql`select pg_advisory_xact_lock(hashtext('crewlark accounts'))`.execute(transaction);
}

/**
 * Runs `applyCommand` and resolves to the resulting account, or to null when `params.id` is unknown.
 * The caller is checked again under the lock, so two admins cannot deactivate or demote each other.
 */
export function runAccountCommand(
	{ database, clock }: ServerContext,
	{ caller, params }: { caller: Caller; params: { id: string } },
	applyCommand: (command: AccountCommand) => Promise<void>,
): Promise<User | null> {
	return database.runAsUser(caller.id, async (transaction) => {
		await lockAccounts(transaction);
		const { user: actor } = await selectUser(transaction, caller.id).executeTakeFirstOrThrow();
		if (!actor.active) throw createUnauthorizedError();
		if (actor.role !== "admin") throw createForbiddenError();

		await lockUserTrips(transaction, params.id);
		const target = await selectUser(transaction, params.id).forNoKeyUpdate().executeTakeFirst();
		if (!target) return null;

		await applyCommand({ transaction, actorId: caller.id, user: target.user, now: clock.now() });
		return (await selectUser(transaction, params.id).executeTakeFirstOrThrow()).user;
	});
}

export async function endUserSessions(transaction: Queryable, userId: string): Promise<void> {
	await sql`select app.end_user_sessions(${userId})`.execute(transaction);
	await requestSessionCheck(transaction, userId);
}
