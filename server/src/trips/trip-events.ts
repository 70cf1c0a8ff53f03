import type { Assignment } from "@crewlark/domain/assignments/assignment.schema";
import { isClosedStatus } from "@crewlark/domain/trips/trip-status";
import type { Trip } from "@crewlark/domain/trips/trip.schema";
import { STAFF_ROLES } from "@crewlark/domain/users/user.schema";
import { sql } from "kysely";
import type { Queryable } from "../database/database";
import { type AddressedEvent, publishEvents } from "../realtime/publish-events";

/** The fields of a trip that decide, or appear in, the overlap warnings of other trips. */
const OVERLAP_FIELDS = ["code", "startAt", "endAt", "startDate", "endDate"] as const;

/** A `trip.updated` event for admins, developers and `contractorIds`. */
export function createTripEvent(tripId: string, contractorIds: string[]): AddressedEvent {
	return {
		event: { type: "trip.updated", data: { tripId } },
		audience: { roles: STAFF_ROLES, userIds: contractorIds },
	};
}

/** Publishes the events of one command to everyone who could read what changed, before or after it. */
export async function publishTripEvents(transaction: Queryable, before: Trip, after: Trip): Promise<void> {
	const changedAssignments = after.assignments.filter((assignment) => {
		const previous = before.assignments.find(({ id }) => id === assignment.id);
		return previous?.state !== assignment.state || previous.acknowledgement !== assignment.acknowledgement;
	});
	const { readerIds } = await transaction
		.selectNoFrom(sql<string[]>`app.list_trip_audience(${after.id})`.as("readerIds"))
		.executeTakeFirstOrThrow();

	await publishEvents(transaction, [
		createTripEvent(after.id, [...new Set([...readerIds, ...changedAssignments.map(({ userId }) => userId)])]),
		...changedAssignments.map(createAssignmentEvent),
		...(await listOverlapEvents(transaction, before, after)),
	]);
}

function createAssignmentEvent({ id, tripId, userId }: Assignment): AddressedEvent {
	return {
		event: { type: "assignment.updated", data: { assignmentId: id, tripId } },
		audience: { roles: STAFF_ROLES, userIds: [userId] },
	};
}

/** Lists an event for each other trip whose overlap warning about this trip may have changed. */
async function listOverlapEvents(transaction: Queryable, before: Trip, after: Trip): Promise<AddressedEvent[]> {
	const userIds = listRescheduledUserIds(before, after);
	if (userIds.length === 0) return [];

	const otherTrips = await transaction
		.selectFrom("assignments")
		.select(["tripId", sql<string[]>`array_agg(user_id)`.as("userIds")])
		.where("userId", "in", userIds)
		.where("tripId", "<>", after.id)
		.where("state", "in", ["offered", "accepted"])
		.where((eb) =>
			eb.or(
				[before, after].map(({ startAt, endAt }) =>
					eb("tripEndAt", ">", new Date(startAt)).and("tripStartAt", "<", new Date(endAt)),
				),
			),
		)
		.groupBy("tripId")
		.execute();
	return otherTrips.map((otherTrip) => createTripEvent(otherTrip.tripId, otherTrip.userIds));
}

/** Lists the people whose accepted time on this trip was added, removed or changed. */
function listRescheduledUserIds(before: Trip, after: Trip): string[] {
	const previousIds = listBookedUserIds(before);
	const currentIds = listBookedUserIds(after);
	const hasTripMoved = OVERLAP_FIELDS.some((field) => before[field] !== after[field]);
	return [...new Set([...previousIds, ...currentIds])].filter(
		(userId) => hasTripMoved || previousIds.includes(userId) !== currentIds.includes(userId),
	);
}

function listBookedUserIds({ status, assignments }: Trip): string[] {
	if (isClosedStatus(status)) return [];
	return assignments.filter(({ state }) => state === "accepted").map(({ userId }) => userId);
}
