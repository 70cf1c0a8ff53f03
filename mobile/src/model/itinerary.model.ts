import { formatDuration, HOUR_MS } from "@crewlark/domain/time/duration";
import { countDaysBetween, toLocalDate } from "@crewlark/domain/time/local-time";
import {
	formatDate,
	formatDayOffset,
	formatTime,
	formatUtcTime,
	formatZoneCode,
} from "@crewlark/domain/time/time-format";
import {
	computeShiftMs,
	diffTrips,
	getArrival,
	getDeparture,
	hasTimeChanged,
	type LegEndpoint,
} from "@crewlark/domain/trips/trip-change";
import type { Leg, TripSnapshot } from "@crewlark/domain/trips/trip.schema";
import { formatCount } from "./plural.model";

/** A shorter stopover across midnight is a turnaround and is shown as a duration. */
const MIN_NIGHT_STOP_MS = 8 * HOUR_MS;

export interface StopAirport {
	code: string;
	name: string | null;
}

export interface StopTime {
	/** "Mon 10" */
	day: string;
	time: string;
	zoneCode: string;
	/** "+1" or "−1" for an arrival on another local date than its departure, otherwise empty. */
	dayOffset: string;
	isChanged: boolean;
}

export interface Stop extends StopAirport {
	isAirportChanged: boolean;
	arrival: StopTime | null;
	departure: StopTime | null;
	/** "2 nights" or "1 h 15 min stop" */
	stopover: string | null;
	outboundFlight: { seq: number; duration: string; utcTimes: string } | null;
}

/** One stop per airport visit. Values that differ from the `before` snapshot are flagged. */
export function listStops(legs: Leg[], before?: TripSnapshot): Stop[] {
	const previousLegs = mapPreviousLegs(legs, before);
	const hasAirportChanged = (leg: Leg, field: "origin" | "destination") =>
		previousLegs.get(leg)?.[field] !== leg[field];

	function createStopTime(leg: Leg, getEndpoint: (leg: Leg) => LegEndpoint): StopTime {
		const endpoint = getEndpoint(leg);
		const previousLeg = previousLegs.get(leg);
		return {
			day: formatDate(getLocalDate(endpoint), "ddd D"),
			time: formatTime(endpoint.instant, endpoint.timeZone),
			zoneCode: formatZoneCode(endpoint.instant, endpoint.timeZone),
			dayOffset: formatDayOffset(getLocalDate(getDeparture(leg)), getLocalDate(endpoint)),
			isChanged: !previousLeg || hasTimeChanged(getEndpoint(previousLeg), endpoint),
		};
	}

	const departureStops = legs.map((leg, index): Stop => {
		const inboundLeg = legs[index - 1];
		return {
			...getOrigin(leg),
			isAirportChanged:
				hasAirportChanged(leg, "origin") && (!inboundLeg || hasAirportChanged(inboundLeg, "destination")),
			arrival: inboundLeg ? createStopTime(inboundLeg, getArrival) : null,
			departure: createStopTime(leg, getDeparture),
			stopover: inboundLeg ? formatStopover(getArrival(inboundLeg), getDeparture(leg)) : null,
			outboundFlight: {
				seq: leg.seq,
				duration: formatDuration(computeShiftMs(getDeparture(leg), getArrival(leg))),
				utcTimes: `${formatUtcTime(leg.departAt)} – ${formatUtcTime(leg.arriveAt)}`,
			},
		};
	});
	const lastLeg = legs.at(-1);
	if (!lastLeg) return [];
	const finalStop: Stop = {
		...getDestination(lastLeg),
		isAirportChanged: hasAirportChanged(lastLeg, "destination"),
		arrival: createStopTime(lastLeg, getArrival),
		departure: null,
		stopover: null,
		outboundFlight: null,
	};
	return [...departureStops, finalStop];
}

/** The two airports that name a trip. The destination of a two-leg round trip is its turnaround airport. */
export function getRouteEndpoints(legs: Leg[]): {
	origin: StopAirport;
	destination: StopAirport;
	isRoundTrip: boolean;
} {
	const [firstLeg] = legs;
	const lastLeg = legs.at(-1);
	if (!firstLeg || !lastLeg) throw new RangeError("legs must not be empty");
	const isRoundTrip = legs.length === 2 && lastLeg.destination === firstLeg.origin;
	return { origin: getOrigin(firstLeg), destination: getDestination(isRoundTrip ? firstLeg : lastLeg), isRoundTrip };
}

/** Maps each of `legs` to its version in `before`. An added leg has no entry. */
function mapPreviousLegs(legs: Leg[], before: TripSnapshot | undefined): Map<Leg, Leg> {
	const previousLegs = new Map(legs.map((leg) => [leg, leg]));
	for (const change of before ? diffTrips(before, { ...before, legs }) : []) {
		if (change.kind === "leg_added") previousLegs.delete(change.after);
		if (change.kind === "leg_rerouted" || change.kind === "leg_retimed") previousLegs.set(change.after, change.before);
	}
	return previousLegs;
}

function formatStopover(arrival: LegEndpoint, departure: LegEndpoint): string {
	const durationMs = computeShiftMs(arrival, departure);
	const nightCount = countDaysBetween(getLocalDate(arrival), getLocalDate(departure));
	return nightCount > 0 && durationMs >= MIN_NIGHT_STOP_MS
		? formatCount(nightCount, "night")
		: `${formatDuration(durationMs)} stop`;
}

function getLocalDate({ instant, timeZone }: LegEndpoint): string {
	return toLocalDate(instant, timeZone);
}

function getOrigin(leg: Leg): StopAirport {
	return { code: leg.origin, name: leg.originName };
}

function getDestination(leg: Leg): StopAirport {
	return { code: leg.destination, name: leg.destinationName };
}
