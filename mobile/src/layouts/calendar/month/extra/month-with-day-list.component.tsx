import type { TripSummary } from "@crewlark/domain/trips/trip.schema";
import { useRef, useState } from "react";
import { type FlatList, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { CalendarLegend } from "../../../../components/calendar/calendar-legend.component";
import { SectionHeader } from "../../../../components/section-header.component";
import { createThemedStyles } from "../../../../components/theme.hooks";
import { containsDate, formatDayTitle } from "../../../../model/calendar-dates.model";
import { MAX_CONTENT_WIDTH, SPACING } from "../../../../model/metrics.model";
import type { CalendarLayoutProps } from "../../calendar-layout-props";
import { DayLayout } from "../../day";
import { MonthGrid } from "./month-grid.component";
import { WeekdayHeader } from "./weekday-header.component";

/** The height of the day's heading and of its first card. */
const DAY_PREVIEW_HEIGHT = 190;

export function MonthWithDayList(props: CalendarLayoutProps) {
	const { trips, selectedDate, onSelectDate } = props;
	const styles = useStyles();
	const isMotionReduced = useReducedMotion();
	const listRef = useRef<FlatList<TripSummary>>(null);
	const [viewportHeight, setViewportHeight] = useState(0);
	const [monthHeight, setMonthHeight] = useState(0);
	const tripCount = trips?.filter((trip) => containsDate(trip, selectedDate)).length;

	function showDay(date: string): void {
		onSelectDate(date);
		const offset = monthHeight + DAY_PREVIEW_HEIGHT - viewportHeight;
		if (offset > 0) listRef.current?.scrollToOffset({ offset, animated: !isMotionReduced });
	}

	const header = (
		<>
			<View style={styles.month} onLayout={(event) => setMonthHeight(event.nativeEvent.layout.height)}>
				<MonthGrid {...props} minHeight={0} onSelectDate={showDay} />
				<CalendarLegend />
			</View>
			<View style={styles.dayHeading}>
				<SectionHeader title={formatDayTitle(selectedDate)} count={tripCount || undefined} />
			</View>
		</>
	);

	return (
		<>
			<WeekdayHeader selectedDate={selectedDate} />
			<View style={styles.viewport} onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}>
				<DayLayout {...props} header={header} minContentHeight={monthHeight + DAY_PREVIEW_HEIGHT} listRef={listRef} />
			</View>
		</>
	);
}

const useStyles = createThemedStyles((colors) => ({
	viewport: { flex: 1 },
	month: { backgroundColor: colors.surface, borderBottomWidth: 1, borderBottomColor: colors.divider },
	dayHeading: {
		width: "100%",
		maxWidth: MAX_CONTENT_WIDTH,
		alignSelf: "center",
		paddingHorizontal: SPACING.lg,
		paddingTop: SPACING.md,
	},
}));
