import { setUpTestServer } from "@crewlark/test/support/set-up-test-server";
import { sql } from "kysely";
import { expect, test } from "vitest";

const server = setUpTestServer();

async function readAsUser(userId, query) {
	return (await server.getContext().database.readJsonAsUser(userId, query))?.parse();
}

test("requests run as crewlark_app whatever user DATABASE_URL names", async () => {
	const admin = await server.createUser("admin");
	expect(await readAsUser(admin.id, sql`select to_json(current_user)`)).toBe("crewlark_app");
});

test("a prepared read applies the row policies of each caller in turn", async () => {
	const contractors = [await server.createUser("contractor"), await server.createUser("contractor")];
	// PostgreSQL switches to a generic plan after five executions.
	for (let index = 0; index < 12; index++) {
		const { id } = contractors[index % 2];
		expect(await readAsUser(id, sql`select json_agg(id) from users`)).toEqual([id]);
	}
});

test("a transaction for a deactivated user is rejected with 401", async () => {
	const admin = await server.createUser("admin");
	await server.database.query("update users set active = false where id = $1", [admin.id]);
	await expect(server.getContext().database.runAsUser(admin.id, async () => undefined)).rejects.toMatchObject({
		status: 401,
	});
});

test("every table has row-level security enabled", async () => {
	const tables = await server.database.query(
		"select tablename from pg_tables where schemaname in ('public', 'app', 'private') and not rowsecurity",
	);
	expect(tables).toEqual([]);
});

test("every security definer function sets search_path", async () => {
	const functions = await server.database.query(
		"select proname from pg_proc where prosecdef and coalesce(proconfig::text, '') not like '%search_path=%'",
	);
	expect(functions).toEqual([]);
});

test("crewlark_app cannot read the private schema", async () => {
	const admin = await server.createUser("admin");
	await expect(server.database.queryAsUser(admin.id, "select * from private.sessions")).rejects.toThrow(
		"permission denied",
	);
});
