import { MAX_PAGE_SIZE, type Page } from "@crewlark/domain/api/common.schema";
import type { User } from "@crewlark/domain/users/user.schema";
import { type InfiniteData, type QueryClient, useQuery } from "@tanstack/react-query";
import type { UserFilters } from "../../model/user-filters.model";
import { useDebouncedValue } from "../debounced-value.hooks";
import { usePagedQuery } from "../queries/paged-query.hooks";
import { queryKeys } from "../queries/query-keys";
import { useApi, useSession } from "../session/session.hooks";

const USER_LISTS_KEY = [...queryKeys.users, "list"];

export function useUserList(searchText: string, filters: UserFilters = {}) {
	const api = useApi();
	const q = useDebouncedValue(searchText.trim()) || undefined;
	return usePagedQuery({
		queryKey: [...USER_LISTS_KEY, { ...filters, q }],
		fetchPage: (cursor) => api.listUsers({ query: { ...filters, q, cursor } }),
		isTransient: q !== undefined,
	});
}

/** Starts from the user's row in a cached list, so that the user shows immediately and offline. */
export function useUser(userId: string) {
	const { api, queryClient } = useSession();
	return useQuery({
		queryKey: [...queryKeys.users, "detail", userId],
		queryFn: () => api.getUser({ params: { id: userId } }),
		initialData: () => findListedUser(queryClient, userId),
		refetchOnMount: "always",
	});
}

/** The current trips on which the user has an offered or accepted assignment. */
export function useUserTrips(userId: string) {
	const api = useApi();
	return useQuery({
		queryKey: [...queryKeys.tripLists, "user", userId],
		queryFn: async () => (await api.listTrips({ query: { userId, period: "current", limit: MAX_PAGE_SIZE } })).items,
	});
}

function findListedUser(queryClient: QueryClient, userId: string): User | undefined {
	return queryClient
		.getQueriesData<InfiniteData<Page<User>>>({ queryKey: USER_LISTS_KEY })
		.flatMap(([, data]) => data?.pages ?? [])
		.flatMap((page) => page.items)
		.find((user) => user.id === userId);
}
