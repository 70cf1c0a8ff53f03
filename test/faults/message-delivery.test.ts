import fc from "fast-check";
import { expect, test } from "vitest";
import { launchMessagingApp } from "../support/headless-messaging";
import { setUpTestServer } from "../support/set-up-test-server";
import { buildNumberedBodies, listStoredBodies } from "../support/test-messages";
import { waitUntil } from "../support/wait-until";

const SEED = 20270506;
const MESSAGE_COUNT = 200;
const CUT_COUNT = 30;
const RESTART_INDEX = 100;
const TIMEOUT_MS = 120_000;

const server = setUpTestServer();

/** Returns the moment at which the socket is cut, for `CUT_COUNT` random entries of `bodies`. */
function generateCuts(bodies: string[]) {
	const cutArbitrary = fc.tuple(
		fc.constantFrom(...bodies),
		fc.constantFrom("beforeSend", "afterSend", "beforeReceipt"),
	);
	const cutsArbitrary = fc.uniqueArray(cutArbitrary, {
		minLength: CUT_COUNT,
		maxLength: CUT_COUNT,
		selector: ([body]) => body,
	});
	return new Map(fc.sample(fc.noBias(cutsArbitrary), { seed: SEED, numRuns: 1 })[0]);
}

async function isMessageStored(id: string): Promise<boolean> {
	return (await server.database.query("select from messages where id = $1", [id])).length > 0;
}

/** Cuts the connection of `app` at the first attempt to send each body in `cutByBody`, and deletes that entry. */
function injectCuts({ getSession, network }, cutByBody: Map<string, string>, onCut: () => void): void {
	const { realtime } = getSession();
	const sendFrame = realtime.sendFrame.bind(realtime);
	realtime.sendFrame = (frame) => {
		const cut = cutByBody.get(frame.data.body);
		if (cutByBody.delete(frame.data.body)) onCut();
		if (cut === "beforeSend") network.closeConnections();
		if (cut === "afterSend") setTimeout(network.closeConnections);
		if (cut === "beforeReceipt") {
			network.setMode("dropResponses");
			const isSettled = async () => !realtime.isConnected() || isMessageStored(frame.data.id);
			void waitUntil(isSettled, "a stored message").then(() => network.setMode("forward"));
		}
		return sendFrame(frame);
	};
}

/** Reports a network change shortly after each disconnect, as a phone does, which skips the reconnect backoff. */
function reconnectPromptly({ getSession, device }): void {
	getSession().realtime.status.subscribe((status) => {
		if (status === "waiting") setTimeout(device.emitNetworkChange, 25);
	});
}

test(
	"200 messages arrive once and in order through socket cuts and a server restart",
	async () => {
		const admin = await server.createUser("admin");
		const pilot = await server.createUser("contractor");
		const { id: threadId } = await pilot.api.findOrCreateThread({ body: {} });
		const sender = await launchMessagingApp(server, { user: pilot });
		const recipient = await launchMessagingApp(server, { user: admin });
		const bodies = buildNumberedBodies(MESSAGE_COUNT);
		const cutByBody = generateCuts(bodies);
		injectCuts(sender, cutByBody, recipient.network.closeConnections);
		[sender, recipient].forEach(reconnectPromptly);

		await Promise.all(bodies.map((body) => sender.queueMessage(pilot, body, threadId)));
		await waitUntil(
			() => sender.listQueuedMessages().length <= MESSAGE_COUNT - RESTART_INDEX,
			"the restart index",
			TIMEOUT_MS,
		);
		await server.stop();
		expect(sender.listQueuedMessages()).not.toEqual([]);
		await server.start();
		await waitUntil(() => sender.listQueuedMessages().length === 0, "an empty queue", TIMEOUT_MS);

		await recipient.messaging.cache.fetchNewestMessages(threadId);
		while (recipient.listCachedMessages(threadId)[0].seq > 1)
			await recipient.messaging.cache.fetchOlderMessages(threadId);

		expect(cutByBody.size).toBe(0);
		expect(await listStoredBodies(server, pilot)).toEqual(bodies);
		expect(sender.listCachedMessages(threadId).map(({ body }) => body)).toEqual(bodies);
		expect(recipient.listCachedMessages(threadId).map(({ body }) => body)).toEqual(bodies);
	},
	2 * TIMEOUT_MS,
);
