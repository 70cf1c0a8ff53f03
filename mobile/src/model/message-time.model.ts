import { countDaysBetween, toLocalDate } from "@crewlark/domain/time/local-time";
import { formatDate, formatDateRange, formatTime } from "@crewlark/domain/time/time-format";

const DAYS_PER_WEEK = 7;

/** "Today, Thu 6 May", "Yesterday, Wed 5 May", "Tue 4 May" or "Thu 31 Dec 2026" */
export function formatDayDivider(date: string, today: string): string {
	const label = formatDateRange(date, date, { currentDate: today });
	const relativeDay = ["Today", "Yesterday"][countDaysBetween(date, today)];
	return relativeDay ? `${relativeDay}, ${label}` : label;
}

/** "13:48" today, then "Yesterday", "Tue" within a week, "28 Apr" or "31 Dec 2026". */
export function formatLastMessageTime(sentAt: string, timeZone: string, today: string): string {
	const date = toLocalDate(sentAt, timeZone);
	const dayCount = countDaysBetween(date, today);
	if (dayCount <= 0) return formatTime(sentAt, timeZone);
	if (dayCount === 1) return "Yesterday";
	if (dayCount < DAYS_PER_WEEK) return formatDate(date, "ddd");
	return formatDateRange(date, date, { showWeekday: false, currentDate: today });
}
