import { type PostgresPool, type PostgresPoolClient, type RawBuilder, sql } from "kysely";
import type pg from "pg";

const PREPARE_MARKER = "/* prepared */";
const statementNames = new Map<string, string>();

/**
 * Marks `query` to run as a named prepared statement, which Kysely does not support by itself.
 * Each distinct SQL text stays allocated on every connection, so `query` must not embed values.
 */
export function prepareQuery<Row>(query: RawBuilder<Row>): RawBuilder<Row> {
	return sql`${sql.raw(PREPARE_MARKER)} ${query}`;
}

/** Adapts `pool` for Kysely so that queries marked by `prepareQuery` get a statement name. */
export function withPreparedStatements(pool: pg.Pool): PostgresPool {
	return {
		end: () => pool.end(),
		async connect() {
			const client = await pool.connect();
			const query = (text: string, values: unknown[]) => client.query({ name: getStatementName(text), text, values });
			return { query, release: () => client.release() } as unknown as PostgresPoolClient;
		},
	};
}

function getStatementName(text: string): string | undefined {
	if (!text.startsWith(PREPARE_MARKER)) return undefined;
	const name = statementNames.get(text) ?? `statement_${statementNames.size}`;
	statementNames.set(text, name);
	return name;
}
