import { isDeepStrictEqual } from "node:util";
import { canContractorReadTrip } from "@crewlark/domain/assignments/crew-visibility";
import { noticeSchema } from "@crewlark/domain/notifications/notice.schema";
import { type AddressedFrame, type FakeState, findRow, listActiveUserIds } from "./fake-state";
import { decideBanner, toNotice } from "./notices";
import { listStaffTrips } from "./trip-views";

/** Derives the events of a transaction from the rows that it changed. */
export function listChangeFrames(before: FakeState, after: FakeState, now: string): AddressedFrame[] {
	const frames = [];
	const addFrame = (type: string, data: object, userIds: string[]) => frames.push({ frame: { type, data }, userIds });
	const staffIds = listActiveUserIds(after, ["admin", "developer"]);

	for (const { action, entityId, tripId } of listChangedRows(before.auditEntries, after.auditEntries)) {
		if (action.startsWith("user.")) addFrame("user.updated", { userId: entityId }, [...staffIds, entityId]);
		if (action === "user.updated" || action === "user.deleted") {
			const isContractor = findRow(before.users, entityId).role === "contractor";
			const contractorIds = isContractor ? [entityId] : listActiveUserIds(after, ["contractor"]);
			addFrame("profile.updated", { userId: entityId }, [...staffIds, ...contractorIds]);
		}
		if (action === "assignment.reminded") addFrame("trip.updated", { tripId }, staffIds);
	}
	for (const [userId, prefs] of Object.entries(after.prefsByUserId)) {
		if (!isDeepStrictEqual(before.prefsByUserId[userId], prefs)) addFrame("preferences.updated", { userId }, [userId]);
	}

	// A corrected aircraft has its own event.
	const [previousTrips, trips] = [before, after].map((state) =>
		listStaffTrips(state).map(({ aircraft, ...trip }) => trip),
	);
	for (const { id } of listChangedRows(before.aircraft, after.aircraft)) {
		const crewIds = trips.filter(({ aircraftId }) => aircraftId === id).flatMap(listReaderIds);
		addFrame("aircraft.updated", { aircraftId: id }, [...staffIds, ...crewIds]);
	}
	for (const trip of listChangedRows(previousTrips, trips)) {
		const previousTrip = findRow(previousTrips, trip.id) ?? trip;
		addFrame("trip.updated", { tripId: trip.id }, [...staffIds, ...[previousTrip, trip].flatMap(listReaderIds)]);
		for (const { id, userId } of listChangedRows(listResponses(previousTrip), listResponses(trip))) {
			addFrame("assignment.updated", { assignmentId: id, tripId: trip.id }, [...staffIds, userId]);
		}
	}

	for (const notice of listChangedRows(before.notices, after.notices)) {
		const { id, userId, trip } = notice;
		if (!findRow(before.notices, id)) {
			const showBanner = decideBanner(after, notice, now).action === "send";
			addFrame("notice.created", { ...noticeSchema.parse(toNotice(after, notice)), showBanner }, [userId]);
		}
		addFrame("inbox.updated", { userId }, [userId]);
		if (trip && !staffIds.includes(userId)) addFrame("delivery.updated", { tripId: trip.id }, staffIds);
	}
	return frames;
}

function listChangedRows(previousRows, rows) {
	return rows.filter((row) => !isDeepStrictEqual(findRow(previousRows, row.id), row));
}

function listReaderIds(trip): string[] {
	return trip.assignments.map(({ userId }) => userId).filter((userId) => canContractorReadTrip(trip, userId));
}

function listResponses({ assignments }) {
	return assignments.map(({ id, userId, state, acknowledgement }) => ({ id, userId, state, acknowledgement }));
}
