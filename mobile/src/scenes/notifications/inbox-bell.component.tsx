import { useNavigation } from "@react-navigation/native";
import { IconButton } from "../../components/icon-button.component";
import { useUnreadNoticeCount } from "../../store/notifications/notice.hooks";

export function InboxBell() {
	const navigation = useNavigation();
	const { data: unreadCount = 0 } = useUnreadNoticeCount();
	return (
		<IconButton
			icon="notifications-outline"
			label={unreadCount > 0 ? `Inbox, ${unreadCount} unread` : "Inbox"}
			badgeCount={unreadCount}
			onPress={() => navigation.navigate("Inbox")}
		/>
	);
}
