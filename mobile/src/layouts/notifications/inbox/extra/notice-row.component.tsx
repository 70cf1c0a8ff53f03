import type { Notice } from "@crewlark/domain/notifications/notice.schema";
import { formatTime } from "@crewlark/domain/time/time-format";
import { memo } from "react";
import { View } from "react-native";
import { useFontScale } from "../../../../components/font-scale.hooks";
import { Text } from "../../../../components/text.component";
import { createThemedStyles } from "../../../../components/theme.hooks";
import { Touchable } from "../../../../components/touchable.component";
import { WrappingRow } from "../../../../components/wrapping-row.component";
import { RADIUS, SPACING } from "../../../../model/metrics.model";
import { preventBreaksInFacts } from "../../../../model/notice.model";
import { useClock } from "../../../../store/clock.hooks";
import { DeliveryText } from "../../delivery-status/extra/delivery-text.component";
import { NoticeKindIcon } from "../../notice-kind";

const MAX_LINE_COUNT = 4;

interface NoticeRowProps {
	notice: Notice;
	selected: boolean;
	onSelect: (notice: Notice) => void;
}

/** Memoised, so that a new page does not render every mounted row. */
export const NoticeRow = memo(function NoticeRow({ notice, selected, onSelect }: NoticeRowProps) {
	const styles = useStyles();
	const { timeZone } = useClock();
	const maxLineCount = Math.ceil(MAX_LINE_COUNT * useFontScale());
	const isUnread = notice.openedAt === null;
	return (
		<Touchable onPress={() => onSelect(notice)} style={[styles.row, selected && styles.selected]}>
			<View>
				<NoticeKindIcon kind={notice.kind} />
				{isUnread && <View role="img" aria-label="Unread" style={styles.unreadDot} />}
			</View>
			<View style={styles.body}>
				<WrappingRow
					style={styles.titleLine}
					trailing={
						<Text variant="secondary" weight={isUnread ? "bold" : "regular"} color={isUnread ? "primary" : "textMuted"}>
							{formatTime(notice.createdAt, timeZone)}
						</Text>
					}
				>
					<Text weight={isUnread ? "bold" : "regular"} numberOfLines={maxLineCount}>
						{notice.title}
					</Text>
				</WrappingRow>
				<Text variant="secondary" color={isUnread ? "text" : "textMuted"} numberOfLines={maxLineCount}>
					{notice.trip ? preventBreaksInFacts(notice.body) : notice.body}
				</Text>
				<DeliveryText delivery={notice.delivery} />
			</View>
		</Touchable>
	);
});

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
	titleLine: { alignItems: "baseline" },
}));
