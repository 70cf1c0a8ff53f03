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
	const [isNewAircraft, setIsNewAircraft] = useState(false);
	const {
		field: { value: registration, onChange: setRegistration },
		fieldState,
	} = useController({ control, name: "aircraft.registration" });
	const knownType = useKnownAircraft(registration)?.type;
	useEffect(() => {
		if (knownType !== undefined) setValue("aircraft.type", knownType, { shouldValidate: true });
	}, [knownType, setValue]);

	function chooseAircraft(choice: AircraftChoice) {
		const isNewChoice = choice.type === undefined;
		setIsSheetOpen(false);
		setIsNewAircraft(isNewChoice);
		setRegistration(choice.registration);
		const keepsTypedType = isNewChoice && (isNewAircraft || registration === "");
		if (!keepsTypedType) setValue("aircraft.type", choice.type ?? "", { shouldDirty: true });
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
			{knownType === undefined ? (
				<FormTextField
					key={registration}
					control={control}
					name="aircraft.type"
					label="Aircraft type"
					placeholder={registration === "" ? "Filled in from the registration" : "Such as Gulfstream G650"}
					hint={isNewAircraft ? `Saving adds ${registration} to your aircraft.` : undefined}
					autoFocus={isNewAircraft}
					autoCapitalize="words"
					autoCorrect={false}
					enterKeyHint="done"
				/>
			) : (
				<StoredTypeField type={knownType} />
			)}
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

/** The type of a known aircraft. A press explains why a trip cannot change it. */
function StoredTypeField({ type }: { type: string }) {
	const [isHintVisible, setIsHintVisible] = useState(false);
	return (
		<SelectField
			label="Aircraft type"
			text={type}
			icon="lock-closed-outline"
			hint={isHintVisible ? "The type belongs to the aircraft. Correct it under Settings, Aircraft." : undefined}
			onPress={() => setIsHintVisible(true)}
		/>
	);
}

const styles = StyleSheet.create({ fields: { gap: SPACING.md } });
