import { type Airport, airportCodeSchema } from "@crewlark/domain/airports/airport.schema";
import type { Trip } from "@crewlark/domain/trips/trip.schema";
import { type AirportValues, listLegAirports } from "./leg-values.model";

const MAX_SUGGESTION_COUNT = 12;

/** Lists the airports that `trips` visit most often, most frequent first. */
export function listFrequentAirports(trips: readonly Pick<Trip, "legs">[]): AirportValues[] {
	const visitsByCode = new Map<string, { airport: AirportValues; count: number }>();
	for (const airport of trips.flatMap(({ legs }) => listLegAirports(legs))) {
		visitsByCode.set(airport.code, { airport, count: (visitsByCode.get(airport.code)?.count ?? 0) + 1 });
	}
	return [...visitsByCode.values()]
		.sort((first, second) => second.count - first.count)
		.slice(0, MAX_SUGGESTION_COUNT)
		.map(({ airport }) => airport);
}

/** Returns `searchText` as a code when it is a valid one that none of its search `results` has. Otherwise null. */
export function findUnlistedCode(searchText: string, results: readonly Airport[]): string | null {
	const code = airportCodeSchema.safeParse(searchText).data;
	return code && !results.some(({ icao, iata }) => icao === code || iata === code) ? code : null;
}
