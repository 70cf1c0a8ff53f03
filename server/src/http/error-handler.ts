import { STATUS_CODES } from "node:http";
import type { Socket } from "node:net";
import { ApiError, createForbiddenError } from "@crewlark/domain/api/api-error";
import type { FastifyError, FastifyInstance, FastifyReply } from "fastify";
import type { ServerContext } from "../core/server-context";
import { isDatabaseUnavailable, isInsufficientPrivilege } from "../database/database-errors";
import { recordError } from "../diagnostics/record-error";

export function createRateLimitError(): ApiError {
	return new ApiError("rate_limited", "Too many requests. Wait a minute and try again.");
}

export function createMalformedRequestError(): ApiError {
	return new ApiError("invalid_input", "The request could not be read. Send a valid URL and a JSON body.");
}

/** Maps any thrown value to its response. An unexpected error is recorded and its details are not sent. */
export function toApiError(context: ServerContext, error: unknown): ApiError {
	if (error instanceof ApiError) return error;
	if (isDatabaseUnavailable(error)) {
		return new ApiError("unavailable", "Crewlark is briefly unavailable. Try again in a moment.");
	}

	const statusCode = (error as Partial<FastifyError> | undefined)?.statusCode ?? 500;
	if (statusCode === 413) {
		return new ApiError("too_large", `The request is larger than ${context.limits.requestBodyBytes / 1024} KB.`);
	}
	if (statusCode < 500) return createMalformedRequestError();

	void recordError(context, "server", error);
	return isInsufficientPrivilege(error)
		? createForbiddenError()
		: new ApiError("internal", "Something went wrong on the server. Try again.");
}

export function sendApiError(reply: FastifyReply, error: ApiError): void {
	void reply.code(error.status).send(error.toResponse());
}

/** Responds to a request that Node's HTTP parser rejected, for which no reply object exists. */
export function handleClientError({ code }: { code: string }, socket: Socket): void {
	const error =
		code === "HPE_HEADER_OVERFLOW"
			? new ApiError("too_large", "The request’s address or headers are too long.")
			: createMalformedRequestError();
	if (socket.writable) {
		const body = JSON.stringify(error.toResponse());
		const headerLines = [
			`HTTP/1.1 ${error.status} ${STATUS_CODES[error.status]}`,
			"Connection: close",
			"Content-Type: application/json; charset=utf-8",
			`Content-Length: ${Buffer.byteLength(body)}`,
		];
		socket.write(`${headerLines.join("\r\n")}\r\n\r\n${body}`);
	}
	socket.destroy();
}

export function registerErrorHandlers(app: FastifyInstance, context: ServerContext): void {
	app.setErrorHandler((error, _request, reply) => sendApiError(reply, toApiError(context, error)));
	app.setNotFoundHandler((_request, reply) =>
		sendApiError(reply, new ApiError("not_found", "There is nothing at this address.")),
	);
}
