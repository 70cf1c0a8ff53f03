import type { TripSheetState } from "../../../../model/trip-sheet.model";
import { DelayLegsSheet } from "../../../trip-editor/delay-legs";
import { DuplicateTripSheet } from "../../../trip-editor/duplicate-trip";
import { AssignCrewSheet } from "../../assign-crew";
import { AssignmentActionsSheet } from "./assignment-actions-sheet.component";
import { CancelTripSheet, CompleteTripSheet, WithdrawAssignmentSheet } from "./confirmation-sheets.component";
import { TripActionsSheet } from "./trip-actions-sheet.component";
import type { TripDetailProps } from "./trip-detail-handlers";

interface TripSheetProps extends TripDetailProps {
	sheet: TripSheetState;
	onClose: () => void;
}

/** Renders the sheet that `sheet` names. */
export function TripSheet({ sheet, trip, handlers, onClose }: TripSheetProps) {
	const assignment = "assignmentId" in sheet && trip.assignments.find(({ id }) => id === sheet.assignmentId);
	const sheetProps = { trip, onClose };
	switch (sheet.kind) {
		case "actions":
			return <TripActionsSheet {...sheetProps} handlers={handlers} />;
		case "delay":
			return <DelayLegsSheet {...sheetProps} />;
		case "duplicate":
			return <DuplicateTripSheet {...sheetProps} />;
		case "cancel":
			return <CancelTripSheet {...sheetProps} />;
		case "complete":
			return <CompleteTripSheet {...sheetProps} />;
		case "assign":
			return <AssignCrewSheet {...sheetProps} crewType={sheet.crewType} />;
		case "assignment":
			return assignment && <AssignmentActionsSheet {...sheetProps} assignment={assignment} handlers={handlers} />;
		case "replace":
			return (
				assignment && <AssignCrewSheet {...sheetProps} crewType={assignment.crewType} replacedAssignment={assignment} />
			);
		case "withdraw":
			return assignment && <WithdrawAssignmentSheet {...sheetProps} assignment={assignment} />;
	}
}
