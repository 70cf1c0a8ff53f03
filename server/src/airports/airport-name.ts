const GENERIC_WORDS_PATTERN =
	/\b(international|intl\.?|regional|municipal|executive|airport|airfield|airstrip|airpark|aerodrome)(?=\s|$)/gi;

/** Removes generic words, parenthesised text and the alternative names after a slash. */
export function shortenAirportName(name: string): string {
	const shortName = name
		.replace(/\(.*\)|\/.*/g, "")
		.replace(GENERIC_WORDS_PATTERN, "")
		.replace(/\s+/g, " ")
		.trim();
	return shortName || name;
}
