import type { NotificationPrefsUpdate } from "@crewlark/domain/notifications/notification-prefs.schema";
import { ScreenHeader } from "../../components/screen/screen-header.component";
import { Screen } from "../../components/screen/screen.component";
import { QueryView } from "../../components/states/query-view.component";
import { showToast } from "../../components/toast.component";
import { NotificationSettingsLayout } from "../../layouts/notifications/notification-settings";
import type { StackSceneProps } from "../../model/routes.model";
import { UnconfirmedCommandError } from "../../services/api.service";
import { getErrorMessage } from "../../store/error-message";
import { useEditablePrefs } from "../../store/notifications/notification-prefs.hooks";

export function NotificationSettingsScene({ navigation }: StackSceneProps<"NotificationSettings">) {
	const { query, savePrefs } = useEditablePrefs();

	function handleChange(update: NotificationPrefsUpdate): void {
		savePrefs(update).catch((error: unknown) => {
			const title =
				error instanceof UnconfirmedCommandError ? "That change wasn’t confirmed" : "That change wasn’t saved";
			showToast({ title, body: getErrorMessage(error), tone: "danger" });
		});
	}

	return (
		<Screen header={<ScreenHeader title="Notifications" onBack={() => navigation.goBack()} />}>
			<QueryView query={query}>
				{(prefs) => <NotificationSettingsLayout prefs={prefs} onChange={handleChange} />}
			</QueryView>
		</Screen>
	);
}
