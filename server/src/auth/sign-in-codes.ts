import { randomInt } from "node:crypto";
import { ApiError } from "@crewlark/domain/api/api-error";
import { SIGN_IN_CODE_LENGTH } from "@crewlark/domain/auth/auth.schema";
import { getLockoutMs, MAX_TRIES_PER_CODE, SIGN_IN_CODE_LIFETIME_MS } from "@crewlark/domain/auth/sign-in-rules";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@crewlark/domain/time/duration";
import { sql } from "kysely";
import type { ServerContext } from "../core/server-context";
import type { Queryable } from "../database/database";
import { wakeMailJobs } from "../mail/mail-outbox";
import { buildAddressHash, hashSignInCode } from "./keyed-hashes";

const ATTEMPT_RETENTION_MS = DAY_MS;

export function createInvalidCodeError(): ApiError {
	return new ApiError("invalid_code", "That code is wrong or has expired. Check it, or ask for a new one.");
}

/** Does not read `users`, so its result and its timing are the same for every address. */
export function requestSignInCode(context: ServerContext, email: string): Promise<void> {
	return context.database.system.transaction().execute(async (transaction) => {
		const { addressHash, requestTimes } = await lockAttempts(context, transaction, email);
		const now = context.clock.now();
		const recentRequestTimes = requestTimes.filter((time) => now.getTime() - time.getTime() < HOUR_MS);
		if (recentRequestTimes.length >= context.limits.codesPerAddressPerHour) return;

		await transaction
			.updateTable("private.signInAttempts")
			.set({ requestTimes: [...recentRequestTimes, now] })
			.where("addressHash", "=", addressHash)
			.execute();
		// An entry that is waiting for a retry would delay the new one.
		await transaction
			.deleteFrom("private.mailOutbox")
			.where("recipientKey", "=", addressHash)
			.where("attemptCount", ">", 0)
			.where("leasedUntil", "is", null)
			.execute();
		await transaction
			.insertInto("private.mailOutbox")
			.values({ kind: "sign_in_code", recipientKey: addressHash, createdAt: now, dueAt: now })
			.execute();
		await wakeMailJobs(transaction);
	});
}

/** Generates a code that replaces the previous one of `user`, and stores its hash. */
export async function issueSignInCode(
	{ database, settings, clock }: ServerContext,
	user: { id: string; email: string },
): Promise<string> {
	const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, "0");
	await database.system
		.updateTable("private.signInAttempts")
		.set({
			userId: user.id,
			codeHash: hashSignInCode(settings, user.email, code),
			codeExpiresAt: new Date(clock.now().getTime() + SIGN_IN_CODE_LIFETIME_MS),
			codeFailureCount: 0,
		})
		.where("addressHash", "=", buildAddressHash(settings, user.email))
		.execute();
	return code;
}

/**
 * Resolves to the id of the user for whom `code` was issued, and invalidates the code.
 * A wrong code resolves to null, because a rejection would roll back the failure count.
 */
export function redeemSignInCode(context: ServerContext, email: string, code: string): Promise<string | null> {
	return context.database.system.transaction().execute(async (transaction) => {
		const attempts = await lockAttempts(context, transaction, email);
		const now = context.clock.now();
		if (attempts.lockedUntil && attempts.lockedUntil > now) {
			throw createLockoutError(attempts.lockedUntil.getTime() - now.getTime());
		}

		const isValid =
			attempts.codeHash === hashSignInCode(context.settings, email, code) &&
			attempts.codeFailureCount < MAX_TRIES_PER_CODE &&
			attempts.codeExpiresAt !== null &&
			attempts.codeExpiresAt > now;
		const update = transaction.updateTable("private.signInAttempts").where("addressHash", "=", attempts.addressHash);
		if (isValid) {
			await update.set({ codeHash: null, codeExpiresAt: null, consecutiveFailureCount: 0 }).execute();
			return attempts.userId;
		}

		const consecutiveFailureCount = attempts.consecutiveFailureCount + 1;
		const lockoutMs = getLockoutMs(consecutiveFailureCount);
		await update
			.set({
				codeFailureCount: attempts.codeFailureCount + 1,
				consecutiveFailureCount,
				lockedUntil: lockoutMs > 0 ? new Date(now.getTime() + lockoutMs) : null,
			})
			.execute();
		return null;
	});
}

/** Stops counting the requests before `cutoff` against the hourly limit, unless `email` has been issued a code. */
export async function discardUnansweredCodeRequests(
	{ database, settings }: ServerContext,
	email: string,
	cutoff: Date,
): Promise<void> {
	await database.system
		.updateTable("private.signInAttempts")
		.set({ requestTimes: sql`array(select instant from unnest(request_times) as instant where instant >= ${cutoff})` })
		.where("addressHash", "=", buildAddressHash(settings, email))
		.where("userId", "is", null)
		.execute();
}

export async function pruneSignInAttempts({ database, clock }: ServerContext): Promise<void> {
	const now = clock.now();
	await database.system
		.deleteFrom("private.signInAttempts")
		.where("updatedAt", "<", new Date(now.getTime() - ATTEMPT_RETENTION_MS))
		.execute();
	await database.system
		.updateTable("private.signInAttempts")
		.set({ codeHash: null, codeExpiresAt: null })
		.where("codeExpiresAt", "<=", now)
		.execute();
}

/** Creates the row of `email` if it is missing, and locks it until `transaction` ends. */
function lockAttempts({ settings, clock }: ServerContext, transaction: Queryable, email: string) {
	const updatedAt = clock.now();
	return transaction
		.insertInto("private.signInAttempts")
		.values({ addressHash: buildAddressHash(settings, email), updatedAt })
		.onConflict((conflict) => conflict.column("addressHash").doUpdateSet({ updatedAt }))
		.returningAll()
		.executeTakeFirstOrThrow();
}

function createLockoutError(remainingMs: number): ApiError {
	const minuteCount = Math.ceil(remainingMs / MINUTE_MS);
	const duration = minuteCount === 1 ? "a minute" : `${minuteCount} minutes`;
	return new ApiError("rate_limited", `Too many wrong codes. Try again in ${duration}.`);
}
