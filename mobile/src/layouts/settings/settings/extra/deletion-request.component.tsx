import type { Role } from "@crewlark/domain/users/user.schema";
import { Button } from "../../../../components/button.component";
import { ConfirmSheet } from "../../../../components/sheets/confirm-sheet.component";
import { CommandStatus } from "../../../../components/states/command-status.component";
import { DeletionRequestCard } from "../../../../components/users/deletion-request-card.component";
import { DeletionSummary } from "../../../../components/users/deletion-summary.component";
import { useIsOffline } from "../../../../store/session/session.hooks";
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
	const isOffline = useIsOffline();
	const setDeletionRequest = useSetDeletionRequest();
	return (
		<DeletionRequestCard requestedAt={requestedAt} message={describePendingRequest(role)}>
			<CommandStatus error={setDeletionRequest.error} />
			<Button
				appearance="outline"
				label="Take back request"
				loading={setDeletionRequest.isPending}
				disabled={isOffline}
				onPress={() => setDeletionRequest.mutate({ isRequested: false })}
			/>
		</DeletionRequestCard>
	);
}

function describePendingRequest(role: Role): string {
	return `Your account works as usual until ${role === "admin" ? "another" : "an"} admin completes the deletion.`;
}
