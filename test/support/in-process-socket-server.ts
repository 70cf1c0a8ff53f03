import { EventEmitter } from "node:events";
import type { ClientFrame, ServerFrame } from "@crewlark/domain/realtime/frames";
import type { SocketConnector, SocketHandlers } from "@crewlark/mobile/src/services/socket.service";

/** Stands in for the WebSocket server. Emits `connection` (accessToken) and `frame` (frame, accessToken). */
export class InProcessSocketServer extends EventEmitter<{ connection: [string]; frame: [ClientFrame, string] }> {
	private readonly accessTokenByClient = new Map<SocketHandlers, string>();

	readonly openSocket: SocketConnector = (accessToken, handlers) => {
		this.accessTokenByClient.set(handlers, accessToken);
		void Promise.resolve().then(() => this.emit("connection", accessToken));
		return {
			send: (frame) => void Promise.resolve().then(() => this.emit("frame", frame, accessToken)),
			close: () => void this.accessTokenByClient.delete(handlers),
		};
	};

	sendFrame(frame: ServerFrame, isRecipient: (accessToken: string) => boolean = () => true): void {
		for (const [client, accessToken] of [...this.accessTokenByClient]) {
			if (isRecipient(accessToken)) client.onFrame(frame);
		}
	}

	closeConnections(): void {
		const clients = [...this.accessTokenByClient.keys()];
		this.accessTokenByClient.clear();
		clients.forEach((client) => client.onClose());
	}
}
