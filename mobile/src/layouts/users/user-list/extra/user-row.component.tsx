import type { User } from "@crewlark/domain/users/user.schema";
import { memo } from "react";
import { Avatar } from "../../../../components/avatar.component";
import { ListRow } from "../../../../components/list-row.component";
import { formatUserRole } from "../../../../model/user.model";
import { useSession } from "../../../../store/session/session.hooks";
import { UserBadges } from "./user-badges.component";

interface UserRowProps {
	user: User;
	selected: boolean;
	onSelect: (user: User) => void;
}

/** Memoised, so that a new page does not render every mounted row. */
export const UserRow = memo(function UserRow({ user, selected, onSelect }: UserRowProps) {
	const isOwnAccount = useSession().user.id === user.id;
	return (
		<ListRow
			leading={<Avatar name={user.name} />}
			title={user.name}
			description={isOwnAccount ? `${formatUserRole(user)} · You` : formatUserRole(user)}
			highlighted={selected}
			onPress={() => onSelect(user)}
		>
			<UserBadges user={user} />
		</ListRow>
	);
});
