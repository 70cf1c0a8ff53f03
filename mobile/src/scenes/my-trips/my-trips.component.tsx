import { useNavigation } from "@react-navigation/native";
import { ScreenHeader } from "../../components/screen/screen-header.component";
import { Screen } from "../../components/screen/screen.component";
import { SplitView, useDetailSelection } from "../../components/screen/split-view.component";
import { QueryView } from "../../components/states/query-view.component";
import { MyTripsLayout } from "../../layouts/my-trips/my-trips";
import { buildMyTripsSections } from "../../model/my-trips.model";
import { useClock } from "../../store/clock.hooks";
import { useMyCurrentTrips, useMyPastTrips } from "../../store/my-trips/my-trips.hooks";
import { useNoticeCards } from "../../store/notifications/notice.hooks";
import { InboxBell } from "../notifications/inbox-bell.component";
import { NoticePane } from "../notifications/notice.component";
import { TripDetailPane } from "../trips/trip-detail-pane.component";
import { TripPlaceholder } from "../trips/trip-placeholder.component";
import { useMessageAdmin } from "./message-admin.hooks";

interface Selection {
	kind: "trip" | "notice";
	id: string;
}

export function MyTripsScene() {
	const navigation = useNavigation();
	const { now } = useClock();
	const messageAdmin = useMessageAdmin();
	const currentQuery = useMyCurrentTrips();
	const pastQuery = useMyPastTrips();
	const noticeQuery = useNoticeCards();
	const { selection, openDetail, closeDetail } = useDetailSelection<Selection>(({ kind, id }) => {
		if (kind === "trip") navigation.navigate("TripDetail", { tripId: id });
		else navigation.navigate("Notice", { noticeId: id });
	});

	const sections = buildMyTripsSections(currentQuery.data ?? [], pastQuery.data ?? [], now);
	const notices = noticeQuery.data ?? [];
	const hasNoCurrentCards = currentQuery.data?.length === 0 && notices.length === 0;
	const isEmpty = hasNoCurrentCards && pastQuery.data?.length === 0;
	// The empty state must not show before the past trips have loaded.
	const requiredQuery = hasNoCurrentCards && pastQuery.data === undefined ? pastQuery : currentQuery;

	return (
		<SplitView
			main={
				<Screen header={<ScreenHeader title="My Trips" actions={<InboxBell />} />}>
					<QueryView query={requiredQuery}>
						{() => (
							<MyTripsLayout
								sections={sections}
								pastTripCount={Math.max(pastQuery.firstPage?.totalCount ?? 0, sections.past.length)}
								notices={notices}
								selectedId={selection?.id}
								onOpenTrip={(id) => openDetail({ kind: "trip", id })}
								onOpenNotice={(id) => openDetail({ kind: "notice", id })}
								onOpenPastTrips={() => navigation.navigate("PastTrips")}
								onMessageAdmin={messageAdmin}
								onRefresh={() => Promise.all([currentQuery.refetch(), pastQuery.refetch(), noticeQuery.refetch()])}
							/>
						)}
					</QueryView>
				</Screen>
			}
			detail={selection && <SelectionPane selection={selection} onClose={closeDetail} />}
			placeholder={isEmpty ? undefined : <TripPlaceholder />}
			onCloseDetail={closeDetail}
		/>
	);
}

function SelectionPane({ selection: { kind, id }, onClose }: { selection: Selection; onClose: () => void }) {
	return kind === "trip" ? (
		<TripDetailPane tripId={id} onClose={onClose} />
	) : (
		<NoticePane key={id} noticeId={id} onClose={onClose} />
	);
}
