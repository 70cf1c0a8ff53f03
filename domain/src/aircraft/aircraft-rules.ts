import { z } from "zod";
import type { RuleViolation } from "../trips/rule-violation";
import { type Aircraft, aircraftTypeSchema } from "./aircraft.schema";

/** The part of a `TripInput` that an unknown registration additionally requires. */
export const newAircraftSchema = z.object({ aircraft: z.object({ type: aircraftTypeSchema }) });

/** A retired aircraft is accepted only when it is `currentAircraftId`, so that its existing trips stay editable. */
export function checkAircraftChoice(aircraft: Aircraft, currentAircraftId?: string): RuleViolation | null {
	if (aircraft.active || aircraft.id === currentAircraftId) return null;
	const message = `${aircraft.registration} is retired. Restore it under Settings, Aircraft.`;
	return { code: "invalid_input", message, fields: { "aircraft.registration": message } };
}
