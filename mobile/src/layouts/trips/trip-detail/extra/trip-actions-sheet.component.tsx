import { getTripActions } from "@crewlark/domain/trips/trip-actions";
import { ActionSheet, type SheetAction } from "../../../../components/sheets/action-sheet.component";
import {
	canCoverRemainingLegs,
	formatCrewTypePlural,
	listAssignableCrewTypes,
} from "../../../../model/crew-roster.model";
import { useClock } from "../../../../store/clock.hooks";
import type { TripDetailProps } from "./trip-detail-handlers";

export function TripActionsSheet({ trip, handlers, onClose }: TripDetailProps & { onClose: () => void }) {
	const { now } = useClock();
	const { canEdit, canComplete, canCancel } = getTripActions(trip, now);
	const { openSheet, openEditor, openHistory } = handlers;

	const actions: (SheetAction | false)[] = [
		canEdit && { title: "Edit trip", icon: "create-outline", onPress: () => openEditor("edit") },
		canEdit && { title: "Delay", icon: "timer-outline", onPress: () => openSheet({ kind: "delay" }) },
		...listAssignableCrewTypes(trip, now).map((crewType): SheetAction => ({
			title: `Assign ${formatCrewTypePlural(crewType)}`,
			icon: "person-add-outline",
			onPress: () => openSheet({ kind: "assign", crewType }),
		})),
		canCoverRemainingLegs(trip, now) && {
			title: "Cover remaining legs",
			icon: "git-branch-outline",
			onPress: () => openEditor("cover"),
		},
		{ title: "Duplicate", icon: "copy-outline", onPress: () => openSheet({ kind: "duplicate" }) },
		{ title: "History", icon: "time-outline", onPress: openHistory },
		canComplete && { title: "Mark complete", icon: "flag-outline", onPress: () => openSheet({ kind: "complete" }) },
		canCancel && {
			title: "Cancel trip",
			icon: "close-circle-outline",
			destructive: true,
			onPress: () => openSheet({ kind: "cancel" }),
		},
	];
	return <ActionSheet title={trip.code} actions={actions.filter((action) => action !== false)} onClose={onClose} />;
}
