import { z } from "zod";
import { createRequiredLineSchema, idSchema } from "../api/common.schema";

export const MAX_AIRCRAFT_TYPE_LENGTH = 60;

/** Returns the key that registrations and trip codes are matched on: upper case, without spaces or hyphens. */
export function toMatchKey(text: string): string {
	return text.toUpperCase().replace(/[\s\u2010-\u2015-]/g, "");
}

export const registrationSchema = z
	.string("Enter a registration.")
	.overwrite((registration) =>
		registration
			.replace(/\s/g, "")
			.replace(/[\u2010-\u2015]/g, "-")
			.toUpperCase(),
	)
	.min(1, "Enter a registration.")
	.regex(/^[A-Z0-9][A-Z0-9-]{0,10}[A-Z0-9]$/, "A registration has 2 to 12 letters, digits or hyphens.");

export const aircraftTypeSchema = createRequiredLineSchema(MAX_AIRCRAFT_TYPE_LENGTH, "Enter the aircraft type.");

export const aircraftSchema = z.object({
	id: idSchema,
	registration: z.string(),
	type: z.string(),
	active: z.boolean(),
});
export type Aircraft = z.infer<typeof aircraftSchema>;
