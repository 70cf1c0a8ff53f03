import { ApiError } from "@crewlark/domain/api/api-error";
import type { MessageInput } from "@crewlark/domain/messages/message.schema";
import { THREAD_CLOSED_MESSAGE } from "@crewlark/domain/messages/thread.schema";
import type { Queryable } from "../database/database";
import { createMessageNotices } from "../notifications/create-notices";
import { getThreadAudience, publishMessageEvent } from "./message-events";
import { IS_ACTIVE_CONTRACTOR } from "./thread.queries";

type NewMessage = MessageInput & { senderId: string; sentAt: Date };

/** Stores and publishes `message`. A resend stores nothing and repeats the receipt to the sender. */
export async function sendMessage(transaction: Queryable, message: NewMessage): Promise<void> {
	const thread = await transaction
		.selectFrom("threads")
		.innerJoin("users", "users.id", "threads.contractorId")
		.select(["threads.contractorId", IS_ACTIVE_CONTRACTOR.as("canSend")])
		.where("threads.id", "=", message.threadId)
		.executeTakeFirst();
	if (!thread) throw new ApiError("not_found", "This conversation doesn’t exist or is not available to you.");

	const event = { type: "message.created", messageId: message.id } as const;
	const isInserted = thread.canSend && (await insertMessage(transaction, message));
	if (isInserted) {
		await createMessageNotices(transaction, message.id);
		await publishMessageEvent(transaction, event, getThreadAudience(thread.contractorId));
	} else if (await isResend(transaction, message)) {
		await publishMessageEvent(transaction, event, { userIds: [message.senderId] });
	} else if (thread.canSend) {
		throw new ApiError("conflict", "Another message already has this id. Send the text as a new message.");
	} else {
		throw new ApiError("conflict", THREAD_CLOSED_MESSAGE);
	}
}

/** Resolves to false when any message, readable or not, already has `message.id`. */
async function insertMessage(transaction: Queryable, message: NewMessage): Promise<boolean> {
	const { numInsertedOrUpdatedRows } = await transaction
		.insertInto("messages")
		.values(message)
		.onConflict((conflict) => conflict.column("id").doNothing())
		.executeTakeFirstOrThrow();
	return numInsertedOrUpdatedRows === 1n;
}

async function isResend(transaction: Queryable, { id, threadId, senderId }: NewMessage): Promise<boolean> {
	const storedMessage = await transaction
		.selectFrom("messages")
		.select("id")
		.where((builder) => builder.and({ id, threadId, senderId }))
		.executeTakeFirst();
	return storedMessage !== undefined;
}
