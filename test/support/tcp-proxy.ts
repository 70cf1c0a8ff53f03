import { once } from "node:events";
import net from "node:net";

/** Forwards a free loopback port to the loopback server at `targetUrl`, and simulates network faults. */
export async function startTcpProxy(targetUrl: string) {
	const sockets = new Set<net.Socket>();
	let mode: "forward" | "refuse" | "dropAll" | "dropResponses" | "refuseWebSockets" = "forward";

	const server = net.createServer({ noDelay: true }, (client) => {
		if (mode === "refuse") return client.destroy();
		const upstream = net.connect({ host: "127.0.0.1", port: Number(new URL(targetUrl).port), noDelay: true });
		for (const [source, destination] of [
			[client, upstream],
			[upstream, client],
		]) {
			sockets.add(source);
			source.on("data", (chunk) => {
				if (mode === "refuseWebSockets" && /^upgrade: websocket/im.test(chunk.toString())) return client.destroy();
				const isDropped = mode === "dropAll" || (mode === "dropResponses" && source === upstream);
				if (!isDropped) destination.write(chunk);
			});
			source.on("error", () => destination.destroy());
			source.on("close", () => {
				sockets.delete(source);
				destination.end();
			});
		}
	});
	await once(server.listen(0, "127.0.0.1"), "listening");

	const closeConnections = () => sockets.forEach((socket) => socket.destroy());
	return {
		url: `http://127.0.0.1:${server.address().port}`,
		closeConnections,
		/**
		 * `refuse` closes every connection, and `refuseWebSockets` every one that asks for an upgrade. `dropAll` and
		 * `dropResponses` leave them open and discard data.
		 */
		setMode(nextMode: typeof mode) {
			// A stream from which data was discarded cannot be resumed.
			if (nextMode === "refuse" || nextMode === "refuseWebSockets" || mode !== "forward") closeConnections();
			mode = nextMode;
		},
		close() {
			closeConnections();
			server.close();
		},
	};
}
