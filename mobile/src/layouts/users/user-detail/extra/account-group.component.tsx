import { toLocalDate } from "@crewlark/domain/time/local-time";
import { formatDate, formatTimeAgo } from "@crewlark/domain/time/time-format";
import type { User } from "@crewlark/domain/users/user.schema";
import { CardGroup } from "../../../../components/card.component";
import { ListRow } from "../../../../components/list-row.component";
import { showErrorToast, showToast } from "../../../../components/toast.component";
import { useClock } from "../../../../store/clock.hooks";
import { useResendInvitation } from "../../../../store/users/user-commands.hooks";

interface AccountGroupProps {
	user: User;
	isOwnAccount: boolean;
	disabled: boolean;
	onDeactivate: () => void;
	onReactivate: () => void;
}

export function AccountGroup({ user, isOwnAccount, disabled, onDeactivate, onReactivate }: AccountGroupProps) {
	const { now, timeZone } = useClock();
	const resendInvitation = useResendInvitation(user.id);
	return (
		<CardGroup>
			<ListRow
				icon="person-add-outline"
				title="Added"
				value={formatDate(toLocalDate(user.createdAt, timeZone), "D MMM YYYY")}
			/>
			<ListRow
				icon="log-in-outline"
				title="Last sign-in"
				value={user.lastSignInAt ? formatTimeAgo(user.lastSignInAt, now) : "Never"}
			/>
			{user.active && user.lastSignInAt === null && (
				<ListRow
					icon="paper-plane-outline"
					title="Resend invitation"
					disabled={disabled || resendInvitation.isPending}
					onPress={() =>
						resendInvitation.mutate(undefined, {
							onSuccess: ({ email }) => showToast({ title: "Invitation sent", body: email ?? undefined }),
							onError: showErrorToast,
						})
					}
				/>
			)}
			{user.active && !isOwnAccount && (
				<ListRow
					destructive
					icon="remove-circle-outline"
					title="Deactivate account"
					disabled={disabled}
					onPress={onDeactivate}
				/>
			)}
			{!user.active && (
				<ListRow icon="refresh-outline" title="Reactivate account" disabled={disabled} onPress={onReactivate} />
			)}
		</CardGroup>
	);
}
