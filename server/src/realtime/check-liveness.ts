import type { WebSocket } from "ws";

const socketsAwaitingPong = new WeakSet<WebSocket>();

/** Terminates `socket` if it did not answer the previous call's ping. Otherwise sends a new ping. */
export function checkLiveness(socket: WebSocket): void {
	if (socketsAwaitingPong.has(socket)) {
		socket.terminate();
		return;
	}
	socketsAwaitingPong.add(socket);
	socket.once("pong", () => socketsAwaitingPong.delete(socket));
	socket.ping();
}
