import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { PagedList } from "../../../components/screen/paged-list.component";
import { SectionHeader } from "../../../components/section-header.component";
import { TripSummaryCard } from "../../../components/trips/trip-summary-card.component";
import { SPACING } from "../../../model/metrics.model";
import type { ListedTrip } from "../../../model/trip-list.model";
import type { TripSheetState } from "../../../model/trip-sheet.model";
import type { PagedQuery } from "../../../store/queries/paged-query.hooks";
import { AttentionFooter } from "./extra/attention-footer.component";

export interface TripSelection {
	tripId: string;
	initialSheet?: TripSheetState;
}

interface TripListLayoutProps {
	query: PagedQuery<ListedTrip>;
	selectedTripId: string | undefined;
	isReadOnly: boolean;
	emptyState: ReactElement;
	onSelect: (selection: TripSelection) => void;
}

export function TripListLayout({ query, selectedTripId, isReadOnly, emptyState, onSelect }: TripListLayoutProps) {
	const firstPastTrip = query.data?.find(({ period }) => period === "past");
	return (
		<PagedList
			query={query}
			appearance="cards"
			emptyState={emptyState}
			renderItem={(trip) => (
				<>
					{trip === firstPastTrip && (
						<View style={styles.pastHeader}>
							<SectionHeader title="Past trips" />
						</View>
					)}
					<TripListCard trip={trip} selected={trip.id === selectedTripId} isReadOnly={isReadOnly} onSelect={onSelect} />
				</>
			)}
		/>
	);
}

/** Memoised, so that a keystroke in the search field or a change to one trip does not render every card. */
const TripListCard = memo(function TripListCard({
	trip,
	selected,
	isReadOnly,
	onSelect,
}: Pick<TripListLayoutProps, "isReadOnly" | "onSelect"> & { trip: ListedTrip; selected: boolean }) {
	return (
		<TripSummaryCard
			trip={trip}
			selected={selected}
			onPress={() => onSelect({ tripId: trip.id })}
			footer={
				<AttentionFooter
					trip={trip}
					isReadOnly={isReadOnly}
					onPress={(initialSheet) => onSelect({ tripId: trip.id, initialSheet })}
				/>
			}
		/>
	);
});

const styles = StyleSheet.create({ pastHeader: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm } });
