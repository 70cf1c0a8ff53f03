import type { KeyValueStorage } from "../../services/storage.service";

const USER_KEY_PREFIX = "user:";

/** Storage that belongs to one user and is deleted at sign-out. */
export interface UserStorage {
	getItem: (key: string) => Promise<string | null>;
	setItem: (key: string, value: string) => Promise<void>;
	removeItem: (key: string) => Promise<void>;
}

/** Writes are ignored once `signal` is aborted, so a late response cannot store data after sign-out. */
export function createUserStorage(storage: KeyValueStorage, userId: string, signal: AbortSignal): UserStorage {
	const prefix = getKeyPrefix(userId);
	return {
		getItem: (key) => storage.getItem(prefix + key),
		async setItem(key, value) {
			if (!signal.aborted) await storage.setItem(prefix + key, value);
		},
		async removeItem(key) {
			if (!signal.aborted) await storage.multiRemove([prefix + key]);
		},
	};
}

/** Deletes the stored data of every user, except the keys for which `isRetained` returns true. */
export async function deleteUserData(storage: KeyValueStorage, isRetained?: (key: string) => boolean): Promise<void> {
	const deletedKeys = (await storage.getAllKeys()).filter(
		(key) => key.startsWith(USER_KEY_PREFIX) && !isRetained?.(key),
	);
	if (deletedKeys.length > 0) await storage.multiRemove(deletedKeys);
}

export function deleteOtherUsersData(storage: KeyValueStorage, userId: string): Promise<void> {
	return deleteUserData(storage, (key) => key.startsWith(getKeyPrefix(userId)));
}

function getKeyPrefix(userId: string): string {
	return `${USER_KEY_PREFIX}${userId}:`;
}
