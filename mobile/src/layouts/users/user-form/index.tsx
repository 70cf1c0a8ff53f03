import { ApiError } from "@crewlark/domain/api/api-error";
import { invitationInputSchema } from "@crewlark/domain/users/user.schema";
import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { Controller, useForm, useWatch } from "react-hook-form";
import type { ScrollView } from "react-native";
import type { z } from "zod";
import { CommandButton } from "../../../components/command-button.component";
import { FormTextField } from "../../../components/fields/form-text-field.component";
import type { SheetHeaderProps } from "../../../components/sheets/sheet-header.component";
import { Sheet } from "../../../components/sheets/sheet.component";
import type { AccountValues } from "../../../store/users/user-commands.hooks";
import { CrewTypeField, RoleField } from "./extra/role-fields.component";

interface UserFormProps extends SheetHeaderProps {
	defaultValues: z.input<typeof invitationInputSchema>;
	emailHint?: string;
	submitLabel: string;
	/** The field errors of a rejection are shown on their fields. */
	onSubmit: (values: AccountValues) => Promise<void>;
}

/** The sheet that invites or edits a user. Render it in a component wrapped by `createSheet`. */
export function UserForm({ defaultValues, emailHint, submitLabel, onSubmit, ...header }: UserFormProps) {
	const [submitError, setSubmitError] = useState<Error | null>(null);
	const { control, formState, handleSubmit, setError, setFocus } = useForm({
		resolver: zodResolver(invitationInputSchema),
		defaultValues,
	});
	const isContractor = useWatch({ control, name: "role" }) === "contractor";

	// An invalid text field takes focus. The role and the crew type cannot, so their errors are scrolled into view.
	const scrollRef = useRef<ScrollView>(null);
	const { errors, submitCount } = formState;
	const hasTextError = Boolean(errors.name ?? errors.email ?? errors.phone);
	const revealChoiceError = useEffectEvent(() => {
		if (!hasTextError && (errors.role ?? errors.crewType)) scrollRef.current?.scrollToEnd();
	});
	useEffect(() => revealChoiceError(), [submitCount]);

	function showRejection(error: Error): void {
		if (!(error instanceof ApiError && error.fields)) return setSubmitError(error);
		for (const [field, message] of Object.entries(error.fields)) {
			setError(field as keyof AccountValues, { message }, { shouldFocus: true });
		}
	}

	const submitForm = handleSubmit((values) => {
		setSubmitError(null);
		return onSubmit({ ...values, crewType: isContractor ? values.crewType : null }).catch(showRejection);
	});

	return (
		<Sheet
			{...header}
			scrollRef={scrollRef}
			hasUnsavedInput={formState.isDirty}
			footer={
				<CommandButton
					label={submitLabel}
					command={{ isPending: formState.isSubmitting, error: submitError }}
					onPress={() => void submitForm()}
				/>
			}
		>
			<FormTextField
				control={control}
				name="name"
				label="Name"
				autoCapitalize="words"
				autoComplete="off"
				autoCorrect={false}
				enterKeyHint="next"
				submitBehavior="submit"
				onSubmitEditing={() => setFocus("email")}
			/>
			<FormTextField
				control={control}
				name="email"
				label="E-mail"
				hint={emailHint}
				inputMode="email"
				autoCapitalize="none"
				autoComplete="off"
				autoCorrect={false}
				enterKeyHint="next"
				submitBehavior="submit"
				onSubmitEditing={() => setFocus("phone")}
			/>
			<FormTextField
				control={control}
				name="phone"
				label="Phone"
				placeholder="Optional, with country code"
				inputMode="tel"
				autoComplete="off"
			/>
			<Controller
				control={control}
				name="role"
				render={({ field, fieldState }) => (
					<RoleField value={field.value} error={fieldState.error?.message} onChange={field.onChange} />
				)}
			/>
			{isContractor && (
				<Controller
					control={control}
					name="crewType"
					render={({ field, fieldState }) => (
						<CrewTypeField value={field.value} error={fieldState.error?.message} onChange={field.onChange} />
					)}
				/>
			)}
		</Sheet>
	);
}
