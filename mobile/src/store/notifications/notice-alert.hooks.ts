import { type NoticeReference, toNoticeReference } from "@crewlark/domain/notifications/notice-target";
import type { NoticeText } from "@crewlark/domain/notifications/notice-wording";
import { useEffect, useEffectEvent } from "react";
import { queryKeys } from "../queries/query-keys";
import { useServices, useSession } from "../session/session.hooks";

export type NoticeAlert = NoticeText & { reference: NoticeReference };

/** Calls `handleAlert` once for each notice that may interrupt the user, whether its push or its frame arrives first. */
export function useNoticeAlerts(handleAlert: (alert: NoticeAlert) => void): void {
	const { device, push } = useServices();
	const { user, realtime, refreshQueries } = useSession();
	const onAlert = useEffectEvent(handleAlert);

	useEffect(() => {
		const alertedNoticeIds = new Set<string>();

		function alertOnce({ title, body }: NoticeText, reference: NoticeReference): void {
			if (alertedNoticeIds.has(reference.noticeId)) return;
			alertedNoticeIds.add(reference.noticeId);
			onAlert({ title, body, reference });
		}

		const subscriptions = [
			realtime.onFrame((frame) => {
				// In the background the system displays the push.
				if (frame.type === "notice.created" && frame.data.showBanner && device.isForeground()) {
					alertOnce(frame.data, toNoticeReference(frame.data));
				}
			}),
			push.onPushReceived((receivedPush) => {
				if (receivedPush.data.recipientId !== user.id) return;
				// When the push precedes its frame, the socket may have missed the change.
				if (!alertedNoticeIds.has(receivedPush.data.noticeId)) refreshQueries([queryKeys.all]);
				alertOnce(receivedPush, receivedPush.data);
			}),
		];
		return () => subscriptions.forEach((unsubscribe) => unsubscribe());
	}, [device, push, realtime, refreshQueries, user.id]);
}
