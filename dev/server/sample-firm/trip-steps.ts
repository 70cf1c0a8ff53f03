import type { Api } from "@crewlark/domain/api/api";
import { DAY_MS, HOUR_MS } from "@crewlark/domain/time/duration";
import { addDays, toLocalDate, toLocalDateTime, toZonedMoment } from "@crewlark/domain/time/local-time";
import type { LegInput } from "@crewlark/domain/trips/trip-input.schema";
import type { Trip } from "@crewlark/domain/trips/trip.schema";
import { CREW_TYPES } from "@crewlark/domain/users/user.schema";
import { findAirport } from "@crewlark/server/airports/airport-directory";
import { type PersonName, SAMPLE_PEOPLE } from "./people";
import { SAMPLE_AIRCRAFT, type SampleTrip } from "./trips";

const DELAY_HOURS = 1.5;

/** One action in the firm's past. */
export interface SeedStep {
	hoursAgo: number;
	run: () => Promise<unknown>;
}

export type GetActor = (name: PersonName) => { id: string; api: Api };

/** Returns the steps that create, offer and answer `sample` through the API, as its people would have. */
export function buildTripSteps(sample: SampleTrip, index: number, now: Date, getActor: GetActor): SeedStep[] {
	const { accepted = [], offered = [], declined, outcome } = sample;
	const admin = getActor(index % 3 === 0 ? "Marcus Bell" : "Dana Whitlock").api;
	const input = buildTripInput(sample, now);
	const createdHoursAgo = (40 - index) * (DAY_MS / HOUR_MS);
	let trip: Trip;

	const offerSeats = (names: PersonName[]) =>
		admin.createOffers({ params: { id: trip.id }, body: { userIds: names.map((name) => getActor(name).id) } });

	async function respondToOffer(name: PersonName, response: "accept" | "decline", reason?: string): Promise<void> {
		const { api } = getActor(name);
		for (const { id } of (await api.getTrip({ params: { id: trip.id } })).assignments) {
			await api.respondToAssignment({ params: { id }, body: { response, reason, tripVersion: trip.version } });
		}
	}

	function delayFirstLeg() {
		const legs = buildLegs(sample, now, DELAY_HOURS).map((leg, legIndex) => ({ ...leg, id: trip.legs[legIndex]?.id }));
		return admin.updateTrip({ params: { id: trip.id }, body: { ...input, legs, version: trip.version } });
	}

	const steps: (SeedStep | false | undefined)[] = [
		{
			hoursAgo: createdHoursAgo,
			run: async () => (trip = await admin.createTrip({ body: { ...input, publish: outcome !== "draft" } })),
		},
		accepted.length > 0 && { hoursAgo: createdHoursAgo - 0.1, run: () => offerSeats(accepted) },
		...accepted.map((name, nameIndex) => ({
			hoursAgo: createdHoursAgo - 0.7 * (nameIndex + 1),
			run: () => respondToOffer(name, "accept"),
		})),
		offered.length > 0 && { hoursAgo: 2, run: () => offerSeats(offered) },
		declined && { hoursAgo: 5, run: () => offerSeats([declined[0]]) },
		declined && { hoursAgo: 3, run: () => respondToOffer(declined[0], "decline", declined[1]) },
		outcome === "delayed" && { hoursAgo: 0.45, run: delayFirstLeg },
		outcome === "cancelled" && {
			hoursAgo: createdHoursAgo - 200,
			run: () => admin.cancelTrip({ params: { id: trip.id }, body: { version: trip.version } }),
		},
	];
	return steps.filter((step) => step !== false && step !== undefined);
}

function buildTripInput(sample: SampleTrip, now: Date) {
	const { registration, notes, accepted = [], openSeats = [] } = sample;
	const seats = [
		...SAMPLE_PEOPLE.filter(({ name }) => accepted.includes(name)).map(({ crewType }) => crewType),
		...openSeats,
	];
	const requirements = CREW_TYPES.map((crewType) => ({
		crewType,
		count: seats.filter((seat) => seat === crewType).length,
	}));
	return {
		aircraft: { registration, type: SAMPLE_AIRCRAFT[registration] },
		legs: buildLegs(sample, now, 0),
		requirements: requirements.filter(({ count }) => count > 0),
		notes,
	};
}

function buildLegs({ route, day, legIntervalDays = 2 }: SampleTrip, now: Date, firstLegDelayHours: number): LegInput[] {
	return [...route.matchAll(/([A-Z]{4}) ([\d.]+) (?=([A-Z]{4}))/g)].map(
		([, origin = "", flightHours, destination = ""], index) => {
			const legDay = day + index * legIntervalDays;
			const date = addDays(toLocalDate(now, "UTC"), legDay);
			// Spreads departures over 08:00 to 11:45 local time.
			const departureHour = 8 + (Math.abs(legDay * 13) % 16) / 4 + (index === 0 ? firstLegDelayHours : 0);
			const departureMs = toZonedMoment(date, "UTC").tz(getTimeZone(origin), true).valueOf() + departureHour * HOUR_MS;
			return {
				origin,
				destination,
				departLocal: toLocalDateTime(departureMs, getTimeZone(origin)),
				arriveLocal: toLocalDateTime(departureMs + Number(flightHours) * HOUR_MS, getTimeZone(destination)),
			};
		},
	);
}

function getTimeZone(airportCode: string): string {
	const airport = findAirport(airportCode);
	if (!airport) throw new Error(`airportCode "${airportCode}" is not in the airport directory`);
	return airport.tz;
}
