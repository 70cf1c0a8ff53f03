import { isTripHidingKind } from "@crewlark/domain/notifications/notice-kind";
import { useQuery } from "@tanstack/react-query";
import { useCommand } from "../queries/command.hooks";
import { usePagedQuery } from "../queries/paged-query.hooks";
import { queryKeys } from "../queries/query-keys";
import { useApi, useSession } from "../session/session.hooks";
import { findCachedNotice, NOTICE_LISTS_KEY } from "./notice-cache";

export const INBOX_KEY = [...NOTICE_LISTS_KEY, "inbox"];

const getAffectedKeys = () => [queryKeys.notices];

export function useInbox() {
	const api = useApi();
	return usePagedQuery({
		queryKey: INBOX_KEY,
		fetchPage: (cursor) => api.listNotices({ query: { cursor } }),
	});
}

/** The contractor's undismissed cancellations, removals and withdrawn offers. */
export function useNoticeCards() {
	const api = useApi();
	return usePagedQuery({
		queryKey: [...NOTICE_LISTS_KEY, "cards"],
		fetchPage: (cursor) => api.listNoticeCards({ query: { cursor } }),
	});
}

export function useUnreadNoticeCount() {
	const api = useApi();
	return useQuery({
		queryKey: [...queryKeys.notices, "unreadCount"],
		queryFn: async () => (await api.countUnreadNotices()).count,
	});
}

/** Starts from a list's copy of the notice, so that it opens at once and offline. */
export function useNotice(noticeId: string) {
	const { api, queryClient } = useSession();
	return useQuery({
		queryKey: [...queryKeys.notices, "detail", noticeId],
		queryFn: () => api.getNotice({ params: { id: noticeId } }),
		initialData: () => findCachedNotice(queryClient, noticeId),
		refetchOnMount: "always",
	});
}

/** The notice that explains why a contractor can no longer read the trip, or null. */
export function useTripRemovalNotice(tripId: string) {
	const api = useApi();
	return useQuery({
		queryKey: [...queryKeys.notices, "removal", tripId],
		async queryFn() {
			const { items } = await api.listNotices({ query: { tripId } });
			return items.find(({ kind }) => isTripHidingKind(kind)) ?? null;
		},
	});
}

export function useOpenNotice() {
	return useCommand({ sendCommand: (api, id: string) => api.openNotice({ params: { id } }), getAffectedKeys });
}

export function useOpenAllNotices() {
	return useCommand<void, unknown>({
		sendCommand: (api) => api.openNotices({ body: {} }),
		findAppliedResult: async (api) => ((await api.countUnreadNotices()).count === 0 ? true : undefined),
		getAffectedKeys,
	});
}

export function useDismissNotice() {
	return useCommand({
		sendCommand: (api, id: string) => api.dismissNotice({ params: { id } }),
		async findAppliedResult(api, id) {
			const { items } = await api.listNoticeCards({ query: {} });
			return items.some((notice) => notice.id === id) ? undefined : api.getNotice({ params: { id } });
		},
		getAffectedKeys,
	});
}
