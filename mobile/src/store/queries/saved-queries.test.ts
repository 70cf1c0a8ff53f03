import { dehydrate, QueryClient } from "@tanstack/react-query";
import { expect, test } from "vitest";
import { queryKeys } from "./query-keys";
import { MAX_OTHER_QUERY_BYTES, MAX_TRIP_DETAIL_BYTES, selectSavedQueries } from "./saved-queries";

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
