import { DAY_MS } from "../time/duration";
import { formatDateTimeWithZone, formatTimeAgo, formatTimeWithZone } from "../time/time-format";
import type { DeliveryState, DeliveryStatus, PushRoute, TestPushResult } from "./delivery.schema";

export const DELIVERY_STATE_LABELS: Record<DeliveryState, string> = {
	pending: "Sending",
	held: "Held",
	muted: "Muted in notification settings",
	dropped: "Not sent, no longer relevant",
	retrying: "Not sent yet, trying again",
	failed: "Could not be sent",
	in_app_only: "In the app only",
	pushed: "Pushed",
	emailed: "E-mailed",
	opened: "Opened",
};

/** "Held for quiet hours until 07:00 EDT" or "Pushed 25 min ago". `timeZone` is the viewer's. */
export function formatDeliveryStatus(status: DeliveryStatus, timeZone: string, now: Date): string {
	const label = DELIVERY_STATE_LABELS[status.state];
	const reachedAt = status.openedAt ?? status.emailedAt ?? status.pushedAt;
	if (reachedAt) return `${label} ${formatTimeAgo(reachedAt, now)}`;
	if (!status.heldUntil) return label;

	const formatEnd = Date.parse(status.heldUntil) - now.getTime() < DAY_MS ? formatTimeWithZone : formatDateTimeWithZone;
	const cause = status.holdReason === "paused" ? "crew rest" : "quiet hours";
	return `${label} for ${cause} until ${formatEnd(status.heldUntil, timeZone)}`;
}

/** Why a push cannot reach the user, or null when it can. */
export function formatMissingPushRoute({ gatewayConfigured, deviceCount }: PushRoute): string | null {
	if (!gatewayConfigured) return "Push notifications are not set up on this server.";
	return deviceCount === 0 ? "None of your devices is registered for push notifications." : null;
}

export function formatTestPushResult(result: TestPushResult): string {
	const medium = result.route === "push" ? "push" : "e-mail";
	if (result.outcome === "failed") return `The test ${medium} could not be sent. The server will try again.`;
	if (result.outcome === "pending") return `The test ${medium} is taking longer than usual.`;
	const summary = result.route === "in_app" ? "Test shown in the app only." : `Test sent by ${medium}.`;
	return [summary, formatMissingPushRoute(result)].filter(Boolean).join(" ");
}
