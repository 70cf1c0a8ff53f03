import { CREW_TYPES, type Role } from "@crewlark/domain/users/user.schema";
import { type RawBuilder, sql } from "kysely";
import { ASSIGNMENT_JSON, IS_LIVE_ASSIGNMENT } from "../assignments/assignment-json";

export const CALLER_ID = sql`(select app.get_caller_id())`;

/** An ORDER BY expression that sorts the text `column` as `values`. */
export function buildListOrder(values: readonly string[], column: string): RawBuilder<unknown> {
	return sql`array_position(${sql.lit(`{${values.join(",")}}`)}::text[], ${sql.ref(column)})`;
}

/** The arguments of `json_build_object` that `Trip` and `TripSummary` share, from a row of `trips as trip`. */
export function buildSummaryFields(assigneeId: RawBuilder<unknown> | undefined): RawBuilder<unknown> {
	const assignmentState = assigneeId
		? sql`(
			select state from assignments
			where trip_id = trip.id and user_id = ${assigneeId} and state <> 'withdrawn' order by seq desc limit 1)`
		: sql`null`;
	return sql`
		'id', trip.id,
		'code', trip.code,
		'status', trip.status,
		'version', trip.version,
		'startAt', app.format_instant(trip.start_at),
		'endAt', app.format_instant(trip.end_at),
		'startDate', trip.start_date,
		'endDate', trip.end_date,
		'startTz', trip.start_tz,
		'endTz', trip.end_tz,
		'route', trip.route,
		'aircraft', (
			select json_build_object('id', id, 'registration', registration, 'type', type, 'active', active)
			from aircraft where id = trip.aircraft_id),
		'requirements', array(
			select json_build_object('crewType', crew_type, 'count', count, 'acceptedCount', accepted_count)
			from crew_requirements where trip_id = trip.id order by ${buildListOrder(CREW_TYPES, "crew_type")}),
		'assignmentState', ${assignmentState}`;
}

const DETAIL_FIELDS = sql`
	'aircraftId', trip.aircraft_id,
	'notes', trip.notes,
	'createdBy', trip.created_by,
	'updatedAt', app.format_instant(trip.updated_at),
	'legs', array(
		select json_build_object(
			'id', id,
			'seq', seq,
			'origin', origin,
			'destination', destination,
			'originName', origin_name,
			'destinationName', destination_name,
			'departAt', app.format_instant(depart_at),
			'arriveAt', app.format_instant(arrive_at),
			'originTz', origin_tz,
			'destinationTz', destination_tz)
		from trip_legs where trip_id = trip.id order by seq)`;

const STAFF_TRIP_JSON = sql`json_build_object(
	${buildSummaryFields(undefined)},
	${DETAIL_FIELDS},
	'updatedByName', (select name from users where id = trip.updated_by),
	'assignments', array(select ${ASSIGNMENT_JSON} from assignments as assignment where trip_id = trip.id order by seq),
	'coCrew', json_build_array(),
	'pendingChange', null)`;

const PENDING_CHANGE_JSON = sql`(
	select (
		select json_build_object(
			'before', (
				select before from trip_revisions
				where trip_id = trip.id and version > assignment.seen_version order by version limit 1),
			'changedByName', app.get_trip_editor_name(trip.id, latest.created_by),
			'changedAt', app.format_instant(latest.created_at))
		from trip_revisions as latest
		where latest.trip_id = trip.id and latest.concerns_crew order by latest.version desc limit 1)
	from assignments as assignment
	where trip_id = trip.id and user_id = ${CALLER_ID} and has_pending_change and ${IS_LIVE_ASSIGNMENT})`;

const CONTRACTOR_TRIP_JSON = sql`json_build_object(
	${buildSummaryFields(CALLER_ID)},
	${DETAIL_FIELDS},
	'updatedByName', app.get_trip_editor_name(trip.id, trip.updated_by),
	'assignments', array(
		select ${ASSIGNMENT_JSON} from assignments as assignment
		where trip_id = trip.id and user_id = ${CALLER_ID} and state <> 'withdrawn' order by seq),
	'coCrew', array(
		select json_build_object('name', name, 'crewType', crew_type, 'state', state)
		from app.list_co_crew(trip.id) order by ${buildListOrder(CREW_TYPES, "crew_type")}, seq),
	'pendingChange', ${PENDING_CHANGE_JSON})`;

/** A `Trip` as `role` reads it, from a row of `trips as trip`. */
export function getTripJson(role: Role): RawBuilder<unknown> {
	return role === "contractor" ? CONTRACTOR_TRIP_JSON : STAFF_TRIP_JSON;
}
