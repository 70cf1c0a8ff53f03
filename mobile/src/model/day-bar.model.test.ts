import { expect, test } from "vitest";
import { computeDayBarTicks } from "./day-bar.model";

const BAR_WIDTH = 324;
const LABEL_WIDTH = 38;

const HALF_HOURS = Array.from({ length: 24 }, (_, hour) => String(hour).padStart(2, "0")).flatMap((hour) => [
	`${hour}:00`,
	`${hour}:30`,
]);
const QUIET_WINDOWS = HALF_HOURS.flatMap((quietStart) =>
	HALF_HOURS.filter((time) => time !== quietStart).map((quietEnd) => ({ quietStart, quietEnd })),
);

const computeTicks = (quietWindow) => computeDayBarTicks(quietWindow, BAR_WIDTH, LABEL_WIDTH);

test("the default window is labelled with its boundaries, midnight and noon", () => {
	const ticks = computeTicks({ quietStart: "22:00", quietEnd: "07:00" });
	expect(ticks.map(({ time }) => time)).toEqual(["00:00", "07:00", "12:00", "22:00"]);
});

test("a boundary's label is centred on its time", () => {
	const ticks = computeTicks({ quietStart: "06:00", quietEnd: "18:00" });
	expect(ticks.find(({ time }) => time === "06:00").left + LABEL_WIDTH / 2).toBe(BAR_WIDTH / 4);
});

test("no window has overlapping labels", () => {
	const hasOverlap = (ticks) =>
		ticks.slice(1).some(({ left }, index) => Math.round(left - ticks[index].left) < LABEL_WIDTH);
	expect(QUIET_WINDOWS.filter((quietWindow) => hasOverlap(computeTicks(quietWindow)))).toEqual([]);
});

test("no label extends beyond the bar", () => {
	const ticks = QUIET_WINDOWS.flatMap(computeTicks);
	expect(ticks.filter(({ left }) => left < 0 || left + LABEL_WIDTH > BAR_WIDTH)).toEqual([]);
});
