import { countCodePoints } from "@crewlark/domain/api/common.schema";
import { isBlankText, MAX_MESSAGE_LENGTH, messageBodySchema } from "@crewlark/domain/messages/message.schema";

const COUNTER_MIN_LENGTH = MAX_MESSAGE_LENGTH - 200;

export interface DraftStatus {
	canSend: boolean;
	/** Why text that is not blank cannot be sent. */
	errorMessage: string | null;
	/** "1,950 / 2,000", or null while the draft is far from the limit. */
	counter: string | null;
}

export function getDraftStatus(draft: string): DraftStatus {
	const { success, error } = messageBodySchema.safeParse(draft);
	const length = countCodePoints(draft);
	return {
		canSend: success,
		errorMessage: isBlankText(draft) ? null : (error?.issues[0]?.message ?? null),
		counter:
			length >= COUNTER_MIN_LENGTH
				? `${length.toLocaleString("en-US")} / ${MAX_MESSAGE_LENGTH.toLocaleString("en-US")}`
				: null,
	};
}

/** Puts `addedText` on a new line after `text`. A blank argument is omitted. */
export function appendLine(text: string, addedText: string): string {
	if (isBlankText(addedText)) return text;
	return isBlankText(text) ? addedText : `${text.trimEnd()}\n${addedText}`;
}

/** Starts a line about `tripCode`, unless `draft` already mentions that trip. */
export function addTripCode(draft: string, tripCode: string): string {
	const words = draft.toUpperCase().split(/[^A-Z0-9-]+/);
	return words.includes(tripCode) ? draft : appendLine(draft, `${tripCode}: `);
}
