import type { TripSummary } from "@crewlark/domain/trips/trip.schema";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useRef } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CalendarLegend } from "../../../components/calendar/calendar-legend.component";
import { useFontScale } from "../../../components/font-scale.hooks";
import { usePullToRefresh } from "../../../components/screen/pull-to-refresh.hooks";
import { EmptyState } from "../../../components/states/empty-state.component";
import { Skeleton } from "../../../components/states/skeleton.component";
import { containsDate, doSpansIntersect, getWeekSpan } from "../../../model/calendar-dates.model";
import { computeGridMetrics, isWidePane } from "../../../model/calendar-metrics.model";
import type { CalendarLayoutProps } from "../calendar-layout-props";
import { DayStrip } from "./extra/day-strip.component";
import { WeekTripRow } from "./extra/week-trip-row.component";

const DETAILS_COLUMN_WIDTH = 300;

/** One row per trip, with its bar on a seven-day timeline. */
export function WeekLayout({
	trips,
	width,
	selectedDate,
	selectedTripId,
	onSelectDate,
	onOpenTrip,
	onRefresh,
}: CalendarLayoutProps) {
	const fontScale = useFontScale();
	const { bottom } = useSafeAreaInsets();
	const isMotionReduced = useReducedMotion();
	const listRef = useRef<FlashListRef<TripSummary>>(null);

	const week = getWeekSpan(selectedDate);
	const weekTrips = trips?.filter((trip) => doSpansIntersect(trip, week)) ?? [];
	const isWide = isWidePane(width, fontScale);
	const metrics = computeGridMetrics(isWide ? width - DETAILS_COLUMN_WIDTH * fontScale : width, fontScale);

	function showDay(date: string): void {
		onSelectDate(date);
		const index = weekTrips.findIndex((trip) => containsDate(trip, date));
		if (index >= 0) void listRef.current?.scrollToIndex({ index, animated: !isMotionReduced });
	}

	return (
		<>
			<DayStrip trips={trips} selectedDate={selectedDate} metrics={metrics} onSelectDate={showDay} />
			<FlashList
				key={week.startDate}
				ref={listRef}
				data={weekTrips}
				keyExtractor={(trip) => trip.id}
				renderItem={({ item: trip }) => (
					<WeekTripRow
						trip={trip}
						selectedDate={selectedDate}
						metrics={metrics}
						isWide={isWide}
						selected={trip.id === selectedTripId}
						onPress={() => onOpenTrip(trip.id)}
					/>
				)}
				ListEmptyComponent={
					trips ? (
						<EmptyState icon="calendar-clear-outline" title="No trips this week" />
					) : (
						<Skeleton appearance="cards" />
					)
				}
				ListFooterComponent={weekTrips.length > 0 ? <CalendarLegend /> : null}
				maintainVisibleContentPosition={{ autoscrollToTopThreshold: 0 }}
				refreshControl={usePullToRefresh(onRefresh)}
				tabIndex={0}
				contentContainerStyle={{ paddingBottom: bottom }}
			/>
		</>
	);
}
