import { useNavigation } from "@react-navigation/native";
import { CardGroup } from "../../components/card.component";
import { ListRow } from "../../components/list-row.component";
import { ScreenHeader } from "../../components/screen/screen-header.component";
import { Screen } from "../../components/screen/screen.component";
import { ScrollBody } from "../../components/screen/scroll-body.component";
import { useProfile, useSessionManager } from "../../store/session/session.hooks";

export function SettingsScene() {
	const navigation = useNavigation();
	const sessionManager = useSessionManager();
	const { role } = useProfile();
	return (
		<Screen header={<ScreenHeader title="Settings" />}>
			<ScrollBody>
				<CardGroup>
					<ListRow
						icon="notifications-outline"
						title="Notifications"
						onPress={() => navigation.navigate("NotificationSettings")}
					/>
					{role === "admin" && (
						<ListRow icon="airplane-outline" title="Aircraft" onPress={() => navigation.navigate("Aircraft")} />
					)}
					<ListRow icon="log-out-outline" title="Sign out" onPress={() => void sessionManager.signOut()} />
				</CardGroup>
			</ScrollBody>
		</Screen>
	);
}
