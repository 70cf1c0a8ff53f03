import { HOUR_MS, MINUTE_MS } from "@crewlark/domain/time/duration";
import type { Instant } from "@crewlark/domain/time/local-time";
import { type ResolvedLeg, resolveLegs, toLegInput } from "@crewlark/domain/trips/resolve-legs";
import { hasReached } from "@crewlark/domain/trips/trip-deadlines";
import type { Trip } from "@crewlark/domain/trips/trip.schema";
import { skipAirportLookup } from "./trip-input.model";

export interface CustomDelay {
	hours: string;
	minutes: string;
	direction: "later" | "earlier";
}

/** The index of the first leg that has not left, or of the last leg when all have. No leg of a draft has left. */
export function findFirstDelayableLegIndex({ status, legs }: Pick<Trip, "status" | "legs">, now: Instant): number {
	if (status === "draft") return 0;
	const index = legs.findIndex(({ departAt }) => !hasReached(departAt, now));
	return index === -1 ? legs.length - 1 : index;
}

/** Returns the delay in milliseconds, or null when `hours` or `minutes` is not a whole number. */
export function parseCustomDelay({ hours, minutes, direction }: CustomDelay): number | null {
	if (![hours, minutes].every((text) => /^\d*$/.test(text.trim()))) return null;
	const magnitudeMs = Number(hours) * HOUR_MS + Number(minutes) * MINUTE_MS;
	return direction === "later" ? magnitudeMs : -magnitudeMs;
}

/** Returns the reason that `legs` cannot be saved in this order, or null. */
export function findLegOrderError(legs: readonly ResolvedLeg[]): string | null {
	const resolution = resolveLegs(legs.map(toLegInput), skipAirportLookup);
	if (resolution.success) return null;
	const index = legs.findIndex((_leg, legIndex) => `legs.${legIndex}.departLocal` in resolution.fields);
	return index === -1 ? null : `Leg ${index + 1} would leave before leg ${index} lands.`;
}
