import { toTripFormValues } from "@crewlark/mobile/src/model/trip-form.model";
import { buildLegInput, resolveValidLegs } from "./leg-fixtures";

const LEG_IDS = ["00000000-0000-4000-8000-000000000001", "00000000-0000-4000-8000-000000000002"];

/** A published trip from KTEB through EGLF to OMDW. */
export const EDITED_TRIP = {
	code: "CL-1042",
	status: "published",
	aircraft: { registration: "G-LARK", type: "Global 7500" },
	legs: resolveValidLegs([
		buildLegInput("KTEB", "2027-03-27T19:00", "EGLF", "2027-03-28T06:45", { id: LEG_IDS[0] }),
		buildLegInput("EGLF", "2027-03-29T10:00", "OMDW", "2027-03-29T19:45", { id: LEG_IDS[1] }),
	]),
	requirements: [{ crewType: "pilot", count: 2, acceptedCount: 0 }],
	notes: null,
};

export const EDITED_VALUES = toTripFormValues(EDITED_TRIP);
