-- One row per edit of a trip that is not a draft. The snapshots have the shape of TripSnapshot.
create table trip_revisions (
	trip_id uuid not null references trips,
	-- The trip version that the edit produced.
	version integer not null,
	before jsonb not null,
	after jsonb not null,
	-- Whether the edit changed legs, times or aircraft.
	concerns_crew boolean not null,
	created_by uuid not null references users,
	created_at timestamptz not null,
	primary key (trip_id, version)
);

alter table trip_revisions enable row level security;
create policy system_select on trip_revisions for select to crewlark_system using (true);
-- A contractor reads only the edits that they have not yet acknowledged.
create policy caller_select on trip_revisions for select to crewlark_app
	using ((select app.get_caller_role() in ('admin', 'developer')) or version > (
		select seen_version from assignments
		where trip_id = trip_revisions.trip_id and user_id = (select app.get_caller_id())
			and state in ('offered', 'accepted')));
create policy admin_insert on trip_revisions for insert to crewlark_app
	with check ((select app.get_caller_role() = 'admin') and created_by = (select app.get_caller_id()));

grant select on trip_revisions to crewlark_system;
grant select, insert (trip_id, version, before, after, concerns_crew, created_by, created_at)
	on trip_revisions to crewlark_app;
