import { profileInputSchema, type User } from "@crewlark/domain/users/user.schema";
import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { CommandButton } from "../../../../components/command-button.component";
import { FormTextField } from "../../../../components/fields/form-text-field.component";
import { createSheet } from "../../../../components/sheets/sheet-host.component";
import { Sheet } from "../../../../components/sheets/sheet.component";
import { formatPhone } from "../../../../model/phone.model";
import { pickChangedValues } from "../../../../model/user.model";
import { useUpdateProfile } from "../../../../store/settings/profile-commands.hooks";

export const EditProfileSheet = createSheet(function EditProfileSheet({
	profile,
	onClose,
}: {
	profile: User;
	onClose: () => void;
}) {
	// Live updates change `profile` while the form is open.
	const [initialProfile] = useState(profile);
	const updateProfile = useUpdateProfile();
	const { control, formState, handleSubmit, setFocus } = useForm({
		resolver: zodResolver(profileInputSchema),
		defaultValues: { name: initialProfile.name, phone: formatPhone(initialProfile.phone ?? "") },
	});
	const submitForm = handleSubmit((values) =>
		updateProfile.mutate(pickChangedValues(initialProfile, values), { onSuccess: onClose }),
	);

	return (
		<Sheet
			title="Edit profile"
			hasUnsavedInput={formState.isDirty}
			onClose={onClose}
			footer={<CommandButton label="Save" command={updateProfile} onPress={() => void submitForm()} />}
		>
			<FormTextField
				control={control}
				name="name"
				label="Name"
				autoCapitalize="words"
				autoComplete="name"
				autoCorrect={false}
				enterKeyHint="next"
				submitBehavior="submit"
				onSubmitEditing={() => setFocus("phone")}
			/>
			<FormTextField
				control={control}
				name="phone"
				label="Phone"
				hint="Include the country code, so that admins can reach you abroad."
				inputMode="tel"
				autoComplete="tel"
			/>
		</Sheet>
	);
});
