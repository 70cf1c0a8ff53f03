import { checkSeatOffer, getAssignmentActions } from "@crewlark/domain/assignments/assignment-actions";
import { type Assignment, ASSIGNMENT_STATE_LABELS } from "@crewlark/domain/assignments/assignment.schema";
import { CREW_TYPE_LABELS } from "@crewlark/domain/users/user.schema";
import { useDialPhone } from "../../../../components/dial-phone.hooks";
import { ActionSheet, type SheetAction } from "../../../../components/sheets/action-sheet.component";
import { showToast } from "../../../../components/toast.component";
import { formatCrewTypePlural, listAssignmentFlags } from "../../../../model/crew-roster.model";
import { formatPhone } from "../../../../model/phone.model";
import { useClock } from "../../../../store/clock.hooks";
import { useReminder } from "../../../notifications/delivery-status/extra/reminder.hooks";
import type { TripDetailProps } from "./trip-detail-handlers";

interface AssignmentActionsSheetProps extends TripDetailProps {
	assignment: Assignment;
	onClose: () => void;
}

export function AssignmentActionsSheet({ trip, assignment, handlers, onClose }: AssignmentActionsSheetProps) {
	const { now } = useClock();
	const dialPhone = useDialPhone();
	const reminder = useReminder(trip, assignment);
	const { id: assignmentId, userId, userName, userPhone, userActive, crewType, state } = assignment;
	const { canReplace, canWithdraw } = getAssignmentActions(trip, assignment, now);
	const isInactiveOffer = listAssignmentFlags(trip, assignment, now).some(({ kind }) => kind === "inactive_offer");
	const canOfferSeat = state !== "accepted" && !checkSeatOffer(trip, crewType, now);

	const actions: (SheetAction | false)[] = [
		reminder !== null &&
			!isInactiveOffer && {
				title: `Remind${reminder.delayText}`,
				icon: "notifications-outline",
				disabled: reminder.isRateLimited,
				onPress: () =>
					reminder.sendReminder(() =>
						showToast({ title: "Reminder sent", body: `Its delivery shows under ${userName}.` }),
					),
			},
		userActive && {
			title: "Message",
			icon: "chatbubble-outline",
			isAvailableOffline: true,
			onPress: () => handlers.openThread(userId),
		},
		userPhone !== null && {
			title: "Call",
			description: formatPhone(userPhone),
			icon: "call-outline",
			isAvailableOffline: true,
			onPress: () => dialPhone(userPhone),
		},
		{ title: "View profile", icon: "person-outline", onPress: () => handlers.openUser(userId) },
		...assignment.overlappingTrips.map((overlappingTrip): SheetAction => ({
			title: `Open ${overlappingTrip.code}`,
			description: "Their overlapping trip",
			icon: "warning-outline",
			isAvailableOffline: true,
			onPress: () => handlers.openTrip(overlappingTrip.id),
		})),
		canOfferSeat && {
			title: `Offer to more ${formatCrewTypePlural(crewType)}`,
			icon: "person-add-outline",
			onPress: () => handlers.openSheet({ kind: "assign", crewType }),
		},
		canReplace && {
			title: "Replace",
			icon: "swap-horizontal",
			onPress: () => handlers.openSheet({ kind: "replace", assignmentId }),
		},
		canWithdraw && {
			title: "Remove from trip",
			icon: "person-remove-outline",
			destructive: true,
			onPress: () => handlers.openSheet({ kind: "withdraw", assignmentId }),
		},
	];
	return (
		<ActionSheet
			title={userName}
			subtitle={`${CREW_TYPE_LABELS[crewType]} · ${ASSIGNMENT_STATE_LABELS[state]}`}
			actions={actions.filter((action) => action !== false)}
			onClose={onClose}
		/>
	);
}
