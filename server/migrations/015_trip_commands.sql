-- A contractor's response locks the trip, can change its status and is announced to its other assignees.
-- Row policies allow none of that, so every trip command goes through these functions.

-- The role setting keeps the value of SET ROLE inside a definer function, unlike current_user.
create function private.can_manage_trips() returns boolean
language sql stable
return current_setting('role') = 'crewlark_system' or app.get_caller_role() is not distinct from 'admin';

create function private.assert_trip_participant(target_trip_id uuid) returns void
language plpgsql stable set search_path = pg_catalog, pg_temp as $$
begin
	if not (private.can_manage_trips() or (app.get_caller_role() = 'contractor' and app.is_assigned_to_trip(target_trip_id))) then
		raise insufficient_privilege using message = 'caller must be an admin or assigned to the trip';
	end if;
end $$;

-- Takes the locks of a trip command in the global order: the trip, then contractors by id. An admin or a job
-- locks the trip's crew and invitee_ids; a contractor locks their own row. Anyone else locks nothing.
create function app.lock_trip(target_trip_id uuid, invitee_ids uuid[]) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
declare
	user_ids uuid[];
begin
	if private.can_manage_trips() then
		perform from trips where id = target_trip_id for no key update;
		user_ids := invitee_ids
			|| array(select user_id from assignments where trip_id = target_trip_id and state in ('offered', 'accepted'));
	elsif app.get_caller_role() = 'contractor' and app.is_assigned_to_trip(target_trip_id) then
		perform from trips where id = target_trip_id for no key update;
		user_ids := array[app.get_caller_id()];
	end if;
	perform from users where id = any (user_ids) and role = 'contractor' order by id for no key update;
end $$;

-- Records one automatic status transition and its audit entry. Rejects one that the fill or the times contradict.
create function app.record_trip_status(target_trip_id uuid, next_status text, changed_at timestamptz) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
declare
	is_filled boolean;
	audit_action text;
begin
	perform private.assert_trip_participant(target_trip_id);
	select bool_and(accepted_count = count) into is_filled from crew_requirements where trip_id = target_trip_id;
	select case
		when status = 'published' and next_status = 'confirmed' and is_filled then 'trip.confirmed'
		when status = 'confirmed' and next_status = 'published' and not is_filled then 'trip.reopened'
		when status = 'confirmed' and next_status = 'in_progress' and start_at <= changed_at then 'trip.started'
		when status = 'in_progress' and next_status = 'completed' and end_at < changed_at then 'trip.completed'
	end into audit_action from trips where id = target_trip_id;
	if audit_action is null then
		raise check_violation using message = format('trip %s cannot change to next_status %s', target_trip_id, next_status);
	end if;

	update trips set status = next_status where id = target_trip_id;
	insert into audit_entries (actor_id, action, entity_id, trip_id, at) values (
		case when audit_action in ('trip.confirmed', 'trip.reopened') then app.get_caller_id() end,
		audit_action, target_trip_id, target_trip_id, changed_at);
end $$;

-- Returns the ids of the contractors who can read the trip.
create function app.list_trip_audience(target_trip_id uuid) returns uuid[]
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
	perform private.assert_trip_participant(target_trip_id);
	return array(select distinct user_id from assignments where trip_id = target_trip_id and state <> 'withdrawn');
end $$;

grant execute on function app.lock_trip, app.record_trip_status, app.list_trip_audience
	to crewlark_app, crewlark_system;
