import { randomUUID } from "node:crypto";
import { ApiError } from "@crewlark/domain/api/api-error";
import type { Assignment } from "@crewlark/domain/assignments/assignment.schema";
import { isTripHidingKind } from "@crewlark/domain/notifications/notice-kind";
import { applyPrefsUpdate } from "@crewlark/domain/notifications/notification-prefs";
import {
	computeNextReminderAt,
	countMinutesUntilReminder,
	getReminderKind,
} from "@crewlark/domain/notifications/reminder-rules";
import { toTripSnapshot } from "@crewlark/domain/trips/trip-content";
import { type FakeHandlers, type FakeState, type FakeTransaction, requireRow, toPage } from "./fake-state";
import { getPrefs, insertNotice, listOwnNotices, markNoticesOpened, notifyAssignee, toNotice } from "./notices";
import { writeAssignmentAuditEntry } from "./trip-commands";
import { getStaffTrip, requireReadableAssignment } from "./trip-views";

export const notificationHandlers: FakeHandlers = {
	getNotificationPrefs: ({ state, caller }) => getPrefs(state, caller.id),
	updateNotificationPrefs({ state, caller, now }, { body }) {
		state.prefsByUserId[caller.id] = applyPrefsUpdate(getPrefs(state, caller.id), body, new Date(now));
		return getPrefs(state, caller.id);
	},

	registerDeviceToken({ state, session, now }, { body }) {
		delete state.sessions.find(({ deviceToken }) => deviceToken === body.token)?.deviceToken;
		session.deviceToken = body.token;
		return { ...body, id: randomUUID(), userId: session.userId, updatedAt: now };
	},
	deleteDeviceToken: ({ session }) => delete session.deviceToken,
	getPushRoute,
	sendTestPush(transaction) {
		const { id } = insertNotice(transaction, transaction.caller.id, { kind: "test" });
		return { ...getPushRoute(transaction), noticeId: id, route: "in_app", outcome: "sent" };
	},

	listNotices: (transaction, { query }) =>
		toNoticePage(transaction, query, ({ trip }) => !query.tripId || trip?.id === query.tripId),
	listNoticeCards: (transaction, { query }) =>
		toNoticePage(transaction, query, ({ kind, isDismissed }) => isTripHidingKind(kind) && !isDismissed),
	countUnreadNotices: (transaction) => ({
		count: listOwnNotices(transaction).filter(({ openedAt }) => !openedAt).length,
	}),
	getNotice: (transaction, { params }) =>
		toNotice(transaction.state, requireRow(listOwnNotices(transaction), params.id)),
	openNotice: (transaction, { params }) => toNotice(transaction.state, openNoticeAndEarlier(transaction, params.id)),
	openNotices: (transaction, { body }) =>
		markNoticesOpened(transaction, ({ trip }) => !body.tripId || trip?.id === body.tripId),
	dismissNotice(transaction, { params }) {
		const row = openNoticeAndEarlier(transaction, params.id);
		row.isDismissed = true;
		return toNotice(transaction.state, row);
	},

	listTripDeliveries: ({ state }, { params }) =>
		toPage(getStaffTrip(state, params.id).assignments.map((assignment) => getDelivery(state, assignment))),

	remindAssignment(transaction, { params }) {
		const { state } = transaction;
		const now = new Date(transaction.now);
		const { trip, assignment } = requireReadableAssignment(transaction, params.id);
		const kind = getReminderKind(assignment, trip, now);
		if (!kind) throw new ApiError("invalid_transition", "There is nothing to be reminded of.");
		if (countMinutesUntilReminder(getDelivery(state, assignment).nextReminderAt, now) > 0) {
			throw new ApiError("rate_limited", `${assignment.userName} was reminded recently.`);
		}
		const change = kind === "change" ? { before: assignment.pendingChange.before, after: toTripSnapshot(trip) } : null;
		notifyAssignee(transaction, assignment, { kind, change, isReminder: true });
		writeAssignmentAuditEntry(transaction, "assignment.reminded", assignment);
		return getDelivery(state, assignment);
	},
};

function getPushRoute({ state, caller }: FakeTransaction) {
	const deviceCount = state.sessions.filter(({ userId, deviceToken }) => userId === caller.id && deviceToken).length;
	return { gatewayConfigured: false, deviceCount };
}

function toNoticePage(transaction: FakeTransaction, query, isMatch: (row) => boolean) {
	const rows = listOwnNotices(transaction).filter(isMatch);
	return toPage(
		rows.map((row) => toNotice(transaction.state, row)),
		query,
	);
}

function openNoticeAndEarlier(transaction: FakeTransaction, noticeId: string) {
	const rows = listOwnNotices(transaction);
	const target = requireRow(rows, noticeId);
	const getSubjectId = (row) => row.trip?.id ?? row.threadId ?? row.id;
	markNoticesOpened(
		transaction,
		(row) => rows.indexOf(row) >= rows.indexOf(target) && getSubjectId(row) === getSubjectId(target),
	);
	return target;
}

function getDelivery(state: FakeState, assignment: Assignment) {
	const rows = state.notices.filter((row) => row.assignmentId === assignment.id && row.userId === assignment.userId);
	const lastRemindedAt = rows.findLast(({ isReminder }) => isReminder)?.createdAt ?? null;
	return { ...toNotice(state, rows.at(-1)), nextReminderAt: computeNextReminderAt(lastRemindedAt) };
}
