import { createJSONStorage, persist } from "zustand/middleware";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { UserStorage } from "../session/user-storage";

/** A record that is restored from `storage` in the background and saved after each change. */
export function createSavedStore<Value>(
	storage: UserStorage,
	key: string,
	selectSavedState = (state: Record<string, Value>) => state,
): StoreApi<Record<string, Value>> {
	return createStore<Record<string, Value>>()(
		persist(() => ({}), {
			name: key,
			storage: createJSONStorage(() => ({
				...storage,
				// After a failed write the state stays in memory, and the next change saves all of it.
				setItem: (name, json) => storage.setItem(name, json).catch(() => undefined),
			})),
			partialize: selectSavedState,
			merge: (savedState, state) => ({ ...(savedState as Record<string, Value> | undefined), ...state }),
		}),
	);
}
