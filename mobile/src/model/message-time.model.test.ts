import { expect, test } from "vitest";
import { formatDayDivider, formatLastMessageTime } from "./message-time.model";

test.each([
	["2027-05-06", "Today, Thu 6 May"],
	["2027-05-05", "Yesterday, Wed 5 May"],
	["2027-05-04", "Tue 4 May"],
	["2026-12-31", "Thu 31 Dec 2026"],
])("the divider of %s reads %s", (date, expected) => {
	expect(formatDayDivider(date, "2027-05-06")).toBe(expected);
});

test.each([
	["2027-05-06T04:00:00.000Z", "00:00"],
	["2027-05-06T03:59:00.000Z", "Yesterday"],
	["2027-04-30T16:00:00.000Z", "Fri"],
	["2027-04-29T16:00:00.000Z", "29 Apr"],
	["2027-01-01T04:00:00.000Z", "31 Dec 2026"],
])("a last message at %s reads %s in New York", (sentAt, expected) => {
	expect(formatLastMessageTime(sentAt, "America/New_York", "2027-05-06")).toBe(expected);
});
