import { SESSION_INVALID_CLOSE_CODE } from "@crewlark/domain/realtime/frames";
import { createSessionLoader } from "../auth/session-loader";
import type { ServerContext } from "../core/server-context";
import type { Connection } from "./socket-registry";

/** Returns a function that closes each connection whose session has ended, or whose user is deactivated or has a new role. */
export function createSessionChecker({
	database,
	sockets,
}: ServerContext): (connections: Connection[]) => Promise<void> {
	const loadSession = createSessionLoader(database.system);

	async function closeInvalidConnection(connection: Connection): Promise<void> {
		const session = await loadSession(connection.caller.sessionId);
		if (session?.role === connection.caller.role) return;
		sockets.removeConnection(connection);
		connection.socket.close(SESSION_INVALID_CLOSE_CODE, "session invalid");
	}

	return async (connections) => {
		await Promise.all(connections.map(closeInvalidConnection));
	};
}
