import { setTimeout as delay } from "node:timers/promises";
import type { FastifyInstance } from "fastify";
import { recordError } from "../diagnostics/record-error";
import type { ServerContext } from "./server-context";

export interface SweepJobOptions {
	/** Processes one batch of due rows. Resolves to true when more rows may be due. */
	processBatch: () => Promise<boolean>;
	/** A NOTIFY channel that starts a sweep immediately. */
	wakeChannel?: string;
	intervalMs?: number;
	/** A pause after a sweep. The requests that arrive during it share the next batch. */
	cooldownMs?: number;
}

/**
 * Runs a sweep at start-up, on an interval and on each notification. Sweeps of one job never overlap
 * within a process; `processBatch` must claim its rows so that several processes can run it.
 * Returns a function that requests a sweep in this process.
 */
export function registerSweepJob(
	app: FastifyInstance,
	context: ServerContext,
	{ processBatch, wakeChannel, intervalMs = context.limits.sweepIntervalMs, cooldownMs }: SweepJobOptions,
): () => void {
	let timer: NodeJS.Timeout | undefined;
	let runningSweep: Promise<void> | undefined;
	let isBatchRequested = false;

	async function runSweep(): Promise<void> {
		while (isBatchRequested && timer) {
			isBatchRequested = false;
			try {
				if (await processBatch()) {
					isBatchRequested = true;
				} else if (cooldownMs) {
					await delay(cooldownMs);
				}
			} catch (error) {
				await recordError(context, "server", error);
			}
		}
		runningSweep = undefined;
	}

	function requestSweep(): void {
		if (!timer) return;
		isBatchRequested = true;
		runningSweep ??= runSweep();
	}

	if (wakeChannel) {
		context.listener.subscribe(wakeChannel, requestSweep);
		context.listener.onReconnect(requestSweep);
	}
	app.addHook("onReady", (done) => {
		timer = setInterval(requestSweep, intervalMs);
		requestSweep();
		done();
	});
	app.addHook("onClose", async () => {
		clearInterval(timer);
		timer = undefined;
		await runningSweep;
	});
	return requestSweep;
}
