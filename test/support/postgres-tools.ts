import { execFile } from "node:child_process";
import { promisify } from "node:util";

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Runs one of PostgreSQL's client programs, which must be on `PATH`, and resolves to its standard output. */
export async function runPostgresTool(
	program: "pg_dump" | "pg_restore" | "psql",
	databaseUrl: string,
	...options: string[]
) {
	const { stdout } = await promisify(execFile)(program, [`--dbname=${databaseUrl}`, ...options], {
		maxBuffer: MAX_OUTPUT_BYTES,
	});
	return stdout;
}

export function dumpDatabase(databaseUrl: string, ...options: string[]): Promise<string> {
	return runPostgresTool("pg_dump", databaseUrl, ...options);
}
