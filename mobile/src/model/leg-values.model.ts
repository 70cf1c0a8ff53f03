import { HOUR_MS } from "@crewlark/domain/time/duration";
import { addDays, formatWithOffset, resolveLocalTime, stripUtcOffset } from "@crewlark/domain/time/local-time";
import { formatTimeWithZone, formatUtcTime, formatZoneCode } from "@crewlark/domain/time/time-format";
import { type ResolvedLeg, resolveLegs, type ZonedLegInput } from "@crewlark/domain/trips/resolve-legs";
import { skipAirportLookup } from "./trip-input.model";

export const DEFAULT_DEPARTURE_TIME = "09:00";
const SUGGESTED_INTERVAL_MS = 2 * HOUR_MS;

export const LEG_SIDES = ["departure", "arrival"] as const;
export type LegSide = (typeof LEG_SIDES)[number];

/** A value that has not been chosen is an empty string. */
export interface AirportValues {
	code: string;
	/** Empty for a code that is not in the airport list. */
	name: string;
	timeZone: string;
}

export interface EndpointValues extends AirportValues {
	localTime: string;
	/** True while `localTime` is an estimate that the user has not confirmed. */
	isEstimated?: boolean;
}

/** One leg in the editor. */
export interface LegValues extends Record<LegSide, EndpointValues> {
	id?: string;
}

export interface EndpointPosition {
	legIndex: number;
	side: LegSide;
}

export const BLANK_ENDPOINT: EndpointValues = { code: "", name: "", timeZone: "", localTime: "" };

/** `airports` supplies the names, which a leg input does not have. */
export function toLegValues(input: ZonedLegInput, airports: readonly AirportValues[]): LegValues {
	const toEndpoint = (code: string, timeZone: string, localTime: string) => ({
		code,
		name: airports.find((airport) => airport.code === code)?.name ?? "",
		timeZone,
		localTime,
	});
	return {
		id: input.id,
		departure: toEndpoint(input.origin, input.originTz, input.departLocal),
		arrival: toEndpoint(input.destination, input.destinationTz, input.arriveLocal),
	};
}

export function toZonedLegInput({ id, departure, arrival }: LegValues): ZonedLegInput {
	return {
		id,
		origin: departure.code,
		originTz: departure.timeZone,
		departLocal: departure.localTime,
		destination: arrival.code,
		destinationTz: arrival.timeZone,
		arriveLocal: arrival.localTime,
	};
}

export function listEndpoints(legs: readonly LegValues[]): EndpointValues[] {
	return legs.flatMap(({ departure, arrival }) => [departure, arrival]);
}

export function listLegAirports(legs: readonly ResolvedLeg[]): AirportValues[] {
	return legs.flatMap((leg) => [
		{ code: leg.origin, name: leg.originName ?? "", timeZone: leg.originTz },
		{ code: leg.destination, name: leg.destinationName ?? "", timeZone: leg.destinationTz },
	]);
}

/** Null unless each of `legs` is valid on its own. Their order and chaining are not checked. */
export function resolveLegValues(legs: readonly LegValues[]): ResolvedLeg[] | null {
	const resolution = resolveLegs(legs.map(toZonedLegInput), skipAirportLookup, { checkConnections: false });
	return resolution.success ? resolution.legs : null;
}

/** `YYYY-MM-DD`, or an empty string while the time is blank. */
export function getLocalDate({ localTime }: EndpointValues): string {
	return localTime.split("T")[0] ?? "";
}

/** Null unless the wall time and the time zone select exactly one instant. */
export function toEpochMs({ localTime, timeZone }: EndpointValues): number | null {
	if (!localTime || !timeZone) return null;
	const resolution = resolveLocalTime(localTime, timeZone);
	return resolution.kind === "unique" ? resolution.instant.getTime() : null;
}

/** Null unless both times are valid and the arrival is after the departure. */
export function computeLegDurationMs({ departure, arrival }: LegValues): number | null {
	const [departureMs, arrivalMs] = [toEpochMs(departure), toEpochMs(arrival)];
	return departureMs !== null && arrivalMs !== null && arrivalMs > departureMs ? arrivalMs - departureMs : null;
}

/** The wall time that the picker opens on: the chosen one, or shortly after the closest earlier time of the trip. */
export function getPickerTime(legs: readonly LegValues[], { legIndex, side }: EndpointPosition, today: string): string {
	const endpoints = listEndpoints(legs).slice(0, 2 * legIndex + LEG_SIDES.indexOf(side) + 1);
	const endpoint = endpoints.at(-1);
	const reference = endpoints.filter(({ localTime }) => localTime !== "").at(-1);
	if (!endpoint || !reference) {
		const firstDate = listEndpoints(legs).map(getLocalDate).find(Boolean);
		return `${firstDate ?? addDays(today, 1)}T${DEFAULT_DEPARTURE_TIME}`;
	}

	const referenceMs = toEpochMs(reference);
	if (reference === endpoint || referenceMs === null || !endpoint.timeZone) return stripUtcOffset(reference.localTime);
	return stripUtcOffset(formatWithOffset(referenceMs + SUGGESTED_INTERVAL_MS, endpoint.timeZone));
}

/** "EDT", or "EDT or EST" for a repeated `localTime` without an offset. */
export function formatLocalZoneCode(localTime: string, timeZone: string): string {
	const resolution = resolveLocalTime(localTime, timeZone);
	switch (resolution.kind) {
		case "unique":
			return formatZoneCode(resolution.instant, timeZone);
		case "skipped":
			return formatZoneCode(resolution.transitionAt, timeZone);
		case "ambiguous":
			return `${formatZoneCode(resolution.earlier, timeZone)} or ${formatZoneCode(resolution.later, timeZone)}`;
	}
}

/** Both occurrences of a wall time that a clock change repeats. Empty for any other time. */
export function listOccurrences({ localTime, timeZone }: EndpointValues): { localTime: string; label: string }[] {
	if (!localTime || !timeZone) return [];
	const resolution = resolveLocalTime(stripUtcOffset(localTime), timeZone);
	if (resolution.kind !== "ambiguous") return [];
	return [resolution.earlier, resolution.later].map((instant) => ({
		localTime: formatWithOffset(instant, timeZone),
		label: `${formatTimeWithZone(instant, timeZone)} (${formatUtcTime(instant)})`,
	}));
}

/** The interval from the earliest to the latest valid time of `legs`. Null until there are two different times. */
export function computeInterval(legs: readonly LegValues[]): { startAt: string; endAt: string } | null {
	const times = listEndpoints(legs).flatMap((endpoint) => toEpochMs(endpoint) ?? []);
	if (new Set(times).size < 2) return null;
	return { startAt: new Date(Math.min(...times)).toISOString(), endAt: new Date(Math.max(...times)).toISOString() };
}
