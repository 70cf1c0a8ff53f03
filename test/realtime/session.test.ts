import { MINUTE_MS } from "@crewlark/domain/time/duration";
import { NetworkError } from "@crewlark/mobile/src/services/api.service";
import { queryKeys } from "@crewlark/mobile/src/store/queries/query-keys";
import { expect, test } from "vitest";
import { launchHeadlessApp } from "../support/headless-app";
import { setUpTestServer } from "../support/set-up-test-server";
import { createDraftTrip, editTrip } from "../support/trip-fixtures";

const server = setUpTestServer();

async function launchConnectedApp(role = "admin") {
	const user = await server.createUser(role);
	const app = await launchHeadlessApp(server, { user });
	await app.waitForSocket();
	return { user, app };
}

test("five calls and the socket that get 401 together share one refresh", async () => {
	const { app } = await launchConnectedApp();
	server.clock.advance(16 * MINUTE_MS);
	app.getSession().realtime.dropConnection();
	app.device.emitForeground();

	await Promise.all(Array.from({ length: 5 }, () => app.getSession().api.getServerInfo()));
	await app.waitForSocket();
	expect(app.requestNames.filter((name) => name === "refreshSession")).toHaveLength(1);
});

test("a refresh whose response is lost signs nobody out", async () => {
	const { app } = await launchConnectedApp();
	app.interceptNextResponse("refreshSession", () => Promise.reject(new NetworkError()));
	server.clock.advance(16 * MINUTE_MS);

	await app
		.getSession()
		.api.getServerInfo()
		.catch(() => undefined);
	await expect(app.getSession().api.getServerInfo()).resolves.toHaveProperty("version");
	expect(app.requestNames.filter((name) => name === "refreshSession")).toHaveLength(2);
});

test("tokens that could not be stored are not used, so a relaunch keeps the session", async () => {
	const { app } = await launchConnectedApp();
	const { secureStorage } = app.device.services;
	const { writeValue } = secureStorage;
	secureStorage.writeValue = () => Promise.reject(new Error("keychain unavailable"));
	server.clock.advance(16 * MINUTE_MS);
	await expect(app.getSession().api.getServerInfo()).rejects.toThrow("keychain unavailable");
	app.manager.stop();

	secureStorage.writeValue = writeValue;
	const relaunchedApp = await launchHeadlessApp(server, { device: app.device });
	await expect(relaunchedApp.getSession().api.getServerInfo()).resolves.toHaveProperty("version");
});

test("an open socket keeps delivering after its access token expires", async () => {
	const { user, app } = await launchConnectedApp();
	const trip = await createDraftTrip(server, user);
	const getTrip = app.observeQuery(queryKeys.trip(trip.id), (api) => api.getTrip({ params: trip }));
	server.clock.advance(16 * MINUTE_MS);

	await editTrip(user, trip, { notes: "After expiry" });
	await expect.poll(() => getTrip()?.notes).toBe("After expiry");
	expect(app.frames.filter(({ type }) => type === "ready")).toHaveLength(1);
});

test("a response that arrives after sign-out reaches neither storage nor the next user", async () => {
	const { user: admin, app } = await launchConnectedApp();
	const contractor = await server.createUser("contractor");
	const trip = await createDraftTrip(server, admin);
	await expect.poll(app.getStoredText).toContain(trip.id);

	const { queryClient, api } = app.getSession();
	app.interceptNextResponse("listTrips", async () => {
		await app.manager.signOut();
		await app.signInByCode(contractor);
	});
	queryClient.setQueryData(queryKeys.tripLists, await api.listTrips({ query: {} }));

	await expect.poll(app.getStoredText).toContain(contractor.email);
	const deviceText =
		app.getStoredText() + app.device.keychain.value + JSON.stringify(app.getSession().queryClient.getQueriesData({}));
	expect(deviceText).not.toMatch(new RegExp(`${trip.id}|${admin.id}`));
});

test("signing out offline keeps only the refresh token", async () => {
	const { user, app } = await launchConnectedApp("contractor");
	await expect.poll(app.getStoredText).toContain(user.id);
	app.network.setMode("refuse");

	await app.manager.signOut();
	expect([...app.device.items.keys()]).toEqual(["installed"]);
	expect(JSON.parse(app.device.keychain.value)).toEqual({ session: null, pendingSignOuts: [expect.any(String)] });
});

test("an offline sign-out ends the server's session on the next launch", async () => {
	const { app } = await launchConnectedApp("contractor");
	const { refreshToken } = JSON.parse(app.device.keychain.value).session.tokens;
	app.network.setMode("refuse");
	await app.manager.signOut();
	app.manager.stop();

	await launchHeadlessApp(server, { device: app.device });
	await expect.poll(() => app.device.keychain.value).toBeNull();
	await expect(server.publicApi.refreshSession({ body: { refreshToken } })).rejects.toMatchObject({ status: 401 });
});

test("tokens in the keychain with empty app storage, as after a reinstall, are deleted", async () => {
	const { app } = await launchConnectedApp();
	app.manager.stop();
	app.device.items.clear();

	const reinstalledApp = await launchHeadlessApp(server, { device: app.device });
	expect(reinstalledApp.manager.store.getState().status).toBe("signedOut");
	expect(app.device.keychain.value).toBeNull();
});
