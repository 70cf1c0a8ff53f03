import { InProcessSocketServer } from "@crewlark/test/support/in-process-socket-server";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { HEARTBEAT_INTERVAL_MS, MAX_RECONNECT_DELAY_MS, RealtimeClient, RESPONSE_TIMEOUT_MS } from "./realtime-client";

let server;
let client;
let getAccessToken;

beforeEach(async () => {
	vi.useFakeTimers();
	server = new InProcessSocketServer();
	server.on("connection", () => server.sendFrame({ type: "ready", data: { serverTime: new Date().toISOString() } }));
	getAccessToken = vi.fn(async () => "token");
	client = new RealtimeClient({ openSocket: server.openSocket, getAccessToken });
	client.start();
	await vi.advanceTimersByTimeAsync(0);
});

afterEach(() => {
	vi.useRealTimers();
	vi.restoreAllMocks();
});

async function measureReconnectDelays(attemptCount) {
	getAccessToken.mockRejectedValue(new Error("offline"));
	server.closeConnections();
	const delays = [];
	while (delays.length < attemptCount) {
		const startMs = Date.now();
		await vi.advanceTimersToNextTimerAsync();
		delays.push(Date.now() - startMs);
	}
	return delays;
}

test("answered heartbeats keep one connection open", async () => {
	server.on("frame", () => server.sendFrame({ type: "pong", data: {} }));
	await vi.advanceTimersByTimeAsync(10 * HEARTBEAT_INTERVAL_MS);
	expect(client.isConnected()).toBe(true);
	expect(getAccessToken).toHaveBeenCalledTimes(1);
});

test("an unanswered heartbeat drops the connection", async () => {
	await vi.advanceTimersByTimeAsync(HEARTBEAT_INTERVAL_MS + RESPONSE_TIMEOUT_MS);
	expect(client.status.getState()).toBe("waiting");
});

test("a socket that never sends ready is replaced", async () => {
	server.removeAllListeners("connection");
	server.closeConnections();
	await vi.advanceTimersToNextTimerAsync();
	await vi.advanceTimersByTimeAsync(RESPONSE_TIMEOUT_MS);
	expect(client.status.getState()).toBe("waiting");
});

test("the reconnect delay doubles up to its maximum", async () => {
	vi.spyOn(Math, "random").mockReturnValue(1);
	expect(await measureReconnectDelays(7)).toEqual([500, 1000, 2000, 4000, 8000, 10_000, 10_000]);
});

test("jitter shortens a delay by up to half", async () => {
	vi.spyOn(Math, "random").mockReturnValue(0);
	expect(await measureReconnectDelays(3)).toEqual([250, 500, 1000]);
});

test("checkConnection reconnects without waiting for the backoff", async () => {
	await measureReconnectDelays(5);
	getAccessToken.mockResolvedValue("token");
	client.checkConnection();
	await vi.advanceTimersByTimeAsync(0);
	expect(client.isConnected()).toBe(true);
});

test("a stopped client does not reconnect", async () => {
	server.closeConnections();
	client.stop();
	client.checkConnection();
	await vi.advanceTimersByTimeAsync(MAX_RECONNECT_DELAY_MS);
	expect(getAccessToken).toHaveBeenCalledTimes(1);
});

test("sendFrame reports a frame that was not sent", () => {
	server.closeConnections();
	expect(client.sendFrame({ type: "ping", data: {} })).toBe(false);
});

test("checkConnection replaces a socket that was silent while the app was suspended", async () => {
	const previousConnectionId = client.getConnectionId();
	vi.setSystemTime(Date.now() + 10 * HEARTBEAT_INTERVAL_MS);
	client.checkConnection();
	await vi.advanceTimersByTimeAsync(0);
	expect(client.getConnectionId()).toBeGreaterThan(previousConnectionId);
});
