import { addDays } from "@crewlark/domain/time/local-time";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { computeGridMetrics } from "./calendar-metrics.model";
import { layOutMonth } from "./calendar-month.model";

const RUN_OPTIONS = { seed: 20270510, numRuns: 100 };

const buildTrip = (id, startDate, endDate = startDate, status = "published") => ({ id, startDate, endDate, status });

function layOutMay(trips, minHeight = 0) {
	return layOutMonth(trips, "2027-05-01", computeGridMetrics(700, 1), minHeight);
}

const monthArbitrary = fc
	.record({
		dayOffset: fc.nat(1500),
		tripShapes: fc.array(
			fc.record({
				startOffset: fc.integer({ min: -50, max: 40 }),
				extraDayCount: fc.oneof(fc.nat(3), fc.nat(45)),
				status: fc.constantFrom("published", "confirmed", "cancelled"),
			}),
			{ maxLength: 80, size: "max" },
		),
		width: fc.integer({ min: 320, max: 1400 }),
		minHeight: fc.nat(1200),
		fontScale: fc.constantFrom(0.85, 1, 2),
	})
	.map(({ dayOffset, tripShapes, width, minHeight, fontScale }) => {
		const date = addDays("2027-01-01", dayOffset);
		const trips = tripShapes.map(({ startOffset, extraDayCount, status }, index) =>
			buildTrip(`trip ${index}`, addDays(date, startOffset), addDays(date, startOffset + extraDayCount), status),
		);
		const metrics = computeGridMetrics(width, fontScale);
		const { daysByDate, bars } = layOutMonth(trips, date, metrics, minHeight);
		return {
			trips,
			days: positionDays([...daysByDate.values()], metrics.columnWidth),
			bars: bars.map((bar) => ({ ...bar, height: metrics.barHeight })),
		};
	});

/** Positions `days` in rows of seven, as the grid does. */
function positionDays(days, columnWidth) {
	let top = 0;
	return days.map((day, index) => {
		if (index > 0 && index % 7 === 0) top += days[index - 1].height;
		return { ...day, top, left: (index % 7) * columnWidth, width: columnWidth };
	});
}

/** Ignores an overlap that is only a rounding error. */
function doRectanglesIntersect(first, second) {
	const sharedWidth =
		Math.min(first.left + first.width, second.left + second.width) - Math.max(first.left, second.left);
	const sharedHeight = Math.min(first.top + first.height, second.top + second.height) - Math.max(first.top, second.top);
	return sharedWidth > 0.001 && sharedHeight > 0.001;
}

describe("for any month, trips and window", () => {
	const coversDate = (trip, date) => trip.startDate <= date && date <= trip.endDate;

	test("no two bars collide", () => {
		const property = fc.property(monthArbitrary, ({ bars }) => {
			const collidingBars = bars.filter((bar) =>
				bars.some((other) => other !== bar && doRectanglesIntersect(bar, other)),
			);
			expect(collidingBars).toEqual([]);
		});
		fc.assert(property, RUN_OPTIONS);
	});

	test("each trip of a day is drawn on it or counted, and no other trip is", () => {
		const property = fc.property(monthArbitrary, ({ trips, days, bars }) => {
			for (const day of days) {
				const drawnTrips = bars.filter((bar) => doRectanglesIntersect(bar, day)).map(({ segment }) => segment.trip);
				const undrawnTrips = trips.filter((trip) => coversDate(trip, day.date) && !drawnTrips.includes(trip));
				expect(drawnTrips.filter((trip) => !coversDate(trip, day.date))).toEqual([]);
				expect(day.hiddenCount).toBe(undrawnTrips.length);
			}
		});
		fc.assert(property, RUN_OPTIONS);
	});

	test("a trip has at most one bar in a week, so it keeps its lane", () => {
		const property = fc.property(monthArbitrary, ({ bars }) => {
			expect(new Set(bars.map(({ key }) => key)).size).toBe(bars.length);
		});
		fc.assert(property, RUN_OPTIONS);
	});
});

describe("20 trips on one day", () => {
	const trips = Array.from({ length: 20 }, (_, index) => buildTrip(`trip ${index}`, "2027-05-11"));

	test("fill three lanes, and 17 are counted", () => {
		const { bars, daysByDate } = layOutMay(trips);
		expect(bars).toHaveLength(3);
		expect(daysByDate.get("2027-05-11")).toMatchObject({ tripCount: 20, hiddenCount: 17 });
	});

	test("fill more lanes in a tall grid, without making their week taller", () => {
		const { bars, daysByDate } = layOutMay(trips, 1080);
		expect(bars).toHaveLength(5);
		expect(daysByDate.get("2027-05-11").height).toBe(180);
	});

	test("leave no lane to an earlier cancelled trip", () => {
		const { bars } = layOutMay([buildTrip("cancelled trip", "2027-05-10", "2027-05-12", "cancelled"), ...trips]);
		expect(bars.map(({ segment }) => segment.trip.id)).toEqual(["trip 0", "trip 1", "trip 2"]);
	});
});

test("consecutive trips share a lane", () => {
	const { bars } = layOutMay([buildTrip("first", "2027-05-10", "2027-05-11"), buildTrip("second", "2027-05-12")]);
	expect(bars[1].top).toBe(bars[0].top);
});

test("a trip across a weekend continues in the next week", () => {
	const { bars } = layOutMay([buildTrip("trip", "2027-05-15", "2027-05-18")]);
	expect(bars.map(({ segment }) => segment)).toMatchObject([
		{ startColumn: 5, endColumn: 6, continuesBefore: false, continuesAfter: true },
		{ startColumn: 0, endColumn: 1, continuesBefore: true, continuesAfter: false },
	]);
});
