import { ScreenHeader } from "../../components/screen/screen-header.component";
import { Screen } from "../../components/screen/screen.component";

export function NotificationSettingsScene() {
	return <Screen header={<ScreenHeader title="NotificationSettings" />}>{null}</Screen>;
}
