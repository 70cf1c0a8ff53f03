import { checkReplace, checkSeatOffer } from "@crewlark/domain/assignments/assignment-actions";
import type { Assignment, Candidate } from "@crewlark/domain/assignments/assignment.schema";
import { countOpenSeats } from "@crewlark/domain/trips/crew-fill";
import type { Trip } from "@crewlark/domain/trips/trip.schema";
import { CREW_TYPE_LABELS, type CrewType } from "@crewlark/domain/users/user.schema";
import { useState } from "react";
import { Banner } from "../../../components/banner.component";
import { Button } from "../../../components/button.component";
import { ConfirmSheet } from "../../../components/sheets/confirm-sheet.component";
import { createSheet } from "../../../components/sheets/sheet-host.component";
import { Sheet } from "../../../components/sheets/sheet.component";
import { CommandStatus } from "../../../components/states/command-status.component";
import { Text } from "../../../components/text.component";
import { hasErrorCode } from "../../../model/error.model";
import { formatCount } from "../../../model/plural.model";
import { describeOfferConsequence } from "../../../model/trip-confirmation.model";
import { useClock } from "../../../store/clock.hooks";
import { useIsOffline } from "../../../store/session/session.hooks";
import { useSendOffers } from "../../../store/trips/crewing.hooks";
import { CandidateList } from "./extra/candidate-list.component";

interface AssignCrewSheetProps {
	trip: Trip;
	crewType: CrewType;
	/** The assignment that sending the offers withdraws. */
	replacedAssignment?: Assignment;
	onClose: () => void;
}

export const AssignCrewSheet = createSheet(function AssignCrewSheet({
	trip,
	crewType,
	replacedAssignment,
	onClose,
}: AssignCrewSheetProps) {
	const { now } = useClock();
	const isOffline = useIsOffline();
	const [searchText, setSearchText] = useState("");
	const [selectedCandidates, setSelectedCandidates] = useState<Candidate[]>([]);
	const offerCommand = useSendOffers(trip.id, replacedAssignment?.id);

	const selectedCount = selectedCandidates.length;
	const overlapWarning = hasErrorCode(offerCommand.error, "overlap_warning") ? offerCommand.error.message : null;
	const ruleViolation = replacedAssignment
		? checkReplace(trip, replacedAssignment, now)
		: checkSeatOffer(trip, crewType, now);
	// The command's own live update can arrive before its response.
	const violation = offerCommand.isPending ? null : ruleViolation;
	const consequence = describeOfferConsequence(trip, crewType, selectedCount, replacedAssignment);
	const seatSummary =
		replacedAssignment?.userName ?? `${formatCount(countOpenSeats(trip.requirements, crewType), "seat")} open`;

	function sendOffers({ overrideOverlap }: { overrideOverlap: boolean }): void {
		offerCommand.mutate({ userIds: selectedCandidates.map(({ id }) => id), overrideOverlap }, { onSuccess: onClose });
	}

	return (
		<Sheet
			tall
			title={replacedAssignment ? "Replace crew" : "Assign crew"}
			subtitle={`${CREW_TYPE_LABELS[crewType]} · ${trip.code} · ${seatSummary}`}
			hasUnsavedInput={selectedCount > 0}
			onClose={onClose}
			footer={
				<>
					{violation ? (
						<Banner tone="warning" message={violation.message} />
					) : (
						<CommandStatus error={overlapWarning ? null : offerCommand.error} />
					)}
					{!violation && consequence !== null && (
						<Text variant="secondary" color="textMuted" align="center">
							{consequence}
						</Text>
					)}
					<Button
						label={selectedCount > 1 ? `Send ${selectedCount} offers` : "Send offer"}
						loading={offerCommand.isPending}
						disabled={selectedCount === 0 || isOffline || violation !== null}
						onPress={() => sendOffers({ overrideOverlap: false })}
					/>
				</>
			}
		>
			<CandidateList
				trip={trip}
				crewType={crewType}
				searchText={searchText}
				selectedCandidates={selectedCandidates}
				onSearchTextChange={setSearchText}
				onSelectionChange={setSelectedCandidates}
			/>
			{overlapWarning !== null && (
				<ConfirmSheet
					title="Offer despite the overlap?"
					message={`${overlapWarning} Your override is recorded in the trip’s history.`}
					confirmLabel="Offer anyway"
					cancelLabel="Go back"
					onConfirm={() => sendOffers({ overrideOverlap: true })}
					onClose={offerCommand.reset}
				/>
			)}
		</Sheet>
	);
});
