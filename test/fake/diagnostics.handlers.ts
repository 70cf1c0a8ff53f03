import { type FakeHandlers, type FakeState, findRow, insertRow, matchesFilter, toPage } from "./fake-state";

export const diagnosticsHandlers: FakeHandlers = {
	checkHealth: () => undefined,
	getServerInfo: () => ({ version: "fake", timeZoneDataVersion: "fake", pushGatewayConfigured: false }),
	reportAppCrash: ({ state, now }, { body }) => insertRow(state.errors, { ...body, source: "app", at: now }),
	listErrors: ({ state }, { query }) => toPage(state.errors.toReversed(), query),
	listAuditEntries: ({ state }, { query: { cursor, limit, ...filter } }) =>
		toPage(listAuditEntries(state, filter), { cursor, limit }),
};

export function listAuditEntries(state: FakeState, filter: object) {
	return state.auditEntries
		.map((entry) => ({
			...entry,
			entity: entry.action.split(".")[0],
			actorName: findRow(state.users, entry.actorId)?.name ?? null,
			tripCode: findRow(state.trips, entry.tripId)?.code ?? null,
			subjectName:
				findRow(state.users, entry.subjectUserId)?.name ??
				findRow(state.aircraft, entry.entityId)?.registration ??
				null,
		}))
		.filter((entry) => matchesFilter(entry, filter))
		.reverse();
}
