import { MINUTES_PER_DAY, type QuietWindow, toMinuteOfDay } from "@crewlark/domain/notifications/quiet-hours";

const REFERENCE_TIMES = ["00:00", "12:00", "24:00"];

export interface DayBarTick {
	time: string;
	/** The offset of the label's left edge from the bar's left edge. */
	left: number;
	/** True for the start and the end of the quiet window. */
	isBoundary: boolean;
}

/** Positions the time labels below the 24-hour bar. Labels stay inside the bar and never overlap. */
export function computeDayBarTicks(
	{ quietStart, quietEnd }: QuietWindow,
	barWidth: number,
	labelWidth: number,
): DayBarTick[] {
	const maxLeft = barWidth - labelWidth;
	const getCenteredLeft = (time: string) =>
		clamp((toMinuteOfDay(time) / MINUTES_PER_DAY) * barWidth - labelWidth / 2, 0, maxLeft);

	const [earlierTime, laterTime] = quietStart < quietEnd ? [quietStart, quietEnd] : [quietEnd, quietStart];
	const overlap = Math.max(0, getCenteredLeft(earlierTime) + labelWidth - getCenteredLeft(laterTime));
	const earlierLeft = clamp(getCenteredLeft(earlierTime) - overlap / 2, 0, maxLeft - labelWidth);
	const boundaryTicks = [
		{ time: earlierTime, left: earlierLeft, isBoundary: true },
		{ time: laterTime, left: Math.max(getCenteredLeft(laterTime), earlierLeft + labelWidth), isBoundary: true },
	];
	const referenceTicks = REFERENCE_TIMES.map((time) => ({ time, left: getCenteredLeft(time), isBoundary: false }));
	const hasRoom = ({ left }: DayBarTick) => boundaryTicks.every((tick) => Math.abs(tick.left - left) >= labelWidth);
	return [...boundaryTicks, ...referenceTicks.filter(hasRoom)].sort((first, second) => first.left - second.left);
}

function clamp(value: number, min: number, max: number): number {
	return Math.min(Math.max(value, min), max);
}
