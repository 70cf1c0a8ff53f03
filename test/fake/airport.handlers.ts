import type { Airport } from "@crewlark/domain/airports/airport.schema";
import { type FakeHandlers, matchesSearch, toPage } from "./fake-state";

const AIRPORTS: Airport[] = [
	{ icao: "KTEB", iata: "TEB", name: "Teterboro Airport", shortName: "Teterboro", tz: "America/New_York" },
	{
		icao: "KPBI",
		iata: "PBI",
		name: "Palm Beach International Airport",
		shortName: "Palm Beach",
		tz: "America/New_York",
	},
	{ icao: "EGLF", iata: "FAB", name: "Farnborough Airport", shortName: "Farnborough", tz: "Europe/London" },
	{ icao: "OMDW", iata: "DWC", name: "Al Maktoum International Airport", shortName: "Al Maktoum", tz: "Asia/Dubai" },
];

export const airportHandlers: FakeHandlers = {
	searchAirports: (_transaction, { query }) =>
		toPage(
			AIRPORTS.filter(({ icao, iata, name }) => query.q !== "" && matchesSearch([icao, iata, name], query.q)),
			query,
		),
};

export function findAirport(code: string): Airport | undefined {
	return AIRPORTS.find(({ icao, iata }) => code === icao || code === iata);
}
