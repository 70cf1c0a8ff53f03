import { useState } from "react";
import { type LayoutChangeEvent, StyleSheet, useWindowDimensions, View } from "react-native";
import { Banner } from "../../components/banner.component";
import { SwipePager } from "../../components/calendar/swipe-pager.component";
import { Screen } from "../../components/screen/screen.component";
import { QueryView } from "../../components/states/query-view.component";
import type { CalendarLayoutProps } from "../../layouts/calendar/calendar-layout-props";
import { CalendarControls } from "../../layouts/calendar/controls";
import { MonthLayout } from "../../layouts/calendar/month";
import { WeekLayout } from "../../layouts/calendar/week";
import {
	type CalendarView,
	formatPageTitle,
	getAdjacentPageDate,
	type PageDirection,
} from "../../model/calendar-dates.model";
import { isWidePane } from "../../model/calendar-metrics.model";
import { MAX_BAR_FONT_SCALE } from "../../model/metrics.model";
import type { CalendarQuery } from "../../store/calendar/calendar-trips.hooks";
import { useClock } from "../../store/clock.hooks";

interface CalendarPaneProps extends Omit<CalendarLayoutProps, "trips" | "width"> {
	query: CalendarQuery;
	/** Selects `date` without opening its list. */
	onGoToDate: (date: string) => void;
}

export function CalendarPane({ query, onGoToDate, ...layoutProps }: CalendarPaneProps) {
	const { selectedDate, onCreateTrip } = layoutProps;
	const { today } = useClock();
	const { width: windowWidth, fontScale } = useWindowDimensions();
	const [width, setWidth] = useState(windowWidth);
	const [view, setView] = useState<CalendarView>("month");

	const Layout = view === "month" ? MonthLayout : WeekLayout;
	const turnPage = (direction: PageDirection) => onGoToDate(getAdjacentPageDate(view, selectedDate, direction, today));
	// The layouts draw the days while the trips load, so QueryView receives null instead of showing its own skeleton.
	const isLoading = query.data === undefined && !query.error;

	function measureWidth({ nativeEvent: { layout } }: LayoutChangeEvent): void {
		// A hidden screen has a width of 0.
		if (layout.width > 0) setWidth(layout.width);
	}

	return (
		<Screen
			header={
				<CalendarControls
					title={formatPageTitle(view, selectedDate, today)}
					view={view}
					isWide={isWidePane(width, Math.min(fontScale, MAX_BAR_FONT_SCALE))}
					onChangeView={setView}
					onPage={turnPage}
					onSelectToday={() => onGoToDate(today)}
					onCreateTrip={onCreateTrip}
				/>
			}
		>
			<View style={styles.body} onLayout={measureWidth}>
				{query.isPartial && <Banner flush message="Only saved upcoming trips show until you reconnect." />}
				<SwipePager onPage={turnPage}>
					<QueryView query={{ ...query, data: isLoading ? null : query.data }}>
						{(trips) => <Layout trips={trips} width={width} {...layoutProps} />}
					</QueryView>
				</SwipePager>
			</View>
		</Screen>
	);
}

const styles = StyleSheet.create({ body: { flex: 1 } });
