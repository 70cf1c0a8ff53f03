import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { ScreenHeader } from "../../components/screen/screen-header.component";
import { Screen } from "../../components/screen/screen.component";
import { SplitView, useDetailSelection } from "../../components/screen/split-view.component";
import { useWindowLayout } from "../../components/theme.hooks";
import { DayLayout } from "../../layouts/calendar/day";
import { formatDayTitle, getMonthGridSpan } from "../../model/calendar-dates.model";
import { useCalendarTrips } from "../../store/calendar/calendar-trips.hooks";
import { useClock } from "../../store/clock.hooks";
import { useSession } from "../../store/session/session.hooks";
import { TripDetailPane } from "../trips/trip-detail-pane.component";
import { CalendarPane } from "./calendar-pane.component";

export function CalendarScene() {
	const navigation = useNavigation();
	const { role } = useSession().user;
	const { today } = useClock();
	const { hasTwoPanes } = useWindowLayout();
	// Null follows today, also past midnight.
	const [chosenDate, setChosenDate] = useState<string | null>(null);
	const [isDayPaneOpen, setIsDayPaneOpen] = useState(false);
	const pushTripDetail = useCallback((tripId: string) => navigation.navigate("TripDetail", { tripId }), [navigation]);
	const { selection: selectedTripId, openDetail, closeDetail } = useDetailSelection(pushTripDetail);

	const selectedDate = chosenDate ?? today;
	const query = useCalendarTrips(getMonthGridSpan(selectedDate), { isVisible: useIsFocused() });
	const createTrip = () => navigation.navigate("TripEditor", { mode: "create", date: selectedDate });
	const sharedProps = {
		selectedDate,
		onOpenTrip: openDetail,
		onCreateTrip: role === "admin" ? createTrip : undefined,
		onRefresh: query.refetch,
	};

	function goToDate(date: string): void {
		setChosenDate(date === today ? null : date);
	}

	function openDay(date: string): void {
		goToDate(date);
		closeDetail();
		setIsDayPaneOpen(true);
	}

	const dayPane =
		hasTwoPanes && isDayPaneOpen && (query.data || !query.error) ? (
			<Screen header={<ScreenHeader title={formatDayTitle(selectedDate)} onBack={() => setIsDayPaneOpen(false)} />}>
				<DayLayout key={selectedDate} trips={query.data ?? null} {...sharedProps} />
			</Screen>
		) : null;

	return (
		<SplitView
			main={
				<CalendarPane
					query={query}
					selectedTripId={selectedTripId}
					onGoToDate={goToDate}
					onSelectDate={openDay}
					{...sharedProps}
				/>
			}
			detail={selectedTripId === null ? dayPane : <TripDetailPane tripId={selectedTripId} onClose={closeDetail} />}
			onCloseDetail={closeDetail}
		/>
	);
}
