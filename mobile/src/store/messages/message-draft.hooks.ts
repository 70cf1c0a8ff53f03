import { useEffect, useState } from "react";
import { useStore } from "zustand";
import { addTripCode, appendLine, getDraftStatus } from "../../model/message-draft.model";
import { useServices } from "../session/session.hooks";
import { QueueFullError } from "./message-queue";
import { useMessaging } from "./messaging.hooks";
import type { Conversation } from "./thread.hooks";

const SAVE_FAILED_MESSAGE = "This message couldn’t be saved on your device. Free some storage and try again.";

export function useDraftText(contractorId: string): string {
	return useStore(useMessaging().drafts.store, (draftByContractorId) => draftByContractorId[contractorId] ?? "");
}

/** The text in a thread's input. `tripCode` is added to it, and removed on unmount if nothing was typed. */
export function useMessageDraft({ contractorId, threadId }: Conversation, tripCode?: string) {
	const { device } = useServices();
	const { drafts, queue } = useMessaging();
	const draft = useDraftText(contractorId);
	const [queueErrorMessage, setQueueErrorMessage] = useState<string | null>(null);

	useEffect(() => {
		if (!tripCode) return;
		const originalDraft = drafts.getDraft(contractorId);
		const prefilledDraft = addTripCode(originalDraft, tripCode);
		drafts.setDraft(contractorId, prefilledDraft);
		return () => {
			if (drafts.getDraft(contractorId) === prefilledDraft) drafts.setDraft(contractorId, originalDraft);
		};
	}, [drafts, contractorId, tripCode]);

	function setDraft(text: string): void {
		setQueueErrorMessage(null);
		drafts.setDraft(contractorId, text);
	}

	async function sendDraft(): Promise<void> {
		// Read from the store, so that a second tap before the next render finds an empty draft.
		const body = drafts.getDraft(contractorId);
		if (!getDraftStatus(body).canSend) return;
		setDraft("");
		try {
			await queue.addMessage({ id: device.createUuid(), contractorId, threadId, body });
		} catch (error) {
			drafts.setDraft(contractorId, appendLine(body, drafts.getDraft(contractorId)));
			setQueueErrorMessage(error instanceof QueueFullError ? error.message : SAVE_FAILED_MESSAGE);
		}
	}

	const { canSend, counter, errorMessage } = getDraftStatus(draft);
	return { draft, canSend, counter, errorMessage: errorMessage ?? queueErrorMessage, setDraft, sendDraft };
}
