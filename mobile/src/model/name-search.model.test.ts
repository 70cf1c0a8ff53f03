import { expect, test } from "vitest";
import { matchesName } from "./name-search.model";

test.each([
	["zoe", true],
	["O'NEILL", true],
	["oneill  zoë", true],
	["o-neill", true],
	["zoe ruiz", false],
])("%j matches Zoë O’Neill: %s", (searchText, expected) => {
	expect(matchesName("Zoë O’Neill", searchText)).toBe(expected);
});
