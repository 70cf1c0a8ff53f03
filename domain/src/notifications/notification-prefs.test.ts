import { expect, test } from "vitest";
import { applyPrefsUpdate, DEFAULT_NOTIFICATION_PREFS, isPrefsUpdateApplied } from "./notification-prefs";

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

test("an update may repeat a pause that has ended", () => {
	const prefs = { ...PREFS, pausedUntil: "2027-05-01T08:00:00.000Z" };
	const update = { ...prefs, newMessage: false };
	expect(applyPrefsUpdate(prefs, update, new Date("2027-05-02T08:00:00Z"))).toEqual(update);
});
