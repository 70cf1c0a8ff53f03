import { compareByCrewType } from "./crew-fill";
import { computeTripSpan, type ResolvedLeg, type TripSpan } from "./resolve-legs";
import type { Leg, TripSnapshot, TripSummary } from "./trip.schema";

/** Returns only the editable values of `trip`, with the requirements in a fixed order. */
export function toTripSnapshot({ code, aircraft, legs, requirements, notes }: TripSnapshot): TripSnapshot {
	return {
		code,
		aircraft: { registration: aircraft.registration, type: aircraft.type },
		legs,
		requirements: requirements.map(({ crewType, count }) => ({ crewType, count })).sort(compareByCrewType),
		notes,
	};
}

/** Returns every field of a trip that is computed from its `legs`. */
export function summarizeLegs(legs: ResolvedLeg[]): TripSpan & Pick<TripSummary, "startTz" | "endTz" | "route"> {
	const [firstLeg] = legs;
	const lastLeg = legs.at(-1);
	if (!firstLeg || !lastLeg) throw new RangeError("legs must not be empty");
	return {
		...computeTripSpan(legs),
		startTz: firstLeg.originTz,
		endTz: lastLeg.destinationTz,
		route: [firstLeg.origin, ...legs.map(({ destination }) => destination)],
	};
}

/**
 * Gives each of `legs` its id. A leg keeps an id that is in `storedLegs`. Any other leg takes the id of an
 * unclaimed stored leg with the same route, or a new one.
 */
export function assignLegIds(legs: ResolvedLeg[], storedLegs: Leg[], createId: () => string): Leg[] {
	const unclaimedLegs = new Set(storedLegs.filter((storedLeg) => !legs.some(({ id }) => id === storedLeg.id)));
	return legs.map((leg) => {
		const storedLeg =
			storedLegs.find(({ id }) => id === leg.id) ??
			[...unclaimedLegs].find(({ origin, destination }) => origin === leg.origin && destination === leg.destination);
		if (storedLeg) unclaimedLegs.delete(storedLeg);
		return { ...leg, id: storedLeg?.id ?? createId() };
	});
}
