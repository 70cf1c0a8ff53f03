import { ScreenHeader } from "../../components/screen/screen-header.component";
import { Screen } from "../../components/screen/screen.component";
import { SplitView, useDetailSelection } from "../../components/screen/split-view.component";
import { PastTripsLayout } from "../../layouts/my-trips/past-trips";
import type { StackSceneProps } from "../../model/routes.model";
import { PAST_TRIPS_KEY, useMyPastTrips } from "../../store/my-trips/my-trips.hooks";
import { useDropLaterPagesOnUnmount } from "../../store/queries/paged-query.hooks";
import { TripDetailPane } from "../trips/trip-detail-pane.component";
import { TripPlaceholder } from "../trips/trip-placeholder.component";
import { useMessageAdmin } from "./message-admin.hooks";

export function PastTripsScene({ navigation }: StackSceneProps<"PastTrips">) {
	const query = useMyPastTrips();
	useDropLaterPagesOnUnmount(PAST_TRIPS_KEY);
	const messageAdmin = useMessageAdmin();
	const { selection, openDetail, closeDetail } = useDetailSelection<string>((tripId) =>
		navigation.navigate("TripDetail", { tripId }),
	);

	return (
		<SplitView
			main={
				<Screen header={<ScreenHeader title="Past trips" onBack={() => navigation.goBack()} />}>
					<PastTripsLayout
						query={query}
						selectedTripId={selection}
						onOpenTrip={openDetail}
						onMessageAdmin={messageAdmin}
					/>
				</Screen>
			}
			detail={selection === null ? null : <TripDetailPane tripId={selection} onClose={closeDetail} />}
			placeholder={<TripPlaceholder />}
			onCloseDetail={closeDetail}
		/>
	);
}
