import { ApiError } from "@crewlark/domain/api/api-error";
import { SECOND_MS } from "@crewlark/domain/time/duration";
import { QueryObserver } from "@tanstack/react-query";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { NetworkError } from "../../services/api.service";
import { createConnectivityStore } from "../session/connectivity";
import { createQueryClient } from "./query-client";
import { queryKeys } from "./query-keys";
import { createQueryRefresher } from "./query-refresher";
import { RETRY_DELAY_MS, retryFailedRefetches } from "./query-retry";
import { createSyncTimeRecorder } from "./sync-time";
import { createTripCacheSync, listSavedTrips } from "./trip-cache-sync";

const SERVER_ERROR = new ApiError("internal", "Something went wrong.");

let queryClient;
let queryFn;
let refreshQueries;

beforeEach(async () => {
	vi.useFakeTimers();
	queryClient = createQueryClient(() => true);
	refreshQueries = createQueryRefresher(queryClient);
	queryFn = vi.fn().mockResolvedValueOnce("old").mockResolvedValue("new");
	new QueryObserver(queryClient, { queryKey: queryKeys.tripLists, queryFn }).subscribe(() => undefined);
	await vi.advanceTimersByTimeAsync(0);
});
afterEach(() => vi.useRealTimers());

test("a refetch that gets a server error is repeated", async () => {
	retryFailedRefetches(queryClient, refreshQueries);
	queryFn.mockRejectedValueOnce(SERVER_ERROR);
	refreshQueries([queryKeys.all]);
	await vi.advanceTimersByTimeAsync(RETRY_DELAY_MS + SECOND_MS);
	expect(queryClient.getQueryData(queryKeys.tripLists)).toBe("new");
});

test("a sync of upcoming trips that gets a server error is repeated", async () => {
	const trip = { id: "1", status: "published" };
	const listUpcomingTrips = vi
		.fn()
		.mockRejectedValueOnce(SERVER_ERROR)
		.mockResolvedValue({ items: [trip], nextCursor: null });
	const { signal } = new AbortController();
	createTripCacheSync({ user: { role: "admin" }, api: { listUpcomingTrips }, queryClient, signal }).requestFullSync();
	await vi.advanceTimersByTimeAsync(RETRY_DELAY_MS + SECOND_MS);
	expect(listSavedTrips(queryClient)).toEqual([trip]);
});

test("the saved time does not advance when the refetch after a reconnect fails", async () => {
	const connectivity = createConnectivityStore();
	connectivity.setState({ syncedAtMs: 1 });
	const recordSyncTime = createSyncTimeRecorder(queryClient, connectivity);
	queryFn.mockRejectedValueOnce(new NetworkError());
	refreshQueries([queryKeys.all]);
	recordSyncTime();
	await vi.advanceTimersByTimeAsync(SECOND_MS);
	expect(connectivity.getState().syncedAtMs).toBe(1);
});
