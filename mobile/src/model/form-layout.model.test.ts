import { describe, expect, test } from "vitest";
import { computeFieldScrollOffset, isHeightCompact } from "./form-layout.model";

describe("isHeightCompact", () => {
	test.each([
		{ name: "portrait with the keyboard", windowHeight: 740, keyboardHeight: 300, fontScale: 1, expected: false },
		{ name: "portrait with large text", windowHeight: 740, keyboardHeight: 0, fontScale: 2, expected: false },
		{ name: "portrait with both", windowHeight: 740, keyboardHeight: 300, fontScale: 2, expected: true },
		{ name: "landscape", windowHeight: 360, keyboardHeight: 0, fontScale: 1, expected: false },
		{ name: "landscape with the keyboard", windowHeight: 390, keyboardHeight: 200, fontScale: 1, expected: true },
		{ name: "landscape with large text", windowHeight: 390, keyboardHeight: 0, fontScale: 2, expected: true },
	])("is $expected in $name", ({ expected, ...display }) => {
		expect(isHeightCompact(display)).toBe(expected);
	});
});

describe("computeFieldScrollOffset", () => {
	test("is 0 for a field that is visible without scrolling", () => {
		expect(computeFieldScrollOffset({ top: 100, height: 52 }, 300)).toBe(0);
	});

	test("shows a lower field with room for its error", () => {
		expect(computeFieldScrollOffset({ top: 400, height: 52 }, 300)).toBe(184);
	});

	test("shows the label of a field that is taller than the viewport", () => {
		expect(computeFieldScrollOffset({ top: 400, height: 220 }, 150)).toBe(384);
	});
});
