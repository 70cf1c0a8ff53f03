import { DAY_MS, MINUTE_MS, SECOND_MS } from "../time/duration";

export const SIGN_IN_CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const MAX_TRIES_PER_CODE = 5;
export const SESSION_IDLE_TIMEOUT_MS = 30 * DAY_MS;

const LOCKOUT_FAILURE_THRESHOLD = 10;
const INITIAL_LOCKOUT_MS = 30 * SECOND_MS;
const MAX_LOCKOUT_MS = 15 * MINUTE_MS;

/** How long an address must wait for its next try after `consecutiveFailureCount` wrong codes. */
export function getLockoutMs(consecutiveFailureCount: number): number {
	if (consecutiveFailureCount < LOCKOUT_FAILURE_THRESHOLD) return 0;
	return Math.min(INITIAL_LOCKOUT_MS * 2 ** (consecutiveFailureCount - LOCKOUT_FAILURE_THRESHOLD), MAX_LOCKOUT_MS);
}
