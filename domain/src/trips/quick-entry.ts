import type { FieldErrors } from "../api/api-error";
import { HOUR_MS } from "../time/duration";
import { addDays, countDaysBetween, type Instant, stripUtcOffset } from "../time/local-time";
import { type FindAirport, type ResolvedLeg, resolveLegs, toLegInput, type ZonedLegInput } from "./resolve-legs";
import type { LegInput, RequirementInput, TripInput } from "./trip-input.schema";
import type { Trip } from "./trip.schema";

const RETURN_TURNAROUND_MS = 2 * HOUR_MS;
const DATE_LENGTH = "YYYY-MM-DD".length;

type SourceTrip = Pick<Trip, "code" | "aircraft" | "legs" | "requirements" | "notes">;

/** The editor's initial values for a new trip: no code, no leg ids and no crew. */
export type TripTemplate = Omit<TripInput, "code" | "legs"> & { legs: ZonedLegInput[] };

/** A failure holds the errors of the legs that were passed in, as `resolveLegs` reports them. */
export type LegEditResult = { success: true; legs: ZonedLegInput[] } | { success: false; fields: FieldErrors };

/**
 * Copies `trip` so that its first leg leaves on the local date `departureDate`, with every wall time unchanged.
 * A wall time that a clock change skips or repeats on its new date is left for `resolveLegs` to report.
 */
export function duplicateTrip(trip: SourceTrip, departureDate: string): TripTemplate {
	const legs = trip.legs.map(toNewLegInput);
	if (!legs[0]) throw new RangeError("trip.legs must not be empty");
	const dayCount = countDaysBetween(legs[0].departLocal.slice(0, DATE_LENGTH), departureDate);
	const movedLegs = legs.map((leg) => ({
		...leg,
		departLocal: addLocalDays(leg.departLocal, dayCount),
		arriveLocal: addLocalDays(leg.arriveLocal, dayCount),
	}));
	const requirements = trip.requirements.map(({ crewType, count }) => ({ crewType, count }));
	return createTemplate(trip, movedLegs, requirements);
}

/** Copies the legs of `trip` that leave after `now`, and its open seats. Null when every leg has left. */
export function coverRemainingLegs(trip: SourceTrip, now: Instant): TripTemplate | null {
	const remainingLegs = trip.legs.filter(({ departAt }) => new Date(departAt) > new Date(now));
	if (remainingLegs.length === 0) return null;
	const openSeats = trip.requirements
		.map(({ crewType, count, acceptedCount }) => ({ crewType, count: count - acceptedCount }))
		.filter(({ count }) => count > 0);
	const notes = `Covers the remaining legs of ${trip.code}.\n${trip.notes ?? ""}`.trim();
	return createTemplate({ ...trip, notes }, remainingLegs.map(toNewLegInput), openSeats);
}

/**
 * Appends a leg from the last destination to the first origin, leaving after a turnaround. Its length is
 * an estimate: the flight time since the trip last left that origin.
 */
export function addReturnLeg(legInputs: readonly LegInput[], findAirport: FindAirport): LegEditResult {
	const resolution = resolveLegs(legInputs, findAirport);
	if (!resolution.success) return resolution;
	const { legs } = resolution;
	const firstLeg = legs[0];
	const lastLeg = legs.at(-1);
	if (!firstLeg || !lastLeg) return { success: false, fields: { legs: "Add at least one leg." } };
	if (lastLeg.destination === firstLeg.origin) {
		return { success: false, fields: { legs: `This trip already ends at ${firstLeg.origin}.` } };
	}

	const outboundLegs = legs.slice(legs.map(({ origin }) => origin).lastIndexOf(firstLeg.origin));
	const flightTimeMs = outboundLegs.reduce((sum, leg) => sum + Date.parse(leg.arriveAt) - Date.parse(leg.departAt), 0);
	const departAt = addMilliseconds(lastLeg.arriveAt, RETURN_TURNAROUND_MS);
	const returnLeg = toLegInput({
		origin: lastLeg.destination,
		originTz: lastLeg.destinationTz,
		destination: firstLeg.origin,
		destinationTz: firstLeg.originTz,
		departAt,
		arriveAt: addMilliseconds(departAt, flightTimeMs),
	});
	return { success: true, legs: [...legs.map(toLegInput), returnLeg] };
}

export interface LegDelay {
	/** 0-based. */
	legIndex: number;
	/** Elapsed time. A negative value moves the legs earlier. */
	delayMs: number;
	includeLaterLegs: boolean;
}

export function isLegDelayed(index: number, { legIndex, includeLaterLegs }: LegDelay): boolean {
	return index === legIndex || (includeLaterLegs && index > legIndex);
}

/** Keeps the length of each leg. A resulting overlap with a leg that did not move is left for `resolveLegs` to report. */
export function shiftLegs(legs: readonly ResolvedLeg[], delay: LegDelay): ResolvedLeg[] {
	return legs.map((leg, index) => {
		if (!isLegDelayed(index, delay)) return leg;
		return {
			...leg,
			departAt: addMilliseconds(leg.departAt, delay.delayMs),
			arriveAt: addMilliseconds(leg.arriveAt, delay.delayMs),
		};
	});
}

/** Applies `shiftLegs` to legs in wall time. */
export function delayLegs(legInputs: readonly LegInput[], delay: LegDelay, findAirport: FindAirport): LegEditResult {
	// Connections are not checked, so that a second delay can repair an overlap that the first one caused.
	const resolution = resolveLegs(legInputs, findAirport, { checkConnections: false });
	if (!resolution.success) return resolution;
	return { success: true, legs: shiftLegs(resolution.legs, delay).map(toLegInput) };
}

function createTemplate(
	{ aircraft, notes }: SourceTrip,
	legs: ZonedLegInput[],
	requirements: RequirementInput[],
): TripTemplate {
	return { aircraft: { registration: aircraft.registration, type: aircraft.type }, legs, requirements, notes };
}

function toNewLegInput(leg: ResolvedLeg): ZonedLegInput {
	return toLegInput({ ...leg, id: undefined });
}

function addLocalDays(localDateTime: string, dayCount: number): string {
	const wallTime = stripUtcOffset(localDateTime);
	return addDays(wallTime.slice(0, DATE_LENGTH), dayCount) + wallTime.slice(DATE_LENGTH);
}

function addMilliseconds(instant: string, durationMs: number): string {
	return new Date(Date.parse(instant) + durationMs).toISOString();
}
