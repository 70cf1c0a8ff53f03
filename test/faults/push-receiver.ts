import { once } from "node:events";
import { createServer } from "node:http";
import { json } from "node:stream/consumers";
import { fileURLToPath } from "node:url";

/** Starts the loopback endpoint of `http-push-gateway.js`, so that pushes outlive the process that sent them. */
export async function startPushReceiver() {
	const pushes = [];
	let mode: "accept" | "reject" | "hang" = "accept";

	const server = createServer(async (request, response) => {
		// A killed sender can abort its request.
		const push = await json(request).catch(() => null);
		if (!push || mode === "hang") return;
		if (mode === "accept") pushes.push({ ...push, receivedMs: performance.now() });
		response.writeHead(mode === "accept" ? 204 : 503).end();
	});
	await once(server.listen(0, "127.0.0.1"), "listening");

	return {
		pushes,
		environment: {
			PUSH_GATEWAY_MODULE: fileURLToPath(new URL("http-push-gateway.js", import.meta.url)),
			PUSH_RECEIVER_URL: `http://127.0.0.1:${server.address().port}`,
		},
		setMode(nextMode: typeof mode) {
			mode = nextMode;
		},
		close() {
			server.close().closeAllConnections();
		},
	};
}
