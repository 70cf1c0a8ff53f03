import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { Avatar } from "../../../../components/avatar.component";
import { Icon } from "../../../../components/icon.component";
import { Text } from "../../../../components/text.component";
import type { StoredMessageRow } from "../../../../model/message-rows.model";
import { SPACING } from "../../../../model/metrics.model";
import { MessageBubble } from "./message-bubble.component";

const AVATAR_SIZE = 30;

export const StoredMessage = memo(function StoredMessage(row: StoredMessageRow) {
	return (
		<View role="article" style={row.isLastInGroup ? styles.lastInGroup : styles.grouped}>
			{row.status === "incoming" ? <IncomingMessage {...row} /> : <OutgoingMessage {...row} />}
		</View>
	);
});

function IncomingMessage({ body, senderName, caption, isLastInGroup }: StoredMessageRow) {
	return (
		<>
			<View style={styles.incomingRow}>
				<View style={styles.avatar}>{isLastInGroup && <Avatar name={senderName} size={AVATAR_SIZE} />}</View>
				<MessageBubble appearance="incoming" body={body} />
			</View>
			{isLastInGroup && (
				<Text variant="tag" weight="regular" color="textMuted" style={styles.incomingCaption}>
					{caption}
				</Text>
			)}
		</>
	);
}

function OutgoingMessage({ body, status, caption, isLastInGroup }: StoredMessageRow) {
	const isRead = status === "read";
	return (
		<>
			<MessageBubble appearance="outgoing" body={body} />
			{isLastInGroup && (
				<View style={styles.outgoingCaption}>
					<Text variant="tag" weight="regular" color="textMuted" align="right" style={styles.captionText}>
						{caption}
					</Text>
					<Icon name={isRead ? "checkmark-done" : "checkmark"} size={15} color={isRead ? "primary" : "textMuted"} />
				</View>
			)}
		</>
	);
}

const styles = StyleSheet.create({
	grouped: { paddingBottom: 3 },
	lastInGroup: { gap: SPACING.xs, paddingBottom: SPACING.md },
	incomingRow: { flexDirection: "row", alignItems: "flex-end", gap: SPACING.sm },
	avatar: { width: AVATAR_SIZE },
	incomingCaption: { alignSelf: "flex-start", paddingLeft: AVATAR_SIZE + SPACING.sm + 2 },
	outgoingCaption: { flexDirection: "row", alignItems: "flex-end", justifyContent: "flex-end", gap: SPACING.xs },
	captionText: { flexShrink: 1 },
});
