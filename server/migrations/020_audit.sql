-- Entries hold ids only, so that an account deletion leaves no name here.
create table audit_entries (
	id uuid primary key default gen_random_uuid(),
	seq bigint generated always as identity unique,
	actor_id uuid,
	action text not null,
	entity text not null generated always as (split_part(action, '.', 1)) stored,
	entity_id uuid not null,
	trip_id uuid,
	-- The trip version that a trip.updated entry produced.
	trip_version integer,
	subject_user_id uuid,
	at timestamptz not null
);
create index audit_entries_trip_idx on audit_entries (trip_id, seq) where trip_id is not null;
create index audit_entries_entity_idx on audit_entries (entity, seq);
create index audit_entries_actor_idx on audit_entries (actor_id, seq);
create index audit_entries_actor_entity_idx on audit_entries (actor_id, entity, seq);

alter table audit_entries enable row level security;
create policy staff_select on audit_entries for select to crewlark_app
	using ((select app.get_caller_role() in ('admin', 'developer')));
create policy caller_insert on audit_entries for insert to crewlark_app
	with check (actor_id = (select app.get_caller_id()) and case (select app.get_caller_role())
		when 'admin' then true
		when 'contractor' then action in ('assignment.accepted', 'assignment.declined', 'assignment.change_acknowledged')
			or (entity_id = actor_id and action in
				('user.updated', 'user.deletion_requested', 'user.deletion_request_cancelled', 'user.preferences_updated'))
		when 'developer' then entity_id = actor_id and action = 'user.preferences_updated' end);
create policy system_insert on audit_entries for insert to crewlark_system with check (true);

grant select on audit_entries to crewlark_app;
grant insert (actor_id, action, entity_id, trip_id, trip_version, subject_user_id, at)
	on audit_entries to crewlark_app, crewlark_system;

create function private.reject_audit_change() returns trigger
language plpgsql as $$
begin
	raise insufficient_privilege using message = 'audit_entries is append-only';
end $$;

create trigger append_only before update or delete or truncate on audit_entries
	for each statement execute function private.reject_audit_change();
