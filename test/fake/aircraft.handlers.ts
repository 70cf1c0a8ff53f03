import { checkAircraftChoice, newAircraftSchema } from "@crewlark/domain/aircraft/aircraft-rules";
import { toMatchKey } from "@crewlark/domain/aircraft/aircraft.schema";
import { parseInput } from "@crewlark/domain/api/parse-input";
import { assertAllowed } from "@crewlark/domain/trips/rule-violation";
import type { TripInput } from "@crewlark/domain/trips/trip-input.schema";
import { doTripsOverlap } from "@crewlark/domain/trips/trip-overlap";
import {
	type FakeHandlers,
	type FakeTransaction,
	insertRow,
	matchesFilter,
	matchesSearch,
	requireRow,
	sortByField,
	toPage,
	writeAuditEntry,
} from "./fake-state";
import { listStaffTrips } from "./trip-views";

export const aircraftHandlers: FakeHandlers = {
	listAircraft({ state }, { query }) {
		const matches = state.aircraft.filter(
			(aircraft) =>
				matchesFilter(aircraft, { active: query.active }) && matchesSearch([aircraft.registration], query.q),
		);
		return toPage(sortByField(matches, "registration"), query);
	},

	updateAircraft(transaction, { params, body }) {
		const aircraft = requireRow(transaction.state.aircraft, params.id);
		const { id: entityId, type, active } = { ...aircraft, ...body };
		if (type !== aircraft.type) writeAuditEntry(transaction, "aircraft.updated", { entityId });
		if (active !== aircraft.active)
			writeAuditEntry(transaction, active ? "aircraft.restored" : "aircraft.retired", { entityId });
		return Object.assign(aircraft, body);
	},

	listAircraftConflicts({ state }, { params, query }) {
		const conflicts = listStaffTrips(state).filter(
			(trip) =>
				trip.aircraftId === params.id &&
				trip.id !== query.excludeTripId &&
				doTripsOverlap(trip, { ...query, status: "draft" }),
		);
		return toPage(conflicts, query);
	},
};

export function findOrCreateAircraft(transaction: FakeTransaction, input: TripInput, currentAircraftId?: string) {
	const { state } = transaction;
	const { registration } = input.aircraft;
	const storedAircraft = state.aircraft.find((row) => toMatchKey(row.registration) === toMatchKey(registration));
	if (storedAircraft) {
		assertAllowed(checkAircraftChoice(storedAircraft, currentAircraftId));
		return storedAircraft;
	}
	const { type } = parseInput(newAircraftSchema, input).aircraft;
	const aircraft = insertRow(state.aircraft, { registration, type, active: true });
	writeAuditEntry(transaction, "aircraft.created", { entityId: aircraft.id });
	return aircraft;
}
