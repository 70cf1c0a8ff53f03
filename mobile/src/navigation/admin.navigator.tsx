import { AircraftScene } from "../scenes/aircraft/aircraft.component";
import { CalendarScene } from "../scenes/calendar/calendar.component";
import { ThreadScene } from "../scenes/messages/thread.component";
import { ThreadsScene } from "../scenes/messages/threads.component";
import { InboxScene } from "../scenes/notifications/inbox.component";
import { NoticeScene } from "../scenes/notifications/notice.component";
import { NotificationSettingsScene } from "../scenes/notifications/notification-settings.component";
import { SettingsScene } from "../scenes/settings/settings.component";
import { TripEditorScene } from "../scenes/trip-editor/trip-editor.component";
import { TripDetailScene } from "../scenes/trips/trip-detail.component";
import { TripHistoryScene } from "../scenes/trips/trip-history.component";
import { TripsScene } from "../scenes/trips/trips.component";
import { UserDetailScene } from "../scenes/users/user-detail.component";
import { UsersScene } from "../scenes/users/users.component";
import { useMessagesBadgeCount } from "../store/messages/badge-count.hooks";
import { useDeletionRequestCount } from "../store/users/deletion-request-count.hooks";
import { Stack, StackNavigator, Tab, TabNavigator } from "./navigators";

export function AdminNavigator() {
	return (
		<StackNavigator>
			<Stack.Screen name="Home" component={AdminTabs} />
			<Stack.Screen name="TripDetail" component={TripDetailScene} />
			<Stack.Screen name="TripHistory" component={TripHistoryScene} />
			<Stack.Screen name="TripEditor" component={TripEditorScene} />
			<Stack.Screen name="Thread" component={ThreadScene} />
			<Stack.Screen name="UserDetail" component={UserDetailScene} />
			<Stack.Screen name="Inbox" component={InboxScene} />
			<Stack.Screen name="Notice" component={NoticeScene} />
			<Stack.Screen name="NotificationSettings" component={NotificationSettingsScene} />
			<Stack.Screen name="Aircraft" component={AircraftScene} />
		</StackNavigator>
	);
}

function AdminTabs() {
	const messagesBadgeCount = useMessagesBadgeCount();
	const deletionRequestCount = useDeletionRequestCount();
	return (
		<TabNavigator>
			<Tab.Screen name="Trips" component={TripsScene} />
			<Tab.Screen name="Calendar" component={CalendarScene} />
			<Tab.Screen name="Messages" component={ThreadsScene} options={{ tabBarBadge: messagesBadgeCount }} />
			<Tab.Screen name="Users" component={UsersScene} options={{ tabBarBadge: deletionRequestCount }} />
			<Tab.Screen name="Settings" component={SettingsScene} />
		</TabNavigator>
	);
}
