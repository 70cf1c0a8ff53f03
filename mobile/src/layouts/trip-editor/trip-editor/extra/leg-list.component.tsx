import { MAX_LEG_COUNT } from "@crewlark/domain/trips/trip-input.schema";
import { useCallback, useEffect, useState } from "react";
import { type FieldErrors, useController, useFormState } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../../components/button.component";
import { Text } from "../../../../components/text.component";
import { appendReturnLeg, findReturnAirportCode, insertLeg, setLocalTime } from "../../../../model/leg-edits.model";
import { type EndpointPosition, getPickerTime, type LegSide, type LegValues } from "../../../../model/leg-values.model";
import { SPACING } from "../../../../model/metrics.model";
import { useFrequentAirports } from "../../../../store/airports/airport.hooks";
import { useClock } from "../../../../store/clock.hooks";
import type { TripForm } from "../../../../store/trip-editor/trip-form.hooks";
import { type EndpointErrors, LegFields } from "./leg-fields.component";
import { LegSheet, type LegSheetState } from "./leg-sheet.component";
import type { RegisterSection } from "./scroll-to-error.hooks";

export function LegList({ form, registerSection }: { form: TripForm; registerSection: RegisterSection }) {
	const { control, getValues, trigger } = form;
	const { today } = useClock();
	const frequentAirports = useFrequentAirports();
	const [sheet, setSheet] = useState<LegSheetState | null>(null);
	const {
		field: { value: legs, onChange: setLegs },
	} = useController({ control, name: "legs" });
	const { errors, isSubmitted } = useFormState({ control });
	// One leg can invalidate another, so every change checks all of them.
	useEffect(() => void trigger("legs"), [legs, trigger]);

	const chooseLocalTime = useCallback(
		(position: EndpointPosition, localTime: string) => setLegs(setLocalTime(getValues("legs"), position, localTime)),
		[getValues, setLegs],
	);
	const returnAirportCode = findReturnAirportCode(legs);

	function addLeg() {
		setLegs(insertLeg(legs, legs.length));
		setSheet({ kind: "airport", legIndex: legs.length, side: "arrival" });
	}

	return (
		<View style={styles.list}>
			{legs.map((leg, legIndex) => (
				<View key={legIndex} ref={(view) => registerSection(`legs.${legIndex}`, view)} collapsable={false}>
					<LegFields
						leg={leg}
						legIndex={legIndex}
						departureErrors={selectVisibleErrors(leg, errors.legs?.[legIndex], "departure", isSubmitted)}
						arrivalErrors={selectVisibleErrors(leg, errors.legs?.[legIndex], "arrival", isSubmitted)}
						expectedLocalTime={getPickerTime(legs, { legIndex, side: "departure" }, today)}
						today={today}
						onOpenSheet={setSheet}
						onChooseLocalTime={chooseLocalTime}
					/>
				</View>
			))}
			{legs.length < MAX_LEG_COUNT ? (
				<View style={styles.buttons}>
					<Button appearance="outline" size="small" icon="add" label="Add leg" onPress={addLeg} />
					{returnAirportCode !== null && (
						<Button
							appearance="outline"
							size="small"
							icon="return-down-back"
							label={`Return to ${returnAirportCode}`}
							onPress={() => setLegs(appendReturnLeg(legs))}
						/>
					)}
				</View>
			) : (
				<Text variant="secondary" color="textMuted">{`A trip has at most ${MAX_LEG_COUNT} legs.`}</Text>
			)}
			{sheet && (
				<LegSheet
					sheet={sheet}
					legs={legs}
					frequentAirports={frequentAirports}
					onLegsChange={setLegs}
					onSheetChange={setSheet}
				/>
			)}
		</View>
	);
}

/** A wrong value is reported at once, and a missing one only after a save. An airport without a time zone is wrong. */
function selectVisibleErrors(
	leg: LegValues,
	errors: FieldErrors<LegValues> | undefined,
	side: LegSide,
	isSubmitted: boolean,
): EndpointErrors {
	const { code, localTime } = leg[side];
	return {
		code: isSubmitted || code ? errors?.[side]?.code?.message : undefined,
		timeZone: code ? errors?.[side]?.timeZone?.message : undefined,
		localTime: isSubmitted || localTime ? errors?.[side]?.localTime?.message : undefined,
	};
}

const styles = StyleSheet.create({
	list: { gap: SPACING.md },
	buttons: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm, paddingVertical: SPACING.xs },
});
