import { useOpenTripNotices } from "../../store/notifications/open-notices.hooks";
import { useSession } from "../../store/session/session.hooks";
import { ContractorTripPane } from "../my-trips/contractor-trip-pane.component";
import { AdminTripPane, type AdminTripPaneProps } from "./admin-trip-pane.component";

/** A trip's detail for the signed-in role, as a pushed screen or as a side pane. */
export function TripDetailPane({ tripId, initialSheet, onClose }: AdminTripPaneProps) {
	const { role } = useSession().user;
	useOpenTripNotices(tripId);
	if (role === "contractor") return <ContractorTripPane key={tripId} tripId={tripId} onClose={onClose} />;
	return <AdminTripPane key={tripId} tripId={tripId} initialSheet={initialSheet} onClose={onClose} />;
}
