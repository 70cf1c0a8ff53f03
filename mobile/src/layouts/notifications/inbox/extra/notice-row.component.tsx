import type { Notice } from "@crewlark/domain/notifications/notice.schema";
import { formatTime } from "@crewlark/domain/time/time-format";
import { View } from "react-native";
import { Text } from "../../../../components/text.component";
import { createThemedStyles } from "../../../../components/theme.hooks";
import { Touchable } from "../../../../components/touchable.component";
import { RADIUS, SPACING } from "../../../../model/metrics.model";
import { preventBreaksInFacts } from "../../../../model/notice.model";
import { useClock } from "../../../../store/clock.hooks";
import { DeliveryText } from "../../delivery-status/extra/delivery-text.component";
import { NoticeKindIcon } from "../../notice-kind";

export function NoticeRow({ notice, selected, onPress }: { notice: Notice; selected: boolean; onPress: () => void }) {
	const styles = useStyles();
	const { timeZone } = useClock();
	const isUnread = notice.openedAt === null;
	return (
		<Touchable onPress={() => onPress()} style={[styles.row, selected && styles.selected]}>
			<View>
				<NoticeKindIcon kind={notice.kind} />
				{isUnread && <View role="img" aria-label="Unread" style={styles.unreadDot} />}
			</View>
			<View style={styles.body}>
				<View style={styles.titleLine}>
					<Text weight={isUnread ? "bold" : "regular"} numberOfLines={3} style={styles.title}>
						{notice.title}
					</Text>
					<Text variant="secondary" weight={isUnread ? "bold" : "regular"} color={isUnread ? "primary" : "textMuted"}>
						{formatTime(notice.createdAt, timeZone)}
					</Text>
				</View>
				<Text variant="secondary" color={isUnread ? "text" : "textMuted"} numberOfLines={3}>
					{notice.trip ? preventBreaksInFacts(notice.body) : notice.body}
				</Text>
				<DeliveryText delivery={notice.delivery} />
			</View>
		</Touchable>
	);
}

const useStyles = createThemedStyles((colors) => ({
	row: {
		flexDirection: "row",
		alignItems: "flex-start",
		gap: SPACING.md,
		paddingHorizontal: SPACING.lg,
		paddingVertical: SPACING.md,
	},
	selected: { backgroundColor: colors.primarySoft },
	unreadDot: {
		position: "absolute",
		top: -2,
		right: -2,
		width: 14,
		height: 14,
		borderRadius: RADIUS.pill,
		borderWidth: 2,
		borderColor: colors.surface,
		backgroundColor: colors.primary,
	},
	body: { flex: 1, gap: 2 },
	titleLine: { flexDirection: "row", alignItems: "baseline", gap: SPACING.sm },
	title: { flex: 1 },
}));
