import type { DeliveryChannel } from "@crewlark/domain/notifications/delivery.schema";
import { SECOND_MS } from "@crewlark/domain/time/duration";
import type { FastifyInstance } from "fastify";
import type { ServerContext } from "../core/server-context";
import { registerSweepJob, type SweepJobOptions } from "../core/sweep-job";

/** Bounds how late a hold is released or a retry is made. A new notice wakes the sweep immediately. */
const MAX_SWEEP_INTERVAL_MS = SECOND_MS;

/** A batch has a fixed cost of several round trips, so a burst of notices waits this long to share one. */
const COOLDOWN_MS_BY_CHANNEL: Record<DeliveryChannel, number> = { push: 20, banner: 40, mail: 150 };

export function registerDeliverySweep(
	app: FastifyInstance,
	context: ServerContext,
	channel: DeliveryChannel,
	processBatch: SweepJobOptions["processBatch"],
): () => void {
	return registerSweepJob(app, context, {
		processBatch,
		cooldownMs: COOLDOWN_MS_BY_CHANNEL[channel],
		wakeChannel: `crewlark_delivery_${channel}`,
		intervalMs: Math.min(context.limits.sweepIntervalMs, MAX_SWEEP_INTERVAL_MS),
	});
}
