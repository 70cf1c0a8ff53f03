import { AdminTripPane, type AdminTripPaneProps } from "./admin-trip-pane.component";

/** A trip's detail for the signed-in role, as a pushed screen or as a side pane. */
export function TripDetailPane({ tripId, assignCrewType, onClose }: AdminTripPaneProps) {
	return <AdminTripPane key={tripId} tripId={tripId} assignCrewType={assignCrewType} onClose={onClose} />;
}
