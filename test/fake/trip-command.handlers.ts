import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import { createValidationError } from "@crewlark/domain/api/api-error";
import { isOpenAssignment } from "@crewlark/domain/assignments/assignment-state";
import { checkHasSeat, checkRequirementEdit, listDroppedOffers } from "@crewlark/domain/trips/requirement-edits";
import { resolveLegs } from "@crewlark/domain/trips/resolve-legs";
import { assertAllowed } from "@crewlark/domain/trips/rule-violation";
import { checkCancel, checkComplete, checkEdit, checkPublish, checkVersion } from "@crewlark/domain/trips/trip-actions";
import { hasCrewChange } from "@crewlark/domain/trips/trip-change";
import { assignLegIds, toTripSnapshot } from "@crewlark/domain/trips/trip-content";
import type { TripInput } from "@crewlark/domain/trips/trip-input.schema";
import { checkEditOverlaps, listNewOverlaps } from "@crewlark/domain/trips/trip-overlap";
import type { Trip } from "@crewlark/domain/trips/trip.schema";
import { findOrCreateAircraft } from "./aircraft.handlers";
import { findAirport } from "./airport.handlers";
import {
	assertUnique,
	type FakeHandlers,
	type FakeState,
	type FakeTransaction,
	findRow,
	insertRow,
	requireRow,
} from "./fake-state";
import { notifyAdmins, notifyAssignee } from "./notices";
import { withdrawAssignments, writeTripAuditEntry } from "./trip-commands";
import { getStaffTrip } from "./trip-views";

export const tripCommandHandlers: FakeHandlers = {
	reserveTripCode: ({ state }) => ({ code: allocateTripCode(state) }),

	createTrip(transaction, { body }) {
		const { state, caller } = transaction;
		if (findRow(state.trips, body.id)) return getStaffTrip(state, body.id);

		const row = insertRow(state.trips, {
			id: body.id,
			status: "draft",
			version: 0,
			legs: [],
			createdBy: caller.id,
			updatedBy: caller.id,
		});
		writeTripContent(transaction, row, body);
		writeTripAuditEntry(transaction, "trip.created", row);
		if (body.publish) publishDraft(transaction, getStaffTrip(state, row.id));
		return incrementVersion(transaction, row);
	},

	updateTrip(transaction, { params, body }) {
		const { state, now } = transaction;
		const trip = getStaffTrip(state, params.id);
		const isDraft = trip.status === "draft";
		assertAllowed(checkVersion(trip, body.version) ?? checkEdit(trip, now));
		writeTripContent(transaction, requireRow(state.trips, trip.id), body);
		assertAllowed(checkRequirementEdit(trip.requirements, body.requirements));

		const editedTrip = getStaffTrip(state, trip.id);
		const change = { before: toTripSnapshot(trip), after: toTripSnapshot(editedTrip) };
		const isEdited = !isDeepStrictEqual(change.before, change.after);
		if (!isEdited && !(isDraft && body.publish)) return trip;

		if (isDraft) {
			if (isEdited) writeTripAuditEntry(transaction, "trip.updated", trip);
			if (body.publish) publishDraft(transaction, editedTrip);
			return incrementVersion(transaction, trip);
		}

		assertAllowed(checkHasSeat(body.requirements));
		const overlaps = listNewOverlaps(trip, editedTrip);
		if (!body.overrideOverlap) assertAllowed(checkEditOverlaps(overlaps));
		writeTripAuditEntry(transaction, "trip.updated", trip, { change, version: trip.version + 1 });
		for (const { userId } of overlaps) {
			writeTripAuditEntry(transaction, "trip.overlap_overridden", trip, { subjectUserId: userId });
		}
		withdrawAssignments(transaction, listDroppedOffers(trip.assignments, body.requirements));
		if (hasCrewChange(change.before, change.after)) {
			for (const assignment of getStaffTrip(state, trip.id).assignments.filter(isOpenAssignment)) {
				notifyAssignee(transaction, assignment, { kind: "change", change });
			}
			notifyAdmins(transaction, trip.id, { kind: "change", change });
		}
		return incrementVersion(transaction, trip);
	},

	publishTrip(transaction, { params, body }) {
		const trip = getStaffTrip(transaction.state, params.id);
		assertAllowed(checkVersion(trip, body.version));
		publishDraft(transaction, trip);
		return incrementVersion(transaction, trip);
	},

	cancelTrip(transaction, { params, body }) {
		const trip = getStaffTrip(transaction.state, params.id);
		assertAllowed(checkVersion(trip, body.version) ?? checkCancel(trip, transaction.now));
		requireRow(transaction.state.trips, trip.id).status = "cancelled";
		withdrawAssignments(transaction, trip.assignments.filter(isOpenAssignment), "cancellation");
		writeTripAuditEntry(transaction, "trip.cancelled", trip);
		if (trip.status !== "draft") notifyAdmins(transaction, trip.id, { kind: "cancellation" });
		return incrementVersion(transaction, trip);
	},

	completeTrip(transaction, { params, body }) {
		const trip = getStaffTrip(transaction.state, params.id);
		assertAllowed(checkVersion(trip, body.version) ?? checkComplete(trip, transaction.now));
		requireRow(transaction.state.trips, trip.id).status = "completed";
		writeTripAuditEntry(transaction, "trip.completed", trip);
		return incrementVersion(transaction, trip);
	},
};

function allocateTripCode(state: FakeState): string {
	const code = `CL-${state.nextTripNumber++}`;
	return state.trips.some((trip) => trip.code === code) ? allocateTripCode(state) : code;
}

function writeTripContent(transaction: FakeTransaction, row, input: TripInput): void {
	const resolution = resolveLegs(input.legs, findAirport);
	if (!resolution.success) throw createValidationError(resolution.fields);
	Object.assign(row, {
		code: input.code || row.code || allocateTripCode(transaction.state),
		aircraftId: findOrCreateAircraft(transaction, input, row.aircraftId).id,
		legs: assignLegIds(resolution.legs, row.legs, randomUUID),
		requirements: toTripSnapshot(input).requirements,
		notes: input.notes || null,
	});
	assertUnique(transaction.state.trips, row, "code");
}

function publishDraft(transaction: FakeTransaction, trip: Trip): void {
	assertAllowed(checkPublish(trip));
	requireRow(transaction.state.trips, trip.id).status = "published";
	writeTripAuditEntry(transaction, "trip.published", trip);
}

function incrementVersion({ state, caller, now }: FakeTransaction, { id, version }: Trip): Trip {
	Object.assign(requireRow(state.trips, id), { version: version + 1, updatedBy: caller.id, updatedAt: now });
	return getStaffTrip(state, id);
}
