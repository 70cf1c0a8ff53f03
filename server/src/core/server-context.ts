import type { webcrypto } from "node:crypto";
import type { FastifyBaseLogger } from "fastify";
import type { Database } from "../database/database";
import type { DatabaseListener } from "../database/database-listener";
import type { Mailer } from "../mail/mailer";
import type { PushGateway } from "../notifications/push-gateway";
import type { SocketRegistry } from "../realtime/socket-registry";
import type { Clock } from "./clock";
import type { Limits } from "./limits";
import type { Settings } from "./settings";

/** The dependencies that every feature receives. */
export interface ServerContext {
	settings: Settings;
	limits: Limits;
	clock: Clock;
	logger: FastifyBaseLogger;
	database: Database;
	listener: DatabaseListener;
	sockets: SocketRegistry;
	mailer: Mailer;
	/** Null when the operator has configured no gateway. */
	pushGateway: PushGateway | null;
	/** The HMAC key derived from `AUTH_SECRET` that signs tokens. */
	tokenKey: webcrypto.CryptoKey;
}
