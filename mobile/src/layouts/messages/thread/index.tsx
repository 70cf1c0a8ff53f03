import type { Ref } from "react";
import { FlatList, ScrollView, StyleSheet, View } from "react-native";
import { EmptyState } from "../../../components/states/empty-state.component";
import { QueryView } from "../../../components/states/query-view.component";
import { useWindowLayout } from "../../../components/theme.hooks";
import type { MessageRow } from "../../../model/message-rows.model";
import { MAX_CONTENT_WIDTH, SPACING } from "../../../model/metrics.model";
import type { OlderMessagesLoader } from "../../../store/messages/message-history.hooks";
import type { QueryState } from "../../../store/queries/paged-query.hooks";
import { MessageDivider } from "./extra/message-divider.component";
import { NewestMessageButton } from "./extra/newest-message-button.component";
import { OlderMessagesStatus } from "./extra/older-messages-status.component";
import { PendingMessage, RefusedMessage, type RefusedMessageActions } from "./extra/queued-message.component";
import { StoredMessage } from "./extra/stored-message.component";

/** Within this scroll offset, the list follows new messages. */
const NEWEST_OFFSET_THRESHOLD = 80;

interface ThreadLayoutProps {
	/** The rows, newest first. */
	query: QueryState<MessageRow[]>;
	olderMessages: OlderMessagesLoader;
	emptyDescription: string | undefined;
	unreadCount: number;
	refusedMessageActions: RefusedMessageActions;
	listRef: Ref<FlatList<MessageRow>>;
	isAtNewest: boolean;
	onAtNewestChange: (isAtNewest: boolean) => void;
	onScrollToNewest: () => void;
}

export function ThreadLayout({
	query,
	olderMessages,
	emptyDescription,
	unreadCount,
	refusedMessageActions,
	listRef,
	isAtNewest,
	onAtNewestChange,
	onScrollToNewest,
}: ThreadLayoutProps) {
	const { gutter } = useWindowLayout();

	function renderRow(row: MessageRow) {
		if (row.type === "divider") return <MessageDivider label={row.label} />;
		if (row.type === "stored") return <StoredMessage {...row} />;
		if (row.refusalReason === null) return <PendingMessage body={row.body} />;
		return <RefusedMessage message={row} {...refusedMessageActions} />;
	}

	if (!query.data?.length) {
		return (
			// A tap on a scroll view dismisses the keyboard, which covers the tab bar.
			<ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.empty}>
				<QueryView query={query} skeleton="rows">
					{() => <EmptyState icon="chatbubbles-outline" title="No messages" description={emptyDescription} />}
				</QueryView>
			</ScrollView>
		);
	}

	return (
		<QueryView query={query}>
			{(rows) => (
				<View style={styles.container}>
					{/* An inverted list keeps the newest message above the input while the keyboard resizes it. */}
					<FlatList
						ref={listRef}
						testID="message-list"
						inverted
						data={rows}
						keyExtractor={(row) => row.id}
						renderItem={({ item }) => (
							<View style={[styles.cell, { paddingHorizontal: gutter }]}>{renderRow(item)}</View>
						)}
						ListFooterComponent={<OlderMessagesStatus {...olderMessages} />}
						initialNumToRender={20}
						onEndReached={olderMessages.status === "idle" ? olderMessages.loadPage : undefined}
						onEndReachedThreshold={0.5}
						onScroll={(event) => onAtNewestChange(event.nativeEvent.contentOffset.y <= NEWEST_OFFSET_THRESHOLD)}
						// At the newest message, offset 0 already shows each new row.
						maintainVisibleContentPosition={isAtNewest ? undefined : { minIndexForVisible: 0 }}
						// Clipping breaks text selection on Android.
						removeClippedSubviews={false}
						// On iOS a tap on the status bar would scroll an inverted list to its bottom.
						scrollsToTop={false}
						keyboardShouldPersistTaps="handled"
						keyboardDismissMode="interactive"
						tabIndex={0}
						contentContainerStyle={styles.content}
					/>
					{!isAtNewest && <NewestMessageButton unreadCount={unreadCount} onPress={onScrollToNewest} />}
				</View>
			)}
		</QueryView>
	);
}

const styles = StyleSheet.create({
	container: { flex: 1 },
	empty: { flexGrow: 1 },
	// The list is inverted, so this padding is above the oldest row.
	content: { paddingBottom: SPACING.md },
	cell: { width: "100%", maxWidth: MAX_CONTENT_WIDTH, alignSelf: "center" },
});
