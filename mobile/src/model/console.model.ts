import { formatDuration, MINUTE_MS } from "@crewlark/domain/time/duration";

/** `clockOffsetMs` is server time minus device time. */
export function formatClockOffset(clockOffsetMs: number): string {
	if (Math.abs(clockOffsetMs) < MINUTE_MS) return "Matches the server";
	return `${formatDuration(clockOffsetMs)} ${clockOffsetMs > 0 ? "behind" : "ahead"}`;
}

/** Names the side to update when the IANA releases differ. Release names such as "2026d" sort as text. */
export function describeZoneDataMismatch(appVersion: string, serverVersion: string): string | null {
	if (appVersion === serverVersion) return null;
	return `The zone data differs, so some local times may be wrong. Update the ${appVersion < serverVersion ? "app" : "server"}.`;
}
