import { type ErrorSource, MAX_ERROR_MESSAGE_LENGTH } from "@crewlark/domain/diagnostics/diagnostics.schema";
import type { ServerContext } from "../core/server-context";

/** Masks e-mail addresses, tokens, phone numbers and sign-in codes. */
function redactText(text: string): string {
	return text
		.slice(0, MAX_ERROR_MESSAGE_LENGTH)
		.replace(/[^\s<>"(/]+@[^\s<>")/]+/g, "[address]")
		.replace(/[\w:-]{40,}/g, "[token]")
		.replace(/\+?\d[\d ()-]{4,}\d/g, "[number]");
}

/** Logs `error` and appends it to the recent-errors table. Never rejects. */
export async function recordError(context: ServerContext, source: ErrorSource, error: unknown): Promise<void> {
	const message = redactText(String(error));
	const stack = error instanceof Error ? redactText(error.stack ?? "") : undefined;
	context.logger.error({ source, stack }, message);
	try {
		await context.database.system
			.insertInto("errorEntries")
			.values({ source, message, at: context.clock.now() })
			.execute();
	} catch (insertError) {
		context.logger.warn(`insert into error_entries failed: ${redactText(String(insertError))}`);
	}
}
