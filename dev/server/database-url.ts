import { existsSync } from "node:fs";
import { parseDatabaseUrl } from "@crewlark/server/core/settings";

const MAINTENANCE_DATABASE_NAME = "postgres";

/** Linux packages authenticate the current user without a password only on this socket. */
const SOCKET_DIRECTORY = "/var/run/postgresql";

/** Returns `DATABASE_URL`, or `defaultDatabaseName` on the local server as the current user. */
export function getDatabaseUrl(defaultDatabaseName: string): string {
	const socketQuery = existsSync(`${SOCKET_DIRECTORY}/.s.PGSQL.5432`) ? `?host=${SOCKET_DIRECTORY}` : "";
	const url = new URL(
		parseDatabaseUrl({ DATABASE_URL: process.env.DATABASE_URL || `postgres://localhost/${socketQuery}` }),
	);
	if (url.pathname.length <= 1) url.pathname = defaultDatabaseName;
	return url.href;
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
	const url = new URL(databaseUrl);
	url.pathname = databaseName;
	return url.href;
}

/** The database that `create database` and `drop database` are run from. */
export function getMaintenanceUrl(): string {
	return replaceDatabaseName(getDatabaseUrl(MAINTENANCE_DATABASE_NAME), MAINTENANCE_DATABASE_NAME);
}
