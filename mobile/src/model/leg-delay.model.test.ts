import { MINUTE_MS } from "@crewlark/domain/time/duration";
import { EDITED_TRIP } from "@crewlark/test/support/editor-fixtures";
import { expect, test } from "vitest";
import { findFirstDelayableLegIndex, parseCustomDelay } from "./leg-delay.model";

test.each([
	["confirmed", "2027-03-27T22:59:00Z", 0],
	["in_progress", "2027-03-28T12:00:00Z", 1],
	["in_progress", "2027-03-29T16:00:00Z", 1],
	["draft", "2027-04-01T00:00:00Z", 0],
])("a delay of a trip that is %s at %s starts at leg index %i", (status, now, expectedIndex) => {
	expect(findFirstDelayableLegIndex({ ...EDITED_TRIP, status }, now)).toBe(expectedIndex);
});

test.each([
	[{ hours: " 1 ", minutes: "30", direction: "later" }, 90 * MINUTE_MS],
	[{ hours: "", minutes: "95", direction: "earlier" }, -95 * MINUTE_MS],
	[{ hours: "1.5", minutes: "", direction: "later" }, null],
	[{ hours: "-2", minutes: "", direction: "later" }, null],
])("the custom delay %j is %j ms", (customDelay, expectedDelayMs) => {
	expect(parseCustomDelay(customDelay)).toBe(expectedDelayMs);
});
