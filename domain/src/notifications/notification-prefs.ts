import { createValidationError } from "../api/api-error";
import { DAY_MS, HOUR_MS } from "../time/duration";
import type { NotificationPrefs, NotificationPrefsUpdate } from "./notification-prefs.schema";
import type { QuietWindow } from "./quiet-hours";

export const PAUSE_PRESETS_MS = [HOUR_MS, 10 * HOUR_MS];
export const MAX_PAUSE_DAYS = 7;

export const DEFAULT_NOTIFICATION_PREFS: Omit<NotificationPrefs, "userId"> = {
	newAssignment: true,
	tripChanged: true,
	assignmentResponse: true,
	newMessage: true,
	quietHours: false,
	quietStart: "22:00",
	quietEnd: "07:00",
	timeZone: "UTC",
	timeZonePinned: false,
	pausedUntil: null,
	wakeForImminentTrips: false,
	emailMissed: true,
};

/** Returns `prefs` with `update` applied, without validation. */
export function mergePrefsUpdate(
	prefs: NotificationPrefs,
	{ deviceTimeZone, ...update }: NotificationPrefsUpdate,
): NotificationPrefs {
	const merged = { ...prefs, ...update };
	return deviceTimeZone && !merged.timeZonePinned ? { ...merged, timeZone: deviceTimeZone } : merged;
}

export function isPrefsUpdateApplied(prefs: NotificationPrefs, update: NotificationPrefsUpdate): boolean {
	const merged = mergePrefsUpdate(prefs, update);
	return (Object.keys(merged) as (keyof NotificationPrefs)[]).every((field) => merged[field] === prefs[field]);
}

/** The user-facing reason why the window is invalid, or null. */
export function findQuietWindowError({ quietStart, quietEnd }: QuietWindow): string | null {
	return quietStart === quietEnd ? "Quiet hours must start and end at different times." : null;
}

/** Returns `prefs` with `update` applied. Throws a 400 `ApiError` when the result is invalid. */
export function applyPrefsUpdate(
	prefs: NotificationPrefs,
	update: NotificationPrefsUpdate,
	now: Date,
): NotificationPrefs {
	const updated = mergePrefsUpdate(prefs, update);
	const windowError = findQuietWindowError(updated);
	if (windowError) {
		throw createValidationError({ [update.quietEnd ? "quietEnd" : "quietStart"]: windowError });
	}
	if (update.pausedUntil && update.pausedUntil !== prefs.pausedUntil) {
		const durationMs = Date.parse(update.pausedUntil) - now.getTime();
		if (durationMs <= 0) {
			throw createValidationError({ pausedUntil: "Choose a time in the future." });
		}
		if (durationMs > MAX_PAUSE_DAYS * DAY_MS) {
			throw createValidationError({ pausedUntil: `Pause for at most ${MAX_PAUSE_DAYS} days.` });
		}
		updated.pausedUntil = new Date(update.pausedUntil).toISOString();
	}
	return updated;
}
