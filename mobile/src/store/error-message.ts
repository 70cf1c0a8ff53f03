import { ApiError } from "@crewlark/domain/api/api-error";
import { NetworkError } from "../services/api.service";
import { SessionStorageError } from "../services/storage.service";

/** Returns user-facing text for any thrown value. */
export function getErrorMessage(error: unknown): string {
	return error instanceof ApiError || error instanceof NetworkError || error instanceof SessionStorageError
		? error.message
		: "Something went wrong. Try again.";
}
