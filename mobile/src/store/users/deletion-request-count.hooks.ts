import { useQuery } from "@tanstack/react-query";
import { queryKeys } from "../queries/query-keys";
import { useApi } from "../session/session.hooks";

export function useDeletionRequestCount(): number {
	const api = useApi();
	const { data } = useQuery({
		queryKey: [...queryKeys.users, "deletionRequestCount"],
		queryFn: () => api.countDeletionRequests(),
	});
	return data?.count ?? 0;
}
