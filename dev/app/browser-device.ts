import type { DeviceService } from "@crewlark/mobile/src/services/device.service";
import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";

function addListener(target: EventTarget, eventTypes: string[], listener: () => void) {
	eventTypes.forEach((type) => target.addEventListener(type, listener));
	return () => eventTypes.forEach((type) => target.removeEventListener(type, listener));
}

export const browserDevice: DeviceService = {
	appVersion: `${Constants.expoConfig?.version} (browser)`,
	getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
	createUuid: () => randomUUID(),
	openSystemSettings: () => Promise.resolve(alert("A phone opens its system settings here.")),
	dialPhone: (phone) => Promise.resolve(alert(`A phone dials ${phone} here.`)),
	isForeground: () => !document.hidden,
	onForegroundChange: (listener) => addListener(document, ["visibilitychange"], () => listener(!document.hidden)),
	onNetworkChange: (listener) => addListener(window, ["online", "offline"], listener),
};
