-- A mail is composed when it is sent, so no row holds an address or a code.
create table private.mail_outbox (
	id bigint primary key generated always as identity,
	kind text not null check (kind in ('sign_in_code', 'invitation')),
	-- The address hash for a sign-in code, and the user id for an invitation.
	recipient_key text not null,
	sender_id uuid references users,
	attempt_count integer not null default 0,
	created_at timestamptz not null,
	due_at timestamptz not null,
	leased_until timestamptz
);
create index mail_outbox_due_idx on private.mail_outbox (kind, due_at);
create index mail_outbox_recipient_idx on private.mail_outbox (recipient_key, id);

alter table private.mail_outbox enable row level security;
create policy system_all on private.mail_outbox to crewlark_system using (true);
grant select, insert, update, delete on private.mail_outbox to crewlark_system;

-- Replaces an invitation to user_id that is still waiting.
create function app.enqueue_invitation(user_id uuid, now timestamptz) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
begin
	perform private.assert_caller_role('admin');
	delete from private.mail_outbox where recipient_key = user_id::text and leased_until is null;
	insert into private.mail_outbox (kind, recipient_key, sender_id, created_at, due_at)
	values ('invitation', user_id::text, app.get_caller_id(), now, now);
end $$;
grant execute on function app.enqueue_invitation to crewlark_app;
