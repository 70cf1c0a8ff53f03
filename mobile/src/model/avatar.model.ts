/** The first code point of the first and of the last word of `name`. */
export function getInitials(name: string): string {
	const initials = name
		.trim()
		.split(/\s+/)
		.map((word) => Array.from(word)[0]);
	return [initials.shift(), initials.pop()].join("").toUpperCase();
}

/** A deterministic, non-negative 32-bit hash. */
export function hashText(text: string): number {
	return Array.from(text).reduce((hash, character) => (hash * 31 + character.charCodeAt(0)) >>> 0, 0);
}
