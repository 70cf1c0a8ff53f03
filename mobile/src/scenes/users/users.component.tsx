import type { User } from "@crewlark/domain/users/user.schema";
import { useNavigation } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { Banner } from "../../components/banner.component";
import { HeaderAddButton, ScreenHeader } from "../../components/screen/screen-header.component";
import { Screen } from "../../components/screen/screen.component";
import { SplitView, useDetailSelection } from "../../components/screen/split-view.component";
import { EmptyState } from "../../components/states/empty-state.component";
import { UserListLayout } from "../../layouts/users/user-list";
import { InviteUserSheet } from "../../layouts/users/user-list/extra/invite-user-sheet.component";
import { UserFilterBar } from "../../layouts/users/user-list/extra/user-filter-bar.component";
import { formatCount } from "../../model/plural.model";
import type { UserFilters } from "../../model/user-filters.model";
import { useDeletionRequestCount } from "../../store/users/deletion-request-count.hooks";
import { useUserList } from "../../store/users/user.hooks";
import { UserDetailPane } from "./user-detail-pane.component";

export function UsersScene() {
	const navigation = useNavigation();
	const pushDetailScreen = useCallback((userId: string) => navigation.navigate("UserDetail", { userId }), [navigation]);
	const { selection, openDetail, closeDetail } = useDetailSelection(pushDetailScreen);
	return (
		<SplitView
			main={<UserListPane selectedUserId={selection} onOpenUser={openDetail} />}
			detail={selection === null ? null : <UserDetailPane key={selection} userId={selection} onClose={closeDetail} />}
			placeholder={
				<EmptyState icon="person-outline" title="Select a person" description="See their contact details and trips." />
			}
			onCloseDetail={closeDetail}
		/>
	);
}

function UserListPane({
	selectedUserId,
	onOpenUser,
}: {
	selectedUserId: string | null;
	onOpenUser: (userId: string) => void;
}) {
	const [searchText, setSearchText] = useState("");
	const [filters, setFilters] = useState<UserFilters>({});
	const [isInviting, setIsInviting] = useState(false);
	const query = useUserList(searchText, filters);
	const deletionRequestCount = useDeletionRequestCount();
	const selectUser = useCallback(({ id }: User) => onOpenUser(id), [onOpenUser]);

	function replaceCriteria(nextFilters: UserFilters): void {
		setSearchText("");
		setFilters(nextFilters);
	}

	return (
		<Screen
			background="surface"
			header={
				<ScreenHeader title="Users" actions={<HeaderAddButton label="Invite" onPress={() => setIsInviting(true)} />} />
			}
			toolbar={
				<UserFilterBar
					searchText={searchText}
					filters={filters}
					onSearchTextChange={setSearchText}
					onFiltersChange={setFilters}
				/>
			}
		>
			{deletionRequestCount > 0 && !filters.deletionRequested && (
				<Banner
					flush
					tone="warning"
					icon="trash"
					message={formatCount(deletionRequestCount, "deletion request")}
					action={{ label: "Review", onPress: () => replaceCriteria({ deletionRequested: true }) }}
				/>
			)}
			<UserListLayout
				query={query}
				selectedUserId={selectedUserId}
				emptyTitle={filters.deletionRequested && deletionRequestCount === 0 ? "No deletion requests" : undefined}
				onSelect={selectUser}
				onClearFilters={() => replaceCriteria({})}
			/>
			{isInviting && <InviteUserSheet onClose={() => setIsInviting(false)} />}
		</Screen>
	);
}
