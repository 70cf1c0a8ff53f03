import { buildDelayChange, buildDeliveryContext, buildQueuedNotice } from "@crewlark/test/support/notice-builders";
import { describe, expect, test } from "vitest";
import { decideDelivery } from "./decide-delivery";

const NOON = "2031-05-01T16:00:00.000Z";
const MIDNIGHT = "2031-05-02T04:00:00.000Z";
const MORNING = new Date("2031-05-02T11:00Z");
const SEND = { action: "send" };

test.each(["offer", "change", "offer_withdrawal", "acceptance", "decline", "message"])(
	"%s is held in quiet hours",
	(kind) => {
		expect(decideDelivery(buildQueuedNotice(kind), buildDeliveryContext(MIDNIGHT))).toEqual({
			action: "hold",
			reason: "quiet_hours",
			until: MORNING,
		});
	},
);

test.each(["cancellation", "removal"])("%s ignores quiet hours and a pause", (kind) => {
	const context = buildDeliveryContext(MIDNIGHT, { prefs: { pausedUntil: "2031-05-03T00:00:00Z" } });
	expect(decideDelivery(buildQueuedNotice(kind), context)).toEqual(SEND);
});

test.each([
	["offer", "newAssignment"],
	["change", "tripChanged"],
	["cancellation", "tripChanged"],
	["removal", "tripChanged"],
	["decline", "assignmentResponse"],
	["message", "newMessage"],
])("%s is muted when %s is off", (kind, event) => {
	const context = buildDeliveryContext(NOON, { prefs: { [event]: false } });
	expect(decideDelivery(buildQueuedNotice(kind), context)).toEqual({ action: "skip", reason: "muted" });
});

test.each([
	["an answered offer", "offer", { assignmentState: "accepted" }],
	["a withdrawn offer", "offer", { assignmentState: "withdrawn" }],
	["an offer for a trip that has ended", "offer", { trip: { endAt: NOON } }],
	["a change to a declined trip", "change", { assignmentState: "declined" }],
	["a change to a cancelled trip", "change", { assignmentState: null, trip: { status: "cancelled" } }],
	["an acceptance that was taken back", "acceptance", { assignmentState: "declined" }],
	["the withdrawal of an offer that was never delivered", "offer_withdrawal", { withdrawsKnownOffer: false }],
])("%s is stale", (_name, kind, overrides) => {
	expect(decideDelivery(buildQueuedNotice(kind, overrides), buildDeliveryContext(NOON))).toEqual({
		action: "skip",
		reason: "stale",
	});
});

describe("wakeForImminentTrips", () => {
	const prefs = { wakeForImminentTrips: true };

	test("sends an offer for a trip that starts in 24 hours", () => {
		const offer = buildQueuedNotice("offer", { trip: { startAt: "2031-05-03T04:00:00Z" } });
		expect(decideDelivery(offer, buildDeliveryContext(MIDNIGHT, { prefs }))).toEqual(SEND);
	});

	test("holds an offer only until its trip is 24 hours away", () => {
		const offer = buildQueuedNotice("offer", { trip: { startAt: "2031-05-03T06:00:00Z" } });
		expect(decideDelivery(offer, buildDeliveryContext(MIDNIGHT, { prefs })).until).toEqual(
			new Date("2031-05-02T06:00Z"),
		);
	});

	test("sends the postponement of a trip that was about to start", () => {
		const change = buildQueuedNotice("change", {
			notice: { change: buildDelayChange(0, 72) },
			trip: { startAt: "2031-05-13T13:00:00Z" },
		});
		expect(decideDelivery(change, buildDeliveryContext("2031-05-10T04:00Z", { prefs }))).toEqual(SEND);
	});

	test("still holds a message", () => {
		expect(decideDelivery(buildQueuedNotice("message"), buildDeliveryContext(MIDNIGHT, { prefs })).until).toEqual(
			MORNING,
		);
	});
});

describe("mail", () => {
	const offer = buildQueuedNotice("offer", { releasedAt: NOON });

	test("waits 10 minutes for the push to be opened", () => {
		expect(decideDelivery(offer, buildDeliveryContext(NOON, { channel: "mail" }))).toEqual({
			action: "hold",
			reason: "awaiting_open",
			until: new Date("2031-05-01T16:10Z"),
		});
	});

	test("is sent immediately without a push route", () => {
		expect(decideDelivery(offer, buildDeliveryContext(NOON, { channel: "mail", hasPushRoute: false }))).toEqual(SEND);
	});

	test("is skipped when emailMissed is off", () => {
		const context = buildDeliveryContext(NOON, { channel: "mail", hasPushRoute: false, prefs: { emailMissed: false } });
		expect(decideDelivery(offer, context)).toEqual({ action: "skip", reason: "no_route" });
	});
});
