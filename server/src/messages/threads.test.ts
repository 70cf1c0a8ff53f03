import { MINUTE_MS } from "@crewlark/domain/time/duration";
import { setUpTestServer } from "@crewlark/test/support/set-up-test-server";
import { createTestConversation, listAllMessages, sendTestMessage } from "@crewlark/test/support/test-messages";
import { expect, test } from "vitest";

const server = setUpTestServer({ now: "2027-05-06T20:00:00Z" });

test("concurrent requests from both sides get one thread", async () => {
	const admin = await server.createUser("admin");
	const contractor = await server.createUser("contractor");
	const threads = await Promise.all(
		[admin, contractor, admin, contractor].map(({ api }) =>
			api.findOrCreateThread({ body: { contractorId: contractor.id } }),
		),
	);
	expect(new Set(threads.map(({ id }) => id)).size).toBe(1);
	expect(threads[0]).toMatchObject({
		contractorName: contractor.name,
		canSend: true,
		lastMessage: null,
		unreadCount: 0,
	});
});

test("a new thread is announced to admins", async () => {
	const socket = await (await server.createUser("admin")).openSocket();
	const thread = await (await server.createUser("contractor")).api.findOrCreateThread({ body: {} });
	expect(await socket.takeFrame("thread.updated")).toEqual({ threadId: thread.id });
});

test("a contractor cannot request another contractor's thread", async () => {
	const { contractor } = await createTestConversation(server);
	const outsider = await server.createUser("contractor");
	await expect(outsider.api.findOrCreateThread({ body: { contractorId: contractor.id } })).rejects.toMatchObject({
		status: 403,
	});
});

test("an admin must name the contractor", async () => {
	const admin = await server.createUser("admin");
	await expect(admin.api.findOrCreateThread({ body: {} })).rejects.toMatchObject({
		fields: { contractorId: "Choose a contractor." },
	});
});

test("no thread is created for a developer", async () => {
	const admin = await server.createUser("admin");
	const developer = await server.createUser("developer");
	await expect(admin.api.findOrCreateThread({ body: { contractorId: developer.id } })).rejects.toMatchObject({
		status: 404,
	});
});

test("a deactivated contractor's thread is found and accepts no messages", async () => {
	const { admin, contractor, threadId } = await createTestConversation(server);
	await server.database.query("update users set active = false where id = $1", [contractor.id]);
	expect(await admin.api.findOrCreateThread({ body: { contractorId: contractor.id } })).toMatchObject({
		id: threadId,
		canSend: false,
	});
});

test("threads are paged by latest message, with empty threads last", async () => {
	const newer = await createTestConversation(server, { name: "Ana Paged" });
	const empty = await createTestConversation(server, { name: "Ben Paged" });
	const older = await createTestConversation(server, { name: "Cai Paged" });
	await sendTestMessage(older.contractorSocket, older.threadId, "Older");
	server.clock.advance(MINUTE_MS);
	await sendTestMessage(newer.contractorSocket, newer.threadId, "Question");
	await sendTestMessage(newer.adminSocket, newer.threadId, "Answer");

	const query = { q: "paged", limit: 2 };
	const firstPage = await newer.admin.api.listThreads({ query });
	const lastPage = await newer.admin.api.listThreads({ query: { ...query, cursor: firstPage.nextCursor } });
	expect(firstPage.items.map(({ lastMessage }) => lastMessage.body)).toEqual(["Answer", "Older"]);
	expect(lastPage).toMatchObject({ items: [{ id: empty.threadId }], nextCursor: null });
});

test("search ignores case, accents and word order", async () => {
	const { admin, threadId } = await createTestConversation(server, { name: "Zoë Müller" });
	expect((await admin.api.listThreads({ query: { q: " MULLER zoe " } })).items).toMatchObject([{ id: threadId }]);
});

test("a contractor lists only their own thread", async () => {
	await createTestConversation(server);
	const { contractor, threadId } = await createTestConversation(server);
	expect((await contractor.api.listThreads({ query: {} })).items).toMatchObject([{ id: threadId }]);
});

test.each([
	["contractor", "getThread", 404],
	["contractor", "listMessages", 404],
	["developer", "getThread", 403],
	["developer", "listMessages", 403],
	["developer", "listThreads", 403],
])("an outside %s calling %s gets %i", async (role, routeName, status) => {
	const { threadId } = await createTestConversation(server);
	const outsider = await server.createUser(role);
	await expect(outsider.api[routeName]({ params: { id: threadId } })).rejects.toMatchObject({ status });
});

test("a message that arrives between two pages does not shift the older page", async () => {
	const { admin, adminSocket, threadId } = await createTestConversation(server);
	for (const body of ["1", "2", "3"]) await sendTestMessage(adminSocket, threadId, body);
	const params = { id: threadId };
	const firstPage = await admin.api.listMessages({ params, query: { limit: 2 } });
	await sendTestMessage(adminSocket, threadId, "4");
	const lastPage = await admin.api.listMessages({ params, query: { limit: 2, cursor: firstPage.nextCursor } });
	expect([...firstPage.items, ...lastPage.items].map(({ body }) => body)).toEqual(["3", "2", "1"]);
});

test("beforeSeq lists only earlier messages", async () => {
	const { admin, adminSocket, threadId } = await createTestConversation(server);
	for (const body of ["1", "2", "3"]) await sendTestMessage(adminSocket, threadId, body);
	const page = await admin.api.listMessages({ params: { id: threadId }, query: { beforeSeq: 3 } });
	expect(page.items.map(({ body }) => body)).toEqual(["2", "1"]);
});

test("senderName is the current name of the sender, also of an inactive one", async () => {
	const { admin, adminSocket, contractor, threadId } = await createTestConversation(server);
	await sendTestMessage(adminSocket, threadId, "Goodbye");
	await server.database.query("update users set name = 'Former user', active = false where id = $1", [admin.id]);
	expect(await listAllMessages(contractor, threadId)).toMatchObject([{ body: "Goodbye", senderName: "Former user" }]);
});

test("a new thread responds with 201 and an existing one with 200", async () => {
	const contractor = await server.createUser("contractor");
	expect(await contractor.sendRequest("POST", "/threads")).toMatchObject({ status: 201 });
	expect(await contractor.sendRequest("POST", "/threads")).toMatchObject({ status: 200 });
});
