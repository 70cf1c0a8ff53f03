import { getNoticeTarget, type NoticeTarget, toNoticeReference } from "@crewlark/domain/notifications/notice-target";
import type { Notice } from "@crewlark/domain/notifications/notice.schema";
import { useCallback } from "react";
import { Button } from "../../components/button.component";
import { ScreenHeader } from "../../components/screen/screen-header.component";
import { Screen } from "../../components/screen/screen.component";
import { SplitView, useDetailSelection } from "../../components/screen/split-view.component";
import { EmptyState } from "../../components/states/empty-state.component";
import { showErrorToast } from "../../components/toast.component";
import { InboxLayout } from "../../layouts/notifications/inbox";
import type { StackSceneProps } from "../../model/routes.model";
import {
	INBOX_KEY,
	useInbox,
	useOpenAllNotices,
	useOpenNotice,
	useUnreadNoticeCount,
} from "../../store/notifications/notice.hooks";
import { useDropLaterPagesOnUnmount } from "../../store/queries/paged-query.hooks";
import { useIsOffline, useSession } from "../../store/session/session.hooks";
import { AdminThreadPane } from "../messages/admin-thread-pane.component";
import { OwnThreadPane } from "../messages/own-thread.component";
import { TripDetailPane } from "../trips/trip-detail-pane.component";
import { useNavigateToTarget } from "./notice-navigation.hooks";
import { NoticePane } from "./notice.component";

export function InboxScene({ navigation }: StackSceneProps<"Inbox">) {
	const { role } = useSession().user;
	const query = useInbox();
	useDropLaterPagesOnUnmount(INBOX_KEY);
	const { mutate: openNotice } = useOpenNotice();
	const navigateToTarget = useNavigateToTarget();
	const getTarget = useCallback((notice: Notice) => getNoticeTarget(toNoticeReference(notice), role), [role]);
	const pushDetailScreen = useCallback(
		(notice: Notice) => navigateToTarget(getTarget(notice)),
		[getTarget, navigateToTarget],
	);
	const { selection, openDetail, closeDetail } = useDetailSelection(pushDetailScreen);
	const selectNotice = useCallback(
		(notice: Notice) => {
			openDetail(notice);
			if (notice.openedAt === null) openNotice(notice.id);
		},
		[openDetail, openNotice],
	);

	const header = (
		<ScreenHeader title="Inbox" onBack={() => navigation.goBack()} actions={query.data && <MarkAllReadButton />} />
	);
	const placeholder = <EmptyState icon="notifications-outline" title="Select a notification" />;
	return (
		<SplitView
			main={
				<Screen header={header} background="surface">
					<InboxLayout
						query={query}
						selectedNoticeId={selection?.id}
						onSelect={selectNotice}
						onOpenSettings={() => navigation.navigate("NotificationSettings")}
					/>
				</Screen>
			}
			detail={selection && <TargetPane target={getTarget(selection)} onClose={closeDetail} />}
			placeholder={query.data?.length === 0 ? undefined : placeholder}
			onCloseDetail={closeDetail}
		/>
	);
}

function MarkAllReadButton() {
	const isOffline = useIsOffline();
	const { data: unreadCount = 0 } = useUnreadNoticeCount();
	const openAllNotices = useOpenAllNotices();
	if (unreadCount === 0) return null;
	return (
		<Button
			appearance="ghost"
			size="small"
			label="Mark all read"
			disabled={isOffline || openAllNotices.isPending}
			onPress={() => openAllNotices.mutate(undefined, { onError: showErrorToast })}
		/>
	);
}

function TargetPane({ target, onClose }: { target: NoticeTarget; onClose: () => void }) {
	const { role } = useSession().user;
	switch (target.screen) {
		case "trip":
			return <TripDetailPane tripId={target.tripId} onClose={onClose} />;
		case "notice":
			return <NoticePane noticeId={target.noticeId} onClose={onClose} />;
		case "thread":
			if (role === "contractor") return <OwnThreadPane onBack={onClose} />;
			return <AdminThreadPane target={{ threadId: target.threadId }} onClose={onClose} />;
	}
}
