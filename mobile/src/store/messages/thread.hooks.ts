import type { Page } from "@crewlark/domain/api/common.schema";
import type { Thread } from "@crewlark/domain/messages/thread.schema";
import { type InfiniteData, type QueryClient, useQuery } from "@tanstack/react-query";
import { useStore } from "zustand";
import { matchesName } from "../../model/name-search.model";
import { type PagedQuery, type QueryState, usePagedQuery } from "../queries/paged-query.hooks";
import { queryKeys } from "../queries/query-keys";
import { useApi, useIsOffline, useSession } from "../session/session.hooks";
import { useMessaging } from "./messaging.hooks";

const THREAD_LIST_KEY = [...queryKeys.threads, "list"];
const THREAD_KEY = [...queryKeys.threads, "detail"];

export type ThreadTarget = { contractorId: string } | { threadId: string };

/** What a screen needs to show and write to a thread, which may not be loaded or exist yet. */
export interface Conversation {
	contractorId: string;
	threadId: string | null;
	/** Its data is null while nobody has started the thread. */
	threadQuery: QueryState<Thread | null>;
}

export function getTargetId(target: ThreadTarget): string {
	return "threadId" in target ? target.threadId : target.contractorId;
}

/** Offline, a search filters the saved list. */
export function useThreadList(searchText: string): PagedQuery<Thread> {
	const isOffline = useIsOffline();
	const savedList = useThreadPages("");
	const searchResults = useThreadPages(searchText);
	if (!isOffline || searchText === "") return searchResults;

	const savedMatches = savedList.data?.filter(({ contractorName }) => matchesName(contractorName, searchText)) ?? [];
	const isSavedListComplete = savedList.data !== undefined && !savedList.hasNextPage;
	// Without a match in an incomplete list the error stays, because the server may have one.
	if (savedMatches.length === 0 && !isSavedListComplete) return searchResults;
	return { ...searchResults, data: savedMatches, hasNextPage: false };
}

function useThreadPages(searchText: string) {
	const api = useApi();
	const q = searchText || undefined;
	return usePagedQuery({
		queryKey: [...THREAD_LIST_KEY, { q }],
		fetchPage: (cursor) => api.listThreads({ query: { q, cursor } }),
		isTransient: q !== undefined,
	});
}

/** For admins. Starts the thread if the contractor has none. */
export function useThread(target: ThreadTarget) {
	const { api, queryClient } = useSession();
	const queryKey = [...THREAD_KEY, getTargetId(target)];
	return useQuery({
		queryKey,
		queryFn(): Promise<Thread> {
			if ("threadId" in target) return api.getThread({ params: { id: target.threadId } });
			const id = queryClient.getQueryData<Thread>(queryKey)?.id;
			return id
				? api.getThread({ params: { id } })
				: api.findOrCreateThread({ body: { contractorId: target.contractorId } });
		},
		initialData: () => findCachedThread(queryClient, target),
		// `initialData` can come from a stale list.
		refetchOnMount: "always",
	});
}

function findCachedThread(queryClient: QueryClient, target: ThreadTarget): Thread | undefined {
	const listedThreads = queryClient
		.getQueriesData<InfiniteData<Page<Thread>>>({ queryKey: THREAD_LIST_KEY })
		.flatMap(([, list]) => list?.pages.flatMap((page) => page.items) ?? []);
	const openedThreads = queryClient
		.getQueriesData<Thread>({ queryKey: THREAD_KEY })
		.flatMap(([, thread]) => thread ?? []);
	return [...listedThreads, ...openedThreads].find((thread) =>
		"threadId" in target ? thread.id === target.threadId : thread.contractorId === target.contractorId,
	);
}

/** For contractors. Their first message creates the thread, so merely looking adds no row to the admins' list. */
export function useOwnConversation(): Conversation {
	const { api, user } = useSession();
	const threadQuery = useQuery({
		queryKey: [...queryKeys.threads, "own"],
		queryFn: async () => (await api.listThreads({ query: {} })).items[0] ?? null,
	});
	// The first message's frame arrives before the query is refetched. A contractor's cache holds no other thread.
	const cachedThreadId = useStore(useMessaging().cache.store, (histories) => Object.keys(histories)[0]);
	return { contractorId: user.id, threadId: threadQuery.data?.id ?? cachedThreadId ?? null, threadQuery };
}
