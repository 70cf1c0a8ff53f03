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
