import type { PostgresPool, PostgresPoolClient } from "kysely";
import type pg from "pg";

/** Each prepared statement stays allocated on every connection that has run it. */
export const MAX_STATEMENT_COUNT = 1000;
/** Above this, a statement is a multi-row insert, whose text differs for each row count. */
export const MAX_PARAMETER_COUNT = 64;

/** Adapts `pool` for Kysely so that queries run as named prepared statements, which Kysely does not do by itself. */
export function withPreparedStatements(pool: pg.Pool): PostgresPool {
	const statementNames = new Map<string, string>();

	function getStatementName(text: string, parameterCount: number): string | undefined {
		if (parameterCount > MAX_PARAMETER_COUNT) return undefined;
		if (!statementNames.has(text) && statementNames.size < MAX_STATEMENT_COUNT) {
			statementNames.set(text, `statement_${statementNames.size}`);
		}
		return statementNames.get(text);
	}

	return {
		end: () => pool.end(),
		async connect() {
			const client = await pool.connect();
			const query = (text: string, values: unknown[]) =>
				client.query({ name: getStatementName(text, values.length), text, values });
			return { query, release: () => client.release() } as unknown as PostgresPoolClient;
		},
	};
}
