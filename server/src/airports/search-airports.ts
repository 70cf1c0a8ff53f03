import { AIRPORT_CODES_BY_CITY } from "./airport-aliases";
import { airportRecords, findAirportRecord, getShortName } from "./airport-directory";
import { normalizeSearchText } from "./airport-name";
import type { AirportRecord } from "./airport-records";

interface SearchEntry {
	record: AirportRecord;
	/** Codes, names and city. Every word has a space on both sides. */
	text: string;
	shortName: string;
}

const SIZE_SCORE_BY_TYPE: Record<string, number> = { large_airport: 8, medium_airport: 5, small_airport: 2 };
const WHOLE_WORD_SCORE = 3;
const SHORT_NAME_PREFIX_SCORE = 2;

let searchIndex: SearchEntry[] | undefined;

/**
 * Lists the airports in which every word of `query` starts a word. The exact code is first; larger airports
 * and closer matches rank higher; ties are in name order.
 */
export function searchAirports(query: string): AirportRecord[] {
	const normalizedQuery = normalizeSearchText(query);
	if (!normalizedQuery) return [];
	const wordPrefixes = normalizedQuery.split(" ").map((word) => ` ${word}`);
	const exactMatch = findAirportRecord(normalizedQuery.replaceAll(" ", ""));

	searchIndex ??= buildSearchIndex();
	const otherMatches = searchIndex
		.filter(({ record, text }) => record !== exactMatch && wordPrefixes.every((prefix) => text.includes(prefix)))
		.map((entry) => ({ record: entry.record, score: computeScore(entry, normalizedQuery) }))
		.sort((first, second) => second.score - first.score)
		.map(({ record }) => record);
	return exactMatch ? [exactMatch, ...otherMatches] : otherMatches;
}

function computeScore({ record, text, shortName }: SearchEntry, normalizedQuery: string): number {
	// The data set classes thousands of private strips without an IATA code as medium airports.
	let score = record.iata ? (SIZE_SCORE_BY_TYPE[record.type] ?? 0) : 0;
	if (text.includes(` ${normalizedQuery} `)) score += WHOLE_WORD_SCORE;
	if (shortName.startsWith(normalizedQuery)) score += SHORT_NAME_PREFIX_SCORE;
	return score;
}

function buildSearchIndex(): SearchEntry[] {
	const cityByCode = new Map(
		Object.entries(AIRPORT_CODES_BY_CITY).flatMap(([city, codes]) => codes.map((code) => [code, city] as const)),
	);
	return airportRecords
		.toSorted((first, second) => first.name.localeCompare(second.name, "en"))
		.map((record) => {
			const terms = [record.icao, record.iata, record.name, getShortName(record), cityByCode.get(record.icao)];
			return {
				record,
				text: ` ${normalizeSearchText(terms.join(" "))} `,
				shortName: normalizeSearchText(getShortName(record)),
			};
		});
}
