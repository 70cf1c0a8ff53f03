import { formatCount } from "./plural.model";

/** What the sign-in screen reports about the previous session. */
export interface SessionEnd {
	/** The server ended the session. */
	wasRejected?: boolean;
	/** Messages that stay on the device until their author, or anyone else, signs in. */
	unsentMessageCount?: number;
	hasCleanupFailed?: boolean;
}

export interface SessionEndMessage {
	tone: "info" | "warning" | "error";
	message: string;
}

export function describeSessionEnd({
	wasRejected,
	unsentMessageCount = 0,
	hasCleanupFailed,
}: SessionEnd): SessionEndMessage[] {
	const messages: SessionEndMessage[] = [];
	if (wasRejected) {
		const message = "You were signed out because your session expired or an admin changed your account.";
		messages.push({ tone: "info", message });
	}
	if (unsentMessageCount > 0) {
		const subject = formatCount(unsentMessageCount, "message was", "messages were");
		const pronoun = unsentMessageCount === 1 ? "it" : "them";
		messages.push({ tone: "warning", message: `${subject} not sent. Sign in again to send ${pronoun} from Messages.` });
	}
	if (hasCleanupFailed) {
		const message = "Some of your data is still on this device. Restart Crewlark before you hand it to anyone.";
		messages.push({ tone: "error", message });
	}
	return messages;
}
