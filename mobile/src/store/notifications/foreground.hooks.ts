import { useCallback, useSyncExternalStore } from "react";
import { useServices } from "../session/session.hooks";

export function useIsForeground(): boolean {
	const { device } = useServices();
	const subscribe = useCallback((listener: () => void) => device.onForegroundChange(listener), [device]);
	return useSyncExternalStore(subscribe, () => device.isForeground());
}
