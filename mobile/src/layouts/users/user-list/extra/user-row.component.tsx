import type { User } from "@crewlark/domain/users/user.schema";
import { Avatar } from "../../../../components/avatar.component";
import { ListRow } from "../../../../components/list-row.component";
import { formatUserRole } from "../../../../model/user.model";
import { useSession } from "../../../../store/session/session.hooks";
import { UserBadges } from "./user-badges.component";

export function UserRow({ user, selected, onPress }: { user: User; selected: boolean; onPress: () => void }) {
	const isOwnAccount = useSession().user.id === user.id;
	return (
		<ListRow
			leading={<Avatar name={user.name} />}
			title={user.name}
			description={isOwnAccount ? `${formatUserRole(user)} · You` : formatUserRole(user)}
			highlighted={selected}
			onPress={onPress}
		>
			<UserBadges user={user} />
		</ListRow>
	);
}
