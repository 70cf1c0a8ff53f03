import { expect, test } from "vitest";
import { DEFAULT_NOTIFICATION_PREFS, isPrefsUpdateApplied } from "./notification-prefs";

const PREFS = { ...DEFAULT_NOTIFICATION_PREFS, userId: crypto.randomUUID(), timeZone: "Asia/Dubai" };

test.each([
	[{ newMessage: true }, true],
	[{ newMessage: false }, false],
	[{ quietStart: "22:00", quietEnd: "08:00" }, false],
	[{ timeZonePinned: false, deviceTimeZone: "Asia/Dubai" }, true],
	[{ timeZonePinned: false, deviceTimeZone: "Europe/London" }, false],
])("isPrefsUpdateApplied for %j is %s", (update, expected) => {
	expect(isPrefsUpdateApplied(PREFS, update)).toBe(expected);
});
