import { useStore } from "zustand";
import type { QueuedMessage } from "../../model/queued-message.model";
import { useMessaging } from "./messaging.hooks";

/** The pending and refused messages of every thread, oldest first. */
export function useQueuedMessages(): QueuedMessage[] {
	return useStore(useMessaging().queue.store);
}

/** Counts the messages that signing out would discard: pending and refused ones. */
export function usePendingMessageCount(): number {
	return useStore(useMessaging().queue.store, (messages) => messages.length);
}
