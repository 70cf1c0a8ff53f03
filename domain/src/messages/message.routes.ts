import { z } from "zod";
import { createPageSchema, idParamsSchema, idSchema, pageQuerySchema, searchTextSchema } from "../api/common.schema";
import type { RouteDefinition } from "../api/route-definition";
import { messageSchema } from "./message.schema";
import { threadSchema } from "./thread.schema";

const access = ["admin", "contractor"] as const;

/** Messages are sent over the WebSocket, as `message.send` frames. */
export const messageRoutes = {
	listThreads: {
		method: "GET",
		path: "/threads",
		summary: "List threads by latest message, with empty threads last",
		access,
		query: pageQuerySchema.extend({
			q: searchTextSchema.optional().describe("Part of the contractor's name, e-mail address or phone number."),
		}),
		response: createPageSchema(threadSchema),
	},
	findOrCreateThread: {
		method: "POST",
		path: "/threads",
		summary: "Get a contractor's thread, creating it if there is none",
		access,
		body: z.object({ contractorId: idSchema.optional().describe("A contractor may omit their own id.") }),
		response: threadSchema,
		createsIfMissing: true,
	},
	countUnreadMessages: {
		method: "GET",
		path: "/threads/unread-count",
		summary: "Count the caller's unread messages in all threads",
		access,
		response: z.object({ count: z.int() }),
	},
	getThread: {
		method: "GET",
		path: "/threads/:id",
		summary: "Get a thread",
		access,
		params: idParamsSchema,
		response: threadSchema,
	},
	listMessages: {
		method: "GET",
		path: "/threads/:id/messages",
		summary: "List a thread's messages, newest first",
		access,
		params: idParamsSchema,
		query: pageQuerySchema.extend({
			beforeSeq: z.coerce
				.number<number>()
				.pipe(z.int32().min(1))
				.optional()
				.describe("Only messages with a lower `seq`."),
		}),
		response: createPageSchema(messageSchema),
	},
	markThreadRead: {
		method: "POST",
		path: "/threads/:id/read",
		summary: "Record that the caller has read the thread up to and including `messageId`",
		access,
		params: idParamsSchema,
		body: z.object({ messageId: idSchema }),
		response: threadSchema,
	},
} as const satisfies Record<string, RouteDefinition>;
