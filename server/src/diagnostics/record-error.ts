import { type ErrorSource, MAX_ERROR_MESSAGE_LENGTH } from "@crewlark/domain/diagnostics/diagnostics.schema";
import type { ServerContext } from "../core/server-context";
import { insertErrorEntry } from "./error-entries";
import { redactText } from "./redact-text";

/** Logs `error` and appends it to the recent errors. Never rejects. */
export async function recordError(context: ServerContext, source: ErrorSource, error: unknown): Promise<void> {
	const stack = error instanceof Error ? formatForLog(error.stack) : undefined;
	context.logger.error({ source, stack }, formatForLog(error));
	try {
		await insertErrorEntry(context, source, String(error));
	} catch (insertError) {
		context.logger.warn(`insert into error_entries failed: ${formatForLog(insertError)}`);
	}
}

function formatForLog(value: unknown): string {
	return redactText(String(value).slice(0, MAX_ERROR_MESSAGE_LENGTH));
}
