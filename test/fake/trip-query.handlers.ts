import { isOpenAssignment } from "@crewlark/domain/assignments/assignment-state";
import { getMyTripsSection } from "@crewlark/domain/assignments/my-trips-sections";
import { listAttentionReasons } from "@crewlark/domain/trips/trip-attention";
import { isCurrentTrip } from "@crewlark/domain/trips/trip-status";
import type { Trip } from "@crewlark/domain/trips/trip.schema";
import { listAuditEntries } from "./diagnostics.handlers";
import { type FakeHandlers, type FakeTransaction, matchesFilter, matchesSearch, toPage } from "./fake-state";
import { listReadableTrips, requireReadableTrip } from "./trip-views";

export const tripQueryHandlers: FakeHandlers = {
	getTrip: (transaction, { params }) => requireReadableTrip(transaction, params.id),
	listTrips: (transaction, { query }) => toPage(searchTrips(transaction, query), query),
	listUpcomingTrips: (transaction, { query }) => toPage(searchTrips(transaction, { period: "current" }), query),
	countAttentionTrips: (transaction) => ({ count: searchTrips(transaction, { attention: true }).length }),

	listMyTrips(transaction, { query }) {
		const isCurrent = (trip: Trip) => getMyTripsSection(trip, transaction.now) !== "past";
		return toPage(selectPeriod(listReadableTrips(transaction), query.period, isCurrent), query);
	},

	listTripHistory(transaction, { params, query }) {
		const { id } = requireReadableTrip(transaction, params.id);
		return toPage(listAuditEntries(transaction.state, { tripId: id }), query);
	},
};

function searchTrips(transaction: FakeTransaction, { status, from, to, q, attention, omitAttention, period, userId }) {
	const { caller, now } = transaction;
	const trips = listReadableTrips(transaction)
		.map((trip) => ({
			...trip,
			attention: caller.role === "contractor" ? [] : listAttentionReasons(trip, now),
			assignmentState: userId
				? trip.assignments.find((assignment) => assignment.userId === userId && isOpenAssignment(assignment))?.state
				: trip.assignmentState,
		}))
		.filter(
			(trip) =>
				matchesFilter(trip, { status }) &&
				matchesSearch([trip.code, trip.aircraft.registration], q) &&
				(!from || trip.endDate >= from) &&
				(!to || trip.startDate <= to) &&
				(!attention || trip.attention.length > 0) &&
				(!userId || trip.assignmentState),
		)
		.map((trip) => (omitAttention ? { ...trip, attention: [] } : trip));
	return period ? selectPeriod(trips, period, (trip) => isCurrentTrip(trip, now)) : trips;
}

function selectPeriod(trips: Trip[], period: "current" | "past", isCurrent: (trip: Trip) => boolean): Trip[] {
	return period === "current" ? trips.filter(isCurrent) : trips.filter((trip) => !isCurrent(trip)).reverse();
}
