import { StyleSheet, View } from "react-native";
import { Button } from "../../../../components/button.component";
import { Icon } from "../../../../components/icon.component";
import { Text } from "../../../../components/text.component";
import { SPACING } from "../../../../model/metrics.model";
import type { QueuedMessage } from "../../../../model/queued-message.model";
import { useIsOffline, useIsConnectionDelayed } from "../../../../store/session/session.hooks";
import { MessageBubble } from "./message-bubble.component";

export interface RefusedMessageActions {
	/** False in a closed thread, where a refused message can only be deleted. */
	canSend: boolean;
	onRetry: (message: QueuedMessage) => void;
	onEdit: (message: QueuedMessage) => void;
	onDelete: (message: QueuedMessage) => void;
}

export function PendingMessage({ body }: { body: string }) {
	const isOffline = useIsOffline();
	const isConnectionDelayed = useIsConnectionDelayed();
	return (
		<View role="article" style={styles.message}>
			<MessageBubble appearance="pending" body={body} />
			<View style={styles.caption}>
				<Icon name="time-outline" size={14} color="warning" />
				<Text variant="tag" weight="regular" color="warning" align="right" style={styles.captionText}>
					<Text variant="tag" color="warning">
						Pending
					</Text>
					{isOffline && " · sends when you’re back online"}
					{!isOffline && isConnectionDelayed && " · waiting for a live connection"}
				</Text>
			</View>
		</View>
	);
}

export function RefusedMessage({
	message,
	canSend,
	onRetry,
	onEdit,
	onDelete,
}: RefusedMessageActions & { message: QueuedMessage }) {
	return (
		<View role="article" style={styles.message}>
			<MessageBubble appearance="refused" body={message.body} />
			<View accessible role="alert" aria-live="polite" style={styles.refusal}>
				<View style={styles.caption}>
					<Icon name="alert-circle" size={14} color="danger" />
					<Text variant="tag" color="danger">
						Not sent
					</Text>
				</View>
				<Text variant="tag" weight="regular" color="danger" align="right">
					{message.refusalReason}
				</Text>
			</View>
			<View style={styles.actions}>
				<Button
					size="small"
					appearance={canSend ? "ghost" : "outline"}
					icon="trash-outline"
					label="Delete"
					onPress={() => onDelete(message)}
				/>
				{canSend && (
					<>
						<Button
							size="small"
							appearance="ghost"
							icon="create-outline"
							label="Edit"
							onPress={() => onEdit(message)}
						/>
						<Button size="small" appearance="outline" icon="refresh" label="Retry" onPress={() => onRetry(message)} />
					</>
				)}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	message: { gap: SPACING.xs, paddingBottom: SPACING.md },
	caption: { flexDirection: "row", alignItems: "center", justifyContent: "flex-end", gap: SPACING.xs },
	captionText: { flexShrink: 1 },
	refusal: { maxWidth: "80%", alignSelf: "flex-end", gap: 2 },
	actions: {
		flexDirection: "row",
		flexWrap: "wrap",
		justifyContent: "flex-end",
		gap: SPACING.xs,
		paddingVertical: SPACING.xs,
	},
});
