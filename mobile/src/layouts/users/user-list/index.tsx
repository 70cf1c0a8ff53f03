import type { User } from "@crewlark/domain/users/user.schema";
import { PagedList } from "../../../components/screen/paged-list.component";
import { EmptyState } from "../../../components/states/empty-state.component";
import type { PagedQuery } from "../../../store/queries/paged-query.hooks";
import { UserRow } from "./extra/user-row.component";

interface UserListLayoutProps {
	query: PagedQuery<User>;
	selectedUserId: string | null;
	emptyTitle?: string;
	onSelect: (user: User) => void;
	onClearFilters: () => void;
}

/** The unfiltered list always contains the signed-in user, so only a search or a filter empties it. */
export function UserListLayout({
	query,
	selectedUserId,
	emptyTitle = "No one matches",
	onSelect,
	onClearFilters,
}: UserListLayoutProps) {
	return (
		<PagedList
			query={query}
			appearance="rows"
			renderItem={(user) => <UserRow user={user} selected={user.id === selectedUserId} onSelect={onSelect} />}
			emptyState={
				<EmptyState
					icon="people-outline"
					title={emptyTitle}
					action={{ label: "Show everyone", appearance: "outline", onPress: onClearFilters }}
				/>
			}
		/>
	);
}
