import { useQuery } from "@tanstack/react-query";
import { useStore } from "zustand";
import { queryKeys } from "../queries/query-keys";
import { useApi } from "../session/session.hooks";
import { useMessaging } from "./messaging.hooks";

/** Counts unread messages, and own messages that were not sent, which the user would otherwise not notice. */
export function useMessagesBadgeCount(): number {
	const api = useApi();
	const { data } = useQuery({
		queryKey: [...queryKeys.threads, "unreadCount"],
		queryFn: () => api.countUnreadMessages(),
	});
	const refusedCount = useStore(
		useMessaging().queue.store,
		(messages) => messages.filter(({ refusalReason }) => refusalReason !== null).length,
	);
	return (data?.count ?? 0) + refusedCount;
}
