import { MINUTE_MS, SECOND_MS } from "@crewlark/domain/time/duration";
import type { Limits } from "../core/limits";

const FIRST_RETRY_DELAY_MS = 2 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;
/** About 24 hours of retries. */
const MAX_FAILURE_COUNT = 300;

/** One SMTP session can reach its timeout in several phases. */
const TIMEOUTS_PER_LEASE = 4;

/** The instant at which a job that was claimed at `now` and never finished can be claimed again. */
export function computeLeaseEnd({ pushTimeoutMs, smtpTimeoutMs }: Limits, now: Date): Date {
	return new Date(now.getTime() + TIMEOUTS_PER_LEASE * Math.max(pushTimeoutMs, smtpTimeoutMs));
}

/** Doubles the delay with each failure. Returns null when the job has failed too often to retry. */
export function computeRetryTime(failureCount: number, now: Date): Date | null {
	if (failureCount >= MAX_FAILURE_COUNT) return null;
	return new Date(now.getTime() + Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS));
}
