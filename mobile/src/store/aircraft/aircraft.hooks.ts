import type { Aircraft } from "@crewlark/domain/aircraft/aircraft.schema";
import { useCommand } from "../queries/command.hooks";
import { usePagedQuery } from "../queries/paged-query.hooks";
import { queryKeys } from "../queries/query-keys";
import { useApi } from "../session/session.hooks";

export function useAircraftList(filters: { q?: string; active?: boolean } = {}) {
	const api = useApi();
	return usePagedQuery({
		queryKey: [...queryKeys.aircraft, filters],
		fetchPage: (cursor) => api.listAircraft({ query: { ...filters, cursor } }),
		isTransient: Boolean(filters.q),
	});
}

export function useUpdateAircraft({ id, registration }: Aircraft) {
	return useCommand({
		sendCommand: (api, body: { type?: string; active?: boolean }) => api.updateAircraft({ params: { id }, body }),
		async findAppliedResult(api, { type, active }) {
			const { items } = await api.listAircraft({ query: { q: registration, active } });
			return items.find((aircraft) => aircraft.id === id && (type === undefined || aircraft.type === type));
		},
		getAffectedKeys: () => [queryKeys.aircraft],
	});
}
