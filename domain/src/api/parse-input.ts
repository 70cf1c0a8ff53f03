import type { z } from "zod";
import { collectFieldErrors, createValidationError } from "./api-error";

/** Throws a 400 `ApiError` that names each field of `input` that does not match `schema`. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
	const result = schema.safeParse(input, { error: describeIssue });
	if (!result.success) throw createValidationError(collectFieldErrors(result.error));
	return result.data;
}

/** The user-facing message of an issue whose schema has none of its own. */
function describeIssue(issue: z.core.$ZodRawIssue): string {
	const subject = issue.path?.length ? `“${issue.path.join(".")}”` : "The request";
	if (issue.input === undefined) return `${subject} is required.`;
	if (issue.code === "invalid_value") return `${subject} must be one of ${issue.values.join(", ")}.`;
	return `${subject} is not valid.`;
}
