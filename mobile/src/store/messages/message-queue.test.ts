import { InProcessSocketServer } from "@crewlark/test/support/in-process-socket-server";
import { createMemoryDevice } from "@crewlark/test/support/memory-device";
import { buildMessage } from "@crewlark/test/support/message-builders";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { RealtimeClient, RESPONSE_TIMEOUT_MS } from "../realtime/realtime-client";
import { MAX_QUEUE_LENGTH, MessageQueue, MIN_RETRY_DELAY_MS, QueueFullError } from "./message-queue";

let socketServer, realtime, storage, queue, sentIds;

const advanceTime = (durationMs = 0) => vi.advanceTimersByTimeAsync(durationMs);
const addMessage = (id: string) =>
	queue.addMessage({ id, contractorId: "ana", threadId: "thread", body: `Text ${id}` });
const listQueuedIds = () => queue.store.getState().map(({ id }) => id);

async function addMessages(...ids: string[]) {
	await Promise.all(ids.map(addMessage));
	await advanceTime();
}

async function sendReceipt(id: string) {
	socketServer.sendFrame({ type: "message.created", data: buildMessage(1, { id }) });
	await advanceTime();
}

async function sendError(id: string, code: string) {
	socketServer.sendFrame({ type: "error", data: { id, code, message: "The reason" } });
	await advanceTime();
}

beforeEach(async () => {
	vi.useFakeTimers();
	sentIds = [];
	socketServer = new InProcessSocketServer();
	socketServer.on("connection", () =>
		socketServer.sendFrame({ type: "ready", data: { serverTime: "2027-05-06T18:00:00.000Z" } }),
	);
	socketServer.on("frame", ({ type, data }) => {
		if (type === "message.send") sentIds.push(data.id);
	});
	realtime = new RealtimeClient({ openSocket: socketServer.openSocket, getAccessToken: async () => "token" });
	({ storage } = createMemoryDevice().services);
	queue = new MessageQueue({ realtime, storage });
	realtime.start();
	await advanceTime();
});

afterEach(() => {
	realtime.stop();
	vi.useRealTimers();
});

test("a message waits for the receipt of the previous one", async () => {
	await addMessages("a", "b");
	expect(sentIds).toEqual(["a"]);
	await sendReceipt("a");
	expect(sentIds).toEqual(["a", "b"]);
});

test("a message is not sent until it is saved", async () => {
	let finishWrite;
	vi.spyOn(storage, "setItem").mockReturnValueOnce(new Promise((resolve) => (finishWrite = resolve)));
	void addMessage("a");
	await advanceTime();
	await queue.sendPendingMessages();
	expect(sentIds).toEqual([]);
	finishWrite();
	await advanceTime();
	expect(sentIds).toEqual(["a"]);
});

test("a message that cannot be saved is rejected and never sent", async () => {
	vi.spyOn(storage, "setItem").mockRejectedValueOnce(new Error("Disk full"));
	await expect(addMessage("a")).rejects.toThrow("Disk full");
	await addMessages("b");
	expect(sentIds).toEqual(["b"]);
});

test("a failed read at start-up loses no saved message", async () => {
	realtime.stop();
	await addMessages("a");
	vi.spyOn(storage, "getItem").mockRejectedValueOnce(new Error("Locked"));
	queue = new MessageQueue({ realtime, storage });
	await queue.sendPendingMessages();
	await addMessages("b");
	expect(listQueuedIds()).toEqual(["a", "b"]);
});

test.each(["unavailable", "rate_limited", "internal", "unauthorized"])(
	"%s is retried before the next message",
	async (code) => {
		await addMessages("a", "b");
		await sendError("a", code);
		await advanceTime(MIN_RETRY_DELAY_MS);
		expect(sentIds).toEqual(["a", "a"]);
	},
);

test("the retry delay doubles", async () => {
	await addMessages("a");
	await sendError("a", "internal");
	await advanceTime(MIN_RETRY_DELAY_MS);
	await sendError("a", "internal");
	await advanceTime(2 * MIN_RETRY_DELAY_MS - 1);
	expect(sentIds).toHaveLength(2);
	await advanceTime(1);
	expect(sentIds).toHaveLength(3);
});

test("a message without a receipt is resent after the timeout", async () => {
	await addMessages("a");
	await advanceTime(RESPONSE_TIMEOUT_MS + MIN_RETRY_DELAY_MS);
	expect(sentIds).toEqual(["a", "a"]);
});

test("a refused message keeps its text and reason across a restart", async () => {
	await addMessages("a");
	await sendError("a", "conflict");
	queue = new MessageQueue({ realtime, storage });
	await queue.sendPendingMessages();
	expect(queue.store.getState()).toMatchObject([{ body: "Text a", refusalReason: "The reason" }]);
});

test("a refused message does not block the next one", async () => {
	await addMessages("a", "b");
	await sendError("a", "conflict");
	expect(sentIds).toEqual(["a", "b"]);
});

test("a retried message goes after those that are already pending", async () => {
	await addMessages("a", "b", "c");
	await sendError("a", "conflict");
	queue.retryMessage("a");
	await sendReceipt("b");
	await sendReceipt("c");
	expect(sentIds).toEqual(["a", "b", "c", "a"]);
});

test("a full queue rejects a new message and keeps the others", async () => {
	await addMessages(...Array.from({ length: MAX_QUEUE_LENGTH }, (_, index) => `${index}`));
	await expect(addMessage("extra")).rejects.toThrow(QueueFullError);
	expect(listQueuedIds()).toHaveLength(MAX_QUEUE_LENGTH);
});
