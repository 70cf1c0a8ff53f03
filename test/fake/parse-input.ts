import { collectFieldErrors, createValidationError } from "@crewlark/domain/api/api-error";
import type { z } from "zod";

/** Throws the server's 400 error when `value` does not match `schema`. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, value: unknown): z.output<Schema> {
	const result = schema.safeParse(value);
	if (!result.success) throw createValidationError(collectFieldErrors(result.error));
	return result.data;
}
