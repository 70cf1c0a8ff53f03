import { createEmptyDatabase } from "@crewlark/test/support/test-database";
import pg from "pg";
import { expect, onTestFinished, test } from "vitest";
import { MAX_PARAMETER_COUNT, MAX_STATEMENT_COUNT, withPreparedStatements } from "./prepared-statements";

/** Runs each `[text, values]` of `queries` on one connection. */
async function countPreparedStatements(queries) {
	const database = await createEmptyDatabase();
	onTestFinished(database.drop);
	const pool = new pg.Pool({ connectionString: database.url, max: 1 });
	// Dropping the database can terminate a connection that is still closing.
	pool.on("error", () => undefined);
	onTestFinished(() => pool.end());
	const client = await withPreparedStatements(pool).connect();
	for (const [text, values] of queries) await client.query(text, values);
	client.release();
	return (await pool.query("select from pg_prepared_statements")).rowCount;
}

test("a repeated query is prepared once", async () => {
	const queries = [1, 2].map((value) => ["select $1::integer", [value]]);
	expect(await countPreparedStatements(queries)).toBe(1);
});

test("a query with more than MAX_PARAMETER_COUNT parameters is not prepared", async () => {
	const values = Array.from({ length: MAX_PARAMETER_COUNT + 1 }, (_, index) => index + 1);
	const text = `select ${values.map((position) => `$${position}::integer`).join(", ")}`;
	expect(await countPreparedStatements([[text, values]])).toBe(0);
});

test("at most MAX_STATEMENT_COUNT distinct queries are prepared", async () => {
	const queries = Array.from({ length: MAX_STATEMENT_COUNT + 1 }, (_, index) => [`select ${index}`, []]);
	expect(await countPreparedStatements(queries)).toBe(MAX_STATEMENT_COUNT);
});
