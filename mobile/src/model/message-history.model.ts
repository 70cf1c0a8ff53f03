import { DEFAULT_PAGE_SIZE } from "@crewlark/domain/api/common.schema";
import type { Message, MessageFrame } from "@crewlark/domain/messages/message.schema";

export const MAX_SAVED_HISTORY_LENGTH = 200_000;

/** The part of a thread that this device has received. */
export interface MessageHistory {
	/** Newest first. Messages that arrived while the device was offline are missing until the next fetch. */
	messages: Message[];
	/** From `message.read` frames, which can arrive before the messages that they cover. */
	lastReadSeqByReaderId: Record<string, number>;
}

/** Keys are ordered from the most to the least recently updated thread. */
export type HistoryByThreadId = Record<string, MessageHistory>;

export const EMPTY_HISTORY: MessageHistory = { messages: [], lastReadSeqByReaderId: {} };

export function addMessages(history: MessageHistory, addedMessages: Message[]): MessageHistory {
	const messagesById = new Map(history.messages.map((message) => [message.id, message]));
	for (const message of addedMessages) {
		// A response can be older than the cached copy, and a read is never undone.
		messagesById.set(message.id, {
			...message,
			readAt: message.readAt ?? messagesById.get(message.id)?.readAt ?? null,
		});
	}
	return { ...history, messages: [...messagesById.values()].sort((first, second) => second.seq - first.seq) };
}

/**
 * Keeps the messages that arrived while `page` was being fetched. Discards those older than `page`, whose
 * sender names and read times may be stale.
 */
export function applyNewestPage(history: MessageHistory, page: Message[]): MessageHistory {
	const oldestSeq = page.at(-1)?.seq ?? 0;
	return addMessages({ ...history, messages: history.messages.filter(({ seq }) => seq >= oldestSeq) }, page);
}

export function applyMessageFrame(history: MessageHistory, frame: MessageFrame): MessageHistory {
	if (frame.type === "message.created") return addMessages(history, [frame.data]);
	const { readerId } = frame.data;
	const lastReadSeq = Math.max(frame.data.lastReadSeq, history.lastReadSeqByReaderId[readerId] ?? 0);
	return { ...history, lastReadSeqByReaderId: { ...history.lastReadSeqByReaderId, [readerId]: lastReadSeq } };
}

/** The newest page of as many recently updated threads as fit in `MAX_SAVED_HISTORY_LENGTH` characters of JSON. */
export function selectSavedHistories(histories: HistoryByThreadId): HistoryByThreadId {
	const savedHistories: HistoryByThreadId = {};
	let totalLength = 0;
	for (const [threadId, history] of Object.entries(histories)) {
		const savedHistory = { ...history, messages: history.messages.slice(0, DEFAULT_PAGE_SIZE) };
		totalLength += JSON.stringify({ [threadId]: savedHistory }).length;
		if (totalLength > MAX_SAVED_HISTORY_LENGTH) break;
		savedHistories[threadId] = savedHistory;
	}
	return savedHistories;
}
