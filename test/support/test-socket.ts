import { once } from "node:events";
import { SOCKET_PATH } from "@crewlark/domain/realtime/frames";
import { WebSocket } from "ws";
import { waitUntil } from "./wait-until";

/** Opens a real WebSocket and resolves after its first `ready` frame, which it consumes. */
export async function openTestSocket(serverUrl: string, accessToken: string) {
	const socket = new WebSocket(serverUrl.replace("http", "ws") + SOCKET_PATH, {
		headers: { authorization: `Bearer ${accessToken}` },
	});
	const frames = [];
	socket.on("message", (payload) => frames.push(JSON.parse(payload.toString())));
	const closeCode = new Promise<number>((resolve) => socket.on("close", resolve));
	await once(socket, "open");
	// A transport error is followed by a close event, which `closeCode` reports.
	socket.on("error", () => undefined);

	/** Waits for the oldest matching frame, removes it from `frames` and resolves to its data. */
	async function takeFrame(type: string, isMatch: (data) => boolean = () => true) {
		const frame = await waitUntil(
			() => frames.find((candidate) => candidate.type === type && isMatch(candidate.data)),
			`a ${type} frame`,
		);
		frames.splice(frames.indexOf(frame), 1);
		return frame.data;
	}

	await takeFrame("ready");
	return {
		socket,
		frames,
		closeCode,
		takeFrame,
		sendFrame: (type: string, data: unknown = {}) => socket.send(JSON.stringify({ type, data })),
		close: () => socket.terminate(),
	};
}
