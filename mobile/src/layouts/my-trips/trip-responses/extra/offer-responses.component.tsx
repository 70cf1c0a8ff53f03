import type { Assignment } from "@crewlark/domain/assignments/assignment.schema";
import { Banner } from "../../../../components/banner.component";
import { ButtonRow } from "../../../../components/button-row.component";
import { Button } from "../../../../components/button.component";
import { Text } from "../../../../components/text.component";
import { hasErrorCode } from "../../../../model/error.model";
import type { ResponsePrompt } from "../../../../model/my-trips.model";
import { UnconfirmedCommandError } from "../../../../services/api.service";
import { getErrorMessage } from "../../../../store/error-message";
import { useAcceptOffer, useIsEditUnread } from "../../../../store/my-trips/trip-responses.hooks";
import { queryKeys } from "../../../../store/queries/query-keys";
import { useIsOffline, useSession } from "../../../../store/session/session.hooks";

interface OfferResponsesProps {
	tripVersion: number;
	assignment: Assignment;
	prompt: ResponsePrompt;
	onAccepted?: (assignment: Assignment) => void;
	onDecline: () => void;
}

export function OfferResponses({ tripVersion, assignment, prompt, onAccepted, onDecline }: OfferResponsesProps) {
	const isOffline = useIsOffline();
	const isEditUnread = useIsEditUnread(tripVersion);
	const acceptOffer = useAcceptOffer(assignment, onAccepted);
	const hint = isOffline ? "You’re offline. Reconnect to respond." : prompt.hint;

	return (
		<>
			{acceptOffer.error && <AcceptError error={acceptOffer.error} onDismiss={acceptOffer.reset} />}
			<ButtonRow>
				<Button
					appearance="outline"
					label="Decline"
					disabled={isOffline || acceptOffer.isPending}
					onPress={onDecline}
				/>
				<Button
					label="Accept"
					loading={acceptOffer.isPending}
					disabled={isOffline || isEditUnread || !prompt.canAccept || hasErrorCode(acceptOffer.error, "stale_version")}
					onPress={() => acceptOffer.mutate(tripVersion)}
				/>
			</ButtonRow>
			{hint !== null && (
				<Text variant="tag" weight="regular" color="textMuted" align="center">
					{hint}
				</Text>
			)}
		</>
	);
}

function AcceptError({ error, onDismiss }: { error: unknown; onDismiss: () => void }) {
	const { refreshQueries } = useSession();
	const isOffline = useIsOffline();

	function reloadTrips(): void {
		refreshQueries([queryKeys.tripLists, queryKeys.tripDetails]);
		onDismiss();
	}

	// The refetched trip shows these two as its warning, for as long as they apply.
	if (hasErrorCode(error, "seat_filled", "overlap")) return null;
	if (error instanceof UnconfirmedCommandError) {
		// Once the app is online, an applied acceptance unmounts this component.
		const message = isOffline
			? "Crewlark didn’t answer, so you may already have accepted. Keep these dates free until you reconnect."
			: "Your acceptance wasn’t confirmed. Try again.";
		return <Banner tone="warning" message={message} />;
	}
	const action = hasErrorCode(error, "stale_version") ? { label: "Reload", onPress: reloadTrips } : undefined;
	return <Banner tone="error" message={getErrorMessage(error)} action={action} />;
}
