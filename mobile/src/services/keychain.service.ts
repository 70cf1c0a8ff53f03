import {
	ACCESSIBLE,
	getGenericPassword,
	resetGenericPassword,
	setGenericPassword,
	STORAGE_TYPE,
} from "react-native-keychain";
import type { SecureStorage } from "./storage.service";

const SERVICE = "crewlark.session";

export const keychainStorage: SecureStorage = {
	async readValue() {
		const credentials = await getGenericPassword({ service: SERVICE });
		return credentials ? credentials.password : null;
	},

	async writeValue(value) {
		const result = await setGenericPassword("session", value, {
			service: SERVICE,
			// iOS: readable while the device is locked, and excluded from backups to other devices.
			accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
			// Android: Keystore encryption without a biometric prompt, which would interrupt a silent refresh.
			storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
		});
		if (!result) throw new Error(`setGenericPassword failed for service "${SERVICE}"`);
	},

	async deleteValue() {
		await resetGenericPassword({ service: SERVICE });
	},
};
