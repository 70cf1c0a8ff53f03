import { readdir } from "node:fs/promises";
import path from "node:path";
import { runner } from "node-pg-migrate";
import type pg from "pg";
import { StartupError } from "../core/settings";
import { MIGRATIONS_DIRECTORY } from "../paths";
import { APP_ROLE, SYSTEM_ROLE } from "./database";
import { isInsufficientPrivilege } from "./database-errors";
import { withOwnerConnection } from "./owner-connection";

const MIGRATIONS_TABLE = "schema_migrations";
const ROLES = [APP_ROLE, SYSTEM_ROLE];

/** Creates missing roles, applies pending migrations and resolves to their names. Safe to run concurrently. */
export function migrateDatabase(databaseUrl: string): Promise<string[]> {
	return withOwnerConnection(databaseUrl, async (client) => {
		await assertDatabaseSuitable(client);
		await provisionRoles(client);
		const migrations = await runner({
			dbClient: client,
			dir: MIGRATIONS_DIRECTORY,
			direction: "up",
			migrationsTable: MIGRATIONS_TABLE,
			singleTransaction: true,
			advisoryLockMode: "wait",
			log: () => undefined,
		});
		return migrations.map(({ name }) => name);
	});
}

/** Rejects with `StartupError` unless every migration is applied and both roles are usable and unprivileged. */
export function assertDatabaseMigrated(databaseUrl: string): Promise<void> {
	return withOwnerConnection(databaseUrl, async (client) => {
		const appliedNames = await listAppliedMigrations(client);
		const fileNames = await readdir(MIGRATIONS_DIRECTORY);
		const { rows: roles } = await client.query<{ name: string; privileged: boolean }>(
			"select rolname as name, rolsuper or rolbypassrls as privileged from pg_roles where rolname = any ($1) and pg_has_role(oid, 'member')",
			[ROLES],
		);
		if (roles.length < ROLES.length || fileNames.some((fileName) => !appliedNames.has(path.parse(fileName).name))) {
			throw new StartupError("The database at DATABASE_URL is not migrated. Run `npm run migrate`.");
		}
		const privilegedRole = roles.find(({ privileged }) => privileged);
		if (privilegedRole) {
			throw new StartupError(`Role ${privilegedRole.name} must have NOSUPERUSER and NOBYPASSRLS.`);
		}
	});
}

async function assertDatabaseSuitable(client: pg.Client): Promise<void> {
	const { rows } = await client.query<{ isUtf8: boolean; canCreate: boolean }>(`
		select current_setting('server_encoding') = 'UTF8' as "isUtf8",
			has_database_privilege(current_database(), 'create') and has_schema_privilege('public', 'create') as "canCreate"`);
	if (!rows[0]?.isUtf8) {
		throw new StartupError(
			"The database at DATABASE_URL must be UTF-8. Create it with `createdb --template=template0 --encoding=UTF8`.",
		);
	}
	if (!rows[0].canCreate) throw new StartupError("The user in DATABASE_URL must own the database.");
}

async function listAppliedMigrations(client: pg.Client): Promise<Set<string>> {
	const { rowCount } = await client.query("select where to_regclass($1) is not null", [MIGRATIONS_TABLE]);
	if (!rowCount) return new Set();
	const { rows } = await client.query<{ name: string }>(`select name from ${MIGRATIONS_TABLE}`);
	return new Set(rows.map(({ name }) => name));
}

/** Roles belong to the cluster, where advisory locks do not apply, so a concurrent duplicate is ignored. */
export async function provisionRoles(client: pg.Client): Promise<void> {
	try {
		for (const role of ROLES) {
			await client.query(`
				do $$ begin
					if to_regrole('${role}') is null then create role ${role} nologin; end if;
				exception when duplicate_object or unique_violation then null;
				end $$`);
			// From PostgreSQL 16 a role's creator is a member without the right to SET ROLE.
			await client.query(`
				do $$
				declare privilege text := case when current_setting('server_version_num')::int >= 160000 then 'set' else 'member' end;
				begin
					if not pg_has_role('${role}', privilege) then grant ${role} to current_user; end if;
				exception when unique_violation then null;
				end $$`);
		}
	} catch (error) {
		if (!isInsufficientPrivilege(error)) throw error;
		throw new StartupError(
			`The user in DATABASE_URL needs CREATEROLE or, if the roles exist, a superuser's "grant ${ROLES.join(", ")} to ${client.user}".`,
			{ cause: error },
		);
	}
}
