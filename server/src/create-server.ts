import rateLimit from "@fastify/rate-limit";
import websocket from "@fastify/websocket";
import { SECOND_MS } from "@crewlark/domain/time/duration";
import Fastify, { type FastifyInstance } from "fastify";
import { registerAircraft } from "./aircraft/aircraft.feature";
import { registerAirports } from "./airports/airport.feature";
import { registerAssignments } from "./assignments/assignment.feature";
import { registerAudit } from "./audit/audit.feature";
import { registerAuth } from "./auth/auth.feature";
import { importTokenKey } from "./auth/tokens";
import type { Clock } from "./core/clock";
import { DEFAULT_LIMITS, type Limits } from "./core/limits";
import type { ServerContext } from "./core/server-context";
import type { Settings } from "./core/settings";
import { createDatabase } from "./database/database";
import { DatabaseListener } from "./database/database-listener";
import { assertDatabaseMigrated } from "./database/migrations";
import { registerDiagnostics } from "./diagnostics/diagnostics.feature";
import { registerConnectionDraining } from "./http/connection-draining";
import {
	createMalformedRequestError,
	createRateLimitError,
	handleClientError,
	registerErrorHandlers,
	sendApiError,
} from "./http/error-handler";
import { registerOpenApi } from "./http/openapi";
import { RequestLogController, serializeRequest } from "./http/request-log";
import { createRouter } from "./http/router";
import { registerSecurityHeaders } from "./http/security-headers";
import { createMailer } from "./mail/mailer";
import { registerMessages } from "./messages/message.feature";
import { createPushDeviceLoader } from "./notifications/device-token.queries";
import { registerNotifications } from "./notifications/notification.feature";
import type { PushGatewayFactory } from "./notifications/push-gateway";
import { registerRealtime } from "./realtime/realtime.feature";
import { SocketRegistry } from "./realtime/socket-registry";
import { registerTrips } from "./trips/trip.feature";
import { registerUsers } from "./users/user.feature";

const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;

const FEATURES = [
	registerAuth,
	registerUsers,
	registerAirports,
	registerAircraft,
	registerTrips,
	registerAssignments,
	registerMessages,
	registerNotifications,
	registerRealtime,
	registerAudit,
	registerDiagnostics,
];

export interface ServerOptions {
	settings: Settings;
	clock: Clock;
	createPushGateway?: PushGatewayFactory;
	limits?: Partial<Limits>;
	log?: { level: string; stream?: { write(line: string): void } };
	/** Runs before any route is added, so that its hooks and plugins apply to every route. */
	configureApp?: (app: FastifyInstance) => Promise<void>;
}

export interface Server {
	app: FastifyInstance;
	context: ServerContext;
}

/** Builds the HTTP routes, sockets and jobs. The caller starts them with `app.listen` and stops them with `app.close`. */
export async function createServer(options: ServerOptions): Promise<Server> {
	const { settings, clock } = options;
	const limits = { ...DEFAULT_LIMITS, ...options.limits };
	await assertDatabaseMigrated(settings.DATABASE_URL);

	const app = Fastify({
		logger: { ...options.log, serializers: { req: serializeRequest } },
		logController: new RequestLogController(),
		trustProxy: settings.TRUST_PROXY,
		bodyLimit: limits.requestBodyBytes,
		requestTimeout: REQUEST_TIMEOUT_MS,
		frameworkErrors: (_error, _request, reply) => sendApiError(reply, createMalformedRequestError()),
		clientErrorHandler: handleClientError,
		return503OnClosing: false,
	});
	registerConnectionDraining(app);

	const database = createDatabase(settings.DATABASE_URL, app.log, limits);
	const pushGateway = await options.createPushGateway?.({
		tokensFor: createPushDeviceLoader(database.system, clock),
	});
	const context: ServerContext = {
		settings,
		limits,
		clock,
		database,
		logger: app.log,
		listener: new DatabaseListener(settings.DATABASE_URL, app.log),
		sockets: new SocketRegistry(limits.socketBufferBytes),
		mailer: createMailer(settings, limits.smtpTimeoutMs),
		pushGateway: pushGateway ?? null,
		tokenKey: await importTokenKey(settings.AUTH_SECRET),
	};
	// onClose hooks run in reverse order, so this one runs after every job has stopped.
	app.addHook("onClose", async () => {
		await context.listener.close();
		await database.close();
	});

	registerErrorHandlers(app, context);
	await options.configureApp?.(app);
	registerSecurityHeaders(app);
	await app.register(rateLimit, { global: false, errorResponseBuilder: createRateLimitError });
	await app.register(websocket, { options: { maxPayload: limits.frameBytes } });
	await registerOpenApi(app, settings);

	const router = createRouter(app, context);
	for (const registerFeature of FEATURES) {
		await registerFeature({ app, router, context });
	}
	await context.listener.start();
	return { app, context };
}
