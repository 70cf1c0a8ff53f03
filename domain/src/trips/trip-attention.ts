import type { Assignment } from "../assignments/assignment.schema";
import type { Instant } from "../time/local-time";
import { CREW_TYPE_LABELS, type CrewType } from "../users/user.schema";
import { compareByCrewType, countOpenSeats, formatSeat } from "./crew-fill";
import { getOfferOverdueTime, hasReached } from "./trip-deadlines";
import { isClosedStatus, type TripState } from "./trip-status";
import { ATTENTION_KINDS, type AttentionReason, type Trip } from "./trip.schema";

type CrewedTrip = TripState & Pick<Trip, "assignments">;
type AttentionKind = AttentionReason["kind"];

/** Computes `TripSummary.attention` from a trip that has every assignment, as an admin reads it. */
export function listAttentionReasons(trip: CrewedTrip, now: Instant): AttentionReason[] {
	if (trip.status === "draft" || isClosedStatus(trip.status) || hasReached(trip.endAt, now)) return [];
	return [
		...trip.requirements.flatMap(({ crewType }) => listSeatReasons(trip, crewType, now)),
		...trip.assignments.flatMap((assignment) => listAssignmentReasons(trip, assignment, now)),
	].sort(
		(first, second) =>
			ATTENTION_KINDS.indexOf(first.kind) - ATTENTION_KINDS.indexOf(second.kind) || compareByCrewType(first, second),
	);
}

export function describeAttentionReason(
	{ kind, crewType, userName }: AttentionReason,
	tripStatus: Trip["status"],
): string {
	switch (kind) {
		case "departed_with_open_seat":
			// A trip in progress departed with a full crew and lost someone afterwards.
			return `${tripStatus === "in_progress" ? "Under way" : "Departure passed"} with a ${formatSeat(crewType)} open`;
		case "crew_deactivated":
			return `${userName} is deactivated`;
		case "crew_overlap":
			return `${userName} has an overlapping trip`;
		case "seat_open":
			return userName ? `${userName} declined` : `${CREW_TYPE_LABELS[crewType]} seat is open`;
		case "offer_unanswered":
			return `${userName} hasn’t replied`;
		case "change_unacknowledged":
			return `${userName} hasn’t seen the change`;
	}
}

function listSeatReasons(trip: CrewedTrip, crewType: CrewType, now: Instant): AttentionReason[] {
	const openSeatCount = countOpenSeats(trip.requirements, crewType);
	if (openSeatCount === 0) return [];
	if (trip.status === "in_progress" || hasReached(trip.startAt, now)) {
		return [createReason("departed_with_open_seat", crewType)];
	}
	const assignments = trip.assignments.filter((assignment) => assignment.crewType === crewType);
	const offerCount = assignments.filter(({ state }) => state === "offered").length;
	return offerCount < openSeatCount ? [createReason("seat_open", crewType, findLatestDecline(assignments))] : [];
}

/** Ignores a decline by someone who was offered the trip again afterwards. */
function findLatestDecline(assignments: Assignment[]): Assignment | undefined {
	const latestByUserId = new Map(assignments.map((assignment) => [assignment.userId, assignment]));
	return assignments
		.filter((assignment) => assignment.state === "declined" && latestByUserId.get(assignment.userId) === assignment)
		.sort((first, second) => getResponseTime(first) - getResponseTime(second))
		.at(-1);
}

function getResponseTime({ respondedAt, createdAt }: Assignment): number {
	return Date.parse(respondedAt ?? createdAt);
}

/** An offer whose seat cannot be taken needs no attention. */
function listAssignmentReasons(trip: CrewedTrip, assignment: Assignment, now: Instant): AttentionReason[] {
	const { state, crewType } = assignment;
	const isLiveOffer =
		state === "offered" && trip.status === "published" && countOpenSeats(trip.requirements, crewType) > 0;
	if (state !== "accepted" && !isLiveOffer) return [];

	const kinds: AttentionKind[] = [];
	if (!assignment.userActive) kinds.push("crew_deactivated");
	if (assignment.overlappingTrips.length > 0) kinds.push("crew_overlap");
	if (isLiveOffer && hasReached(getOfferOverdueTime(trip, assignment), now)) kinds.push("offer_unanswered");
	if (assignment.acknowledgement === "pending") kinds.push("change_unacknowledged");
	return kinds.map((kind) => createReason(kind, crewType, assignment));
}

function createReason(kind: AttentionKind, crewType: CrewType, assignment?: Assignment): AttentionReason {
	return { kind, crewType, assignmentId: assignment?.id ?? null, userName: assignment?.userName ?? null };
}
