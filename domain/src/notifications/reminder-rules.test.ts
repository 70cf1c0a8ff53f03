import { expect, test } from "vitest";
import { computeNextReminderAt, countMinutesUntilReminder } from "./reminder-rules";

test.each([
	["12:00:00", 15],
	["12:01:30", 14],
	["12:15:29", 1],
	["12:15:30", 0],
])("at %s, a reminder from 12:00:30 can be repeated in %i minutes", (time, expected) => {
	const nextReminderAt = computeNextReminderAt("2027-05-06T12:00:30Z");
	expect(countMinutesUntilReminder(nextReminderAt, new Date(`2027-05-06T${time}Z`))).toBe(expected);
});
