import { QueryObserver } from "@tanstack/react-query";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { createQueryClient } from "./query-client";
import { createQueryRefresher } from "./query-refresher";

const QUERY_KEY = ["trip", "1"];
const FETCH_DURATION_MS = 100;

let serverValue;
let queryFn;
let queryClient;
let observer;
let unmountQuery;
let refreshQueries;

beforeEach(() => {
	vi.useFakeTimers();
	serverValue = 0;
	queryFn = vi.fn(() => new Promise((resolve) => setTimeout(resolve, FETCH_DURATION_MS, serverValue)));
	queryClient = createQueryClient(() => true);
	refreshQueries = createQueryRefresher(queryClient);
	observer = new QueryObserver(queryClient, { queryKey: QUERY_KEY, queryFn });
	unmountQuery = observer.subscribe(() => undefined);
});
afterEach(() => vi.useRealTimers());

function changeServerValue() {
	serverValue += 1;
	refreshQueries([QUERY_KEY]);
}

test("a burst of events causes one refetch", async () => {
	await vi.runAllTimersAsync();
	for (let index = 0; index < 50; index++) changeServerValue();
	await vi.runAllTimersAsync();
	expect(queryFn).toHaveBeenCalledTimes(2);
});

test("an event during the first fetch is not lost", async () => {
	await vi.advanceTimersByTimeAsync(FETCH_DURATION_MS / 2);
	changeServerValue();
	await vi.runAllTimersAsync();
	expect(observer.getCurrentResult().data).toBe(1);
});

test("events that arrive faster than a fetch do not starve the query", async () => {
	for (let index = 0; index < 20; index++) {
		changeServerValue();
		await vi.advanceTimersByTimeAsync(FETCH_DURATION_MS / 2);
	}
	expect(observer.getCurrentResult().data).toBeGreaterThan(15);
});

test("an unmounted query is refetched only when it is mounted again", async () => {
	await vi.runAllTimersAsync();
	unmountQuery();
	changeServerValue();
	await vi.runAllTimersAsync();
	expect(queryFn).toHaveBeenCalledTimes(1);

	observer.subscribe(() => undefined);
	await vi.runAllTimersAsync();
	expect(observer.getCurrentResult().data).toBe(1);
});

test("an open trip is refetched before a list that was loaded earlier", async () => {
	const fetchedKeys = [];
	const listKey = ["tripLists"];
	const tripKey = ["trip", "2"];
	for (const queryKey of [listKey, tripKey]) {
		const options = { queryKey, initialData: 0, queryFn: () => fetchedKeys.push(queryKey) };
		new QueryObserver(queryClient, options).subscribe(() => undefined);
	}
	refreshQueries([listKey, tripKey]);
	await vi.runAllTimersAsync();
	expect(fetchedKeys).toEqual([tripKey, listKey]);
});
