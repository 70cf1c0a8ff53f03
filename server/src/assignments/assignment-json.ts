import { type RawBuilder, sql } from "kysely";

/** A `TripReference`, from a row of `trips as other_trip`. */
export const OTHER_TRIP_JSON = sql`json_build_object(
	'id', other_trip.id, 'code', other_trip.code, 'startDate', other_trip.start_date, 'endDate', other_trip.end_date)`;

/** FROM and WHERE clauses that select, as `other_trip`, the accepted trips of `userId` that overlap `trips as trip`. */
export function buildOverlapSource(userId: RawBuilder<unknown>): RawBuilder<unknown> {
	return sql`
		from assignments as other
		join trips as other_trip on other_trip.id = other.trip_id and other_trip.status <> 'completed'
		where other.user_id = ${userId} and other.state = 'accepted' and other.trip_id <> trip.id
			and other.trip_end_at > trip.start_at and other.trip_start_at < trip.end_at`;
}

export function buildOverlappingTripsJson(userId: RawBuilder<unknown>): RawBuilder<unknown> {
	return sql`(
		select coalesce(json_agg(${OTHER_TRIP_JSON} order by other_trip.start_at, other_trip.id), '[]')
		${buildOverlapSource(userId)})`;
}

/** True when `assignments as assignment` is offered or accepted and `trips as trip` is not completed. */
export const IS_LIVE_ASSIGNMENT = sql`(assignment.state in ('offered', 'accepted') and trip.status <> 'completed')`;

/** An `Assignment`, from rows of `assignments as assignment` and `trips as trip`. */
export const ASSIGNMENT_JSON = sql`(
	select json_build_object(
		'id', assignment.id,
		'tripId', assignment.trip_id,
		'userId', assignment.user_id,
		'userName', assignee.name,
		'userPhone', assignee.phone,
		'userActive', assignee.active,
		'crewType', assignment.crew_type,
		'state', assignment.state,
		'declineReason', case when (select app.get_caller_role() <> 'developer') then assignment.decline_reason end,
		'respondedAt', app.format_instant(assignment.responded_at),
		'createdAt', app.format_instant(assignment.created_at),
		'acknowledgement', case
			when not ${IS_LIVE_ASSIGNMENT} then 'none'
			when assignment.has_pending_change then 'pending'
			when assignment.acknowledged_at is not null then 'acknowledged'
			else 'none' end,
		'overlappingTrips', case
			when ${IS_LIVE_ASSIGNMENT} then ${buildOverlappingTripsJson(sql`assignment.user_id`)}
			else '[]' end)
	from users as assignee where assignee.id = assignment.user_id)`;
