export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Formats the magnitude of `durationMs`: "45 min", "6 h 45 min", "2 days 3 h". */
export function formatDuration(durationMs: number): string {
	const magnitudeMs = Math.round(Math.abs(durationMs) / MINUTE_MS) * MINUTE_MS;
	const days = Math.floor(magnitudeMs / DAY_MS);
	const hours = Math.floor((magnitudeMs % DAY_MS) / HOUR_MS);
	const minutes = (magnitudeMs % HOUR_MS) / MINUTE_MS;
	const parts: string[] = [];
	if (days > 0) parts.push(days === 1 ? "1 day" : `${days} days`);
	if (hours > 0) parts.push(`${hours} h`);
	if (minutes > 0 || parts.length === 0) parts.push(`${minutes} min`);
	return parts.join(" ");
}
