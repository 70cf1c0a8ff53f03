import { randomUUID } from "node:crypto";
import { setTimeout as delay } from "node:timers/promises";
import { SOCKET_PATH } from "@crewlark/domain/realtime/frames";
import { systemClock } from "@crewlark/server/core/clock";
import { WebSocket } from "ws";
import { createTestApi } from "../support/test-api";
import type { TestDatabase } from "../support/test-database";
import { createTestUser } from "../support/test-user";
import { createPublishedTrip, offerSeat } from "../support/trip-fixtures";
import { waitUntil } from "../support/wait-until";

const WORKER_COUNT = 4;
const ROUND_INTERVAL_MS = 100;

/**
 * Starts workers that each publish a trip, offer it, send a message and invite a user in a loop, taking
 * `serverUrls` in turn. As in the app, a message without a receipt is sent again with the same id.
 */
export async function startWorkload(database: TestDatabase, serverUrls: string[]) {
	const target = { url: serverUrls[0], database, clock: systemClock };
	const acknowledged = { tripIds: [], offers: [], messageIds: [], invitedEmails: [] };
	const failures = [];
	const roundCounts = new Map(serverUrls.map((url) => [url, 0]));
	let isRunning = true;

	async function createWorker() {
		const [admin, pilot] = [await createTestUser(target, "admin"), await createTestUser(target, "contractor")];
		await pilot.api.registerDeviceToken({ body: { token: randomUUID(), platform: "ios" } });
		const thread = await pilot.api.findOrCreateThread({ body: {} });
		return { admin, pilot, threadId: thread.id, pendingMessageId: randomUUID() };
	}

	async function runRound(worker, url: string) {
		const admin = { id: worker.admin.id, api: createTestApi(url, worker.admin.getAccessToken) };
		const trip = await createPublishedTrip(target, admin);
		acknowledged.tripIds.push(trip.id);
		acknowledged.offers.push(await offerSeat(admin, trip, worker.pilot));

		await sendPendingMessage(worker, url);
		acknowledged.messageIds.push(worker.pendingMessageId);
		worker.pendingMessageId = randomUUID();

		const email = `${randomUUID()}@example.com`;
		await admin.api.inviteUser({ body: { email, name: "Ana Reyes", role: "developer" } });
		acknowledged.invitedEmails.push(email);
		roundCounts.set(url, roundCounts.get(url) + 1);
	}

	async function runWorker(worker, workerIndex: number) {
		for (let round = workerIndex; isRunning; round++) {
			await runRound(worker, serverUrls[round % serverUrls.length]).catch((error) => failures.push(error));
			await delay(ROUND_INTERVAL_MS);
		}
	}

	const workers = await Promise.all(Array.from({ length: WORKER_COUNT }, createWorker));
	const completion = Promise.all(workers.map(runWorker));
	return {
		acknowledged,
		failures,
		/** Waits until the server at `url` has completed three more rounds. */
		async waitForProgress(url: string) {
			const targetCount = roundCounts.get(url) + 3;
			await waitUntil(() => roundCounts.get(url) >= targetCount, `three rounds on ${url}`);
		},
		async stop() {
			isRunning = false;
			await completion;
		},
	};
}

/** The body equals the id, so that a message stored twice under different ids is still detected. */
async function sendPendingMessage({ pilot, threadId, pendingMessageId: id }, url: string) {
	const socket = new WebSocket(url + SOCKET_PATH, {
		headers: { authorization: `Bearer ${await pilot.getAccessToken()}` },
	});
	await new Promise<void>((resolve, reject) => {
		socket.on("message", (payload) => {
			const { type, data } = JSON.parse(payload.toString());
			if (type === "ready") socket.send(JSON.stringify({ type: "message.send", data: { id, threadId, body: id } }));
			if (type === "message.created" && data.id === id) resolve();
			if (type === "error") reject(data);
		});
		socket.on("error", reject);
		socket.on("close", () => reject(new Error("socket closed before the receipt")));
	}).finally(() => socket.terminate());
}
