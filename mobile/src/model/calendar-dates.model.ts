import { addDays } from "@crewlark/domain/time/local-time";
import { formatDate, formatDateRange } from "@crewlark/domain/time/time-format";

export const DAYS_PER_WEEK = 7;

/** Monday, as `Date.prototype.getUTCDay` numbers it. */
export const FIRST_WEEKDAY = 1;

export type CalendarView = "month" | "week";

export type PageDirection = -1 | 1;

/** `YYYY-MM-DD` dates, both inclusive. They have no time zone, so every device draws the same days. */
export interface DateSpan {
	startDate: string;
	endDate: string;
}

export function getMonthStart(date: string): string {
	return `${date.slice(0, 7)}-01`;
}

export function getWeekSpan(date: string): DateSpan {
	const weekdayIndex = (new Date(date).getUTCDay() - FIRST_WEEKDAY + DAYS_PER_WEEK) % DAYS_PER_WEEK;
	const startDate = addDays(date, -weekdayIndex);
	return { startDate, endDate: addDays(startDate, DAYS_PER_WEEK - 1) };
}

/** The whole weeks that cover the month of `date`. */
export function getMonthGridSpan(date: string): DateSpan {
	const monthEnd = addDays(getAdjacentMonthStart(date, 1), -1);
	return { startDate: getWeekSpan(getMonthStart(date)).startDate, endDate: getWeekSpan(monthEnd).endDate };
}

export function listMonthWeeks(date: string): DateSpan[] {
	const { startDate, endDate } = getMonthGridSpan(date);
	const weeks: DateSpan[] = [];
	for (let weekStart = startDate; weekStart < endDate; weekStart = addDays(weekStart, DAYS_PER_WEEK)) {
		weeks.push(getWeekSpan(weekStart));
	}
	return weeks;
}

export function listWeekDates(week: DateSpan): string[] {
	return Array.from({ length: DAYS_PER_WEEK }, (_, index) => addDays(week.startDate, index));
}

export function doSpansIntersect(first: DateSpan, second: DateSpan): boolean {
	return first.startDate <= second.endDate && second.startDate <= first.endDate;
}

export function containsDate({ startDate, endDate }: DateSpan, date: string): boolean {
	return startDate <= date && date <= endDate;
}

/** The date that paging selects: `today` when the new page contains it, and otherwise the page's first day. */
export function getAdjacentPageDate(view: CalendarView, date: string, direction: PageDirection, today: string): string {
	if (view === "week") {
		const week = getWeekSpan(addDays(date, direction * DAYS_PER_WEEK));
		return containsDate(week, today) ? today : week.startDate;
	}
	const monthStart = getAdjacentMonthStart(date, direction);
	return monthStart === getMonthStart(today) ? today : monthStart;
}

/** "May 2027" or "10 – 16 May" */
export function formatPageTitle(view: CalendarView, date: string, today: string): string {
	if (view === "month") return formatDate(date, "MMMM YYYY");
	const { startDate, endDate } = getWeekSpan(date);
	// A phone's header has no room for two months and a year.
	const currentDate = getMonthStart(startDate) === getMonthStart(endDate) ? today : undefined;
	return formatDateRange(startDate, endDate, { showWeekday: false, currentDate });
}

/** "Monday 10 May" */
export function formatDayTitle(date: string): string {
	return formatDate(date, "dddd D MMMM");
}

function getAdjacentMonthStart(date: string, direction: PageDirection): string {
	return getMonthStart(addDays(getMonthStart(date), direction === 1 ? 31 : -1));
}
