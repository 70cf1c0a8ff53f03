import type { FastifyInstance } from "fastify";
import helmet from "helmet";

/** Uses Helmet directly, because its Fastify plugin builds the middleware again for every request. */
export function registerSecurityHeaders(app: FastifyInstance): void {
	const setSecurityHeaders = helmet();
	app.addHook("onRequest", (request, reply, done) => setSecurityHeaders(request.raw, reply.raw, () => done()));
}
