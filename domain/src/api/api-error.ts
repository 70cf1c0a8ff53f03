import { z } from "zod";

export const HTTP_STATUS_BY_ERROR_CODE = {
	invalid_input: 400,
	unauthorized: 401,
	invalid_code: 401,
	forbidden: 403,
	not_found: 404,
	conflict: 409,
	stale_version: 409,
	overlap_warning: 409,
	overlap: 409,
	seat_filled: 409,
	decline_closed: 409,
	trip_not_open: 409,
	invalid_transition: 409,
	too_large: 413,
	rate_limited: 429,
	internal: 500,
	unavailable: 503,
} as const;

export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

/** Maps an input path such as `legs.1.arriveLocal` to its user-facing message. */
export type FieldErrors = Record<string, string>;

export const errorCodeSchema = z.enum(Object.keys(HTTP_STATUS_BY_ERROR_CODE) as ErrorCode[]);

export const errorResponseSchema = z.object({
	error: z.object({
		code: errorCodeSchema,
		message: z.string(),
		fields: z.record(z.string(), z.string()).optional(),
	}),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;

/** A rejected request. `message` and `fields` are user-facing text. */
export class ApiError extends Error {
	override readonly name = "ApiError";
	readonly code: ErrorCode;
	readonly status: number;
	readonly fields: FieldErrors | undefined;

	constructor(code: ErrorCode, message: string, fields?: FieldErrors) {
		super(message);
		this.code = code;
		this.status = HTTP_STATUS_BY_ERROR_CODE[code];
		this.fields = fields;
	}

	toResponse(): ErrorResponse {
		return { error: { code: this.code, message: this.message, fields: this.fields } };
	}
}

/** Creates a 400 error whose message is the first entry of `fields`. */
export function createValidationError(fields: FieldErrors): ApiError {
	return new ApiError("invalid_input", Object.values(fields)[0] ?? "Check what you entered.", fields);
}

/** Keeps the first issue of each input path. */
export function collectFieldErrors(error: z.ZodError): FieldErrors {
	const fields: FieldErrors = {};
	for (const issue of error.issues) {
		fields[issue.path.join(".")] ??= issue.message;
	}
	return fields;
}

export function createForbiddenError(): ApiError {
	return new ApiError("forbidden", "You don’t have permission to do that.");
}
