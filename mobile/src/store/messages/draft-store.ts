import type { StoreApi } from "zustand/vanilla";
import type { UserStorage } from "../session/user-storage";
import { createSavedStore } from "./saved-store";

/** The text in each thread's input. Drafts are keyed by contractor id, which is known before a thread exists. */
export class DraftStore {
	readonly store: StoreApi<Record<string, string>>;

	constructor(storage: UserStorage) {
		this.store = createSavedStore(storage, "messageDrafts");
	}

	getDraft(contractorId: string): string {
		return this.store.getState()[contractorId] ?? "";
	}

	setDraft(contractorId: string, draft: string): void {
		const { [contractorId]: previousDraft, ...otherDrafts } = this.store.getState();
		if (draft === previousDraft) return;
		this.store.setState(draft === "" ? otherDrafts : { ...otherDrafts, [contractorId]: draft }, true);
	}
}
