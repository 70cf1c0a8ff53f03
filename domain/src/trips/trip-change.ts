import { toMatchKey } from "../aircraft/aircraft.schema";
import { formatDateTimeWithZone } from "../time/time-format";
import { CREW_TYPES, type CrewType } from "../users/user.schema";
import type { Leg, TripSnapshot } from "./trip.schema";

export type LegChange =
	| { kind: "leg_added"; after: Leg }
	| { kind: "leg_removed"; before: Leg }
	/** The origin or the destination differs. The times may differ too. */
	| { kind: "leg_rerouted"; before: Leg; after: Leg }
	| { kind: "leg_retimed"; before: Leg; after: Leg };

export type TripChange =
	| LegChange
	| { kind: "aircraft"; before: TripSnapshot["aircraft"]; after: TripSnapshot["aircraft"] }
	/** A count of 0 means that the trip has no requirement for `crewType`. */
	| { kind: "seats"; crewType: CrewType; before: number; after: number }
	| { kind: "notes"; before: string | null; after: string | null }
	| { kind: "code"; before: string; after: string };

/** The departure or the arrival of a leg. */
export interface LegEndpoint {
	code: string;
	instant: string;
	timeZone: string;
}

/** Lists the net differences: legs in departure order, then aircraft, seats, notes and code. */
export function diffTrips(before: TripSnapshot, after: TripSnapshot): TripChange[] {
	const changes: TripChange[] = diffLegs(before.legs, after.legs);
	// A corrected type belongs to the aircraft and is not an edit of the trip.
	if (toMatchKey(before.aircraft.registration) !== toMatchKey(after.aircraft.registration)) {
		changes.push({ kind: "aircraft", before: before.aircraft, after: after.aircraft });
	}
	for (const crewType of CREW_TYPES) {
		const seats = { before: countSeats(before, crewType), after: countSeats(after, crewType) };
		if (seats.before !== seats.after) changes.push({ kind: "seats", crewType, ...seats });
	}
	const notes = { before: before.notes || null, after: after.notes || null };
	if (notes.before !== notes.after) {
		changes.push({ kind: "notes", ...notes });
	}
	if (before.code !== after.code) {
		changes.push({ kind: "code", before: before.code, after: after.code });
	}
	return changes;
}

/** Crew are notified of, and acknowledge, changes to legs, times and aircraft. */
export function concernsCrew({ kind }: TripChange): boolean {
	return kind !== "seats" && kind !== "notes" && kind !== "code";
}

export function listCrewChanges(before: TripSnapshot, after: TripSnapshot): TripChange[] {
	return diffTrips(before, after).filter(concernsCrew);
}

export function hasCrewChange(before: TripSnapshot, after: TripSnapshot): boolean {
	return diffTrips(before, after).some(concernsCrew);
}

export function getDeparture(leg: Leg): LegEndpoint {
	return { code: leg.origin, instant: leg.departAt, timeZone: leg.originTz };
}

export function getArrival(leg: Leg): LegEndpoint {
	return { code: leg.destination, instant: leg.arriveAt, timeZone: leg.destinationTz };
}

/** Positive when `after` is later than `before`. */
export function computeShiftMs(before: LegEndpoint, after: LegEndpoint): number {
	return Date.parse(after.instant) - Date.parse(before.instant);
}

/** True when the instant differs, or when a different time zone displays the same instant differently. */
export function hasTimeChanged(before: LegEndpoint, after: LegEndpoint): boolean {
	if (computeShiftMs(before, after) !== 0) return true;
	return (
		before.timeZone !== after.timeZone &&
		formatDateTimeWithZone(before.instant, before.timeZone) !== formatDateTimeWithZone(after.instant, after.timeZone)
	);
}

function diffLegs(oldLegs: Leg[], newLegs: Leg[]): LegChange[] {
	const newIds = new Set(newLegs.map(({ id }) => id));
	const removedLegs = new Set(oldLegs.filter(({ id }) => !newIds.has(id)));
	const changes: LegChange[] = [];

	for (const after of newLegs) {
		// A leg that was deleted and typed again has a new id, so the route is the second match key.
		const before =
			oldLegs.find(({ id }) => id === after.id) ?? [...removedLegs].find((leg) => hasSameRoute(leg, after));
		if (!before) {
			changes.push({ kind: "leg_added", after });
			continue;
		}
		removedLegs.delete(before);
		if (!hasSameRoute(before, after)) {
			changes.push({ kind: "leg_rerouted", before, after });
		} else if (isRetimed(before, after)) {
			changes.push({ kind: "leg_retimed", before, after });
		}
	}
	for (const before of removedLegs) {
		changes.push({ kind: "leg_removed", before });
	}
	return changes.sort((first, second) => getDepartureMs(first) - getDepartureMs(second));
}

function hasSameRoute(before: Leg, after: Leg): boolean {
	return before.origin === after.origin && before.destination === after.destination;
}

function isRetimed(before: Leg, after: Leg): boolean {
	return (
		hasTimeChanged(getDeparture(before), getDeparture(after)) || hasTimeChanged(getArrival(before), getArrival(after))
	);
}

function getDepartureMs(change: LegChange): number {
	return Date.parse((change.kind === "leg_removed" ? change.before : change.after).departAt);
}

function countSeats({ requirements }: TripSnapshot, crewType: CrewType): number {
	return requirements.find((requirement) => requirement.crewType === crewType)?.count ?? 0;
}
