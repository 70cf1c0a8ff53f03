import { isPrefsUpdateApplied, mergePrefsUpdate } from "@crewlark/domain/notifications/notification-prefs";
import type {
	NotificationPrefs,
	NotificationPrefsUpdate,
} from "@crewlark/domain/notifications/notification-prefs.schema";
import { formatQuietStatus } from "@crewlark/domain/notifications/prefs-wording";
import { findQuietPeriod } from "@crewlark/domain/notifications/quiet-hours";
import { useQuery } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";
import { useClock } from "../clock.hooks";
import { useCommand } from "../queries/command.hooks";
import type { QueryState } from "../queries/paged-query.hooks";
import { queryKeys } from "../queries/query-keys";
import { useSession } from "../session/session.hooks";
import { useIsForeground } from "./foreground.hooks";

interface EditablePrefs {
	/** The saved preferences with every unsaved update applied. */
	query: QueryState<NotificationPrefs>;
	/** Updates are sent one at a time, in order. A rejected update is rolled back without affecting the others. */
	savePrefs: (update: NotificationPrefsUpdate) => Promise<void>;
}

export function useNotificationPrefs() {
	const { api } = useSession();
	return useQuery({ queryKey: queryKeys.preferences, queryFn: () => api.getNotificationPrefs() });
}

/** Describes the pause or the quiet hours that hold notifications now. Null when none does. */
export function useActiveQuietStatus(): string | null {
	const { now } = useClock();
	const { data: prefs } = useNotificationPrefs();
	return prefs && findQuietPeriod(prefs, now) ? formatQuietStatus(prefs, now) : null;
}

export function useEditablePrefs(): EditablePrefs {
	const { queryClient } = useSession();
	const { data: savedPrefs, error, refetch } = useNotificationPrefs();
	const [pendingUpdates, setPendingUpdates] = useState<NotificationPrefsUpdate[]>([]);
	const saveQueue = useRef<Promise<unknown>>(Promise.resolve());

	const updatePrefs = useCommand({
		sendCommand: (api, body: NotificationPrefsUpdate) => api.updateNotificationPrefs({ body }),
		async findAppliedResult(api, update) {
			const prefs = await api.getNotificationPrefs();
			return isPrefsUpdateApplied(prefs, update) ? prefs : undefined;
		},
		getAffectedKeys: () => [queryKeys.preferences],
	});

	async function sendUpdate(update: NotificationPrefsUpdate): Promise<void> {
		try {
			const prefs = await updatePrefs.mutateAsync(update);
			// A read that started before this update would restore the previous value.
			await queryClient.cancelQueries({ queryKey: queryKeys.preferences });
			queryClient.setQueryData(queryKeys.preferences, prefs);
		} finally {
			setPendingUpdates((updates) => updates.slice(1));
		}
	}

	function savePrefs(update: NotificationPrefsUpdate): Promise<void> {
		setPendingUpdates((updates) => [...updates, update]);
		const save = saveQueue.current.then(() => sendUpdate(update));
		saveQueue.current = save.catch(() => undefined);
		return save;
	}

	return {
		query: { data: savedPrefs && pendingUpdates.reduce(mergePrefsUpdate, savedPrefs), error, refetch },
		savePrefs,
	};
}

/**
 * Reports the device's time zone at launch, on each return to the foreground and when it changes. It is not reported
 * otherwise, so that an idle second device in another zone cannot move the quiet hours back.
 */
export function useDeviceTimeZoneSync(): void {
	const { api, realtime } = useSession();
	const { timeZone } = useClock();
	const isForeground = useIsForeground();

	useEffect(() => {
		if (!isForeground) return;
		const stopRetrying = realtime.onFrame(({ type }) => {
			if (type === "ready" || type === "pong") reportTimeZone();
		});
		function reportTimeZone(): void {
			api.updateNotificationPrefs({ body: { deviceTimeZone: timeZone } }).then(stopRetrying, () => undefined);
		}
		reportTimeZone();
		return stopRetrying;
	}, [api, realtime, timeZone, isForeground]);
}
