import { addDays } from "@crewlark/domain/time/local-time";

/** `YYYY-MM-DD` dates. Both ends are included. */
export interface DateRange {
	from: string;
	to: string;
}

export function listDateRangePresets(today: string): { label: string; range: DateRange }[] {
	return [
		{ label: "Today", range: { from: today, to: today } },
		{ label: "Next 7 days", range: { from: today, to: addDays(today, 6) } },
		{ label: "Next 30 days", range: { from: today, to: addDays(today, 29) } },
		{ label: "Last 30 days", range: { from: addDays(today, -29), to: today } },
	];
}

/** Sets one end of `range`. The other end follows when the range would be inverted. */
export function setRangeEnd(range: DateRange, end: keyof DateRange, date: string): DateRange {
	const nextRange = { ...range, [end]: date };
	return nextRange.from <= nextRange.to ? nextRange : { from: date, to: date };
}
