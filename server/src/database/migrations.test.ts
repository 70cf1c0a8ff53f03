import { createEmptyDatabase, runMaintenanceQuery } from "@crewlark/test/support/test-database";
import { afterEach, beforeEach, expect, test } from "vitest";
import { assertDatabaseMigrated, migrateDatabase } from "./migrations";

let database;
beforeEach(async () => {
	database = await createEmptyDatabase();
});
afterEach(() => database.drop());

test("an unmigrated database is rejected with the command to run", async () => {
	await expect(assertDatabaseMigrated(database.url)).rejects.toThrow("npm run migrate");
});

test("of two concurrent runs, one applies every migration and the other applies none", async () => {
	const results = await Promise.all([migrateDatabase(database.url), migrateDatabase(database.url)]);
	expect(results.filter((names) => names.length === 0)).toHaveLength(1);
	await expect(assertDatabaseMigrated(database.url)).resolves.toBeUndefined();
});

test("a database that is not UTF-8 is refused", async () => {
	await runMaintenanceQuery(`drop database ${database.name}`);
	await runMaintenanceQuery(`create database ${database.name} template template0 encoding 'SQL_ASCII' locale 'C'`);
	await expect(migrateDatabase(database.url)).rejects.toThrow("must be UTF-8");
});
