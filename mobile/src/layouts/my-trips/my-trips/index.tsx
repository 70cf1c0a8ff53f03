import {
	MY_TRIPS_SECTION_LABELS,
	MY_TRIPS_SECTIONS,
	type MyTripsSection,
} from "@crewlark/domain/assignments/my-trips-sections";
import type { Notice } from "@crewlark/domain/notifications/notice.schema";
import type { Trip } from "@crewlark/domain/trips/trip.schema";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Banner } from "../../../components/banner.component";
import { Button } from "../../../components/button.component";
import { ScrollBody } from "../../../components/screen/scroll-body.component";
import { SectionHeader } from "../../../components/section-header.component";
import { EmptyState } from "../../../components/states/empty-state.component";
import { SPACING } from "../../../model/metrics.model";
import { listTripsForChangeBanner } from "../../../model/my-trips.model";
import { useHasJustChanged } from "../../../store/debounced-value.hooks";
import { NoticeCard } from "../../notifications/notice-card";
import { OwnTripCard, type OwnTripCardHandlers } from "../own-trip-card";

/** Presses are ignored for this long after cards move, so that a press cannot land on another offer's Accept. */
const REORDER_GUARD_MS = 400;

interface MyTripsLayoutProps extends OwnTripCardHandlers {
	sections: Record<MyTripsSection, Trip[]>;
	pastTripCount: number;
	/** Cancellations and removals that the contractor has not dismissed. */
	notices: Notice[];
	/** The id of the trip or the notice in the side pane. */
	selectedId: string | undefined;
	onOpenNotice: (noticeId: string) => void;
	onOpenPastTrips: () => void;
	onRefresh: () => Promise<unknown>;
}

export function MyTripsLayout({
	sections,
	pastTripCount,
	notices,
	selectedId,
	onOpenNotice,
	onOpenPastTrips,
	onRefresh,
	...cardHandlers
}: MyTripsLayoutProps) {
	const changedTrips = listTripsForChangeBanner(sections, notices.length);
	const cardOrder = [...changedTrips, ...notices, ...sections.pending].map(({ id }) => id).join();
	const hasJustReordered = useHasJustChanged(cardOrder, REORDER_GUARD_MS);
	const visibleSections = MY_TRIPS_SECTIONS.filter((section) => sections[section].length > 0);
	const seeAllButton = pastTripCount > sections.past.length && (
		<Button appearance="ghost" size="small" label="See all" onPress={onOpenPastTrips} style={styles.seeAll} />
	);

	return (
		<ScrollBody onRefresh={onRefresh}>
			<View style={[styles.sections, hasJustReordered && styles.inert]}>
				<ChangedTripsBanner trips={changedTrips} onOpenTrip={cardHandlers.onOpenTrip} />
				{notices.length > 0 && (
					<Section title="Off your schedule" count={notices.length}>
						{notices.map((notice) => (
							<NoticeCard
								key={notice.id}
								notice={notice}
								selected={notice.id === selectedId}
								onPress={() => onOpenNotice(notice.id)}
							/>
						))}
					</Section>
				)}
				{visibleSections.map((section) => (
					<Section
						key={section}
						title={MY_TRIPS_SECTION_LABELS[section]}
						count={section === "past" ? pastTripCount : sections[section].length}
						trailing={section === "past" && seeAllButton}
					>
						{sections[section].map((trip) => (
							<OwnTripCard key={trip.id} trip={trip} selected={trip.id === selectedId} {...cardHandlers} />
						))}
					</Section>
				))}
				{visibleSections.length === 0 && notices.length === 0 && (
					<EmptyState
						icon="airplane-outline"
						title="No assignments yet"
						description="Trips that you’re offered appear here."
					/>
				)}
			</View>
		</ScrollBody>
	);
}

function ChangedTripsBanner({ trips, onOpenTrip }: { trips: Trip[]; onOpenTrip: (tripId: string) => void }) {
	const [firstTrip] = trips;
	if (!firstTrip) return null;
	return (
		<Banner
			tone="warning"
			icon="swap-horizontal"
			message={
				trips.length === 1 ? `Your trip ${firstTrip.code} has changed` : `${trips.length} of your trips have changed`
			}
			action={{ label: "Review", onPress: () => onOpenTrip(firstTrip.id) }}
		/>
	);
}

function Section({ children, ...header }: { title: string; count: number; trailing?: ReactNode; children: ReactNode }) {
	return (
		<View role="group" aria-label={header.title} style={styles.section}>
			<SectionHeader {...header} />
			<View style={styles.cards}>{children}</View>
		</View>
	);
}

const styles = StyleSheet.create({
	sections: { gap: SPACING.xl },
	inert: { pointerEvents: "none" },
	section: { gap: SPACING.sm },
	cards: { gap: SPACING.md },
	seeAll: { marginVertical: -SPACING.sm, marginRight: -SPACING.md },
});
