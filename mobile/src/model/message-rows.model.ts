import type { Message } from "@crewlark/domain/messages/message.schema";
import { toLocalDate } from "@crewlark/domain/time/local-time";
import { formatTime } from "@crewlark/domain/time/time-format";
import type { MessageHistory } from "./message-history.model";
import { formatDayDivider } from "./message-time.model";
import { formatCount } from "./plural.model";
import type { QueuedMessage } from "./queued-message.model";

export interface DividerRow {
	type: "divider";
	id: string;
	label: string;
}

export interface StoredMessageRow {
	type: "stored";
	id: string;
	body: string;
	senderId: string;
	senderName: string;
	/** `incoming` is from the other side of the thread. All admins are on one side. */
	status: "incoming" | "sent" | "read";
	/** "Dana Whitlock · 20:51" or "21:14 · Read" */
	caption: string;
	/** Consecutive messages with the same sender and caption form a group, which shows the caption once. */
	isLastInGroup: boolean;
}

export interface QueuedMessageRow extends QueuedMessage {
	type: "queued";
}

export type MessageRow = DividerRow | StoredMessageRow | QueuedMessageRow;

interface MessageRowsInput {
	history: MessageHistory;
	/** The queued messages of every thread. */
	queuedMessages: QueuedMessage[];
	contractorId: string;
	viewerId: string;
	timeZone: string;
	today: string;
}

const STATUS_LABELS = { incoming: null, sent: "Sent", read: "Read" };

/** The rows of a thread, oldest first. A message keeps its row id from pending to read. */
export function buildMessageRows(input: MessageRowsInput): MessageRow[] {
	const { history, timeZone, today } = input;
	const lastReadSeq = findLastReadSeq(input);
	const rows: MessageRow[] = [];
	let previousDate: string | undefined;
	let previousSeq: number | undefined;

	function addDayDivider(date: string): void {
		if (date !== previousDate) rows.push({ type: "divider", id: `day:${date}`, label: formatDayDivider(date, today) });
		previousDate = date;
	}

	for (const message of [...history.messages].reverse()) {
		const missingCount = previousSeq === undefined ? 0 : message.seq - previousSeq - 1;
		if (missingCount > 0) {
			rows.push({
				type: "divider",
				id: `gap:${message.seq}`,
				label: `${formatCount(missingCount, "message")} not loaded yet`,
			});
		}
		previousSeq = message.seq;
		addDayDivider(toLocalDate(message.sentAt, timeZone));

		const row = createStoredRow(message, lastReadSeq, input);
		const previousRow = rows.at(-1);
		if (
			previousRow?.type === "stored" &&
			previousRow.senderId === row.senderId &&
			previousRow.caption === row.caption
		) {
			previousRow.isLastInGroup = false;
		}
		rows.push(row);
	}

	for (const message of listUnstoredMessages(input)) {
		if (previousDate === undefined || previousDate < today) addDayDivider(today);
		rows.push({ type: "queued", ...message });
	}
	return rows;
}

function isOnViewerSide(userId: string, { contractorId, viewerId }: MessageRowsInput): boolean {
	return (userId === contractorId) === (viewerId === contractorId);
}

/** The other side has read every message up to the returned `seq`. */
function findLastReadSeq(input: MessageRowsInput): number {
	const { messages, lastReadSeqByReaderId } = input.history;
	const newestReadMessage = messages.find(({ senderId, readAt }) => readAt !== null && isOnViewerSide(senderId, input));
	const reportedSeqs = Object.entries(lastReadSeqByReaderId)
		.filter(([readerId]) => !isOnViewerSide(readerId, input))
		.map(([, seq]) => seq);
	return Math.max(newestReadMessage?.seq ?? 0, ...reportedSeqs);
}

function createStoredRow(message: Message, lastReadSeq: number, input: MessageRowsInput): StoredMessageRow {
	const { id, seq, body, senderId, senderName, sentAt } = message;
	const outgoingStatus = seq <= lastReadSeq ? "read" : "sent";
	const status = isOnViewerSide(senderId, input) ? outgoingStatus : "incoming";
	const caption = [senderId !== input.viewerId && senderName, formatTime(sentAt, input.timeZone), STATUS_LABELS[status]]
		.filter(Boolean)
		.join(" · ");
	return { type: "stored", id, body, senderId, senderName, status, caption, isLastInGroup: true };
}

/** After a lost receipt, a fetch can return a message that is still queued. */
function listUnstoredMessages({ history, queuedMessages, contractorId }: MessageRowsInput): QueuedMessage[] {
	const storedIds = new Set(history.messages.map(({ id }) => id));
	return queuedMessages.filter((message) => message.contractorId === contractorId && !storedIds.has(message.id));
}
