import type { DeviceTokenInput } from "@crewlark/domain/notifications/device-token.schema";
import type { PushData } from "@crewlark/domain/notifications/notice-target";
import type { PushPermission } from "../model/push-state.model";
import type { Unsubscribe } from "./device.service";

export interface ReceivedPush {
	title: string;
	body: string;
	data: PushData;
}

/** The operating system's push notifications. */
export interface PushService {
	getPermission(): Promise<PushPermission>;
	/** Shows the system prompt, if the system still allows one. */
	requestPermission(): Promise<PushPermission>;
	/** Resolves to null when the device has no token, as in a simulator or a build without push credentials. */
	getDeviceToken(): Promise<DeviceTokenInput | null>;
	onDeviceTokenChange(listener: () => void): Unsubscribe;
	/** Reports a push that arrives in the foreground. The system does not display it. */
	onPushReceived(listener: (push: ReceivedPush) => void): Unsubscribe;
	onPushTapped(listener: (data: PushData) => void): Unsubscribe;
	/** The latest tapped push, including one that launched the app, until `clearPendingTap` is called. */
	getPendingTap(): PushData | null;
	clearPendingTap(): void;
	/** Removes delivered pushes from the notification centre and stops delivery until the next `getDeviceToken`. */
	unregisterDevice(): Promise<void>;
}
