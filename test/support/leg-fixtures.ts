import assert from "node:assert/strict";
import { resolveLegs } from "@crewlark/domain/trips/resolve-legs";
import { legInputSchema } from "@crewlark/domain/trips/trip-input.schema";
import { findAirport } from "@crewlark/server/airports/airport-directory";

/** Parses one leg as a request body would be parsed. */
export function buildLegInput(
	origin: string,
	departLocal: string,
	destination: string,
	arriveLocal: string,
	otherFields = {},
) {
	return legInputSchema.parse({ origin, departLocal, destination, arriveLocal, ...otherFields });
}

/** Resolves `legInputs` against the real airport directory, and fails when any is invalid. */
export function resolveValidLegs(legInputs) {
	const resolution = resolveLegs(legInputs, findAirport);
	assert.deepEqual(resolution.fields, undefined);
	return resolution.legs;
}
