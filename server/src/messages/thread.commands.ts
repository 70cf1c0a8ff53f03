import { ApiError, createForbiddenError, createValidationError } from "@crewlark/domain/api/api-error";
import { sql } from "kysely";
import type { Caller } from "../auth/caller";
import type { Queryable } from "../database/database";
import { markThreadNoticesOpened } from "../notifications/open-notices";
import { publishEvents } from "../realtime/publish-events";
import { getThreadAudience, publishMessageEvent } from "./message-events";
import { IS_ACTIVE_CONTRACTOR } from "./thread.queries";

/** `requestedContractorId` defaults to the calling contractor. */
export async function findOrCreateThread(
	transaction: Queryable,
	caller: Caller,
	requestedContractorId: string | undefined,
): Promise<{ threadId: string; isCreated: boolean }> {
	if (caller.role === "admin" && !requestedContractorId) {
		throw createValidationError({ contractorId: "Choose a contractor." });
	}
	const contractorId = requestedContractorId ?? caller.id;
	if (caller.role !== "admin" && contractorId !== caller.id) throw createForbiddenError();

	const createdThread = await transaction
		.insertInto("threads")
		.columns(["contractorId"])
		.expression(transaction.selectFrom("users").select("id").where("id", "=", contractorId).where(IS_ACTIVE_CONTRACTOR))
		.onConflict((conflict) => conflict.column("contractorId").doNothing())
		.returning("id")
		.executeTakeFirst();
	if (createdThread) {
		const event = { type: "thread.updated", data: { threadId: createdThread.id } } as const;
		await publishEvents(transaction, [{ event, audience: getThreadAudience(contractorId) }]);
		return { threadId: createdThread.id, isCreated: true };
	}

	const thread = await transaction
		.selectFrom("threads")
		.select("id")
		.where("contractorId", "=", contractorId)
		.executeTakeFirst();
	if (!thread) throw new ApiError("not_found", "Only an active contractor can be messaged.");
	return { threadId: thread.id, isCreated: false };
}

/** Messages after `messageId` stay unread. Repeating a read changes and publishes nothing. */
export async function markThreadRead(
	transaction: Queryable,
	{ threadId, messageId, readerId, now }: { threadId: string; messageId: string; readerId: string; now: Date },
): Promise<void> {
	const message = await transaction
		.selectFrom("messages")
		.innerJoin("threads", "threads.id", "messages.threadId")
		.select(["messages.seq", "threads.contractorId"])
		.where("messages.id", "=", messageId)
		.where("threads.id", "=", threadId)
		.executeTakeFirst();
	if (!message) throw new ApiError("not_found", "This message doesn’t exist or is not available to you.");

	const lastReadSeq = message.seq;
	const { rows } = await sql<{ hasChanged: boolean }>`
		select app.mark_thread_read(${threadId}, ${lastReadSeq}, ${now}) as has_changed`.execute(transaction);
	await markThreadNoticesOpened(transaction, { threadId, lastReadSeq, now });
	if (rows[0]?.hasChanged) {
		const event = { type: "message.read", data: { threadId, readerId, lastReadSeq } } as const;
		await publishMessageEvent(transaction, event, getThreadAudience(message.contractorId));
	}
}
