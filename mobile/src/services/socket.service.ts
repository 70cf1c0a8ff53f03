import type { ClientFrame, ServerFrame } from "@crewlark/domain/realtime/frames";

export interface SocketHandlers {
	onFrame: (frame: ServerFrame) => void;
	/** Also called when the handshake fails. */
	onClose: () => void;
}

export interface SocketConnection {
	send(frame: ClientFrame): void;
	/** No handler is called after `close`. */
	close(): void;
}

export type SocketConnector = (accessToken: string, handlers: SocketHandlers) => SocketConnection;
