const GENERIC_WORDS_PATTERN =
	/\b(international|intl\.?|regional|municipal|airport|airfield|airstrip|airpark|aerodrome)(?=[\s,]|$)/gi;

/** Letters that Unicode decomposition does not reduce to ASCII. */
const ASCII_BY_LETTER: Record<string, string> = {
	ß: "ss",
	æ: "ae",
	œ: "oe",
	ø: "o",
	đ: "d",
	ð: "d",
	þ: "th",
	ł: "l",
	ı: "i",
};

/** Removes generic words, parenthesised text and the alternative names after a slash. */
export function shortenAirportName(name: string): string {
	const shortName = name
		.replace(/\(.*?\)|[/,].*/g, "")
		.replace(GENERIC_WORDS_PATTERN, "")
		.replace(/\s+/g, " ")
		.trim();
	return shortName || name;
}

/** Reduces `text` to lower-case words without diacritics or punctuation, separated by single spaces. */
export function normalizeSearchText(text: string): string {
	return text
		.normalize("NFKD")
		.toLowerCase()
		.replace(/[\p{Mark}'’]/gu, "")
		.replace(/\P{ASCII}/gu, (letter) => ASCII_BY_LETTER[letter] ?? letter)
		.replace(/[^\p{Letter}\p{Number}]+/gu, " ")
		.replace(/\bsaint\b/g, "st")
		.trim();
}
