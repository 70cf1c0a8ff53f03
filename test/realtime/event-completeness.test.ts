import { HOUR_MS } from "@crewlark/domain/time/duration";
import { queryKeys } from "@crewlark/mobile/src/store/queries/query-keys";
import { publishEvents } from "@crewlark/server/realtime/publish-events";
import { afterAll, beforeAll, expect, test, vi } from "vitest";
import { launchHeadlessApp } from "../support/headless-app";
import { setUpTestServer } from "../support/set-up-test-server";
import { startTestServer } from "../support/test-server";
import * as fixtures from "../support/trip-fixtures";
import { waitUntil } from "../support/wait-until";

// Commands go to `server` and the apps listen on `peerServer`, so every event passes through the database.
const server = setUpTestServer();
let peerServer;
beforeAll(async () => {
	server.clock.setTime("2027-05-01T12:00Z");
	peerServer = await startTestServer({ peer: server });
});
afterAll(() => peerServer.close());

/** A trip with two pilot seats: one accepted, one offered to two people, and declined by a third. */
async function createScenario() {
	const [admin, otherAdmin, developer] = await Promise.all(
		["admin", "admin", "developer"].map((role) => server.createUser(role)),
	);
	const [accepted, offered, rival, declined, spare, outsider] = await Promise.all(
		Array.from({ length: 6 }, () => server.createUser("contractor")),
	);
	const aircraft = { registration: `N${admin.id.slice(0, 8)}`, type: "Falcon 8X" };
	const trip = await fixtures.createPublishedTrip(server, admin, { seats: { pilot: 2 }, aircraft });
	const acceptedOffer = await fixtures.acceptOffer(accepted, await fixtures.offerSeat(admin, trip, accepted));
	const openOffer = await fixtures.offerSeat(admin, trip, offered);
	await fixtures.offerSeat(admin, trip, rival);
	await fixtures.declineOffer(declined, await fixtures.offerSeat(admin, trip, declined));
	const overlappingTrip = await fixtures.createPublishedTrip(server, admin);
	await fixtures.offerSeat(admin, overlappingTrip, offered);
	const draft = await fixtures.createDraftTrip(server, admin);
	const listeners = { otherAdmin, developer, accepted, offered, rival, declined, spare, outsider };
	return { ...listeners, listeners, admin, trip, overlappingTrip, draft, acceptedOffer, openOffer };
}

async function advanceUntilStatus({ admin, trip }, hours, status) {
	server.clock.advance(hours * HOUR_MS);
	await waitUntil(async () => (await fixtures.readTrip(admin, trip)).status === status, `status ${status}`);
}

const confirmTrip = ({ offered, openOffer }) => fixtures.acceptOffer(offered, openOffer);
const startTrip = (scenario) => advanceUntilStatus(scenario, 241, "in_progress");
const delayTrip = async (scenario) => (scenario.trip = await fixtures.delayTrip(scenario.admin, scenario.trip, 6));

/** The apps are compared with fresh reads after each step. */
const STEPS_BY_ACTION = {
	"create a trip": [({ admin }) => fixtures.createPublishedTrip(server, admin)],
	"edit and publish a draft": [
		async (scenario) => (scenario.draft = await fixtures.delayTrip(scenario.admin, scenario.draft, 1)),
		({ admin, draft }) => admin.api.publishTrip({ params: draft, body: { version: draft.version } }),
	],
	"edit the notes": [({ admin, trip }) => fixtures.editTrip(admin, trip, { notes: "Bring passports" })],
	"swap the aircraft": [
		({ admin, trip }) => fixtures.editTrip(admin, trip, { aircraft: { registration: "G-SWAP", type: "Global 7500" } }),
	],
	"correct the aircraft type": [
		({ admin, trip }) => admin.api.updateAircraft({ params: trip.aircraft, body: { type: "Falcon 7X" } }),
	],
	"change the seats": [
		({ admin, trip }) => fixtures.editTrip(admin, trip, { requirements: [{ crewType: "pilot", count: 1 }] }),
	],
	"delay and acknowledge": [delayTrip, ({ accepted, trip }) => fixtures.acknowledgeChange(accepted, trip)],
	"accept, then delay out of an overlap": [confirmTrip, delayTrip],
	"offer a seat": [({ admin, trip, spare }) => fixtures.offerSeat(admin, trip, spare)],
	"remind of an offer": [({ admin, openOffer }) => admin.api.remindAssignment({ params: openOffer })],
	"decline an offer": [({ offered, openOffer }) => fixtures.declineOffer(offered, openOffer, "Training")],
	"decline an accepted seat": [({ accepted, acceptedOffer }) => fixtures.declineOffer(accepted, acceptedOffer)],
	"withdraw an offer": [({ admin, openOffer }) => fixtures.withdrawAssignment(admin, openOffer)],
	"remove accepted crew": [confirmTrip, ({ admin, openOffer }) => fixtures.withdrawAssignment(admin, openOffer)],
	"replace accepted crew": [
		({ admin, acceptedOffer, spare }) =>
			admin.api.replaceAssignment({ params: acceptedOffer, body: { userIds: [spare.id] } }),
	],
	"release the other offers": [confirmTrip, ({ admin, trip }) => admin.api.releaseOffers({ params: trip })],
	"cancel a trip": [confirmTrip, ({ admin, trip }) => fixtures.cancelTrip(admin, trip)],
	"rename a contractor": [({ accepted }) => accepted.api.updateProfile({ body: { name: "Ana Renamed" } })],
	"rename an admin": [delayTrip, ({ admin }) => admin.api.updateProfile({ body: { name: "Dana Renamed" } })],
	"deactivate a contractor": [
		async (scenario) => {
			scenario.leaver = await server.createUser("contractor");
			await fixtures.acceptOffer(
				scenario.leaver,
				await fixtures.offerSeat(scenario.admin, scenario.trip, scenario.leaver),
			);
		},
		({ admin, leaver }) => admin.api.deactivateUser({ params: leaver, body: {} }),
	],
	"leave an offer unanswered until the trip expires": [13, 228, 4].map(
		(hours) => () => server.clock.advance(hours * HOUR_MS),
	),
	"start by time and complete by hand": [
		confirmTrip,
		startTrip,
		({ admin, trip }) => fixtures.completeTrip(admin, trip),
	],
	"start and complete by time": [confirmTrip, startTrip, (scenario) => advanceUntilStatus(scenario, 28, "completed")],
};

function listReads({ trip, overlappingTrip, draft }, role) {
	const query = { limit: 200 };
	const dateRange = { from: trip.startDate, to: trip.endDate, q: trip.aircraft.registration };
	return [
		...[trip, overlappingTrip, draft].map(({ id }) => [queryKeys.trip(id), (api) => api.getTrip({ params: { id } })]),
		[[...queryKeys.tripLists, "calendar"], (api) => api.listTrips({ query: dateRange })],
		...(role === "contractor"
			? ["current", "past"].map((period) => [
					[...queryKeys.tripLists, period],
					(api) => api.listMyTrips({ query: { period } }),
				])
			: [
					[[...queryKeys.tripLists, "current"], (api) => api.listTrips({ query: { ...query, period: "current" } })],
					[[...queryKeys.tripLists, "attention"], (api) => api.countAttentionTrips()],
					[[...queryKeys.trip(trip.id), "history"], (api) => api.listTripHistory({ params: trip, query })],
					[queryKeys.deliveries(trip.id), (api) => api.listTripDeliveries({ params: trip })],
					[
						[...queryKeys.candidates],
						(api) => api.listCandidates({ params: trip, query: { ...query, crewType: "pilot" } }),
					],
				]),
		[queryKeys.notices, (api) => api.countUnreadNotices()],
	];
}

function ignoreDenial(error) {
	if (error.status !== 403 && error.status !== 404) throw error;
}

test.each(Object.entries(STEPS_BY_ACTION))(
	"%s: every role's app equals a fresh read, and an outsider hears of no trip",
	async (_action, steps) => {
		const scenario = await createScenario();
		const comparisons = [];
		const apps = {};
		for (const [label, user] of Object.entries(scenario.listeners)) {
			apps[label] = await launchHeadlessApp(peerServer, { user });
			await apps[label].waitForSocket();
			for (const [queryKey, fetchData] of listReads(scenario, user.role)) {
				const getData = apps[label].observeQuery(queryKey, fetchData);
				comparisons.push(async () => {
					const expected = await fetchData(user.api).catch(ignoreDenial);
					expect(getData(), `${label}: ${queryKey}`).toEqual(expected);
				});
			}
		}

		for (const runStep of [() => undefined, ...steps]) {
			await runStep(scenario);
			await Promise.all(comparisons.map((compareData) => vi.waitFor(compareData, { timeout: 15_000, interval: 100 })));
		}

		// Events arrive in commit order, so this one follows every event of the steps.
		const lastEvent = { type: "preferences.updated", data: { userId: scenario.outsider.id } };
		await publishEvents(server.getContext().database.system, [
			{ event: lastEvent, audience: { userIds: [scenario.outsider.id] } },
		]);
		await expect.poll(() => apps.outsider.frames).toContainEqual(lastEvent);
		expect(apps.outsider.frames.filter(({ data }) => "tripId" in data || "aircraftId" in data)).toEqual([]);
	},
);
