import { z } from "zod";
import { createVerbatimTextSchema, idSchema, instantSchema } from "../api/common.schema";

export const MAX_MESSAGE_LENGTH = 2000;

/** Whitespace, zero-width characters and direction marks. */
const BLANK_TEXT_PATTERN = /^[\s\u200b-\u200f\u202a-\u202e\u2060-\u2069]*$/;

export function isBlankText(text: string): boolean {
	return BLANK_TEXT_PATTERN.test(text);
}

export const messageBodySchema = createVerbatimTextSchema(MAX_MESSAGE_LENGTH).refine(
	(body) => !isBlankText(body),
	"Type a message.",
);

export const messageInputSchema = z.object({ id: idSchema, threadId: idSchema, body: messageBodySchema });
export type MessageInput = z.infer<typeof messageInputSchema>;

export const messageSchema = z.object({
	id: idSchema,
	threadId: idSchema,
	/** 1-based position in the thread, in commit order and without gaps. */
	seq: z.int(),
	senderId: idSchema,
	senderName: z.string(),
	body: z.string(),
	sentAt: instantSchema,
	/** The first read by the other side: the contractor, or any admin. */
	readAt: instantSchema.nullable(),
});
export type Message = z.infer<typeof messageSchema>;

export interface MessageReadFrame {
	type: "message.read";
	data: { threadId: string; readerId: string; lastReadSeq: number };
}

export type MessageFrame = { type: "message.created"; data: Message } | MessageReadFrame;
