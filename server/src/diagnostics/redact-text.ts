const UUID_PATTERN = /([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})/i;
const ADDRESS_PATTERN = /[^\s<>"(/]+(@|%40)[^\s<>")/]+/g;
const TOKEN_PATTERN = /eyJ[\w.-]+|[\w:-]{40,}/g;
const WORD_PATTERN = /[\p{L}\p{M}]+/gu;

/** Matches either a stack frame's `.js:line:column` or an ISO date, both captured, or six or more digits. */
const NUMBER_PATTERN = /(\.[a-z]+:\d+:\d+|\b20\d\d-[01]\d-[0-3]\d(?![\d-]))|\+?\(?\d(?:[ ().-]{0,2}\d){5,}/g;

/** Shorter Latin words, such as "An" or "To", are too common in error messages to mask in every letter case. */
const MIN_CASE_INSENSITIVE_WORD_LENGTH = 3;

/** Masks e-mail addresses, tokens, phone numbers and sign-in codes. Keeps ids, dates and stack positions. */
export function redactText(text: string): string {
	return text
		.replace(ADDRESS_PATTERN, "[address]")
		.split(UUID_PATTERN)
		.map((segment) => (UUID_PATTERN.test(segment) ? segment : redactTokensAndNumbers(segment)))
		.join("");
}

/** Masks each word of `text` that is a word of one of `names`. */
export function redactNames(text: string, names: string[]): string {
	const nameWords = new Set(names.flatMap((name) => name.match(WORD_PATTERN) ?? []).map(normalizeWord));
	return text.replace(WORD_PATTERN, (word) => (nameWords.has(normalizeWord(word)) ? "[name]" : word));
}

function redactTokensAndNumbers(text: string): string {
	return text.replace(TOKEN_PATTERN, "[token]").replace(NUMBER_PATTERN, (_match, kept?: string) => kept ?? "[number]");
}

function normalizeWord(word: string): string {
	return word.length >= MIN_CASE_INSENSITIVE_WORD_LENGTH ? word.toLowerCase() : word;
}
