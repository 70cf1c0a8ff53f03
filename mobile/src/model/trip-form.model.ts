import { aircraftTypeSchema } from "@crewlark/domain/aircraft/aircraft.schema";
import { collectFieldErrors, type FieldErrors } from "@crewlark/domain/api/api-error";
import type { TripTemplate } from "@crewlark/domain/trips/quick-entry";
import { resolveLegs, toLegInput } from "@crewlark/domain/trips/resolve-legs";
import { type RequirementInput, type TripInput, tripInputSchema } from "@crewlark/domain/trips/trip-input.schema";
import type { TripSnapshot } from "@crewlark/domain/trips/trip.schema";
import { CREW_TYPES, type CrewType } from "@crewlark/domain/users/user.schema";
import type { FieldPath } from "react-hook-form";
import {
	BLANK_ENDPOINT,
	DEFAULT_DEPARTURE_TIME,
	type LegValues,
	listLegAirports,
	toLegValues,
	toZonedLegInput,
} from "./leg-values.model";
import { skipAirportLookup } from "./trip-input.model";

export type SeatCounts = Record<CrewType, number>;

export interface TripFormValues {
	code: string;
	aircraft: { registration: string; type: string };
	legs: LegValues[];
	seats: SeatCounts;
	notes: string;
}

export interface FormError {
	path: FieldPath<TripFormValues>;
	message: string;
}

export type TripFormResult = { success: true; input: TripInput } | { success: false; errors: FormError[] };

const DEFAULT_REQUIREMENTS: RequirementInput[] = [{ crewType: "pilot", count: 2 }];

/** The editor fills in the type of a known aircraft, so a blank type always belongs to a new one. */
const tripFormSchema = tripInputSchema.extend({
	aircraft: tripInputSchema.shape.aircraft.extend({ type: aircraftTypeSchema }),
});

const TEXT_FIELD_PATHS = ["code", "aircraft.registration", "aircraft.type", "notes"] as const;
const LEG_PATH_BY_INPUT_KEY: Partial<Record<string, FieldPath<LegValues>>> = {
	origin: "departure.code",
	originTz: "departure.timeZone",
	departLocal: "departure.localTime",
	destination: "arrival.code",
	destinationTz: "arrival.timeZone",
	arriveLocal: "arrival.localTime",
};

/** `departureDate` (`YYYY-MM-DD`) presets the first departure. */
export function createBlankValues(departureDate?: string): TripFormValues {
	const localTime = departureDate ? `${departureDate}T${DEFAULT_DEPARTURE_TIME}` : "";
	return {
		code: "",
		aircraft: { registration: "", type: "" },
		legs: [{ departure: { ...BLANK_ENDPOINT, localTime }, arrival: BLANK_ENDPOINT }],
		seats: toSeatCounts(DEFAULT_REQUIREMENTS),
		notes: "",
	};
}

export function createTemplateValues(template: TripTemplate, sourceTrip: TripSnapshot): TripFormValues {
	const airports = listLegAirports(sourceTrip.legs);
	return {
		code: "",
		aircraft: { registration: template.aircraft.registration, type: template.aircraft.type ?? "" },
		legs: template.legs.map((leg) => toLegValues(leg, airports)),
		seats: toSeatCounts(template.requirements),
		notes: template.notes ?? "",
	};
}

export function toTripFormValues(trip: TripSnapshot): TripFormValues {
	return { ...createTemplateValues({ ...trip, legs: trip.legs.map(toLegInput) }, trip), code: trip.code };
}

export function toRequirements(seats: SeatCounts): RequirementInput[] {
	return CREW_TYPES.map((crewType) => ({ crewType, count: seats[crewType] })).filter(({ count }) => count > 0);
}

export function parseTripForm({ seats, legs, ...values }: TripFormValues): TripFormResult {
	const legInputs = legs.map(toZonedLegInput);
	const parsed = tripFormSchema.safeParse({ ...values, legs: legInputs, requirements: toRequirements(seats) });
	const resolution = resolveLegs(legInputs, skipAirportLookup);
	if (parsed.success && resolution.success) return { success: true, input: parsed.data };
	const fields = {
		...(!parsed.success && collectFieldErrors(parsed.error)),
		...(!resolution.success && resolution.fields),
	};
	return { success: false, errors: toFormErrors(fields) };
}

/** Maps the paths of a `TripInput` to those of the form, and omits the paths that no field shows. */
export function toFormErrors(fields: FieldErrors): FormError[] {
	return Object.entries(fields).flatMap(([inputPath, message]) => {
		const path = toFormPath(inputPath);
		return path ? [{ path, message }] : [];
	});
}

function toFormPath(inputPath: string): FieldPath<TripFormValues> | undefined {
	const [root, legIndex, legKey = ""] = inputPath.split(".");
	const legPath = LEG_PATH_BY_INPUT_KEY[legKey];
	if (root === "legs" && legPath) return `legs.${Number(legIndex)}.${legPath}`;
	if (root === "requirements") return "seats";
	return TEXT_FIELD_PATHS.find((path) => path === inputPath);
}

function toSeatCounts(requirements: RequirementInput[]): SeatCounts {
	const seats = { pilot: 0, flight_attendant: 0, mechanic: 0, manager: 0 };
	for (const { crewType, count } of requirements) seats[crewType] = count;
	return seats;
}
