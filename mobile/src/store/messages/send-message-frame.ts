import { ApiError } from "@crewlark/domain/api/api-error";
import type { MessageInput } from "@crewlark/domain/messages/message.schema";
import { NetworkError } from "../../services/api.service";
import { type RealtimeClient, RESPONSE_TIMEOUT_MS } from "../realtime/realtime-client";

/**
 * Sends `message` once and resolves on its receipt. Rejects with `ApiError` for an error frame, and with
 * `NetworkError` on a disconnect or a timeout, after which the server may still have stored the message.
 */
export function sendMessageFrame(realtime: RealtimeClient, message: MessageInput): Promise<void> {
	return new Promise((resolve, reject) => {
		if (!realtime.sendFrame({ type: "message.send", data: message })) throw new NetworkError();

		const timer = setTimeout(() => {
			settlePromise(new NetworkError());
			realtime.checkConnection();
		}, RESPONSE_TIMEOUT_MS);
		const subscriptions = [
			realtime.status.subscribe(() => settlePromise(new NetworkError())),
			realtime.onFrame(({ type, data }) => {
				if (type === "message.created" && data.id === message.id) settlePromise();
				if (type === "error" && data.id === message.id) settlePromise(new ApiError(data.code, data.message));
			}),
		];

		function settlePromise(error?: Error): void {
			clearTimeout(timer);
			subscriptions.forEach((unsubscribe) => unsubscribe());
			if (error) reject(error);
			else resolve();
		}
	});
}
