import { checkPublish } from "@crewlark/domain/trips/trip-actions";
import type { Trip } from "@crewlark/domain/trips/trip.schema";
import { Banner } from "../../../../components/banner.component";
import { ButtonRow } from "../../../../components/button-row.component";
import { Button } from "../../../../components/button.component";
import { CommandStatus } from "../../../../components/states/command-status.component";
import { useIsOffline } from "../../../../store/session/session.hooks";
import { useSetTripStatus } from "../../../../store/trips/trip-status.hooks";

export function DraftFooter({ trip, onEdit }: { trip: Trip; onEdit: () => void }) {
	const isOffline = useIsOffline();
	const publishCommand = useSetTripStatus(trip, "published");
	const violation = checkPublish(trip);
	return (
		<>
			{violation && <Banner message={violation.message} />}
			<CommandStatus error={publishCommand.error} />
			<ButtonRow>
				<Button appearance="outline" label="Edit" disabled={isOffline} onPress={onEdit} />
				<Button
					label="Publish"
					loading={publishCommand.isPending}
					disabled={isOffline || violation !== null}
					onPress={() => publishCommand.mutate()}
				/>
			</ButtonRow>
		</>
	);
}
