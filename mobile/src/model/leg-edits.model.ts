import { stripUtcOffset, toLocalDateTime } from "@crewlark/domain/time/local-time";
import { addReturnLeg, delayLegs, type LegDelay } from "@crewlark/domain/trips/quick-entry";
import {
	type AirportValues,
	BLANK_ENDPOINT,
	computeLegDurationMs,
	type EndpointPosition,
	type EndpointValues,
	type LegValues,
	listEndpoints,
	toEpochMs,
	toLegValues,
	toZonedLegInput,
} from "./leg-values.model";
import { skipAirportLookup } from "./trip-input.model";

/**
 * An airport that the trip already visits keeps the time zone that it has there. A new destination also
 * becomes the origin of the next leg, if the two were equal.
 */
export function setAirport(legs: LegValues[], position: EndpointPosition, airport: AirportValues): LegValues[] {
	const visit = listEndpoints(legs).find(({ code, timeZone }) => code === airport.code && timeZone !== "");
	const applyAirport = (endpoint: EndpointValues) => ({
		...applyTimeZone(endpoint, visit?.timeZone ?? airport.timeZone),
		code: airport.code,
		name: airport.name,
	});
	const { legIndex, side } = position;
	const editedLegs = updateEndpoint(legs, position, applyAirport);
	const isConnection = side === "arrival" && legs[legIndex + 1]?.departure.code === legs[legIndex]?.arrival.code;
	return isConnection
		? updateEndpoint(editedLegs, { legIndex: legIndex + 1, side: "departure" }, applyAirport)
		: editedLegs;
}

/** Sets the time zone of every departure and arrival at the airport `code`. Wall times are unchanged. */
export function setAirportTimeZone(legs: LegValues[], code: string, timeZone: string): LegValues[] {
	const correctEndpoint = (endpoint: EndpointValues) =>
		endpoint.code === code ? applyTimeZone(endpoint, timeZone) : endpoint;
	return legs.map((leg) => ({
		...leg,
		departure: correctEndpoint(leg.departure),
		arrival: correctEndpoint(leg.arrival),
	}));
}

/**
 * Confirming an unchanged wall time keeps the occurrence that was chosen for it. An estimated arrival follows
 * its departure; an arrival that the user chose never moves.
 */
export function setLocalTime(legs: LegValues[], { legIndex, side }: EndpointPosition, localTime: string): LegValues[] {
	return legs.map((leg, index) => {
		if (index !== legIndex) return leg;
		const { isEstimated, ...endpoint } = leg[side];
		const isUnchanged = stripUtcOffset(endpoint.localTime) === localTime;
		const editedLeg = { ...leg, [side]: isUnchanged ? endpoint : { ...endpoint, localTime } };
		return editedLeg.arrival.isEstimated ? moveArrival(editedLeg, computeLegDurationMs(leg)) : editedLeg;
	});
}

/** Inserts a leg without times at `legIndex`, connected to the legs before and after it. */
export function insertLeg(legs: LegValues[], legIndex: number): LegValues[] {
	const leg = createUntimedLeg(legs[legIndex - 1]?.arrival, legs[legIndex]?.departure);
	return [...legs.slice(0, legIndex), leg, ...legs.slice(legIndex)];
}

export function removeLeg(legs: LegValues[], legIndex: number): LegValues[] {
	return legs.filter((_leg, index) => index !== legIndex);
}

/** The code of the first origin, when the trip ends at another airport. Otherwise null. */
export function findReturnAirportCode(legs: LegValues[]): string | null {
	const origin = legs[0]?.departure.code;
	const destination = legs.at(-1)?.arrival.code;
	return origin && destination && origin !== destination ? origin : null;
}

/** Appends a leg to the first origin. It has estimated times when `legs` are valid, and none otherwise. */
export function appendReturnLeg(legs: LegValues[]): LegValues[] {
	const result = addReturnLeg(legs.map(toZonedLegInput), skipAirportLookup);
	const returnInput = result.success ? result.legs.at(-1) : undefined;
	if (!returnInput) return [...legs, createUntimedLeg(legs.at(-1)?.arrival, legs[0]?.departure)];
	const { departure, arrival } = toLegValues(returnInput, listEndpoints(legs));
	return [...legs, { departure: { ...departure, isEstimated: true }, arrival: { ...arrival, isEstimated: true } }];
}

/** Returns `legs` unchanged when one of them is invalid. */
export function applyDelay(legs: LegValues[], delay: LegDelay): LegValues[] {
	const result = delayLegs(legs.map(toZonedLegInput), delay, skipAirportLookup);
	const airports = listEndpoints(legs);
	return result.success ? result.legs.map((input) => toLegValues(input, airports)) : legs;
}

function moveArrival(leg: LegValues, durationMs: number | null): LegValues {
	const departureMs = toEpochMs(leg.departure);
	if (departureMs === null || durationMs === null) return leg;
	const localTime = toLocalDateTime(departureMs + durationMs, leg.arrival.timeZone);
	return { ...leg, arrival: { ...leg.arrival, localTime } };
}

function createUntimedLeg(origin = BLANK_ENDPOINT, destination = BLANK_ENDPOINT): LegValues {
	const toEndpoint = ({ code, name, timeZone }: AirportValues) => ({ code, name, timeZone, localTime: "" });
	return { departure: toEndpoint(origin), arrival: toEndpoint(destination) };
}

/** An offset selects an occurrence in one time zone only. */
function applyTimeZone(endpoint: EndpointValues, timeZone: string): EndpointValues {
	if (endpoint.timeZone === timeZone) return endpoint;
	return { ...endpoint, timeZone, localTime: stripUtcOffset(endpoint.localTime) };
}

function updateEndpoint(
	legs: LegValues[],
	{ legIndex, side }: EndpointPosition,
	transformEndpoint: (endpoint: EndpointValues) => EndpointValues,
): LegValues[] {
	return legs.map((leg, index) => (index === legIndex ? { ...leg, [side]: transformEndpoint(leg[side]) } : leg));
}
