import { findTimeZoneName } from "@crewlark/domain/time/local-time";
import NetInfo from "@react-native-community/netinfo";
import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import { openSettings, openURL } from "expo-linking";
import { getCalendars } from "expo-localization";
import { AppState, Platform } from "react-native";
import type { DeviceService } from "./device.service";

export function createExpoDeviceService(serverUrl: string): DeviceService {
	// Without this configuration NetInfo probes a Google address on iOS.
	NetInfo.configure({ reachabilityUrl: `${serverUrl}/health`, reachabilityShouldRun: () => false });

	const { version, ios, android } = Constants.expoConfig ?? {};
	return {
		appVersion: `${version} (${Platform.OS === "ios" ? ios?.buildNumber : android?.versionCode})`,
		getTimeZone: () => findTimeZoneName(getCalendars()[0].timeZone ?? "") ?? "UTC",
		createUuid: () => randomUUID(),
		openSystemSettings: () => openSettings(),
		async dialPhone(phone) {
			await openURL(`tel:${phone}`);
		},
		isForeground: () => AppState.currentState === "active",
		onForegroundChange(listener) {
			const subscription = AppState.addEventListener("change", (state) => listener(state === "active"));
			return () => subscription.remove();
		},
		onNetworkChange: (listener) => NetInfo.addEventListener(() => listener()),
	};
}
