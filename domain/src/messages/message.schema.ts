import { z } from "zod";
import { createVerbatimTextSchema, idSchema, instantSchema } from "../api/common.schema";

export const MAX_MESSAGE_LENGTH = 2000;

export const messageInputSchema = z.object({
	id: idSchema,
	threadId: idSchema,
	body: createVerbatimTextSchema(MAX_MESSAGE_LENGTH).refine((body) => body.trim() !== "", "Type a message."),
});
export type MessageInput = z.infer<typeof messageInputSchema>;

export const messageSchema = z.object({
	id: idSchema,
	threadId: idSchema,
	senderId: idSchema,
	senderName: z.string(),
	body: z.string(),
	sentAt: instantSchema,
	readAt: instantSchema.nullable(),
});
export type Message = z.infer<typeof messageSchema>;

export type MessageFrame =
	{ type: "message.created"; data: Message } | { type: "message.read"; data: { threadId: string; readerId: string } };
