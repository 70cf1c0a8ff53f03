import type { TripSummary } from "@crewlark/domain/trips/trip.schema";
import { StyleSheet, View } from "react-native";
import { TripBar } from "../../../../components/calendar/trip-bar.component";
import { ChangeTint } from "../../../../components/change-tint.component";
import { Text } from "../../../../components/text.component";
import { createThemedStyles } from "../../../../components/theme.hooks";
import { Touchable } from "../../../../components/touchable.component";
import { CrewFill } from "../../../../components/trips/crew-fill.component";
import { RouteText } from "../../../../components/trips/route-text.component";
import { DAYS_PER_WEEK, getWeekSpan, listWeekDates } from "../../../../model/calendar-dates.model";
import { clipToWeek } from "../../../../model/calendar-lanes.model";
import { computeBarFrame, GRID_LINE_WIDTH, type GridMetrics } from "../../../../model/calendar-metrics.model";
import { describeWeekRow, formatAircraft, formatTripTimes } from "../../../../model/calendar-trips.model";
import { getDisplayStatus } from "../../../../model/display-status.model";
import { SPACING } from "../../../../model/metrics.model";
import { useClock } from "../../../../store/clock.hooks";

interface WeekTripRowProps {
	trip: TripSummary;
	selectedDate: string;
	metrics: GridMetrics;
	/** Shows the details beside the timeline instead of below it. */
	isWide: boolean;
	selected: boolean;
	onPress: () => void;
}

export function WeekTripRow({ trip, selectedDate, metrics, isWide, selected, onPress }: WeekTripRowProps) {
	const styles = useStyles();
	const status = getDisplayStatus(trip, useClock().now);
	const week = getWeekSpan(selectedDate);
	const segment = clipToWeek(trip, week);
	const { left, width } = computeBarFrame(segment, metrics);

	return (
		<Touchable
			aria-label={describeWeekRow(trip, status)}
			onPress={onPress}
			style={[styles.row, isWide && styles.wideRow]}
		>
			<View style={[styles.timeline, { width: DAYS_PER_WEEK * metrics.columnWidth }]}>
				<View style={[StyleSheet.absoluteFill, styles.columns]}>
					{listWeekDates(week).map((date) => (
						<View key={date} style={[styles.column, date === selectedDate && styles.selectedColumn]} />
					))}
				</View>
				<View style={{ left, width }}>
					<TripBar segment={segment} status={status} metrics={metrics} selected={selected} />
				</View>
			</View>
			<View style={[styles.details, isWide && styles.wideDetails]}>
				<View style={styles.line}>
					<View style={styles.lineItem}>
						<RouteText route={trip.route} variant="body" />
					</View>
					<Text variant="tag" weight="semibold" color="textMuted">
						{trip.code}
					</Text>
				</View>
				<Text variant="secondary">{formatTripTimes(trip)}</Text>
				<View style={styles.line}>
					<Text variant="secondary" color="textMuted" style={styles.lineItem}>
						{formatAircraft(trip)}
					</Text>
					{trip.status !== "cancelled" && <CrewFill requirements={trip.requirements} />}
				</View>
			</View>
			<ChangeTint entityId={trip.id} />
		</Touchable>
	);
}

const useStyles = createThemedStyles((colors) => ({
	row: { backgroundColor: colors.surface, borderBottomWidth: 1, borderBottomColor: colors.divider, overflow: "hidden" },
	wideRow: { flexDirection: "row-reverse" },
	timeline: { justifyContent: "center", paddingVertical: 6, backgroundColor: colors.canvas },
	columns: { flexDirection: "row" },
	column: { flex: 1, borderRightWidth: GRID_LINE_WIDTH, borderRightColor: colors.divider },
	selectedColumn: { backgroundColor: colors.primarySoft },
	details: { gap: 2, paddingHorizontal: SPACING.lg, paddingTop: 6, paddingBottom: SPACING.lg },
	wideDetails: {
		flex: 1,
		paddingTop: SPACING.md,
		paddingBottom: SPACING.md,
		borderRightWidth: GRID_LINE_WIDTH,
		borderRightColor: colors.divider,
	},
	line: {
		alignItems: "center",
		flexDirection: "row",
		flexWrap: "wrap",
		justifyContent: "space-between",
		columnGap: SPACING.sm,
		rowGap: 2,
	},
	lineItem: { maxWidth: "100%" },
}));
