import { useEffect, useState } from "react";
import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { FormTextField } from "../../../../components/fields/form-text-field.component";
import { SelectField } from "../../../../components/fields/select-field.component";
import { SPACING } from "../../../../model/metrics.model";
import { useKnownAircraft } from "../../../../store/trip-editor/trip-aircraft.hooks";
import type { TripForm } from "../../../../store/trip-editor/trip-form.hooks";
import { FieldRow } from "../../field-row.component";
import { type AircraftChoice, AircraftSheet } from "./aircraft-sheet.component";

/** The trip code, the registration and the aircraft type. */
export function AircraftFields({ form, savedAircraftId }: { form: TripForm; savedAircraftId?: string }) {
	const { control, setValue } = form;
	const [isSheetOpen, setIsSheetOpen] = useState(false);
	const {
		field: { value: registration, onChange: setRegistration },
		fieldState,
	} = useController({ control, name: "aircraft.registration" });
	const knownType = useKnownAircraft(registration)?.type;
	useEffect(() => {
		if (knownType !== undefined) setValue("aircraft.type", knownType, { shouldValidate: true });
	}, [knownType, setValue]);

	function chooseAircraft(choice: AircraftChoice) {
		setIsSheetOpen(false);
		setRegistration(choice.registration);
		// A type that the user typed stays. The type of the previous known aircraft does not.
		if (choice.type !== undefined || knownType !== undefined)
			setValue("aircraft.type", choice.type ?? "", { shouldDirty: true });
	}

	return (
		<View style={styles.fields}>
			<FieldRow>
				<FormTextField
					control={control}
					name="code"
					label="Trip code"
					placeholder="Automatic"
					autoCapitalize="characters"
					autoCorrect={false}
					enterKeyHint="done"
				/>
				<SelectField
					label="Registration"
					text={registration}
					icon="chevron-down"
					error={fieldState.error?.message}
					onPress={() => setIsSheetOpen(true)}
				/>
			</FieldRow>
			<FormTextField
				control={control}
				name="aircraft.type"
				label="Aircraft type"
				placeholder={registration === "" ? "Filled in from the registration" : "Such as Gulfstream G650"}
				readOnly={knownType !== undefined}
				icon={knownType === undefined ? undefined : "lock-closed-outline"}
				hint={getTypeHint(registration, knownType)}
				autoCapitalize="words"
				autoCorrect={false}
				enterKeyHint="done"
			/>
			{isSheetOpen && (
				<AircraftSheet
					value={registration}
					savedAircraftId={savedAircraftId}
					onSelect={chooseAircraft}
					onClose={() => setIsSheetOpen(false)}
				/>
			)}
		</View>
	);
}

function getTypeHint(registration: string, knownType: string | undefined): string | undefined {
	if (registration === "") return undefined;
	return knownType === undefined
		? `Saving adds ${registration} to your aircraft.`
		: "Correct a type under Settings, Aircraft.";
}

const styles = StyleSheet.create({ fields: { gap: SPACING.md } });
