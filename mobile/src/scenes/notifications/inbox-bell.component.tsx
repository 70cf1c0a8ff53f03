import { useNavigation } from "@react-navigation/native";
import { IconButton } from "../../components/icon-button.component";

export function InboxBell() {
	const navigation = useNavigation();
	return <IconButton icon="notifications-outline" label="Inbox" onPress={() => navigation.navigate("Inbox")} />;
}
