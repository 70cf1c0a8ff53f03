import moment from "moment-timezone";
import { DAY_MS } from "./duration";
import type { Instant } from "./local-time";
import { formatZoneCity, formatZoneCode } from "./time-format";

export interface TimeZoneEntry {
	timeZone: string;
	/** Normalized words, each preceded by a space. */
	searchText: string;
}

/** Names in common use that are not part of the IANA name. */
const ALIASES_BY_TIME_ZONE: Record<string, string> = {
	"America/New_York": "Eastern",
	"America/Chicago": "Central",
	"America/Denver": "Mountain",
	"America/Los_Angeles": "Pacific",
	"America/Anchorage": "Alaska",
	"Pacific/Honolulu": "Hawaii",
	"Asia/Kolkata": "India Delhi Mumbai",
	"Asia/Shanghai": "China Beijing",
	UTC: "Zulu",
};

/** Samples that include both the standard and the daylight-saving code of a zone. */
const SAMPLE_DAY_OFFSETS = [0, 120, 240];

/** Lists the zones that a country uses, most populous first, and UTC. Offsets are those in force at `instant`. */
export function buildTimeZoneIndex(instant: Instant): TimeZoneEntry[] {
	const epochMs = new Date(instant).getTime();
	const getPopulation = (timeZone: string) => moment.tz.zone(timeZone)?.population ?? 0;
	const countryZones = new Set(moment.tz.countries().flatMap((country) => moment.tz.zonesForCountry(country)));
	return [...countryZones, "UTC"]
		.sort((first, second) => getPopulation(second) - getPopulation(first))
		.map((timeZone) => {
			const codes = SAMPLE_DAY_OFFSETS.map((dayCount) => moment.tz.zone(timeZone)?.abbr(epochMs + dayCount * DAY_MS));
			const terms = [timeZone, ALIASES_BY_TIME_ZONE[timeZone], ...codes, formatUtcOffset(epochMs, timeZone)];
			return { timeZone, searchText: ` ${normalizeText(terms.join(" "))} ` };
		});
}

/**
 * Lists the zones in which every word of `query` starts a word. An exact city ranks first, then whole words.
 * A blank `query` lists every zone by city.
 */
export function searchTimeZones(index: readonly TimeZoneEntry[], query: string): string[] {
	const normalizedQuery = normalizeText(query);
	if (normalizedQuery === "") {
		return index
			.map(({ timeZone }) => timeZone)
			.sort((first, second) => (formatZoneCity(first) < formatZoneCity(second) ? -1 : 1));
	}
	const words = normalizedQuery.split(" ");
	const computeScore = ({ timeZone, searchText }: TimeZoneEntry) =>
		Number(searchText.includes(` ${normalizedQuery} `)) +
		Number(formatZoneCity(timeZone).toLowerCase() === normalizedQuery);
	return index
		.filter(({ searchText }) => words.every((word) => searchText.includes(` ${word}`)))
		.sort((first, second) => computeScore(second) - computeScore(first))
		.map(({ timeZone }) => timeZone);
}

/** "EDT · UTC−4", or "UTC+4" where the zone has no code in letters. */
export function formatZoneCodeWithOffset(instant: Instant, timeZone: string): string {
	const code = formatZoneCode(instant, timeZone);
	return code.startsWith("UTC") ? code : `${code} · ${formatUtcOffset(new Date(instant).getTime(), timeZone)}`;
}

function formatUtcOffset(epochMs: number, timeZone: string): string {
	const minutesWest = moment.tz.zone(timeZone)?.utcOffset(epochMs) ?? 0;
	const hours = Math.floor(Math.abs(minutesWest) / 60);
	const minutes = Math.abs(minutesWest) % 60;
	return `UTC${minutesWest > 0 ? "−" : "+"}${hours}${minutes > 0 ? `:${minutes}` : ""}`;
}

/** Lower case without accents or punctuation. "GMT -05:00" and "UTC−5" both become the one word "utc−5". */
function normalizeText(text: string): string {
	return text
		.normalize("NFKD")
		.replace(/[\u0300-\u036f'’]/g, "")
		.toLowerCase()
		.replace(
			/(?:^|utc|gmt)\s*([+−-])\s*0?(\d+)(?::00)?/g,
			(_match, sign: string, hours: string) => `utc${sign === "+" ? "+" : "−"}${hours}`,
		)
		.replace(/[\s/_.,-]+/g, " ")
		.trim();
}
