import type { User } from "@crewlark/domain/users/user.schema";
import { useState } from "react";
import { createSheet } from "../../../../components/sheets/sheet-host.component";
import { formatPhone } from "../../../../model/phone.model";
import { pickChangedValues } from "../../../../model/user.model";
import { useUpdateUser } from "../../../../store/users/user-commands.hooks";
import { UserForm } from "../../user-form";

export const EditUserSheet = createSheet(function EditUserSheet({
	user,
	onClose,
}: {
	user: User;
	onClose: () => void;
}) {
	// Live updates change `user` while the form is open.
	const [initialUser] = useState(user);
	const updateUser = useUpdateUser(user.id);
	const { name, email, phone, role, crewType } = initialUser;
	return (
		<UserForm
			title="Edit user"
			defaultValues={{ name, email: email ?? "", phone: formatPhone(phone ?? ""), role, crewType }}
			emailHint={user.active ? describeEmailChange(user) : undefined}
			submitLabel="Save"
			onSubmit={async (values) => {
				await updateUser.mutateAsync(pickChangedValues(initialUser, values));
				onClose();
			}}
			onClose={onClose}
		/>
	);
});

function describeEmailChange({ lastSignInAt }: User): string {
	return lastSignInAt ? "Changing it signs this account out everywhere." : "A corrected address gets a new invitation.";
}
