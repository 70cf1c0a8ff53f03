-- The visibility rule for contractors: a trip that is not a draft, on which they hold a non-withdrawn assignment.
create function app.is_assigned_to_trip(target_trip_id uuid) returns boolean
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
	return exists (
		select from assignments
		where trip_id = target_trip_id and user_id = app.get_caller_id() and state <> 'withdrawn'
			and (select status from trips where id = target_trip_id) <> 'draft');
end $$;
grant execute on function app.is_assigned_to_trip to crewlark_app;

create table trips (
	id uuid primary key default gen_random_uuid(),
	code text not null unique check (code ~ '^[A-Z0-9-]{2,20}$'),
	match_key text not null generated always as (replace(code, '-', '')) stored,
	aircraft_id uuid not null references aircraft,
	status text not null check (status in ('draft', 'published', 'confirmed', 'in_progress', 'completed', 'cancelled')),
	-- The columns from start_at to route are computed from the legs.
	start_at timestamptz not null,
	end_at timestamptz not null,
	-- The earliest and latest airport-local dates of the legs.
	start_date date not null,
	end_date date not null,
	start_tz text not null,
	end_tz text not null,
	route text[] not null,
	notes text,
	created_by uuid not null references users,
	updated_by uuid not null references users,
	updated_at timestamptz not null,
	version integer not null default 1,
	-- The next instant at which elapsed time alone can change the status or what a screen shows.
	next_check_at timestamptz,
	check (start_at < end_at)
);
create index trips_start_idx on trips (start_at, id);
create index trips_status_idx on trips (status, start_at, id);
create index trips_aircraft_idx on trips (aircraft_id, end_at);
create index trips_next_check_idx on trips (next_check_at) where next_check_at is not null;
-- Interval queries look back 14 days in trips_start_idx, and further only for the trips in this index.
create index trips_long_idx on trips (end_at) where end_at - start_at > interval '336 hours';

create sequence trip_code_seq start 1001;
grant usage on sequence trip_code_seq to crewlark_app;

alter table trips enable row level security;
create policy system_all on trips to crewlark_system using (true);
create policy caller_select on trips for select to crewlark_app
	using ((select app.get_caller_role() in ('admin', 'developer')) or app.is_assigned_to_trip(id));
create policy admin_insert on trips for insert to crewlark_app
	with check ((select app.get_caller_role() = 'admin') and created_by = (select app.get_caller_id())
		and status in ('draft', 'published'));
create policy admin_update on trips for update to crewlark_app
	using ((select app.get_caller_role() = 'admin') and status not in ('completed', 'cancelled'))
	with check ((select app.get_caller_role() = 'admin'));

grant select, update (next_check_at) on trips to crewlark_system;
grant select,
	insert (id, code, aircraft_id, status, start_at, end_at, start_date, end_date, start_tz, end_tz, route, notes,
		created_by, updated_by, updated_at),
	update (code, aircraft_id, status, start_at, end_at, start_date, end_date, start_tz, end_tz, route, notes,
		updated_by, updated_at, version, next_check_at)
	on trips to crewlark_app;

create table trip_legs (
	id uuid primary key default gen_random_uuid(),
	trip_id uuid not null references trips,
	seq integer not null,
	origin text not null,
	destination text not null,
	origin_name text,
	destination_name text,
	depart_at timestamptz not null,
	arrive_at timestamptz not null,
	origin_tz text not null,
	destination_tz text not null,
	unique (trip_id, seq),
	check (depart_at < arrive_at)
);

alter table trip_legs enable row level security;
create policy system_select on trip_legs for select to crewlark_system using (true);
create policy caller_select on trip_legs for select to crewlark_app
	using ((select app.get_caller_role() in ('admin', 'developer')) or app.is_assigned_to_trip(trip_id));
create policy admin_insert on trip_legs for insert to crewlark_app
	with check ((select app.get_caller_role() = 'admin'));
create policy admin_delete on trip_legs for delete to crewlark_app
	using ((select app.get_caller_role() = 'admin'));

grant select on trip_legs to crewlark_system;
grant select, delete,
	insert (id, trip_id, seq, origin, destination, origin_name, destination_name, depart_at, arrive_at,
		origin_tz, destination_tz)
	on trip_legs to crewlark_app;

create table crew_requirements (
	trip_id uuid not null references trips,
	crew_type text not null check (crew_type in ('pilot', 'flight_attendant', 'mechanic', 'manager')),
	count integer not null check (count between 1 and 10),
	-- Maintained by a trigger on assignments. Contractors read the fill here without reading other people's rows.
	accepted_count integer not null default 0,
	primary key (trip_id, crew_type),
	constraint crew_requirements_fill_check check (accepted_count between 0 and count)
);

alter table crew_requirements enable row level security;
create policy system_select on crew_requirements for select to crewlark_system using (true);
create policy caller_select on crew_requirements for select to crewlark_app
	using ((select app.get_caller_role() in ('admin', 'developer')) or app.is_assigned_to_trip(trip_id));
create policy admin_insert on crew_requirements for insert to crewlark_app
	with check ((select app.get_caller_role() = 'admin'));
create policy admin_update on crew_requirements for update to crewlark_app
	using ((select app.get_caller_role() = 'admin'));
create policy admin_delete on crew_requirements for delete to crewlark_app
	using ((select app.get_caller_role() = 'admin') and accepted_count = 0);

grant select on crew_requirements to crewlark_system;
grant select, insert (trip_id, crew_type, count), update (count), delete on crew_requirements to crewlark_app;
