import { formatDateRange } from "@crewlark/domain/time/time-format";
import type { TripSummary } from "@crewlark/domain/trips/trip.schema";
import { StyleSheet, View } from "react-native";
import { ChangeTint } from "../../../../components/change-tint.component";
import { Tag } from "../../../../components/tag.component";
import { Text } from "../../../../components/text.component";
import { Touchable } from "../../../../components/touchable.component";
import { RouteText } from "../../../../components/trips/route-text.component";
import { AssignmentStateBadge } from "../../../../components/trips/status-badge.component";
import { SPACING } from "../../../../model/metrics.model";
import { useClock } from "../../../../store/clock.hooks";

/** A trip with the state of one user's assignment on it. */
export function UserTripRow({ trip, onPress }: { trip: TripSummary; onPress: () => void }) {
	const dates = formatDateRange(trip.startDate, trip.endDate, { currentDate: useClock().today });
	return (
		<Touchable onPress={() => onPress()} style={styles.row}>
			<View style={styles.line}>
				<RouteText route={trip.route} variant="body" />
				{trip.assignmentState !== null && <AssignmentStateBadge state={trip.assignmentState} />}
			</View>
			<View style={styles.details}>
				<Tag label={trip.code} />
				<Text variant="secondary" color="textMuted">
					{trip.status === "in_progress" ? `${dates} · In progress` : dates}
				</Text>
			</View>
			<ChangeTint entityId={trip.id} />
		</Touchable>
	);
}

const styles = StyleSheet.create({
	row: { gap: SPACING.xs + 2, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
	line: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "space-between",
		gap: SPACING.xs,
	},
	details: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACING.sm },
});
