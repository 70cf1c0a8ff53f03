import { MINUTE_MS } from "@crewlark/domain/time/duration";
import { setUpTestServer } from "@crewlark/test/support/set-up-test-server";
import { createTestConversation, listAllMessages, sendTestMessage } from "@crewlark/test/support/test-messages";
import { expect, test } from "vitest";

const NOW = "2027-05-06T20:00:00.000Z";
const server = setUpTestServer({ now: NOW });

function markRead(user, message) {
	return user.api.markThreadRead({ params: { id: message.threadId }, body: { messageId: message.id } });
}

async function getUnreadCount(user, threadId) {
	return (await user.api.getThread({ params: { id: threadId } })).unreadCount;
}

test("three messages sent while the contractor is offline are unread and in order", async () => {
	const { adminSocket, contractor, contractorSocket, threadId } = await createTestConversation(server);
	contractorSocket.close();
	for (const body of ["1", "2", "3"]) await sendTestMessage(adminSocket, threadId, body);
	expect(await contractor.api.countUnreadMessages()).toEqual({ count: 3 });
	expect((await listAllMessages(contractor, threadId)).map(({ body }) => body)).toEqual(["1", "2", "3"]);
});

test("one admin's read leaves another admin's count", async () => {
	const { admin, contractorSocket, threadId } = await createTestConversation(server);
	const otherAdmin = await server.createUser("admin");
	const message = await sendTestMessage(contractorSocket, threadId);
	expect(await markRead(admin, message)).toMatchObject({ unreadCount: 0 });
	expect(await getUnreadCount(otherAdmin, threadId)).toBe(1);
});

test("an admin's message is not unread for other admins", async () => {
	const { adminSocket, threadId } = await createTestConversation(server);
	const otherAdmin = await server.createUser("admin");
	await sendTestMessage(adminSocket, threadId);
	expect(await getUnreadCount(otherAdmin, threadId)).toBe(0);
});

test("an admin's total covers every thread", async () => {
	const first = await createTestConversation(server);
	const second = await createTestConversation(server);
	const { count: initialCount } = await first.admin.api.countUnreadMessages();
	await sendTestMessage(first.contractorSocket, first.threadId);
	await sendTestMessage(second.contractorSocket, second.threadId);
	expect(await first.admin.api.countUnreadMessages()).toEqual({ count: initialCount + 2 });
});

test("a message newer than the one named stays unread", async () => {
	const { admin, contractorSocket, threadId } = await createTestConversation(server);
	const seen = await sendTestMessage(contractorSocket, threadId);
	await sendTestMessage(contractorSocket, threadId);
	expect(await markRead(admin, seen)).toMatchObject({ unreadCount: 1 });
	expect(await listAllMessages(admin, threadId)).toMatchObject([{ readAt: NOW }, { readAt: null }]);
});

test("a late read of an older message does not raise the count", async () => {
	const { admin, contractorSocket, threadId } = await createTestConversation(server);
	const older = await sendTestMessage(contractorSocket, threadId);
	await markRead(admin, await sendTestMessage(contractorSocket, threadId));
	expect(await markRead(admin, older)).toMatchObject({ unreadCount: 0 });
});

test("a read concurrent with a send leaves exactly the new message unread", async () => {
	const { admin, contractorSocket, threadId } = await createTestConversation(server);
	let message = await sendTestMessage(contractorSocket, threadId);
	for (let round = 0; round < 15; round++) {
		[, message] = await Promise.all([markRead(admin, message), sendTestMessage(contractorSocket, threadId)]);
		expect(await getUnreadCount(admin, threadId)).toBe(1);
	}
});

test("readAt is the first read by the other side", async () => {
	const { admin, contractorSocket, threadId } = await createTestConversation(server);
	const otherAdmin = await server.createUser("admin");
	const message = await sendTestMessage(contractorSocket, threadId);
	await markRead(admin, message);
	server.clock.advance(MINUTE_MS);
	expect(await markRead(otherAdmin, message)).toMatchObject({ lastMessage: { readAt: NOW } });
});

test("an admin reading another admin's message does not set readAt", async () => {
	const { adminSocket, threadId } = await createTestConversation(server);
	const message = await sendTestMessage(adminSocket, threadId);
	expect(await markRead(await server.createUser("admin"), message)).toMatchObject({ lastMessage: { readAt: null } });
});

test("a repeated read publishes no second event", async () => {
	const { admin, contractorSocket, threadId } = await createTestConversation(server);
	const message = await sendTestMessage(contractorSocket, threadId);
	await markRead(admin, message);
	await markRead(admin, message);
	await sendTestMessage(contractorSocket, threadId);
	expect(contractorSocket.frames.filter(({ type }) => type === "message.read")).toHaveLength(1);
});

test("a message of another thread cannot mark a thread read", async () => {
	const { admin, contractorSocket, threadId } = await createTestConversation(server);
	const other = await createTestConversation(server);
	const { id } = await sendTestMessage(contractorSocket, threadId);
	await expect(markRead(admin, { id, threadId: other.threadId })).rejects.toMatchObject({ status: 404 });
});

test("a new admin starts with only the messages that no admin has read", async () => {
	const { admin, contractorSocket, threadId } = await createTestConversation(server);
	await markRead(admin, await sendTestMessage(contractorSocket, threadId));
	await sendTestMessage(contractorSocket, threadId);
	expect(await getUnreadCount(await server.createUser("admin"), threadId)).toBe(1);
});

test("an admin who becomes a contractor has no count from other threads", async () => {
	const { admin, contractorSocket, threadId } = await createTestConversation(server);
	await sendTestMessage(contractorSocket, threadId);
	await server.database.query("update users set role = 'contractor', crew_type = 'pilot' where id = $1", [admin.id]);
	expect(await admin.api.countUnreadMessages()).toEqual({ count: 0 });
});
