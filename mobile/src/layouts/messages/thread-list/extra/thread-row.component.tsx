import type { Thread } from "@crewlark/domain/messages/thread.schema";
import { CREW_TYPE_LABELS } from "@crewlark/domain/users/user.schema";
import { memo } from "react";
import { View } from "react-native";
import { Avatar } from "../../../../components/avatar.component";
import { CountBadge } from "../../../../components/count-badge.component";
import { Text } from "../../../../components/text.component";
import { createThemedStyles } from "../../../../components/theme.hooks";
import { Touchable } from "../../../../components/touchable.component";
import { WrappingRow } from "../../../../components/wrapping-row.component";
import { formatLastMessageTime } from "../../../../model/message-time.model";
import { SPACING } from "../../../../model/metrics.model";
import { getThreadPreview } from "../../../../model/thread-preview.model";
import { useClock } from "../../../../store/clock.hooks";
import { useDraftText } from "../../../../store/messages/message-draft.hooks";
import { useQueuedMessages } from "../../../../store/messages/message-queue.hooks";
import { useSession } from "../../../../store/session/session.hooks";

const LABEL_COLORS = { refused: "danger", pending: "warning", draft: "primary", stored: "textMuted" } as const;

interface ThreadRowProps {
	thread: Thread;
	isSelected: boolean;
	onSelect: (threadId: string) => void;
}

/** Memoised, so that a new page does not render every mounted row. */
export const ThreadRow = memo(function ThreadRow({ thread, isSelected, onSelect }: ThreadRowProps) {
	const styles = useStyles();
	const { timeZone, today } = useClock();
	const { contractorId, contractorName, crewType, canSend, lastMessageAt, unreadCount } = thread;
	const preview = getThreadPreview({
		thread,
		viewerId: useSession().user.id,
		draft: useDraftText(contractorId),
		queuedMessages: useQueuedMessages(),
	});
	const isUnread = unreadCount > 0;
	const roleLabel = canSend && crewType ? CREW_TYPE_LABELS[crewType] : "Inactive";
	const time = lastMessageAt && formatLastMessageTime(lastMessageAt, timeZone, today);
	const labelParts = [
		contractorName,
		roleLabel,
		isUnread && `${unreadCount} unread`,
		time,
		preview.label,
		preview.text,
	];

	return (
		<Touchable
			aria-label={labelParts.filter(Boolean).join(", ")}
			onPress={() => onSelect(thread.id)}
			style={[styles.row, isSelected && styles.selected]}
		>
			<Avatar name={contractorName} size={48} />
			<View style={styles.body}>
				<WrappingRow
					style={styles.titleLine}
					trailing={
						<Text variant="tag" weight={isUnread ? "bold" : "regular"} color={isUnread ? "primary" : "textMuted"}>
							{time}
						</Text>
					}
				>
					<Text weight={isUnread ? "bold" : "semibold"} numberOfLines={1} style={styles.name}>
						{contractorName}
						<Text variant="secondary" color="textMuted">{` · ${roleLabel}`}</Text>
					</Text>
				</WrappingRow>
				<View style={styles.previewLine}>
					<Text
						variant="secondary"
						weight={isUnread ? "semibold" : "regular"}
						color={isUnread ? "text" : "textMuted"}
						numberOfLines={2}
						style={styles.preview}
					>
						{preview.label !== null && (
							<Text
								variant="secondary"
								weight="semibold"
								color={LABEL_COLORS[preview.kind]}
							>{`${preview.label}: `}</Text>
						)}
						{preview.text}
					</Text>
					{isUnread && <CountBadge count={unreadCount} />}
				</View>
			</View>
		</Touchable>
	);
});

const useStyles = createThemedStyles((colors) => ({
	row: {
		minHeight: 84,
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.md,
		paddingHorizontal: SPACING.lg,
		paddingVertical: SPACING.md,
	},
	selected: { backgroundColor: colors.primarySoft },
	body: { flex: 1, gap: 2 },
	titleLine: { alignItems: "baseline" },
	name: { textAlign: "left" },
	previewLine: { flexDirection: "row", alignItems: "flex-start", gap: SPACING.md },
	preview: { flex: 1, textAlign: "left" },
}));
