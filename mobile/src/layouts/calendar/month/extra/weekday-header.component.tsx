import { formatDate } from "@crewlark/domain/time/time-format";
import { View } from "react-native";
import { Text } from "../../../../components/text.component";
import { createThemedStyles } from "../../../../components/theme.hooks";
import { getMonthStart, getWeekSpan, listWeekDates } from "../../../../model/calendar-dates.model";
import { MAX_GRID_FONT_SCALE } from "../../../../model/calendar-metrics.model";
import { SPACING } from "../../../../model/metrics.model";
import { useClock } from "../../../../store/clock.hooks";

/** Hidden from screen readers, because each day's label names its weekday. */
export function WeekdayHeader({ selectedDate }: { selectedDate: string }) {
	const styles = useStyles();
	const { today } = useClock();
	const isCurrentMonth = getMonthStart(selectedDate) === getMonthStart(today);

	return (
		<View aria-hidden style={styles.header}>
			{listWeekDates(getWeekSpan(today)).map((date) => {
				const isToday = isCurrentMonth && date === today;
				return (
					<Text
						key={date}
						variant="tag"
						weight={isToday ? "bold" : "semibold"}
						color={isToday ? "primary" : "textMuted"}
						maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
						style={styles.weekday}
					>
						{formatDate(date, "ddd")}
					</Text>
				);
			})}
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	header: {
		flexDirection: "row",
		paddingVertical: 6,
		backgroundColor: colors.surface,
		borderBottomWidth: 1,
		borderBottomColor: colors.divider,
	},
	weekday: { flex: 1, paddingLeft: SPACING.sm },
}));
