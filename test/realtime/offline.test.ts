import { HOUR_MS } from "@crewlark/domain/time/duration";
import { queryKeys } from "@crewlark/mobile/src/store/queries/query-keys";
import { expect, onTestFinished, test, vi } from "vitest";
import { launchHeadlessApp } from "../support/headless-app";
import { setUpTestServer } from "../support/set-up-test-server";
import { cancelTrip, createCrewedTrip, editTrip } from "../support/trip-fixtures";

const server = setUpTestServer();
const CALENDAR_KEY = [...queryKeys.tripLists, "calendar"];

/** A pilot's app that has saved one trip's detail, and a list that no screen shows any longer. */
async function launchWithSavedTrip(options = {}) {
	const [admin, pilot] = [await server.createUser("admin"), await server.createUser("contractor")];
	const trip = await createCrewedTrip(server, admin, [pilot], { notes: "Saved notes" });
	const app = await launchHeadlessApp(server, { user: pilot, ...options });
	await app.waitForSocket();
	app.getSession().queryClient.setQueryData(CALENDAR_KEY, await pilot.api.listTrips({ query: {} }));
	await expect.poll(app.getStoredText).toMatch(/Saved notes.*calendar/);
	return { admin, trip, app };
}

test("an edit updates the saved detail of a trip that no screen shows", async () => {
	const { admin, trip, app } = await launchWithSavedTrip();
	await editTrip(admin, trip, { notes: "Edited notes" });
	await expect.poll(app.getStoredText).toContain("Edited notes");
});

test("saved trips survive a failed refetch and an offline relaunch 34 hours later", async () => {
	const { trip, app } = await launchWithSavedTrip();
	app.network.setMode("refuse");
	await app.getSession().queryClient.prefetchQuery({
		queryKey: CALENDAR_KEY,
		queryFn: () => app.getSession().api.listTrips({ query: {} }),
		staleTime: 0,
	});
	await expect.poll(app.getStoredText).toContain('"errorUpdateCount":1');
	const { syncedAtMs } = app.getSession().connectivity.getState();
	app.manager.stop();

	vi.useFakeTimers({ toFake: ["Date"], now: Date.now() + 34 * HOUR_MS });
	onTestFinished(() => vi.useRealTimers());
	const { queryClient, connectivity } = (
		await launchHeadlessApp(server, { device: app.device, isOffline: true })
	).getSession();
	expect(queryClient.getQueryData(CALENDAR_KEY).items).toMatchObject([{ id: trip.id }]);
	expect(queryClient.getQueryData(queryKeys.trip(trip.id))).toMatchObject({ notes: "Saved notes" });
	await expect.poll(connectivity.getState).toMatchObject({ isOffline: true, syncedAtMs });
});

test("a cancelled trip leaves the contractor's saved data", async () => {
	const { admin, trip, app } = await launchWithSavedTrip();
	await cancelTrip(admin, trip);
	await expect.poll(app.getStoredText).not.toContain(trip.code);
});

test("a trip that was cancelled while offline leaves the saved data on reconnect", async () => {
	const { admin, trip, app } = await launchWithSavedTrip();
	app.network.setMode("refuse");
	await cancelTrip(admin, trip);
	app.network.setMode("forward");
	await expect.poll(app.getStoredText).not.toContain(trip.code);
});

test("a network change does not mark the app offline while the server answers", async () => {
	const { app } = await launchWithSavedTrip();
	app.device.emitNetworkChange();
	await expect.poll(() => app.frames).toContainEqual({ type: "pong", data: {} });
	expect(app.isOffline()).toBe(false);
});

test("an unreachable server marks the app offline, and recovery clears it, without any network change", async () => {
	const { app } = await launchWithSavedTrip();
	app.network.setMode("refuse");
	await expect.poll(app.isOffline).toBe(true);
	app.network.setMode("forward");
	await expect.poll(app.isOffline).toBe(false);
});

test("a server that does not answer within the timeout counts as unreachable", async () => {
	const { app } = await launchWithSavedTrip({ timeoutMs: 2000 });
	app.network.setMode("dropAll");
	await expect(app.getSession().api.getServerInfo()).rejects.toMatchObject({ name: "NetworkError" });
	expect(app.isOffline()).toBe(true);
});
