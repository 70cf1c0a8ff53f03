import type { TripSummary } from "@crewlark/domain/trips/trip.schema";
import { containsDate, listMonthWeeks, listWeekDates } from "./calendar-dates.model";
import { type BarSegment, layOutWeek } from "./calendar-lanes.model";
import { computeBarFrame, countLanes, GRID_LINE_WIDTH, type GridMetrics } from "./calendar-metrics.model";

export interface MonthDay {
	date: string;
	height: number;
	tripCount: number;
	/** The day's trips that have no bar in its week. */
	hiddenCount: number;
}

/** Positions are relative to the grid's top left corner. */
export interface MonthBar {
	key: string;
	segment: BarSegment;
	top: number;
	left: number;
	width: number;
}

export interface MonthGridLayout {
	daysByDate: Map<string, MonthDay>;
	bars: MonthBar[];
}

/** Lays out the month of `date`. Its weeks share `minHeight` equally, and a week grows to fit its lanes. */
export function layOutMonth(
	trips: TripSummary[],
	date: string,
	metrics: GridMetrics,
	minHeight: number,
): MonthGridLayout {
	const weeks = listMonthWeeks(date);
	const minRowHeight = Math.floor(minHeight / weeks.length);
	const getLaneOffset = (laneIndex: number) => metrics.dayHeaderHeight + laneIndex * metrics.laneHeight;
	const layout: MonthGridLayout = { daysByDate: new Map(), bars: [] };
	let rowTop = 0;

	for (const week of weeks) {
		const { lanes, hiddenCounts } = layOutWeek(trips, week, countLanes(metrics, minRowHeight));
		const height = Math.max(minRowHeight, getLaneOffset(Math.max(lanes.length, 1)) + GRID_LINE_WIDTH);

		listWeekDates(week).forEach((day, column) => {
			const tripCount = trips.filter((trip) => containsDate(trip, day)).length;
			layout.daysByDate.set(day, { date: day, height, tripCount, hiddenCount: hiddenCounts[column] ?? 0 });
		});
		for (const [laneIndex, lane] of lanes.entries()) {
			for (const segment of lane) {
				const { left, width } = computeBarFrame(segment, metrics);
				const top = rowTop + getLaneOffset(laneIndex);
				layout.bars.push({ key: `${week.startDate} ${segment.trip.id}`, segment, top, left, width });
			}
		}
		rowTop += height;
	}
	return layout;
}
