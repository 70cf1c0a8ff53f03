import { createValidationError } from "@crewlark/domain/api/api-error";
import type { Page } from "@crewlark/domain/api/common.schema";
import { type RawBuilder, sql } from "kysely";
import { z } from "zod";

/** The sort key of a list that is ordered by an identity column. */
export const sequenceCursorSchema = z.tuple([z.int()]);

/**
 * Builds the JSON of one keyset-paginated page. `orderedRows` is a SELECT with an ORDER BY and no LIMIT,
 * with the columns `item` (JSON) and `sort_key` (a JSON array of the ORDER BY values). `extraFields` are further
 * arguments of the page's `json_build_object`.
 */
export function buildPageQuery<Item>(
	orderedRows: RawBuilder<unknown>,
	limit: number,
	extraFields?: RawBuilder<unknown>,
): RawBuilder<Page<Item>> {
	return sql`
		select json_build_object(${extraFields ? sql`${extraFields},` : sql``}
			'items', coalesce(json_agg(item) filter (where row_index <= ${limit}), '[]'),
			'nextCursor', case when count(*) > ${limit}
				then encode(convert_to(max(sort_key::text) filter (where row_index = ${limit}), 'UTF8'), 'hex') end)
		from (select item, sort_key, row_number() over () as row_index from (${orderedRows} limit ${limit + 1}) as ordered) as page`;
}

/** Builds the `nextCursor` of a list that is not read from the database. */
export function encodeCursor(sortKey: unknown): string {
	return Buffer.from(JSON.stringify(sortKey)).toString("hex");
}

/** Decodes a `nextCursor` from `buildPageQuery` into its `sort_key`. Throws a 400 error for any other text. */
export function decodeCursor<SortKey>(
	cursor: string | undefined,
	sortKeySchema: z.ZodType<SortKey>,
): SortKey | undefined {
	if (!cursor) return undefined;
	try {
		return sortKeySchema.parse(JSON.parse(Buffer.from(cursor, "hex").toString()));
	} catch {
		throw createValidationError({ cursor: "That page is no longer available. Reload the list." });
	}
}

/** Joins the defined `conditions` with AND. */
export function joinConditions(conditions: (RawBuilder<unknown> | undefined | false | "")[]): RawBuilder<unknown> {
	return sql.join([sql`true`, ...conditions.filter(Boolean)], sql` and `);
}
