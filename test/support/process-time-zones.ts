import { afterAll, beforeAll, describe, vi } from "vitest";

const PROCESS_TIME_ZONES = ["UTC", "America/New_York", "America/Los_Angeles", "Europe/London", "Pacific/Kiritimati"];

/** Defines the tests of `defineTests` once for each of several process time zones. */
export function describeInProcessTimeZones(defineTests: (timeZone: string) => void): void {
	describe.each(PROCESS_TIME_ZONES)("with the process in %s", (timeZone) => {
		beforeAll(() => void vi.stubEnv("TZ", timeZone));
		afterAll(() => void vi.unstubAllEnvs());
		defineTests(timeZone);
	});
}
