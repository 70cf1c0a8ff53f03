import { SESSION_INVALID_CLOSE_CODE } from "@crewlark/domain/realtime/frames";
import { sql } from "kysely";
import type { ServerContext } from "../core/server-context";
import type { Connection } from "./socket-registry";

/** Closes each of `connections` whose session has ended, or whose user is deactivated or has a new role. */
export async function closeInvalidConnections(context: ServerContext, connections: Connection[]): Promise<void> {
	if (connections.length === 0) return;
	const sessions = await context.database.system
		.selectFrom("private.sessions as sessions")
		.innerJoin("users", "users.id", "sessions.userId")
		.select(["sessions.id", "users.role"])
		.where("sessions.id", "=", sql<string>`any (${connections.map(({ caller }) => caller.sessionId)})`)
		.where("users.active", "=", true)
		.execute();
	const roleBySessionId = new Map(sessions.map(({ id, role }) => [id, role]));

	for (const connection of connections) {
		if (roleBySessionId.get(connection.caller.sessionId) !== connection.caller.role) {
			context.sockets.removeConnection(connection);
			connection.socket.close(SESSION_INVALID_CLOSE_CODE, "session invalid");
		}
	}
}
