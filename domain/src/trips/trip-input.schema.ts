import { z } from "zod";
import { MAX_AIRCRAFT_TYPE_LENGTH, registrationSchema } from "../aircraft/aircraft.schema";
import { airportCodeSchema } from "../airports/airport.schema";
import { createTextSchema, idSchema, instantSchema } from "../api/common.schema";
import { toLocalDateTime } from "../time/local-time";
import { localDateTimeSchema, timeZoneSchema } from "../time/time.schema";
import { CREW_TYPES, crewTypeSchema } from "../users/user.schema";

export const MAX_LEG_COUNT = 50;
export const MAX_NOTES_LENGTH = 5000;
export const MAX_SEATS_PER_CREW_TYPE = 10;

export const tripCodeSchema = z
	.string()
	.trim()
	.overwrite((code) => code.replace(/\s*[\u2010-\u2015-]\s*/g, "-").toUpperCase())
	.regex(/^([A-Z0-9-]{2,20})?$/, "A trip code has 2 to 20 letters, digits or hyphens, without spaces.");

export const legInputSchema = z.object({
	id: idSchema.optional(),
	origin: airportCodeSchema,
	destination: airportCodeSchema,
	departLocal: localDateTimeSchema,
	arriveLocal: localDateTimeSchema,
	originTz: timeZoneSchema.optional(),
	destinationTz: timeZoneSchema.optional(),
});
export type LegInput = z.infer<typeof legInputSchema>;

const SEAT_COUNT_MESSAGE = `A crew type has 1 to ${MAX_SEATS_PER_CREW_TYPE} seats.`;

export const requirementInputSchema = z.object({
	crewType: crewTypeSchema,
	count: z.int(SEAT_COUNT_MESSAGE).min(1, SEAT_COUNT_MESSAGE).max(MAX_SEATS_PER_CREW_TYPE, SEAT_COUNT_MESSAGE),
});
export type RequirementInput = z.infer<typeof requirementInputSchema>;

export const tripInputSchema = z.object({
	/** Omitted or blank: a new trip gets the next free code and an existing trip keeps its code. */
	code: tripCodeSchema.optional(),
	aircraft: z.object({
		registration: registrationSchema,
		/** Required for a new registration. A known registration keeps its stored type. */
		type: createTextSchema(MAX_AIRCRAFT_TYPE_LENGTH).optional(),
	}),
	legs: createLegListSchema(legInputSchema),
	requirements: z
		.array(requirementInputSchema)
		.max(CREW_TYPES.length, "List each crew type once.")
		.refine(
			(requirements) => hasNoDuplicates(requirements.map(({ crewType }) => crewType)),
			"List each crew type once.",
		)
		.default([]),
	notes: createTextSchema(MAX_NOTES_LENGTH).nullish(),
});
export type TripInput = z.infer<typeof tripInputSchema>;

const legInstantsSchema = z.object({
	departAt: instantSchema,
	arriveAt: instantSchema,
	originTz: timeZoneSchema,
	destinationTz: timeZoneSchema,
});

/** Also accepts legs as the API returns them, so that a client can read a trip, modify it and send it back. */
export const tripUpdateInputSchema = tripInputSchema.extend({
	legs: createLegListSchema(z.preprocess(addMissingLocalTimes, legInputSchema)),
});

function addMissingLocalTimes(leg: Partial<LegInput>): Partial<LegInput> {
	const { data: instants } = legInstantsSchema.safeParse(leg);
	if (!instants) return leg;
	return {
		departLocal: toLocalDateTime(instants.departAt, instants.originTz),
		arriveLocal: toLocalDateTime(instants.arriveAt, instants.destinationTz),
		...leg,
	};
}

function createLegListSchema<LegSchema extends z.ZodType<LegInput>>(legSchema: LegSchema) {
	return z
		.array(legSchema)
		.min(1, "Add at least one leg.")
		.max(MAX_LEG_COUNT, `A trip has at most ${MAX_LEG_COUNT} legs.`)
		.refine((legs) => hasNoDuplicates(legs.flatMap(({ id }) => id ?? [])), "List each leg once.");
}

function hasNoDuplicates(values: string[]): boolean {
	return new Set(values).size === values.length;
}
