import type { DeliveryChannel, DeliveryState, DeliveryStatus, HoldReason, SkipReason } from "./delivery.schema";

/** The stored progress of a notice on one channel. */
export interface ChannelDelivery {
	channel: DeliveryChannel;
	state: "pending" | "held" | "sent" | "skipped" | "failed";
	reason: HoldReason | SkipReason | null;
	/** Null unless `state` is pending or held. */
	dueAt: string | null;
	sentAt: string | null;
	failureCount: number;
}

export function summarizeDelivery(deliveries: ChannelDelivery[], openedAt: string | null): DeliveryStatus {
	// A banner shows only in an open app, so it is no evidence that the recipient was reached.
	const external = deliveries.filter(({ channel }) => channel !== "banner");
	const [hold] = external.flatMap(({ state, reason, dueAt }) =>
		state === "held" && (reason === "quiet_hours" || reason === "paused") ? [{ reason, dueAt }] : [],
	);
	const status = {
		holdReason: hold?.reason ?? null,
		heldUntil: hold?.dueAt ?? null,
		pushedAt: external.find(({ channel }) => channel === "push")?.sentAt ?? null,
		emailedAt: external.find(({ channel }) => channel === "mail")?.sentAt ?? null,
		openedAt,
	};
	return { state: getDeliveryState(status, external), ...status };
}

function getDeliveryState(status: Omit<DeliveryStatus, "state">, deliveries: ChannelDelivery[]): DeliveryState {
	const queued = deliveries.filter(({ state }) => state === "pending" || state === "held");
	if (status.openedAt) return "opened";
	if (status.emailedAt) return "emailed";
	if (status.pushedAt) return "pushed";
	if (status.heldUntil) return "held";
	if (queued.some(({ failureCount }) => failureCount > 0)) return "retrying";
	if (queued.length > 0) return "pending";
	if (deliveries.some(({ state }) => state === "failed")) return "failed";
	if (deliveries.some(({ reason }) => reason === "muted")) return "muted";
	if (deliveries.some(({ reason }) => reason === "stale")) return "dropped";
	return "in_app_only";
}
