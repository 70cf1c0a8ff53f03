import { listCountryTimeZones } from "@crewlark/domain/time/country-time-zones";
import { find as findTimeZonesAt, setCache } from "geo-tz/all";
import type { AirportRecord } from "./airport-records";

// geo-tz retains every boundary tile that it reads unless it is given a store. The directory caches the results.
setCache({ store: { get: () => undefined, set: () => undefined } });

/**
 * The listed zone is wrong for a few hundred airports, so the coordinates decide. The listed zone is used
 * only when the coordinates are invalid or lie outside the airport's country.
 */
export function findAirportTimeZone({ latitude, longitude, countryCode, listedTimeZone }: AirportRecord): string {
	const hasValidCoordinates = Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180;
	const candidates = hasValidCoordinates ? findTimeZonesAt(latitude, longitude) : [];
	return listCountryTimeZones(countryCode).find((timeZone) => candidates.includes(timeZone)) ?? listedTimeZone;
}
