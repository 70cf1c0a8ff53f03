import { formatDuration, MINUTE_MS } from "@crewlark/domain/time/duration";
import { addDays, toLocalDate } from "@crewlark/domain/time/local-time";
import { formatDateRange } from "@crewlark/domain/time/time-format";

/** `clockOffsetMs` is server time minus device time. */
export function formatClockOffset(clockOffsetMs: number): string {
	if (Math.abs(clockOffsetMs) < MINUTE_MS) return "Matches the server";
	return `${formatDuration(clockOffsetMs)} ${clockOffsetMs > 0 ? "behind" : "ahead"}`;
}

/** Names the side to update when the IANA releases differ. Release names such as "2026d" sort as text. */
export function describeZoneDataMismatch(appVersion: string, serverVersion: string): string | null {
	if (appVersion === serverVersion) return null;
	return `The zone data differs, so some local times may be wrong. Update the ${appVersion < serverVersion ? "app" : "server"}.`;
}

/** The day heading above `entry`, or null when `previousEntry` has the same date in `timeZone`. */
export function getDayHeading(
	entry: { at: string },
	previousEntry: { at: string } | undefined,
	{ timeZone, today }: { timeZone: string; today: string },
): string | null {
	const date = toLocalDate(entry.at, timeZone);
	if (previousEntry && toLocalDate(previousEntry.at, timeZone) === date) return null;
	if (date === today) return "Today";
	return date === addDays(today, -1) ? "Yesterday" : formatDateRange(date, date, { currentDate: today });
}
