import { toMatchKey } from "@crewlark/domain/aircraft/aircraft.schema";
import { compareByCrewType } from "@crewlark/domain/trips/crew-fill";
import { type FindAirport, toLegInput } from "@crewlark/domain/trips/resolve-legs";
import { toTripSnapshot } from "@crewlark/domain/trips/trip-content";
import type { TripInput } from "@crewlark/domain/trips/trip-input.schema";
import type { Trip, TripSnapshot } from "@crewlark/domain/trips/trip.schema";

export type TripSubmission = TripInput & { publish?: boolean; overrideOverlap?: boolean };

/** The airport directory is on the server. Legs in the app already hold canonical codes and time zones. */
export const skipAirportLookup: FindAirport = () => undefined;

export function toTripInput(trip: TripSnapshot): TripInput {
	return { ...toTripSnapshot(trip), legs: trip.legs.map(toLegInput) };
}

/** True when saving `submission` would leave `trip` as it is. */
export function isSubmissionSaved(trip: Trip, submission: TripSubmission): boolean {
	if (submission.publish && trip.status === "draft") return false;
	if (submission.code && submission.code !== trip.code) return false;
	return serializeContent(toTripInput(trip)) === serializeContent(submission);
}

function serializeContent({ aircraft, legs, requirements, notes }: TripInput): string {
	return JSON.stringify([
		toMatchKey(aircraft.registration),
		legs.map((leg) => [leg.origin, leg.originTz, leg.departLocal, leg.destination, leg.destinationTz, leg.arriveLocal]),
		[...requirements].sort(compareByCrewType).map(({ crewType, count }) => [crewType, count]),
		notes || null,
	]);
}
