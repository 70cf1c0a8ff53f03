import { useState } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CalendarLegend } from "../../../../components/calendar/calendar-legend.component";
import { usePullToRefresh } from "../../../../components/screen/pull-to-refresh.hooks";
import { createThemedStyles } from "../../../../components/theme.hooks";
import type { CalendarLayoutProps } from "../../calendar-layout-props";
import { MonthGrid } from "./month-grid.component";
import { WeekdayHeader } from "./weekday-header.component";

export function FullHeightMonth(props: CalendarLayoutProps) {
	const styles = useStyles();
	const [viewportHeight, setViewportHeight] = useState(0);

	return (
		<View style={[styles.month, { paddingBottom: useSafeAreaInsets().bottom }]}>
			<WeekdayHeader selectedDate={props.selectedDate} />
			<View style={styles.viewport} onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}>
				<ScrollView refreshControl={usePullToRefresh(props.onRefresh)}>
					<MonthGrid {...props} minHeight={viewportHeight} />
				</ScrollView>
			</View>
			<CalendarLegend />
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	month: { flex: 1, backgroundColor: colors.surface },
	viewport: { flex: 1 },
}));
