import { THREAD_CLOSED_MESSAGE } from "@crewlark/domain/messages/thread.schema";
import { type ReactNode, useMemo, useRef, useState } from "react";
import type { FlatList, TextInput } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Banner } from "../../components/banner.component";
import { Screen } from "../../components/screen/screen.component";
import { ConfirmSheet } from "../../components/sheets/confirm-sheet.component";
import { createThemedStyles } from "../../components/theme.hooks";
import { ThreadLayout } from "../../layouts/messages/thread";
import { MessageComposer } from "../../layouts/messages/thread/extra/message-composer.component";
import { appendLine } from "../../model/message-draft.model";
import { buildMessageRows, type MessageRow } from "../../model/message-rows.model";
import type { QueuedMessage } from "../../model/queued-message.model";
import { useClock } from "../../store/clock.hooks";
import { useMessageHistory } from "../../store/messages/message-history.hooks";
import { useQueuedMessages } from "../../store/messages/message-queue.hooks";
import { useMessaging } from "../../store/messages/messaging.hooks";
import { useOpenThread } from "../../store/messages/open-thread.hooks";
import type { Conversation } from "../../store/messages/thread.hooks";
import { useSession } from "../../store/session/session.hooks";

interface ConversationPaneProps {
	conversation: Conversation;
	header: ReactNode;
	emptyDescription: string;
	tripCode?: string;
}

/** A thread and its input, as a tab, a pushed screen or a side pane. */
export function ConversationPane({ conversation, header, emptyDescription, tripCode }: ConversationPaneProps) {
	const styles = useStyles();
	const insets = useSafeAreaInsets();
	const viewerId = useSession().user.id;
	const { timeZone, today } = useClock();
	const { drafts, queue } = useMessaging();
	const listRef = useRef<FlatList<MessageRow>>(null);
	const inputRef = useRef<TextInput>(null);
	const [isAtNewest, setIsAtNewest] = useState(true);
	const [messageToDelete, setMessageToDelete] = useState<QueuedMessage | null>(null);

	const historyQuery = useMessageHistory(conversation);
	const queuedMessages = useQueuedMessages();
	useOpenThread(conversation, historyQuery, isAtNewest);

	const { contractorId } = conversation;
	const { history, error, refetch, olderMessages } = historyQuery;
	const thread = conversation.threadQuery.data;
	const canSend = thread?.canSend ?? true;
	const rows = useMemo(
		() => buildMessageRows({ history, queuedMessages, contractorId, viewerId, timeZone, today }).reverse(),
		[history, queuedMessages, contractorId, viewerId, timeZone, today],
	);

	function scrollToNewest(): void {
		setIsAtNewest(true);
		listRef.current?.scrollToOffset({ offset: 0, animated: false });
	}

	function editMessage({ id, body }: QueuedMessage): void {
		drafts.setDraft(contractorId, appendLine(drafts.getDraft(contractorId), body));
		queue.removeMessage(id);
		inputRef.current?.focus();
	}

	return (
		// This view starts at the top of the window, so its own height accounts for a tab bar below it.
		// The negative offset lets the keyboard cover the footer's safe-area padding.
		<KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.container}>
			<Screen
				header={header}
				footer={
					canSend ? (
						<MessageComposer
							conversation={conversation}
							tripCode={tripCode}
							inputRef={inputRef}
							onSend={scrollToNewest}
						/>
					) : (
						<Banner icon="lock-closed" message={THREAD_CLOSED_MESSAGE} />
					)
				}
			>
				<ThreadLayout
					query={{ data: rows.length > 0 || thread !== undefined ? rows : undefined, error, refetch }}
					olderMessages={olderMessages}
					emptyDescription={canSend ? emptyDescription : undefined}
					unreadCount={thread?.unreadCount ?? 0}
					refusedMessageActions={{
						canSend,
						onRetry: ({ id }) => queue.retryMessage(id),
						onEdit: editMessage,
						onDelete: setMessageToDelete,
					}}
					listRef={listRef}
					isAtNewest={isAtNewest}
					onAtNewestChange={setIsAtNewest}
					onScrollToNewest={scrollToNewest}
				/>
			</Screen>
			{messageToDelete && (
				<ConfirmSheet
					destructive
					title="Delete this message?"
					message="It was never sent, and its text will be lost."
					confirmLabel="Delete message"
					cancelLabel="Keep message"
					onConfirm={() => {
						queue.removeMessage(messageToDelete.id);
						setMessageToDelete(null);
					}}
					onClose={() => setMessageToDelete(null)}
				/>
			)}
		</KeyboardAvoidingView>
	);
}

const useStyles = createThemedStyles((colors) => ({ container: { flex: 1, backgroundColor: colors.surface } }));
