import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { Platform } from "react-native";
import { AndroidDateTimePicker } from "../components/fields/android-date-time-picker.component";
import { IosDateTimePicker } from "../components/fields/ios-date-time-picker.component";
import type { PlatformComponents } from "../components/platform-components";
import { createAxiosTransport } from "../services/axios-api.service";
import { createExpoDeviceService } from "../services/expo-device.service";
import { createExpoPushService } from "../services/expo-push.service";
import { keychainStorage } from "../services/keychain.service";
import { createBearerWebSocket, createWebSocketConnector } from "../services/websocket.service";
import type { AppDependencies } from "./app.component";

/** The production adapters. */
export function createPhoneDependencies(serverUrl: string): AppDependencies {
	return {
		services: {
			sendRequest: createAxiosTransport(serverUrl),
			openSocket: createWebSocketConnector(serverUrl, createBearerWebSocket),
			storage: AsyncStorage,
			secureStorage: keychainStorage,
			device: createExpoDeviceService(serverUrl),
			push: createExpoPushService(Platform.OS === "ios" ? "ios" : "android"),
		},
		platformComponents: {
			DateTimePicker: Platform.OS === "ios" ? IosDateTimePicker : AndroidDateTimePicker,
			SheetTextInput: BottomSheetTextInput as PlatformComponents["SheetTextInput"],
		},
	};
}
