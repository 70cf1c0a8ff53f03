import type { Trip } from "@crewlark/domain/trips/trip.schema";
import { PagedList } from "../../../components/screen/paged-list.component";
import { EmptyState } from "../../../components/states/empty-state.component";
import type { PagedQuery } from "../../../store/queries/paged-query.hooks";
import { OwnTripCard, type OwnTripCardHandlers } from "../own-trip-card";

interface PastTripsLayoutProps extends OwnTripCardHandlers {
	query: PagedQuery<Trip>;
	selectedTripId: string | null;
}

export function PastTripsLayout({ query, selectedTripId, ...cardHandlers }: PastTripsLayoutProps) {
	return (
		<PagedList
			query={query}
			appearance="cards"
			renderItem={(trip) => <OwnTripCard trip={trip} selected={trip.id === selectedTripId} {...cardHandlers} />}
			emptyState={<EmptyState icon="flag-outline" title="No past trips" />}
		/>
	);
}
