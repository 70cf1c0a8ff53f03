import type { FastifyInstance } from "fastify";

const DRAIN_INTERVAL_MS = 50;

/**
 * `server.close` closes idle connections only once. A keep-alive connection with a request in flight
 * would then delay shutdown until its keep-alive timeout.
 */
export function registerConnectionDraining(app: FastifyInstance): void {
	let timer: NodeJS.Timeout | undefined;
	app.addHook("preClose", (done) => {
		timer = setInterval(() => app.server.closeIdleConnections(), DRAIN_INTERVAL_MS);
		done();
	});
	app.addHook("onClose", (_app, done) => {
		clearInterval(timer);
		done();
	});
}
