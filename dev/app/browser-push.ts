import type { PushData } from "@crewlark/domain/notifications/notice-target";
import type { PushPermission } from "@crewlark/mobile/src/model/push-state.model";
import type { PushService, ReceivedPush } from "@crewlark/mobile/src/services/push.service";
import { randomUUID } from "expo-crypto";
import { PUSH_EVENTS, PUSH_STORAGE_KEYS } from "./browser-push-protocol";

function addListener<Detail>(eventType: string, listener: (detail: Detail) => void) {
	const handleEvent = (event: Event) => listener((event as CustomEvent<Detail>).detail);
	window.addEventListener(eventType, handleEvent);
	return () => window.removeEventListener(eventType, handleEvent);
}

function readPermission(key: string): PushPermission {
	return (sessionStorage.getItem(key) ?? "granted") as PushPermission;
}

/** Simulates a phone's push state in `sessionStorage`, so that each tab is one device. */
export const browserPush: PushService = {
	getPermission: () => Promise.resolve(readPermission(PUSH_STORAGE_KEYS.permission)),

	requestPermission() {
		if (readPermission(PUSH_STORAGE_KEYS.permission) !== "denied") {
			sessionStorage.setItem(PUSH_STORAGE_KEYS.permission, readPermission(PUSH_STORAGE_KEYS.promptResult));
		}
		return browserPush.getPermission();
	},

	getDeviceToken() {
		const token = sessionStorage.getItem(PUSH_STORAGE_KEYS.token) ?? `browser-${randomUUID()}`;
		sessionStorage.setItem(PUSH_STORAGE_KEYS.token, token);
		return Promise.resolve(token === "" ? null : { token, platform: "ios" });
	},

	onDeviceTokenChange: (listener) => addListener(PUSH_EVENTS.tokenChanged, listener),
	onPushReceived: (listener) => addListener<ReceivedPush>(PUSH_EVENTS.received, listener),
	onPushTapped: (listener) => addListener<PushData>(PUSH_EVENTS.tapped, listener),
	getPendingTap: () => JSON.parse(sessionStorage.getItem(PUSH_STORAGE_KEYS.pendingTap) ?? "null") as PushData | null,
	clearPendingTap: () => sessionStorage.removeItem(PUSH_STORAGE_KEYS.pendingTap),
	unregisterDevice: () => Promise.resolve(sessionStorage.removeItem(PUSH_STORAGE_KEYS.deliveredPushes)),
};
