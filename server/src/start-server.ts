import { SECOND_MS } from "@crewlark/domain/time/duration";
import type { FastifyInstance } from "fastify";
import { destination } from "pino";
import { systemClock } from "./core/clock";
import { parseSettings, StartupError } from "./core/settings";
import { createServer, type ServerOptions } from "./create-server";
import { loadPushGatewayFactory } from "./notifications/load-push-gateway";

/** Longer than the SMTP and push timeouts, and shorter than the 30 seconds that most supervisors allow. */
const SHUTDOWN_TIMEOUT_MS = 25 * SECOND_MS;

/** Lines are written 8 KB at a time, at least every 100 ms and on exit, instead of in one system call each. */
const LOG_BUFFER_OPTIONS = { sync: false, minLength: 8192, periodicFlush: 100 };

/** Serves with the settings in `environment` until the process receives SIGINT or SIGTERM. */
export async function startServer(
	environment: NodeJS.ProcessEnv,
	options?: Pick<ServerOptions, "limits" | "configureApp">,
): Promise<void> {
	const settings = parseSettings(environment);
	const createPushGateway = settings.PUSH_GATEWAY_MODULE
		? await loadPushGatewayFactory(settings.PUSH_GATEWAY_MODULE)
		: undefined;
	const log = { level: "info", stream: destination(LOG_BUFFER_OPTIONS) };
	const { app } = await createServer({ settings, clock: systemClock, createPushGateway, log, ...options });

	let shutdown: Promise<void> | undefined;
	for (const signal of ["SIGINT", "SIGTERM"]) {
		// Under npm, Ctrl-C arrives twice: from the terminal and from npm.
		process.on(signal, () => void (shutdown ??= shutDownServer(app)));
	}
	await app.listen({ host: settings.HOST, port: settings.PORT }).catch((error: unknown) => {
		throw new StartupError(`Cannot listen on HOST=${settings.HOST} PORT=${settings.PORT}: ${String(error)}`);
	});
}

async function shutDownServer(app: FastifyInstance): Promise<void> {
	app.log.info("shutting down");
	setTimeout(() => {
		app.log.error(`shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`);
		process.exit(1);
	}, SHUTDOWN_TIMEOUT_MS);
	await app.close();
	process.exit(0);
}
