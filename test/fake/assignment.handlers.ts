import { createValidationError } from "@crewlark/domain/api/api-error";
import {
	checkInvitee,
	checkReplace,
	checkSeatOffer,
	checkWithdraw,
	listReleasableOffers,
} from "@crewlark/domain/assignments/assignment-actions";
import { isOpenAssignment } from "@crewlark/domain/assignments/assignment-state";
import type { Assignment } from "@crewlark/domain/assignments/assignment.schema";
import { checkAccept, checkDecline } from "@crewlark/domain/assignments/contractor-actions";
import { assertAllowed } from "@crewlark/domain/trips/rule-violation";
import { checkTripTakesOffers, checkVersion } from "@crewlark/domain/trips/trip-actions";
import { checkOfferOverlaps } from "@crewlark/domain/trips/trip-overlap";
import type { Trip } from "@crewlark/domain/trips/trip.schema";
import type { User } from "@crewlark/domain/users/user.schema";
import {
	type FakeHandlers,
	type FakeState,
	type FakeTransaction,
	findRow,
	insertRow,
	matchesSearch,
	requireRow,
	toPage,
} from "./fake-state";
import { markNoticesOpened, notifyAdmins, notifyAssignee } from "./notices";
import { settleTripStatuses, withdrawAssignments, writeAssignmentAuditEntry } from "./trip-commands";
import {
	findCrewChange,
	getStaffTrip,
	listOverlappingTrips,
	requireReadableAssignment,
	requireReadableTrip,
} from "./trip-views";
import { searchUsers } from "./user.handlers";

export const assignmentHandlers: FakeHandlers = {
	/** `offeredTrips` and `nearestTrip` are hints that only the server computes. */
	listCandidates({ state }, { params, query }) {
		const trip = getStaffTrip(state, params.id);
		const candidates = searchUsers(state, { crewType: query.crewType })
			.filter((user) => !checkInvitee(trip, user) && matchesSearch([user.name], query.q))
			.map((user) => ({
				...user,
				overlappingTrips: listOverlappingTrips(state, trip, user.id),
				offeredTrips: [],
				nearestTrip: null,
				hasDeclined: trip.assignments.some(({ userId, state }) => userId === user.id && state === "declined"),
			}));
		const isFree = ({ overlappingTrips }) => overlappingTrips.length === 0;
		return toPage([...candidates.filter(isFree), ...candidates.filter((candidate) => !isFree(candidate))], query);
	},

	createOffers(transaction, { params, body }) {
		const { state, now } = transaction;
		const trip = getStaffTrip(state, params.id);
		assertAllowed(checkTripTakesOffers(trip, now));
		const invitees = requireInvitees(state, body.userIds);
		for (const invitee of invitees) {
			assertAllowed(checkInvitee(trip, invitee) ?? checkSeatOffer(trip, invitee.crewType, now));
		}
		return insertOffers(transaction, trip, invitees, body.overrideOverlap);
	},

	replaceAssignment(transaction, { params, body }) {
		const { trip, assignment } = requireReadableAssignment(transaction, params.id);
		assertAllowed(checkReplace(trip, assignment, transaction.now));
		const invitees = requireInvitees(transaction.state, body.userIds);
		for (const invitee of invitees) assertAllowed(checkInvitee(trip, invitee, assignment));
		withdrawAssignments(transaction, [assignment]);
		return insertOffers(transaction, trip, invitees, body.overrideOverlap);
	},

	withdrawAssignment(transaction, { params }) {
		const { trip, assignment } = requireReadableAssignment(transaction, params.id);
		assertAllowed(checkWithdraw(trip, assignment, transaction.now));
		withdrawAssignments(transaction, [assignment]);
		return requireReadableAssignment(transaction, params.id).assignment;
	},

	releaseOffers(transaction, { params }) {
		const offers = listReleasableOffers(getStaffTrip(transaction.state, params.id), transaction.now);
		withdrawAssignments(transaction, offers);
		return toAssignmentPage(transaction, offers);
	},

	respondToAssignment(transaction, { params, body }) {
		const { state, now } = transaction;
		const { trip, assignment } = requireReadableAssignment(transaction, params.id);
		const isAcceptance = body.response === "accept";
		const nextState = isAcceptance ? "accepted" : "declined";
		if (assignment.state === nextState) return assignment;
		assertAllowed(
			isAcceptance
				? (checkVersion(trip, body.tripVersion) ?? checkAccept(trip, assignment, now))
				: checkDecline(trip, assignment, now),
		);

		const row = requireRow(state.assignments, assignment.id);
		Object.assign(row, { state: nextState, respondedAt: now, declineReason: body.reason || null });
		if (isAcceptance) markVersionSeen(state, row, trip.version);
		writeAssignmentAuditEntry(transaction, `assignment.${nextState}`, row);
		notifyAdmins(transaction, trip.id, { kind: isAcceptance ? "acceptance" : "decline", assignmentId: row.id });
		markNoticesOpened(transaction, (notice) => notice.trip?.id === trip.id);
		settleTripStatuses(transaction);
		return requireReadableAssignment(transaction, params.id).assignment;
	},

	acknowledgeTripChange(transaction, { params, body }) {
		const { state } = transaction;
		const trip = requireReadableTrip(transaction, params.id);
		if (body.version > trip.version) assertAllowed(checkVersion(trip, body.version));
		const row = findRow(state.assignments, trip.assignments.find(isOpenAssignment)?.id);
		if (row && markVersionSeen(state, row, body.version)) {
			writeAssignmentAuditEntry(transaction, "assignment.change_acknowledged", row);
		}
		const acknowledgedTrip = requireReadableTrip(transaction, params.id);
		if (!acknowledgedTrip.pendingChange) markNoticesOpened(transaction, (notice) => notice.trip?.id === trip.id);
		return acknowledgedTrip;
	},
};

function requireInvitees(state: FakeState, userIds: string[]): User[] {
	const invitees = [...new Set(userIds)].map((userId) => findRow(state.users, userId));
	if (invitees.every((invitee) => invitee?.role === "contractor")) return invitees;
	throw createValidationError({ userIds: "Only contractors can be offered a trip." });
}

function insertOffers(transaction: FakeTransaction, trip: Trip, invitees: User[], overrideOverlap: boolean) {
	const rows = invitees.map(({ id, crewType }) =>
		insertRow(transaction.state.assignments, {
			tripId: trip.id,
			userId: id,
			crewType,
			state: "offered",
			declineReason: null,
			respondedAt: null,
			createdAt: transaction.now,
			seenVersion: trip.version,
			acknowledgement: "none",
		}),
	);
	const page = toAssignmentPage(transaction, rows);
	if (!overrideOverlap) assertAllowed(checkOfferOverlaps(page.items));
	for (const offer of page.items) {
		writeAssignmentAuditEntry(transaction, "assignment.offered", offer);
		if (offer.overlappingTrips.length > 0)
			writeAssignmentAuditEntry(transaction, "assignment.overlap_overridden", offer);
		notifyAssignee(transaction, offer, { kind: "offer" });
	}
	return page;
}

function toAssignmentPage(transaction: FakeTransaction, assignments: Pick<Assignment, "id">[]) {
	return toPage(assignments.map(({ id }) => requireReadableAssignment(transaction, id).assignment));
}

/** Returns true when `version` holds a change that the assignee had not seen. */
function markVersionSeen(state: FakeState, row, version: number): boolean {
	const hasSeenChange = findCrewChange(state, row.tripId, row.seenVersion, version) !== null;
	if (hasSeenChange) row.acknowledgement = "acknowledged";
	row.seenVersion = Math.max(row.seenVersion, version);
	return hasSeenChange;
}
