import { DAY_MS } from "../time/duration";
import { toLocalDate } from "../time/local-time";
import { formatDate, formatTime, formatZoneCity } from "../time/time-format";
import type { Role } from "../users/user.schema";
import type { NotificationEvent, NotificationPrefs } from "./notification-prefs.schema";
import { findQuietPeriod } from "./quiet-hours";

export interface EventToggle {
	event: NotificationEvent;
	label: string;
	description: string;
}

/** The switches of the events that can occur for each role. */
export const EVENT_TOGGLES_BY_ROLE: Record<Role, EventToggle[]> = {
	contractor: [
		{ event: "newAssignment", label: "New assignments", description: "You are offered a seat on a trip" },
		{ event: "tripChanged", label: "Trip changes", description: "Legs, times or a cancellation" },
		{ event: "newMessage", label: "New messages", description: "The admin team writes to you" },
	],
	admin: [
		{ event: "assignmentResponse", label: "Crew responses", description: "Someone accepts or declines" },
		{ event: "tripChanged", label: "Trip changes", description: "Another admin edits or cancels" },
		{ event: "newMessage", label: "New messages", description: "A contractor writes to you" },
	],
	developer: [],
};

/** Shown for confirmation before `tripChanged` is switched off. */
export const TRIP_CHANGED_OFF_WARNING =
	"You won’t get a push or an e-mail when a trip is changed or cancelled. You’ll find out only when you open Crewlark.";

/** "Quiet until 07:00 Dubai time. Cancellations still come through." */
export function formatQuietStatus(prefs: NotificationPrefs, now: Date): string {
	const zoneLabel = prefs.timeZone === "UTC" ? "UTC" : `${formatZoneCity(prefs.timeZone)} time`;
	const period = findQuietPeriod(prefs, now);
	if (period) {
		const time = formatTime(period.until, prefs.timeZone);
		const isWithinDay = period.until.getTime() - now.getTime() < DAY_MS;
		const end = isWithinDay ? time : `${formatDate(toLocalDate(period.until, prefs.timeZone))} ${time}`;
		return `${period.reason === "paused" ? "Paused" : "Quiet"} until ${end} ${zoneLabel}. ${formatExceptions(prefs)}`;
	}
	if (prefs.quietHours) {
		return `Quiet from ${prefs.quietStart} to ${prefs.quietEnd} ${zoneLabel}. ${formatExceptions(prefs)}`;
	}
	return "Notifications arrive at any hour.";
}

function formatExceptions({ tripChanged, wakeForImminentTrips }: NotificationPrefs): string {
	if (!tripChanged) return "Trip changes are off, so cancellations won’t come through.";
	return wakeForImminentTrips
		? "Cancellations and trips within 24 hours still come through."
		: "Cancellations still come through.";
}
