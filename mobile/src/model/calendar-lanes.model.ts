import { countDaysBetween } from "@crewlark/domain/time/local-time";
import type { TripSummary } from "@crewlark/domain/trips/trip.schema";
import { type DateSpan, DAYS_PER_WEEK, doSpansIntersect } from "./calendar-dates.model";

/** The part of a trip that falls within one week. Columns are 0-based and inclusive. */
export interface BarSegment {
	trip: TripSummary;
	startColumn: number;
	endColumn: number;
	continuesBefore: boolean;
	continuesAfter: boolean;
}

export interface WeekLayout {
	/** From top to bottom. The segments of one lane share no column. */
	lanes: BarSegment[][];
	/** Per column, the number of trips that fit in no lane. */
	hiddenCounts: number[];
}

export function clipToWeek(trip: TripSummary, week: DateSpan): BarSegment {
	return {
		trip,
		startColumn: Math.max(countDaysBetween(week.startDate, trip.startDate), 0),
		endColumn: Math.min(countDaysBetween(week.startDate, trip.endDate), DAYS_PER_WEEK - 1),
		continuesBefore: trip.startDate < week.startDate,
		continuesAfter: trip.endDate > week.endDate,
	};
}

/** Gives each trip, in order, the first free lane for its whole segment. Cancelled trips get the lanes that remain. */
export function layOutWeek(trips: TripSummary[], week: DateSpan, maxLaneCount: number): WeekLayout {
	const segments = trips.filter((trip) => doSpansIntersect(trip, week)).map((trip) => clipToWeek(trip, week));
	const activeSegments = segments.filter(({ trip }) => trip.status !== "cancelled");
	const cancelledSegments = segments.filter(({ trip }) => trip.status === "cancelled");
	const lanes: BarSegment[][] = [];
	const hiddenSegments: BarSegment[] = [];

	for (const segment of [...activeSegments, ...cancelledSegments]) {
		const freeLane = lanes.find((lane) => !lane.some((other) => doSegmentsCollide(segment, other)));
		if (freeLane) freeLane.push(segment);
		else if (lanes.length < maxLaneCount) lanes.push([segment]);
		else hiddenSegments.push(segment);
	}

	const hiddenCounts = Array.from(
		{ length: DAYS_PER_WEEK },
		(_, column) =>
			hiddenSegments.filter(({ startColumn, endColumn }) => startColumn <= column && column <= endColumn).length,
	);
	return { lanes, hiddenCounts };
}

function doSegmentsCollide(first: BarSegment, second: BarSegment): boolean {
	return first.startColumn <= second.endColumn && second.startColumn <= first.endColumn;
}
