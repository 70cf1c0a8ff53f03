import { randomUUID } from "node:crypto";
import type { CrewType, Role } from "@crewlark/domain/users/user.schema";
import { importTokenKey, signTokens } from "@crewlark/server/auth/tokens";
import type { Clock } from "@crewlark/server/core/clock";
import { createTestApi, sendRequest } from "./test-api";
import type { TestDatabase } from "./test-database";
import { openTestSocket } from "./test-socket";

export const TEST_AUTH_SECRET = "test-auth-secret-of-at-least-32-characters";

export interface TestUserOptions {
	name?: string;
	email?: string;
	phone?: string;
	/** Defaults to `pilot` for a contractor. */
	crewType?: CrewType;
}

interface ServerTarget {
	url: string;
	database: TestDatabase;
	clock: Clock;
}

export type TestUser = Awaited<ReturnType<typeof createTestUser>>;

/** Inserts a user with one session. */
export async function createTestUser(server: ServerTarget, role: Role, options: TestUserOptions = {}) {
	const id = randomUUID();
	const { name = `${role} ${id.slice(0, 8)}`, email = `${id}@example.com`, phone = null } = options;
	const crewType = role === "contractor" ? (options.crewType ?? "pilot") : null;
	await server.database.query(
		"insert into users (id, email, name, phone, role, crew_type, created_at, last_sign_in_at) values ($1, $2, $3, $4, $5, $6, $7, $7)",
		[id, email, name, phone, role, crewType, server.clock.now()],
	);
	return { id, name, email, role, crewType, ...(await createTestSession(server, id)) };
}

/** Inserts a session for `userId`. Each call signs a new access token, so moving the clock expires none. */
export async function createTestSession({ url, database, clock }: ServerTarget, userId: string) {
	const [{ id: sessionId }] = await database.query(
		"insert into private.sessions (user_id, created_at, last_used_at) values ($1, $2, $2) returning id",
		[userId, clock.now()],
	);
	const tokenKey = await importTokenKey(TEST_AUTH_SECRET);
	const getTokens = () => signTokens({ tokenKey, clock }, { sessionId, generation: 1 });
	const getAccessToken = async () => (await getTokens()).accessToken;

	return {
		sessionId,
		getTokens,
		getAccessToken,
		api: createTestApi(url, getAccessToken),
		sendRequest: async (method: string, path: string, body?: unknown) =>
			sendRequest(url, method, path, { accessToken: await getAccessToken(), body }),
		openSocket: async (serverUrl = url) => openTestSocket(serverUrl, await getAccessToken()),
	};
}
