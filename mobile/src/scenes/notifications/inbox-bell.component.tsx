import { useNavigation } from "@react-navigation/native";
import { IconButton } from "../../components/icon-button.component";
import { useUnreadNoticeCount } from "../../store/notifications/notice.hooks";
import { useActiveQuietStatus } from "../../store/notifications/notification-prefs.hooks";

export function InboxBell() {
	const navigation = useNavigation();
	const { data: unreadCount = 0 } = useUnreadNoticeCount();
	const isQuiet = useActiveQuietStatus() !== null;
	return (
		<IconButton
			icon={isQuiet ? "notifications-off-outline" : "notifications-outline"}
			label={unreadCount > 0 ? `Inbox, ${unreadCount} unread` : "Inbox"}
			badgeCount={unreadCount}
			onPress={() => navigation.navigate("Inbox")}
		/>
	);
}
