import type { KeyValueStorage, SecureStorage } from "@crewlark/mobile/src/services/storage.service";

const CREDENTIALS_KEY = "credentials";

/** `sessionStorage` survives a reload and is separate for each tab, so two tabs can be two users. */
export const browserStorage: KeyValueStorage = {
	getItem: (key) => Promise.resolve(sessionStorage.getItem(key)),
	setItem: (key, value) => Promise.resolve(sessionStorage.setItem(key, value)),
	getAllKeys: () => Promise.resolve(Object.keys(sessionStorage)),
	multiRemove: (keys) => Promise.resolve(keys.forEach((key) => sessionStorage.removeItem(key))),
};

export const browserSecureStorage: SecureStorage = {
	readValue: () => browserStorage.getItem(CREDENTIALS_KEY),
	writeValue: (value) => browserStorage.setItem(CREDENTIALS_KEY, value),
	deleteValue: () => browserStorage.multiRemove([CREDENTIALS_KEY]),
};
