import { systemClock } from "@crewlark/server/core/clock";
import { withOwnerConnection } from "@crewlark/server/database/owner-connection";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { startServerProcess } from "../support/server-process";
import { createMigratedDatabase } from "../support/test-database";
import { startTestMailbox } from "../support/test-mailbox";
import { buildServerEnvironment } from "../support/test-server";
import { createTestUser } from "../support/test-user";
import { waitUntil } from "../support/wait-until";

const ABNORMAL_CLOSE_CODE = 1006;

describe("SIGTERM during a request", () => {
	let database, mailbox, serverProcess, socket, response, exitCode;

	async function hasBlockedQuery() {
		const rows = await database.query(
			"select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
		);
		return rows.length > 0;
	}

	beforeAll(async () => {
		[database, mailbox] = await Promise.all([createMigratedDatabase(), startTestMailbox()]);
		serverProcess = await startServerProcess({ environment: buildServerEnvironment(database, mailbox) });
		const pilot = await createTestUser({ url: serverProcess.url, database, clock: systemClock }, "contractor");
		socket = await pilot.openSocket();

		// The row lock keeps the request in flight until shutdown has begun.
		await withOwnerConnection(database.url, async (client) => {
			await client.query("begin; select from users for update");
			response = pilot.sendRequest("PATCH", "/me", { name: "Ana Reyes" });
			await waitUntil(hasBlockedQuery, "the request to block");
			exitCode = serverProcess.stop("SIGTERM");
			await socket.closeCode;
		});
	});
	afterAll(async () => {
		await serverProcess.stop("SIGKILL");
		await Promise.all([database.drop(), mailbox.close()]);
	});

	test("completes the request", async () => {
		expect(await response).toMatchObject({ status: 200, body: { name: "Ana Reyes" } });
	});

	test("closes sockets with a close frame", async () => {
		expect(await socket.closeCode).not.toBe(ABNORMAL_CLOSE_CODE);
	});

	test("exits with code 0 and logs no error", async () => {
		expect(await exitCode).toBe(0);
		expect(serverProcess.errorLines).toEqual([]);
	});
});
