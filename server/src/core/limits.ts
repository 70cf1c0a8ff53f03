import { MINUTE_MS, SECOND_MS } from "@crewlark/domain/time/duration";

/** Rates count per process, except `codesPerAddressPerHour`, which PostgreSQL counts. */
export const DEFAULT_LIMITS = {
	signInRequestsPerIpPerMinute: 120,
	codesPerAddressPerHour: 5,
	requestsPerUserPerMinute: 6000,
	crashReportsPerUserPerMinute: 10,
	framesPerSocketPerMinute: 6000,
	socketsPerUser: 20,
	requestBodyBytes: 128 * 1024,
	frameBytes: 32 * 1024,
	/** A socket with more unsent data than this is terminated as a slow reader. */
	socketBufferBytes: 1024 * 1024,
	appPoolSize: 16,
	systemPoolSize: 8,
	sessionCheckIntervalMs: MINUTE_MS,
	sweepIntervalMs: 5 * SECOND_MS,
	pruneIntervalMs: 10 * MINUTE_MS,
	smtpTimeoutMs: 15 * SECOND_MS,
	pushTimeoutMs: 15 * SECOND_MS,
};

export type Limits = typeof DEFAULT_LIMITS;
