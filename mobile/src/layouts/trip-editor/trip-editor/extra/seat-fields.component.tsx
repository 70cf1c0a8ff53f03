import { formatSeat } from "@crewlark/domain/trips/crew-fill";
import { listDroppedOffers } from "@crewlark/domain/trips/requirement-edits";
import { MAX_SEATS_PER_CREW_TYPE } from "@crewlark/domain/trips/trip-input.schema";
import type { Trip } from "@crewlark/domain/trips/trip.schema";
import { CREW_TYPE_LABELS, CREW_TYPES, type CrewType } from "@crewlark/domain/users/user.schema";
import { Divider } from "@ui-kitten/components";
import { Fragment } from "react";
import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { Banner } from "../../../../components/banner.component";
import { FieldError } from "../../../../components/fields/field-frame.component";
import { SectionHeader } from "../../../../components/section-header.component";
import { Text } from "../../../../components/text.component";
import { formatCount } from "../../../../model/plural.model";
import { toRequirements } from "../../../../model/trip-form.model";
import type { TripForm } from "../../../../store/trip-editor/trip-form.hooks";
import { STEP_BUTTON_PADDING, StepButton } from "./step-button.component";

export function SeatFields({ form: { control }, trip }: { form: TripForm; trip?: Trip }) {
	const {
		field: { value: seats, onChange },
		fieldState: { error },
	} = useController({ control, name: "seats" });
	const seatCount = Object.values(seats).reduce((sum, count) => sum + count, 0);
	const droppedOffers = listDroppedOffers(trip?.assignments ?? [], toRequirements(seats));

	return (
		<View style={styles.section}>
			<SectionHeader
				title="Crew needed"
				trailing={
					<Text variant="secondary" color="textMuted">
						{formatCount(seatCount, "seat")}
					</Text>
				}
			/>
			{error?.message !== undefined && <FieldError message={error.message} />}
			{CREW_TYPES.map((crewType, index) => (
				<Fragment key={crewType}>
					{index > 0 && <Divider />}
					<SeatStepper
						crewType={crewType}
						count={seats[crewType]}
						acceptedCount={
							trip?.requirements.find((requirement) => requirement.crewType === crewType)?.acceptedCount ?? 0
						}
						onChange={(count) => onChange({ ...seats, [crewType]: count })}
					/>
				</Fragment>
			))}
			{droppedOffers.length > 0 && (
				<Banner
					tone="warning"
					message={`Saving withdraws ${formatCount(droppedOffers.length, "offer")}: ${droppedOffers.map(({ userName }) => userName).join(", ")}.`}
				/>
			)}
		</View>
	);
}

interface SeatStepperProps {
	crewType: CrewType;
	count: number;
	acceptedCount: number;
	onChange: (count: number) => void;
}

function SeatStepper({ crewType, count, acceptedCount, onChange }: SeatStepperProps) {
	const seatName = formatSeat(crewType);
	return (
		<View role="group" aria-label={`${CREW_TYPE_LABELS[crewType]} seats`} style={styles.stepper}>
			<View style={styles.label}>
				<Text color={count > 0 ? "text" : "textMuted"}>{CREW_TYPE_LABELS[crewType]}</Text>
				{acceptedCount > 0 && (
					<Text
						variant="secondary"
						color={count < acceptedCount ? "errorText" : "success"}
					>{`${acceptedCount} accepted`}</Text>
				)}
			</View>
			{count > 0 && (
				<>
					<StepButton isTinted icon="remove" label={`Remove a ${seatName}`} onPress={() => onChange(count - 1)} />
					<Text
						role="status"
						aria-live="polite"
						aria-label={formatCount(count, seatName)}
						variant="input"
						weight="bold"
						align="center"
						style={styles.count}
					>
						{String(count)}
					</Text>
				</>
			)}
			<StepButton
				isTinted={count > 0}
				icon="add"
				label={`Add a ${seatName}`}
				disabled={count >= MAX_SEATS_PER_CREW_TYPE}
				onPress={() => onChange(count + 1)}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	section: { gap: 2 },
	stepper: { flexDirection: "row", alignItems: "center", marginRight: -STEP_BUTTON_PADDING },
	label: { flex: 1 },
	count: { minWidth: 28 },
});
