create table device_tokens (
	id uuid primary key default gen_random_uuid(),
	user_id uuid not null references users,
	session_id uuid not null references private.sessions on delete cascade,
	token text not null unique,
	platform text not null check (platform in ('ios', 'android')),
	updated_at timestamptz not null
);
create index device_tokens_user_idx on device_tokens (user_id);
create index device_tokens_session_idx on device_tokens (session_id);

alter table device_tokens enable row level security;
create policy system_all on device_tokens to crewlark_system using (true);
create policy owner_all on device_tokens to crewlark_app using (user_id = (select app.get_caller_id()));
grant select, delete on device_tokens to crewlark_app, crewlark_system;

-- Pending calls of PushGateway.registerDevice and PushGateway.unregister.
create table private.token_jobs (
	id bigint generated always as identity primary key,
	token_id uuid not null,
	operation text not null check (operation in ('register', 'unregister')),
	due_at timestamptz not null default '-infinity',
	failure_count integer not null default 0
);

alter table private.token_jobs enable row level security;
create policy system_all on private.token_jobs to crewlark_system using (true);
grant select, update (due_at, failure_count), delete on private.token_jobs to crewlark_system;

create function private.queue_token_job() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
	insert into private.token_jobs (token_id, operation)
	values (coalesce(new.id, old.id), case tg_op when 'DELETE' then 'unregister' else 'register' end);
	perform pg_notify('crewlark_token_job', '');
	return null;
end $$;

-- Also fires when a deleted session cascades to its token.
create trigger queue_token_job after insert or update or delete on device_tokens
	for each row execute function private.queue_token_job();

-- Makes the caller's session the only owner of device_token and deletes the token that it replaces.
-- Returns null when caller_session_id is not a session of the caller.
create function app.claim_device_token(caller_session_id uuid, device_token text, device_platform text, claimed_at timestamptz)
returns json
language plpgsql security definer set search_path = public, pg_temp as $$
declare
	claimed device_tokens;
begin
	perform from private.sessions where id = caller_session_id and user_id = app.get_caller_id() for no key update;
	if not found then
		return null;
	end if;

	delete from device_tokens where session_id = caller_session_id and platform = device_platform and token <> device_token;
	insert into device_tokens (user_id, session_id, token, platform, updated_at)
	values (app.get_caller_id(), caller_session_id, device_token, device_platform, claimed_at)
	on conflict (token) do update
		set user_id = excluded.user_id, session_id = excluded.session_id, platform = excluded.platform, updated_at = excluded.updated_at
	returning * into claimed;

	return json_build_object(
		'id', claimed.id, 'userId', claimed.user_id, 'token', claimed.token, 'platform', claimed.platform,
		'updatedAt', app.format_instant(claimed.updated_at));
end $$;
grant execute on function app.claim_device_token to crewlark_app;
