import { decideDelivery } from "@crewlark/domain/notifications/decide-delivery";
import { summarizeDelivery } from "@crewlark/domain/notifications/delivery-status";
import { formatNotice } from "@crewlark/domain/notifications/notice-wording";
import { type Notice, noticeTripSchema } from "@crewlark/domain/notifications/notice.schema";
import { DEFAULT_NOTIFICATION_PREFS } from "@crewlark/domain/notifications/notification-prefs";
import { type FakeState, type FakeTransaction, findRow, insertRow, listActiveUserIds, requireRow } from "./fake-state";
import { getStaffTrip } from "./trip-views";

const NOTICE_DEFAULTS = {
	isReminder: false,
	trip: null,
	change: null,
	threadId: null,
	messageBody: null,
	openedAt: null,
};

export function getPrefs(state: FakeState, userId: string) {
	return state.prefsByUserId[userId] ?? { userId, ...DEFAULT_NOTIFICATION_PREFS };
}

export function insertNotice({ state, caller, now }: FakeTransaction, userId: string, fields) {
	return insertRow(state.notices, { ...NOTICE_DEFAULTS, ...fields, userId, actorId: caller.id, createdAt: now });
}

/** Skips the caller and deactivated users. */
export function notifyUsers(transaction: FakeTransaction, userIds: string[], fields): void {
	const { state, caller } = transaction;
	for (const userId of userIds) {
		if (userId !== caller.id && requireRow(state.users, userId).active) insertNotice(transaction, userId, fields);
	}
}

export function notifyAssignee(transaction: FakeTransaction, { id, userId, tripId }, fields): void {
	notifyUsers(transaction, [userId], { ...fields, assignmentId: id, trip: getNoticeTrip(transaction.state, tripId) });
}

export function notifyAdmins(transaction: FakeTransaction, tripId: string, fields): void {
	const { state } = transaction;
	notifyUsers(transaction, listActiveUserIds(state, ["admin"]), { ...fields, trip: getNoticeTrip(state, tripId) });
}

/** The caller's notice rows, newest first. */
export function listOwnNotices({ state, caller }: FakeTransaction) {
	return state.notices.filter(({ userId }) => userId === caller.id).reverse();
}

export function markNoticesOpened(transaction: FakeTransaction, isMatch: (row) => boolean): void {
	for (const row of listOwnNotices(transaction).filter(isMatch)) row.openedAt ??= transaction.now;
}

export function toNotice(state: FakeState, row): Notice {
	const assignment = findRow(state.assignments, row.assignmentId);
	const content = {
		...row,
		change: row.change && { before: omitAdminValues(row.change.before), after: omitAdminValues(row.change.after) },
		actorName: requireRow(state.users, row.actorId).name,
		crewType: assignment?.crewType ?? null,
		declineReason: row.kind === "decline" ? assignment.declineReason : null,
	};
	return {
		...content,
		...formatNotice({ primary: content, notices: [content] }),
		delivery: summarizeDelivery([], row.openedAt),
	};
}

export function decideBanner(state: FakeState, row, now: string) {
	const queuedNotice = {
		notice: toNotice(state, row),
		currentTrip: row.trip && getStaffTrip(state, row.trip.id),
		assignmentState: findRow(state.assignments, row.assignmentId)?.state ?? null,
		withdrawsKnownOffer: true,
		isKnownChange: false,
		releasedAt: now,
	};
	const recipient = { prefs: getPrefs(state, row.userId), isEligible: true, hasPushRoute: false };
	return decideDelivery(queuedNotice, { channel: "banner", recipient, now: new Date(now) });
}

function omitAdminValues(snapshot) {
	return { ...snapshot, requirements: [], notes: null };
}

function getNoticeTrip(state: FakeState, tripId: string) {
	const trip = getStaffTrip(state, tripId);
	return noticeTripSchema.parse({ ...trip, registration: trip.aircraft.registration });
}
