import { MINUTE_MS, SECOND_MS } from "@crewlark/domain/time/duration";

/** After this long, a job that was claimed but not finished is claimed again. */
export const LEASE_DURATION_MS = MINUTE_MS;

const FIRST_RETRY_DELAY_MS = 2 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;
/** About 24 hours of retries. */
const MAX_FAILURE_COUNT = 300;

/** Doubles the delay with each failure. Returns null when the job has failed too often to retry. */
export function computeRetryTime(failureCount: number, now: Date): Date | null {
	if (failureCount >= MAX_FAILURE_COUNT) return null;
	return new Date(now.getTime() + Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS));
}
