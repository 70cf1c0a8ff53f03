import type { QueuedMessage } from "../../model/queued-message.model";
import type { KeyValueStorage } from "../../services/storage.service";
import { QUEUE_STORAGE_KEY } from "./message-queue";

const SIGNED_OUT_REASON = "You were signed out before this was sent.";

/**
 * Marks the saved queue of an ended session as refused. Its messages may be weeks old at the next sign-in, so their
 * author decides whether to send them. Resolves to the storage keys that hold messages, and their total count.
 */
export async function refuseSavedMessages(storage: KeyValueStorage): Promise<{ keys: string[]; messageCount: number }> {
	const queueKeys = (await storage.getAllKeys()).filter((key) => key.endsWith(`:${QUEUE_STORAGE_KEY}`));
	const keys: string[] = [];
	let messageCount = 0;
	for (const key of queueKeys) {
		const messages = JSON.parse((await storage.getItem(key)) ?? "[]") as QueuedMessage[];
		if (messages.length === 0) continue;
		for (const message of messages) message.refusalReason ??= SIGNED_OUT_REASON;
		await storage.setItem(key, JSON.stringify(messages));
		keys.push(key);
		messageCount += messages.length;
	}
	return { keys, messageCount };
}
