import { countCodePoints } from "@crewlark/domain/api/common.schema";
import {
	type Assignment,
	declineReasonSchema,
	MAX_DECLINE_REASON_LENGTH,
} from "@crewlark/domain/assignments/assignment.schema";
import { formatSeat } from "@crewlark/domain/trips/crew-fill";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useWatch } from "react-hook-form";
import { z } from "zod";
import { ButtonRow } from "../../../../components/button-row.component";
import { Button } from "../../../../components/button.component";
import { FormTextField } from "../../../../components/fields/form-text-field.component";
import { createSheet } from "../../../../components/sheets/sheet-host.component";
import { Sheet } from "../../../../components/sheets/sheet.component";
import { CommandStatus } from "../../../../components/states/command-status.component";
import { Text } from "../../../../components/text.component";
import { useDeclineAssignment } from "../../../../store/my-trips/trip-responses.hooks";
import { useIsOffline } from "../../../../store/session/session.hooks";

const declineFormSchema = z.object({ reason: declineReasonSchema });

interface DeclineSheetProps {
	tripCode: string;
	assignment: Assignment;
	onDeclined?: (assignment: Assignment) => void;
	onClose: () => void;
}

export const DeclineSheet = createSheet(function DeclineSheet({
	tripCode,
	assignment,
	onDeclined,
	onClose,
}: DeclineSheetProps) {
	const isOffline = useIsOffline();
	const declineAssignment = useDeclineAssignment(assignment, onDeclined);
	const { control, handleSubmit, formState } = useForm({
		resolver: zodResolver(declineFormSchema),
		defaultValues: { reason: "" },
		mode: "onChange",
	});
	const reasonLength = countCodePoints(useWatch({ control, name: "reason" }).trim());
	const submitForm = handleSubmit(({ reason }) => declineAssignment.mutate(reason, { onSuccess: onClose }));
	const isAccepted = assignment.state === "accepted";

	return (
		<Sheet
			title={`Decline ${tripCode}?`}
			hasUnsavedInput={formState.isDirty}
			onClose={onClose}
			footer={
				<>
					<CommandStatus error={declineAssignment.error} />
					<ButtonRow>
						<Button appearance="outline" label={isAccepted ? "Keep trip" : "Keep offer"} onPress={onClose} />
						<Button
							appearance="danger"
							label="Decline trip"
							loading={declineAssignment.isPending}
							disabled={isOffline}
							onPress={() => void submitForm()}
						/>
					</ButtonRow>
				</>
			}
		>
			<Text>{`You give up the ${formatSeat(assignment.crewType)}. Only an admin can offer it again.`}</Text>
			<FormTextField
				control={control}
				name="reason"
				label="Reason (optional)"
				hint={`Other crew won’t see this · ${reasonLength}/${MAX_DECLINE_REASON_LENGTH}`}
				multiline
			/>
		</Sheet>
	);
});
