import { memo } from "react";
import { View } from "react-native";
import { TripBar } from "../../../../components/calendar/trip-bar.component";
import { ChangeTint } from "../../../../components/change-tint.component";
import { createThemedStyles } from "../../../../components/theme.hooks";
import { Touchable } from "../../../../components/touchable.component";
import { listMonthWeeks } from "../../../../model/calendar-dates.model";
import type { GridMetrics } from "../../../../model/calendar-metrics.model";
import type { MonthBar } from "../../../../model/calendar-month.model";
import { describeBar } from "../../../../model/calendar-trips.model";
import { getDisplayStatus } from "../../../../model/display-status.model";
import { RADIUS } from "../../../../model/metrics.model";
import { useClock } from "../../../../store/clock.hooks";
import type { CalendarLayoutProps } from "../../calendar-layout-props";

interface MonthBarsProps extends Pick<CalendarLayoutProps, "selectedTripId" | "onOpenTrip"> {
	bars: MonthBar[];
	metrics: GridMetrics;
}

/** Memoised, so that selecting a day renders no bar again. */
export const MonthBars = memo(function MonthBars({ bars, metrics, selectedTripId, onOpenTrip }: MonthBarsProps) {
	const styles = useStyles();
	const { now } = useClock();

	return bars.map(({ key, segment, ...position }) => {
		const { trip } = segment;
		const status = getDisplayStatus(trip, now);
		return (
			<Touchable
				key={key}
				testID="trip-bar"
				aria-label={describeBar(trip, status)}
				onPress={() => onOpenTrip(trip.id)}
				style={[styles.bar, position]}
			>
				<TripBar segment={segment} status={status} metrics={metrics} selected={trip.id === selectedTripId} />
				<ChangeTint entityId={trip.id} />
			</Touchable>
		);
	});
});

export function SkeletonBars({ monthStart, metrics }: { monthStart: string; metrics: GridMetrics }) {
	const styles = useStyles();
	const { columnWidth, dayHeaderHeight, barHeight, barGap } = metrics;
	const barSize = { top: dayHeaderHeight, width: 3 * columnWidth - 2 * barGap, height: barHeight };

	return (
		<View accessible role="progressbar" aria-label="Loading" style={styles.skeleton}>
			{listMonthWeeks(monthStart).map(({ startDate }, index) => (
				<View key={startDate} style={styles.skeletonWeek}>
					<View style={[styles.skeletonBar, barSize, { left: (index % 2 === 0 ? 1 : 3) * columnWidth + barGap }]} />
				</View>
			))}
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	bar: { position: "absolute" },
	skeleton: { position: "absolute", width: "100%", height: "100%", pointerEvents: "none" },
	skeletonWeek: { flex: 1 },
	skeletonBar: { borderRadius: RADIUS.tag, backgroundColor: colors.divider },
}));
