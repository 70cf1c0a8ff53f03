import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";
import path from "node:path";
import { json } from "node:stream/consumers";
import { DEFAULT_LIMITS } from "@crewlark/server/core/limits";
import { loadPushGatewayFactory } from "@crewlark/server/notifications/load-push-gateway";
import { beforeAll, describe, expect, test, vi } from "vitest";

// docs/push-gateway.md describes these variables. The defaults test the example module against a local relay.
const {
	CONTRACT_MODULE,
	CONTRACT_PLATFORM: platform = "ios",
	CONTRACT_VALID_TOKEN: validToken = "valid-token",
	CONTRACT_INVALID_TOKEN: invalidToken = "0".repeat(64),
} = process.env;

const validDevice = { id: randomUUID(), token: validToken, platform };
const invalidDevice = { id: randomUUID(), token: invalidToken, platform };
const devicesByUserId = new Map();
let gateway;

async function startRelay() {
	const relay = createServer(async (request, response) => {
		const { token } = await json(request);
		response.writeHead(token === validToken ? 204 : 410).end();
	});
	await once(relay.listen(0, "127.0.0.1"), "listening");
	vi.stubEnv("PUSH_RELAY_URL", `http://127.0.0.1:${relay.address().port}`);
	return relay;
}

beforeAll(async () => {
	const relay = CONTRACT_MODULE ? null : await startRelay();
	const createGateway = await loadPushGatewayFactory(
		CONTRACT_MODULE ?? path.join(import.meta.dirname, "relay-gateway.mjs"),
	);
	gateway = await createGateway({ tokensFor: async (userId) => devicesByUserId.get(userId) });
	await gateway.registerDevice(validToken, platform);
	return () => relay?.close();
});

/** Sends one push to a new user who has `devices`, and resolves to the ids that are reported as invalid. */
async function sendPush(devices, { event = "test", urgent = false, body = "Gateway contract test" } = {}) {
	const userId = randomUUID();
	const noticeId = randomUUID();
	devicesByUserId.set(userId, devices);
	const payload = {
		id: noticeId,
		title: `Crewlark: ${event}`,
		body,
		data: { recipientId: userId, noticeId, kind: "test" },
	};
	const result = await gateway.send(userId, event, payload, { urgent });
	return result?.invalidTokenIds ?? [];
}

describe("push gateway contract", { timeout: DEFAULT_LIMITS.pushTimeoutMs }, () => {
	test.each(["newAssignment", "tripChanged", "assignmentResponse", "newMessage", "test"])(
		"send accepts the event %s",
		async (event) => {
			expect(await sendPush([validDevice], { event })).toEqual([]);
		},
	);

	test("send accepts an urgent push", async () => {
		expect(await sendPush([validDevice], { event: "tripChanged", urgent: true })).toEqual([]);
	});

	test("send accepts the longest body, with markup, right-to-left text and emoji", async () => {
		expect(await sendPush([validDevice], { body: `<b>"مرحبا"</b>${"🛫".repeat(386)}` })).toEqual([]);
	});

	test("send resolves for a user whose last device was just deleted", async () => {
		expect(await sendPush([])).toEqual([]);
	});

	test("send reports only the invalid token, by its id", async () => {
		expect(await sendPush([invalidDevice, validDevice])).toEqual([invalidDevice.id]);
	});

	test("concurrent sends have independent results", async () => {
		expect(await Promise.all([sendPush([invalidDevice]), sendPush([validDevice])])).toEqual([[invalidDevice.id], []]);
	});

	test("a token that is registered twice stays valid", async () => {
		await gateway.registerDevice(validToken, platform);
		expect(await sendPush([validDevice])).toEqual([]);
	});

	test("unregistering an unknown id leaves other tokens valid", async () => {
		await gateway.unregister(randomUUID());
		expect(await sendPush([validDevice])).toEqual([]);
	});
});
