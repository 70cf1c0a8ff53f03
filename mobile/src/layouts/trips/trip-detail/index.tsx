import { describeAttentionReason, listAttentionReasons } from "@crewlark/domain/trips/trip-attention";
import { Banner } from "../../../components/banner.component";
import { Card } from "../../../components/card.component";
import { ListRow } from "../../../components/list-row.component";
import { ScrollBody } from "../../../components/screen/scroll-body.component";
import { RouteBand } from "../../../components/trips/route-band.component";
import { TripStatusBadge } from "../../../components/trips/status-badge.component";
import { LegsSection, NotesSection } from "../../../components/trips/trip-sections.component";
import { canCoverRemainingLegs } from "../../../model/crew-roster.model";
import { useClock } from "../../../store/clock.hooks";
import { useIsOffline } from "../../../store/session/session.hooks";
import { CrewSection } from "./extra/crew-section.component";
import type { TripDetailProps } from "./extra/trip-detail-handlers";

/** A longer itinerary would push the crew off a phone's first screen. */
const MAX_LEGS_ABOVE_CREW = 2;

interface TripDetailLayoutProps extends TripDetailProps {
	isReadOnly: boolean;
	onRefresh: () => Promise<unknown>;
}

export function TripDetailLayout({ trip, isReadOnly, handlers, onRefresh }: TripDetailLayoutProps) {
	const { now } = useClock();
	const isOffline = useIsOffline();
	const departureReason = listAttentionReasons(trip, now).find(({ kind }) => kind === "departed_with_open_seat");
	const canCover = !isReadOnly && !isOffline && canCoverRemainingLegs(trip, now);
	const coverAction = canCover ? { label: "Cover", onPress: () => handlers.openEditor("cover") } : undefined;
	const areLegsFirst = trip.legs.length <= MAX_LEGS_ABOVE_CREW;

	return (
		<ScrollBody
			header={<RouteBand trip={trip} badge={<TripStatusBadge status={trip.status} />} />}
			onRefresh={onRefresh}
		>
			{departureReason && (
				<Banner tone="warning" message={describeAttentionReason(departureReason, trip.status)} action={coverAction} />
			)}
			{areLegsFirst && <LegsSection legs={trip.legs} />}
			<CrewSection trip={trip} isReadOnly={isReadOnly} handlers={handlers} />
			{!areLegsFirst && <LegsSection legs={trip.legs} />}
			<NotesSection notes={trip.notes} />
			<Card>
				<ListRow
					icon="time-outline"
					title="History"
					description="Edits, offers and replies"
					onPress={handlers.openHistory}
				/>
			</Card>
		</ScrollBody>
	);
}
