import { randomUUID } from "node:crypto";
import { DEFAULT_LIMITS } from "@crewlark/server/core/limits";
import { expect, test } from "vitest";
import { setUpTestServer } from "../support/set-up-test-server";
import { createTestConversation } from "../support/test-messages";
import { waitUntil } from "../support/wait-until";
import { INVALID_VALUES, listPaths, replaceAtPath } from "./invalid-values";

const FRAMES_PER_MINUTE = 300;
const MESSAGE_TOO_BIG_CLOSE_CODE = 1009;

const server = setUpTestServer({ limits: { framesPerSocketPerMinute: FRAMES_PER_MINUTE } });

/** Sends each payload and resolves to one outcome for each: the type of the reply, or its error code. */
async function sendPayloads({ socket, frames }, payloads) {
	for (const payload of payloads) socket.send(payload);
	const listReplies = () => frames.filter(({ type }) => ["error", "pong", "message.created"].includes(type));
	await waitUntil(() => listReplies().length >= payloads.length, "a reply to every frame");
	return listReplies().map(({ type, data }) => (type === "error" ? data.code : type));
}

test.each([
	["ping", () => ({}), ["pong", "invalid_input"]],
	[
		"message.send",
		(threadId) => ({ id: randomUUID(), threadId, body: "Hello" }),
		["message.created", "invalid_input", "not_found"],
	],
])(
	"%s is accepted or clearly rejected with each invalid value in each field",
	async (type, buildData, expectedOutcomes) => {
		const { contractorSocket, threadId } = await createTestConversation(server);
		const buildFrame = () => ({ type, data: buildData(threadId) });
		const payloads = listPaths(buildFrame()).flatMap((path) =>
			INVALID_VALUES.map((value) => JSON.stringify(replaceAtPath(buildFrame(), path, value))),
		);
		expect(new Set(await sendPayloads(contractorSocket, payloads))).toEqual(new Set(expectedOutcomes));
	},
);

test("a payload that is not a frame gets invalid_input", async () => {
	const { contractorSocket } = await createTestConversation(server);
	const payloads = ["", "{", "null", "[]", "[".repeat(10_000), Buffer.from([0xff, 0x00])];
	expect(await sendPayloads(contractorSocket, payloads)).toEqual(payloads.map(() => "invalid_input"));
});

test("an oversized frame closes its socket and no other", async () => {
	const { contractorSocket, adminSocket } = await createTestConversation(server);
	contractorSocket.socket.send("x".repeat(DEFAULT_LIMITS.frameBytes + 1));
	expect(await contractorSocket.closeCode).toBe(MESSAGE_TOO_BIG_CLOSE_CODE);
	expect(await sendPayloads(adminSocket, ['{"type": "ping"}'])).toEqual(["pong"]);
});

test("frames past the rate limit get rate_limited", async () => {
	const { contractorSocket } = await createTestConversation(server);
	const outcomes = await sendPayloads(contractorSocket, Array(FRAMES_PER_MINUTE + 5).fill('{"type": "ping"}'));
	expect(outcomes.filter((outcome) => outcome === "rate_limited")).toHaveLength(5);
});
