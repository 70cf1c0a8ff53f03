import { Messaging } from "@crewlark/mobile/src/store/messages/messaging";
import { expect, onTestFinished, test, vi } from "vitest";
import { launchHeadlessApp } from "../support/headless-app";
import { launchMessagingApp } from "../support/headless-messaging";
import { setUpTestServer } from "../support/set-up-test-server";
import { listStoredBodies, sendTestMessages } from "../support/test-messages";

const server = setUpTestServer();
const BODY = "I am sick and cannot fly";

async function launchPilotApp() {
	const pilot = await server.createUser("contractor");
	const app = await launchMessagingApp(server, { user: pilot });
	await app.waitForSocket();
	await expect.poll(app.getStoredText).toContain(pilot.email);
	return { pilot, app };
}

/** Ends the session on the server only, which the app cannot tell from an expiry. */
async function expireSession(app) {
	app.network.setMode("refuse");
	const { refreshToken } = JSON.parse(app.device.keychain.value).session.tokens;
	await server.publicApi.signOut({ body: { refreshToken } });
	app.network.setMode("forward");
	await expect.poll(() => app.manager.store.getState().sessionEnd).toHaveProperty("unsentMessageCount");
}

async function expireSessionWithQueuedMessage() {
	const { pilot, app } = await launchPilotApp();
	app.network.setMode("refuse");
	await app.queueMessage(pilot, BODY);
	await expireSession(app);
	return { pilot, app };
}

async function signInWithMessaging(app, user) {
	await app.signInByCode(user);
	const messaging = new Messaging(app.getSession());
	onTestFinished(messaging.start());
	await app.waitForSocket();
	return messaging;
}

function failKeychainWrites({ device }) {
	const spies = ["writeValue", "deleteValue"].map((method) =>
		vi.spyOn(device.services.secureStorage, method).mockRejectedValue(new Error("keychain unavailable")),
	);
	return () => spies.forEach((spy) => spy.mockRestore());
}

test("an expired session leaves only its unsent messages on the device", async () => {
	const { app } = await expireSessionWithQueuedMessage();
	expect([...app.device.items.keys()]).toEqual(["installed", expect.stringMatching(/messageQueue$/)]);
});

test("the unsent messages of an expired session are still reported after a relaunch", async () => {
	const { app } = await expireSessionWithQueuedMessage();
	const relaunchedApp = await launchHeadlessApp(server, { device: app.device });
	expect(relaunchedApp.manager.store.getState().sessionEnd).toEqual({ unsentMessageCount: 1 });
});

test("after signing in again, the author finds the message as not sent and can retry it", async () => {
	const { pilot, app } = await expireSessionWithQueuedMessage();
	const { queue } = await signInWithMessaging(app, pilot);
	const [message] = queue.store.getState();
	expect(message).toMatchObject({ body: BODY, refusalReason: "You were signed out before this was sent." });

	queue.retryMessage(message.id);
	await expect.poll(() => listStoredBodies(server, pilot)).toEqual([BODY]);
});

test("another user's sign-in deletes the unsent messages of an expired session", async () => {
	const { app } = await expireSessionWithQueuedMessage();
	await app.signInByCode(await server.createUser("contractor"));
	expect(app.getStoredText()).not.toContain(BODY);
});

test("a message whose receipt was lost before the session expired leaves the queue once it is fetched", async () => {
	const { pilot, app } = await launchPilotApp();
	const threadId = await sendTestMessages(pilot, pilot, []);
	app.network.setMode("dropResponses");
	await app.queueMessage(pilot, BODY, threadId);
	await expect.poll(() => listStoredBodies(server, pilot)).toEqual([BODY]);
	await expireSession(app);

	const { cache, queue } = await signInWithMessaging(app, pilot);
	await cache.fetchNewestMessages(threadId);
	expect(queue.store.getState()).toEqual([]);
});

test("an offline sign-out that the keychain rejects is not undone by a relaunch", async () => {
	const { app } = await launchPilotApp();
	app.network.setMode("refuse");
	const restoreKeychain = failKeychainWrites(app);
	await app.manager.signOut();
	app.manager.stop();
	restoreKeychain();

	const relaunchedApp = await launchHeadlessApp(server, { device: app.device, isOffline: true });
	expect(relaunchedApp.manager.store.getState().status).toBe("signedOut");
});

test("saved data that a sign-out could not delete is reported, and deleted by the next launch", async () => {
	const { app } = await launchPilotApp();
	vi.spyOn(app.device.services.storage, "multiRemove").mockRejectedValueOnce(new Error("storage unavailable"));
	await app.manager.signOut();
	expect(app.manager.store.getState().sessionEnd.hasCleanupFailed).toBe(true);

	await launchHeadlessApp(server, { device: app.device });
	expect([...app.device.items.keys()]).toEqual(["installed"]);
});

test("a sign-in that the keychain rejects names the cause", async () => {
	const app = await launchHeadlessApp(server, {});
	failKeychainWrites(app);
	await expect(app.signInByCode(await server.createUser("contractor"))).rejects.toThrow("couldn’t be saved");
});
