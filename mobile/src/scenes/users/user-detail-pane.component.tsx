import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useDialPhone } from "../../components/dial-phone.hooks";
import { IconButton } from "../../components/icon-button.component";
import { ScreenHeader } from "../../components/screen/screen-header.component";
import { Screen } from "../../components/screen/screen.component";
import { EmptyState } from "../../components/states/empty-state.component";
import { QueryView } from "../../components/states/query-view.component";
import { UserDetailLayout } from "../../layouts/users/user-detail";
import { EditUserSheet } from "../../layouts/users/user-detail/extra/edit-user-sheet.component";
import { useUser, useUserTrips } from "../../store/users/user.hooks";

/** A user's page, as a pushed screen or as a side pane. */
export function UserDetailPane({ userId, onClose }: { userId: string; onClose: () => void }) {
	const navigation = useNavigation();
	const dialPhone = useDialPhone();
	const userQuery = useUser(userId);
	const tripsQuery = useUserTrips(userId);
	const [isEditing, setIsEditing] = useState(false);
	const editableUser = userQuery.data?.deletedAt ? undefined : userQuery.data;

	return (
		<Screen
			header={
				<ScreenHeader
					title="Profile"
					onBack={onClose}
					actions={
						editableUser && <IconButton icon="create-outline" label="Edit user" onPress={() => setIsEditing(true)} />
					}
				/>
			}
		>
			<QueryView query={userQuery}>
				{(user) =>
					user.deletedAt ? (
						<EmptyState
							icon="person-remove-outline"
							title="This account has been deleted"
							description={`Its messages and past trips now show as “${user.name}”.`}
							action={{ label: "Done", onPress: onClose }}
						/>
					) : (
						<UserDetailLayout
							user={user}
							tripsQuery={tripsQuery}
							onRefresh={() => Promise.all([userQuery.refetch(), tripsQuery.refetch()])}
							onMessage={() => navigation.navigate("Thread", { contractorId: userId })}
							onCall={dialPhone}
							onOpenTrip={(tripId) => navigation.navigate("TripDetail", { tripId })}
						/>
					)
				}
			</QueryView>
			{isEditing && editableUser && <EditUserSheet user={editableUser} onClose={() => setIsEditing(false)} />}
		</Screen>
	);
}
