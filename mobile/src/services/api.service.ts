import type { ApiRequest } from "@crewlark/domain/api/api";

/** Sends one request. Rejects with `ApiError` for an error response and with `NetworkError` for no usable response. */
export type ApiTransport = (request: ApiRequest, accessToken?: string) => Promise<unknown>;

/** The server did not respond in time. The request may still have been applied. */
export class NetworkError extends Error {
	override readonly name = "NetworkError";

	constructor() {
		super("Crewlark can’t be reached. Check your connection and try again.");
	}
}

/** A command got no response, and whether the server applied it could not be checked. */
export class UnconfirmedCommandError extends NetworkError {
	override readonly message = "Crewlark didn’t answer, so this may or may not have gone through.";
}
