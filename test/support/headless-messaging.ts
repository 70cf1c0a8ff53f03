import { randomUUID } from "node:crypto";
import { Messaging } from "@crewlark/mobile/src/store/messages/messaging";
import { onTestFinished } from "vitest";
import { launchHeadlessApp } from "./headless-app";

/** A headless app with its message queue and cache running. */
export async function launchMessagingApp(...args: Parameters<typeof launchHeadlessApp>) {
	const app = await launchHeadlessApp(...args);
	const messaging = new Messaging(app.getSession());
	onTestFinished(messaging.start());
	return {
		...app,
		messaging,
		queueMessage: (contractor: { id: string }, body: string, threadId: string | null = null) =>
			messaging.queue.addMessage({ id: randomUUID(), contractorId: contractor.id, threadId, body }),
		listQueuedMessages: () => messaging.queue.store.getState(),
		/** Oldest first. */
		listCachedMessages: (threadId: string) => messaging.cache.store.getState()[threadId]?.messages.toReversed() ?? [],
	};
}
