import { createSheet } from "../../../../components/sheets/sheet-host.component";
import { showToast } from "../../../../components/toast.component";
import { useInviteUser } from "../../../../store/users/user-commands.hooks";
import { UserForm } from "../../user-form";

export const InviteUserSheet = createSheet(function InviteUserSheet({ onClose }: { onClose: () => void }) {
	const inviteUser = useInviteUser();
	return (
		<UserForm
			title="Invite user"
			subtitle="We’ll e-mail them how to sign in"
			defaultValues={{ name: "", email: "", phone: "", role: "contractor", crewType: null }}
			submitLabel="Send invitation"
			onSubmit={async (values) => {
				await inviteUser.mutateAsync(values);
				onClose();
				showToast({ title: "Invitation sent", body: values.email });
			}}
			onClose={onClose}
		/>
	);
});
