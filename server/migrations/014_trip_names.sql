-- Contractors cannot read other users' rows. These functions return the names that their trips show.

-- Returns null unless editor_id saved a version of a trip to which the caller is assigned.
create function app.get_trip_editor_name(target_trip_id uuid, editor_id uuid) returns text
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
	return (
		select name from users
		where id = editor_id and app.is_assigned_to_trip(target_trip_id) and (
			exists (select from trips where id = target_trip_id and updated_by = editor_id)
			or exists (select from trip_revisions where trip_id = target_trip_id and created_by = editor_id)));
end $$;

-- Returns the other accepted people, and the other offered people unless their crew type has more offers than
-- open seats. Returns no rows unless the caller has an offered or accepted assignment on the trip.
create function app.list_co_crew(target_trip_id uuid) returns table (name text, crew_type text, state text, seq bigint)
language plpgsql stable security definer rows 5 set search_path = public, pg_temp as $$
begin
	return query
	select (select users.name from users where id = member.user_id), member.crew_type, member.state, member.seq
	from (
		select assignment.*,
			bool_or(assignment.user_id = app.get_caller_id()) over () as includes_caller,
			count(*) filter (where assignment.state = 'offered') over (partition by assignment.crew_type) as offer_count
		from assignments as assignment
		where assignment.trip_id = target_trip_id and assignment.state in ('offered', 'accepted')
	) as member
	where member.includes_caller and member.user_id <> app.get_caller_id()
		and (member.state = 'accepted' or member.offer_count <= (
			select requirement.count - requirement.accepted_count from crew_requirements as requirement
			where requirement.trip_id = target_trip_id and requirement.crew_type = member.crew_type));
end $$;

grant execute on function app.get_trip_editor_name, app.list_co_crew to crewlark_app;
