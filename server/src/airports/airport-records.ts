import { once } from "node:events";
import { createRequire } from "node:module";
import { Worker } from "node:worker_threads";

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

const WORKER_SOURCE = `
	const { parentPort, workerData: modulePath } = require("node:worker_threads");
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
	require(modulePath).findAirports({}).then((airports) => parentPort.postMessage(airports.map(toRecord)));`;

/** airport-data-js retains about 40 MB of heap once loaded, so a worker thread loads it and then exits. */
export async function readAirportRecords(): Promise<AirportRecord[]> {
	const modulePath = createRequire(import.meta.url).resolve("airport-data-js");
	const worker = new Worker(WORKER_SOURCE, { eval: true, workerData: modulePath, execArgv: [] });
	const [records] = (await once(worker, "message")) as [AirportRecord[]];
	return records;
}
