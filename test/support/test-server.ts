import type { Role } from "@crewlark/domain/users/user.schema";
import type { Limits } from "@crewlark/server/core/limits";
import { parseSettings } from "@crewlark/server/core/settings";
import { createServer } from "@crewlark/server/create-server";
import type { PushGatewayFactory } from "@crewlark/server/notifications/push-gateway";
import { addBrowserSupport } from "../../dev/server/browser-support";
import { MemoryPushGateway } from "../../dev/server/memory-push-gateway";
import { createTestApi } from "./test-api";
import { TestClock } from "./test-clock";
import { createMigratedDatabase, TEST_POOL_SIZES, type TestDatabase } from "./test-database";
import { startTestMailbox, type TestMailbox } from "./test-mailbox";
import { createTestUser, TEST_AUTH_SECRET, type TestUserOptions } from "./test-user";

export interface TestServerOptions {
	/** Fixes the clock at this instant. By default it follows real time. */
	now?: string;
	limits?: Partial<Limits>;
	/** Replaces the in-memory gateway. Null runs the server without a gateway. */
	createPushGateway?: PushGatewayFactory | null;
	/** The database to copy. Defaults to the empty, migrated template. */
	templateName?: string;
	/** Another test server whose database, clock, mailbox and gateway this one shares. */
	peer?: { database: TestDatabase; clock: TestClock; mailbox: TestMailbox; pushGateway: MemoryPushGateway };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

export function buildServerEnvironment(database: { url: string }, mailbox: { url: string }) {
	return {
		DATABASE_URL: database.url,
		SMTP_URL: mailbox.url,
		MAIL_FROM: "Crewlark <crewlark@example.com>",
		AUTH_SECRET: TEST_AUTH_SECRET,
	};
}

/** Starts the real server in this process, on a free loopback port, with its own database and SMTP server. */
export async function startTestServer({ now, limits, createPushGateway, templateName, peer }: TestServerOptions = {}) {
	const database = peer?.database ?? (await createMigratedDatabase(templateName));
	const mailbox = peer?.mailbox ?? (await startTestMailbox());
	const clock = peer?.clock ?? new TestClock();
	const pushGateway = peer?.pushGateway ?? new MemoryPushGateway();
	const logLines: string[] = [];
	if (now) clock.setTime(now);

	async function listen(port: number) {
		const { app, context } = await createServer({
			settings: parseSettings(buildServerEnvironment(database, mailbox)),
			clock,
			createPushGateway: createPushGateway === null ? undefined : (createPushGateway ?? (() => pushGateway)),
			limits: { ...TEST_POOL_SIZES, sweepIntervalMs: 200, ...limits },
			log: { level: "info", stream: { write: (line) => logLines.push(line) } },
			configureApp: addBrowserSupport,
		});
		return { app, context, url: await app.listen({ host: "127.0.0.1", port }) };
	}

	let instance = await listen(0);
	const { url } = instance;

	return {
		url,
		database,
		mailbox,
		clock,
		pushGateway,
		logLines,
		/** An API client without a session. */
		publicApi: createTestApi(url),
		getContext: () => instance.context,
		createUser: (role: Role, options?: TestUserOptions) => createTestUser({ url, database, clock }, role, options),
		/** The log entries of level `error`, which include the cause of every 500. */
		listLoggedErrors: () => logLines.map((line) => JSON.parse(line)).filter(({ level }) => level >= 50),
		/** Stops the server and keeps its database. */
		stop: () => instance.app.close(),
		/** Starts a stopped server on its previous port. */
		async start() {
			instance = await listen(Number(new URL(url).port));
		},
		async close() {
			await instance.app.close();
			if (!peer) await Promise.all([mailbox.close(), database.drop()]);
		},
	};
}
