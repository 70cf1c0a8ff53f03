import { existsSync } from "node:fs";
import path from "node:path";
import { systemClock } from "@crewlark/server/core/clock";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { dumpDatabase, runPostgresTool } from "../support/postgres-tools";
import { startServerProcess } from "../support/server-process";
import { signInByMail } from "../support/sign-in";
import { createTestApi } from "../support/test-api";
import { startTestMailbox } from "../support/test-mailbox";
import { buildServerEnvironment } from "../support/test-server";
import { acceptOffer, createDraftTrip, createPublishedTrip, offerSeat, readTrip } from "../support/trip-fixtures";
import { createDatabaseOwner } from "./database-owner";
import { createRelease } from "./release";

const serverProcesses = [];
let release;
let owner;
let mailbox;

beforeAll(async () => {
	release = await createRelease();
	owner = await createDatabaseOwner();
	mailbox = await startTestMailbox();
});
afterAll(async () => {
	await Promise.all(serverProcesses.map((serverProcess) => serverProcess.stop("SIGKILL")));
	await Promise.all([release?.remove(), owner?.drop(), mailbox?.close()]);
});

async function startBuiltServer(database) {
	const environment = buildServerEnvironment(database, mailbox);
	const serverProcess = await startServerProcess({ environment, releaseDirectory: release.directory });
	serverProcesses.push(serverProcess);
	return { ...serverProcess, mailbox, clock: systemClock };
}

const runScript = (name, database, ...options) => release.runScript(name, { DATABASE_URL: database.url }, ...options);

test("the release holds no development dependency and no workspace", () => {
	const packageNames = ["fastify", "@crewlark", "esbuild", "tsx", "vitest", "expo"];
	expect(packageNames.filter((name) => existsSync(path.join(release.directory, "node_modules", name)))).toEqual([
		"fastify",
	]);
});

describe("on a database that is not migrated", () => {
	let environment;
	beforeAll(async () => {
		environment = buildServerEnvironment(await owner.createDatabase(), mailbox);
	});

	test.each([
		[{}, "The database at DATABASE_URL is not migrated. Run `npm run migrate`."],
		[{ AUTH_SECRET: "short" }, "AUTH_SECRET must have at least 32 characters"],
	])("start with %j exits with one line", async (overrides, output) => {
		expect(await release.runScript("start", { ...environment, ...overrides })).toEqual({ exitCode: 1, output });
	});

	test("admin:create names a missing option", async () => {
		expect(await release.runScript("admin:create", environment, "--email", "maya@example.com")).toEqual({
			exitCode: 1,
			output: '--name: Enter a name. Usage: npm run admin:create -- --email ADDRESS --name "FULL NAME"',
		});
	});
});

describe("a new installation", () => {
	let database, migrationResults, server, admin, pilot, trip, draft;

	beforeAll(async () => {
		database = await owner.createDatabase();
		migrationResults = await Promise.all([runScript("migrate", database), runScript("migrate", database)]);
		await runScript("admin:create", database, "--email", " Maya@Example.com", "--name", "Maya Chen");
		server = await startBuiltServer(database);

		admin = await signInByMail(server, "maya@example.com");
		await admin.api.inviteUser({
			body: { email: "ana@example.com", name: "Ana Reyes", role: "contractor", crewType: "pilot" },
		});
		pilot = await signInByMail(server, "ana@example.com");
		draft = await createDraftTrip(server, admin);
		trip = await createPublishedTrip(server, admin);
		await acceptOffer(pilot, await offerSeat(admin, trip, pilot.user));
	});

	test("is migrated by one of two concurrent runs", () => {
		expect(migrationResults).toContainEqual({ exitCode: 0, output: expect.stringMatching(/^Applied 001_/) });
		expect(migrationResults).toContainEqual({ exitCode: 0, output: "The database is up to date." });
	});

	test("confirms the trip that the first admin offered and the invited pilot accepted", async () => {
		expect(await readTrip(admin, trip)).toMatchObject({
			status: "confirmed",
			assignments: [{ userName: "Ana Reyes" }],
		});
	});

	test("exits with code 0 when npm start receives SIGTERM", async () => {
		const environment = buildServerEnvironment(database, mailbox);
		const npmProcess = await startServerProcess({ environment, releaseDirectory: release.directory, useNpm: true });
		expect(await npmProcess.stop("SIGTERM")).toBe(0);
	});

	test("logs no error", () => {
		expect(server.errorLines).toEqual([]);
	});

	describe("restored from a backup by the documented steps", () => {
		let restoredDatabase, restoredServer;

		beforeAll(async () => {
			const dumpPath = path.join(release.directory, "crewlark.dump");
			await dumpDatabase(database.url, "--format=custom", `--file=${dumpPath}`);

			restoredDatabase = await owner.createDatabase();
			await owner.revokeServerRoles();
			await runScript("migrate", restoredDatabase, "--roles-only");
			await runPostgresTool("pg_restore", restoredDatabase.url, "--single-transaction", dumpPath);
			restoredServer = await startBuiltServer(restoredDatabase);
		});

		const reconnectUser = ({ accessToken }) => ({ api: createTestApi(restoredServer.url, () => accessToken) });

		test("has no pending migration", async () => {
			expect(await runScript("migrate", restoredDatabase)).toEqual({
				exitCode: 0,
				output: "The database is up to date.",
			});
		});

		test("serves the same trip to a session from before the backup", async () => {
			expect(await readTrip(reconnectUser(pilot), trip)).toEqual(await readTrip(pilot, trip));
		});

		test("accepts a new trip", async () => {
			expect(await createPublishedTrip(restoredServer, reconnectUser(admin))).toMatchObject({ status: "published" });
		});

		test("hides the draft from the contractor in SQL", async () => {
			const statement = "select id from trips";
			expect((await restoredDatabase.queryAsUser(admin.user.id, statement)).rows).toContainEqual({ id: draft.id });
			expect((await restoredDatabase.queryAsUser(pilot.user.id, statement)).rows).toEqual([{ id: trip.id }]);
		});

		test("has the same policies and grants", async () => {
			const listAccessRules = async ({ url }) =>
				(await dumpDatabase(url, "--schema-only")).match(
					/^(CREATE POLICY|GRANT|REVOKE|ALTER DEFAULT|.*ROW LEVEL SECURITY).*/gm,
				);
			expect(await listAccessRules(restoredDatabase)).toEqual(await listAccessRules(database));
		});
	});
});
