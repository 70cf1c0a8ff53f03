import { DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE } from "@crewlark/domain/api/common.schema";
import type { ServerFrame } from "@crewlark/domain/realtime/frames";
import type { StoreApi } from "zustand/vanilla";
import {
	addMessages,
	applyMessageFrame,
	applyNewestPage,
	EMPTY_HISTORY,
	type HistoryByThreadId,
	type MessageHistory,
	selectSavedHistories,
} from "../../model/message-history.model";
import type { UserSession } from "../session/user-session";
import { createSavedStore } from "./saved-store";

/**
 * Merges fetched pages and live frames, in whichever order they arrive. It is saved apart from the query
 * cache, so that long threads cannot evict saved trips.
 */
export class MessageCache {
	readonly store: StoreApi<HistoryByThreadId>;

	constructor(private readonly session: Pick<UserSession, "api" | "storage">) {
		this.store = createSavedStore(session.storage, "messageHistory", selectSavedHistories);
	}

	applyFrame(frame: ServerFrame): void {
		if (frame.type !== "message.created" && frame.type !== "message.read") return;
		this.updateHistory(frame.data.threadId, (history) => applyMessageFrame(history, frame));
	}

	/** Fetches as many messages as are cached, so that a reader of older pages keeps their scroll position. */
	async fetchNewestMessages(threadId: string): Promise<void> {
		const limit = Math.min(Math.max(this.getHistory(threadId).messages.length, DEFAULT_PAGE_SIZE), MAX_PAGE_SIZE);
		const { items } = await this.session.api.listMessages({ params: { id: threadId }, query: { limit } });
		this.updateHistory(threadId, (history) => applyNewestPage(history, items));
	}

	async fetchOlderMessages(threadId: string): Promise<void> {
		const beforeSeq = this.getOldestSeq(threadId);
		const { items } = await this.session.api.listMessages({ params: { id: threadId }, query: { beforeSeq } });
		// A concurrent `fetchNewestMessages` changed the oldest message, so `items` could leave a gap.
		if (this.getOldestSeq(threadId) !== beforeSeq) return this.fetchOlderMessages(threadId);
		this.updateHistory(threadId, (history) => addMessages(history, items));
	}

	private getHistory(threadId: string): MessageHistory {
		return this.store.getState()[threadId] ?? EMPTY_HISTORY;
	}

	private getOldestSeq(threadId: string): number | undefined {
		return this.getHistory(threadId).messages.at(-1)?.seq;
	}

	private updateHistory(threadId: string, getNextHistory: (history: MessageHistory) => MessageHistory): void {
		const { [threadId]: history = EMPTY_HISTORY, ...otherHistories } = this.store.getState();
		this.store.setState({ [threadId]: getNextHistory(history), ...otherHistories }, true);
	}
}
