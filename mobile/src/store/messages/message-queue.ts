import { ApiError, type ErrorCode } from "@crewlark/domain/api/api-error";
import { SECOND_MS } from "@crewlark/domain/time/duration";
import { createStore } from "zustand/vanilla";
import type { QueuedMessage } from "../../model/queued-message.model";
import type { UserSession } from "../session/user-session";
import { sendMessageFrame } from "./send-message-frame";

/** At the maximum message length, a full queue still fits in one AsyncStorage entry on Android (2 MB). */
export const MAX_QUEUE_LENGTH = 200;
export const MIN_RETRY_DELAY_MS = SECOND_MS;
const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;
export const QUEUE_STORAGE_KEY = "messageQueue";
const TRANSIENT_ERROR_CODES: ErrorCode[] = ["unavailable", "rate_limited", "internal", "unauthorized"];

export class QueueFullError extends Error {
	override readonly name = "QueueFullError";

	constructor() {
		super(`${MAX_QUEUE_LENGTH} messages are already waiting. Send this one after they have gone.`);
	}
}

/** One user's unsent messages. Each is saved before it is sent, and is sent after the previous one's receipt. */
export class MessageQueue {
	/** Oldest first. */
	readonly store = createStore<QueuedMessage[]>(() => []);
	private readonly unsavedIds = new Set<string>();
	private restoration: Promise<void> | undefined;
	private lastWrite: Promise<unknown> = Promise.resolve();
	private isSending = false;
	private failureCount = 0;
	private retryTimer: ReturnType<typeof setTimeout> | undefined;

	constructor(private readonly session: Pick<UserSession, "api" | "realtime" | "storage">) {}

	/** Resolves once `input` is saved. On a rejection it is neither queued nor sent. */
	async addMessage(input: Omit<QueuedMessage, "refusalReason">): Promise<void> {
		await this.restoreMessages();
		if (this.store.getState().length >= MAX_QUEUE_LENGTH) throw new QueueFullError();
		this.unsavedIds.add(input.id);
		try {
			await this.saveMessages([...this.store.getState(), { ...input, refusalReason: null }]);
		} catch (error) {
			this.removeMessage(input.id);
			throw error;
		} finally {
			this.unsavedIds.delete(input.id);
			void this.sendPendingMessages();
		}
	}

	/** Makes a refused message pending again, at the end of the queue. */
	retryMessage(id: string): void {
		const message = this.store.getState().find((candidate) => candidate.id === id);
		if (!message) return;
		this.setMessages([...this.listOtherMessages(id), { ...message, refusalReason: null }]);
		void this.sendPendingMessages();
	}

	removeMessage(id: string): void {
		this.setMessages(this.listOtherMessages(id));
	}

	/** Sends until no message is pending or the socket disconnects. Call it at start-up and on each `ready` frame. */
	async sendPendingMessages(): Promise<void> {
		if (this.isSending) return;
		this.isSending = true;
		this.cancelRetry();
		try {
			await this.restoreMessages();
			for (let message = this.findNextMessage(); message; message = this.findNextMessage()) {
				await this.sendMessage(message);
				this.failureCount = 0;
			}
		} catch {
			if (this.session.realtime.isConnected()) this.scheduleRetry();
		} finally {
			this.isSending = false;
		}
	}

	cancelRetry(): void {
		clearTimeout(this.retryTimer);
	}

	private scheduleRetry(): void {
		const delayMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** this.failureCount, MAX_RETRY_DELAY_MS);
		this.failureCount += 1;
		this.retryTimer = setTimeout(() => void this.sendPendingMessages(), delayMs);
	}

	private findNextMessage(): QueuedMessage | undefined {
		const message = this.store.getState().find(({ refusalReason }) => refusalReason === null);
		return message && !this.unsavedIds.has(message.id) && this.session.realtime.isConnected() ? message : undefined;
	}

	/** Resolves once the message is stored or refused. Rejects on a transient failure. */
	private async sendMessage({ id, contractorId, threadId: knownThreadId, body }: QueuedMessage): Promise<void> {
		const { api, realtime } = this.session;
		try {
			const threadId = knownThreadId ?? (await api.findOrCreateThread({ body: { contractorId } })).id;
			await sendMessageFrame(realtime, { id, threadId, body });
			this.removeMessage(id);
		} catch (error) {
			if (!(error instanceof ApiError) || TRANSIENT_ERROR_CODES.includes(error.code)) throw error;
			this.setMessages(
				this.store
					.getState()
					.map((message) => (message.id === id ? { ...message, refusalReason: error.message } : message)),
			);
		}
	}

	private listOtherMessages(id: string): QueuedMessage[] {
		return this.store.getState().filter((message) => message.id !== id);
	}

	/** A failed read is repeated by the next call, so that no write replaces messages that were never restored. */
	private restoreMessages(): Promise<void> {
		this.restoration ??= this.session.storage.getItem(QUEUE_STORAGE_KEY).then(
			(json) => this.store.setState(JSON.parse(json ?? "[]") as QueuedMessage[], true),
			(error: unknown) => {
				this.restoration = undefined;
				throw error;
			},
		);
		return this.restoration;
	}

	/** Ignores a failed write: the next write saves the whole queue, and resending a stale entry is idempotent. */
	private setMessages(messages: QueuedMessage[]): void {
		this.saveMessages(messages).catch(() => undefined);
	}

	/** Updates `store` immediately. Writes run in call order. */
	private saveMessages(messages: QueuedMessage[]): Promise<void> {
		this.store.setState(messages, true);
		const write = this.lastWrite.then(() => this.session.storage.setItem(QUEUE_STORAGE_KEY, JSON.stringify(messages)));
		this.lastWrite = write.catch(() => undefined);
		return write;
	}
}
