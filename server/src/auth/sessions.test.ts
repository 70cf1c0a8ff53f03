import { DAY_MS, MINUTE_MS } from "@crewlark/domain/time/duration";
import { setUpTestServer } from "@crewlark/test/support/set-up-test-server";
import { signInByMail } from "@crewlark/test/support/sign-in";
import { createTestApi } from "@crewlark/test/support/test-api";
import { createTestSession } from "@crewlark/test/support/test-user";
import { describe, expect, test } from "vitest";

const UNAUTHORIZED = { status: 401, code: "unauthorized" };
const server = setUpTestServer({ now: "2027-03-01T12:00:00Z" });

const refreshSession = ({ refreshToken }) => server.publicApi.refreshSession({ body: { refreshToken } });
const getProfile = ({ accessToken }) => createTestApi(server.url, () => accessToken).getProfile();

async function createSignedInUser() {
	const user = await server.createUser("contractor");
	return { ...user, ...(await user.getTokens()) };
}

test("an access token expires after 15 minutes", async () => {
	const user = await createSignedInUser();
	server.clock.advance(14 * MINUTE_MS);
	await getProfile(user);
	server.clock.advance(MINUTE_MS);
	await expect(getProfile(user)).rejects.toMatchObject(UNAUTHORIZED);
});

test("concurrent requests each get their own session", async () => {
	const users = await Promise.all(Array.from({ length: 10 }, createSignedInUser));
	await users[0].api.signOut({ body: {} });
	const results = await Promise.all(users.map((user) => getProfile(user).catch((error) => error)));
	expect(results).toMatchObject([UNAUTHORIZED, ...users.slice(1).map(({ id }) => ({ id }))]);
});

test("a socket outlives its access token", async () => {
	const socket = await (await createSignedInUser()).openSocket();
	server.clock.advance(DAY_MS);
	socket.sendFrame("ping");
	expect(await socket.takeFrame("pong")).toEqual({});
});

test("a refresh token is not an access token", async () => {
	const { refreshToken } = await createSignedInUser();
	await expect(getProfile({ accessToken: refreshToken })).rejects.toMatchObject(UNAUTHORIZED);
});

test("an access token is not a refresh token", async () => {
	const { accessToken } = await createSignedInUser();
	await expect(refreshSession({ refreshToken: accessToken })).rejects.toMatchObject(UNAUTHORIZED);
});

describe("refresh", () => {
	test("rotates both tokens", async () => {
		const user = await createSignedInUser();
		server.clock.advance(DAY_MS);
		const tokens = await refreshSession(user);
		expect(tokens.refreshToken).not.toBe(user.refreshToken);
		expect(await getProfile(tokens)).toMatchObject({ id: user.id });
	});

	test("returns the same successor to a retry after a lost reply", async () => {
		const user = await createSignedInUser();
		const lostTokens = await refreshSession(user);
		server.clock.advance(DAY_MS);
		const tokens = await refreshSession(user);
		expect(tokens.refreshToken).toBe(lostTokens.refreshToken);
		expect(await getProfile(tokens)).toMatchObject({ id: user.id });
	});

	test("returns the same successor to five concurrent calls", async () => {
		const user = await createSignedInUser();
		const results = await Promise.all(Array.from({ length: 5 }, () => refreshSession(user)));
		expect(new Set(results.map(({ refreshToken }) => refreshToken)).size).toBe(1);
	});

	test.each([
		["access token", getProfile],
		["refresh token", refreshSession],
	])("ends the session when the old token is reused after its successor's %s", async (_name, useTokens) => {
		const user = await createSignedInUser();
		const socket = await user.openSocket();
		const successor = await refreshSession(user);
		await useTokens(successor);
		await expect(refreshSession(user)).rejects.toMatchObject(UNAUTHORIZED);
		await expect(getProfile(successor)).rejects.toMatchObject(UNAUTHORIZED);
		expect(await socket.closeCode).toBe(4401);
	});
});

describe("a session last used on 1 March at 12:00Z", () => {
	test("refreshes on 31 March at 11:59Z", async () => {
		const user = await createSignedInUser();
		server.clock.setTime("2027-03-31T11:59:00Z");
		expect(await refreshSession(user)).toHaveProperty("accessToken");
	});

	test("does not refresh on 31 March at 12:01Z", async () => {
		const user = await createSignedInUser();
		server.clock.setTime("2027-03-31T12:01:00Z");
		await expect(refreshSession(user)).rejects.toMatchObject(UNAUTHORIZED);
	});

	test("gets another 30 days from each use", async () => {
		const user = await createSignedInUser();
		server.clock.advance(29 * DAY_MS);
		const tokens = await refreshSession(user);
		server.clock.advance(29 * DAY_MS);
		expect(await refreshSession(tokens)).toHaveProperty("accessToken");
	});

	test("is pruned by a server that starts in April", async () => {
		const { sessionId } = await createSignedInUser();
		await server.stop();
		server.clock.setTime("2027-04-01T00:00:00Z");
		await server.start();
		await expect
			.poll(() => server.database.query("select from private.sessions where id = $1", [sessionId]))
			.toEqual([]);
	});
});

describe("sign-out", () => {
	test("with the bearer token and no body ends the session and closes its socket", async () => {
		const user = await createSignedInUser();
		const socket = await user.openSocket();
		await user.sendRequest("POST", "/auth/signout");
		await expect(getProfile(user)).rejects.toMatchObject(UNAUTHORIZED);
		await expect(refreshSession(user)).rejects.toMatchObject(UNAUTHORIZED);
		expect(await socket.closeCode).toBe(4401);
	});

	test("with a refresh token ends that session and not the bearer token's", async () => {
		const [previousUser, currentUser] = [await createSignedInUser(), await createSignedInUser()];
		await currentUser.api.signOut({ body: { refreshToken: previousUser.refreshToken } });
		await expect(getProfile(previousUser)).rejects.toMatchObject(UNAUTHORIZED);
		expect(await getProfile(currentUser)).toMatchObject({ id: currentUser.id });
	});

	test("keeps the user's other sessions", async () => {
		const user = await createSignedInUser();
		const otherSession = await createTestSession(server, user.id);
		await user.api.signOut({ body: {} });
		expect(await otherSession.api.getProfile()).toMatchObject({ id: user.id });
	});

	test("succeeds when it is repeated", async () => {
		const user = await createSignedInUser();
		await user.api.signOut({ body: {} });
		await expect(user.api.signOut({ body: {} })).resolves.toBeUndefined();
	});

	test("without a token responds with 401", async () => {
		await expect(server.publicApi.signOut({ body: {} })).rejects.toMatchObject(UNAUTHORIZED);
	});
});

test("sign-in and sign-out are audited", async () => {
	const admin = await server.createUser("admin");
	const { api } = await signInByMail(server, admin.email);
	await api.signOut({ body: {} });
	const { items } = await admin.api.listAuditEntries({ query: { actorId: admin.id } });
	expect(items.map(({ action }) => action)).toEqual(["user.signed_out", "user.signed_in"]);
});
