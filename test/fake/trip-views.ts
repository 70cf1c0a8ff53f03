import { findOwnAssignment, isOpenAssignment } from "@crewlark/domain/assignments/assignment-state";
import { UNASSIGNED_MESSAGE } from "@crewlark/domain/assignments/contractor-actions";
import { canContractorReadTrip, listCoCrew } from "@crewlark/domain/assignments/crew-visibility";
import { ApiError } from "@crewlark/domain/api/api-error";
import { hasCrewChange } from "@crewlark/domain/trips/trip-change";
import { summarizeLegs } from "@crewlark/domain/trips/trip-content";
import { doTripsOverlap } from "@crewlark/domain/trips/trip-overlap";
import { tripReferenceSchema } from "@crewlark/domain/trips/trip-reference.schema";
import { isClosedStatus } from "@crewlark/domain/trips/trip-status";
import type { Trip } from "@crewlark/domain/trips/trip.schema";
import {
	createNotFoundError,
	type FakeState,
	type FakeTransaction,
	findRow,
	requireRow,
	sortByField,
} from "./fake-state";

/** Every trip with every assignment, as an admin reads it, by ascending start. */
export function listStaffTrips(state: FakeState): Trip[] {
	return sortByField(
		state.trips.map(({ id }) => getStaffTrip(state, id)),
		"startAt",
	);
}

export function getStaffTrip(state: FakeState, tripId: string): Trip {
	const trip = getTripWithSpan(state, tripId);
	const assignments = state.assignments
		.filter((row) => row.tripId === tripId)
		.map((row) => toAssignment(state, trip, row));
	const acceptances = assignments.filter((assignment) => assignment.state === "accepted");
	return {
		...trip,
		aircraft: requireRow(state.aircraft, trip.aircraftId),
		updatedByName: requireRow(state.users, trip.updatedBy).name,
		requirements: trip.requirements.map((requirement) => ({
			...requirement,
			acceptedCount: acceptances.filter(({ crewType }) => crewType === requirement.crewType).length,
		})),
		assignments,
		assignmentState: null,
		coCrew: [],
		pendingChange: null,
	};
}

/** The trips that the caller may read, as the caller reads them. */
export function listReadableTrips({ state, caller }: FakeTransaction): Trip[] {
	const trips = listStaffTrips(state);
	if (caller.role === "admin") return trips;
	if (caller.role === "developer") return trips.map(omitDeclineReasons);
	return trips
		.filter((trip) => canContractorReadTrip(trip, caller.id))
		.map((trip) => toContractorTrip(trip, caller.id));
}

function omitDeclineReasons(trip: Trip): Trip {
	return { ...trip, assignments: trip.assignments.map((assignment) => ({ ...assignment, declineReason: null })) };
}

export function requireReadableTrip(transaction: FakeTransaction, tripId: string): Trip {
	const trip = findRow(listReadableTrips(transaction), tripId);
	if (trip) return trip;
	throw transaction.caller.role === "contractor"
		? new ApiError("not_found", UNASSIGNED_MESSAGE)
		: createNotFoundError();
}

export function requireReadableAssignment(transaction: FakeTransaction, assignmentId: string) {
	const trip = requireReadableTrip(transaction, requireRow(transaction.state.assignments, assignmentId).tripId);
	return { trip, assignment: requireRow(trip.assignments, assignmentId) };
}

export function listOverlappingTrips(state: FakeState, trip: Trip, userId: string) {
	return state.assignments
		.filter((other) => other.userId === userId && other.state === "accepted" && other.tripId !== trip.id)
		.map(({ tripId }) => getTripWithSpan(state, tripId))
		.filter((otherTrip) => doTripsOverlap(trip, otherTrip))
		.map((otherTrip) => tripReferenceSchema.parse(otherTrip));
}

/** The net change for crew from `fromVersion` to `toVersion`, or null. Audit entries hold the revisions. */
export function findCrewChange(state: FakeState, tripId: string, fromVersion: number, toVersion: number) {
	const edits = state.auditEntries.filter(
		(entry) => entry.change && entry.tripId === tripId && entry.version > fromVersion && entry.version <= toVersion,
	);
	const before = edits[0]?.change.before;
	if (!before || !hasCrewChange(before, edits.at(-1).change.after)) return null;
	const { actorId, at } = edits.findLast(({ change }) => hasCrewChange(change.before, change.after));
	return { before, changedByName: requireRow(state.users, actorId).name, changedAt: at };
}

function getTripWithSpan(state: FakeState, tripId: string) {
	const row = requireRow(state.trips, tripId);
	return { ...row, ...summarizeLegs(row.legs) };
}

function toAssignment(state: FakeState, trip: Trip, { seenVersion, acknowledgement, ...row }) {
	const user = requireRow(state.users, row.userId);
	const assignment = { ...row, userName: user.name, userPhone: user.phone, userActive: user.active };
	if (!isOpenAssignment(row) || isClosedStatus(trip.status)) {
		return { ...assignment, acknowledgement: "none", overlappingTrips: [], pendingChange: null };
	}
	const pendingChange = findCrewChange(state, trip.id, seenVersion, trip.version);
	return {
		...assignment,
		acknowledgement: pendingChange ? "pending" : acknowledgement,
		overlappingTrips: listOverlappingTrips(state, trip, row.userId),
		pendingChange,
	};
}

function toContractorTrip(trip: Trip, contractorId: string): Trip {
	const assignments = trip.assignments.filter(({ userId, state }) => userId === contractorId && state !== "withdrawn");
	const { state, pendingChange } = findOwnAssignment({ assignments });
	return { ...trip, assignments, assignmentState: state, pendingChange, coCrew: listCoCrew(trip, contractorId) };
}
