import { ConfirmSheet } from "../../components/sheets/confirm-sheet.component";
import { Text } from "../../components/text.component";
import { hasErrorCode } from "../../model/error.model";
import type { TripSubmission } from "../../model/trip-input.model";
import type { SaveTripCommand } from "../../store/trip-editor/save-trip.hooks";

interface OverlapWarningProps {
	command: SaveTripCommand;
	onOverride: (submission: TripSubmission) => void;
}

/** Asks for an override when `command` was rejected because crew would be on two trips at once. */
export function OverlapWarning({ command: { error, variables, reset }, onOverride }: OverlapWarningProps) {
	if (!variables || !hasErrorCode(error, "overlap_warning")) return null;
	return (
		<ConfirmSheet
			title="Crew would overlap"
			message={error.message}
			cancelLabel="Keep editing"
			confirmLabel="Save anyway"
			command={{ isPending: false, error: null }}
			onConfirm={() => onOverride({ ...variables, overrideOverlap: true })}
			onClose={reset}
		>
			<Text variant="secondary" color="textMuted">
				The override is recorded in the trip’s history.
			</Text>
		</ConfirmSheet>
	);
}
