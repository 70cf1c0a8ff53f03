import { HOUR_MS } from "@crewlark/domain/time/duration";
import { NetworkError } from "@crewlark/mobile/src/services/api.service";
import { queryKeys } from "@crewlark/mobile/src/store/queries/query-keys";
import { listSavedTrips, SYNC_PAGE_SIZE } from "@crewlark/mobile/src/store/queries/trip-cache-sync";
import { expect, test } from "vitest";
import { launchHeadlessApp } from "../support/headless-app";
import { setUpTestServer } from "../support/set-up-test-server";
import { cancelTrip, createPublishedTrip, editTrip } from "../support/trip-fixtures";

const server = setUpTestServer();

/** An admin's connected app that has saved one trip's detail. */
async function launchWithSavedTrip() {
	const admin = await server.createUser("admin");
	const trip = await createPublishedTrip(server, admin);
	const app = await launchHeadlessApp(server, { user: admin });
	const getSavedTrip = () => app.getSession().queryClient.getQueryData(queryKeys.trip(trip.id));
	await expect.poll(getSavedTrip).toBeDefined();
	return { admin, trip, app, getSavedTrip, getConnectivity: app.getSession().connectivity.getState };
}

test("a network that rejects only WebSockets is reported until a socket opens", async () => {
	const { app, getConnectivity } = await launchWithSavedTrip();
	app.network.setMode("refuseWebSockets");
	await expect.poll(getConnectivity).toMatchObject({ isConnectionDelayed: true, isOffline: false });
	app.network.setMode("forward");
	await expect.poll(getConnectivity).toMatchObject({ isConnectionDelayed: false, isOffline: false });
});

test("a change that was missed offline loads on a network that rejects WebSockets", async () => {
	const { admin, trip, app, getSavedTrip } = await launchWithSavedTrip();
	app.network.setMode("refuse");
	await editTrip(admin, trip, { notes: "Edited offline" });
	app.network.setMode("refuseWebSockets");
	await expect.poll(() => getSavedTrip().notes).toBe("Edited offline");
});

test("a request that times out after a reconnect leaves the new connection open", async () => {
	const { app } = await launchWithSavedTrip();
	const { api, realtime } = app.getSession();
	app.interceptNextResponse("getServerInfo", async () => {
		realtime.dropConnection();
		await app.waitForSocket();
		throw new NetworkError();
	});

	await expect(api.getServerInfo()).rejects.toThrow(NetworkError);
	expect(realtime.isConnected()).toBe(true);
	expect(app.isOffline()).toBe(false);
});

test("the saved time advances when a reconnect has refetched the data", async () => {
	const { trip, app, getConnectivity } = await launchWithSavedTrip();
	app.observeQuery(queryKeys.trip(trip.id), (api) => api.getTrip({ params: trip }));
	server.clock.advance(HOUR_MS);
	app.network.closeConnections();
	await expect.poll(() => getConnectivity().syncedAtMs ?? 0).toBeGreaterThanOrEqual(server.clock.now().getTime());
});

test("an admin's saved trip that was cancelled while offline does not stay published", async () => {
	const { admin, trip, app, getSavedTrip } = await launchWithSavedTrip();
	app.network.setMode("refuse");
	await cancelTrip(admin, trip);
	app.network.setMode("forward");
	await expect.poll(() => getSavedTrip()?.status).not.toBe("published");
});

test("upcoming trips beyond the first page are saved", async () => {
	const admin = await server.createUser("admin");
	const tripIds = [];
	while (tripIds.length <= SYNC_PAGE_SIZE) tripIds.push((await createPublishedTrip(server, admin)).id);
	const { queryClient } = (await launchHeadlessApp(server, { user: admin })).getSession();
	await expect.poll(() => listSavedTrips(queryClient).map(({ id }) => id)).toEqual(expect.arrayContaining(tripIds));
});
