import { randomUUID } from "node:crypto";
import { setUpTestServer } from "@crewlark/test/support/set-up-test-server";
import { openTestSocket } from "@crewlark/test/support/test-socket";
import { expect, test } from "vitest";
import { publishEvents, requestSessionCheck } from "./publish-events";

const server = setUpTestServer();

function createTripEvent(audience) {
	return { event: { type: "trip.updated", data: { tripId: randomUUID() } }, audience };
}

test("a handshake without a valid access token is rejected with 401", async () => {
	await expect(openTestSocket(server.url, "invalid")).rejects.toThrow("401");
});

test("an audience larger than one NOTIFY payload is reached", async () => {
	const pilot = await server.createUser("contractor");
	const socket = await pilot.openSocket();
	const addressedEvent = createTripEvent({ userIds: [...Array.from({ length: 500 }, () => randomUUID()), pilot.id] });
	await publishEvents(server.getContext().database.system, [addressedEvent]);
	expect(await socket.takeFrame("trip.updated")).toEqual(addressedEvent.event.data);
});

test("an event of a rolled-back transaction is not sent", async () => {
	const admin = await server.createUser("admin");
	const socket = await admin.openSocket();
	const { system } = server.getContext().database;
	const transaction = await system.startTransaction().execute();
	await publishEvents(transaction, [createTripEvent({ roles: ["admin"] })]);
	await transaction.rollback().execute();
	const committed = createTripEvent({ roles: ["admin"] });
	await publishEvents(system, [committed]);
	expect(await socket.takeFrame("trip.updated")).toEqual(committed.event.data);
});

test("sockets receive ready again after the listener connection is terminated", async () => {
	const socket = await (await server.createUser("admin")).openSocket();
	await server.database.query(
		"select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and application_name = 'crewlark_listener'",
	);
	expect(await socket.takeFrame("ready")).toHaveProperty("serverTime");
});

test("the socket of an ended session is closed with 4401", async () => {
	const pilot = await server.createUser("contractor");
	const socket = await pilot.openSocket();
	await server.database.query("delete from private.sessions where id = $1", [pilot.sessionId]);
	await requestSessionCheck(server.getContext().database.system, pilot.id);
	expect(await socket.closeCode).toBe(4401);
});
