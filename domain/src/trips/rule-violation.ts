import { ApiError, type ErrorCode, type FieldErrors } from "../api/api-error";

/** The reason why a rule rejects an action. A `check...` function returns null when the action is allowed. */
export interface RuleViolation {
	code: ErrorCode;
	/** User-facing text. */
	message: string;
	fields?: FieldErrors;
}

export function assertAllowed(violation: RuleViolation | null): void {
	if (violation) throw new ApiError(violation.code, violation.message, violation.fields);
}
