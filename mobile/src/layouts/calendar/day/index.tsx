import { formatDate } from "@crewlark/domain/time/time-format";
import type { TripSummary } from "@crewlark/domain/trips/trip.schema";
import type { ReactElement, Ref } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "../../../components/button.component";
import { usePullToRefresh } from "../../../components/screen/pull-to-refresh.hooks";
import { Skeleton } from "../../../components/states/skeleton.component";
import { Text } from "../../../components/text.component";
import { DisplayStatusBadge } from "../../../components/trips/display-status-badge.component";
import { TripSummaryCard } from "../../../components/trips/trip-summary-card.component";
import { containsDate } from "../../../model/calendar-dates.model";
import { MAX_CONTENT_WIDTH, SPACING } from "../../../model/metrics.model";
import { useIsOffline } from "../../../store/session/session.hooks";
import type { CalendarLayoutProps } from "../calendar-layout-props";

const INITIAL_CARD_COUNT = 6;

interface DayLayoutProps extends Omit<CalendarLayoutProps, "width" | "selectedTripId" | "onSelectDate"> {
	/** Scrolls with the cards. */
	header?: ReactElement;
	minContentHeight?: number;
	listRef?: Ref<FlatList<TripSummary>>;
}

/** A card for every trip that covers `selectedDate`. */
export function DayLayout({
	trips,
	selectedDate,
	header,
	minContentHeight,
	listRef,
	onOpenTrip,
	onCreateTrip,
	onRefresh,
}: DayLayoutProps) {
	const isOffline = useIsOffline();
	const { bottom } = useSafeAreaInsets();
	const emptyText = (
		<Text color="textMuted" align="center" style={styles.empty}>
			No trips on this day
		</Text>
	);

	return (
		<FlatList
			ref={listRef}
			data={trips?.filter((trip) => containsDate(trip, selectedDate))}
			initialNumToRender={INITIAL_CARD_COUNT}
			renderItem={({ item: trip }) => (
				<View style={styles.cell}>
					<TripSummaryCard trip={trip} badge={<DisplayStatusBadge trip={trip} />} onPress={() => onOpenTrip(trip.id)} />
				</View>
			)}
			ListHeaderComponent={header}
			ListEmptyComponent={trips ? emptyText : <Skeleton appearance="cards" />}
			ListFooterComponent={
				onCreateTrip && (
					<View style={styles.cell}>
						<Button
							appearance="outline"
							icon="add"
							label={`New trip on ${formatDate(selectedDate, "D MMM")}`}
							disabled={isOffline}
							onPress={onCreateTrip}
						/>
					</View>
				)
			}
			refreshControl={usePullToRefresh(onRefresh)}
			tabIndex={0}
			contentContainerStyle={{ minHeight: minContentHeight, paddingBottom: SPACING.lg + bottom }}
		/>
	);
}

const styles = StyleSheet.create({
	cell: {
		width: "100%",
		maxWidth: MAX_CONTENT_WIDTH,
		alignSelf: "center",
		paddingHorizontal: SPACING.lg,
		paddingTop: SPACING.md,
	},
	empty: { paddingTop: SPACING.xl, paddingBottom: SPACING.md },
});
