import type { CrewType } from "@crewlark/domain/users/user.schema";
import { ScreenHeader } from "../../components/screen/screen-header.component";
import { Screen } from "../../components/screen/screen.component";
import { ScrollBody } from "../../components/screen/scroll-body.component";
import { QueryView } from "../../components/states/query-view.component";
import { RouteBand } from "../../components/trips/route-band.component";
import { TripStatusBadge } from "../../components/trips/status-badge.component";
import { LegsSection, NotesSection } from "../../components/trips/trip-sections.component";
import { useTrip } from "../../store/trips/trip.hooks";

export interface AdminTripPaneProps {
	tripId: string;
	/** Opens the Assign crew sheet for this crew type. */
	assignCrewType?: CrewType;
	onClose: () => void;
}

/** A trip's detail for the signed-in role, as a pushed screen or as a side pane. */
export function AdminTripPane({ tripId, onClose }: AdminTripPaneProps) {
	const query = useTrip(tripId);
	return (
		<Screen header={<ScreenHeader title={query.data?.code ?? "Trip"} onBack={onClose} />}>
			<QueryView query={query}>
				{(trip) => (
					<ScrollBody header={<RouteBand trip={trip} badge={<TripStatusBadge status={trip.status} />} />}>
						<LegsSection legs={trip.legs} />
						<NotesSection notes={trip.notes} />
					</ScrollBody>
				)}
			</QueryView>
		</Screen>
	);
}
