import { EmptyState } from "../../components/states/empty-state.component";

/** Fills the side pane while no trip is selected. */
export function TripPlaceholder() {
	return <EmptyState icon="map-outline" title="Select a trip" description="Its legs, notes and crew show here." />;
}
