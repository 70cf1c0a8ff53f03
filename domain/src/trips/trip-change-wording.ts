import { formatDuration } from "../time/duration";
import { toLocalDate } from "../time/local-time";
import { formatDateTimeWithZone, formatTimeWithZone } from "../time/time-format";
import { CREW_TYPE_LABELS } from "../users/user.schema";
import { computeShiftMs, getArrival, getDeparture, hasTimeChanged, type TripChange } from "./trip-change";
import type { Leg } from "./trip.schema";

const MAX_SUMMARY_HEADLINE_COUNT = 3;

const LEG_ENDPOINTS = [
	{ airportLabel: "From", timeLabel: "Departs", getEndpoint: getDeparture },
	{ airportLabel: "To", timeLabel: "Arrives", getEndpoint: getArrival },
];

export interface ChangeRow {
	label: string;
	/** Null for a value that was added. */
	oldValue: string | null;
	/** Null for a value that was removed. */
	newValue: string | null;
}

export interface ChangeDescription {
	/** "Leg 1 leaves 1 h 30 min later" */
	headline: string;
	rows: ChangeRow[];
}

export function describeChange(change: TripChange): ChangeDescription {
	return { headline: formatHeadline(change), rows: listRows(change) };
}

/** One line of bounded length for a push or a banner. An aircraft change is never among the omitted changes. */
export function summarizeChanges(changes: readonly TripChange[]): string {
	const included = changes.filter(({ kind }, index) => index < MAX_SUMMARY_HEADLINE_COUNT || kind === "aircraft");
	const sentences = included.map(formatHeadline);
	const omittedCount = changes.length - included.length;
	if (omittedCount > 0) {
		sentences.push(omittedCount === 1 ? "1 more change" : `${omittedCount} more changes`);
	}
	return sentences.join(". ");
}

/** The flag on a trip's card: "Times changed on leg 1". Null when none of `changes` concerns crew. */
export function formatChangeFlag(changes: readonly TripChange[]): string | null {
	const kinds = new Set(changes.map(({ kind }) => kind));
	if (kinds.has("leg_added") || kinds.has("leg_removed") || kinds.has("leg_rerouted")) {
		if (kinds.has("aircraft")) return "Route and aircraft changed";
		return kinds.has("leg_retimed") ? "Route and times changed" : "Route changed";
	}
	if (kinds.has("aircraft")) {
		return kinds.has("leg_retimed") ? "Times and aircraft changed" : "Aircraft changed";
	}
	const legNumbers = changes.flatMap((change) => (change.kind === "leg_retimed" ? [change.after.seq] : []));
	if (legNumbers.length === 0) return null;
	if (legNumbers.length > 2) return `Times changed on ${legNumbers.length} legs`;
	return `Times changed on ${legNumbers.length === 1 ? "leg" : "legs"} ${legNumbers.join(" and ")}`;
}

/** Every headline with its rows, as plain text for mail. */
export function formatChangesAsText(changes: readonly TripChange[]): string {
	return changes.map((change) => [formatHeadline(change), ...listRows(change).map(formatRow)].join("\n")).join("\n\n");
}

/** "Departs KTEB: 10:30 EDT (was 09:00 EDT)", for plain text and screen readers. */
export function formatRow({ label, oldValue, newValue }: ChangeRow): string {
	const text = `${label}: ${newValue ?? "removed"}`;
	return oldValue === null ? text : `${text} (was ${oldValue})`;
}

function formatHeadline(change: TripChange): string {
	switch (change.kind) {
		case "leg_added":
			return `Leg ${change.after.seq} added: ${formatRoute(change.after)}`;
		case "leg_removed":
			// Its former number may now belong to another leg.
			return `Leg removed: ${formatRoute(change.before)}`;
		case "leg_rerouted":
			return formatReroutedHeadline(change.before, change.after);
		case "leg_retimed":
			return formatRetimedHeadline(change.before, change.after);
		case "aircraft":
			return `Aircraft is now ${change.after.registration}`;
		case "seats":
			return formatSeatsHeadline(CREW_TYPE_LABELS[change.crewType], change.after - change.before);
		case "notes":
			if (change.before === null) return "Notes added";
			return change.after === null ? "Notes removed" : "Notes changed";
		case "code":
			return `Trip code is now ${change.after}`;
	}
}

function formatReroutedHeadline(before: Leg, after: Leg): string {
	const headline = `Leg ${after.seq} now flies ${formatRoute(after)}`;
	const departureShiftMs = computeShiftMs(getDeparture(before), getDeparture(after));
	return departureShiftMs === 0 ? headline : `${headline} and leaves ${formatShift(departureShiftMs)}`;
}

function formatRetimedHeadline(before: Leg, after: Leg): string {
	const departureShiftMs = computeShiftMs(getDeparture(before), getDeparture(after));
	if (departureShiftMs !== 0) return `Leg ${after.seq} leaves ${formatShift(departureShiftMs)}`;
	const arrivalShiftMs = computeShiftMs(getArrival(before), getArrival(after));
	if (arrivalShiftMs !== 0) return `Leg ${after.seq} lands ${formatShift(arrivalShiftMs)}`;
	return `Leg ${after.seq} has a corrected time zone`;
}

function formatSeatsHeadline(crewTypeLabel: string, difference: number): string {
	const count = Math.abs(difference);
	const seats = `${count} ${crewTypeLabel.toLowerCase()} ${count === 1 ? "seat" : "seats"}`;
	return `${seats} ${difference > 0 ? "added" : "removed"}`;
}

function formatShift(shiftMs: number): string {
	return `${formatDuration(shiftMs)} ${shiftMs > 0 ? "later" : "earlier"}`;
}

function formatRoute({ origin, destination }: Leg): string {
	return `${origin} → ${destination}`;
}

function listRows(change: TripChange): ChangeRow[] {
	switch (change.kind) {
		case "leg_added":
			return listLegTimes(change.after).map(({ label, value }) => ({ label, oldValue: null, newValue: value }));
		case "leg_removed":
			return listLegTimes(change.before).map(({ label, value }) => ({ label, oldValue: value, newValue: null }));
		case "leg_rerouted":
		case "leg_retimed":
			return listEditedLegRows(change.before, change.after);
		case "aircraft":
			return [
				{ label: "Registration", oldValue: change.before.registration, newValue: change.after.registration },
				{ label: "Type", oldValue: change.before.type, newValue: change.after.type },
			].filter(({ oldValue, newValue }) => oldValue !== newValue);
		case "seats": {
			const label = `${CREW_TYPE_LABELS[change.crewType]} seats`;
			return [{ label, oldValue: String(change.before), newValue: String(change.after) }];
		}
		case "notes":
			return [{ label: "Notes", oldValue: change.before, newValue: change.after }];
		case "code":
			return [{ label: "Trip code", oldValue: change.before, newValue: change.after }];
	}
}

function listLegTimes(leg: Leg): { label: string; value: string }[] {
	return LEG_ENDPOINTS.map(({ timeLabel, getEndpoint }) => {
		const { code, instant, timeZone } = getEndpoint(leg);
		return { label: `${timeLabel} ${code}`, value: formatDateTimeWithZone(instant, timeZone) };
	});
}

function listEditedLegRows(oldLeg: Leg, newLeg: Leg): ChangeRow[] {
	const rows: ChangeRow[] = [];
	for (const { airportLabel, timeLabel, getEndpoint } of LEG_ENDPOINTS) {
		const before = getEndpoint(oldLeg);
		const after = getEndpoint(newLeg);
		if (before.code !== after.code) {
			rows.push({ label: airportLabel, oldValue: before.code, newValue: after.code });
		}
		if (hasTimeChanged(before, after)) {
			const isSameDate = toLocalDate(before.instant, before.timeZone) === toLocalDate(after.instant, after.timeZone);
			const formatValue = isSameDate ? formatTimeWithZone : formatDateTimeWithZone;
			rows.push({
				label: `${timeLabel} ${after.code}`,
				oldValue: formatValue(before.instant, before.timeZone),
				newValue: formatValue(after.instant, after.timeZone),
			});
		}
	}
	return rows;
}
