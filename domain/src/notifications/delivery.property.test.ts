import { buildDelayChange, buildDeliveryContext, buildQueuedNotice } from "@crewlark/test/support/notice-builders";
import fc from "fast-check";
import moment from "moment-timezone";
import { expect, test } from "vitest";
import { DAY_MS, MINUTE_MS } from "../time/duration";
import { planDeliveries } from "./plan-deliveries";

const RUN_OPTIONS = { seed: 20270314, numRuns: 300 };
const MINUTES_PER_DAY = 1440;

const EVENT_BY_KIND = {
	offer: "newAssignment",
	change: "tripChanged",
	cancellation: "tripChanged",
	removal: "tripChanged",
	offer_withdrawal: "tripChanged",
	acceptance: "assignmentResponse",
	decline: "assignmentResponse",
	message: "newMessage",
};
const URGENT_KINDS = ["cancellation", "removal"];

/** Clock changes at midnight, of 30 minutes, of 2 hours, and in a zone with a 45-minute offset. */
const IRREGULAR_ZONES = [
	"America/Havana",
	"America/Santiago",
	"America/Nuuk",
	"Australia/Lord_Howe",
	"Antarctica/Troll",
	"Pacific/Chatham",
];

/** Half of the values are between 00:00 and 04:00, where clocks change. */
const timeOfDayArbitrary = fc
	.oneof(fc.nat(MINUTES_PER_DAY - 1), fc.nat(240))
	.map((minute) => moment.utc(minute * MINUTE_MS).format("HH:mm"));

/** Every `…Minute` value is an offset from a clock change of the zone. */
const minuteArbitrary = fc.oneof(
	fc.integer({ min: -MINUTES_PER_DAY, max: MINUTES_PER_DAY }),
	fc.integer({ min: -120, max: 120 }),
);

const scenarioArbitrary = fc.record({
	channel: fc.constantFrom("banner", "push", "mail"),
	prefs: fc
		.record({
			timeZone: fc.oneof(fc.constantFrom(...moment.tz.names()), fc.constantFrom(...IRREGULAR_ZONES)),
			quietStart: timeOfDayArbitrary,
			quietEnd: timeOfDayArbitrary,
			newAssignment: fc.boolean(),
			tripChanged: fc.boolean(),
			assignmentResponse: fc.boolean(),
			newMessage: fc.boolean(),
			wakeForImminentTrips: fc.boolean(),
		})
		.filter(({ quietStart, quietEnd }) => quietStart !== quietEnd),
	transitionIndex: fc.nat(5),
	pauseEndMinute: fc.option(minuteArbitrary, { freq: 2 }),
	tripStartMinute: fc.nat(4 * MINUTES_PER_DAY),
	events: fc.array(fc.record({ kind: fc.constantFrom(...Object.keys(EVENT_BY_KIND)), minute: minuteArbitrary }), {
		minLength: 1,
		maxLength: 6,
	}),
});

/** Runs the queue as the server does: it is planned at each arrival and whenever a hold ends. */
function simulateDelivery({ channel, prefs: basePrefs, transitionIndex, pauseEndMinute, tripStartMinute, events }) {
	const transitions = moment.tz
		.zone(basePrefs.timeZone)
		.untils.filter((epochMs) => epochMs > Date.UTC(2027, 0) && epochMs < Date.UTC(2030, 0));
	const toEpochMs = (minute) => (transitions[transitionIndex] ?? Date.UTC(2028, 1, 29)) + minute * MINUTE_MS;
	const toInstant = (minute) => new Date(toEpochMs(minute)).toISOString();
	const prefs = { ...basePrefs, pausedUntil: pauseEndMinute === null ? null : toInstant(pauseEndMinute) };

	const jobs = events
		.toSorted((first, second) => first.minute - second.minute)
		.map(({ kind, minute }, index) => ({
			...buildQueuedNotice(kind, {
				notice: kind === "change" ? { change: buildDelayChange(index, index + 1) } : {},
				trip: { startAt: toInstant(tripStartMinute) },
			}),
			createdMs: toEpochMs(minute),
			dueMs: toEpochMs(minute),
			sendTimesMs: [],
		}));
	const findJob = (noticeId) => jobs.find(({ notice }) => notice.id === noticeId);
	const getNextDueMs = () => Math.min(...jobs.map(({ dueMs }) => dueMs));

	for (let nowMs = getNextDueMs(); nowMs < Infinity; nowMs = getNextDueMs()) {
		const queue = jobs.filter(({ createdMs, dueMs }) => createdMs <= nowMs && dueMs < Infinity);
		const plan = planDeliveries(
			queue,
			buildDeliveryContext(nowMs, { channel, prefs, hasPushRoute: channel !== "mail" }),
		);
		for (const job of queue) job.dueMs = Infinity;
		for (const { id } of plan.sends.flatMap(({ notices }) => notices)) findJob(id).sendTimesMs.push(nowMs);
		for (const { noticeId, decision } of plan.unsent) findJob(noticeId).dueMs = decision.until?.getTime() ?? Infinity;
		expect(getNextDueMs()).toBeGreaterThan(nowMs);
	}
	return { prefs, jobs };
}

/**
 * An oracle that shares no code with the implementation. It compares the window with the latest wall time that
 * the zone has reached, which stands still during a repeated hour.
 */
function isInQuietWindow({ timeZone, quietStart, quietEnd }, epochMs) {
	const zone = moment.tz.zone(timeZone);
	const toWallMs = (instantMs) => instantMs - zone.utcOffset(instantMs) * MINUTE_MS;
	const lastTransitionMs = zone.untils.findLast((untilMs) => untilMs <= epochMs) ?? 0;
	const time = new Date(Math.max(toWallMs(epochMs), toWallMs(lastTransitionMs - 1))).toISOString().slice(11, 16);
	return quietStart < quietEnd ? time >= quietStart && time < quietEnd : time >= quietStart || time < quietEnd;
}

function mayInterrupt({ notice, currentTrip }, prefs, epochMs) {
	if (URGENT_KINDS.includes(notice.kind)) return true;
	if (prefs.wakeForImminentTrips && currentTrip && Date.parse(currentTrip.startAt) - epochMs <= DAY_MS) return true;
	const isPaused = prefs.pausedUntil !== null && epochMs < Date.parse(prefs.pausedUntil);
	return !isPaused && !isInQuietWindow(prefs, epochMs);
}

function assertForEveryJob(assertJob) {
	fc.assert(
		fc.property(scenarioArbitrary, (scenario) => {
			const { prefs, jobs } = simulateDelivery(scenario);
			for (const job of jobs) assertJob(job, prefs);
		}),
		RUN_OPTIONS,
	);
}

test("nothing non-urgent interrupts a quiet window or a pause that the user did not open up", () => {
	assertForEveryJob((job, prefs) => {
		expect(job.sendTimesMs.filter((epochMs) => !mayInterrupt(job, prefs, epochMs))).toEqual([]);
	});
});

test("nothing that is switched off is sent", () => {
	assertForEveryJob((job, prefs) => {
		if (!prefs[EVENT_BY_KIND[job.notice.kind]]) expect(job.sendTimesMs).toEqual([]);
	});
});

test("every relevant notice is sent once, in the first minute that allows it", () => {
	assertForEveryJob((job, prefs) => {
		if (!prefs[EVENT_BY_KIND[job.notice.kind]]) return;
		let expectedMs = job.createdMs;
		while (!mayInterrupt(job, prefs, expectedMs)) expectedMs += MINUTE_MS;
		expect(job.sendTimesMs).toEqual([expectedMs]);
	});
});
