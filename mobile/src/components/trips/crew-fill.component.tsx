import { formatFill, getFillTotals } from "@crewlark/domain/trips/crew-fill";
import type { Requirement } from "@crewlark/domain/trips/trip.schema";
import { View } from "react-native";
import { RADIUS, SPACING } from "../../model/metrics.model";
import { Text } from "../text.component";
import { createThemedStyles } from "../theme.hooks";

const MAX_DOT_COUNT = 6;

/** "2/3 accepted", with one dot per seat for a small crew. */
export function CrewFill({ requirements }: { requirements: Requirement[] }) {
	const styles = useStyles();
	const { acceptedCount, seatCount } = getFillTotals(requirements);
	if (seatCount === 0)
		return (
			<Text variant="secondary" color="textMuted">
				No seats yet
			</Text>
		);
	return (
		<View style={styles.fill}>
			{seatCount <= MAX_DOT_COUNT &&
				Array.from({ length: seatCount }, (_, index) => (
					<View key={index} style={[styles.dot, index < acceptedCount && styles.acceptedDot]} />
				))}
			<Text variant="secondary" weight="semibold" style={styles.label}>
				{formatFill(requirements)}
			</Text>
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	fill: { flexDirection: "row", alignItems: "center", gap: 3 },
	dot: { width: 10, height: 10, borderRadius: RADIUS.pill, borderWidth: 1, borderColor: colors.outline },
	acceptedDot: { backgroundColor: colors.success, borderColor: colors.success },
	label: { marginLeft: SPACING.xs },
}));
