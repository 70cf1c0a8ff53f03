import { describeAttentionReason } from "@crewlark/domain/trips/trip-attention";
import type { TripSummary } from "@crewlark/domain/trips/trip.schema";
import { Icon } from "../../../../components/icon.component";
import { Text } from "../../../../components/text.component";
import { createThemedStyles } from "../../../../components/theme.hooks";
import { Touchable } from "../../../../components/touchable.component";
import { WrappingRow } from "../../../../components/wrapping-row.component";
import { SPACING } from "../../../../model/metrics.model";
import { findAttentionSheet, type TripSheetState } from "../../../../model/trip-sheet.model";
import { useClock } from "../../../../store/clock.hooks";

interface AttentionFooterProps {
	trip: TripSummary;
	isReadOnly: boolean;
	onPress: (sheet: TripSheetState | undefined) => void;
}

/** States the most severe reason why `trip` needs attention, and leads to its fix. */
export function AttentionFooter({ trip, isReadOnly, onPress }: AttentionFooterProps) {
	const styles = useStyles();
	const { now } = useClock();
	const [reason, ...otherReasons] = trip.attention;
	if (!reason) return null;
	const sheet = isReadOnly ? undefined : findAttentionSheet(trip, now);

	return (
		<Touchable onPress={() => onPress(sheet)} style={styles.footer}>
			<Icon name="alert-circle" size={16} color="warning" />
			<WrappingRow
				style={styles.reason}
				trailing={
					otherReasons.length > 0 && (
						<Text variant="secondary" color="textMuted">
							{`+${otherReasons.length} more`}
						</Text>
					)
				}
			>
				<Text variant="secondary" weight="semibold" color="warning">
					{describeAttentionReason(reason, trip.status)}
				</Text>
			</WrappingRow>
			<Icon name="chevron-forward" size={16} />
		</Touchable>
	);
}

const useStyles = createThemedStyles((colors) => ({
	footer: {
		minHeight: 44,
		flexDirection: "row",
		alignItems: "center",
		gap: 6,
		paddingLeft: SPACING.lg,
		paddingRight: SPACING.md,
		paddingVertical: SPACING.sm,
		borderTopWidth: 1,
		borderTopColor: colors.divider,
	},
	reason: { flex: 1 },
}));
