import { randomBytes } from "node:crypto";
import { withOwnerConnection } from "@crewlark/server/database/owner-connection";
import { migrateDatabase } from "@crewlark/server/database/migrations";
import pg from "pg";
import { getMaintenanceUrl, replaceDatabaseName } from "../../dev/server/database-url";

/** Names the migrated database that the global setup created. */
export const TEMPLATE_VARIABLE = "CREWLARK_TEMPLATE_DATABASE";

/** Several test servers run at once, and PostgreSQL allows 100 connections by default. */
export const TEST_POOL_SIZES = { appPoolSize: 8, systemPoolSize: 6 };

export type TestDatabase = Awaited<ReturnType<typeof createEmptyDatabase>>;

export function runMaintenanceQuery(text: string) {
	return withOwnerConnection(getMaintenanceUrl(), (client) => client.query(text));
}

/** The `file_copy` strategy forces checkpoints, so it is faster only for a large template. */
export async function createEmptyDatabase(templateName = "template0", strategy: "wal_log" | "file_copy" = "wal_log") {
	const name = `crewlark_test_${randomBytes(6).toString("hex")}`;
	const url = replaceDatabaseName(getMaintenanceUrl(), name);
	await runMaintenanceQuery(`create database ${name} template ${templateName} encoding 'UTF8' strategy ${strategy}`);
	const pool = new pg.Pool({ connectionString: url, max: 3, application_name: "crewlark_test_owner" });
	// Fault tests and `drop` terminate idle connections.
	pool.on("error", () => undefined);

	return {
		name,
		url,

		/** Runs `text` as the database owner, who bypasses row-level security. Resolves to the rows. */
		async query(text: string, values?: unknown[]) {
			return (await pool.query(text, values)).rows;
		},

		/** Runs `text` as `crewlark_app` with `userId` as the caller (null: no caller), then rolls back. */
		async queryAsUser(userId: string | null, text: string, values?: unknown[]) {
			const client = await pool.connect();
			try {
				await client.query("begin; set local role crewlark_app");
				await client.query("select app.set_caller($1)", [userId]);
				return await client.query(text, values);
			} finally {
				await client.query("rollback");
				client.release();
			}
		},

		async drop() {
			await pool.end();
			await runMaintenanceQuery(`drop database ${name} with (force)`);
		},
	};
}

export async function createMigratedDatabase(templateName = process.env[TEMPLATE_VARIABLE]): Promise<TestDatabase> {
	const database = await createEmptyDatabase(templateName);
	try {
		if (!templateName) await migrateDatabase(database.url);
		return database;
	} catch (error) {
		await database.drop();
		throw error;
	}
}
