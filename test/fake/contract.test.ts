import { apiRoutes } from "@crewlark/domain/api/api";
import { createWebSocketConnector } from "@crewlark/mobile/src/services/websocket.service";
import { expect, onTestFinished, test } from "vitest";
import { WebSocket } from "ws";
import { startTestServer } from "../support/test-server";
import { startRecording } from "./contract-recorder";
import { CONTRACT_SCENARIOS } from "./contract-scenarios";
import { FAKE_HANDLERS, FakeServer } from "./fake-server";

const NOW = "2027-05-03T12:00:00Z";
const ROUTE_NAMES = Object.keys(apiRoutes).sort();

async function runOnFake(runScenario) {
	const fake = new FakeServer();
	fake.clock.setTime(NOW);
	const recording = await startRecording({
		clock: fake.clock,
		publicApi: fake.publicApi,
		createUser: (role, fields) => fake.createUser(role, fields),
		takeSignInCode: (email) => fake.getSignInCode(email),
		openSocket: fake.openSocket,
	});
	await runScenario(recording.context);
	return recording;
}

async function runOnServer(runScenario) {
	const server = await startTestServer({ now: NOW, createPushGateway: null });
	onTestFinished(() => server.close());
	const recording = await startRecording({
		clock: server.clock,
		publicApi: server.publicApi,
		createUser: server.createUser,
		takeSignInCode: (email) => server.mailbox.takeSignInCode(email),
		openSocket: createWebSocketConnector(
			server.url,
			(url, accessToken) => new WebSocket(url, { headers: { authorization: `Bearer ${accessToken}` } }),
		),
	});
	await runScenario(recording.context);
	return recording;
}

test("the fake has a handler for every route", () => {
	expect(Object.keys(FAKE_HANDLERS).sort()).toEqual(ROUTE_NAMES);
});

test("the scenarios call every route successfully", async () => {
	const routeNames = new Set();
	for (const runScenario of Object.values(CONTRACT_SCENARIOS)) {
		for (const { name, code } of (await runOnFake(runScenario)).getCalls()) {
			if (!code) routeNames.add(name);
		}
	}
	expect([...routeNames].sort()).toEqual(ROUTE_NAMES);
});

test.for(Object.entries(CONTRACT_SCENARIOS))("the fake and the server agree on %s", async ([, runScenario]) => {
	const fakeRecording = await runOnFake(runScenario);
	const serverRecording = await runOnServer(runScenario);

	expect.soft(fakeRecording.getCalls()).toEqual(serverRecording.getCalls());
	await expect.poll(serverRecording.getEventsByUser).toEqual(fakeRecording.getEventsByUser());
});
