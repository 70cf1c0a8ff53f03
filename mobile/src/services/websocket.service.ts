import { type ServerFrame, SOCKET_PATH } from "@crewlark/domain/realtime/frames";
import type { SocketConnector } from "./socket.service";

export type WebSocketFactory = (url: string, accessToken: string) => WebSocket;

/** React Native's WebSocket takes request headers as a third argument. */
type NativeWebSocket = new (
	url: string,
	protocols: undefined,
	options: { headers: Record<string, string> },
) => WebSocket;

export const createBearerWebSocket: WebSocketFactory = (url, accessToken) =>
	new (WebSocket as NativeWebSocket)(url, undefined, { headers: { Authorization: `Bearer ${accessToken}` } });

export function createWebSocketConnector(serverUrl: string, createWebSocket: WebSocketFactory): SocketConnector {
	const socketUrl = serverUrl.replace(/^http/, "ws").replace(/\/+$/, "") + SOCKET_PATH;

	return (accessToken, { onFrame, onClose }) => {
		const socket = createWebSocket(socketUrl, accessToken);
		socket.onmessage = (event) => onFrame(JSON.parse(event.data as string) as ServerFrame);
		socket.onclose = () => onClose();
		// An error event is always followed by a close event.
		socket.onerror = () => undefined;
		return {
			send: (frame) => socket.send(JSON.stringify(frame)),
			close() {
				socket.onmessage = null;
				socket.onclose = null;
				socket.close();
			},
		};
	};
}
