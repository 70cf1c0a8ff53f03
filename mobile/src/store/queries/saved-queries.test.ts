import { dehydrate, InfiniteQueryObserver, QueryClient } from "@tanstack/react-query";
import { expect, test } from "vitest";
import { TRANSIENT_QUERY_OPTIONS } from "./query-client";
import { queryKeys } from "./query-keys";
import { affectsSavedQueries, MAX_OTHER_QUERY_BYTES, MAX_TRIP_DETAIL_BYTES, selectSavedQueries } from "./saved-queries";

function selectFromEntries(entries) {
	const queryClient = new QueryClient();
	entries.forEach(([queryKey, data], index) => queryClient.setQueryData(queryKey, data, { updatedAt: index + 1 }));
	return selectSavedQueries(dehydrate(queryClient).queries);
}

test("over the size limit, the trips that start soonest are kept", () => {
	const notes = "x".repeat(MAX_TRIP_DETAIL_BYTES * 0.4);
	const entries = ["03", "01", "02"].map((day) => [
		queryKeys.trip(day),
		{ status: "confirmed", startAt: `2027-05-${day}T09:00Z`, notes },
	]);
	expect(selectFromEntries(entries).map(({ queryKey }) => queryKey[1])).toEqual(["01", "02"]);
});

test("the size limit counts bytes, and keeps the most recently updated queries", () => {
	const threeByteText = "語".repeat(MAX_OTHER_QUERY_BYTES * 0.2);
	const entries = ["older", "newer"].map((name) => [[name], { text: threeByteText }]);
	expect(selectFromEntries(entries).map(({ queryKey }) => queryKey)).toEqual([["newer"]]);
});

test("a paged list keeps its first three pages", () => {
	const [{ state }] = selectFromEntries([
		[queryKeys.users, { pages: [1, 2, 3, 4], pageParams: [null, "a", "b", "c"] }],
	]);
	expect(state.data).toEqual({ pages: [1, 2, 3], pageParams: [null, "a", "b"] });
});

/** Loads `pageCount` pages of a list, then records the events that affect the saved queries. */
async function loadList(pageCount: number, options = {}) {
	const queryClient = new QueryClient();
	const list = new InfiniteQueryObserver(queryClient, {
		queryKey: queryKeys.users,
		queryFn: ({ pageParam }) => pageParam,
		initialPageParam: 1,
		getNextPageParam: (page) => page + 1,
		...options,
	});
	for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) await list.fetchNextPage();
	const events = [];
	queryClient.getQueryCache().subscribe((event) => {
		if (affectsSavedQueries(event)) events.push(event);
	});
	return { queryClient, list, events };
}

test.each([
	{ loadedPageCount: 2, expectedSaveCount: 1 },
	{ loadedPageCount: 3, expectedSaveCount: 0 },
])(
	"the page after $loadedPageCount pages requests $expectedSaveCount saves",
	async ({ loadedPageCount, expectedSaveCount }) => {
		const { list, events } = await loadList(loadedPageCount);
		await list.fetchNextPage();
		expect(events).toHaveLength(expectedSaveCount);
	},
);

test("refetching a long list requests a save", async () => {
	const { list, events } = await loadList(5);
	await list.refetch();
	expect(events).toHaveLength(1);
});

test("editing a long list in the cache requests a save", async () => {
	const { queryClient, events } = await loadList(5);
	queryClient.setQueryData(queryKeys.users, (data) => ({ ...data, pages: [0, 2, 3, 4, 5] }));
	expect(events).toHaveLength(1);
});

test("removing a list requests a save", async () => {
	const { queryClient, events } = await loadList(1);
	queryClient.removeQueries({ queryKey: queryKeys.users });
	expect(events).toHaveLength(1);
});

test("refetching a transient list requests no save", async () => {
	const { list, events } = await loadList(1, TRANSIENT_QUERY_OPTIONS);
	await list.refetch();
	expect(events).toEqual([]);
});
