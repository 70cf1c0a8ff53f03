import { setTimeout as delay } from "node:timers/promises";

const POLL_INTERVAL_MS = 10;

/** Polls `getValue` and resolves to its first truthy result. */
export async function waitUntil<Value>(
	getValue: () => Value | Promise<Value>,
	description: string,
	timeoutMs = 20_000,
): Promise<NonNullable<Value>> {
	const deadlineMs = performance.now() + timeoutMs;
	while (performance.now() < deadlineMs) {
		const value = await getValue();
		if (value) return value;
		await delay(POLL_INTERVAL_MS);
	}
	throw new Error(`Timeout after ${timeoutMs} ms waiting for ${description}`);
}
