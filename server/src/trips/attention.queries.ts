import { DEPARTURE_ATTENTION_MS, OFFER_RESPONSE_TIMEOUT_MS } from "@crewlark/domain/trips/trip-deadlines";
import { ATTENTION_KINDS } from "@crewlark/domain/trips/trip.schema";
import { CREW_TYPES } from "@crewlark/domain/users/user.schema";
import { type RawBuilder, sql } from "kysely";
import { buildOverlapSource } from "../assignments/assignment-json";
import { buildStartBound } from "./trip-intervals";
import { buildListOrder } from "./trip-json";

// The SQL form of `listAttentionReasons`, for a row of `trips as trip`. The property test holds the two equal.

/** The `attention` field of a `TripSummary`. */
export function buildAttentionJson(now: Date): RawBuilder<unknown> {
	return sql`array(
		select json_build_object(
			'kind', kind,
			'crewType', crew_type,
			'assignmentId', assignment_id,
			'userName', (select name from users where id = (select user_id from assignments where id = assignment_id)))
		from (${buildSeatReasons(now)} union all ${buildAssignmentReasons(now)}) as reason
		where ${buildIsWatched(now)}
		order by ${buildListOrder(ATTENTION_KINDS, "kind")}, ${buildListOrder(CREW_TYPES, "crew_type")}, seq)`;
}

export function buildNeedsAttention(now: Date): RawBuilder<unknown> {
	return sql`case when ${buildIsWatched(now)}
		then exists (${buildSeatReasons(now)}) or exists (${buildAssignmentReasons(now)}) end`;
}

export function buildAttentionCountQuery(now: Date): RawBuilder<{ count: number }> {
	return sql`
		select json_build_object('count', count(*)) from trips as trip
		where ${buildStartBound(now)} and ${buildNeedsAttention(now)}`;
}

function buildIsWatched(now: Date): RawBuilder<unknown> {
	return sql`trip.status in ('published', 'confirmed', 'in_progress') and trip.end_at > ${now}`;
}

const LATEST_DECLINE_ID = sql`(
	select decline.id from assignments as decline
	where decline.trip_id = trip.id and decline.crew_type = requirement.crew_type and decline.state = 'declined'
		and decline.seq = (select max(seq) from assignments where trip_id = trip.id and user_id = decline.user_id)
	order by decline.responded_at desc, decline.seq desc limit 1)`;

function buildSeatReasons(now: Date): RawBuilder<unknown> {
	const hasDeparted = sql`(trip.status = 'in_progress' or trip.start_at <= ${now})`;
	return sql`
		select
			case when ${hasDeparted} then 'departed_with_open_seat' else 'seat_open' end as kind,
			requirement.crew_type,
			case when not ${hasDeparted} then ${LATEST_DECLINE_ID} end as assignment_id,
			null::bigint as seq
		from crew_requirements as requirement
		where trip.status <> 'confirmed' and requirement.trip_id = trip.id and requirement.accepted_count < requirement.count
			and (${hasDeparted} or requirement.count - requirement.accepted_count > (
				select count(*) from assignments
				where trip_id = trip.id and crew_type = requirement.crew_type and state = 'offered'))`;
}

function buildAssignmentReasons(now: Date): RawBuilder<unknown> {
	const offerCutoff = new Date(now.getTime() - OFFER_RESPONSE_TIMEOUT_MS);
	const departureCutoff = new Date(now.getTime() + DEPARTURE_ATTENTION_MS);
	return sql`
		select
			unnest(array_remove(array[
				case when assignment.user_id in (select id from users where not active) then 'crew_deactivated' end,
				case when exists (select ${buildOverlapSource(sql`assignment.user_id`)}) then 'crew_overlap' end,
				case when assignment.state = 'offered' and (assignment.created_at <= ${offerCutoff} or trip.start_at <= ${departureCutoff})
					then 'offer_unanswered' end,
				case when assignment.has_pending_change then 'change_unacknowledged' end], null)),
			assignment.crew_type, assignment.id, assignment.seq
		from assignments as assignment
		where assignment.trip_id = trip.id and case assignment.state
			when 'accepted' then true
			when 'offered' then trip.status = 'published' and (
				select accepted_count < count from crew_requirements where trip_id = trip.id and crew_type = assignment.crew_type) end`;
}
