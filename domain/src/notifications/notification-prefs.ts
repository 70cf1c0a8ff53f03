import { createValidationError } from "../api/api-error";
import { DAY_MS, HOUR_MS } from "../time/duration";
import type { NotificationPrefs, NotificationPrefsUpdate } from "./notification-prefs.schema";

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

/** Returns `prefs` with `update` applied. Throws a 400 `ApiError` when the result is invalid. */
export function applyPrefsUpdate(
	prefs: NotificationPrefs,
	{ deviceTimeZone, ...update }: NotificationPrefsUpdate,
	now: Date,
): NotificationPrefs {
	const updated = { ...prefs, ...update };
	if (deviceTimeZone && !updated.timeZonePinned) {
		updated.timeZone = deviceTimeZone;
	}
	if (updated.quietStart === updated.quietEnd) {
		const field = update.quietEnd ? "quietEnd" : "quietStart";
		throw createValidationError({ [field]: "Quiet hours must start and end at different times." });
	}
	if (update.pausedUntil) {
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
