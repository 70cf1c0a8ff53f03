import { randomUUID } from "node:crypto";
import { MINUTE_MS, SECOND_MS } from "@crewlark/domain/time/duration";
import { FaultyPushGateway } from "@crewlark/test/support/faulty-push-gateway";
import {
	createUserWithDevice,
	listInbox,
	listSettledMails,
	NEW_YORK_QUIET_HOURS,
	offerNewTrip,
	QUIET_END_INSTANT,
	QUIET_INSTANT,
	registerDevice,
	waitForDeliveries,
} from "@crewlark/test/support/notice-fixtures";
import { setUpTestServer } from "@crewlark/test/support/set-up-test-server";
import { startTestServer } from "@crewlark/test/support/test-server";
import { createTestSession } from "@crewlark/test/support/test-user";
import { cancelTrip, createCrewedTrip, delayTrip } from "@crewlark/test/support/trip-fixtures";
import { waitUntil } from "@crewlark/test/support/wait-until";
import { afterEach, beforeAll, beforeEach, describe, expect, onTestFinished, test } from "vitest";
import { callGateway } from "./call-gateway";
import { pushSender } from "./push-sender";

/** Longer than the test timeout, so that a test fails when a send waits for a hanging one. */
const limits = { pushTimeoutMs: 10 * MINUTE_MS };
const gateway = new FaultyPushGateway();
const server = setUpTestServer({ now: QUIET_INSTANT, createPushGateway: () => gateway, limits });
let admin;
let pilot;

beforeAll(async () => {
	admin = await createUserWithDevice(server, "admin", { emailMissed: false });
});
beforeEach(async () => {
	pilot = await createUserWithDevice(server, "contractor");
});
afterEach(() => gateway.clearFaults());

async function listPushes(user, event) {
	await waitForDeliveries(server, user);
	return gateway.listPushes(user.id).filter((push) => push.event === event);
}

describe("a rejecting gateway", () => {
	test("a failed send is recorded as an error and shown as retrying", async () => {
		gateway.rejectedKeys.add(pilot.id);
		await offerNewTrip(server, admin, pilot);
		await waitForDeliveries(server, pilot);
		expect(await server.database.query("select source, message from error_entries")).toContainEqual({
			source: "push",
			message: "Error: gateway unavailable",
		});
		expect((await listInbox(pilot))[0].delivery).toMatchObject({ state: "retrying", pushedAt: null });
	});

	test("the retry delay doubles from 2 seconds", async () => {
		gateway.rejectedKeys.add(pilot.id);
		await offerNewTrip(server, admin, pilot);
		await waitForDeliveries(server, pilot);
		server.clock.advance(2 * SECOND_MS);
		await waitForDeliveries(server, pilot);
		gateway.clearFaults();

		server.clock.advance(3 * SECOND_MS);
		expect(await listPushes(pilot, "newAssignment")).toEqual([]);
		server.clock.advance(SECOND_MS);
		expect(await listPushes(pilot, "newAssignment")).toHaveLength(1);
	});

	test("a failed change is merged into the next one and never arrives after it", async () => {
		const trip = await createCrewedTrip(server, admin, [pilot]);
		gateway.rejectedKeys.add(pilot.id);
		const delayed = await delayTrip(admin, trip, 1);
		await waitForDeliveries(server, pilot);
		gateway.clearFaults();

		await delayTrip(admin, delayed, 2);
		server.clock.advance(MINUTE_MS);
		expect(await listPushes(pilot, "tripChanged")).toMatchObject([
			{ payload: { body: expect.stringContaining("3 h later") } },
		]);
	});

	test("a test push reports the failure", async () => {
		gateway.rejectedKeys.add(pilot.id);
		expect(await pilot.api.sendTestPush()).toMatchObject({ route: "push", outcome: "failed" });
	});

	test("a failed registerDevice is retried", async () => {
		const token = randomUUID();
		gateway.rejectedKeys.add(token);
		await registerDevice(pilot, token);
		await expect
			.poll(() => server.database.query("select from private.token_jobs where failure_count = 1"))
			.toHaveLength(1);
		gateway.clearFaults();
		server.clock.advance(2 * SECOND_MS);
		await expect.poll(() => gateway.registeredTokens).toContain(token);
	});
});

describe("invalid tokens", () => {
	test("only the invalid token is deleted and unregistered", async () => {
		await registerDevice(await createTestSession(server, pilot.id));
		gateway.invalidTokenIds.push(pilot.device.id);
		expect(await pilot.api.sendTestPush()).toMatchObject({ route: "push", outcome: "sent", deviceCount: 1 });
		await expect.poll(() => gateway.unregisteredTokenIds).toContain(pilot.device.id);
	});

	test("a notice whose only token is invalid is mailed immediately and not recorded as pushed", async () => {
		gateway.invalidTokenIds.push(pilot.device.id);
		await offerNewTrip(server, admin, pilot);
		expect(await listSettledMails(server, pilot)).toHaveLength(1);
		expect((await listInbox(pilot))[0].delivery).toMatchObject({ state: "emailed", pushedAt: null });
	});
});

describe("a hanging gateway", () => {
	test("a call that never settles is rejected after its timeout", async () => {
		await expect(callGateway("send", 1, () => new Promise(() => undefined))).rejects.toThrow(
			"PushGateway.send timed out after 1 ms",
		);
	});

	test("one user's hanging send does not delay another user's", async () => {
		const otherPilot = await createUserWithDevice(server, "contractor");
		gateway.hangingUserIds.add(otherPilot.id);
		await offerNewTrip(server, admin, otherPilot);
		await waitUntil(() => gateway.hangingCalls.length === 1, "a hanging send");
		await offerNewTrip(server, admin, pilot);
		expect(await listPushes(pilot, "newAssignment")).toHaveLength(1);
	});

	test("a cancellation is sent while regular sends hang at full concurrency", async () => {
		const trip = await createCrewedTrip(server, admin, [pilot]);
		await waitForDeliveries(server, pilot);
		const developer = await createUserWithDevice(server, "developer");
		gateway.hangingUserIds.add(developer.id);
		await server.database.query(
			"insert into notices (user_id, user_role, kind, actor_id, created_at) select $1, 'developer', 'test', $1, $2 from generate_series(0, $3)",
			[developer.id, server.clock.now(), pushSender.maxConcurrency],
		);
		await waitUntil(() => gateway.hangingCalls.length === pushSender.maxConcurrency, "full concurrency");

		await cancelTrip(admin, trip);
		expect(await listPushes(pilot, "tripChanged")).toMatchObject([{ urgent: true }]);
		expect(gateway.hangingCalls).toHaveLength(pushSender.maxConcurrency);
	});

	test("the mail is sent while the push hangs", async () => {
		gateway.hangingUserIds.add(pilot.id);
		const { trip } = await offerNewTrip(server, admin, pilot);
		server.clock.advance(10 * MINUTE_MS);
		expect((await server.mailbox.takeMail(pilot.email)).subject).toContain(trip.code);
	});
});

describe("restarts and several servers", () => {
	test("a held notice that became due while the server was down is sent at start-up", async () => {
		const quietPilot = await createUserWithDevice(server, "contractor", NEW_YORK_QUIET_HOURS);
		await offerNewTrip(server, admin, quietPilot);
		await waitForDeliveries(server, quietPilot);
		await server.stop();
		server.clock.setTime(QUIET_END_INSTANT);
		await server.start();
		expect(await listPushes(quietPilot, "newAssignment")).toHaveLength(1);
	});

	test("another server repeats a send that its process never finished within two minutes", async () => {
		const stalledGateway = new FaultyPushGateway();
		stalledGateway.hangingUserIds.add(pilot.id);
		await server.stop();
		const stalledServer = await startTestServer({ peer: server, createPushGateway: () => stalledGateway });
		onTestFinished(() => {
			stalledGateway.clearFaults();
			return stalledServer.close();
		});
		await offerNewTrip(stalledServer, { ...admin, ...(await createTestSession(stalledServer, admin.id)) }, pilot);
		await waitUntil(() => stalledGateway.hangingCalls.length === 1, "a hanging send");
		await server.start();

		server.clock.advance(2 * MINUTE_MS - 5 * SECOND_MS);
		expect(await listPushes(pilot, "newAssignment")).toHaveLength(1);
	});

	test("two servers release each person's held edits as one push and one banner", async () => {
		const peer = await startTestServer({ peer: server, createPushGateway: () => gateway });
		onTestFinished(() => peer.close());
		const crew = await Promise.all(
			Array.from({ length: 6 }, () => createUserWithDevice(server, "contractor", NEW_YORK_QUIET_HOURS)),
		);
		const sockets = await Promise.all(
			crew.map((member, index) => member.openSocket(index % 2 ? peer.url : server.url)),
		);
		await delayTrip(admin, await delayTrip(admin, await createCrewedTrip(server, admin, crew), 1), 1);

		server.clock.setTime(QUIET_END_INSTANT);
		for (const member of crew) expect(await listPushes(member, "tripChanged")).toHaveLength(1);
		for (const socket of sockets) {
			expect((await socket.takeFrame("notice.created", ({ showBanner }) => showBanner)).body).toContain("2 h later");
			expect(socket.frames.filter(({ data }) => data.showBanner)).toEqual([]);
		}
	});
});
