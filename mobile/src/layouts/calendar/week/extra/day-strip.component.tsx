import { formatDate } from "@crewlark/domain/time/time-format";
import { View } from "react-native";
import { DayNumber } from "../../../../components/calendar/day-number.component";
import { Text } from "../../../../components/text.component";
import { createThemedStyles } from "../../../../components/theme.hooks";
import { Touchable } from "../../../../components/touchable.component";
import { containsDate, getWeekSpan, listWeekDates } from "../../../../model/calendar-dates.model";
import { type GridMetrics, MAX_GRID_FONT_SCALE } from "../../../../model/calendar-metrics.model";
import { describeDay } from "../../../../model/calendar-trips.model";
import type { CalendarLayoutProps } from "../../calendar-layout-props";

interface DayStripProps extends Pick<CalendarLayoutProps, "trips" | "selectedDate" | "onSelectDate"> {
	metrics: GridMetrics;
}

/** The seven days of the selected week, aligned with the timeline's columns. */
export function DayStrip({ trips, selectedDate, metrics, onSelectDate }: DayStripProps) {
	const styles = useStyles();
	return (
		<View style={styles.strip}>
			{listWeekDates(getWeekSpan(selectedDate)).map((date) => (
				<Touchable
					key={date}
					aria-label={describeDay(date, trips?.filter((trip) => containsDate(trip, date)).length)}
					accessibilityState={{ selected: date === selectedDate }}
					onPress={() => onSelectDate(date)}
					style={[styles.day, { width: metrics.columnWidth }, date === selectedDate && styles.selected]}
				>
					<Text variant="tag" weight="semibold" color="textMuted" maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}>
						{formatDate(date, "ddd")}
					</Text>
					<DayNumber date={date} size={metrics.dayNumberSize} />
				</Touchable>
			))}
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	strip: {
		flexDirection: "row",
		justifyContent: "flex-end",
		backgroundColor: colors.surface,
		borderBottomWidth: 1,
		borderBottomColor: colors.divider,
	},
	day: { alignItems: "center", gap: 2, paddingVertical: 6 },
	selected: { backgroundColor: colors.primarySoft },
}));
