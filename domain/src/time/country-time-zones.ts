import moment from "moment-timezone";

/** Lists the time zones of an ISO 3166 `countryCode`, most populous first. Empty for an unknown code. */
export function listCountryTimeZones(countryCode: string): string[] {
	const getPopulation = (timeZone: string) => moment.tz.zone(timeZone)?.population ?? 0;
	const timeZones = moment.tz.zonesForCountry(countryCode) ?? [];
	return [...timeZones].sort((first, second) => getPopulation(second) - getPopulation(first));
}
