create table assignments (
	id uuid primary key default gen_random_uuid(),
	seq bigint generated always as identity,
	trip_id uuid not null references trips,
	user_id uuid not null references users,
	crew_type text not null check (crew_type in ('pilot', 'flight_attendant', 'mechanic', 'manager')),
	state text not null default 'offered' check (state in ('offered', 'accepted', 'declined', 'withdrawn')),
	decline_reason text,
	responded_at timestamptz,
	created_at timestamptz not null,
	-- The trip version that the assignee was offered, accepted or last acknowledged.
	seen_version integer not null,
	-- Whether legs, times or aircraft now differ from seen_version.
	has_pending_change boolean not null default false,
	acknowledged_at timestamptz,
	-- Copied from the trip by triggers, so that one index answers overlap, nearest-trip and aircraft lookups.
	trip_start_at timestamptz not null,
	trip_end_at timestamptz not null,
	trip_aircraft_id uuid not null
);
create unique index assignments_open_idx on assignments (trip_id, user_id) where state in ('offered', 'accepted');
create index assignments_trip_idx on assignments (trip_id, user_id);
create index assignments_user_idx on assignments (user_id, trip_end_at)
	include (trip_start_at, state, trip_id, trip_aircraft_id);

alter table assignments enable row level security;
create policy system_select on assignments for select to crewlark_system using (true);
create policy caller_select on assignments for select to crewlark_app
	using ((select app.get_caller_role() in ('admin', 'developer')) or user_id = (select app.get_caller_id()));
create policy admin_insert on assignments for insert to crewlark_app
	with check ((select app.get_caller_role() = 'admin') and (select status from trips where id = trip_id) = 'published');
create policy caller_update on assignments for update to crewlark_app
	using (state in ('offered', 'accepted') and case (select app.get_caller_role())
		when 'admin' then true
		when 'contractor' then user_id = (select app.get_caller_id()) end)
	-- The check_transition trigger validates the new state.
	with check (true);

grant select on assignments to crewlark_system;
grant select, insert (trip_id, user_id, crew_type, created_at),
	update (state, decline_reason, responded_at, seen_version, has_pending_change, acknowledged_at)
	on assignments to crewlark_app;

create function private.check_assignment_transition() returns trigger
language plpgsql set search_path = pg_catalog, pg_temp as $$
begin
	if (new.state = 'withdrawn' and app.get_caller_role() = 'admin')
		or (new.state in ('accepted', 'declined') and new.user_id = app.get_caller_id()) then
		return new;
	end if;
	raise insufficient_privilege using message = format('caller cannot set assignment state to %s', new.state);
end $$;

create trigger check_transition before update of state on assignments
	for each row when (old.state <> new.state and current_user = 'crewlark_app')
	execute function private.check_assignment_transition();

create function private.update_accepted_count() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
	update crew_requirements set accepted_count = accepted_count + case new.state when 'accepted' then 1 else -1 end
	where trip_id = new.trip_id and crew_type = new.crew_type;
	return null;
end $$;

create trigger count_inserted_acceptance after insert on assignments
	for each row when (new.state = 'accepted') execute function private.update_accepted_count();
create trigger count_updated_acceptance after update of state on assignments
	for each row when ((old.state = 'accepted') <> (new.state = 'accepted'))
	execute function private.update_accepted_count();

create function private.copy_trip_columns() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
	select version, start_at, end_at, aircraft_id
	into new.seen_version, new.trip_start_at, new.trip_end_at, new.trip_aircraft_id
	from trips where id = new.trip_id;
	return new;
end $$;

create trigger copy_trip_columns before insert on assignments
	for each row execute function private.copy_trip_columns();

create function private.propagate_trip_columns() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
	update assignments set trip_start_at = new.start_at, trip_end_at = new.end_at, trip_aircraft_id = new.aircraft_id
	where trip_id = new.id;
	return null;
end $$;

create trigger propagate_columns after update of start_at, end_at, aircraft_id on trips
	for each row when (old.start_at <> new.start_at or old.end_at <> new.end_at or old.aircraft_id <> new.aircraft_id)
	execute function private.propagate_trip_columns();

-- Needs attention checks each assignee against the deactivated users.
create index users_inactive_idx on users (id) where not active;
