import type { Page } from "@crewlark/domain/api/common.schema";
import type { Notice } from "@crewlark/domain/notifications/notice.schema";
import type { InfiniteData, QueryClient } from "@tanstack/react-query";
import { queryKeys } from "../queries/query-keys";

/** The key prefix of every paged list of notices. */
export const NOTICE_LISTS_KEY = [...queryKeys.notices, "list"];

export function findCachedNotice(queryClient: QueryClient, noticeId: string): Notice | undefined {
	return queryClient
		.getQueriesData<InfiniteData<Page<Notice>>>({ queryKey: NOTICE_LISTS_KEY })
		.flatMap(([, list]) => list?.pages ?? [])
		.flatMap(({ items }) => items)
		.find(({ id }) => id === noticeId);
}
