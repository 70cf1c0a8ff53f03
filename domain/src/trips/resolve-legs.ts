import { type Airport, MISSING_AIRPORT_MESSAGE } from "../airports/airport.schema";
import type { FieldErrors } from "../api/api-error";
import { formatDuration } from "../time/duration";
import { formatWithOffset, resolveLocalTime, stripUtcOffset, toLocalDate, toLocalDateTime } from "../time/local-time";
import { formatDateTimeWithZone, formatTimeWithZone, formatUtcTime } from "../time/time-format";
import { MISSING_TIME_MESSAGE } from "../time/time.schema";
import type { LegInput } from "./trip-input.schema";
import type { Leg, TripSummary } from "./trip.schema";

/** Looks up an upper-case ICAO or IATA code. */
export type FindAirport = (code: string) => Pick<Airport, "icao" | "shortName" | "tz"> | undefined;

/** `id` is undefined for a leg that has not been saved. */
export type ResolvedLeg = Omit<Leg, "id"> & { id?: string };

export type LegResolution = { success: true; legs: ResolvedLeg[] } | { success: false; fields: FieldErrors };

export type ZonedLegInput = LegInput & { originTz: string; destinationTz: string };

export type TripSpan = Pick<TripSummary, "startAt" | "endAt" | "startDate" | "endDate">;

const DEPARTURE_KEYS = { code: "origin", timeZone: "originTz", localTime: "departLocal" } as const;
const ARRIVAL_KEYS = { code: "destination", timeZone: "destinationTz", localTime: "arriveLocal" } as const;
type EndpointKeys = typeof DEPARTURE_KEYS | typeof ARRIVAL_KEYS;

type LegErrors = Partial<Record<keyof LegInput, string>>;

/** The departure or the arrival of one leg. `time` is null when `errors` is not empty. */
interface Endpoint {
	code: string;
	name: string | null;
	time: { instant: Date; timeZone: string } | null;
	errors: LegErrors;
}

/**
 * Converts `legInputs`, which `legInputSchema` has parsed, to canonical codes and instants, and checks their
 * order and chaining. A failure reports every invalid field, under paths such as `legs.1.arriveLocal`.
 * Fields may also be blank, so that the editor can check the rest of an incomplete leg.
 */
export function resolveLegs(
	legInputs: readonly LegInput[],
	findAirport: FindAirport,
	{ checkConnections = true } = {},
): LegResolution {
	const legs: ResolvedLeg[] = [];
	const fields: FieldErrors = {};
	const chosenTimeZones = collectChosenTimeZones(legInputs, findAirport);
	let previousArrival: Endpoint | undefined;

	for (const [index, legInput] of legInputs.entries()) {
		const departure = resolveEndpoint(legInput, DEPARTURE_KEYS, findAirport, chosenTimeZones);
		const arrival = resolveEndpoint(legInput, ARRIVAL_KEYS, findAirport, chosenTimeZones);
		const errors: LegErrors = {
			...(checkConnections && previousArrival && checkConnection(previousArrival, departure, index)),
			...departure.errors,
			...arrival.errors,
			...checkDuration(departure, arrival),
		};
		for (const [key, message] of Object.entries(errors)) {
			fields[`legs.${index}.${key}`] = message;
		}
		if (departure.time && arrival.time) {
			legs.push({
				id: legInput.id,
				seq: index + 1,
				origin: departure.code,
				destination: arrival.code,
				originName: departure.name,
				destinationName: arrival.name,
				departAt: departure.time.instant.toISOString(),
				arriveAt: arrival.time.instant.toISOString(),
				originTz: departure.time.timeZone,
				destinationTz: arrival.time.timeZone,
			});
		}
		previousArrival = arrival;
	}
	return Object.keys(fields).length === 0 ? { success: true, legs } : { success: false, fields };
}

/** The inverse of `resolveLegs` for one leg. */
export function toLegInput(leg: Omit<ResolvedLeg, "seq" | "originName" | "destinationName">): ZonedLegInput {
	return {
		id: leg.id,
		origin: leg.origin,
		destination: leg.destination,
		departLocal: toLocalDateTime(leg.departAt, leg.originTz),
		arriveLocal: toLocalDateTime(leg.arriveAt, leg.destinationTz),
		originTz: leg.originTz,
		destinationTz: leg.destinationTz,
	};
}

/** `startDate` and `endDate` are the earliest and latest airport-local dates, which any of `legs` may hold. */
export function computeTripSpan(
	legs: readonly Pick<Leg, "departAt" | "arriveAt" | "originTz" | "destinationTz">[],
): TripSpan {
	const dates = legs
		.flatMap((leg) => [toLocalDate(leg.departAt, leg.originTz), toLocalDate(leg.arriveAt, leg.destinationTz)])
		.sort();
	const startAt = legs[0]?.departAt;
	const endAt = legs.at(-1)?.arriveAt;
	const startDate = dates[0];
	const endDate = dates.at(-1);
	if (!startAt || !endAt || !startDate || !endDate) {
		throw new RangeError("legs must not be empty");
	}
	return { startAt, endAt, startDate, endDate };
}

/** Maps each canonical airport code to the zone that a leg gives for it, which also applies where a leg gives none. */
function collectChosenTimeZones(legInputs: readonly LegInput[], findAirport: FindAirport): Map<string, string> {
	const timeZonesByCode = new Map<string, string>();
	for (const legInput of legInputs) {
		for (const keys of [DEPARTURE_KEYS, ARRIVAL_KEYS]) {
			const code = legInput[keys.code];
			const timeZone = legInput[keys.timeZone];
			if (timeZone) timeZonesByCode.set(findAirport(code)?.icao ?? code, timeZone);
		}
	}
	return timeZonesByCode;
}

function resolveEndpoint(
	legInput: LegInput,
	keys: EndpointKeys,
	findAirport: FindAirport,
	chosenTimeZones: Map<string, string>,
): Endpoint {
	const airport = findAirport(legInput[keys.code]);
	const code = airport?.icao ?? legInput[keys.code];
	const name = airport?.shortName ?? null;
	const rejectField = (key: keyof LegInput, message: string) => ({
		code,
		name,
		time: null,
		errors: { [key]: message },
	});

	if (code === "") return rejectField(keys.code, MISSING_AIRPORT_MESSAGE);

	const timeZone = legInput[keys.timeZone] ?? chosenTimeZones.get(code) ?? airport?.tz;
	if (!timeZone) {
		return rejectField(keys.timeZone, `${code} is not in the airport list. Check the code, or choose its time zone.`);
	}

	const localTime = legInput[keys.localTime];
	if (localTime === "") return rejectField(keys.localTime, MISSING_TIME_MESSAGE);

	const resolution = resolveLocalTime(localTime, timeZone);
	if (resolution.kind === "skipped") {
		return rejectField(keys.localTime, `The clock change at ${code} skips this time. Choose an earlier or later one.`);
	}
	if (resolution.kind === "ambiguous") {
		const choices = [resolution.earlier, resolution.later].map(
			(instant) => `${formatTimeWithZone(instant, timeZone)} (${formatUtcTime(instant)})`,
		);
		return rejectField(keys.localTime, `This time happens twice at ${code}. Choose ${choices.join(" or ")}.`);
	}

	const hasOffset = localTime !== stripUtcOffset(localTime);
	if (hasOffset && localTime !== formatWithOffset(resolution.instant, timeZone)) {
		return rejectField(keys.localTime, `This time has a UTC offset that ${code} isn’t on then. Choose the time again.`);
	}
	return { code, name, time: { instant: resolution.instant, timeZone }, errors: {} };
}

function checkDuration({ time: departure }: Endpoint, { time: arrival, code }: Endpoint): LegErrors {
	if (!departure || !arrival || departure.instant < arrival.instant) {
		return {};
	}
	const message = "Arrival must be after departure.";
	if (departure.timeZone === arrival.timeZone) {
		return { arriveLocal: message };
	}
	const differenceMs = departure.instant.getTime() - arrival.instant.getTime();
	const relation = differenceMs === 0 ? "at the moment" : `${formatDuration(differenceMs)} before`;
	return { arriveLocal: `${message} With the time difference, it lands at ${code} ${relation} it leaves.` };
}

function checkConnection(previousArrival: Endpoint, departure: Endpoint, previousSeq: number): LegErrors {
	const errors: LegErrors = {};
	if (previousArrival.code !== "" && departure.code !== previousArrival.code) {
		errors.origin = `Leg ${previousSeq} ends at ${previousArrival.code}, so this leg must start there.`;
	}
	if (previousArrival.time && departure.time && departure.time.instant < previousArrival.time.instant) {
		const arrivalText = formatDateTimeWithZone(previousArrival.time.instant, previousArrival.time.timeZone);
		errors.departLocal = `This leg can’t leave before leg ${previousSeq} lands, ${arrivalText}.`;
	}
	return errors;
}
