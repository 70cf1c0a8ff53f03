import { ApiError, createForbiddenError, createValidationError } from "@crewlark/domain/api/api-error";
import { parseInput } from "@crewlark/domain/api/parse-input";
import { type Message, messageInputSchema, messageSchema } from "@crewlark/domain/messages/message.schema";
import { type Thread, THREAD_CLOSED_MESSAGE } from "@crewlark/domain/messages/thread.schema";
import {
	createNotFoundError,
	type FakeHandlers,
	type FakeState,
	type FakeTransaction,
	findRow,
	insertRow,
	listActiveUserIds,
	requireRow,
	sortByField,
	toPage,
} from "./fake-state";
import { markNoticesOpened, notifyUsers } from "./notices";
import { matchesUserSearch } from "./user.handlers";

export const messageHandlers: FakeHandlers = {
	getThread: (transaction, { params }) => requireThread(transaction, params.id),
	countUnreadMessages: (transaction) => ({
		count: listThreads(transaction).reduce((sum, { unreadCount }) => sum + unreadCount, 0),
	}),

	listThreads(transaction, { query }) {
		const isMatch = ({ contractorId }) => matchesUserSearch(requireRow(transaction.state.users, contractorId), query.q);
		return toPage(listThreads(transaction).filter(isMatch), query);
	},

	findOrCreateThread(transaction, { body }) {
		const { state, caller } = transaction;
		if (caller.role === "admin" && !body.contractorId)
			throw createValidationError({ contractorId: "Choose a contractor." });
		const { contractorId = caller.id } = body;
		if (caller.role !== "admin" && contractorId !== caller.id) throw createForbiddenError();

		const storedThread = listThreads(transaction).find((thread) => thread.contractorId === contractorId);
		if (storedThread) return storedThread;
		const thread = requireThread(transaction, insertRow(state.threads, { contractorId, lastReadSeqByUserId: {} }).id);
		if (!thread.canSend) throw createNotFoundError();
		sendThreadFrame(transaction, thread, { type: "thread.updated", data: { threadId: thread.id } });
		return thread;
	},

	listMessages(transaction, { params, query }) {
		const { state } = transaction;
		const rows = listMessageRows(state, requireThread(transaction, params.id)).filter(
			({ seq }) => seq < (query.beforeSeq ?? Infinity),
		);
		return toPage(rows.map((row) => toMessage(state, row)).reverse(), query);
	},

	markThreadRead(transaction, { params, body }) {
		const { state, caller, now } = transaction;
		const thread = requireThread(transaction, params.id);
		const lastReadSeq = requireRow(listMessageRows(state, thread), body.messageId).seq;
		const newlyReadRows = listUnreadRows(transaction, thread).filter(({ seq }) => seq <= lastReadSeq);
		if (newlyReadRows.length > 0) {
			thread.lastReadSeqByUserId[caller.id] = lastReadSeq;
			for (const row of newlyReadRows) row.readAt ??= now;
			markNoticesOpened(transaction, (notice) => notice.threadId === thread.id && notice.messageSeq <= lastReadSeq);
			sendThreadFrame(transaction, thread, {
				type: "message.read",
				data: { threadId: thread.id, readerId: caller.id, lastReadSeq },
			});
		}
		return requireThread(transaction, params.id);
	},
};

/** Handles a `message.send` frame. A resend only repeats the receipt. */
export function sendMessage(transaction: FakeTransaction, data: unknown): void {
	const { state, caller, now } = transaction;
	const input = parseInput(messageInputSchema, data);
	const thread = requireThread(transaction, input.threadId);
	const rows = listMessageRows(state, thread);
	const storedRow = findRow(rows, input.id);
	if (storedRow) {
		transaction.frames.push({
			frame: { type: "message.created", data: toMessage(state, storedRow) },
			userIds: [caller.id],
		});
		return;
	}
	if (!thread.canSend) throw new ApiError("conflict", THREAD_CLOSED_MESSAGE);

	const row = insertRow(state.messages, {
		...input,
		seq: rows.length + 1,
		senderId: caller.id,
		sentAt: now,
		readAt: null,
	});
	sendThreadFrame(transaction, thread, { type: "message.created", data: toMessage(state, row) });
	const recipientIds = caller.role === "admin" ? [thread.contractorId] : listActiveUserIds(state, ["admin"]);
	notifyUsers(transaction, recipientIds, {
		kind: "message",
		threadId: thread.id,
		messageSeq: row.seq,
		messageBody: row.body,
	});
}

function listThreads(transaction: FakeTransaction): Thread[] {
	const { state, caller } = transaction;
	const threads = state.threads
		.filter(({ contractorId }) => caller.role === "admin" || contractorId === caller.id)
		.map((thread) => {
			const contractor = requireRow(state.users, thread.contractorId);
			const lastRow = listMessageRows(state, thread).at(-1);
			return {
				...thread,
				contractorName: contractor.name,
				crewType: contractor.crewType,
				canSend: contractor.active && contractor.role === "contractor",
				lastMessage: lastRow ? toMessage(state, lastRow) : null,
				lastMessageAt: lastRow?.sentAt ?? null,
				unreadCount: listUnreadRows(transaction, thread).length,
			};
		});
	return sortByField(threads, "lastMessageAt").reverse();
}

function requireThread(transaction: FakeTransaction, threadId: string) {
	return requireRow(listThreads(transaction), threadId);
}

function listMessageRows(state: FakeState, thread: Thread) {
	return state.messages.filter(({ threadId }) => threadId === thread.id);
}

function listUnreadRows({ state, caller }: FakeTransaction, thread) {
	const isFromOtherSide = ({ senderId }) => (senderId === thread.contractorId) === (caller.role === "admin");
	return listMessageRows(state, thread).slice(thread.lastReadSeqByUserId[caller.id]).filter(isFromOtherSide);
}

function toMessage(state: FakeState, row): Message {
	return messageSchema.parse({ ...row, senderName: requireRow(state.users, row.senderId).name });
}

function sendThreadFrame({ state, frames }: FakeTransaction, thread: Thread, frame): void {
	frames.push({ frame, userIds: [thread.contractorId, ...listActiveUserIds(state, ["admin"])] });
}
