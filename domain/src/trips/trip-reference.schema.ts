import { z } from "zod";
import { dateSchema, idSchema } from "../api/common.schema";

/** Identifies another trip in a warning. */
export const tripReferenceSchema = z.object({
	id: idSchema,
	code: z.string(),
	/** The earliest airport-local date of the trip's legs. */
	startDate: dateSchema,
	/** The latest airport-local date of the trip's legs. */
	endDate: dateSchema,
});
export type TripReference = z.infer<typeof tripReferenceSchema>;
