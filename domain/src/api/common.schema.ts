import { z } from "zod";

export const DEFAULT_PAGE_SIZE = 30;
export const MAX_PAGE_SIZE = 500;
const MAX_SEARCH_LENGTH = 100;
const MAX_CURSOR_LENGTH = 1000;

/** Matches NUL and unpaired surrogates, which PostgreSQL `text` and `jsonb` reject. */
const UNSTORABLE_CHARACTER_PATTERN = /[\0\uD800-\uDFFF]/u;

export function countCodePoints(text: string): number {
	return Array.from(text).length;
}

/** Free text of at most `maxLength` code points. The text is not trimmed. */
export function createVerbatimTextSchema(maxLength: number) {
	return z
		.string()
		.refine((text) => !UNSTORABLE_CHARACTER_PATTERN.test(text), "This text contains a character that can’t be saved.")
		.refine(
			(text) => countCodePoints(text) <= maxLength,
			`Use at most ${maxLength.toLocaleString("en-US")} characters.`,
		);
}

/** Free text of at most `maxLength` code points after trimming. */
export function createTextSchema(maxLength: number) {
	return z.string().trim().pipe(createVerbatimTextSchema(maxLength));
}

/** Non-empty single-line text. Each run of whitespace becomes one space. */
export function createRequiredLineSchema(maxLength: number, requiredMessage: string) {
	return z
		.string(requiredMessage)
		.overwrite((text) => text.replace(/\s+/g, " ").trim())
		.min(1, requiredMessage)
		.pipe(createVerbatimTextSchema(maxLength));
}

export const idSchema = z.guid("That id is not valid.").toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const versionSchema = z.int32().min(1);

/** An ISO 8601 instant in UTC with milliseconds, as `Date.prototype.toISOString` formats it. */
export const instantSchema = z.iso.datetime();

/** A calendar date, `YYYY-MM-DD`. */
export const dateSchema = z.iso
	.date("Use a date such as 2027-05-10.")
	.refine((date) => date >= "1900-01-01", "Use a date after 1899.");

export const searchTextSchema = createTextSchema(MAX_SEARCH_LENGTH);

/** A boolean query parameter: a boolean in the client and a string on the wire. */
export const queryBooleanSchema = z.union([z.boolean(), z.stringbool()]);

export const pageQuerySchema = z.object({
	limit: z.coerce
		.number<number>()
		.int()
		.min(1)
		.max(MAX_PAGE_SIZE, `Ask for at most ${MAX_PAGE_SIZE} items.`)
		.default(DEFAULT_PAGE_SIZE),
	cursor: z.string().max(MAX_CURSOR_LENGTH).optional(),
});

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
	return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

export interface Page<Item> {
	items: Item[];
	nextCursor: string | null;
}
