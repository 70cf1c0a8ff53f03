import pg from "pg";
import { StartupError } from "../core/settings";
import { CONNECTION_TIMEOUT_MS } from "./database";

/** Runs `callback` on one connection with the privileges of the user in `databaseUrl`. */
export async function withOwnerConnection<Result>(
	databaseUrl: string,
	callback: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
	const client = await connectClient(databaseUrl);
	try {
		return await callback(client);
	} finally {
		await client.end();
	}
}

async function connectClient(databaseUrl: string): Promise<pg.Client> {
	try {
		const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
		await client.connect();
		return client;
	} catch (error) {
		const { message, code } = error as NodeJS.ErrnoException;
		throw new StartupError(
			`Cannot connect to PostgreSQL (${message || code}). Set DATABASE_URL to postgres://user:password@host:5432/database.`,
			{ cause: error },
		);
	}
}
