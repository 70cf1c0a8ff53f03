create table error_entries (
	id uuid primary key default gen_random_uuid(),
	seq bigint generated always as identity unique,
	source text not null check (source in ('server', 'mail', 'push', 'app')),
	message text not null,
	at timestamptz not null
);

alter table error_entries enable row level security;
create policy system_all on error_entries to crewlark_system using (true);
create policy developer_select on error_entries for select to crewlark_app
	using ((select app.get_caller_role() = 'developer'));

grant select, insert, delete on error_entries to crewlark_system;
grant select on error_entries to crewlark_app;
