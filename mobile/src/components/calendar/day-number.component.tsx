import { View } from "react-native";
import { MAX_GRID_FONT_SCALE } from "../../model/calendar-metrics.model";
import { RADIUS } from "../../model/metrics.model";
import { useClock } from "../../store/clock.hooks";
import { Text } from "../text.component";
import { createThemedStyles } from "../theme.hooks";

/** The day of the month of `date`, in a filled circle when it is today. */
export function DayNumber({ date, size, muted }: { date: string; size: number; muted?: boolean }) {
	const styles = useStyles();
	const isToday = useClock().today === date;
	const plainColor = muted ? "textMuted" : "text";

	return (
		<View style={[styles.circle, { width: size, height: size }, isToday && styles.today]}>
			<Text
				variant="secondary"
				weight={muted && !isToday ? "regular" : "semibold"}
				color={isToday ? "onPrimary" : plainColor}
				maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
			>
				{Number(date.slice(-2))}
			</Text>
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	circle: { borderRadius: RADIUS.pill, alignItems: "center", justifyContent: "center", overflow: "hidden" },
	today: { backgroundColor: colors.primary },
}));
