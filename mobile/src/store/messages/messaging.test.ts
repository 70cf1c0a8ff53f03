import { DAY_MS } from "@crewlark/domain/time/duration";
import { launchMessagingApp } from "@crewlark/test/support/headless-messaging";
import { createUserWithDevice, listSettledPushes } from "@crewlark/test/support/notice-fixtures";
import { setUpTestServer } from "@crewlark/test/support/set-up-test-server";
import {
	buildNumberedBodies,
	listAllMessages,
	listStoredBodies,
	sendTestMessages,
} from "@crewlark/test/support/test-messages";
import { waitUntil } from "@crewlark/test/support/wait-until";
import { beforeEach, expect, test } from "vitest";

const NOW = "2027-05-06T18:00:00.000Z";
const server = setUpTestServer({ now: NOW });

let admin, pilot;
beforeEach(async () => {
	admin = await server.createUser("admin");
	pilot = await createUserWithDevice(server, "contractor");
});

async function launchConnectedApp(user) {
	const app = await launchMessagingApp(server, { user });
	await app.waitForSocket();
	return app;
}

const listBodies = (messages) => messages.map(({ body }) => body);

test("a lost receipt and a restart days later leave one message, its first time, one push and an empty queue", async () => {
	const threadId = await sendTestMessages(admin, pilot, []);
	const app = await launchConnectedApp(admin);
	app.network.setMode("dropResponses");
	await app.queueMessage(pilot, "Hello", threadId);
	await expect.poll(() => listSettledPushes(server, pilot)).toHaveLength(1);
	app.manager.stop();
	expect(app.listQueuedMessages()).toHaveLength(1);

	server.clock.advance(3 * DAY_MS);
	const restartedApp = await launchMessagingApp(server, { device: app.device });
	await expect.poll(() => restartedApp.listCachedMessages(threadId)).toMatchObject([{ body: "Hello", sentAt: NOW }]);
	expect(restartedApp.listQueuedMessages()).toEqual([]);
	expect(await listStoredBodies(server, pilot)).toEqual(["Hello"]);
	expect(await listSettledPushes(server, pilot)).toHaveLength(1);
});

test("a message is cached before it leaves the queue", async () => {
	const threadId = await sendTestMessages(admin, pilot, []);
	const app = await launchConnectedApp(pilot);
	const cacheAtRemoval = new Promise((resolve) =>
		app.messaging.queue.store.subscribe((messages) => {
			if (messages.length === 0) resolve(app.listCachedMessages(threadId));
		}),
	);
	await app.queueMessage(pilot, "Hello", threadId);
	expect(await cacheAtRemoval).toMatchObject([{ body: "Hello" }]);
});

test("a message that arrives during a fetch is kept", async () => {
	const threadId = await sendTestMessages(admin, pilot, ["Before"]);
	const app = await launchConnectedApp(pilot);
	app.interceptNextResponse("listMessages", async () => {
		await sendTestMessages(admin, pilot, ["During"]);
		await waitUntil(() => app.listCachedMessages(threadId).length > 0, "the message.created frame");
	});
	await app.messaging.cache.fetchNewestMessages(threadId);
	expect(listBodies(app.listCachedMessages(threadId))).toEqual(["Before", "During"]);
});

test("a read that arrives during a fetch is kept", async () => {
	const threadId = await sendTestMessages(pilot, pilot, ["Hello"]);
	const [message] = await listAllMessages(admin, threadId);
	const app = await launchConnectedApp(pilot);
	const getHistory = () => app.messaging.cache.store.getState()[threadId];
	app.interceptNextResponse("listMessages", async () => {
		await admin.api.markThreadRead({ params: { id: threadId }, body: { messageId: message.id } });
		await waitUntil(getHistory, "the message.read frame");
	});
	await app.messaging.cache.fetchNewestMessages(threadId);
	expect(getHistory().lastReadSeqByReaderId).toEqual({ [admin.id]: 1 });
});

test("a refetch during the fetch of an older page leaves no gap", async () => {
	const bodies = buildNumberedBodies(45);
	const threadId = await sendTestMessages(admin, pilot, bodies.slice(0, 40));
	const app = await launchConnectedApp(pilot);
	const { cache } = app.messaging;
	await cache.fetchNewestMessages(threadId);
	app.getSession().realtime.stop();
	await sendTestMessages(admin, pilot, bodies.slice(40));
	app.interceptNextResponse("listMessages", () => cache.fetchNewestMessages(threadId));
	await cache.fetchOlderMessages(threadId);
	expect(listBodies(app.listCachedMessages(threadId))).toEqual(bodies);
});

test("a sign-out with a fetch in flight leaves no message in storage", async () => {
	const threadId = await sendTestMessages(admin, pilot, ["Private"]);
	const app = await launchConnectedApp(admin);
	app.interceptNextResponse("listMessages", () => app.manager.signOut());
	await Promise.allSettled([app.messaging.cache.fetchNewestMessages(threadId)]);
	expect(app.getStoredText()).not.toContain("Private");
});

test("a role change deletes the previous role's messages, queue and drafts", async () => {
	const threadId = await sendTestMessages(admin, pilot, ["Private message"]);
	const app = await launchConnectedApp(admin);
	await app.messaging.cache.fetchNewestMessages(threadId);
	app.getSession().realtime.stop();
	await app.queueMessage(pilot, "Private pending message", threadId);
	app.messaging.drafts.setDraft(pilot.id, "Private draft");
	app.manager.stop();

	const otherAdmin = await server.createUser("admin");
	await otherAdmin.api.updateUser({ params: { id: admin.id }, body: { role: "developer" } });
	const developerApp = await launchMessagingApp(server, { user: admin, device: app.device });
	await developerApp.waitForSocket();
	expect(developerApp.getStoredText()).not.toContain("Private");
	expect(developerApp.listQueuedMessages()).toEqual([]);
});
