import type { Unsubscribe } from "../../services/device.service";
import type { UserSession } from "../session/user-session";
import { DraftStore } from "./draft-store";
import { MessageCache } from "./message-cache";
import { MessageQueue } from "./message-queue";
import { createRoleStorage } from "./role-storage";

/** The message state of one session. It does not depend on which screens are mounted. */
export class Messaging {
	readonly cache: MessageCache;
	readonly queue: MessageQueue;
	readonly drafts: DraftStore;
	/** One entry per screen, because two screens can show the same thread during a transition. */
	private readonly openThreads = new Set<{ threadId: string }>();

	constructor(private readonly session: Pick<UserSession, "api" | "realtime" | "storage" | "user">) {
		const { api, realtime } = session;
		const storage = createRoleStorage(session.storage, session.user.role);
		this.cache = new MessageCache({ api, storage });
		this.queue = new MessageQueue({ api, realtime, storage });
		this.drafts = new DraftStore(storage);
	}

	/** Applies server frames and sends queued messages until the returned function is called. */
	start(): Unsubscribe {
		// This listener runs before the queue handles a receipt, so a message is cached before it leaves the queue.
		const unsubscribe = this.session.realtime.onFrame((frame) => {
			this.cache.applyFrame(frame);
			if (frame.type === "ready") void this.queue.sendPendingMessages();
		});
		const unsubscribeFromCache = this.cache.store.subscribe(() => this.removeStoredRefusals());
		void this.queue.sendPendingMessages();
		return () => {
			unsubscribe();
			unsubscribeFromCache();
			this.queue.cancelRetry();
		};
	}

	registerOpenThread(threadId: string): Unsubscribe {
		const entry = { threadId };
		this.openThreads.add(entry);
		return () => void this.openThreads.delete(entry);
	}

	isThreadOpen(threadId: string): boolean {
		return [...this.openThreads].some((entry) => entry.threadId === threadId);
	}

	/** A message whose receipt was lost before the session ended is marked as refused although the server has it. */
	private removeStoredRefusals(): void {
		const histories = Object.values(this.cache.store.getState());
		for (const { id, refusalReason } of this.queue.store.getState()) {
			const isStored = histories.some(({ messages }) => messages.some((message) => message.id === id));
			if (refusalReason !== null && isStored) this.queue.removeMessage(id);
		}
	}
}
