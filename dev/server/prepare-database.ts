import { CREW_TYPES } from "@crewlark/domain/users/user.schema";
import type { Settings } from "@crewlark/server/core/settings";
import { migrateDatabase } from "@crewlark/server/database/migrations";
import { withOwnerConnection } from "@crewlark/server/database/owner-connection";
import pg from "pg";
import { getMaintenanceUrl } from "./database-url";
import { getSampleEmail } from "./sample-firm/people";
import { seedSampleFirm } from "./sample-firm/seed-sample-firm";

/** Creates and migrates the database. Only a database without users is seeded: with one admin when `startEmpty` is set. */
export async function prepareDatabase(settings: Settings, { startEmpty }: { startEmpty: boolean }): Promise<void> {
	await createDatabaseIfMissing(decodeURIComponent(new URL(settings.DATABASE_URL).pathname.slice(1)));
	await migrateDatabase(settings.DATABASE_URL);

	await withOwnerConnection(settings.DATABASE_URL, async (client) => {
		const { rowCount } = await client.query("select from users limit 1");
		if (rowCount) return;
		if (startEmpty) {
			await client.query("insert into users (name, email, role, created_at) values ($1, $2, 'admin', now())", [
				"Dana Whitlock",
				getSampleEmail("Dana Whitlock"),
			]);
		} else {
			console.log("Creating the sample firm…");
			// A partly seeded database has users, so the next start would not complete it.
			await runUninterrupted(() => seedSampleFirm(settings, new Date()));
		}
	});
}

/** The first two active users of each role and crew type. */
export function listTestLogins(settings: Settings) {
	return withOwnerConnection(settings.DATABASE_URL, async (client) => {
		const { rows } = await client.query<{ label: string; emails: string[] }>(
			`
			select replace(coalesce(crew_type, role), '_', ' ') as label, (array_agg(email order by phone))[:2] as emails
			from users where active group by role, crew_type order by role, array_position($1::text[], crew_type)`,
			[CREW_TYPES],
		);
		return rows;
	});
}

/** Defers the exit that Ctrl-C causes until `runTask` has resolved. */
async function runUninterrupted(runTask: () => Promise<void>): Promise<void> {
	let interruptCount = 0;
	function recordInterrupt(): void {
		interruptCount++;
		console.log("Stopping as soon as the sample firm is complete…");
	}
	process.on("SIGINT", recordInterrupt);
	await runTask();
	process.off("SIGINT", recordInterrupt);
	if (interruptCount > 0) process.exit(0);
}

function createDatabaseIfMissing(databaseName: string): Promise<void> {
	return withOwnerConnection(getMaintenanceUrl(), async (client) => {
		const { rowCount } = await client.query("select from pg_database where datname = $1", [databaseName]);
		if (rowCount) return;
		await client.query(`create database ${pg.escapeIdentifier(databaseName)} template template0 encoding 'UTF8'`);
	});
}
