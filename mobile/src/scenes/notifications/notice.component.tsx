import { useNavigation } from "@react-navigation/native";
import { ScreenHeader } from "../../components/screen/screen-header.component";
import { Screen } from "../../components/screen/screen.component";
import { QueryView } from "../../components/states/query-view.component";
import { NoticeDetailLayout } from "../../layouts/notifications/notice-detail";
import type { StackSceneProps } from "../../model/routes.model";
import { useNotice } from "../../store/notifications/notice.hooks";
import { useOpenVisibleNotice } from "../../store/notifications/open-notices.hooks";
import { useMessageAdmin } from "../my-trips/message-admin.hooks";

export function NoticeScene({ route, navigation }: StackSceneProps<"Notice">) {
	return <NoticePane noticeId={route.params.noticeId} onClose={() => navigation.goBack()} />;
}

/** A notice whose trip the user cannot open, as a pushed screen or as a side pane. */
export function NoticePane({ noticeId, onClose }: { noticeId: string; onClose: () => void }) {
	const navigation = useNavigation();
	const messageAdmin = useMessageAdmin();
	const query = useNotice(noticeId);
	useOpenVisibleNotice(query.data);

	return (
		<Screen header={<ScreenHeader title={query.data?.trip?.code ?? "Notice"} onBack={onClose} />}>
			<QueryView query={query}>
				{(notice) => (
					<NoticeDetailLayout
						notice={notice}
						onOpenTrip={(tripId) => navigation.navigate("TripDetail", { tripId })}
						onMessageAdmin={messageAdmin}
					/>
				)}
			</QueryView>
		</Screen>
	);
}
