import { expect, test } from "vitest";
import { preventBreaksInFacts } from "./notice.model";

const showNoBreakSpaces = (text: string) => text.replaceAll("\u00a0", "_");

test("short facts can wrap only after a separator", () => {
	const line = preventBreaksInFacts("KTEB → KPBI · Departs 14:00 EDT");
	expect(showNoBreakSpaces(line)).toBe("KTEB_→_KPBI_· Departs_14:00_EDT");
});

test("a long fact can wrap between its words", () => {
	const line = preventBreaksInFacts("Leg 1 leaves 1 h 30 min later · Mon 10 May");
	expect(showNoBreakSpaces(line)).toBe("Leg 1 leaves 1 h 30 min later_· Mon_10_May");
});
