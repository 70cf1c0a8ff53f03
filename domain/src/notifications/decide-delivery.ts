import type { AssignmentState } from "../assignments/assignment.schema";
import { DAY_MS, MINUTE_MS } from "../time/duration";
import { hasReached } from "../trips/trip-deadlines";
import { isClosedStatus } from "../trips/trip-status";
import type { TripStatus } from "../trips/trip.schema";
import type { DeliveryChannel, HoldReason, SkipReason } from "./delivery.schema";
import { EVENT_BY_NOTICE_KIND, isUrgentKind } from "./notice-kind";
import type { NoticeContent } from "./notice.schema";
import type { NotificationPrefs } from "./notification-prefs.schema";
import { findQuietPeriod, type QuietPeriod } from "./quiet-hours";

/** The time that a recipient has to open a push before the notice is mailed. */
export const MAIL_DELAY_MS = 10 * MINUTE_MS;
export const IMMINENT_TRIP_MS = DAY_MS;
const TEST_NOTICE_LIFETIME_MS = 15 * MINUTE_MS;

export interface Recipient {
	prefs: NotificationPrefs;
	/** False after a deactivation, or a role change since the notice was created. */
	isEligible: boolean;
	/** True when a gateway is configured and the recipient has a registered device. */
	hasPushRoute: boolean;
}

/** A notice that awaits delivery, with the current state of what it refers to. */
export interface QueuedNotice {
	notice: NoticeContent;
	currentTrip: { status: TripStatus; startAt: string; endAt: string } | null;
	assignmentState: AssignmentState | null;
	/** For an offer withdrawal: the offer reached the recipient, and they have had no newer offer on the trip. */
	withdrawsKnownOffer: boolean;
	/** For a change: it was sent, or a send was attempted, on some channel. */
	isKnownChange: boolean;
	/** When the notice was created or, after a hold, released. */
	releasedAt: string;
}

export type DeliveryDecision =
	{ action: "send" } | { action: "hold"; reason: HoldReason; until: Date } | { action: "skip"; reason: SkipReason };

export interface DeliveryContext {
	channel: DeliveryChannel;
	recipient: Recipient;
	now: Date;
}

/** Decides whether a notice may interrupt its recipient on `channel` at `now`. It runs before every attempt. */
export function decideDelivery(queued: QueuedNotice, { channel, recipient, now }: DeliveryContext): DeliveryDecision {
	const { notice } = queued;
	const event = EVENT_BY_NOTICE_KIND[notice.kind];

	if (!recipient.isEligible || isStale(queued, now)) return { action: "skip", reason: "stale" };
	if (event !== "test" && !recipient.prefs[event]) return { action: "skip", reason: "muted" };
	if (notice.openedAt) return { action: "skip", reason: "opened" };

	// A hold precedes the route check because the recipient can register a device before the release.
	const hold = findHold(queued, recipient.prefs, now);
	if (hold) return { action: "hold", ...hold };
	if (!hasRoute(notice, channel, recipient)) return { action: "skip", reason: "no_route" };

	const mailDueAt = new Date(Date.parse(queued.releasedAt) + MAIL_DELAY_MS);
	if (channel === "mail" && recipient.hasPushRoute && now < mailDueAt) {
		return { action: "hold", reason: "awaiting_open", until: mailDueAt };
	}
	return { action: "send" };
}

function isStale({ notice, currentTrip, assignmentState, withdrawsKnownOffer }: QueuedNotice, now: Date): boolean {
	const isTripClosed = currentTrip ? isClosedStatus(currentTrip.status) : false;
	switch (notice.kind) {
		case "offer":
			return isTripClosed || assignmentState !== "offered" || !currentTrip || hasReached(currentTrip.endAt, now);
		case "change":
			return isTripClosed || assignmentState === "declined" || assignmentState === "withdrawn";
		case "offer_withdrawal":
			return !withdrawsKnownOffer;
		case "acceptance":
			return isTripClosed || assignmentState !== "accepted";
		case "decline":
			return isTripClosed;
		case "test":
			return now.getTime() - Date.parse(notice.createdAt) > TEST_NOTICE_LIFETIME_MS;
		case "cancellation":
		case "removal":
		case "message":
			return false;
	}
}

function findHold({ notice, currentTrip }: QueuedNotice, prefs: NotificationPrefs, now: Date): QuietPeriod | null {
	if (isUrgentKind(notice.kind) || notice.kind === "test") return null;
	const quietPeriod = findQuietPeriod(prefs, now);
	if (!quietPeriod || !prefs.wakeForImminentTrips || !currentTrip) return quietPeriod;

	// The previous departure counts too: crew who are not told of a postponement report for it.
	const previousStartAt = notice.change?.before.legs[0]?.departAt ?? currentTrip.startAt;
	const wakeAt = new Date(Math.min(Date.parse(currentTrip.startAt), Date.parse(previousStartAt)) - IMMINENT_TRIP_MS);
	if (wakeAt <= now) return null;
	return wakeAt < quietPeriod.until ? { ...quietPeriod, until: wakeAt } : quietPeriod;
}

function hasRoute({ kind }: NoticeContent, channel: DeliveryChannel, { prefs, hasPushRoute }: Recipient): boolean {
	switch (channel) {
		case "banner":
			return true;
		case "push":
			return hasPushRoute;
		case "mail":
			return prefs.emailMissed && !(kind === "test" && hasPushRoute);
	}
}
