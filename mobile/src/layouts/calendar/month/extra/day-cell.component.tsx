import type { DateData } from "react-native-calendars";
import { DayNumber } from "../../../../components/calendar/day-number.component";
import { Text } from "../../../../components/text.component";
import { createThemedStyles } from "../../../../components/theme.hooks";
import { Touchable } from "../../../../components/touchable.component";
import { getMonthStart } from "../../../../model/calendar-dates.model";
import { GRID_LINE_WIDTH, type GridMetrics } from "../../../../model/calendar-metrics.model";
import type { MonthDay } from "../../../../model/calendar-month.model";
import { describeDay } from "../../../../model/calendar-trips.model";
import { createRequiredContext } from "../../../../store/required-context";

interface DayCellContextValue {
	daysByDate: ReadonlyMap<string, MonthDay>;
	metrics: GridMetrics;
	selectedDate: string;
	isLoading: boolean;
	onSelectDate: (date: string) => void;
}

/** `Calendar` memoises its days and passes them no custom props, so their data arrives through a context. */
export const [DayCellContext, useDayCellContext] = createRequiredContext<DayCellContextValue>("DayCellContext");

/** The `dayComponent` of the month grid: the day's number, and "+n" for its trips that have no bar. */
export function DayCell({ date: dateData }: { date?: DateData }) {
	const styles = useStyles();
	const { daysByDate, metrics, selectedDate, isLoading, onSelectDate } = useDayCellContext();
	const day = dateData && daysByDate.get(dateData.dateString);
	if (!day) return null;

	const { date, height, tripCount, hiddenCount } = day;
	const isOutsideMonth = getMonthStart(date) !== getMonthStart(selectedDate);
	return (
		<Touchable
			aria-label={describeDay(date, isLoading ? undefined : tripCount)}
			accessibilityState={{ selected: date === selectedDate }}
			onPress={() => onSelectDate(date)}
			style={[
				styles.cell,
				{ height, paddingHorizontal: metrics.barGap, paddingTop: metrics.barGap + 1 },
				isOutsideMonth && styles.outsideMonth,
				date === selectedDate && styles.selected,
			]}
		>
			<DayNumber date={date} size={metrics.dayNumberSize} muted={isOutsideMonth} />
			{hiddenCount > 0 && (
				<Text
					variant="tag"
					color="primary"
					allowFontScaling={false}
					style={{ fontSize: metrics.fontSize, lineHeight: metrics.dayNumberSize, paddingRight: metrics.barGap }}
				>
					{`+${hiddenCount}`}
				</Text>
			)}
		</Touchable>
	);
}

const useStyles = createThemedStyles((colors) => ({
	cell: {
		alignSelf: "stretch",
		flexDirection: "row",
		alignItems: "flex-start",
		justifyContent: "space-between",
		borderRightWidth: GRID_LINE_WIDTH,
		borderBottomWidth: GRID_LINE_WIDTH,
		borderColor: colors.divider,
	},
	outsideMonth: { backgroundColor: colors.canvas },
	selected: { backgroundColor: colors.primarySoft },
}));
