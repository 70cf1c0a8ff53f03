import { SOCKET_PATH } from "@crewlark/domain/realtime/frames";
import { ROLES } from "@crewlark/domain/users/user.schema";
import type { Feature } from "../core/feature";
import { registerSweepJob } from "../core/sweep-job";
import { checkLiveness } from "./check-liveness";
import { createSessionChecker } from "./check-sessions";
import { type AddressedEvent, CHANGE_CHANNEL, SESSION_CHANNEL } from "./publish-events";
import { receiveFrames } from "./receive-frames";
import type { Connection } from "./socket-registry";

export const registerRealtime: Feature = ({ app, router, context }) => {
	const { sockets, listener, limits, clock } = context;
	const closeInvalidConnections = createSessionChecker(context);

	/** A connection whose session cannot be checked is terminated; its client reconnects. */
	async function checkSessions(connections: Connection[]): Promise<void> {
		try {
			await closeInvalidConnections(connections);
		} catch {
			for (const { socket } of connections) socket.terminate();
		}
	}

	async function resynchronize(connections: Connection[]): Promise<void> {
		await checkSessions(connections);
		sockets.sendFrame(connections, { type: "ready", data: { serverTime: clock.now().toISOString() } });
	}

	listener.subscribe<AddressedEvent>(CHANGE_CHANNEL, ({ event, audience }) =>
		sockets.sendFrame(sockets.listConnections(audience), event),
	);
	listener.subscribe<string>(
		SESSION_CHANNEL,
		(userId) => void checkSessions(sockets.listConnections({ userIds: [userId] })),
	);
	listener.onReconnect(() => void resynchronize(sockets.listConnections({ roles: ROLES })));

	sockets.setFrameHandler("ping", (connection) => sockets.sendFrame([connection], { type: "pong", data: {} }));

	registerSweepJob(app, context, {
		intervalMs: limits.sessionCheckIntervalMs,
		async processBatch() {
			const connections = sockets.listConnections({ roles: ROLES });
			connections.forEach(({ socket }) => checkLiveness(socket));
			await closeInvalidConnections(connections);
			return false;
		},
	});

	app.get(
		SOCKET_PATH,
		{ websocket: true, schema: { hide: true }, onRequest: router.createAccessHook(ROLES) },
		(socket, request) => {
			const connection = { socket, caller: request.caller };
			sockets.addConnection(connection);
			// The oldest socket is the likeliest to be dead, so the limit never locks out a reconnecting device.
			sockets
				.listConnections({ userIds: [request.caller.id] })
				.slice(0, -limits.socketsPerUser)
				.forEach((oldest) => oldest.socket.terminate());
			socket.on("close", () => sockets.removeConnection(connection));
			receiveFrames(context, connection);
			// The session is checked again because it may have ended between the handshake and addConnection.
			void resynchronize([connection]);
		},
	);
};
