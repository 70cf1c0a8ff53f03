import { findOwnAssignment } from "@crewlark/domain/assignments/assignment-state";
import { UNASSIGNED_MESSAGE } from "@crewlark/domain/assignments/contractor-actions";
import { IconButton } from "../../components/icon-button.component";
import { ScreenHeader } from "../../components/screen/screen-header.component";
import { Screen } from "../../components/screen/screen.component";
import { EmptyState } from "../../components/states/empty-state.component";
import { QueryView } from "../../components/states/query-view.component";
import { ContractorTripLayout } from "../../layouts/my-trips/contractor-trip";
import { TripResponses } from "../../layouts/my-trips/trip-responses";
import { hasErrorCode } from "../../model/error.model";
import { getResponsePrompt } from "../../model/my-trips.model";
import { useClock } from "../../store/clock.hooks";
import { useMyTrip } from "../../store/my-trips/my-trips.hooks";
import { useTripRemovalNotice } from "../../store/notifications/notice.hooks";
import { useOpenVisibleNotice } from "../../store/notifications/open-notices.hooks";
import { useMessageAdmin } from "./message-admin.hooks";

interface ContractorTripPaneProps {
	tripId: string;
	onClose: () => void;
}

export function ContractorTripPane({ tripId, onClose }: ContractorTripPaneProps) {
	const { now } = useClock();
	const messageAdmin = useMessageAdmin();
	const query = useMyTrip(tripId);
	if (hasErrorCode(query.error, "not_found")) return <UnassignedTripPane tripId={tripId} onClose={onClose} />;

	const trip = query.data;
	const assignment = trip && findOwnAssignment(trip);
	const prompt = trip && assignment && getResponsePrompt(trip, assignment, now);
	const openThread = () => messageAdmin(trip?.code);

	return (
		<Screen
			header={
				<ScreenHeader
					title={trip?.code ?? "Trip"}
					onBack={onClose}
					actions={trip && <IconButton icon="chatbubble-outline" label="Ask about this trip" onPress={openThread} />}
				/>
			}
			footer={
				prompt && <TripResponses trip={trip} assignment={assignment} prompt={prompt} onMessageAdmin={openThread} />
			}
		>
			<QueryView query={query}>
				{(loadedTrip) => <ContractorTripLayout trip={loadedTrip} onRefresh={query.refetch} />}
			</QueryView>
		</Screen>
	);
}

function UnassignedTripPane({ tripId, onClose }: ContractorTripPaneProps) {
	const messageAdmin = useMessageAdmin();
	const notice = useTripRemovalNotice(tripId).data;
	const tripCode = notice?.trip?.code;
	useOpenVisibleNotice(notice ?? undefined);

	return (
		<Screen header={<ScreenHeader title={tripCode ?? "Trip"} onBack={onClose} />}>
			<EmptyState
				icon="remove-circle-outline"
				title={UNASSIGNED_MESSAGE}
				description={notice ? `${notice.title}\n${notice.body}` : undefined}
				action={{ appearance: "outline", label: "Message admin", onPress: () => messageAdmin(tripCode) }}
			/>
		</Screen>
	);
}
