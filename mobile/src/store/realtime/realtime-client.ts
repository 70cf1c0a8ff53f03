import type { ClientFrame, ServerFrame } from "@crewlark/domain/realtime/frames";
import { SECOND_MS } from "@crewlark/domain/time/duration";
import { createStore } from "zustand/vanilla";
import type { Unsubscribe } from "../../services/device.service";
import type { SocketConnection, SocketConnector } from "../../services/socket.service";

export const HEARTBEAT_INTERVAL_MS = 20 * SECOND_MS;
export const RESPONSE_TIMEOUT_MS = 8 * SECOND_MS;
export const MIN_RECONNECT_DELAY_MS = 500;
export const MAX_RECONNECT_DELAY_MS = 10 * SECOND_MS;

/** A connection that lasted this long resets the backoff. */
const STABLE_CONNECTION_MS = 2 * SECOND_MS;

export type ConnectionStatus = "stopped" | "connecting" | "connected" | "waiting";

interface RealtimeClientOptions {
	openSocket: SocketConnector;
	/** Called before each connection attempt. */
	getAccessToken: () => Promise<string>;
	/** Called when `getAccessToken` succeeded and the socket never became ready. */
	onHandshakeFailed?: () => void;
}

/** Keeps one socket open: detects a dead one by heartbeat, and reconnects with exponential backoff and jitter. */
export class RealtimeClient {
	readonly status = createStore<ConnectionStatus>(() => "stopped");
	private readonly listeners = new Set<(frame: ServerFrame) => void>();
	private socket: SocketConnection | undefined;
	/** The next reconnect, heartbeat or response timeout. Only one of them is pending at a time. */
	private timer: ReturnType<typeof setTimeout> | undefined;
	private attemptId = 0;
	private failureCount = 0;
	private connectedAtMs = 0;
	private lastFrameAtMs = 0;

	constructor(private readonly options: RealtimeClientOptions) {}

	start(): void {
		if (this.status.getState() === "stopped") void this.connect();
	}

	stop(): void {
		this.closeSocket();
		this.status.setState("stopped");
	}

	isConnected(): boolean {
		return this.status.getState() === "connected";
	}

	/** Differs for each connection. Null while the socket is not connected. */
	getConnectionId(): number | null {
		return this.isConnected() ? this.attemptId : null;
	}

	onFrame(listener: (frame: ServerFrame) => void): Unsubscribe {
		this.listeners.add(listener);
		return () => void this.listeners.delete(listener);
	}

	/** Returns false, and discards `frame`, when the socket is not connected. */
	sendFrame(frame: ClientFrame): boolean {
		if (!this.isConnected()) return false;
		this.socket?.send(frame);
		return true;
	}

	/** Pings an open socket, or reconnects without waiting for the backoff. */
	checkConnection(): void {
		// Timers do not run while the app is suspended, so a socket can be overdue and still count as connected.
		const isOverdue = Date.now() - this.lastFrameAtMs > HEARTBEAT_INTERVAL_MS + RESPONSE_TIMEOUT_MS;
		if (this.isConnected() && !isOverdue) {
			this.startResponseTimeout();
			this.sendFrame({ type: "ping", data: {} });
		} else if (this.status.getState() !== "stopped") {
			this.failureCount = 0;
			void this.connect();
		}
	}

	/** Replaces a connected socket after the backoff delay. */
	dropConnection(): void {
		if (this.isConnected()) this.scheduleReconnect();
	}

	private async connect(): Promise<void> {
		this.closeSocket();
		const { attemptId } = this;
		this.status.setState("connecting");
		try {
			const accessToken = await this.options.getAccessToken();
			if (attemptId !== this.attemptId) return;
			this.startResponseTimeout();
			this.socket = this.options.openSocket(accessToken, {
				onFrame: (frame) => this.handleFrame(frame),
				onClose: () => this.scheduleReconnect(),
			});
		} catch {
			if (attemptId === this.attemptId) this.scheduleReconnect();
		}
	}

	private handleFrame(frame: ServerFrame): void {
		this.lastFrameAtMs = Date.now();
		if (frame.type === "ready" && !this.isConnected()) {
			this.connectedAtMs = Date.now();
			this.status.setState("connected");
		}
		if (this.isConnected()) this.setTimer(() => this.checkConnection(), HEARTBEAT_INTERVAL_MS);
		for (const listener of [...this.listeners]) listener(frame);
	}

	private scheduleReconnect(): void {
		const hasHandshakeFailed = this.socket !== undefined && !this.isConnected();
		if (this.isConnected() && Date.now() - this.connectedAtMs >= STABLE_CONNECTION_MS) this.failureCount = 0;
		this.closeSocket();
		const maxDelayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** this.failureCount, MAX_RECONNECT_DELAY_MS);
		this.failureCount += 1;
		this.setTimer(() => void this.connect(), (maxDelayMs * (1 + Math.random())) / 2);
		this.status.setState("waiting");
		if (hasHandshakeFailed) this.options.onHandshakeFailed?.();
	}

	private closeSocket(): void {
		this.attemptId += 1;
		clearTimeout(this.timer);
		this.socket?.close();
		this.socket = undefined;
	}

	private startResponseTimeout(): void {
		this.setTimer(() => this.scheduleReconnect(), RESPONSE_TIMEOUT_MS);
	}

	private setTimer(callback: () => void, delayMs: number): void {
		clearTimeout(this.timer);
		this.timer = setTimeout(callback, delayMs);
	}
}
