import { randomBytes } from "node:crypto";
import { withOwnerConnection } from "@crewlark/server/database/owner-connection";
import { createEmptyDatabase, runMaintenanceQuery } from "../support/test-database";

/** Creates a login role that has CREATEROLE and is no superuser. */
export async function createDatabaseOwner() {
	const name = `crewlark_test_owner_${randomBytes(6).toString("hex")}`;
	const password = randomBytes(12).toString("hex");
	const databases = [];
	await runMaintenanceQuery(`create role ${name} login createrole password '${password}'`);
	// A user who is no superuser needs this membership to give the role a database.
	await runMaintenanceQuery(`grant ${name} to current_user`);
	// From PostgreSQL 16, CREATEROLE administers only the roles that it created. The global setup created these.
	await runMaintenanceQuery(`
		do $$ begin
			if current_setting('server_version_num')::int >= 160000 then
				execute 'grant crewlark_app, crewlark_system to ${name} with admin true, inherit false, set false';
			end if;
		end $$`);

	return {
		/** Creates an empty database whose `url` connects as this owner. */
		async createDatabase() {
			const database = await createEmptyDatabase();
			databases.push(database);
			await runMaintenanceQuery(`alter database ${database.name} owner to ${name}`);
			const url = Object.assign(new URL(database.url), { username: name, password });
			url.searchParams.delete("user");
			// A Unix socket usually authenticates the operating system's user and ignores the password.
			url.searchParams.delete("host");
			return { ...database, url: url.href };
		},
		/** Leaves the owner as on a new PostgreSQL server. The roles themselves are shared with other tests. */
		revokeServerRoles: () =>
			withOwnerConnection(databases[0].url, (client) =>
				client.query(`set role ${name}; revoke crewlark_app, crewlark_system from ${name}`),
			),
		async drop() {
			await Promise.all(databases.map((database) => database.drop()));
			await runMaintenanceQuery(`drop role ${name}`);
		},
	};
}
