-- How many of the newest messages from the other side of the thread the user has not read.
create table thread_unread_counts (
	user_id uuid not null references users,
	thread_id uuid not null references threads,
	unread_count integer not null check (unread_count >= 0),
	primary key (user_id, thread_id)
);

alter table thread_unread_counts enable row level security;
-- After a role change, the counts of threads that the user can no longer read are hidden.
create policy owner_select on thread_unread_counts for select to crewlark_app using (
	user_id = (select app.get_caller_id())
	and ((select app.get_caller_role() = 'admin')
		or thread_id = (select id from threads where contractor_id = (select app.get_caller_id()))));
grant select on thread_unread_counts to crewlark_app;

create function private.increment_unread_counts() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
	thread_contractor_id uuid := (select contractor_id from threads where id = new.thread_id);
begin
	insert into thread_unread_counts as counts (user_id, thread_id, unread_count)
	select id, new.thread_id, 1 from users where new.sender_id = thread_contractor_id and role = 'admin' and active
	union all
	select thread_contractor_id, new.thread_id, 1 where new.sender_id <> thread_contractor_id
	on conflict (user_id, thread_id) do update set unread_count = counts.unread_count + 1;
	return null;
end $$;
create trigger increment_unread_counts after insert on messages
	for each row execute function private.increment_unread_counts();

-- A new or reactivated admin starts with the messages that no admin has read, not with the whole history.
create function private.initialize_unread_counts() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
	if tg_op = 'UPDATE' and old.role = 'admin' and old.active then
		return null;
	end if;
	insert into thread_unread_counts as counts (user_id, thread_id, unread_count)
	select new.id, threads.id, count(*)
	from messages join threads on threads.id = messages.thread_id and threads.contractor_id = messages.sender_id
	where messages.read_at is null and messages.sender_id <> new.id
	group by threads.id
	on conflict (user_id, thread_id) do update set unread_count = excluded.unread_count;
	return null;
end $$;
create trigger initialize_unread_counts after insert or update of role, active on users
	for each row when (new.role = 'admin' and new.active) execute function private.initialize_unread_counts();

-- Marks the other side's messages up to last_read_seq as read by the caller. Returns false when nothing changed.
create function app.mark_thread_read(target_thread_id uuid, last_read_seq integer, read_time timestamptz) returns boolean
language plpgsql security definer set search_path = public, pg_temp as $$
declare
	thread_contractor_id uuid;
	is_contractor_side boolean;
	is_first_read boolean;
	remaining_count integer;
begin
	-- The lock keeps a concurrent message out of the interval between counting and storing the count.
	select contractor_id, contractor_id = app.get_caller_id() into thread_contractor_id, is_contractor_side
	from threads where id = target_thread_id and private.is_thread_participant(contractor_id) for no key update;
	if not found then
		raise insufficient_privilege using message = 'target_thread_id must be a thread that the caller may read';
	end if;

	update messages set read_at = greatest(read_time, sent_at)
	where thread_id = target_thread_id and seq <= last_read_seq and read_at is null
		and (sender_id = thread_contractor_id) <> is_contractor_side;
	is_first_read := found;

	select count(*) into remaining_count from messages
	where thread_id = target_thread_id and seq > last_read_seq and (sender_id = thread_contractor_id) <> is_contractor_side;
	update thread_unread_counts set unread_count = remaining_count
	where user_id = app.get_caller_id() and thread_id = target_thread_id and unread_count > remaining_count;
	return is_first_read or found;
end $$;
grant execute on function app.mark_thread_read to crewlark_app;
