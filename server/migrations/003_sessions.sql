create table private.sessions (
	id uuid primary key default gen_random_uuid(),
	user_id uuid not null references users,
	-- Each refresh issues tokens of the next generation. This is the highest generation whose token has been used.
	confirmed_generation integer not null default 1,
	created_at timestamptz not null,
	last_used_at timestamptz not null
);
create index sessions_user_idx on private.sessions (user_id);

alter table private.sessions enable row level security;
create policy system_all on private.sessions to crewlark_system using (true);
grant select, insert, update, delete on private.sessions to crewlark_system;
