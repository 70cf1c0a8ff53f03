import { diffTrips } from "@crewlark/domain/trips/trip-change";
import type { Trip } from "@crewlark/domain/trips/trip.schema";
import { useState } from "react";
import { useFormState } from "react-hook-form";
import { Banner } from "../../../../components/banner.component";
import { ButtonRow } from "../../../../components/button-row.component";
import { Button } from "../../../../components/button.component";
import { Card } from "../../../../components/card.component";
import { createSheet } from "../../../../components/sheets/sheet-host.component";
import { Sheet } from "../../../../components/sheets/sheet.component";
import { Text } from "../../../../components/text.component";
import { ChangeList } from "../../../../components/trips/change-list.component";
import { mergeTripForms } from "../../../../model/trip-form-merge.model";
import { toTripFormValues, type TripFormValues } from "../../../../model/trip-form.model";
import type { TripForm } from "../../../../store/trip-editor/trip-form.hooks";
import { StaleTripNotice } from "../../stale-trip-notice.component";

interface ReloadPromptProps {
	form: TripForm;
	baseTrip: Trip;
	latestTrip: Trip;
	/** Receives the values that the form should show on top of `latestTrip`. */
	onReload: (values: TripFormValues) => void;
}

/** The notice of another admin's save. Reloading a form that has edits asks whether to keep them. */
export function ReloadPrompt(props: ReloadPromptProps) {
	const { form, baseTrip, latestTrip, onReload } = props;
	const { isDirty } = useFormState({ control: form.control });
	const [isSheetOpen, setIsSheetOpen] = useState(false);
	return (
		<>
			<StaleTripNotice
				baseTrip={baseTrip}
				latestTrip={latestTrip}
				onReload={() => (isDirty ? setIsSheetOpen(true) : onReload(toTripFormValues(latestTrip)))}
			/>
			{isSheetOpen && <ReloadSheet {...props} onClose={() => setIsSheetOpen(false)} />}
		</>
	);
}

const ReloadSheet = createSheet(function ReloadSheet({
	form,
	baseTrip,
	latestTrip,
	onReload,
	onClose,
}: ReloadPromptProps & { onClose: () => void }) {
	const changes = diffTrips(baseTrip, latestTrip);
	const latestValues = toTripFormValues(latestTrip);
	const { values, conflicts } = mergeTripForms(toTripFormValues(baseTrip), form.getValues(), latestValues);
	return (
		<Sheet
			title="Keep your edits?"
			subtitle={`${latestTrip.updatedByName} saved first`}
			onClose={onClose}
			footer={
				<>
					{conflicts.length > 0 && (
						<Banner
							tone="warning"
							message={`You both changed ${conflicts.join(" and ")}. If you keep your edits, yours replaces theirs.`}
						/>
					)}
					<ButtonRow>
						<Button appearance="outline" label="Discard mine" onPress={() => onReload(latestValues)} />
						<Button label="Keep my edits" onPress={() => onReload(values)} />
					</ButtonRow>
				</>
			}
		>
			{changes.length > 0 && (
				<Card padded>
					<ChangeList changes={changes} />
				</Card>
			)}
			<Text>Reloading brings in their version. Your edits can stay on top of it, for you to check and save.</Text>
		</Sheet>
	);
});
