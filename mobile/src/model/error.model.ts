import { ApiError, type ErrorCode } from "@crewlark/domain/api/api-error";

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): error is ApiError {
	return error instanceof ApiError && codes.includes(error.code);
}
