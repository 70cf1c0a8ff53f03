import { randomUUID } from "node:crypto";
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "@crewlark/domain/time/duration";
import { dumpDatabase } from "@crewlark/test/support/postgres-tools";
import { setUpTestServer } from "@crewlark/test/support/set-up-test-server";
import { sendRequest } from "@crewlark/test/support/test-api";
import { waitUntil } from "@crewlark/test/support/wait-until";
import { describe, expect, test } from "vitest";

const NEUTRAL_RESPONSE = { message: "If this account exists, a code was sent." };
const INVALID_CODE = { status: 401, code: "invalid_code" };

const server = setUpTestServer({
	now: "2027-03-01T12:00:00Z",
	limits: { signInRequestsPerIpPerMinute: 10_000, pruneIntervalMs: 100 },
});

const requestCode = (email) => server.publicApi.requestCode({ body: { email } });
const verifyCode = (email, code) => server.publicApi.verifyCode({ body: { email, code } });

async function receiveCode(email) {
	await requestCode(email);
	// Advancing the clock during a delivery would expire its lease and mail a second code.
	await waitForEmptyOutbox();
	return server.mailbox.takeSignInCode(email);
}

async function createUserWithCode() {
	const user = await server.createUser("contractor");
	return { ...user, code: await receiveCode(user.email) };
}

async function sendWrongCodes(email, validCode, count) {
	const errors = [];
	for (let index = 0; index < count; index++) {
		errors.push(await verifyCode(email, validCode === "000000" ? "000001" : "000000").catch((error) => error));
	}
	return errors.map(({ status, message }) => ({ status, message }));
}

function waitForEmptyOutbox() {
	return waitUntil(
		async () => (await server.database.query("select from private.mail_outbox")).length === 0,
		"an empty outbox",
	);
}

async function deactivateUser(id) {
	const admin = await server.createUser("admin");
	await admin.api.deactivateUser({ params: { id }, body: {} });
}

test("the address and the code are accepted as people type them", async () => {
	const { id, email } = await server.createUser("contractor");
	const typedEmail = ` ${email.toUpperCase()} `;
	await requestCode(typedEmail);
	const code = await server.mailbox.takeSignInCode(email);
	expect(await verifyCode(typedEmail, `${code.slice(0, 3)} ${code.slice(3)}`)).toMatchObject({ user: { id } });
});

test("a code works once, also when it is sent twice at the same moment", async () => {
	const { email, code } = await createUserWithCode();
	const results = await Promise.allSettled([verifyCode(email, code), verifyCode(email, code)]);
	expect(results.map(({ status }) => status).sort()).toEqual(["fulfilled", "rejected"]);
});

test("a code works just under 10 minutes after it was sent", async () => {
	const { email, code } = await createUserWithCode();
	server.clock.advance(10 * MINUTE_MS - 1);
	expect(await verifyCode(email, code)).toHaveProperty("accessToken");
});

test("a code expires after 10 minutes", async () => {
	const { email, code } = await createUserWithCode();
	server.clock.advance(10 * MINUTE_MS);
	await expect(verifyCode(email, code)).rejects.toMatchObject(INVALID_CODE);
});

test("a code works on the fifth try", async () => {
	const { email, code } = await createUserWithCode();
	await sendWrongCodes(email, code, 4);
	expect(await verifyCode(email, code)).toHaveProperty("accessToken");
});

test("a code is void after five concurrent wrong tries", async () => {
	const { email, code } = await createUserWithCode();
	await Promise.all(Array.from({ length: 5 }, () => sendWrongCodes(email, code, 1)));
	await expect(verifyCode(email, code)).rejects.toMatchObject(INVALID_CODE);
});

test("a new code replaces the old one", async () => {
	const { email, code } = await createUserWithCode();
	await receiveCode(email);
	await expect(verifyCode(email, code)).rejects.toMatchObject(INVALID_CODE);
});

test("a code does not work for another address", async () => {
	const { code } = await createUserWithCode();
	const other = await createUserWithCode();
	await expect(verifyCode(other.email, code)).rejects.toMatchObject(INVALID_CODE);
});

describe("after ten wrong tries across two codes", () => {
	async function createLockedOutUser() {
		const { email, code } = await createUserWithCode();
		await sendWrongCodes(email, code, 5);
		await sendWrongCodes(email, await receiveCode(email), 5);
		return { email, code: await receiveCode(email) };
	}

	test("a new code has to wait", async () => {
		const { email, code } = await createLockedOutUser();
		await expect(verifyCode(email, code)).rejects.toMatchObject({
			status: 429,
			message: "Too many wrong codes. Try again in a minute.",
		});
	});

	test("a new code works after 30 seconds", async () => {
		const { email, code } = await createLockedOutUser();
		server.clock.advance(30 * SECOND_MS);
		expect(await verifyCode(email, code)).toHaveProperty("accessToken");
	});
});

test("wrong codes get the same responses for active, unknown and deactivated addresses", async () => {
	const [active, deactivated] = [await createUserWithCode(), await createUserWithCode()];
	await deactivateUser(deactivated.id);
	const expectedResponses = await sendWrongCodes(active.email, active.code, 12);
	expect(await sendWrongCodes(deactivated.email, deactivated.code, 12)).toEqual(expectedResponses);
	expect(await sendWrongCodes(`${randomUUID()}@example.com`, null, 12)).toEqual(expectedResponses);
});

test("an unknown address gets the neutral message and no mail", async () => {
	const email = `${randomUUID()}@example.com`;
	expect(await requestCode(email)).toEqual(NEUTRAL_RESPONSE);
	await waitForEmptyOutbox();
	expect(server.mailbox.listMails(email)).toEqual([]);
});

test("acceptance check 11, deactivated user: gets the neutral message and cannot sign in", async () => {
	const { id, email, code } = await createUserWithCode();
	await deactivateUser(id);
	expect(await requestCode(email)).toEqual(NEUTRAL_RESPONSE);
	await waitForEmptyOutbox();
	expect(server.mailbox.listMails(email)).toEqual([]);
	await expect(verifyCode(email, code)).rejects.toMatchObject(INVALID_CODE);
});

test("eight requests in an hour all get the neutral message, and five codes are mailed", async () => {
	const { email } = await server.createUser("contractor");
	const responses = await Promise.all(Array.from({ length: 8 }, () => requestCode(email)));
	await waitForEmptyOutbox();
	expect(responses).toEqual(Array(8).fill(NEUTRAL_RESPONSE));
	expect(server.mailbox.listMails(email)).toHaveLength(5);
});

test("requests made before an invitation do not count against the invitee", async () => {
	const email = "early.invitee@example.com";
	const admin = await server.createUser("admin");
	for (let index = 0; index < 5; index++) await requestCode(email);
	await waitForEmptyOutbox();
	server.clock.advance(MINUTE_MS);
	await admin.api.inviteUser({ body: { email, name: "Ana Reyes", role: "contractor", crewType: "pilot" } });
	await server.mailbox.takeMail(email, /invitation/);
	expect(await verifyCode(email, await receiveCode(email))).toHaveProperty("accessToken");
});

test("a limited address gets a code again after an hour", async () => {
	const { email } = await server.createUser("contractor");
	for (let index = 0; index < 5; index++) await receiveCode(email);
	server.clock.advance(HOUR_MS);
	expect(await verifyCode(email, await receiveCode(email))).toHaveProperty("accessToken");
});

test("after concurrent requests, the last mail holds the valid code", async () => {
	const { email } = await server.createUser("contractor");
	await Promise.all(Array.from({ length: 4 }, () => requestCode(email)));
	await waitForEmptyOutbox();
	const [code] = /\d{6}/.exec(server.mailbox.listMails(email).at(-1).text);
	expect(await verifyCode(email, code)).toHaveProperty("accessToken");
});

test("neither the database nor the log holds a code or an unknown address", async () => {
	const { code } = await createUserWithCode();
	await requestCode("stranger@example.com");
	await sendWrongCodes("stranger@example.com", null, 1);
	const storedText = (await dumpDatabase(server.database.url, "--data-only")) + server.logLines.join();
	expect(storedText).not.toMatch(new RegExp(`stranger|(?<![\\w.])${code}\\b`));
});

test("the record of an address is pruned a day after its last use", async () => {
	const { id } = await createUserWithCode();
	server.clock.advance(DAY_MS + 1);
	await expect
		.poll(() => server.database.query("select from private.sign_in_attempts where user_id = $1", [id]))
		.toEqual([]);
});

describe("the per-IP limit", () => {
	const limitedServer = setUpTestServer({ limits: { signInRequestsPerIpPerMinute: 2 } });

	test.each([
		["/auth/code", [200, 200, 429]],
		["/auth/verify", [401, 401, 429]],
		["/auth/refresh", [401, 401, 401]],
	])("three calls of %s respond with %j", async (path, expectedStatuses) => {
		const body = { email: "ana@example.com", code: "123456", refreshToken: "invalid" };
		const responses = await Promise.all(
			expectedStatuses.map(() => sendRequest(limitedServer.url, "POST", path, { body })),
		);
		expect(responses.map(({ status }) => status).sort()).toEqual(expectedStatuses);
	});
});
