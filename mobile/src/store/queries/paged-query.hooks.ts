import type { Page } from "@crewlark/domain/api/common.schema";
import {
	type InfiniteData,
	keepPreviousData,
	type QueryKey,
	useInfiniteQuery,
	useQueryClient,
} from "@tanstack/react-query";
import { useEffect, useMemo } from "react";
import { TRANSIENT_QUERY_OPTIONS } from "./query-client";

/** The part of a query result that `QueryView` renders. `useQuery` results satisfy it. */
export interface QueryState<Data> {
	data: Data | undefined;
	error: Error | null;
	refetch: () => Promise<unknown>;
}

export interface PagedQuery<Item> extends QueryState<Item[]> {
	hasNextPage: boolean;
	loadNextPage: () => void;
}

interface PagedQueryOptions<ResultPage> {
	queryKey: QueryKey;
	fetchPage: (cursor: string | undefined) => Promise<ResultPage>;
	/** Excludes the query from the offline cache. */
	isTransient?: boolean;
	enabled?: boolean;
}

/** A cursor-paged list. While a new `queryKey` loads, the previous items stay in `data`. */
export function usePagedQuery<ResultPage extends Page<{ id: string }>>({
	queryKey,
	fetchPage,
	isTransient,
	enabled,
}: PagedQueryOptions<ResultPage>): PagedQuery<ResultPage["items"][number]> & { firstPage: ResultPage | undefined } {
	const { data, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
		queryKey,
		queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
		initialPageParam: null as string | null,
		getNextPageParam: (page) => page.nextCursor,
		placeholderData: keepPreviousData,
		enabled,
		...(isTransient && TRANSIENT_QUERY_OPTIONS),
	});

	// An item whose sort key changed between two page requests appears in both pages.
	const items = useMemo(
		() => data && [...new Map(data.pages.flatMap((page) => page.items).map((item) => [item.id, item])).values()],
		[data],
	);

	async function loadNextPage(): Promise<void> {
		const result = await fetchNextPage({ cancelRefetch: false });
		// During a refetch, the call above only waits for that refetch.
		if (result.isSuccess && result.hasNextPage && result.data.pages.length === data?.pages.length) {
			await fetchNextPage({ cancelRefetch: false });
		}
	}

	return {
		data: items,
		firstPage: data?.pages[0],
		error,
		refetch,
		hasNextPage,
		loadNextPage() {
			if (hasNextPage) void loadNextPage();
		},
	};
}

/**
 * For the screen of a list that stays subscribed after the screen closes. Without it, each event would refetch every
 * page that the user ever scrolled to. `queryKey` must be a constant.
 */
export function useDropLaterPagesOnUnmount(queryKey: QueryKey): void {
	const queryClient = useQueryClient();
	useEffect(
		() => () => {
			const query = queryClient.getQueryCache().find<InfiniteData<unknown>>({ queryKey });
			const list = query?.state.data;
			// Unlike setQueryData, this keeps an invalidated query invalidated.
			if (list) query.setState({ data: { pages: list.pages.slice(0, 1), pageParams: list.pageParams.slice(0, 1) } });
		},
		[queryClient, queryKey],
	);
}
