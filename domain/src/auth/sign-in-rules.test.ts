import { expect, test } from "vitest";
import { getLockoutMs } from "./sign-in-rules";

test.each([
	[9, 0],
	[10, 30_000],
	[11, 60_000],
	[15, 900_000],
	[5000, 900_000],
])("%i consecutive failures lock an address for %i ms", (failureCount, expectedMs) => {
	expect(getLockoutMs(failureCount)).toBe(expectedMs);
});
