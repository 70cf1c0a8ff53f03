import type { TripSummary } from "@crewlark/domain/trips/trip.schema";
import type { User } from "@crewlark/domain/users/user.schema";
import { useState } from "react";
import { ConfirmSheet } from "../../../../components/sheets/confirm-sheet.component";
import { CheckboxRow } from "../../../../components/toggle-rows.component";
import { useCompleteDeletion, useDeactivateUser, useReactivateUser } from "../../../../store/users/user-commands.hooks";
import { AcceptedTrips } from "./accepted-trips.component";
import { DeletionSummary } from "../../../../components/users/deletion-summary.component";

interface AccountSheetProps {
	user: User;
	trips: TripSummary[];
	onClose: () => void;
}

export function DeactivateUserSheet({ user, trips, onClose }: AccountSheetProps) {
	const deactivateUser = useDeactivateUser(user.id);
	const [withdrawAccepted, setWithdrawAccepted] = useState(true);
	const offerConsequence = user.role === "contractor" ? " Their open offers are withdrawn." : "";
	return (
		<ConfirmSheet
			destructive
			title={`Deactivate ${user.name}?`}
			message={`They are signed out at once and can’t sign in until an admin reactivates them.${offerConsequence}`}
			confirmLabel="Deactivate"
			cancelLabel="Keep active"
			command={deactivateUser}
			onConfirm={() => deactivateUser.mutate({ withdrawAccepted }, { onSuccess: onClose })}
			onClose={onClose}
		>
			<AcceptedTrips trips={trips} caption="Accepted future trips">
				<CheckboxRow
					title="Withdraw from these too"
					description={withdrawAccepted ? "Their seats open again" : "They keep their seats, but get no updates"}
					highlighted={withdrawAccepted}
					checked={withdrawAccepted}
					onChange={setWithdrawAccepted}
				/>
			</AcceptedTrips>
		</ConfirmSheet>
	);
}

export function ReactivateUserSheet({ user, onClose }: Omit<AccountSheetProps, "trips">) {
	const reactivateUser = useReactivateUser(user.id);
	return (
		<ConfirmSheet
			title={`Reactivate ${user.name}?`}
			message={
				user.role === "contractor"
					? "They can sign in and be offered trips again. Offers and seats that were withdrawn don’t come back."
					: "They can sign in again, with the same role as before."
			}
			confirmLabel="Reactivate"
			cancelLabel="Keep inactive"
			command={reactivateUser}
			onConfirm={() => reactivateUser.mutate(undefined, { onSuccess: onClose })}
			onClose={onClose}
		/>
	);
}

export function CompleteDeletionSheet({ user, trips, onClose }: AccountSheetProps) {
	const completeDeletion = useCompleteDeletion(user.id);
	return (
		<ConfirmSheet
			destructive
			title={`Delete ${user.name}’s account?`}
			message="This can’t be undone. They are signed out, and their e-mail address can be invited again."
			confirmLabel="Delete account"
			cancelLabel="Keep account"
			command={completeDeletion}
			onConfirm={() => completeDeletion.mutate(undefined, { onSuccess: onClose })}
			onClose={onClose}
		>
			<DeletionSummary />
			<AcceptedTrips trips={trips} caption="They are withdrawn from" />
		</ConfirmSheet>
	);
}
