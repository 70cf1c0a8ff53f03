import { useIsFocused } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useCallback, useEffect } from "react";
import { hasErrorCode } from "../../model/error.model";
import { useIsForeground } from "../notifications/foreground.hooks";
import { queryKeys } from "../queries/query-keys";
import { useSession } from "../session/session.hooks";
import type { MessageHistoryQuery } from "./message-history.hooks";
import { useMessaging } from "./messaging.hooks";
import type { Conversation } from "./thread.hooks";

const MAX_READ_RETRY_COUNT = 3;

/** Returns a function that tells whether a thread is on the focused screen of the foreground app. */
export function useIsThreadOpen(): (threadId: string) => boolean {
	const messaging = useMessaging();
	return useCallback((threadId) => messaging.isThreadOpen(threadId), [messaging]);
}

/**
 * While the calling screen is focused and in the foreground, registers its thread as open, and marks it as
 * read whenever the list is scrolled to the newest message.
 */
export function useOpenThread(
	{ threadId, threadQuery }: Conversation,
	{ history, isCurrent }: MessageHistoryQuery,
	isAtNewest: boolean,
): void {
	const { api, refreshQueries } = useSession();
	const messaging = useMessaging();
	const isFocused = useIsFocused();
	const isForeground = useIsForeground();
	const openThreadId = isFocused && isForeground ? threadId : null;

	useEffect(() => {
		if (openThreadId) return messaging.registerOpenThread(openThreadId);
	}, [messaging, openThreadId]);

	const { mutate: markThreadRead } = useMutation({
		mutationFn: ({ id, messageId }: { id: string; messageId: string }) =>
			api.markThreadRead({ params: { id }, body: { messageId } }),
		onSuccess: () => refreshQueries([queryKeys.threads]),
		// After a network failure, the refetch on reconnect changes `isCurrent` and repeats the effect below.
		retry: (failureCount, error) =>
			failureCount < MAX_READ_RETRY_COUNT && hasErrorCode(error, "internal", "rate_limited"),
	});

	const hasUnreadMessages = (threadQuery.data?.unreadCount ?? 0) > 0;
	const messageId = hasUnreadMessages && isCurrent && isAtNewest ? history.messages[0]?.id : undefined;
	useEffect(() => {
		if (openThreadId && messageId) markThreadRead({ id: openThreadId, messageId });
	}, [markThreadRead, openThreadId, messageId]);
}
