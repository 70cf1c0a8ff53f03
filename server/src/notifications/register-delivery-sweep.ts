import type { DeliveryChannel } from "@crewlark/domain/notifications/delivery.schema";
import { SECOND_MS } from "@crewlark/domain/time/duration";
import type { FastifyInstance } from "fastify";
import type { ServerContext } from "../core/server-context";
import { registerSweepJob, type SweepJobOptions } from "../core/sweep-job";

/** Bounds how late a hold is released or a retry is made. A new notice wakes the sweep immediately. */
const MAX_SWEEP_INTERVAL_MS = SECOND_MS;

export function registerDeliverySweep(
	app: FastifyInstance,
	context: ServerContext,
	channel: DeliveryChannel,
	processBatch: SweepJobOptions["processBatch"],
): () => void {
	return registerSweepJob(app, context, {
		processBatch,
		wakeChannel: `crewlark_delivery_${channel}`,
		intervalMs: Math.min(context.limits.sweepIntervalMs, MAX_SWEEP_INTERVAL_MS),
	});
}
