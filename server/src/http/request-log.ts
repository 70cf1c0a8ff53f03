import { type FastifyReply, type FastifyRequest, LogController } from "fastify";

/** Logs one line for each request, on completion, instead of Fastify's two. */
export class RequestLogController extends LogController {
	override incomingRequest(): void {}

	override requestCompleted(error: Error | null | undefined, request: FastifyRequest, reply: FastifyReply): void {
		const fields = { req: request, res: reply, userId: request.caller?.id, responseTime: reply.elapsedTime };
		if (error) {
			reply.log.error({ ...fields, err: error }, "request errored");
		} else {
			reply.log.info(fields, "request completed");
		}
	}
}

/** Omits the query string, which can hold a searched name. */
export function serializeRequest(request: FastifyRequest) {
	return { method: request.method, url: request.url.split("?")[0] };
}
