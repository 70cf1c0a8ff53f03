import { ApiError } from "@crewlark/domain/api/api-error";
import { HOUR_MS, SECOND_MS } from "@crewlark/domain/time/duration";
import type { FastifyBaseLogger } from "fastify";
import { CamelCasePlugin, Kysely, PostgresDialect, type RawBuilder, sql } from "kysely";
import pg from "pg";
import { DEFAULT_LIMITS } from "../core/limits";
import { withPreparedStatements } from "./prepared-statements";
import type { Tables } from "./tables";

export const APP_ROLE = "crewlark_app";
export const SYSTEM_ROLE = "crewlark_system";
export const CONNECTION_TIMEOUT_MS = 10 * SECOND_MS;
/** The default random_page_cost describes a spinning disk, and turns lookups of a few rows into bitmap scans. */
export const CONNECTION_SETTINGS = { jit: "off", random_page_cost: "1.1" };

const STATEMENT_TIMEOUT_MS = 30 * SECOND_MS;
/** A new connection has no cached plans, and planning a list costs several times more than running it. */
const IDLE_TIMEOUT_MS = HOUR_MS;
/** With the operating system's default, a query to a lost host blocks its job for two hours. */
const KEEP_ALIVE_DELAY_MS = 10 * SECOND_MS;

type ConnectionLogger = Pick<FastifyBaseLogger, "warn">;

/** A pool or a transaction. */
export type Queryable = Kysely<Tables>;

/** JSON text that PostgreSQL built. A route sends it without parsing it. */
export class JsonText<Value> {
	constructor(readonly text: string) {}

	parse(): Value {
		return JSON.parse(this.text) as Value;
	}
}

export interface Database {
	/** Runs as `crewlark_system`. For sign-in and background jobs only. */
	system: Queryable;
	/** Runs `callback` in one transaction as `crewlark_app`, with `userId` as the caller. */
	runAsUser<Result>(userId: string, callback: (transaction: Queryable) => Promise<Result>): Promise<Result>;
	/**
	 * Runs `query`, which selects one JSON value, as `userId` in one round trip. Resolves to null when it
	 * selects no row. The SQL text is prepared once per connection, so it must not embed values.
	 */
	readJsonAsUser<Value>(userId: string, query: RawBuilder<Value>): Promise<JsonText<Value> | null>;
	close(): Promise<void>;
}

export function createUnauthorizedError(): ApiError {
	return new ApiError("unauthorized", "Your session has ended. Sign in again.");
}

/** CASE evaluates set_caller before the subquery. Without a caller, every policy returns no rows. */
export function buildUserReadQuery(userId: string, query: RawBuilder<unknown>): RawBuilder<{ json: string | null }> {
	return sql`select case when app.set_caller(${userId}) then (${query})::text end as json`;
}

export function createDatabase(databaseUrl: string, logger: ConnectionLogger, limits = DEFAULT_LIMITS): Database {
	const appPool = createPool(databaseUrl, APP_ROLE, limits.appPoolSize, logger);
	const systemPool = createPool(databaseUrl, SYSTEM_ROLE, limits.systemPoolSize, logger);
	const app = createKysely(appPool);
	// CamelCasePlugin copies every node of a query, and a read is raw SQL with nothing to rename.
	const appWithoutPlugins = app.withoutPlugins();

	return {
		system: createKysely(systemPool),

		runAsUser: (userId, callback) =>
			app.transaction().execute(async (transaction) => {
				const { rows } = await sql<{ isActive: boolean }>`select app.set_caller(${userId}) as is_active`.execute(
					transaction,
				);
				if (!rows[0]?.isActive) throw createUnauthorizedError();
				return callback(transaction);
			}),

		async readJsonAsUser(userId, query) {
			const { rows } = await buildUserReadQuery(userId, query).execute(appWithoutPlugins);
			const json = rows[0]?.json;
			return json ? new JsonText(json) : null;
		},

		async close() {
			await Promise.all([appPool.end(), systemPool.end()]);
		},
	};
}

function createKysely(pool: pg.Pool): Queryable {
	return new Kysely<Tables>({
		dialect: new PostgresDialect({ pool: withPreparedStatements(pool) }),
		plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
	});
}

function createPool(databaseUrl: string, role: string, size: number, logger: ConnectionLogger): pg.Pool {
	const types = new pg.TypeOverrides();
	types.setTypeParser(pg.types.builtins.DATE, (date) => date);
	types.setTypeParser(pg.types.builtins.INT8, Number);

	const logConnectionError = (error: Error) => logger.warn({ role }, `database connection lost: ${error.message}`);
	const pool = new pg.Pool({
		connectionString: databaseUrl,
		application_name: role,
		max: size,
		types,
		keepAlive: true,
		keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
		idleTimeoutMillis: IDLE_TIMEOUT_MS,
		connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
		statement_timeout: STATEMENT_TIMEOUT_MS,
		idle_in_transaction_session_timeout: STATEMENT_TIMEOUT_MS,
		// The pool discards a connection whose onConnect rejects, so no query runs with the owner's privileges.
		// eslint-disable-next-line @typescript-eslint/no-misused-promises -- pg awaits onConnect; @types/pg declares it void.
		onConnect: async (client) => {
			// The pool has no error listener on a checked-out client, and an unhandled error event ends the process.
			client.on("error", logConnectionError);
			const settings = Object.entries({ role, ...CONNECTION_SETTINGS });
			await client.query(settings.map(([name, value]) => `set ${name} = ${value};`).join(""));
		},
	});
	pool.on("error", logConnectionError);
	return pool;
}
