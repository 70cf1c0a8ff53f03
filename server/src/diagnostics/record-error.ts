import { type ErrorSource, MAX_ERROR_MESSAGE_LENGTH } from "@crewlark/domain/diagnostics/diagnostics.schema";
import type { ServerContext } from "../core/server-context";
import { insertErrorEntry } from "./error-entries";
import { redactText } from "./redact-text";

/** Keeps a burst of errors from occupying the connection pool that authenticates requests. */
const MAX_PENDING_INSERTS_PER_SOURCE = 2;

/** Each server's inserts that are in progress. */
const pendingSourcesByContext = new WeakMap<ServerContext, ErrorSource[]>();

/** Logs `error` and appends it to the recent errors. In a burst, the excess is only logged. Never rejects. */
export async function recordError(context: ServerContext, source: ErrorSource, error: unknown): Promise<void> {
	const stack = error instanceof Error ? formatForLog(error.stack) : undefined;
	context.logger.error({ source, stack }, formatForLog(error));

	const pendingSources = pendingSourcesByContext.get(context) ?? [];
	if (pendingSources.filter((pendingSource) => pendingSource === source).length >= MAX_PENDING_INSERTS_PER_SOURCE)
		return;
	pendingSources.push(source);
	pendingSourcesByContext.set(context, pendingSources);
	try {
		await insertErrorEntry(context, source, String(error));
	} catch (insertError) {
		context.logger.warn(`insert into error_entries failed: ${formatForLog(insertError)}`);
	} finally {
		pendingSources.splice(pendingSources.indexOf(source), 1);
	}
}

function formatForLog(value: unknown): string {
	return redactText(String(value).slice(0, MAX_ERROR_MESSAGE_LENGTH));
}
