import type { PersonName } from "./people";

/** The messages of each contractor's thread. */
export const SAMPLE_THREADS: Partial<Record<PersonName, [hoursAgo: number, sender: PersonName, body: string][]>> = {
	"Ana Ruiz": [
		[50, "Marcus Bell", "Thanks for the Nassau trip. The owner was delighted."],
		[49.5, "Ana Ruiz", "Glad to hear it. Expenses are on their way."],
		[0.4, "Dana Whitlock", "Hi Ana, the Luton trip now leaves Teterboro 90 minutes later. Does that still work?"],
		[0.3, "Ana Ruiz", "Yes, that works. Is the Luton hotel booked?"],
		[0.2, "Dana Whitlock", "Booked for two nights, with a late check-in."],
	],
	"Leo Marsh": [[2.9, "Leo Marsh", "Sorry about Honolulu. I’m free again the week after."]],
	"Hannah Voss": [
		[7, "Hannah Voss", "On the ground in Austin. The aircraft is hangared."],
		[6.8, "Dana Whitlock", "Thank you. The passengers confirmed the return time."],
	],
	"Piotr Nowak": [[27, "Piotr Nowak", "Nose tyre changed in Dubai. No effect on the schedule."]],
};
