import { addDays, resolveLocalTime, toLocalDate } from "../time/local-time";
import type { NotificationPrefs } from "./notification-prefs.schema";

export const MINUTES_PER_DAY = 24 * 60;

export type QuietWindow = Pick<NotificationPrefs, "quietStart" | "quietEnd">;

/** A period in which non-urgent notices are held. */
export interface QuietPeriod {
	/** What makes the current instant quiet. */
	reason: "quiet_hours" | "paused";
	until: Date;
}

/** Returns the quiet period that contains `now`, or null. A pause and quiet windows that adjoin form one period. */
export function findQuietPeriod(prefs: NotificationPrefs, now: Date): QuietPeriod | null {
	const pauseEnd = findPauseEnd(prefs, now);
	let until = pauseEnd ?? now;
	let windowEnd = findQuietWindowEnd(prefs, until);
	while (windowEnd) {
		until = windowEnd;
		// A clock change can skip the whole gap between two windows.
		windowEnd = findQuietWindowEnd(prefs, until);
	}
	return until > now ? { reason: pauseEnd ? "paused" : "quiet_hours", until } : null;
}

/** Null unless a pause is running at `now`. */
export function findPauseEnd({ pausedUntil }: Pick<NotificationPrefs, "pausedUntil">, now: Date): Date | null {
	return pausedUntil && new Date(pausedUntil) > now ? new Date(pausedUntil) : null;
}

/** The first instant after `now` at which `timeZone` reaches `time` (`HH:mm`). Converts "pause until 06:30". */
export function findNextTimeOfDay(time: string, timeZone: string, now: Date): Date {
	const today = toLocalDate(now, timeZone);
	const todayInstant = resolveTimeOfDay(today, time, timeZone);
	return todayInstant > now ? todayInstant : resolveTimeOfDay(addDays(today, 1), time, timeZone);
}

export interface DaySegment {
	startMinute: number;
	endMinute: number;
	isQuiet: boolean;
}

/** Splits 00:00 to 24:00 into the quiet and non-quiet segments of the 24-hour bar. */
export function listDaySegments({ quietStart, quietEnd }: QuietWindow): DaySegment[] {
	const spansMidnight = quietStart > quietEnd;
	const earlierMinute = Math.min(toMinuteOfDay(quietStart), toMinuteOfDay(quietEnd));
	const laterMinute = Math.max(toMinuteOfDay(quietStart), toMinuteOfDay(quietEnd));
	return [
		{ startMinute: 0, endMinute: earlierMinute, isQuiet: spansMidnight },
		{ startMinute: earlierMinute, endMinute: laterMinute, isQuiet: !spansMidnight },
		{ startMinute: laterMinute, endMinute: MINUTES_PER_DAY, isQuiet: spansMidnight },
	].filter(({ startMinute, endMinute }) => startMinute < endMinute);
}

export function toMinuteOfDay(time: string): number {
	return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

function findQuietWindowEnd(
	{ quietHours, quietStart, quietEnd, timeZone }: NotificationPrefs,
	instant: Date,
): Date | null {
	if (!quietHours) return null;
	const today = toLocalDate(instant, timeZone);
	for (const startDate of [today, addDays(today, -1)]) {
		if (resolveTimeOfDay(startDate, quietStart, timeZone) <= instant) {
			const end = resolveTimeOfDay(quietStart < quietEnd ? startDate : addDays(startDate, 1), quietEnd, timeZone);
			return instant < end ? end : null;
		}
	}
	return null;
}

/** A skipped wall time resolves to the clock change, and a repeated one to its first occurrence. */
function resolveTimeOfDay(date: string, time: string, timeZone: string): Date {
	const resolution = resolveLocalTime(`${date}T${time}`, timeZone);
	switch (resolution.kind) {
		case "unique":
			return resolution.instant;
		case "skipped":
			return resolution.transitionAt;
		case "ambiguous":
			return resolution.earlier;
	}
}
