import { CalendarScene } from "../scenes/calendar/calendar.component";
import { OwnThreadScene } from "../scenes/messages/own-thread.component";
import { ThreadScene } from "../scenes/messages/thread.component";
import { MyTripsScene } from "../scenes/my-trips/my-trips.component";
import { PastTripsScene } from "../scenes/my-trips/past-trips.component";
import { InboxScene } from "../scenes/notifications/inbox.component";
import { NoticeScene } from "../scenes/notifications/notice.component";
import { NotificationSettingsScene } from "../scenes/notifications/notification-settings.component";
import { SettingsScene } from "../scenes/settings/settings.component";
import { TripDetailScene } from "../scenes/trips/trip-detail.component";
import { useMyTripsBadgeCount } from "../store/my-trips/badge-count.hooks";
import { useMessagesBadgeCount } from "../store/messages/badge-count.hooks";
import { Stack, StackNavigator, Tab, TabNavigator } from "./navigators";

export function ContractorNavigator() {
	return (
		<StackNavigator>
			<Stack.Screen name="Home" component={ContractorTabs} />
			<Stack.Screen name="TripDetail" component={TripDetailScene} />
			<Stack.Screen name="PastTrips" component={PastTripsScene} />
			<Stack.Screen name="Thread" component={ThreadScene} />
			<Stack.Screen name="Inbox" component={InboxScene} />
			<Stack.Screen name="Notice" component={NoticeScene} />
			<Stack.Screen name="NotificationSettings" component={NotificationSettingsScene} />
		</StackNavigator>
	);
}

function ContractorTabs() {
	const myTripsBadgeCount = useMyTripsBadgeCount();
	const messagesBadgeCount = useMessagesBadgeCount();
	return (
		<TabNavigator>
			<Tab.Screen name="MyTrips" component={MyTripsScene} options={{ tabBarBadge: myTripsBadgeCount }} />
			<Tab.Screen name="Calendar" component={CalendarScene} />
			<Tab.Screen name="Messages" component={OwnThreadScene} options={{ tabBarBadge: messagesBadgeCount }} />
			<Tab.Screen name="Settings" component={SettingsScene} />
		</TabNavigator>
	);
}
