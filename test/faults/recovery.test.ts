import { afterAll, afterEach, beforeAll, beforeEach, expect, test } from "vitest";
import { startServerProcess } from "../support/server-process";
import { createMigratedDatabase } from "../support/test-database";
import { startTestMailbox } from "../support/test-mailbox";
import { buildServerEnvironment } from "../support/test-server";
import { waitUntil } from "../support/wait-until";
import { startPushReceiver } from "./push-receiver";
import { startWorkload } from "./workload";

const LIMITS = { smtpTimeoutMs: 1000, pushTimeoutMs: 1000, sweepIntervalMs: 200 };
const DELIVERY_POLL_OPTIONS = { timeout: 40_000, interval: 100 };

let database, mailbox, pushReceiver, servers, workload;

function startServer() {
	const environment = { ...buildServerEnvironment(database, mailbox), ...pushReceiver.environment };
	return startServerProcess({ environment, limits: LIMITS });
}

const waitForProgress = () => Promise.all(servers.map(({ url }) => workload.waitForProgress(url)));

function setDeliveryMode(mode) {
	mailbox.setMode(mode);
	pushReceiver.setMode(mode);
}

beforeAll(async () => {
	[database, mailbox, pushReceiver] = await Promise.all([
		createMigratedDatabase(),
		startTestMailbox(),
		startPushReceiver(),
	]);
	servers = await Promise.all([startServer(), startServer()]);
});
beforeEach(async () => {
	servers = await Promise.all(servers.map((server) => (server.isRunning() ? server : startServer())));
	setDeliveryMode("accept");
	await database.query("delete from error_entries");
	workload = await startWorkload(
		database,
		servers.map(({ url }) => url),
	);
	await waitForProgress();
});
afterEach(() => workload.stop());
afterAll(async () => {
	await Promise.all(servers.map((server) => server.stop("SIGKILL")));
	await Promise.all([database.drop(), mailbox.close(), pushReceiver.close()]);
});

async function expectStoredOnce(tableName, columnName, values) {
	const rows = await database.query(`select ${columnName} as value from ${tableName} where ${columnName} = any ($1)`, [
		values,
	]);
	expect(rows.map(({ value }) => value).sort(), tableName).toEqual(values.toSorted());
}

async function expectNothingLost() {
	await workload.stop();
	const { tripIds, offers, messageIds, invitedEmails } = workload.acknowledged;
	const offerIds = offers.map(({ id }) => id);
	await expectStoredOnce("trips", "id", tripIds);
	await expectStoredOnce("assignments", "id", offerIds);
	await expectStoredOnce("notices", "assignment_id", offerIds);
	await expectStoredOnce("messages", "body", messageIds);
	expect(workload.failures.filter(({ code }) => code === "internal" || code === "unauthorized")).toEqual([]);

	const isPushed = ({ userId, tripId }) =>
		pushReceiver.pushes.some((push) => push.userId === userId && push.payload.data.tripId === tripId);
	await expect.poll(() => offers.filter((offer) => !isPushed(offer)), DELIVERY_POLL_OPTIONS).toEqual([]);
	await expect
		.poll(() => invitedEmails.filter((email) => mailbox.listMails(email).length === 0), DELIVERY_POLL_OPTIONS)
		.toEqual([]);
}

test("both servers recover and lose nothing when their database connections are terminated three times", async () => {
	for (let index = 0; index < 3; index++) {
		await database.query(`
			select pg_terminate_backend(pid) from pg_stat_activity
			where datname = current_database() and application_name in ('crewlark_app', 'crewlark_system', 'crewlark_listener')`);
		await waitForProgress();
	}
	await expectNothingLost();
});

test.each(["reject", "hang"])(
	"requests succeed while SMTP and the gateway %s, and everything is delivered afterwards",
	async (mode) => {
		setDeliveryMode(mode);
		await waitForProgress();
		const listErrorSources = () =>
			database.query("select distinct source from error_entries where source in ('mail', 'push')");
		await waitUntil(async () => (await listErrorSources()).length === 2, "a mail error and a push error");
		setDeliveryMode("accept");
		await expectNothingLost();
		expect(workload.failures).toEqual([]);
	},
);

test("a server that is killed with deliveries in flight loses nothing, because the other takes over", async () => {
	const [killedServer, survivingServer] = servers;
	setDeliveryMode("hang");
	await waitForProgress();
	await killedServer.stop("SIGKILL");
	setDeliveryMode("accept");
	await workload.waitForProgress(survivingServer.url);
	await expectNothingLost();
});

test("when every server is killed, a new one delivers what they had acknowledged", async () => {
	setDeliveryMode("hang");
	await waitForProgress();
	await Promise.all(servers.map((server) => server.stop("SIGKILL")));
	setDeliveryMode("accept");
	servers[0] = await startServer();
	await expectNothingLost();
});
