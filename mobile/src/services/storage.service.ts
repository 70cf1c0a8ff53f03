/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStorage {
	getItem(key: string): Promise<string | null>;
	setItem(key: string, value: string): Promise<void>;
	getAllKeys(): Promise<readonly string[]>;
	multiRemove(keys: readonly string[]): Promise<void>;
}

/** One encrypted value. */
export interface SecureStorage {
	readValue(): Promise<string | null>;
	writeValue(value: string): Promise<void>;
	deleteValue(): Promise<void>;
}

export class SessionStorageError extends Error {
	override readonly name = "SessionStorageError";

	constructor(options: ErrorOptions) {
		super(
			"Your sign-in couldn’t be saved on this device. Free some storage or restart it, then ask for a new code.",
			options,
		);
	}
}
