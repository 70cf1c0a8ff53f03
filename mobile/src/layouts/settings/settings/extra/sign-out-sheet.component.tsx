import { Banner } from "../../../../components/banner.component";
import { ConfirmSheet } from "../../../../components/sheets/confirm-sheet.component";
import { formatCount } from "../../../../model/plural.model";
import { usePendingMessageCount } from "../../../../store/messages/message-queue.hooks";
import { useIsOffline, useSessionManager } from "../../../../store/session/session.hooks";

export function SignOutSheet({ onClose }: { onClose: () => void }) {
	const sessionManager = useSessionManager();
	const isOffline = useIsOffline();
	const pendingMessageCount = usePendingMessageCount();
	return (
		<ConfirmSheet
			title="Sign out?"
			message="This device stops getting notifications, and its saved data is removed."
			confirmLabel="Sign out"
			cancelLabel="Stay signed in"
			destructive={pendingMessageCount > 0}
			onConfirm={() => void sessionManager.signOut()}
			onClose={onClose}
		>
			{pendingMessageCount > 0 && (
				<Banner
					tone="error"
					message={`${formatCount(pendingMessageCount, "pending message")} will be deleted without being sent.`}
				/>
			)}
			{isOffline && (
				<Banner
					tone="warning"
					icon="cloud-offline-outline"
					message="You’re offline. Signing in again needs a connection."
				/>
			)}
		</ConfirmSheet>
	);
}
