import { setImmediate } from "node:timers/promises";

/**
 * Returns a function that loads the value of one key. The calls of one event loop iteration share a call of
 * `loadValues`. That call starts after the last of them, so none of them sees an earlier state.
 */
export function createBatchLoader<Value>(
	loadValues: (keys: string[]) => Promise<Map<string, Value>>,
): (key: string) => Promise<Value | undefined> {
	let pendingKeys: string[] = [];
	let pendingBatch: Promise<Map<string, Value>> | undefined;

	async function loadBatch(): Promise<Map<string, Value>> {
		await setImmediate();
		const keys = pendingKeys;
		pendingKeys = [];
		pendingBatch = undefined;
		return loadValues(keys);
	}

	return async (key) => {
		pendingKeys.push(key);
		pendingBatch ??= loadBatch();
		return (await pendingBatch).get(key);
	};
}
