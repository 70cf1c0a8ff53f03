import { useMemo } from "react";
import { useWindowDimensions, View } from "react-native";
import { Calendar } from "react-native-calendars";
import { TripBar } from "../../../../components/calendar/trip-bar.component";
import { ChangeTint } from "../../../../components/change-tint.component";
import { createThemedStyles } from "../../../../components/theme.hooks";
import { Touchable } from "../../../../components/touchable.component";
import { FIRST_WEEKDAY, getMonthStart, listMonthWeeks } from "../../../../model/calendar-dates.model";
import { computeGridMetrics, type GridMetrics } from "../../../../model/calendar-metrics.model";
import { layOutMonth } from "../../../../model/calendar-month.model";
import { describeBar } from "../../../../model/calendar-trips.model";
import { getDisplayStatus } from "../../../../model/display-status.model";
import { RADIUS } from "../../../../model/metrics.model";
import { useClock } from "../../../../store/clock.hooks";
import type { CalendarLayoutProps } from "../../calendar-layout-props";
import { DayCell, DayCellContext } from "./day-cell.component";

const CALENDAR_THEME = { calendarBackground: "transparent", weekVerticalMargin: 0 };

const EmptyHeader = () => null;

/** The days of a month with the bars above them. A bar inside a day would leave its bounds and lose presses there. */
export function MonthGrid({
	trips,
	width,
	minHeight,
	selectedDate,
	selectedTripId,
	onSelectDate,
	onOpenTrip,
}: CalendarLayoutProps & { minHeight: number }) {
	const styles = useStyles();
	const { now } = useClock();
	const { fontScale } = useWindowDimensions();
	const monthStart = getMonthStart(selectedDate);
	const metrics = useMemo(() => computeGridMetrics(width, fontScale), [width, fontScale]);
	const { daysByDate, bars } = useMemo(
		() => layOutMonth(trips ?? [], monthStart, metrics, minHeight),
		[trips, monthStart, metrics, minHeight],
	);

	return (
		<View role="group" aria-label="Month" style={styles.grid}>
			<DayCellContext value={{ daysByDate, metrics, selectedDate, isLoading: !trips, onSelectDate }}>
				<Calendar
					key={monthStart}
					initialDate={monthStart}
					firstDay={FIRST_WEEKDAY}
					dayComponent={DayCell}
					customHeader={EmptyHeader}
					theme={CALENDAR_THEME}
					style={styles.calendar}
				/>
			</DayCellContext>
			{bars.map(({ key, segment, ...position }) => {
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
			})}
			{!trips && <SkeletonBars monthStart={monthStart} metrics={metrics} />}
		</View>
	);
}

function SkeletonBars({ monthStart, metrics }: { monthStart: string; metrics: GridMetrics }) {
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
	grid: { overflow: "hidden" },
	calendar: { paddingLeft: 0, paddingRight: 0 },
	bar: { position: "absolute" },
	skeleton: { position: "absolute", width: "100%", height: "100%", pointerEvents: "none" },
	skeletonWeek: { flex: 1 },
	skeletonBar: { borderRadius: RADIUS.tag, backgroundColor: colors.divider },
}));
