import { type Airport, AIRPORT_CODE_PATTERN } from "@crewlark/domain/airports/airport.schema";
import { SHORT_NAME_BY_CODE } from "./airport-aliases";
import { shortenAirportName } from "./airport-name";
import { type AirportRecord, readAirportRecords } from "./airport-records";
import { findAirportTimeZone } from "./airport-time-zone";

/** Loaded once per process. */
export const airportRecords = readAirportRecords().filter((record) =>
	AIRPORT_CODE_PATTERN.test(getCanonicalCode(record)),
);

const recordsByCode = new Map<string, AirportRecord>();
for (const record of airportRecords) {
	if (record.icao) recordsByCode.set(record.icao, record);
	if (record.iata) recordsByCode.set(record.iata, record);
}

/** Filled on demand, because each time zone lookup reads a file. */
const airportsByRecord = new Map<AirportRecord, Airport>();

/** Looks up an ICAO or IATA code in any letter case. */
export function findAirport(code: string): Airport | undefined {
	const record = findAirportRecord(code);
	return record && toAirport(record);
}

export function findAirportRecord(code: string): AirportRecord | undefined {
	return recordsByCode.get(code.trim().toUpperCase());
}

export function toAirport(record: AirportRecord): Airport {
	const airport = airportsByRecord.get(record) ?? {
		icao: getCanonicalCode(record),
		iata: record.iata || null,
		name: record.name,
		shortName: getShortName(record),
		tz: findAirportTimeZone(record),
	};
	airportsByRecord.set(record, airport);
	return airport;
}

export function getShortName(record: AirportRecord): string {
	return SHORT_NAME_BY_CODE[record.icao] ?? shortenAirportName(record.name);
}

function getCanonicalCode(record: AirportRecord): string {
	return record.icao || record.iata;
}
