-- One row for each address that was tried, with or without an account, so that limits do not reveal which exist.
create table private.sign_in_attempts (
	address_hash text primary key,
	-- When each code of the last hour was requested.
	request_times timestamptz[] not null default '{}',
	-- The account for which the latest code was generated.
	user_id uuid references users,
	code_hash text,
	code_expires_at timestamptz,
	code_failure_count integer not null default 0,
	-- Failures since the last sign-in, across codes.
	consecutive_failure_count integer not null default 0,
	locked_until timestamptz,
	updated_at timestamptz not null
);

alter table private.sign_in_attempts enable row level security;
create policy system_all on private.sign_in_attempts to crewlark_system using (true);
grant select, insert, update, delete on private.sign_in_attempts to crewlark_system;
