import { ApiError } from "@crewlark/domain/api/api-error";
import { isUniqueViolation } from "../database/database-errors";

/** Rethrows `error`, as an error on the `email` field when it reports a duplicate address. */
export function rethrowDuplicateEmail(error: unknown): never {
	if (!isUniqueViolation(error, "users_email_key")) throw error;
	const message = "Another account already uses this e-mail address.";
	throw new ApiError("conflict", message, { email: message });
}
