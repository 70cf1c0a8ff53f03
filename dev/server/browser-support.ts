import cors from "@fastify/cors";
import type { FastifyInstance } from "fastify";

/** Lets the app's browser build call the server. A browser cannot set a header on a WebSocket, so it sends the access token as the subprotocol. */
export async function addBrowserSupport(app: FastifyInstance): Promise<void> {
	await app.register(cors, { origin: true, methods: ["GET", "POST", "PUT", "PATCH", "DELETE"], maxAge: 7200 });
	app.addHook("onRequest", (request, _reply, done) => {
		const accessToken = request.headers["sec-websocket-protocol"];
		if (accessToken) request.headers.authorization = `Bearer ${accessToken}`;
		done();
	});
}
