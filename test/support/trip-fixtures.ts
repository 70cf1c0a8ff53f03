import type { Assignment } from "@crewlark/domain/assignments/assignment.schema";
import { HOUR_MS } from "@crewlark/domain/time/duration";
import { toLocalDateTime } from "@crewlark/domain/time/local-time";
import { toLegInput } from "@crewlark/domain/trips/resolve-legs";
import type { TripInput } from "@crewlark/domain/trips/trip-input.schema";
import type { Trip } from "@crewlark/domain/trips/trip.schema";
import type { CrewType } from "@crewlark/domain/users/user.schema";
import type { Clock } from "@crewlark/server/core/clock";
import type { TestUser } from "./test-user";

type Actor = Pick<TestUser, "id" | "api">;
type ClockOwner = { clock: Clock };

export interface TripOptions extends Partial<TripInput> {
	/** Hours from the server's clock to the departure, which is rounded down to a minute. Defaults to 10 days. */
	startInHours?: number;
	durationHours?: number;
	/** Seats per crew type. Defaults to one pilot. */
	seats?: Partial<Record<CrewType, number>>;
}

/** One leg from KTEB to KPBI on N650CL. */
export function buildTripInput({ clock }: ClockOwner, options: TripOptions = {}): TripInput {
	const { startInHours = 240, durationHours = 3, seats = { pilot: 1 }, ...fields } = options;
	const departureMs = clock.now().getTime() + startInHours * HOUR_MS;
	return {
		aircraft: { registration: "N650CL", type: "Gulfstream G650" },
		legs: [
			{
				origin: "KTEB",
				destination: "KPBI",
				departLocal: toLocalDateTime(departureMs, "America/New_York"),
				arriveLocal: toLocalDateTime(departureMs + durationHours * HOUR_MS, "America/New_York"),
			},
		],
		requirements: Object.entries(seats).map(([crewType, count]) => ({ crewType, count })),
		...fields,
	};
}

export function createDraftTrip(server: ClockOwner, admin: Actor, options?: TripOptions) {
	return admin.api.createTrip({ body: buildTripInput(server, options) });
}

export function createPublishedTrip(server: ClockOwner, admin: Actor, options?: TripOptions) {
	return admin.api.createTrip({ body: { ...buildTripInput(server, options), publish: true } });
}

/** Publishes a trip that each of `crew` accepts. Without `options.seats` it has one seat for each, so it is confirmed. */
export async function createCrewedTrip(server: ClockOwner, admin: Actor, crew: TestUser[], options?: TripOptions) {
	const seats = {};
	for (const { crewType } of crew) seats[crewType] = (seats[crewType] ?? 0) + 1;
	const trip = await createPublishedTrip(server, admin, { seats, ...options });
	for (const contractor of crew) await acceptOffer(contractor, await offerSeat(admin, trip, contractor), trip.version);
	return readTrip(admin, trip);
}

export function readTrip(user: Actor, { id }: { id: string }) {
	return user.api.getTrip({ params: { id } });
}

export async function offerSeats(
	admin: Actor,
	trip: Trip,
	contractors: { id: string }[],
	{ overrideOverlap = false } = {},
) {
	const userIds = contractors.map(({ id }) => id);
	return (await admin.api.createOffers({ params: { id: trip.id }, body: { userIds, overrideOverlap } })).items;
}

export async function offerSeat(
	admin: Actor,
	trip: Trip,
	contractor: { id: string },
	options?: { overrideOverlap: boolean },
) {
	return (await offerSeats(admin, trip, [contractor], options))[0];
}

/** Accepts at `tripVersion`, which defaults to the current version. */
export async function acceptOffer(contractor: Actor, offer: Assignment, tripVersion?: number) {
	tripVersion ??= (await readTrip(contractor, { id: offer.tripId })).version;
	return contractor.api.respondToAssignment({ params: { id: offer.id }, body: { response: "accept", tripVersion } });
}

export function declineOffer(contractor: Actor, assignment: Assignment, reason?: string) {
	return contractor.api.respondToAssignment({ params: { id: assignment.id }, body: { response: "decline", reason } });
}

export function withdrawAssignment(admin: Actor, assignment: Assignment) {
	return admin.api.withdrawAssignment({ params: { id: assignment.id } });
}

/** Saves `trip` at its version with `changes` applied. */
export function editTrip(
	admin: Actor,
	trip: Trip,
	changes: Partial<TripInput> & { overrideOverlap?: boolean; publish?: boolean },
) {
	const { code, aircraft, requirements, notes, version } = trip;
	return admin.api.updateTrip({
		params: { id: trip.id },
		body: { code, aircraft, requirements, notes, version, legs: trip.legs.map(toLegInput), ...changes },
	});
}

/** Moves every leg by `hours`, which may be negative. */
export function delayTrip(admin: Actor, trip: Trip, hours: number, { overrideOverlap = false } = {}) {
	const shiftInstant = (instant: string) => new Date(Date.parse(instant) + hours * HOUR_MS).toISOString();
	const legs = trip.legs.map((leg) =>
		toLegInput({ ...leg, departAt: shiftInstant(leg.departAt), arriveAt: shiftInstant(leg.arriveAt) }),
	);
	return editTrip(admin, trip, { legs, overrideOverlap });
}

export function cancelTrip(admin: Actor, { id, version }: Trip) {
	return admin.api.cancelTrip({ params: { id }, body: { version } });
}

export function completeTrip(admin: Actor, { id, version }: Trip) {
	return admin.api.completeTrip({ params: { id }, body: { version } });
}

export function acknowledgeChange(contractor: Actor, { id, version }: Trip) {
	return contractor.api.acknowledgeTripChange({ params: { id }, body: { version } });
}

/** Resolves to the trip's audit actions, oldest first. */
export async function listHistoryActions(admin: Actor, { id }: { id: string }) {
	const { items } = await admin.api.listTripHistory({ params: { id }, query: { limit: 100 } });
	return items.map(({ action }) => action).reverse();
}
