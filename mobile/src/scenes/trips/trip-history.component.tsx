import { ScreenHeader } from "../../components/screen/screen-header.component";
import { Screen } from "../../components/screen/screen.component";
import { TripHistoryLayout } from "../../layouts/trips/trip-history";
import type { StackSceneProps } from "../../model/routes.model";
import { useTrip, useTripHistory } from "../../store/trips/trip.hooks";

export function TripHistoryScene({ navigation, route }: StackSceneProps<"TripHistory">) {
	const trip = useTrip(route.params.tripId).data;
	const query = useTripHistory(route.params.tripId);
	return (
		<Screen
			header={<ScreenHeader title={trip ? `History of ${trip.code}` : "History"} onBack={() => navigation.goBack()} />}
			background="surface"
		>
			<TripHistoryLayout query={query} />
		</Screen>
	);
}
