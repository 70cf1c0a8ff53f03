import { countDaysBetween, toLocalDate } from "@crewlark/domain/time/local-time";
import { formatDateRange } from "@crewlark/domain/time/time-format";

const RELATIVE_DAY_LABELS = ["Today", "Yesterday"];

/** The heading above a list item from `instant`, or null when the previous item is from the same day. */
export function getDayHeading(
	instant: string,
	previousInstant: string | undefined,
	{ today, timeZone }: { today: string; timeZone: string },
): string | null {
	const date = toLocalDate(instant, timeZone);
	if (previousInstant && toLocalDate(previousInstant, timeZone) === date) return null;
	return RELATIVE_DAY_LABELS[countDaysBetween(date, today)] ?? formatDateRange(date, date, { currentDate: today });
}
