import { useQuery } from "@tanstack/react-query";
import { queryKeys } from "../queries/query-keys";
import { useApi } from "../session/session.hooks";

export function useUnreadMessageCount(): number {
	const api = useApi();
	const { data } = useQuery({
		queryKey: [...queryKeys.threads, "unreadCount"],
		queryFn: () => api.countUnreadMessages(),
	});
	return data?.count ?? 0;
}
