import type { Trip } from "@crewlark/domain/trips/trip.schema";
import { useState } from "react";
import { ConfirmSheet } from "../../components/sheets/confirm-sheet.component";
import { describeIrreversibleEdit } from "../../model/trip-confirmation.model";
import type { TripSubmission } from "../../model/trip-input.model";
import { useClock } from "../../store/clock.hooks";

/** `requestSave` calls `onSave`, after a confirmation if the submission would start or complete `trip`. */
export function useSaveConfirmation(trip: Trip | undefined, onSave: (submission: TripSubmission) => void) {
	const { now } = useClock();
	const [pendingSave, setPendingSave] = useState<{ submission: TripSubmission; message: string } | null>(null);

	function requestSave(submission: TripSubmission): void {
		const message = trip && describeIrreversibleEdit(trip, submission, now);
		if (message) setPendingSave({ submission, message });
		else onSave(submission);
	}

	const confirmationSheet = pendingSave && (
		<ConfirmSheet
			title="Save with times in the past?"
			message={pendingSave.message}
			cancelLabel="Keep editing"
			confirmLabel="Save anyway"
			command={{ isPending: false, error: null }}
			onConfirm={() => {
				setPendingSave(null);
				onSave(pendingSave.submission);
			}}
			onClose={() => setPendingSave(null)}
		/>
	);
	return { requestSave, confirmationSheet };
}
