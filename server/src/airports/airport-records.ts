import { execFileSync } from "node:child_process";
import { createRequire } from "node:module";

/** The fields that the server uses from airport-data-js (CC BY 4.0). A missing text value is "". */
export interface AirportRecord {
	icao: string;
	iata: string;
	name: string;
	type: string;
	countryCode: string;
	listedTimeZone: string;
	latitude: number;
	longitude: number;
}

/** Prints the records as JSON. Its one argument is the path of airport-data-js. */
const EXPORT_SCRIPT = `
	const toRecord = (airport) => ({
		icao: String(airport.icao).toUpperCase(),
		iata: airport.iata,
		name: airport.airport,
		type: airport.type,
		countryCode: airport.country_code,
		listedTimeZone: airport.time,
		latitude: Number(airport.latitude),
		longitude: Number(airport.longitude),
	});
	require(process.argv[1]).findAirports({}).then((airports) => console.log(JSON.stringify(airports.map(toRecord))));`;

/** airport-data-js retains about 70 MB once loaded, so a child process loads it and then exits. Call this at start-up only. */
export function readAirportRecords(): AirportRecord[] {
	const modulePath = createRequire(import.meta.url).resolve("airport-data-js");
	const json = execFileSync(process.execPath, ["--eval", EXPORT_SCRIPT, modulePath], {
		encoding: "utf8",
		maxBuffer: Infinity,
	});
	return JSON.parse(json) as AirportRecord[];
}
