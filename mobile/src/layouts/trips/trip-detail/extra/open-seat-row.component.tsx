import { checkSeatOffer } from "@crewlark/domain/assignments/assignment-actions";
import { formatSeat } from "@crewlark/domain/trips/crew-fill";
import { CREW_TYPE_LABELS, type CrewType } from "@crewlark/domain/users/user.schema";
import { View } from "react-native";
import { useHasLargeText } from "../../../../components/font-scale.hooks";
import { Icon } from "../../../../components/icon.component";
import { Text } from "../../../../components/text.component";
import { createThemedStyles } from "../../../../components/theme.hooks";
import { Touchable } from "../../../../components/touchable.component";
import { canCoverRemainingLegs } from "../../../../model/crew-roster.model";
import { RADIUS, SPACING } from "../../../../model/metrics.model";
import { useClock } from "../../../../store/clock.hooks";
import { useIsOffline } from "../../../../store/session/session.hooks";
import type { TripDetailProps } from "./trip-detail-handlers";

interface OpenSeatRowProps extends TripDetailProps {
	crewType: CrewType;
	isReadOnly: boolean;
}

export function OpenSeatRow(props: OpenSeatRowProps) {
	const styles = useStyles();
	const { now } = useClock();
	const isOffline = useIsOffline();
	const hasLargeText = useHasLargeText();
	const action = findSeatAction(props, now);
	const actionLabel = action && !isOffline && (
		<Text variant="secondary" weight="bold" color="primary">
			{action.label}
		</Text>
	);
	const seat = (
		<>
			<View style={[styles.circle, styles.emptyAvatar]}>
				<Icon name="person-outline" size={18} color="textMuted" />
			</View>
			<View style={styles.labels}>
				<Text weight="semibold" color="textMuted">
					{CREW_TYPE_LABELS[props.crewType]}
				</Text>
				<Text variant="secondary" color="textMuted">
					{action && isOffline ? "Open seat · reconnect to fill it" : "Open seat"}
				</Text>
				{hasLargeText && actionLabel}
			</View>
		</>
	);
	if (!action) return <View style={styles.row}>{seat}</View>;

	return (
		<Touchable
			aria-label={`${action.label} ${formatSeat(props.crewType)}`}
			disabled={isOffline}
			onPress={action.onPress}
			style={styles.row}
		>
			{seat}
			{!hasLargeText && actionLabel}
			<View style={[styles.circle, isOffline ? styles.disabledAction : styles.action]}>
				<Icon name="add" size={22} color={isOffline ? "textMuted" : "onPrimary"} />
			</View>
		</Touchable>
	);
}

function findSeatAction({ trip, crewType, isReadOnly, handlers }: OpenSeatRowProps, now: Date) {
	if (isReadOnly) return null;
	if (!checkSeatOffer(trip, crewType, now)) {
		return { label: "Assign", onPress: () => handlers.openSheet({ kind: "assign", crewType }) };
	}
	return canCoverRemainingLegs(trip, now) ? { label: "Cover", onPress: () => handlers.openEditor("cover") } : null;
}

const useStyles = createThemedStyles((colors) => ({
	row: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.md,
		padding: SPACING.md,
		paddingLeft: SPACING.lg,
	},
	circle: { width: 40, height: 40, borderRadius: RADIUS.pill, alignItems: "center", justifyContent: "center" },
	emptyAvatar: { borderWidth: 1, borderStyle: "dashed", borderColor: colors.outline },
	labels: { flex: 1 },
	action: { backgroundColor: colors.primary },
	disabledAction: { backgroundColor: colors.surfaceAlt },
}));
