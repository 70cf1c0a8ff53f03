import { describe, expect, test } from "vitest";
import {
	formatPageTitle,
	getAdjacentPageDate,
	getMonthGridSpan,
	getWeekSpan,
	listMonthWeeks,
} from "./calendar-dates.model";

const TODAY = "2027-05-06";

test.each(["2027-05-10", "2027-05-13", "2027-05-16"])("the week of %s runs from Monday to Sunday", (date) => {
	expect(getWeekSpan(date)).toEqual({ startDate: "2027-05-10", endDate: "2027-05-16" });
});

test.each([
	["2027-05-31", "2027-04-26", "2027-06-06", 6],
	["2027-02-01", "2027-02-01", "2027-02-28", 4],
	["2028-02-29", "2028-01-31", "2028-03-05", 5],
])("the month grid of %s runs from %s to %s in %i weeks", (date, startDate, endDate, weekCount) => {
	expect(getMonthGridSpan(date)).toEqual({ startDate, endDate });
	expect(listMonthWeeks(date)).toHaveLength(weekCount);
});

describe("paging", () => {
	test.each([
		["month", "2027-01-31", 1, "2027-02-01"],
		["month", "2027-02-28", 1, "2027-03-01"],
		["month", "2028-01-15", -1, "2027-12-01"],
		["week", "2027-12-30", 1, "2028-01-03"],
	])("by %s from %s in direction %i selects the first day, %s", (view, date, direction, expectedDate) => {
		expect(getAdjacentPageDate(view, date, direction, TODAY)).toBe(expectedDate);
	});

	test.each([
		["month", "2027-06-01"],
		["week", "2027-05-10"],
	])("back to the current %s selects today", (view, date) => {
		expect(getAdjacentPageDate(view, date, -1, TODAY)).toBe(TODAY);
	});
});

test.each([
	["month", "2027-05-10", "May 2027"],
	["week", "2027-06-01", "31 May – 6 Jun"],
	["week", "2027-12-30", "27 Dec – 2 Jan"],
	["week", "2028-01-03", "3 – 9 Jan 2028"],
])("the title of the %s of %s is %s", (view, date, expectedTitle) => {
	expect(formatPageTitle(view, date, TODAY)).toBe(expectedTitle);
});
