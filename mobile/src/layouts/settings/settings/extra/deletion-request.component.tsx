import type { Role } from "@crewlark/domain/users/user.schema";
import { CommandButton } from "../../../../components/command-button.component";
import { ConfirmSheet } from "../../../../components/sheets/confirm-sheet.component";
import { DeletionRequestCard } from "../../../../components/users/deletion-request-card.component";
import { DeletionSummary } from "../../../../components/users/deletion-summary.component";
import { useSetDeletionRequest } from "../../../../store/settings/profile-commands.hooks";

export function RequestDeletionSheet({ role, onClose }: { role: Role; onClose: () => void }) {
	const setDeletionRequest = useSetDeletionRequest();
	return (
		<ConfirmSheet
			destructive
			title="Request account deletion?"
			message={`${describePendingRequest(role)} Until then you can take the request back.`}
			confirmLabel="Send request"
			cancelLabel="Keep account"
			command={setDeletionRequest}
			onConfirm={() => setDeletionRequest.mutate({ isRequested: true }, { onSuccess: onClose })}
			onClose={onClose}
		>
			<DeletionSummary />
		</ConfirmSheet>
	);
}

export function PendingDeletionRequest({ role, requestedAt }: { role: Role; requestedAt: string }) {
	const setDeletionRequest = useSetDeletionRequest();
	return (
		<DeletionRequestCard requestedAt={requestedAt} message={describePendingRequest(role)}>
			<CommandButton
				appearance="outline"
				label="Take back request"
				command={setDeletionRequest}
				onPress={() => setDeletionRequest.mutate({ isRequested: false })}
			/>
		</DeletionRequestCard>
	);
}

function describePendingRequest(role: Role): string {
	return `Your account works as usual until ${role === "admin" ? "another" : "an"} admin completes the deletion.`;
}
