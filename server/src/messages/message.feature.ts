import { createForbiddenError } from "@crewlark/domain/api/api-error";
import { parseInput } from "@crewlark/domain/api/parse-input";
import { messageInputSchema } from "@crewlark/domain/messages/message.schema";
import type { Feature } from "../core/feature";
import { CreatedResult } from "../http/router";
import { forwardMessageEvents } from "./message-events";
import { buildMessageListQuery } from "./message.queries";
import { sendMessage } from "./send-message";
import { findOrCreateThread, markThreadRead } from "./thread.commands";
import { buildThreadListQuery, buildThreadQuery, UNREAD_COUNT_QUERY } from "./thread.queries";

export const registerMessages: Feature = ({ router, context }) => {
	const { clock, database, sockets } = context;

	router.addRoute("listThreads", ({ caller, query }) =>
		database.readJsonAsUser(caller.id, buildThreadListQuery(caller, query)),
	);

	router.addRoute("getThread", ({ caller, params }) => database.readJsonAsUser(caller.id, buildThreadQuery(params.id)));

	router.addRoute("countUnreadMessages", ({ caller }) => database.readJsonAsUser(caller.id, UNREAD_COUNT_QUERY));

	router.addRoute("listMessages", ({ caller, params, query }) =>
		database.readJsonAsUser(caller.id, buildMessageListQuery(params.id, query)),
	);

	router.addRoute("findOrCreateThread", async ({ caller, body }) => {
		const { threadId, isCreated } = await database.runAsUser(caller.id, (transaction) =>
			findOrCreateThread(transaction, caller, body.contractorId),
		);
		const thread = await database.readJsonAsUser(caller.id, buildThreadQuery(threadId));
		return thread && isCreated ? new CreatedResult(thread) : thread;
	});

	router.addRoute("markThreadRead", async ({ caller, params, body }) => {
		await database.runAsUser(caller.id, (transaction) =>
			markThreadRead(transaction, {
				threadId: params.id,
				messageId: body.messageId,
				readerId: caller.id,
				now: clock.now(),
			}),
		);
		return database.readJsonAsUser(caller.id, buildThreadQuery(params.id));
	});

	sockets.setFrameHandler("message.send", async ({ caller }, data) => {
		if (caller.role === "developer") throw createForbiddenError();
		const message = { ...parseInput(messageInputSchema, data), senderId: caller.id, sentAt: clock.now() };
		await database.runAsUser(caller.id, (transaction) => sendMessage(transaction, message));
	});

	forwardMessageEvents(context);
};
