-- A notice stores trip facts and ids. Names, decline reasons and message text are joined when it is read.
create table notices (
	id uuid primary key default gen_random_uuid(),
	seq bigint generated always as identity,
	user_id uuid not null references users,
	-- The recipient's role at creation. A later role does not inherit the notice.
	user_role text not null,
	kind text not null check (kind in
		('offer', 'change', 'cancellation', 'removal', 'offer_withdrawal', 'acceptance', 'decline', 'message', 'test')),
	is_reminder boolean not null default false,
	actor_id uuid not null,
	trip_id uuid,
	-- The recipient's assignment, or the actor's for an acceptance or a decline.
	assignment_id uuid,
	thread_id uuid,
	message_id uuid,
	-- A NoticeTrip.
	trip jsonb,
	-- A NoticeChange. Every job reads it whole, which needs no conversion from json, unlike from jsonb.
	change json,
	created_at timestamptz not null,
	opened_at timestamptz,
	dismissed_at timestamptz,
	check ((user_id = actor_id) = (kind = 'test')),
	check ((trip is null) = (kind in ('message', 'test'))),
	check ((change is not null) = (kind = 'change'))
);
create index notices_inbox_idx on notices (user_id, seq);
create index notices_trip_idx on notices (trip_id, user_id, seq) where trip_id is not null;
create index notices_unopened_idx on notices (user_id, thread_id) include (user_role) where opened_at is null;
create index notices_assignment_idx on notices (assignment_id, seq) where assignment_id is not null;
create index notices_card_idx on notices (user_id, seq)
	where kind in ('cancellation', 'removal', 'offer_withdrawal') and dismissed_at is null;

alter table notices enable row level security;
create policy recipient_all on notices to crewlark_app
	using (user_id = (select app.get_caller_id()) and user_role = (select app.get_caller_role()));
grant select, update (opened_at, dismissed_at) on notices to crewlark_app;

-- One row per notice and channel. A pending or held row is a job; any other row records its result.
create table private.deliveries (
	notice_id uuid not null references notices on delete cascade,
	channel text not null check (channel in ('banner', 'push', 'mail')),
	notice_seq bigint not null,
	user_id uuid not null,
	-- The trip or thread. The jobs of one user, subject and channel are claimed together.
	subject_id uuid not null,
	urgent boolean not null,
	state text not null default 'pending' check (state in ('pending', 'held', 'sent', 'skipped', 'failed')),
	-- A HoldReason or a SkipReason.
	reason text,
	due_at timestamptz check ((due_at is not null) = (state in ('pending', 'held'))),
	-- For mail: the start of the period in which the recipient can open the notice first.
	released_at timestamptz,
	-- Set while a process is sending.
	leased_until timestamptz,
	failure_count integer not null default 0,
	sent_at timestamptz,
	primary key (notice_id, channel)
);
-- Both indexes cover the same rows. Their predicates differ so that the planner cannot use one for the other's lookup.
create index deliveries_due_idx on private.deliveries (channel, urgent, due_at) where due_at is not null;
create index deliveries_subject_idx on private.deliveries (user_id, subject_id, channel) where state in ('pending', 'held');

-- Each new notice of a subject makes a job decide its held notices again, usually with the same result.
create trigger skip_unchanged before update on private.deliveries
	for each row execute function suppress_redundant_updates_trigger();

alter table private.deliveries enable row level security;
create policy system_all on private.deliveries to crewlark_system using (true);
grant select, update (state, reason, due_at, released_at, leased_until, failure_count, sent_at)
	on private.deliveries to crewlark_system;

-- Queues every channel of each new notice and wakes that channel's job. Messages are never mailed.
create function private.queue_deliveries() returns trigger
language plpgsql set search_path = public, pg_temp as $$
declare
	queued_channels text[];
begin
	with queued as (
		insert into private.deliveries (notice_id, channel, notice_seq, user_id, subject_id, urgent, due_at)
		select id, channel, seq, user_id, coalesce(trip_id, thread_id, id), kind in ('cancellation', 'removal'), created_at
		from new_notices cross join unnest(array['banner', 'push', 'mail']) as channel
		where (kind, channel) <> ('message', 'mail')
		returning channel)
	select array_agg(distinct channel) into queued_channels from queued;
	perform pg_notify('crewlark_delivery_' || channel, '') from unnest(queued_channels) as channel;
	return null;
end $$;

create trigger queue_deliveries after insert on notices referencing new table as new_notices
	for each statement execute function private.queue_deliveries();

-- Serializes the transactions that decide on, or reschedule, the jobs of target_channel. The jobs of one subject
-- are therefore never split between processes, and no hold is stored from preferences that have since changed.
create function private.lock_delivery_channel(target_channel text) returns void
language sql
return pg_advisory_xact_lock(hashtext('crewlark_delivery_' || target_channel));

-- Makes the user's held jobs due, so that they are decided again once the calling transaction commits.
create function private.reschedule_deliveries(target_user_id uuid, target_channel text, rescheduled_at timestamptz) returns void
language plpgsql set search_path = public, pg_temp as $$
begin
	perform private.lock_delivery_channel(target_channel);
	update private.deliveries set due_at = least(due_at, rescheduled_at)
	where user_id = target_user_id and channel = target_channel and state = 'held';
	if found then
		perform pg_notify('crewlark_delivery_' || target_channel, '');
	end if;
end $$;
grant execute on function private.lock_delivery_channel, private.reschedule_deliveries to crewlark_system;

create function app.reschedule_own_deliveries(rescheduled_at timestamptz) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
begin
	perform private.reschedule_deliveries(app.get_caller_id(), channel, rescheduled_at)
	from unnest(array['mail', 'banner', 'push']) as channel;
end $$;
grant execute on function app.reschedule_own_deliveries to crewlark_app;
