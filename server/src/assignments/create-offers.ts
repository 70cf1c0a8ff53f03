import { createValidationError } from "@crewlark/domain/api/api-error";
import {
	checkInvitee,
	checkReplace,
	checkSeatOffer,
	type Invitee,
} from "@crewlark/domain/assignments/assignment-actions";
import type { Assignment } from "@crewlark/domain/assignments/assignment.schema";
import { assertAllowed } from "@crewlark/domain/trips/rule-violation";
import { checkTripTakesOffers } from "@crewlark/domain/trips/trip-actions";
import { checkOfferOverlaps } from "@crewlark/domain/trips/trip-overlap";
import { sql } from "kysely";
import { writeAuditEntries } from "../audit/write-audit-entries";
import type { RouteRequest } from "../http/router";
import { createTripNotices } from "../notifications/create-notices";
import { createAssignmentAuditEntry, requireTrip, settleTripStatus, type TripCommand } from "../trips/trip-command";
import { buildOverlappingTripsJson } from "./assignment-json";
import { withdrawAssignments } from "./withdraw-assignments";

type OfferInput = RouteRequest<"createOffers">["body"];
type InviteeRow = Invitee & Pick<Assignment, "overlappingTrips">;

/** Offers the trip to everyone in `userIds`, or to nobody if one of them is rejected. The people must be locked. */
export async function createOffers(command: TripCommand, { userIds, overrideOverlap }: OfferInput): Promise<void> {
	const { trip, now } = command;
	assertAllowed(checkTripTakesOffers(trip, now));
	const invitees = await loadInvitees(command, userIds);
	for (const invitee of invitees) {
		assertAllowed(checkInvitee(trip, invitee) ?? checkSeatOffer(trip, invitee.crewType, now));
	}
	await insertOffers(command, invitees, overrideOverlap);
}

export async function replaceAssignment(
	command: TripCommand,
	assignment: Assignment,
	{ userIds, overrideOverlap }: OfferInput,
): Promise<void> {
	const { transaction, actor, trip, now } = command;
	assertAllowed(checkReplace(trip, assignment, now));
	const invitees = await loadInvitees(command, userIds);
	for (const invitee of invitees) {
		assertAllowed(checkInvitee(trip, invitee, assignment));
	}
	await withdrawAssignments(command, [assignment]);
	// The insert policy accepts offers only on a published trip.
	await settleTripStatus(transaction, await requireTrip(transaction, trip.id, actor.role), actor.role, now);
	await insertOffers(command, invitees, overrideOverlap);
}

/** Resolves to one row per distinct id, in the order of `userIds`. */
async function loadInvitees({ transaction, trip }: TripCommand, userIds: string[]): Promise<InviteeRow[]> {
	const { rows } = await sql<InviteeRow>`
		select users.id, users.name, users.active, users.crew_type,
			${buildOverlappingTripsJson(sql`users.id`)} as overlapping_trips
		from users, trips as trip
		where users.id = any (${userIds}) and users.role = 'contractor' and trip.id = ${trip.id}
		order by array_position(${userIds}, users.id)`.execute(transaction);
	if (rows.length < new Set(userIds).size) {
		throw createValidationError({ userIds: "Only contractors can be offered a trip." });
	}
	return rows;
}

async function insertOffers(command: TripCommand, invitees: InviteeRow[], overrideOverlap: boolean): Promise<void> {
	const { transaction, trip, now } = command;
	const overlaps = invitees
		.filter(({ overlappingTrips }) => overlappingTrips.length > 0)
		.map(({ id, name, overlappingTrips }) => ({ userId: id, userName: name, overlappingTrips }));
	if (!overrideOverlap) assertAllowed(checkOfferOverlaps(overlaps));

	const offers = await transaction
		.insertInto("assignments")
		.values(invitees.map(({ id, crewType }) => ({ tripId: trip.id, userId: id, crewType, createdAt: now })))
		.returning(["id", "userId"])
		.execute();
	const overriddenOffers = offers.filter((offer) => overlaps.some(({ userId }) => userId === offer.userId));
	await writeAuditEntries(transaction, [
		...offers.map((offer) => createAssignmentAuditEntry(command, "assignment.offered", offer)),
		...overriddenOffers.map((offer) => createAssignmentAuditEntry(command, "assignment.overlap_overridden", offer)),
	]);
	await createTripNotices(transaction, {
		kind: "offer",
		tripId: trip.id,
		assignmentIds: offers.map(({ id }) => id),
		now,
	});
}
