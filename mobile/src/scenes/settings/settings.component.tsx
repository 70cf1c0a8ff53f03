import { useNavigation } from "@react-navigation/native";
import { ScreenHeader } from "../../components/screen/screen-header.component";
import { Screen } from "../../components/screen/screen.component";
import { SettingsLayout } from "../../layouts/settings/settings";
import { useActiveQuietStatus } from "../../store/notifications/notification-prefs.hooks";
import { useProfile, useServices } from "../../store/session/session.hooks";

export function SettingsScene() {
	const navigation = useNavigation();
	const profile = useProfile();
	const { device } = useServices();
	const quietStatus = useActiveQuietStatus();
	return (
		<Screen header={<ScreenHeader title="Settings" />}>
			<SettingsLayout
				profile={profile}
				quietStatus={quietStatus}
				appVersion={device.appVersion}
				onOpenNotifications={() => navigation.navigate("NotificationSettings")}
				onOpenAircraft={() => navigation.navigate("Aircraft")}
			/>
		</Screen>
	);
}
