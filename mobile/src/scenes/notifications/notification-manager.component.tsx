import { isUrgentKind } from "@crewlark/domain/notifications/notice-kind";
import { getNoticeTarget, type NoticeReference } from "@crewlark/domain/notifications/notice-target";
import { showToast } from "../../components/toast.component";
import { PermissionSheet } from "../../layouts/notifications/permission-sheet";
import { useIsThreadOpen } from "../../store/messages/open-thread.hooks";
import { useNoticeAlerts } from "../../store/notifications/notice-alert.hooks";
import { useInbox, useOpenNotice } from "../../store/notifications/notice.hooks";
import { useDeviceTimeZoneSync, useNotificationPrefs } from "../../store/notifications/notification-prefs.hooks";
import { usePermissionPrompt } from "../../store/notifications/permission-prompt.hooks";
import { useIsGatewayConfigured, usePushStateSync } from "../../store/notifications/push-state.hooks";
import { usePushTaps } from "../../store/notifications/push-tap.hooks";
import { useSession } from "../../store/session/session.hooks";
import { useNavigateToTarget } from "./notice-navigation.hooks";

/** Mounted once per session. Handles the permission, the device token, banners and tapped pushes. */
export function NotificationManager() {
	const { user } = useSession();
	const navigateToTarget = useNavigateToTarget();
	const openNotice = useOpenNotice();
	const isThreadOpen = useIsThreadOpen();
	const { isPromptOpen, closePrompt } = usePermissionPrompt();

	async function showNotice(reference: NoticeReference): Promise<void> {
		navigateToTarget(getNoticeTarget(reference, user.role));
		// A failure leaves the notice unread, which is the safe state.
		await openNotice.mutateAsync(reference.noticeId).catch(() => undefined);
	}

	usePushStateSync();
	useDeviceTimeZoneSync();
	usePushTaps(showNotice);
	useNoticeAlerts(({ title, body, reference }) => {
		if (reference.threadId && isThreadOpen(reference.threadId)) return;
		const tone = isUrgentKind(reference.kind) ? "danger" : "info";
		showToast({ title, body, tone, onPress: () => void showNotice(reference) });
	});

	return (
		<>
			<OfflineDataLoader />
			{isPromptOpen && <PermissionSheet onClose={closePrompt} />}
		</>
	);
}

/** Keeps the inbox and the notification settings saved for offline use, whether or not the user opens them. */
function OfflineDataLoader() {
	useInbox();
	useNotificationPrefs();
	useIsGatewayConfigured();
	return null;
}
