import { randomUUID } from "node:crypto";
import { setUpTestServer } from "@crewlark/test/support/set-up-test-server";
import { createTestConversation, listAllMessages, sendTestMessage } from "@crewlark/test/support/test-messages";
import { startTestServer } from "@crewlark/test/support/test-server";
import fc from "fast-check";
import { afterAll, beforeAll, expect, test, vi } from "vitest";

const ABNORMAL_CLOSE_CODE = 1006;
const server = setUpTestServer();
let peer;
beforeAll(async () => {
	peer = await startTestServer({ peer: server });
});
afterAll(() => peer.close());

async function takeMessages(socket, count) {
	const messages = [];
	while (messages.length < count) messages.push(await socket.takeFrame("message.created"));
	return messages;
}

test("concurrent senders on two servers both receive the stored order", async () => {
	const { admin, contractorSocket, threadId } = await createTestConversation(server);
	const sockets = [contractorSocket, await admin.openSocket(peer.url)];
	for (let index = 0; index < 20; index++) {
		for (const socket of sockets) socket.sendFrame("message.send", { id: randomUUID(), threadId, body: `${index}` });
	}
	const received = await Promise.all(sockets.map((socket) => takeMessages(socket, 40)));
	const stored = await listAllMessages(admin, threadId);
	expect(received).toEqual([stored, stored]);
	expect(stored.at(-1).seq).toBe(40);
});

test("one id sent concurrently to two servers is stored and counted once", async () => {
	const { admin, contractor, contractorSocket, threadId } = await createTestConversation(server);
	const sockets = [contractorSocket, await contractor.openSocket(peer.url), await contractor.openSocket(peer.url)];
	const input = { id: randomUUID(), threadId, body: "Once" };
	for (const socket of sockets) socket.sendFrame("message.send", input);
	await takeMessages(contractorSocket, sockets.length);
	expect(await admin.api.getThread({ params: { id: threadId } })).toMatchObject({
		unreadCount: 1,
		lastMessage: { seq: 1 },
	});
});

test("a read reaches the sender and the reader's other device on another server", async () => {
	const { admin, contractor, contractorSocket, threadId } = await createTestConversation(server);
	const peerSockets = [await admin.openSocket(peer.url), await contractor.openSocket(peer.url)];
	const message = await sendTestMessage(contractorSocket, threadId);
	await admin.api.markThreadRead({ params: { id: threadId }, body: { messageId: message.id } });
	for (const socket of peerSockets) {
		expect(await socket.takeFrame("message.read")).toEqual({ threadId, readerId: admin.id, lastReadSeq: 1 });
	}
});

test.each(["contractor", "developer"])("an outside %s receives no frame about a thread", async (role) => {
	const outsiderSocket = await (await server.createUser(role)).openSocket();
	const { admin, contractorSocket, threadId } = await createTestConversation(server);
	const message = await sendTestMessage(contractorSocket, threadId);
	await admin.api.markThreadRead({ params: { id: threadId }, body: { messageId: message.id } });
	await contractorSocket.takeFrame("message.read");
	outsiderSocket.sendFrame("ping");
	await outsiderSocket.takeFrame("pong");
	expect(JSON.stringify(outsiderSocket.frames)).not.toContain(threadId);
});

test("a socket is terminated when its message cannot be read", async ({ onTestFinished }) => {
	const { adminSocket, contractor, threadId } = await createTestConversation(server);
	const peerSocket = await contractor.openSocket(peer.url);
	const readSpy = vi
		.spyOn(peer.getContext().database, "readJsonAsUser")
		.mockRejectedValue(new Error("Connection terminated"));
	onTestFinished(() => readSpy.mockRestore());
	await sendTestMessage(adminSocket, threadId);
	expect(await peerSocket.closeCode).toBe(ABNORMAL_CLOSE_CODE);
});

test("200 messages sent through random socket cuts and a restart are stored once, in order", async () => {
	const { admin, contractor, threadId } = await createTestConversation(server);
	const inputs = Array.from({ length: 200 }, (_, index) => ({ id: randomUUID(), threadId, body: `${index}` }));
	const receiptCounts = fc.sample(fc.integer({ min: 0, max: 25 }), { seed: 6, numRuns: inputs.length });
	const restartRound = 5;
	const queue = [...inputs];

	for (let round = 0; queue.length > 0; round++) {
		const socket = await contractor.openSocket(peer.url);
		for (const input of queue) socket.sendFrame("message.send", input);
		for (const { id } of queue.splice(0, receiptCounts[round])) {
			await socket.takeFrame("message.created", (message) => message.id === id);
		}
		if (round === restartRound) {
			await peer.stop();
			await peer.start();
		}
		socket.close();
	}
	expect(await listAllMessages(admin, threadId)).toMatchObject(inputs);
});
