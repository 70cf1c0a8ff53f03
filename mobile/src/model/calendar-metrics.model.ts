import { DAYS_PER_WEEK } from "./calendar-dates.model";
import type { BarSegment } from "./calendar-lanes.model";

/** Text in the grid grows only this far. The day list and the week view show the same trips at full text size. */
export const MAX_GRID_FONT_SCALE = 1.3;

/** Each day draws a line along its right and bottom edges. */
export const GRID_LINE_WIDTH = 1;

const MIN_LANE_COUNT = 3;
const WIDE_PANE_MIN_WIDTH = 680;
const REGULAR_COLUMN_MIN_WIDTH = 60;

/** The mean glyph width of a bar's label, as a fraction of its font size. */
const GLYPH_WIDTH_RATIO = 0.58;

const COMPACT_SIZES = { fontSize: 11, dayNumberSize: 22, barHeight: 19, barGap: 2, barPadding: 3 };
const REGULAR_SIZES = { fontSize: 12, dayNumberSize: 26, barHeight: 24, barGap: 3, barPadding: 5 };

export type GridMetrics = ReturnType<typeof computeGridMetrics>;

/** A wide pane fits the calendar's controls in one row, and a week's trip details beside their bars. */
export function isWidePane(paneWidth: number, fontScale: number): boolean {
	return paneWidth >= WIDE_PANE_MIN_WIDTH * Math.max(fontScale, 1);
}

export function computeGridMetrics(gridWidth: number, fontScale: number) {
	const columnWidth = gridWidth / DAYS_PER_WEEK;
	const sizes = columnWidth < REGULAR_COLUMN_MIN_WIDTH ? COMPACT_SIZES : REGULAR_SIZES;
	const scale = Math.min(Math.max(fontScale, 1), MAX_GRID_FONT_SCALE);
	const dayNumberSize = Math.round(sizes.dayNumberSize * scale);
	const barHeight = Math.round(sizes.barHeight * scale);
	return {
		...sizes,
		columnWidth,
		dayNumberSize,
		barHeight,
		dayHeaderHeight: dayNumberSize + 2 * sizes.barGap + 2,
		laneHeight: barHeight + sizes.barGap,
		glyphWidth: sizes.fontSize * scale * GLYPH_WIDTH_RATIO,
	};
}

/** The lanes that fit in a week of `rowHeight`, and never fewer than `MIN_LANE_COUNT`. */
export function countLanes({ dayHeaderHeight, laneHeight }: GridMetrics, rowHeight: number): number {
	return Math.max(Math.floor((rowHeight - dayHeaderHeight - GRID_LINE_WIDTH) / laneHeight), MIN_LANE_COUNT);
}

/** A bar is inset from its columns, except on a side where the trip continues into another week. */
export function computeBarFrame(segment: BarSegment, metrics: GridMetrics) {
	const { columnWidth, barGap, barPadding, fontSize: iconSize, glyphWidth } = metrics;
	const left = segment.startColumn * columnWidth + (segment.continuesBefore ? 0 : barGap - GRID_LINE_WIDTH);
	const right = (segment.endColumn + 1) * columnWidth - (segment.continuesAfter ? 0 : barGap);
	const labelWidth = right - left - iconSize - 3 * barPadding;
	return { left, width: right - left, maxLabelLength: Math.floor(labelWidth / glyphWidth) };
}
