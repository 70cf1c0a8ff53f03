import type { DeviceTokenInput } from "@crewlark/domain/notifications/device-token.schema";
import { type PushData, pushDataSchema } from "@crewlark/domain/notifications/notice-target";
import { SECOND_MS } from "@crewlark/domain/time/duration";
import { isDevice } from "expo-device";
import * as Notifications from "expo-notifications";
import type { PushPermission } from "../model/push-state.model";
import type { PushService } from "./push.service";

/** iOS leaves a token request pending while APNs is unreachable. A later token arrives through the token listener. */
export const TOKEN_TIMEOUT_MS = 10 * SECOND_MS;

export function createExpoPushService(platform: DeviceTokenInput["platform"]): PushService {
	let latestToken: unknown;

	// The app shows its own banner in the foreground.
	Notifications.setNotificationHandler({
		handleNotification: () =>
			Promise.resolve({
				shouldShowBanner: false,
				shouldShowList: false,
				shouldPlaySound: false,
				shouldSetBadge: false,
			}),
	});
	// Android 13 shows the permission prompt only after a channel exists.
	const channelCreation = platform === "android" ? createAndroidChannels() : Promise.resolve();

	return {
		async getPermission() {
			await channelCreation;
			return toPushPermission(await Notifications.getPermissionsAsync());
		},

		async requestPermission() {
			await channelCreation;
			return toPushPermission(await Notifications.requestPermissionsAsync());
		},

		async getDeviceToken() {
			const token = isDevice ? await requestNativeToken() : null;
			if (token === null) return null;
			latestToken = token;
			return { token, platform };
		},

		onDeviceTokenChange(listener) {
			const subscription = Notifications.addPushTokenListener(({ data }) => {
				// Every getDevicePushTokenAsync call also emits this event, so an unfiltered listener would loop.
				if (data === latestToken) return;
				latestToken = data;
				listener();
			});
			return () => subscription.remove();
		},

		onPushReceived(listener) {
			const subscription = Notifications.addNotificationReceivedListener((notification) => {
				const { title, body } = notification.request.content;
				const data = parsePushData(notification);
				if (data && title) listener({ title, body: body ?? "", data });
			});
			return () => subscription.remove();
		},

		onPushTapped(listener) {
			const subscription = Notifications.addNotificationResponseReceivedListener((response) => {
				const data = parseTap(response);
				if (data) listener(data);
			});
			return () => subscription.remove();
		},

		getPendingTap: () => parseTap(Notifications.getLastNotificationResponse()),
		clearPendingTap: () => Notifications.clearLastNotificationResponse(),

		async unregisterDevice() {
			// Android cannot unregister offline. The server still deletes the token when it receives the sign-out.
			await Promise.allSettled([
				Notifications.dismissAllNotificationsAsync(),
				Notifications.unregisterForNotificationsAsync(),
			]);
		},
	};
}

/** A push gateway selects a channel by these ids. */
async function createAndroidChannels(): Promise<void> {
	await Notifications.setNotificationChannelAsync("default", {
		name: "Trips and messages",
		importance: Notifications.AndroidImportance.HIGH,
	});
	await Notifications.setNotificationChannelAsync("urgent", {
		name: "Cancellations",
		importance: Notifications.AndroidImportance.MAX,
		enableVibrate: true,
	});
}

/** Resolves to null on a timeout or a rejection. Android rejects when the build has no Firebase configuration. */
function requestNativeToken(): Promise<string | null> {
	return new Promise((resolve) => {
		const timer = setTimeout(() => resolve(null), TOKEN_TIMEOUT_MS);
		Notifications.getDevicePushTokenAsync()
			.then(({ data }) => resolve(data as string))
			.catch(() => resolve(null))
			.finally(() => clearTimeout(timer));
	});
}

function toPushPermission({
	status,
	granted,
	canAskAgain,
	ios,
}: Notifications.NotificationPermissionsStatus): PushPermission {
	if (ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL) return "provisional";
	if (status === Notifications.PermissionStatus.GRANTED) return "granted";
	// On Android 13, `status` is "denied" before the first prompt, and `granted` can be true with notifications off.
	return canAskAgain && !granted ? "undetermined" : "denied";
}

function parsePushData(notification: Notifications.Notification): PushData | null {
	return pushDataSchema.safeParse(notification.request.content.data).data ?? null;
}

function parseTap(response: Notifications.NotificationResponse | null): PushData | null {
	return response?.actionIdentifier === Notifications.DEFAULT_ACTION_IDENTIFIER
		? parsePushData(response.notification)
		: null;
}
