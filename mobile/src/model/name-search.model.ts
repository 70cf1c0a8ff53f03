/** Matches as the server does: every word of `searchText` occurs in `name`, ignoring case, accents and punctuation. */
export function matchesName(name: string, searchText: string): boolean {
	const foldedName = foldText(name);
	return searchText.split(/[\s-]+/).every((word) => foldedName.includes(foldText(word)));
}

function foldText(text: string): string {
	return text
		.normalize("NFKD")
		.replace(/[\u0300-\u036f\u2010-\u201f'".,-]/g, "")
		.toLowerCase();
}
