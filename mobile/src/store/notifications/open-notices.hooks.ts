import type { Notice } from "@crewlark/domain/notifications/notice.schema";
import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { useApi, useIsOffline, useServices } from "../session/session.hooks";
import { useTrip } from "../trips/trip.hooks";
import { useIsForeground } from "./foreground.hooks";
import { useOpenNotice, useUnreadNoticeCount } from "./notice.hooks";

/** True while the user is looking at the calling screen and the server can record that. */
function useCanOpenNotices(): boolean {
	const isFocused = useIsFocused();
	const isForeground = useIsForeground();
	const isOffline = useIsOffline();
	return isFocused && isForeground && !isOffline;
}

/**
 * Marks the trip's notices as opened while the user is looking at its current values. An opened notice is no longer
 * pushed or mailed, so stale data does not count. Each new notice refetches the unread count, which repeats the request.
 */
export function useOpenTripNotices(tripId: string): void {
	const api = useApi();
	const { device } = useServices();
	const { isSuccess, isFetching, refetch: refetchTrip } = useTrip(tripId);
	const { data: unreadCount = 0, dataUpdatedAt: countedAtMs } = useUnreadNoticeCount();
	const shouldOpen = useCanOpenNotices() && isSuccess && !isFetching && unreadCount > 0;

	// The socket may have died in the background, so the trip is reread before its notices are opened.
	useEffect(
		() =>
			device.onForegroundChange((isForeground) => {
				if (isForeground) void refetchTrip();
			}),
		[device, refetchTrip],
	);

	useEffect(() => {
		// A failure leaves the notices unread, which is the safe state.
		if (shouldOpen) api.openNotices({ body: { tripId } }).catch(() => undefined);
	}, [api, tripId, shouldOpen, countedAtMs]);
}

/** Marks `notice` as opened while the user is looking at it. */
export function useOpenVisibleNotice(notice: Notice | undefined): void {
	const { mutate: openNotice } = useOpenNotice();
	const unopenedId = useCanOpenNotices() && notice?.openedAt === null ? notice.id : null;
	useEffect(() => {
		if (unopenedId) openNotice(unopenedId);
	}, [openNotice, unopenedId]);
}
