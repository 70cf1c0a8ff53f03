import { DAY_MS } from "@crewlark/domain/time/duration";
import { setUpTestServer } from "@crewlark/test/support/set-up-test-server";
import { startTestServer } from "@crewlark/test/support/test-server";
import { moveClock } from "@crewlark/test/support/trip-events";
import {
	createCrewedTrip,
	createPublishedTrip,
	delayTrip,
	listHistoryActions,
	readTrip,
	withdrawAssignment,
} from "@crewlark/test/support/trip-fixtures";
import { beforeEach, describe, expect, onTestFinished, test } from "vitest";

const NOW = "2027-11-01T12:00:00Z";
const server = setUpTestServer({ now: NOW, limits: { sweepIntervalMs: 25 } });
let admin, pilot;

beforeEach(async () => {
	admin = await server.createUser("admin");
	pilot = await server.createUser("contractor");
});

async function readStatusAt(trip, instant) {
	await moveClock(server, instant);
	return (await readTrip(admin, trip)).status;
}

test("a confirmed trip starts at startAt", async () => {
	const trip = await createCrewedTrip(server, admin, [pilot]);
	expect(await readStatusAt(trip, Date.parse(trip.startAt) - 1)).toBe("confirmed");
	expect(await readStatusAt(trip, trip.startAt)).toBe("in_progress");
});

test("a trip completes 24 elapsed hours after its end, across a clock change", async () => {
	const legs = [
		{ origin: "KPBI", destination: "KTEB", departLocal: "2027-11-06T15:00", arriveLocal: "2027-11-06T18:00" },
	];
	const trip = await createCrewedTrip(server, admin, [pilot], { legs });
	expect(await readStatusAt(trip, "2027-11-07T21:59:59Z")).toBe("in_progress");
	expect(await readStatusAt(trip, "2027-11-07T22:00:00Z")).toBe("completed");
});

test("an unfilled trip stays published", async () => {
	const trip = await createPublishedTrip(server, admin);
	expect(await readStatusAt(trip, Date.parse(trip.endAt) + 2 * DAY_MS)).toBe("published");
});

test("a delayed trip does not start at its old time", async () => {
	const trip = await createCrewedTrip(server, admin, [pilot]);
	await delayTrip(admin, trip, 6);
	expect(await readStatusAt(trip, trip.startAt)).toBe("confirmed");
});

test("a trip that was moved earlier starts at its new time", async () => {
	const trip = await delayTrip(admin, await createCrewedTrip(server, admin, [pilot]), -200);
	expect(await readStatusAt(trip, trip.startAt)).toBe("in_progress");
});

test("a timed change has no actor and keeps the version", async () => {
	const trip = await createCrewedTrip(server, admin, [pilot]);
	await moveClock(server, trip.startAt);
	const { items } = await admin.api.listTripHistory({ params: { id: trip.id }, query: {} });
	expect(items[0]).toMatchObject({ action: "trip.started", actorId: null });
	expect(await readTrip(admin, trip)).toMatchObject({ version: trip.version });
});

test("two servers catch up after downtime and apply each transition once", async () => {
	const trips = [];
	for (let index = 1; index <= 12; index++) {
		trips.push(await createCrewedTrip(server, admin, [pilot], { startInHours: index * 4 }));
	}
	const peer = await startTestServer({ peer: server, limits: { sweepIntervalMs: 25 } });
	onTestFinished(() => peer.close());

	await Promise.all([server.stop(), peer.stop()]);
	server.clock.advance(5 * DAY_MS);
	await Promise.all([server.start(), peer.start()]);
	await moveClock(server, server.clock.now());

	for (const trip of trips) {
		expect((await listHistoryActions(admin, trip)).slice(-3)).toEqual([
			"trip.confirmed",
			"trip.started",
			"trip.completed",
		]);
	}
});

describe("before the job has run", () => {
	const idleServer = setUpTestServer({ now: NOW, limits: { sweepIntervalMs: DAY_MS } });

	test("a removal after startAt finds the trip in progress", async () => {
		const coordinator = await idleServer.createUser("admin");
		const trip = await createCrewedTrip(idleServer, coordinator, [await idleServer.createUser("contractor")]);
		idleServer.clock.setTime(trip.startAt);
		await withdrawAssignment(coordinator, trip.assignments[0]);
		expect(await readTrip(coordinator, trip)).toMatchObject({ status: "in_progress" });
	});
});
