import {
	type ErrorEntry,
	type ErrorSource,
	MAX_ERROR_MESSAGE_LENGTH,
} from "@crewlark/domain/diagnostics/diagnostics.schema";
import { DAY_MS } from "@crewlark/domain/time/duration";
import { sql } from "kysely";
import type { ServerContext } from "../core/server-context";
import { buildPageQuery, decodeCursor, sequenceCursorSchema } from "../database/pagination";
import { redactNames, redactText } from "./redact-text";

/** The bound is per source, so that a mail outage does not push every other error out of the list. */
const MAX_ENTRIES_PER_SOURCE = 250;
const RETENTION_MS = 30 * DAY_MS;

/** Stores `text` without personal data, and deletes the entries of `source` that exceed the bound. */
export async function insertErrorEntry(
	{ database, clock }: ServerContext,
	source: ErrorSource,
	text: string,
): Promise<void> {
	const redactedText = redactText(text.slice(0, MAX_ERROR_MESSAGE_LENGTH)).replaceAll("\0", "");
	const users = await database.system.selectFrom("users").select("name").where("deletedAt", "is", null).execute();
	const message = redactNames(
		redactedText,
		users.map(({ name }) => name),
	);
	await sql`
		with inserted as (insert into error_entries (source, message, at) values (${source}, ${message}, ${clock.now()}))
		delete from error_entries where seq in (
			select seq from error_entries where source = ${source} order by seq desc offset ${MAX_ENTRIES_PER_SOURCE - 1})
	`.execute(database.system);
}

export async function pruneErrorEntries({ database, clock }: ServerContext): Promise<void> {
	const cutoff = new Date(clock.now().getTime() - RETENTION_MS);
	await database.system.deleteFrom("errorEntries").where("at", "<", cutoff).execute();
}

export function buildErrorListQuery({ cursor, limit }: { cursor?: string; limit: number }) {
	const sortKey = decodeCursor(cursor, sequenceCursorSchema);
	return buildPageQuery<ErrorEntry>(
		sql`
			select json_build_object('id', id, 'source', source, 'message', message, 'at', app.format_instant(at)) as item,
				json_build_array(seq) as sort_key
			from error_entries
			where ${sortKey ? sql`seq < ${sortKey[0]}` : sql`true`}
			order by seq desc`,
		limit,
	);
}
