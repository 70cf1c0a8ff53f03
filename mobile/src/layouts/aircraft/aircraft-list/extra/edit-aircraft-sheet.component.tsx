import { type Aircraft, aircraftTypeSchema } from "@crewlark/domain/aircraft/aircraft.schema";
import { zodResolver } from "@hookform/resolvers/zod";
import { Controller, useForm } from "react-hook-form";
import { z } from "zod";
import { Card } from "../../../../components/card.component";
import { CommandButton } from "../../../../components/command-button.component";
import { FormTextField } from "../../../../components/fields/form-text-field.component";
import { createSheet } from "../../../../components/sheets/sheet-host.component";
import { Sheet } from "../../../../components/sheets/sheet.component";
import { SwitchRow } from "../../../../components/toggle-rows.component";
import { useUpdateAircraft } from "../../../../store/aircraft/aircraft.hooks";

const aircraftFormSchema = z.object({ type: aircraftTypeSchema, active: z.boolean() });

export const EditAircraftSheet = createSheet(function EditAircraftSheet({
	aircraft,
	onClose,
}: {
	aircraft: Aircraft;
	onClose: () => void;
}) {
	const updateAircraft = useUpdateAircraft(aircraft);
	const { control, handleSubmit, formState } = useForm({
		resolver: zodResolver(aircraftFormSchema),
		defaultValues: { type: aircraft.type, active: aircraft.active },
	});
	const submitForm = handleSubmit((values) => updateAircraft.mutate(values, { onSuccess: onClose }));

	return (
		<Sheet
			title={aircraft.registration}
			hasUnsavedInput={formState.isDirty}
			onClose={onClose}
			footer={<CommandButton label="Save" command={updateAircraft} onPress={() => void submitForm()} />}
		>
			<FormTextField
				control={control}
				name="type"
				label="Aircraft type"
				hint="A correction shows on every trip of this aircraft."
				autoCapitalize="words"
			/>
			<Card>
				<Controller
					control={control}
					name="active"
					render={({ field }) => (
						<SwitchRow
							title="In service"
							description="A retired aircraft is no longer suggested for new trips"
							checked={field.value}
							onChange={field.onChange}
						/>
					)}
				/>
			</Card>
		</Sheet>
	);
});
