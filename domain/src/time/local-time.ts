import moment from "moment-timezone";
import { DAY_MS, MINUTE_MS } from "./duration";

const WALL_TIME_FORMAT = "YYYY-MM-DDTHH:mm";
const DATE_FORMAT = "YYYY-MM-DD";

/** An ISO 8601 string with an offset, epoch milliseconds or a `Date`. */
export type Instant = string | number | Date;

export type LocalTimeResolution =
	| { kind: "unique"; instant: Date }
	/** A clock change skips the wall time. `transitionAt` is the instant of that change. */
	| { kind: "skipped"; transitionAt: Date }
	/** A clock change repeats the wall time, and the input has no offset that selects one occurrence. */
	| { kind: "ambiguous"; earlier: Date; later: Date };

/** Returns the IANA spelling of `name` (matched without case), or null for an unknown time zone. */
export function findTimeZoneName(name: string): string | null {
	const lowerCaseName = name.toLowerCase();
	timeZoneNames ??= new Map(moment.tz.names().map((zoneName) => [zoneName.toLowerCase(), zoneName]));
	return timeZoneNames.get(lowerCaseName) ?? null;
}
let timeZoneNames: Map<string, string> | undefined;

export function getTimeZoneDataVersion(): string {
	return moment.tz.dataVersion;
}

/** Removes the UTC offset from a local date-time such as `2027-11-07T01:30-05:00`. */
export function stripUtcOffset(localDateTime: string): string {
	return localDateTime.slice(0, WALL_TIME_FORMAT.length);
}

export function isValidWallTime(localDateTime: string): boolean {
	return moment.utc(stripUtcOffset(localDateTime), WALL_TIME_FORMAT, true).isValid();
}

/**
 * Converts `localDateTime` (`YYYY-MM-DDTHH:mm`, optionally with an offset) in `timeZone` to an instant.
 * The offset only selects an occurrence of a repeated wall time.
 */
export function resolveLocalTime(localDateTime: string, timeZone: string): LocalTimeResolution {
	const zone = moment.tz.zone(timeZone);
	if (!zone) {
		throw new RangeError(`timeZone "${timeZone}" is not an IANA time zone`);
	}
	const wallTimeMs = Date.parse(`${stripUtcOffset(localDateTime)}:00Z`);
	const applyOffsetAt = (epochMs: number) => wallTimeMs + zone.utcOffset(epochMs) * MINUTE_MS;
	const candidates = [...new Set([applyOffsetAt(wallTimeMs - DAY_MS), applyOffsetAt(wallTimeMs + DAY_MS)])];
	const [earlier, later] = candidates.filter((epochMs) => applyOffsetAt(epochMs) === epochMs);

	if (earlier === undefined) {
		const laterTransitions = zone.untils.filter((epochMs) => epochMs > Math.min(...candidates));
		return { kind: "skipped", transitionAt: new Date(Math.min(...laterTransitions)) };
	}
	if (later === undefined) {
		return { kind: "unique", instant: new Date(earlier) };
	}
	const selected = [earlier, later].find((epochMs) => formatWithOffset(epochMs, timeZone) === localDateTime);
	return selected === undefined
		? { kind: "ambiguous", earlier: new Date(earlier), later: new Date(later) }
		: { kind: "unique", instant: new Date(selected) };
}

/** The inverse of `resolveLocalTime`. The result has an offset only when its wall time is repeated. */
export function toLocalDateTime(instant: Instant, timeZone: string): string {
	const withOffset = formatWithOffset(instant, timeZone);
	const wallTime = stripUtcOffset(withOffset);
	return resolveLocalTime(wallTime, timeZone).kind === "ambiguous" ? withOffset : wallTime;
}

/** Returns the `YYYY-MM-DD` date of `instant` in `timeZone`. */
export function toLocalDate(instant: Instant, timeZone: string): string {
	return toZonedMoment(instant, timeZone).format(DATE_FORMAT);
}

export function addDays(date: string, dayCount: number): string {
	return moment.utc(Date.parse(date) + dayCount * DAY_MS).format(DATE_FORMAT);
}

/** Negative when `toDate` is before `fromDate`. */
export function countDaysBetween(fromDate: string, toDate: string): number {
	return (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;
}

export function toZonedMoment(instant: Instant, timeZone: string): moment.Moment {
	return moment.utc(new Date(instant)).tz(timeZone);
}

export function formatWithOffset(instant: Instant, timeZone: string): string {
	return toZonedMoment(instant, timeZone).format(`${WALL_TIME_FORMAT}Z`);
}
