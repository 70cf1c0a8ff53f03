create table aircraft (
	id uuid primary key default gen_random_uuid(),
	registration text not null,
	match_key text not null unique generated always as (replace(registration, '-', '')) stored,
	type text not null,
	active boolean not null default true
);

-- A contractor can read the aircraft of the trips that they can read.
create function app.is_assigned_to_aircraft(target_aircraft_id uuid) returns boolean
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
	return exists (
		select from assignments as assignment
		where assignment.user_id = app.get_caller_id() and assignment.trip_aircraft_id = target_aircraft_id
			and assignment.state <> 'withdrawn' and (select status from trips where id = assignment.trip_id) <> 'draft');
end $$;
grant execute on function app.is_assigned_to_aircraft to crewlark_app;

alter table aircraft enable row level security;
create policy system_select on aircraft for select to crewlark_system using (true);
create policy caller_select on aircraft for select to crewlark_app
	using ((select app.get_caller_role() in ('admin', 'developer')) or app.is_assigned_to_aircraft(id));
create policy admin_insert on aircraft for insert to crewlark_app
	with check ((select app.get_caller_role() = 'admin'));
create policy admin_update on aircraft for update to crewlark_app
	using ((select app.get_caller_role() = 'admin'));

grant select on aircraft to crewlark_system;
grant select, insert (registration, type), update (type, active) on aircraft to crewlark_app;
