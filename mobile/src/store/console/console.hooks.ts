import type { AuditEntity } from "@crewlark/domain/audit/audit.schema";
import { useFocusEffect } from "@react-navigation/native";
import { type QueryKey, useQuery, useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";
import { usePagedQuery } from "../queries/paged-query.hooks";
import { queryKeys } from "../queries/query-keys";
import { useApi } from "../session/session.hooks";

export function useServerInfo() {
	const api = useApi();
	return useQuery({ queryKey: queryKeys.serverInfo, queryFn: () => api.getServerInfo() });
}

export function useRecentErrors() {
	const api = useApi();
	const query = usePagedQuery({
		queryKey: queryKeys.errors,
		fetchPage: (cursor) => api.listErrors({ query: { cursor } }),
	});
	useRefetchOnFocus(queryKeys.errors);
	return query;
}

export function useAuditLog(filters: { entity?: AuditEntity; actorId?: string }) {
	const api = useApi();
	const query = usePagedQuery({
		queryKey: [...queryKeys.audit, filters],
		fetchPage: (cursor) => api.listAuditEntries({ query: { ...filters, cursor } }),
		isTransient: filters.actorId !== undefined,
	});
	useRefetchOnFocus(queryKeys.audit);
	return query;
}

/** For data that can change without a server event: errors, and audit entries such as sign-outs. */
function useRefetchOnFocus(queryKey: QueryKey): void {
	const queryClient = useQueryClient();
	useFocusEffect(useCallback(() => void queryClient.invalidateQueries({ queryKey }), [queryClient, queryKey]));
}
