import { StackActions, useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { IconButton } from "../../components/icon-button.component";
import { ScreenHeader } from "../../components/screen/screen-header.component";
import { Screen } from "../../components/screen/screen.component";
import { QueryView } from "../../components/states/query-view.component";
import { TripDetailLayout } from "../../layouts/trips/trip-detail";
import { DraftFooter } from "../../layouts/trips/trip-detail/extra/draft-footer.component";
import type { TripDetailHandlers } from "../../layouts/trips/trip-detail/extra/trip-detail-handlers";
import { TripSheet } from "../../layouts/trips/trip-detail/extra/trip-sheet.component";
import type { TripSheetState } from "../../model/trip-sheet.model";
import { useSession } from "../../store/session/session.hooks";
import { useTrip } from "../../store/trips/trip.hooks";

export interface AdminTripPaneProps {
	tripId: string;
	initialSheet?: TripSheetState;
	onClose: () => void;
}

/** A trip as an admin manages it. It is read-only for a developer. */
export function AdminTripPane({ tripId, initialSheet, onClose }: AdminTripPaneProps) {
	const navigation = useNavigation();
	const isReadOnly = useSession().user.role !== "admin";
	const query = useTrip(tripId);
	const [sheet, setSheet] = useState<TripSheetState | null>(initialSheet ?? null);
	const tripCode = query.data?.code;
	const managedTrip = isReadOnly ? undefined : query.data;

	const handlers: TripDetailHandlers = {
		openSheet: setSheet,
		openEditor: (mode) => navigation.navigate("TripEditor", { mode, tripId }),
		openHistory: () => navigation.navigate("TripHistory", { tripId }),
		openThread: (contractorId) => navigation.navigate("Thread", { contractorId, tripCode }),
		openUser: (userId) => navigation.navigate("UserDetail", { userId }),
		openTrip: (otherTripId) => navigation.dispatch(StackActions.push("TripDetail", { tripId: otherTripId })),
	};

	return (
		<Screen
			header={
				<ScreenHeader
					title={tripCode ?? "Trip"}
					onBack={onClose}
					actions={
						managedTrip && (
							<IconButton icon="ellipsis-vertical" label="Trip actions" onPress={() => setSheet({ kind: "actions" })} />
						)
					}
				/>
			}
			footer={
				managedTrip?.status === "draft" && <DraftFooter trip={managedTrip} onEdit={() => handlers.openEditor("edit")} />
			}
		>
			<QueryView query={query}>
				{(trip) => (
					<TripDetailLayout trip={trip} isReadOnly={isReadOnly} handlers={handlers} onRefresh={query.refetch} />
				)}
			</QueryView>
			{managedTrip && sheet && (
				<TripSheet sheet={sheet} trip={managedTrip} handlers={handlers} onClose={() => setSheet(null)} />
			)}
		</Screen>
	);
}
