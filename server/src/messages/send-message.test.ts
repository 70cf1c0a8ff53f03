import { randomUUID } from "node:crypto";
import { THREAD_CLOSED_MESSAGE } from "@crewlark/domain/messages/thread.schema";
import { DAY_MS, MINUTE_MS } from "@crewlark/domain/time/duration";
import { listSettledPushes, registerDevice } from "@crewlark/test/support/notice-fixtures";
import { setUpTestServer } from "@crewlark/test/support/set-up-test-server";
import { createTestConversation, listAllMessages, sendTestMessage } from "@crewlark/test/support/test-messages";
import { expect, test } from "vitest";

const NOW = "2027-05-06T20:51:00.000Z";
const server = setUpTestServer({ now: NOW });

function sendRejectedMessage(socket, { threadId, body = "Hello", id = randomUUID() }) {
	socket.sendFrame("message.send", { id, threadId, body });
	return socket.takeFrame("error", (error) => error.id === id);
}

function deactivateUser(user) {
	return server.database.query("update users set active = false where id = $1", [user.id]);
}

test("a contractor receives an admin's message with the sender's name", async () => {
	const { admin, adminSocket, contractorSocket, threadId } = await createTestConversation(server);
	const { id } = await sendTestMessage(adminSocket, threadId, "Does 10:30 work?");
	expect(await contractorSocket.takeFrame("message.created")).toEqual({
		id,
		threadId,
		seq: 1,
		senderId: admin.id,
		senderName: admin.name,
		body: "Does 10:30 work?",
		sentAt: NOW,
		readAt: null,
	});
});

test.each([
	["emoji", "👩🏽‍✈️ 🇬🇧 ✈️"],
	["right-to-left text", "\u200fمرحبا TR-1042 שלום"],
	["line breaks and outer spaces", "  one\r\n\ntwo\t\n"],
	["markup", `<script>alert("x")</script> &amp; **bold** '); drop table messages; -- \\u0000 $1`],
	["2,000 four-byte characters", "🛫".repeat(2000)],
])("a message with %s arrives as typed", async (_description, body) => {
	const { admin, adminSocket, contractorSocket, threadId } = await createTestConversation(server);
	await sendTestMessage(contractorSocket, threadId, body);
	expect(await adminSocket.takeFrame("message.created")).toMatchObject({ body });
	expect(await listAllMessages(admin, threadId)).toMatchObject([{ body }]);
});

test.each([
	["only whitespace", " \n\t", "Type a message."],
	["only zero-width characters", "\u200b\u200f", "Type a message."],
	["2,001 characters", "a".repeat(2001), "Use at most 2,000 characters."],
	["a NUL character", "a\0b", "This text contains a character that can’t be saved."],
])("a message with %s is refused with its id and the cause", async (_description, body, message) => {
	const { contractorSocket, threadId } = await createTestConversation(server);
	expect(await sendRejectedMessage(contractorSocket, { threadId, body })).toMatchObject({
		code: "invalid_input",
		message,
	});
});

test("a refused message does not block the next one", async () => {
	const { contractorSocket, threadId } = await createTestConversation(server);
	contractorSocket.sendFrame("message.send", { id: randomUUID(), threadId, body: "" });
	expect(await sendTestMessage(contractorSocket, threadId)).toMatchObject({ seq: 1 });
});

test("another contractor's thread is not found", async () => {
	const { threadId } = await createTestConversation(server);
	const socket = await (await server.createUser("contractor")).openSocket();
	expect(await sendRejectedMessage(socket, { threadId })).toMatchObject({ code: "not_found" });
});

test("a developer cannot send", async () => {
	const { threadId } = await createTestConversation(server);
	const socket = await (await server.createUser("developer")).openSocket();
	expect(await sendRejectedMessage(socket, { threadId })).toMatchObject({ code: "forbidden" });
});

test("a message to a deactivated contractor is refused", async () => {
	const { adminSocket, contractor, threadId } = await createTestConversation(server);
	await deactivateUser(contractor);
	expect(await sendRejectedMessage(adminSocket, { threadId })).toMatchObject({ message: THREAD_CLOSED_MESSAGE });
});

test("a resend gets its receipt after the contractor is deactivated", async () => {
	const { adminSocket, contractor, threadId } = await createTestConversation(server);
	const receipt = await sendTestMessage(adminSocket, threadId);
	await deactivateUser(contractor);
	expect(await sendTestMessage(adminSocket, threadId, receipt.body, receipt.id)).toEqual(receipt);
});

test("a resend days after a lost receipt leaves one message, its first time and one push", async () => {
	const { admin, adminSocket, contractor, contractorSocket, threadId } = await createTestConversation(server);
	await registerDevice(admin);
	const id = randomUUID();
	contractorSocket.sendFrame("message.send", { id, threadId, body: "On my way" });
	await adminSocket.takeFrame("message.created");
	contractorSocket.close();
	expect(await listSettledPushes(server, admin)).toHaveLength(1);

	server.clock.advance(3 * DAY_MS);
	const receipt = await sendTestMessage(await contractor.openSocket(), threadId, "On my way", id);
	expect(receipt.sentAt).toBe(NOW);
	expect(await listAllMessages(admin, threadId)).toEqual([receipt]);
	expect(await listSettledPushes(server, admin)).toHaveLength(1);
});

test("a resend does not reach the recipient again", async () => {
	const { adminSocket, contractorSocket, threadId } = await createTestConversation(server);
	const first = await sendTestMessage(contractorSocket, threadId, "First");
	await sendTestMessage(contractorSocket, threadId, "First", first.id);
	await sendTestMessage(contractorSocket, threadId, "Second");
	expect(await adminSocket.takeFrame("message.created")).toMatchObject({ seq: 1, body: "First" });
	expect(await adminSocket.takeFrame("message.created")).toMatchObject({ seq: 2, body: "Second" });
});

test("the id of another person's message in the same thread is refused", async () => {
	const { adminSocket, contractorSocket, threadId } = await createTestConversation(server);
	const { id } = await sendTestMessage(adminSocket, threadId);
	expect(await sendRejectedMessage(contractorSocket, { threadId, id })).toMatchObject({ code: "conflict" });
});

test("the id of a message in a hidden thread is refused without revealing that message", async () => {
	const hidden = await createTestConversation(server);
	const { id } = await sendTestMessage(hidden.contractorSocket, hidden.threadId, "Confidential");
	const { contractorSocket, threadId } = await createTestConversation(server);
	expect(await sendRejectedMessage(contractorSocket, { threadId, id })).toMatchObject({ code: "conflict" });
	await sendTestMessage(contractorSocket, threadId);
	expect(JSON.stringify(contractorSocket.frames)).not.toContain("Confidential");
});

test("a sender's own id is refused in a second thread", async () => {
	const { adminSocket, threadId } = await createTestConversation(server);
	const other = await createTestConversation(server);
	const { id } = await sendTestMessage(adminSocket, threadId);
	expect(await sendRejectedMessage(adminSocket, { threadId: other.threadId, id })).toMatchObject({ code: "conflict" });
});

test("sentAt does not decrease when the clock moves back", async () => {
	const { adminSocket, threadId } = await createTestConversation(server);
	await sendTestMessage(adminSocket, threadId);
	server.clock.advance(-MINUTE_MS);
	expect(await sendTestMessage(adminSocket, threadId)).toMatchObject({ seq: 2, sentAt: NOW });
});
