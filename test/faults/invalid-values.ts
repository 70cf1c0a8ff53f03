import fc from "fast-check";

const SEED = 20270510;
const UNKNOWN_ID = "00000000-0000-0000-0000-000000000000";

/** Values that have broken parsers, SQL casts or text storage, followed by seeded random ones. */
export const INVALID_VALUES = [
	undefined,
	null,
	true,
	-1,
	1.5,
	2 ** 31,
	1e300,
	"",
	" ",
	"a\0b",
	"\ud800",
	"%_\\'\"; --",
	"__proto__",
	"constructor",
	"🛫".repeat(100),
	"x".repeat(6000),
	UNKNOWN_ID,
	"0000-01-01",
	"9999-12-31",
	"0000-01-01T00:00:00Z",
	"9999-12-31T23:59:59Z",
	"2027-02-30T09:00",
	"2027-05-10T09:00+99:99",
	[],
	[[null]],
	{ toString: 1 },
	...fc.sample(fc.oneof(fc.jsonValue(), fc.string({ unit: "binary" })), { seed: SEED, numRuns: 4 }),
];

const SORT_KEY_PARTS = [
	0,
	-1,
	2 ** 31,
	Number.MAX_SAFE_INTEGER,
	1e300,
	true,
	null,
	"a\0b",
	"\ud800",
	"-infinity",
	"0000-01-01T00:00:00.000Z",
];

/** Correctly encoded cursors whose sort keys are out of range or cannot be stored. */
export const INVALID_CURSORS = SORT_KEY_PARTS.flatMap((part) => [
	[part],
	[part, UNKNOWN_ID],
	[false, part, UNKNOWN_ID],
]).map((sortKey) => Buffer.from(JSON.stringify(sortKey)).toString("hex"));

/** Lists the path of every property and array element below `value`. */
export function listPaths(value: unknown, prefix: string[] = []): string[][] {
	if (typeof value !== "object" || value === null) return [];
	return Object.entries(value).flatMap(([key, child]) => [[...prefix, key], ...listPaths(child, [...prefix, key])]);
}

/** Returns a copy of `root` that has `replacement` at `path`. */
export function replaceAtPath<Root>(root: Root, path: string[], replacement: unknown): Root {
	const copy = structuredClone(root);
	path.slice(0, -1).reduce((parent, key) => parent[key], copy)[path.at(-1)] = replacement;
	return copy;
}
