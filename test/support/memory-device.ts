import { randomUUID } from "node:crypto";

/** In-memory stand-ins for a phone's storage, keychain and device events. They outlive a launch of the app. */
export function createMemoryDevice() {
	const items = new Map<string, string>();
	const keychain = { value: null as string | null };
	const networkListeners = new Set<() => void>();
	const foregroundListeners = new Set<(isForeground: boolean) => void>();

	function addListener(listeners, listener) {
		listeners.add(listener);
		return () => void listeners.delete(listener);
	}

	return {
		items,
		keychain,
		emitNetworkChange: () => networkListeners.forEach((listener) => listener()),
		emitForeground: () => foregroundListeners.forEach((listener) => listener(true)),
		services: {
			storage: {
				getItem: async (key) => items.get(key) ?? null,
				setItem: async (key, value) => void items.set(key, value),
				getAllKeys: async () => [...items.keys()],
				multiRemove: async (keys) => keys.forEach((key) => items.delete(key)),
			},
			secureStorage: {
				readValue: async () => keychain.value,
				writeValue: async (value) => void (keychain.value = value),
				deleteValue: async () => void (keychain.value = null),
			},
			device: {
				appVersion: "1.0.0 (test)",
				getTimeZone: () => "America/New_York",
				createUuid: () => randomUUID(),
				openSystemSettings: async () => undefined,
				dialPhone: async () => undefined,
				isForeground: () => true,
				onForegroundChange: (listener) => addListener(foregroundListeners, listener),
				onNetworkChange: (listener) => addListener(networkListeners, listener),
			},
		},
	};
}
