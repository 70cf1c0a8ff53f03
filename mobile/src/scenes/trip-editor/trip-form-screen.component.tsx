import { checkEdit } from "@crewlark/domain/trips/trip-actions";
import type { Trip } from "@crewlark/domain/trips/trip.schema";
import { StackActions, useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { Keyboard } from "react-native";
import { Banner } from "../../components/banner.component";
import { useWindowLayout } from "../../components/theme.hooks";
import { OverlapWarning } from "../../layouts/trip-editor/overlap-warning.component";
import { useSaveConfirmation } from "../../layouts/trip-editor/save-confirmation.hooks";
import { SaveStatus } from "../../layouts/trip-editor/save-status.component";
import { TripEditorLayout } from "../../layouts/trip-editor/trip-editor";
import { ReloadPrompt } from "../../layouts/trip-editor/trip-editor/extra/reload-prompt.component";
import { SaveButtons } from "../../layouts/trip-editor/trip-editor/extra/save-buttons.component";
import { ScheduleWarnings } from "../../layouts/trip-editor/trip-editor/extra/schedule-warnings.component";
import { toTripFormValues, type TripFormValues } from "../../model/trip-form.model";
import type { TripSubmission } from "../../model/trip-input.model";
import { useClock } from "../../store/clock.hooks";
import { useIsOffline, useServices } from "../../store/session/session.hooks";
import { hasConcurrentEdit, useSaveTrip } from "../../store/trip-editor/save-trip.hooks";
import { listServerFormErrors, useTripForm } from "../../store/trip-editor/trip-form.hooks";
import { EditorFrame } from "./editor-frame.component";
import { UnsavedChangesGuard } from "./unsaved-changes-guard.component";

interface TripFormScreenProps {
	title: string;
	/** Read once. */
	initialValues: TripFormValues;
	/** The live state of the trip that is edited. Undefined for a new trip. */
	trip?: Trip;
	/** The trip whose remaining legs the new trip covers. */
	coveredTripId?: string;
}

export function TripFormScreen({ title, initialValues, trip, coveredTripId }: TripFormScreenProps) {
	const { device } = useServices();
	const { now } = useClock();
	const { isShort } = useWindowLayout();
	const isOffline = useIsOffline();
	const [tripId] = useState(() => trip?.id ?? device.createUuid());
	// The version that the form was loaded from. Only a reload advances it.
	const [baseTrip, setBaseTrip] = useState(trip);
	const [rejectionCount, setRejectionCount] = useState(0);
	const form = useTripForm(tripId, initialValues);
	const saveCommand = useSaveTrip(tripId, baseTrip?.version);
	const { requestSave, confirmationSheet } = useSaveConfirmation(trip, saveTrip);
	useLeaveAfterSave(saveCommand.isSuccess, trip ? null : tripId);

	const closedMessage = trip && !saveCommand.isSuccess ? checkEdit(trip, now)?.message : undefined;
	const isStale =
		trip !== undefined && baseTrip !== undefined && !closedMessage && hasConcurrentEdit(baseTrip, trip, saveCommand);
	const isErrorOnFields = listServerFormErrors(saveCommand.error).length > 0;

	function countRejection() {
		setRejectionCount((count) => count + 1);
	}

	function saveTrip(submission: TripSubmission) {
		saveCommand.mutate(submission, {
			onError(error) {
				for (const { path, message } of listServerFormErrors(error)) form.setError(path, { type: "server", message });
				countRejection();
			},
		});
	}

	function submitForm({ publish }: { publish: boolean }) {
		Keyboard.dismiss();
		void form.handleSubmit((input) => requestSave({ ...input, publish }), countRejection)();
	}

	function reloadTrip(latestTrip: Trip, values: TripFormValues) {
		setBaseTrip(latestTrip);
		saveCommand.reset();
		form.reset(toTripFormValues(latestTrip));
		form.reset(values, { keepDefaultValues: true });
	}

	const saveButtons = (
		<SaveButtons
			isDraft={!baseTrip || baseTrip.status === "draft"}
			isInHeader={isShort}
			pendingSubmission={saveCommand.isPending ? saveCommand.variables : undefined}
			disabled={isOffline || closedMessage !== undefined}
			onSave={submitForm}
		/>
	);

	return (
		<EditorFrame title={title} actions={isShort && saveButtons}>
			{closedMessage !== undefined && <Banner flush tone="error" message={closedMessage} />}
			{isStale && (
				<ReloadPrompt
					form={form}
					baseTrip={baseTrip}
					latestTrip={trip}
					onReload={(values) => reloadTrip(trip, values)}
				/>
			)}
			<TripEditorLayout
				form={form}
				trip={trip}
				isSaving={saveCommand.isPending}
				rejectionCount={rejectionCount}
				warnings={<ScheduleWarnings form={form} trip={trip} excludedTripId={coveredTripId ?? tripId} />}
				status={<SaveStatus error={isErrorOnFields || closedMessage ? null : saveCommand.error} isStale={isStale} />}
				buttons={!isShort && saveButtons}
			/>
			{confirmationSheet}
			<OverlapWarning command={saveCommand} onOverride={saveTrip} />
			<UnsavedChangesGuard
				hasUnsavedChanges={form.formState.isDirty && !saveCommand.isSuccess}
				isSaving={saveCommand.isPending}
			/>
		</EditorFrame>
	);
}

/** Opens a created trip, or returns from an edit. It runs as an effect, after the unsaved-changes guard has turned off. */
function useLeaveAfterSave(isSaved: boolean, createdTripId: string | null): void {
	const navigation = useNavigation();
	const isFocused = useIsFocused();
	useEffect(() => {
		if (!isSaved || !isFocused) return;
		navigation.dispatch(
			createdTripId ? StackActions.replace("TripDetail", { tripId: createdTripId }) : StackActions.pop(),
		);
	}, [isSaved, isFocused, createdTripId, navigation]);
}
