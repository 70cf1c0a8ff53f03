import moment from "moment-timezone";
import { DAY_MS, formatDuration, HOUR_MS, MINUTE_MS } from "./duration";
import { countDaysBetween, type Instant, toZonedMoment } from "./local-time";

const MINUS_SIGN = "−";

/** "19:00" */
export function formatTime(instant: Instant, timeZone: string): string {
	return toZonedMoment(instant, timeZone).format("HH:mm");
}

/** "EDT", or "UTC+4" and "UTC+5:45" where the IANA abbreviation is numeric. */
export function formatZoneCode(instant: Instant, timeZone: string): string {
	const zoned = toZonedMoment(instant, timeZone);
	if (/^[A-Za-z]/.test(zoned.zoneAbbr())) {
		return zoned.zoneAbbr();
	}
	if (zoned.utcOffset() === 0) {
		return "UTC";
	}
	const magnitude = moment.utc(Math.abs(zoned.utcOffset()) * MINUTE_MS);
	return `UTC${zoned.utcOffset() < 0 ? MINUS_SIGN : "+"}${magnitude.format(magnitude.minutes() ? "H:mm" : "H")}`;
}

/** "19:00 EDT" */
export function formatTimeWithZone(instant: Instant, timeZone: string): string {
	return `${formatTime(instant, timeZone)} ${formatZoneCode(instant, timeZone)}`;
}

/** "Sat 27 Mar 19:00 EDT" */
export function formatDateTimeWithZone(instant: Instant, timeZone: string): string {
	return `${toZonedMoment(instant, timeZone).format("ddd D MMM")} ${formatTimeWithZone(instant, timeZone)}`;
}

/** "23:00Z" */
export function formatUtcTime(instant: Instant): string {
	return `${formatTime(instant, "UTC")}Z`;
}

/** "+1", "−1", or "" when the two `YYYY-MM-DD` dates are equal. */
export function formatDayOffset(fromDate: string, toDate: string): string {
	const dayCount = countDaysBetween(fromDate, toDate);
	if (dayCount === 0) {
		return "";
	}
	return `${dayCount < 0 ? MINUS_SIGN : "+"}${Math.abs(dayCount)}`;
}

/** Formats a `YYYY-MM-DD` date with a moment `pattern`: "Mon 10 May". */
export function formatDate(date: string, pattern = "ddd D MMM"): string {
	return moment.utc(Date.parse(date)).format(pattern);
}

interface DateRangeOptions {
	showWeekday?: boolean;
	/** Today's `YYYY-MM-DD` date. When set, a range that ends in another year shows that year. */
	currentDate?: string;
}

/** "Mon 10 – Wed 12 May" or "30 Apr – 2 May 2028" */
export function formatDateRange(
	startDate: string,
	endDate: string,
	{ showWeekday = true, currentDate = endDate }: DateRangeOptions = {},
): string {
	const dayPattern = showWeekday ? "ddd D" : "D";
	const isCurrentYear = endDate.slice(0, 4) === currentDate.slice(0, 4);
	const end = formatDate(endDate, isCurrentYear ? `${dayPattern} MMM` : `${dayPattern} MMM YYYY`);
	if (startDate === endDate) {
		return end;
	}
	const isSameMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
	return `${formatDate(startDate, isSameMonth ? dayPattern : `${dayPattern} MMM`)} – ${end}`;
}

/** "New York" for `America/New_York`. */
export function formatZoneCity(timeZone: string): string {
	return timeZone.slice(timeZone.lastIndexOf("/") + 1).replaceAll("_", " ");
}

/** "just now", "25 min ago", "3 h ago", "2 days ago" */
export function formatTimeAgo(instant: Instant, now: Instant): string {
	const elapsedMs = new Date(now).getTime() - new Date(instant).getTime();
	const unitMs = [DAY_MS, HOUR_MS, MINUTE_MS].find((candidateMs) => elapsedMs >= candidateMs);
	return unitMs ? `${formatDuration(elapsedMs - (elapsedMs % unitMs))} ago` : "just now";
}
