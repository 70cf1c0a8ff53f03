import { EventEmitter } from "node:events";
import { SECOND_MS } from "@crewlark/domain/time/duration";
import type { FastifyBaseLogger } from "fastify";
import { sql } from "kysely";
import pg from "pg";
import { CONNECTION_TIMEOUT_MS, type Queryable } from "./database";

const RECONNECT_DELAY_MS = 250;
const HEARTBEAT_INTERVAL_MS = 10 * SECOND_MS;
const RECONNECT_EVENT = Symbol("reconnect");

/** Queues one NOTIFY per payload. PostgreSQL delivers them on commit. Each payload must be under 8,000 bytes as JSON. */
export async function notifyChannel(
	transaction: Queryable,
	channel: string,
	payloads: unknown[] = [null],
): Promise<void> {
	const texts = payloads.map((payload) => JSON.stringify(payload));
	await sql`select pg_notify(${channel}, payload) from unnest(${texts}::text[]) as payload`.execute(transaction);
}

/** One LISTEN connection that reconnects by itself. Notifications sent while it is down are lost. */
export class DatabaseListener {
	private readonly emitter = new EventEmitter().setMaxListeners(0);
	private readonly channels = new Set<string>();
	private client: pg.Client | undefined;
	private timer: NodeJS.Timeout | undefined;

	constructor(
		private readonly databaseUrl: string,
		private readonly logger: FastifyBaseLogger,
	) {}

	/** Must be called before `start`. */
	subscribe<Payload>(channel: string, handlePayload: (payload: Payload) => void): void {
		this.channels.add(channel);
		this.emitter.on(channel, handlePayload);
	}

	onReconnect(handleReconnect: () => void): void {
		this.emitter.on(RECONNECT_EVENT, handleReconnect);
	}

	async start(): Promise<void> {
		await this.listen(this.createClient());
	}

	async close(): Promise<void> {
		const { client } = this;
		this.client = undefined;
		clearTimeout(this.timer);
		await client?.end();
	}

	private createClient(): pg.Client {
		const client = new pg.Client({
			connectionString: this.databaseUrl,
			application_name: "crewlark_listener",
			connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
			query_timeout: CONNECTION_TIMEOUT_MS,
		});
		client.on("error", (error) => this.scheduleReconnect(client, error));
		client.on("notification", ({ channel, payload }) => {
			try {
				this.emitter.emit(channel, JSON.parse(payload || "null"));
			} catch (error) {
				this.logger.error({ channel }, `notification handler failed: ${String(error)}`);
			}
		});
		this.client = client;
		return client;
	}

	private async listen(client: pg.Client): Promise<void> {
		await client.connect();
		await client.query([...this.channels].map((channel) => `listen ${pg.escapeIdentifier(channel)};`).join(""));
		if (client !== this.client) return;
		// An idle connection does not detect a lost peer without traffic.
		this.timer = setInterval(() => {
			client.query("select").catch((error: unknown) => this.scheduleReconnect(client, error));
		}, HEARTBEAT_INTERVAL_MS);
	}

	private scheduleReconnect(failedClient: pg.Client, error: unknown): void {
		if (failedClient !== this.client) return;
		this.logger.warn(`database listener lost: ${String(error)}`);
		void this.close();
		this.timer = setTimeout(() => {
			const client = this.createClient();
			this.listen(client).then(
				() => this.emitter.emit(RECONNECT_EVENT),
				(listenError: unknown) => this.scheduleReconnect(client, listenError),
			);
		}, RECONNECT_DELAY_MS);
	}
}
