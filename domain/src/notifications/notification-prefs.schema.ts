import { z } from "zod";
import { idSchema, instantSchema } from "../api/common.schema";
import { timeZoneSchema } from "../time/time.schema";

/** Each event is also the name of its switch in `NotificationPrefs`. */
export type NotificationEvent = "newAssignment" | "tripChanged" | "assignmentResponse" | "newMessage";

/** `HH:mm`. A single-digit hour is padded. */
const timeOfDaySchema = z
	.string("Choose a time.")
	.trim()
	.overwrite((time) => time.replace(/^\d:/, "0$&"))
	.regex(/^([01]\d|2[0-3]):[0-5]\d$/, "Use a 24-hour time such as 22:00.");

export const notificationPrefsSchema = z.object({
	userId: idSchema,
	newAssignment: z.boolean(),
	tripChanged: z.boolean(),
	assignmentResponse: z.boolean(),
	newMessage: z.boolean(),
	quietHours: z.boolean(),
	/** A wall time in `timeZone`, inside the quiet window. */
	quietStart: timeOfDaySchema,
	/** A wall time in `timeZone`, outside the quiet window. */
	quietEnd: timeOfDaySchema,
	timeZone: timeZoneSchema,
	/** When false, `timeZone` follows the `deviceTimeZone` that the app reports. */
	timeZonePinned: z.boolean(),
	/** A past instant has no effect. */
	pausedUntil: instantSchema.nullable(),
	/** Lets notices of trips that start within 24 hours through quiet hours and a pause. */
	wakeForImminentTrips: z.boolean(),
	emailMissed: z.boolean(),
});
export type NotificationPrefs = z.infer<typeof notificationPrefsSchema>;

export const notificationPrefsUpdateSchema = notificationPrefsSchema
	.omit({ userId: true })
	.extend({
		pausedUntil: z.iso.datetime("Use an instant in UTC, such as 2027-05-10T09:00:00Z.").nullable(),
		deviceTimeZone: timeZoneSchema.describe("The phone's time zone. It replaces `timeZone` unless that is pinned."),
	})
	.partial();
export type NotificationPrefsUpdate = z.infer<typeof notificationPrefsUpdateSchema>;
