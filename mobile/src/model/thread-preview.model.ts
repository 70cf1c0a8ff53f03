import { isBlankText } from "@crewlark/domain/messages/message.schema";
import type { Thread } from "@crewlark/domain/messages/thread.schema";
import type { QueuedMessage } from "./queued-message.model";

export interface ThreadPreview {
	kind: "refused" | "pending" | "draft" | "stored";
	/** Precedes `text`: the state of unsent text, or the admin who wrote the last message. */
	label: string | null;
	text: string;
}

interface ThreadPreviewInput {
	thread: Thread;
	viewerId: string;
	draft: string;
	/** The queued messages of every thread. */
	queuedMessages: QueuedMessage[];
}

/** What a row of the thread list shows. A draft never hides an unread message. */
export function getThreadPreview({ thread, viewerId, draft, queuedMessages }: ThreadPreviewInput): ThreadPreview {
	const { contractorId, lastMessage, unreadCount, canSend } = thread;
	const unsentMessages = queuedMessages.filter((message) => message.contractorId === contractorId);
	const refusedMessage = unsentMessages.find(({ refusalReason }) => refusalReason !== null);
	const pendingMessage = unsentMessages.at(-1);

	if (refusedMessage) return createPreview("refused", "Not sent", refusedMessage.body);
	if (pendingMessage) return createPreview("pending", "Pending", pendingMessage.body);
	if (canSend && unreadCount === 0 && !isBlankText(draft)) return createPreview("draft", "Draft", draft);
	if (!lastMessage) return createPreview("stored", null, "No messages");
	if (lastMessage.senderId === contractorId) return createPreview("stored", null, lastMessage.body);
	return createPreview("stored", lastMessage.senderId === viewerId ? "You" : lastMessage.senderName, lastMessage.body);
}

function createPreview(kind: ThreadPreview["kind"], label: string | null, body: string): ThreadPreview {
	return { kind, label, text: body.replace(/\s+/g, " ").trim() };
}
