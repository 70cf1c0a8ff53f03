import { isOpenAssignment } from "@crewlark/domain/assignments/assignment-state";
import type { AuditAction } from "@crewlark/domain/audit/audit.schema";
import { assertAllowed } from "@crewlark/domain/trips/rule-violation";
import { isCurrentTrip } from "@crewlark/domain/trips/trip-status";
import {
	applyUserUpdate,
	checkDeactivation,
	checkDeletionCompletion,
	checkInvitationResend,
	checkNotDeleted,
	checkPositionChange,
	isWithdrawnOnAccountClosure,
} from "@crewlark/domain/users/account-rules";
import { DELETED_USER_NAME, type User } from "@crewlark/domain/users/user.schema";
import {
	assertUnique,
	type FakeHandlers,
	type FakeState,
	type FakeTransaction,
	insertRow,
	listActiveUserIds,
	matchesFilter,
	matchesSearch,
	requireRow,
	sortByField,
	toPage,
	writeAuditEntry,
} from "./fake-state";
import { withdrawAssignments } from "./trip-commands";
import { listStaffTrips } from "./trip-views";

export const userHandlers: FakeHandlers = {
	getProfile: ({ caller }) => caller,
	getUser: ({ state }, { params }) => requireRow(state.users, params.id),
	countDeletionRequests: ({ state }) => ({ count: searchUsers(state, { deletionRequested: true }).length }),
	listUsers: ({ state }, { query: { cursor, limit, ...filter } }) =>
		toPage(searchUsers(state, filter), { cursor, limit }),

	updateProfile: (transaction, { body }) => updateUserRow(transaction, transaction.caller, "user.updated", body),
	requestDeletion: (transaction) =>
		updateUserRow(transaction, transaction.caller, "user.deletion_requested", { deletionRequestedAt: transaction.now }),
	cancelDeletionRequest: (transaction) =>
		updateUserRow(transaction, transaction.caller, "user.deletion_request_cancelled", { deletionRequestedAt: null }),

	inviteUser(transaction, { body }) {
		const user = insertUser(transaction, body);
		writeUserAuditEntry(transaction, "user.invited", user);
		return user;
	},

	resendInvitation(transaction, { params }) {
		const user = requireRow(transaction.state.users, params.id);
		assertAllowed(checkInvitationResend(user));
		writeUserAuditEntry(transaction, "user.invitation_resent", user);
		return user;
	},

	updateUser(transaction, { params, body }) {
		const { state, now } = transaction;
		const user = requireRow(state.users, params.id);
		assertAllowed(checkNotDeleted(user));
		const values = applyUserUpdate(user, body);
		assertAllowed(
			checkPositionChange(user, values, {
				hasOpenAssignments: listOpenAssignments(state, user).some(({ trip }) => isCurrentTrip(trip, now)),
				hasOtherActiveAdmin: listActiveUserIds(state, ["admin"]).some((adminId) => adminId !== user.id),
			}),
		);
		if (values.email !== user.email) endSessions(state, user);
		updateUserRow(transaction, user, "user.updated", values);
		assertUnique(state.users, user, "email");
		return user;
	},

	deactivateUser(transaction, { params, body }) {
		const user = requireRow(transaction.state.users, params.id);
		assertAllowed(checkDeactivation(user, transaction.caller.id));
		updateUserRow(transaction, user, "user.deactivated", { active: false });
		closeAccount(transaction, user, body.withdrawAccepted);
		return user;
	},

	reactivateUser(transaction, { params }) {
		const user = requireRow(transaction.state.users, params.id);
		assertAllowed(checkNotDeleted(user));
		return updateUserRow(transaction, user, "user.reactivated", { active: true });
	},

	completeDeletion(transaction, { params }) {
		const { state, caller, now } = transaction;
		const user = requireRow(state.users, params.id);
		if (user.deletedAt) return user;
		assertAllowed(checkDeletionCompletion(user, caller.id));
		const erasedValues = { name: DELETED_USER_NAME, email: null, phone: null, lastSignInAt: null };
		updateUserRow(transaction, user, "user.deleted", { ...erasedValues, active: false, deletedAt: now });
		closeAccount(transaction, user, true);
		return user;
	},
};

export function insertUser({ state, now }: FakeTransaction, fields) {
	const defaults = { phone: null, active: true, lastSignInAt: null, deletionRequestedAt: null, deletedAt: null };
	const values = { ...defaults, ...fields, createdAt: now };
	const user = insertRow(state.users, { ...values, ...applyUserUpdate(values, {}) });
	assertUnique(state.users, user, "email");
	return user;
}

export function searchUsers(state: FakeState, { q, ...filter }) {
	return sortByField(state.users, "name").filter(
		(user) =>
			!user.deletedAt &&
			matchesUserSearch(user, q) &&
			matchesFilter({ ...user, deletionRequested: user.deletionRequestedAt !== null }, filter),
	);
}

export function matchesUserSearch({ name, email, phone }: User, searchText = ""): boolean {
	const searchedEmail = /[@.]/.test(searchText) ? email : (email?.split("@")[0] ?? null);
	return matchesSearch([name, searchedEmail, phone], searchText);
}

export function writeUserAuditEntry(transaction: FakeTransaction, action: AuditAction, { id }: User): void {
	writeAuditEntry(transaction, action, { entityId: id, subjectUserId: id });
}

function updateUserRow(transaction: FakeTransaction, user: User, action: AuditAction, values: Partial<User>): User {
	if (!matchesFilter(user, values)) writeUserAuditEntry(transaction, action, user);
	return Object.assign(user, values);
}

function closeAccount(transaction: FakeTransaction, user: User, includeAccepted: boolean): void {
	const { state, now, frames } = transaction;
	endSessions(state, user);
	const assignments = listOpenAssignments(state, user).filter((assignment) =>
		isWithdrawnOnAccountClosure(assignment.trip, assignment, { includeAccepted, now }),
	);
	withdrawAssignments(transaction, assignments);
	// The server announces the withdrawal separately from the changed account.
	for (const { tripId } of assignments) {
		frames.push({
			frame: { type: "trip.updated", data: { tripId } },
			userIds: listActiveUserIds(state, ["admin", "developer"]),
		});
	}
}

function endSessions(state: FakeState, user: User): void {
	state.sessions = state.sessions.filter(({ userId }) => userId !== user.id);
}

function listOpenAssignments(state: FakeState, user: User) {
	return listStaffTrips(state)
		.flatMap((trip) => trip.assignments.map((assignment) => ({ ...assignment, trip })))
		.filter((assignment) => assignment.userId === user.id && isOpenAssignment(assignment));
}
