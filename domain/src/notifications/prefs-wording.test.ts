import { buildQuietPrefs } from "@crewlark/test/support/notice-builders";
import { expect, test } from "vitest";
import { formatQuietStatus } from "./prefs-wording";

test.each([
	["Quiet until 07:00 Dubai time. Cancellations still come through.", { timeZone: "Asia/Dubai" }],
	["Quiet from 22:00 to 07:00 New York time. Cancellations still come through.", {}],
	["Paused until 17:00 New York time. Cancellations still come through.", { pausedUntil: "2027-03-29T21:00:00Z" }],
	[
		"Paused until Wed 31 Mar 17:00 New York time. Cancellations still come through.",
		{ pausedUntil: "2027-03-31T21:00:00Z" },
	],
	[
		"Quiet from 22:00 to 07:00 UTC. Cancellations and trips within 24 hours still come through.",
		{ timeZone: "UTC", wakeForImminentTrips: true },
	],
	[
		"Quiet from 22:00 to 07:00 New York time. Trip changes are off, so cancellations won’t come through.",
		{ tripChanged: false },
	],
	["Notifications arrive at any hour.", { quietHours: false }],
])("%s", (expected, prefs) => {
	expect(formatQuietStatus(buildQuietPrefs(prefs), new Date("2027-03-29T20:00Z"))).toBe(expected);
});
