import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { Calendar } from "react-native-calendars";
import { useFontScale } from "../../../../components/font-scale.hooks";
import { FIRST_WEEKDAY, getMonthStart } from "../../../../model/calendar-dates.model";
import { computeGridMetrics } from "../../../../model/calendar-metrics.model";
import { layOutMonth } from "../../../../model/calendar-month.model";
import type { CalendarLayoutProps } from "../../calendar-layout-props";
import { DayCell, DayCellContext } from "./day-cell.component";
import { MonthBars, SkeletonBars } from "./month-bars.component";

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
	const fontScale = useFontScale();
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
			<MonthBars bars={bars} metrics={metrics} selectedTripId={selectedTripId} onOpenTrip={onOpenTrip} />
			{!trips && <SkeletonBars monthStart={monthStart} metrics={metrics} />}
		</View>
	);
}

const styles = StyleSheet.create({ grid: { overflow: "hidden" }, calendar: { paddingLeft: 0, paddingRight: 0 } });
