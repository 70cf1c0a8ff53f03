import type { Airport } from "@crewlark/domain/airports/airport.schema";
import airportData from "airport-data-js";
import { find as findTimeZones, setCache } from "geo-tz/all";
import { shortenAirportName } from "./airport-name";

// geo-tz keeps every boundary tile that it reads unless it is given a store.
setCache({ store: { get: () => undefined, set: () => undefined } });

const records = await airportData.findAirports({});
const recordsByCode = new Map([
	...records.map((record) => [String(record.icao), record] as const),
	...records.map((record) => [record.iata, record] as const),
]);

/** Looks up an upper-case ICAO or IATA code. */
export function findAirport(code: string): Airport | undefined {
	const record = code ? recordsByCode.get(code) : undefined;
	if (!record) return undefined;
	return {
		icao: String(record.icao) || record.iata,
		iata: record.iata || null,
		name: record.airport,
		shortName: shortenAirportName(record.airport),
		tz: findTimeZones(Number(record.latitude), Number(record.longitude))[0] ?? record.time,
	};
}
