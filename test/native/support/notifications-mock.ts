// jest-expo has no mocks for the Android modules of expo-notifications.

export const AndroidImportance = { HIGH: 6, MAX: 7 };
export const IosAuthorizationStatus = { PROVISIONAL: 3 };
export const PermissionStatus = { GRANTED: "granted" };
export const DEFAULT_ACTION_IDENTIFIER = "expo.modules.notifications.actions.DEFAULT";

export const getPermissionsAsync = jest.fn();
export const requestPermissionsAsync = jest.fn(async () => ({ status: "granted" }));
export const getDevicePushTokenAsync = jest.fn(async () => ({ data: "device-token" }));
export const getLastNotificationResponse = jest.fn();
export const clearLastNotificationResponse = jest.fn(() => getLastNotificationResponse.mockReturnValue(null));

export const setNotificationHandler = jest.fn();
export const setNotificationChannelAsync = jest.fn();
export const dismissAllNotificationsAsync = jest.fn();
export const unregisterForNotificationsAsync = jest.fn();

const addListener = () => ({ remove: () => undefined });
export const addPushTokenListener = addListener;
export const addNotificationReceivedListener = addListener;
export const addNotificationResponseReceivedListener = addListener;

export function resetNotifications(): void {
	getPermissionsAsync.mockResolvedValue({ status: "granted" });
	clearLastNotificationResponse();
}
