import { useOpenTripNotices } from "../../store/notifications/open-notices.hooks";
import { useSession } from "../../store/session/session.hooks";
import { ContractorTripPane } from "../my-trips/contractor-trip-pane.component";
import { AdminTripPane, type AdminTripPaneProps } from "./admin-trip-pane.component";

/** A trip's detail for the signed-in role, as a pushed screen or as a side pane. */
export function TripDetailPane({ tripId, initialSheet, onClose }: AdminTripPaneProps) {
	const { role } = useSession().user;
	return (
		<>
			{role === "contractor" ? (
				<ContractorTripPane key={tripId} tripId={tripId} onClose={onClose} />
			) : (
				<AdminTripPane key={tripId} tripId={tripId} initialSheet={initialSheet} onClose={onClose} />
			)}
			<TripNoticeOpener tripId={tripId} />
		</>
	);
}

/** A sibling of the pane, because its hook renders whenever the trip or the unread count is refetched. */
function TripNoticeOpener({ tripId }: { tripId: string }) {
	useOpenTripNotices(tripId);
	return null;
}
