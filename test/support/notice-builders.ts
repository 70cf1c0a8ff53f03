import { randomUUID } from "node:crypto";
import { DEFAULT_NOTIFICATION_PREFS } from "@crewlark/domain/notifications/notification-prefs";
import { HOUR_MS } from "@crewlark/domain/time/duration";

const TRIP_ID = "00000000-0000-4000-8000-000000000001";
const LEG_ID = "00000000-0000-4000-8000-000000000002";
export const TRIP_START_AT = "2031-05-10T13:00:00.000Z";

/** Quiet hours are on, 22:00 to 07:00 in New York. */
export function buildQuietPrefs(overrides = {}) {
	return {
		userId: randomUUID(),
		...DEFAULT_NOTIFICATION_PREFS,
		quietHours: true,
		timeZone: "America/New_York",
		...overrides,
	};
}

export function buildDeliveryContext(now, { channel = "push", prefs = {}, ...recipient } = {}) {
	return {
		channel,
		now: new Date(now),
		recipient: { prefs: buildQuietPrefs(prefs), isEligible: true, hasPushRoute: true, ...recipient },
	};
}

/** A change of the departure from `beforeDelayHours` to `afterDelayHours` after `TRIP_START_AT`. */
export function buildDelayChange(beforeDelayHours: number, afterDelayHours: number) {
	const buildSnapshot = (delayHours: number) => {
		const departMs = Date.parse(TRIP_START_AT) + delayHours * HOUR_MS;
		const leg = {
			id: LEG_ID,
			seq: 1,
			origin: "KTEB",
			destination: "EGGW",
			originName: "Teterboro",
			destinationName: "Luton",
			departAt: new Date(departMs).toISOString(),
			arriveAt: new Date(departMs + 7 * HOUR_MS).toISOString(),
			originTz: "America/New_York",
			destinationTz: "Europe/London",
		};
		return {
			code: "TR-1042",
			aircraft: { registration: "N650CL", type: "G650" },
			legs: [leg],
			requirements: [],
			notes: null,
		};
	};
	return { before: buildSnapshot(beforeDelayHours), after: buildSnapshot(afterDelayHours) };
}

export function buildNotice(kind, overrides = {}) {
	const trip = {
		id: TRIP_ID,
		code: "TR-1042",
		route: ["KTEB", "EGGW"],
		startDate: "2031-05-10",
		endDate: "2031-05-10",
		startAt: TRIP_START_AT,
		startTz: "America/New_York",
		registration: "N650CL",
	};
	return {
		id: randomUUID(),
		kind,
		isReminder: false,
		actorName: "Dana Whitlock",
		trip: kind === "message" || kind === "test" ? null : trip,
		change: kind === "change" ? buildDelayChange(0, 1) : null,
		crewType: "pilot",
		declineReason: null,
		threadId: kind === "message" ? randomUUID() : null,
		messageBody: kind === "message" ? "Call me" : null,
		createdAt: "2031-05-01T12:00:00.000Z",
		openedAt: null,
		...overrides,
	};
}

/** A queued notice that is still relevant. */
export function buildQueuedNotice(kind, { notice: noticeOverrides = {}, trip = {}, ...overrides } = {}) {
	const notice = buildNotice(kind, noticeOverrides);
	return {
		notice,
		currentTrip: notice.trip && {
			status: "published",
			startAt: TRIP_START_AT,
			endAt: "2031-05-10T20:00:00.000Z",
			...trip,
		},
		assignmentState: kind === "acceptance" ? "accepted" : "offered",
		withdrawsKnownOffer: true,
		isKnownChange: false,
		releasedAt: "2000-01-01T00:00:00.000Z",
		...overrides,
	};
}
