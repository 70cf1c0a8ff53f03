import { z } from "zod";
import { findTimeZoneName, isValidWallTime } from "./local-time";

export const MISSING_TIME_MESSAGE = "Choose a date and time.";

export const timeZoneSchema = z
	.string("Choose a time zone.")
	.trim()
	.overwrite((name) => findTimeZoneName(name.replaceAll(" ", "_")) ?? name)
	.refine((name) => findTimeZoneName(name) !== null, "Choose a time zone such as America/New_York.");

/** `2027-05-10T09:00`. A repeated wall time carries its offset: `2027-11-07T01:30-05:00`. */
export const localDateTimeSchema = z
	.string(MISSING_TIME_MESSAGE)
	.trim()
	.min(1, MISSING_TIME_MESSAGE)
	.regex(
		/^20\d\d-\d\d-\d\dT([01]\d|2[0-3]):\d\d([+-]\d\d:\d\d)?$/,
		"Use a local date and time between 2000 and 2099, such as 2027-05-10T09:00.",
	)
	.refine(isValidWallTime, "That date or time does not exist.");
