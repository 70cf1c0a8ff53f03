import { useNavigation } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { Keyboard } from "react-native";
import { HeaderAddButton, ScreenHeader } from "../../components/screen/screen-header.component";
import { Screen } from "../../components/screen/screen.component";
import { SplitView, useDetailSelection } from "../../components/screen/split-view.component";
import { TripListLayout, type TripSelection } from "../../layouts/trips/trip-list";
import { TripFilterBar } from "../../layouts/trips/trip-list/extra/trip-filter-bar.component";
import { TripListEmptyState } from "../../layouts/trips/trip-list/extra/trip-list-empty-state.component";
import { DEFAULT_TRIP_FILTERS } from "../../model/trip-list.model";
import { useSession } from "../../store/session/session.hooks";
import { useAttentionCount, useTripList } from "../../store/trips/trip-list.hooks";
import { InboxBell } from "../notifications/inbox-bell.component";
import { TripDetailPane } from "./trip-detail-pane.component";
import { TripPlaceholder } from "./trip-placeholder.component";

export function TripsScene() {
	const navigation = useNavigation();
	const isReadOnly = useSession().user.role !== "admin";
	const [filters, setFilters] = useState(DEFAULT_TRIP_FILTERS);
	const query = useTripList(filters);
	const attentionCount = useAttentionCount();
	const { selection, selectionKey, selectTrip, closeDetail } = useTripSelection();
	const openEditor = () => navigation.navigate("TripEditor", { mode: "create" });

	const header = isReadOnly ? (
		<ScreenHeader title="Trips" />
	) : (
		<ScreenHeader
			title="Trips"
			leading={<InboxBell />}
			actions={<HeaderAddButton label="New trip" onPress={openEditor} />}
		/>
	);

	return (
		<SplitView
			main={
				<Screen
					header={header}
					toolbar={<TripFilterBar filters={filters} attentionCount={attentionCount} onChange={setFilters} />}
				>
					<TripListLayout
						// The result of new filters starts at the top.
						key={JSON.stringify(query.loadedFilters)}
						query={query}
						selectedTripId={selection?.tripId}
						isReadOnly={isReadOnly}
						onSelect={selectTrip}
						emptyState={
							<TripListEmptyState
								filters={query.loadedFilters}
								isReadOnly={isReadOnly}
								onCreateTrip={openEditor}
								onClearFilters={() => setFilters(DEFAULT_TRIP_FILTERS)}
							/>
						}
					/>
				</Screen>
			}
			detail={selection && <TripDetailPane key={selectionKey} {...selection} onClose={closeDetail} />}
			placeholder={<TripPlaceholder />}
			onCloseDetail={closeDetail}
		/>
	);
}

/** `selectionKey` changes on every selection, so that the trip already open can reopen its `initialSheet`. */
function useTripSelection() {
	const navigation = useNavigation();
	const pushDetailScreen = useCallback(
		(params: TripSelection) => navigation.navigate("TripDetail", params),
		[navigation],
	);
	const { selection, openDetail, closeDetail } = useDetailSelection(pushDetailScreen);
	const [selectionKey, setSelectionKey] = useState(0);
	const selectTrip = useCallback(
		(nextSelection: TripSelection) => {
			Keyboard.dismiss();
			setSelectionKey((key) => key + 1);
			openDetail(nextSelection);
		},
		[openDetail],
	);
	return { selection, selectionKey, selectTrip, closeDetail };
}
