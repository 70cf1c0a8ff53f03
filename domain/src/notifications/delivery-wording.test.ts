import { expect, test } from "vitest";
import { summarizeDelivery } from "./delivery-status";
import { formatDeliveryStatus, formatTestPushResult } from "./delivery-wording";

const NOW = new Date("2027-06-10T04:30Z");
const SENT = { state: "sent", sentAt: "2027-06-10T04:05:00.000Z" };
const HELD = { state: "held", reason: "quiet_hours", dueAt: "2027-06-10T11:00:00.000Z" };
const PAUSED = { state: "held", reason: "paused", dueAt: "2027-06-12T11:00:00.000Z" };
const NO_ROUTE = { state: "skipped", reason: "no_route" };

test.each([
	["Held for quiet hours until 07:00 EDT", HELD, HELD],
	["Held for crew rest until Sat 12 Jun 07:00 EDT", PAUSED, PAUSED],
	["Pushed 25 min ago", SENT, HELD],
	["E-mailed 25 min ago", NO_ROUTE, SENT],
	["Not sent yet, trying again", { state: "pending", failureCount: 2 }, { state: "held", reason: "awaiting_open" }],
	["Could not be sent", NO_ROUTE, { state: "failed", failureCount: 1 }],
	["In the app only", NO_ROUTE, NO_ROUTE],
])("%s", (expected, push, mail) => {
	const defaults = { reason: null, sentAt: null, failureCount: 0 };
	const deliveries = [
		{ ...defaults, ...push, channel: "push" },
		{ ...defaults, ...mail, channel: "mail" },
		{ ...defaults, ...SENT, channel: "banner" },
	];
	expect(formatDeliveryStatus(summarizeDelivery(deliveries, null), "America/New_York", NOW)).toBe(expected);
});

test("a test that was mailed says why it was not pushed", () => {
	expect(formatTestPushResult({ route: "email", outcome: "sent", gatewayConfigured: false, deviceCount: 1 })).toBe(
		"Test sent by e-mail. Push notifications are not set up on this server.",
	);
});
