import type { MessageFrame, MessageReadFrame } from "@crewlark/domain/messages/message.schema";
import type { ServerContext } from "../core/server-context";
import type { Queryable } from "../database/database";
import { notifyChannel } from "../database/database-listener";
import type { Audience } from "../realtime/publish-events";
import { buildMessageQuery } from "./message.queries";

const MESSAGE_CHANNEL = "crewlark_message";

/** A body can exceed the NOTIFY payload limit, so a new message is published by id. */
type MessageEvent = { type: "message.created"; messageId: string } | MessageReadFrame;

interface MessageNotification {
	event: MessageEvent;
	audience: Audience;
}

export function getThreadAudience(contractorId: string): Audience {
	return { roles: ["admin"], userIds: [contractorId] };
}

/** Sends `event` to the sockets of `audience` on every server process when `transaction` commits. */
export function publishMessageEvent(transaction: Queryable, event: MessageEvent, audience: Audience): Promise<void> {
	return notifyChannel(transaction, MESSAGE_CHANNEL, [{ event, audience } satisfies MessageNotification]);
}

/** Forwards published events to this process's sockets. Each user receives them in commit order. */
export function forwardMessageEvents({ database, listener, logger, sockets }: ServerContext): void {
	const queueByUserId = new Map<string, Promise<void>>();

	/** A thread's contractor may since have become a developer. */
	function listUserConnections(userId: string) {
		return sockets.listConnections({ userIds: [userId] }).filter(({ caller }) => caller.role !== "developer");
	}

	async function readFrame(userId: string, event: MessageEvent): Promise<MessageFrame | null> {
		if (event.type === "message.read") return event;
		const message = await database.readJsonAsUser(userId, buildMessageQuery(event.messageId));
		return message && { type: "message.created", data: message.parse() };
	}

	async function forwardEvent(userId: string, event: MessageEvent): Promise<void> {
		if (listUserConnections(userId).length === 0) return;
		try {
			const frame = await readFrame(userId, event);
			if (frame) sockets.sendFrame(listUserConnections(userId), frame);
		} catch (error) {
			// The client reconnects and refetches, so it does not miss the message.
			logger.warn(`forwarding ${event.type} failed: ${String(error)}`);
			for (const { socket } of listUserConnections(userId)) socket.terminate();
		}
	}

	async function enqueueEvent(userId: string, event: MessageEvent): Promise<void> {
		const queue = (queueByUserId.get(userId) ?? Promise.resolve()).then(() => forwardEvent(userId, event));
		queueByUserId.set(userId, queue);
		await queue;
		if (queueByUserId.get(userId) === queue) queueByUserId.delete(userId);
	}

	listener.subscribe<MessageNotification>(MESSAGE_CHANNEL, ({ event, audience }) => {
		const userIds = new Set(sockets.listConnections(audience).map(({ caller }) => caller.id));
		for (const userId of userIds) void enqueueEvent(userId, event);
	});
}
