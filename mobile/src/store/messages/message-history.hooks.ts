import { skipToken, useMutation, useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { useStore } from "zustand";
import { addMessages, EMPTY_HISTORY, type MessageHistory } from "../../model/message-history.model";
import { TRANSIENT_QUERY_OPTIONS } from "../queries/query-client";
import { queryKeys } from "../queries/query-keys";
import { useMessaging } from "./messaging.hooks";
import type { Conversation } from "./thread.hooks";

export interface OlderMessagesLoader {
	/** `loading` also covers a fetch of the newest messages. `complete` means that the first message is loaded. */
	status: "idle" | "loading" | "failed" | "complete";
	loadPage: () => void;
}

export interface MessageHistoryQuery {
	history: MessageHistory;
	/** False while `history` may lack messages that arrived when the device was offline. */
	isCurrent: boolean;
	error: Error | null;
	refetch: () => Promise<unknown>;
	olderMessages: OlderMessagesLoader;
}

export function useMessageHistory({ threadId, threadQuery }: Conversation): MessageHistoryQuery {
	const { cache } = useMessaging();
	const cachedHistory = useStore(cache.store, (histories) => (threadId && histories[threadId]) || EMPTY_HISTORY);

	// The query decides when to fetch and reports the outcome. The messages themselves are in `cache`.
	const newestQuery = useQuery({
		queryKey: [...queryKeys.messages, threadId],
		queryFn: threadId ? () => cache.fetchNewestMessages(threadId).then(() => null) : skipToken,
		...TRANSIENT_QUERY_OPTIONS,
	});
	const olderFetch = useMutation({ mutationFn: (id: string) => cache.fetchOlderMessages(id) });

	// A thread that was never opened on this device still shows its last message, also offline.
	const lastMessage = threadQuery.data?.lastMessage;
	const history = useMemo(
		() =>
			lastMessage && lastMessage.seq > (cachedHistory.messages[0]?.seq ?? 0)
				? addMessages(cachedHistory, [lastMessage])
				: cachedHistory,
		[cachedHistory, lastMessage],
	);

	function getOlderMessagesStatus(): OlderMessagesLoader["status"] {
		if ((history.messages.at(-1)?.seq ?? 1) === 1) return "complete";
		if (newestQuery.isFetching || olderFetch.isPending) return "loading";
		const hasOlderFetchFailed = olderFetch.isError && olderFetch.submittedAt >= newestQuery.dataUpdatedAt;
		return newestQuery.isError || hasOlderFetchFailed ? "failed" : "idle";
	}

	return {
		history,
		isCurrent: newestQuery.isSuccess && !newestQuery.isFetching,
		error: threadQuery.error ?? newestQuery.error,
		refetch: () => Promise.all([threadQuery.refetch(), threadId && newestQuery.refetch()]),
		olderMessages: {
			status: getOlderMessagesStatus(),
			loadPage() {
				if (threadId) olderFetch.mutate(threadId);
			},
		},
	};
}
