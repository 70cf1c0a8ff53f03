import { ApiError } from "@crewlark/domain/api/api-error";
import { isUniqueViolation } from "../database/database-errors";

/** Creates a 409 error that a form shows beside `field`. */
export function createFieldConflictError(field: string, message: string): ApiError {
	return new ApiError("conflict", message, { [field]: message });
}

/** Rethrows `error`, as an error on the `email` field when it reports a duplicate address. */
export function rethrowDuplicateEmail(error: unknown): never {
	if (!isUniqueViolation(error, "users_email_key")) throw error;
	throw createFieldConflictError("email", "Another account already uses this e-mail address.");
}
