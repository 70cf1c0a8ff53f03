import { ConsoleScene } from "../scenes/console/console.component";
import { NoticeScene } from "../scenes/notifications/notice.component";
import { NotificationSettingsScene } from "../scenes/notifications/notification-settings.component";
import { SettingsScene } from "../scenes/settings/settings.component";
import { TripDetailScene } from "../scenes/trips/trip-detail.component";
import { TripHistoryScene } from "../scenes/trips/trip-history.component";
import { TripsScene } from "../scenes/trips/trips.component";
import { Stack, StackNavigator, Tab, TabNavigator } from "./navigators";

export function DeveloperNavigator() {
	return (
		<StackNavigator>
			<Stack.Screen name="Home" component={DeveloperTabs} />
			<Stack.Screen name="TripDetail" component={TripDetailScene} />
			<Stack.Screen name="TripHistory" component={TripHistoryScene} />
			<Stack.Screen name="Notice" component={NoticeScene} />
			<Stack.Screen name="NotificationSettings" component={NotificationSettingsScene} />
		</StackNavigator>
	);
}

function DeveloperTabs() {
	return (
		<TabNavigator>
			<Tab.Screen name="Console" component={ConsoleScene} />
			<Tab.Screen name="Trips" component={TripsScene} />
			<Tab.Screen name="Settings" component={SettingsScene} />
		</TabNavigator>
	);
}
