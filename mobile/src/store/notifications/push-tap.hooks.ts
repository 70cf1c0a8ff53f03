import type { PushData } from "@crewlark/domain/notifications/notice-target";
import { useEffect, useEffectEvent } from "react";
import { queryKeys } from "../queries/query-keys";
import { useServices, useSession } from "../session/session.hooks";

const LAST_TAP_KEY = "lastTappedNoticeId";

/** Calls `openNotice` for each tapped push of the signed-in user, including one that was tapped before sign-in. */
export function usePushTaps(openNotice: (data: PushData) => Promise<void>): void {
	const { push } = useServices();
	const { user, storage, signal, refreshQueries } = useSession();

	const handleTap = useEffectEvent(async (data: PushData) => {
		if (data.recipientId === user.id) {
			// The socket may have died in the background, leaving cached data older than the push.
			refreshQueries([queryKeys.all]);
			await openNotice(data);
		}
		// When the restored session turns out to have expired, the tap stays pending for the next sign-in.
		if (signal.aborted) return;
		push.clearPendingTap();
		await storage.setItem(LAST_TAP_KEY, data.noticeId);
	});

	useEffect(() => {
		async function handlePendingTap(): Promise<void> {
			const data = push.getPendingTap();
			// Android redelivers the launch intent when a killed app is reopened from the recent-apps list.
			if (data && data.noticeId !== (await storage.getItem(LAST_TAP_KEY))) await handleTap(data);
		}
		void handlePendingTap();
		return push.onPushTapped((data) => void handleTap(data));
	}, [push, storage]);
}
