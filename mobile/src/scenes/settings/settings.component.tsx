import { useNavigation } from "@react-navigation/native";
import { ScreenHeader } from "../../components/screen/screen-header.component";
import { Screen } from "../../components/screen/screen.component";
import { SettingsLayout } from "../../layouts/settings/settings";
import { useProfile, useServices } from "../../store/session/session.hooks";

export function SettingsScene() {
	const navigation = useNavigation();
	const profile = useProfile();
	const { device } = useServices();
	return (
		<Screen header={<ScreenHeader title="Settings" />}>
			<SettingsLayout
				profile={profile}
				appVersion={device.appVersion}
				onOpenNotifications={() => navigation.navigate("NotificationSettings")}
				onOpenAircraft={() => navigation.navigate("Aircraft")}
			/>
		</Screen>
	);
}
