import debounce from "lodash.debounce";
import { useEffect, useMemo, useState } from "react";

const SEARCH_DEBOUNCE_MS = 200;

/** Returns `value` once it has stopped changing for `delayMs`. */
export function useDebouncedValue<Value>(value: Value, delayMs = SEARCH_DEBOUNCE_MS): Value {
	const [debouncedValue, setDebouncedValue] = useState(value);
	const scheduleUpdate = useMemo(() => debounce(setDebouncedValue, delayMs), [delayMs]);
	useEffect(() => {
		scheduleUpdate(value);
		return () => scheduleUpdate.cancel();
	}, [scheduleUpdate, value]);
	return debouncedValue;
}

/** True for `durationMs` after `value` changes. */
export function useHasJustChanged(value: string | number, durationMs: number): boolean {
	return useDebouncedValue(value, durationMs) !== value;
}
