import { SESSION_IDLE_TIMEOUT_MS } from "@crewlark/domain/auth/sign-in-rules";
import {
	createUserWithDevice,
	listSettledPushes,
	NEW_YORK_QUIET_HOURS,
	offerNewTrip,
	QUIET_INSTANT,
	registerDevice,
} from "@crewlark/test/support/notice-fixtures";
import { setUpTestServer } from "@crewlark/test/support/set-up-test-server";
import { createTestSession } from "@crewlark/test/support/test-user";
import { beforeEach, expect, test } from "vitest";
import { listPushDevices } from "./device-token.queries";

const server = setUpTestServer({ now: QUIET_INSTANT });
let pilot;

beforeEach(async () => {
	pilot = await createUserWithDevice(server, "contractor");
});

async function listTokens(user, now = server.clock.now()) {
	return (await listPushDevices(server.getContext().database.system, user.id, now)).map(({ token }) => token);
}

test("a stored token is passed to registerDevice", async () => {
	await expect.poll(() => server.pushGateway.registeredTokens).toContain(pilot.device.token);
});

test("registering a token again keeps its id", async () => {
	expect((await registerDevice(pilot, ` ${pilot.device.token} `)).id).toBe(pilot.device.id);
});

test("a changed token replaces the session's previous token only", async () => {
	const tabletDevice = await registerDevice(await createTestSession(server, pilot.id));
	const phoneDevice = await registerDevice(pilot);
	expect((await listTokens(pilot)).sort()).toEqual([tabletDevice.token, phoneDevice.token].sort());
});

test.each(["", "has space", "nul\0", "a".repeat(3000)])("token %# is rejected with 400", async (token) => {
	await expect(registerDevice(pilot, token)).rejects.toMatchObject({
		status: 400,
		fields: { token: expect.any(String) },
	});
});

test("a token that another user registers gets nothing more of its previous owner's", async () => {
	const nextUser = await server.createUser("contractor");
	await registerDevice(nextUser, pilot.device.token);
	await offerNewTrip(server, await server.createUser("admin"), pilot);

	expect(
		await server.database.query("select user_id from device_tokens where token = $1", [pilot.device.token]),
	).toEqual([{ user_id: nextUser.id }]);
	expect(await listSettledPushes(server, pilot)).toEqual([]);
});

test("the previous owner's late sign-out keeps the new owner's token", async () => {
	const nextUser = await server.createUser("contractor");
	await registerDevice(nextUser, pilot.device.token);
	await pilot.api.signOut({ body: {} });
	expect(await listTokens(nextUser)).toEqual([pilot.device.token]);
});

test("sign-out deletes and unregisters the token", async () => {
	await pilot.api.signOut({ body: {} });
	expect(await server.database.query("select from device_tokens where user_id = $1", [pilot.id])).toEqual([]);
	await expect.poll(() => server.pushGateway.unregisteredTokenIds).toContain(pilot.device.id);
});

test("deleteDeviceToken removes the push route", async () => {
	await pilot.api.deleteDeviceToken();
	expect(await pilot.api.getPushRoute()).toEqual({ gatewayConfigured: true, deviceCount: 0 });
});

test("the token of a session that has been idle for more than 30 days gets no push", async () => {
	const expiryMs = server.clock.now().getTime() + SESSION_IDLE_TIMEOUT_MS;
	expect(await listTokens(pilot, new Date(expiryMs))).toHaveLength(1);
	expect(await listTokens(pilot, new Date(expiryMs + 1))).toEqual([]);
});

test("acceptance check 12, developer read-only: a test push arrives, also in quiet hours", async () => {
	const developer = await createUserWithDevice(server, "developer", NEW_YORK_QUIET_HOURS);
	const socket = await developer.openSocket();
	const result = await developer.api.sendTestPush();
	expect(result).toMatchObject({ route: "push", outcome: "sent", deviceCount: 1 });
	expect(server.pushGateway.listPushes(developer.id)).toMatchObject([
		{ event: "test", payload: { id: result.noticeId } },
	]);
	expect(await socket.takeFrame("notice.created")).toMatchObject({ id: result.noticeId, showBanner: true });
});

test("the eleventh test push in a minute is rejected with 429", async () => {
	await Promise.all(Array.from({ length: 10 }, () => pilot.api.sendTestPush()));
	await expect(pilot.api.sendTestPush()).rejects.toMatchObject({ status: 429 });
});
