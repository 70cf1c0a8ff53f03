import { z } from "zod";

export const AIRPORT_CODE_PATTERN = /^[A-Z0-9]{3,4}$/;
export const MISSING_AIRPORT_MESSAGE = "Enter an airport.";

export const airportCodeSchema = z
	.string(MISSING_AIRPORT_MESSAGE)
	.trim()
	.toUpperCase()
	.min(1, MISSING_AIRPORT_MESSAGE)
	.regex(AIRPORT_CODE_PATTERN, "An airport code has 3 or 4 letters or digits.");

export const airportSchema = z.object({
	/** The code that legs store. An airport without an ICAO code has its IATA or national code here. */
	icao: z.string(),
	iata: z.string().nullable(),
	name: z.string(),
	/** `name` without generic words such as "International Airport". */
	shortName: z.string(),
	tz: z.string(),
});
export type Airport = z.infer<typeof airportSchema>;
