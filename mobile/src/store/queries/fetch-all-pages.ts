import { MAX_PAGE_SIZE, type Page } from "@crewlark/domain/api/common.schema";

/** Follows every cursor. An item that appears in two pages is returned once, with its later values. */
export async function fetchAllPages<Item extends { id: string }>(
	fetchPage: (pageQuery: { limit: number; cursor?: string }) => Promise<Page<Item>>,
): Promise<Item[]> {
	const itemsById = new Map<string, Item>();
	let cursor: string | undefined;
	do {
		const page = await fetchPage({ limit: MAX_PAGE_SIZE, cursor });
		for (const item of page.items) itemsById.set(item.id, item);
		cursor = page.nextCursor ?? undefined;
	} while (cursor !== undefined);
	return [...itemsById.values()];
}
