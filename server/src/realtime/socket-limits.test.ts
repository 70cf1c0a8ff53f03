import { setUpTestServer } from "@crewlark/test/support/set-up-test-server";
import { describe, expect, test } from "vitest";

function listConnections(server, user) {
	return server.getContext().sockets.listConnections({ userIds: [user.id] });
}

describe("size and count limits", () => {
	const server = setUpTestServer({ limits: { socketsPerUser: 2, framesPerSocketPerMinute: 3 } });

	test("a socket over the per-user limit replaces the oldest one", async () => {
		const pilot = await server.createUser("contractor");
		const oldest = await pilot.openSocket();
		await Promise.all([pilot.openSocket(), pilot.openSocket()]);
		expect(await oldest.closeCode).toBe(1006);
		await expect.poll(() => listConnections(server, pilot)).toHaveLength(2);
	});

	test("an oversized frame closes the socket with 1009", async () => {
		const socket = await (await server.createUser("contractor")).openSocket();
		socket.sendFrame("ping", { padding: "x".repeat(server.getContext().limits.frameBytes) });
		expect(await socket.closeCode).toBe(1009);
	});

	test("a frame over the rate limit gets an error frame", async () => {
		const socket = await (await server.createUser("contractor")).openSocket();
		for (let index = 0; index < 4; index++) socket.sendFrame("ping");
		expect(await socket.takeFrame("error")).toMatchObject({ code: "rate_limited" });
	});

	test("a client that stops reading is dropped once its buffer is full", async () => {
		const pilot = await server.createUser("contractor");
		(await pilot.openSocket()).socket.pause();
		const largeFrame = { type: "error", data: { code: "internal", message: "x".repeat(1_000_000) } };
		for (let index = 0; index < 40; index++)
			server.getContext().sockets.sendFrame(listConnections(server, pilot), largeFrame);
		await expect.poll(() => listConnections(server, pilot)).toEqual([]);
	});
});

describe("the periodic check", () => {
	const server = setUpTestServer({ limits: { sessionCheckIntervalMs: 500 } });

	test("drops a socket that does not answer pings", async () => {
		const pilot = await server.createUser("contractor");
		(await pilot.openSocket()).socket.pause();
		await expect.poll(() => listConnections(server, pilot)).toEqual([]);
	});

	test("closes the socket of a session that ended without a notification", async () => {
		const pilot = await server.createUser("contractor");
		const socket = await pilot.openSocket();
		await server.database.query("delete from private.sessions where id = $1", [pilot.sessionId]);
		expect(await socket.closeCode).toBe(4401);
	});
});
