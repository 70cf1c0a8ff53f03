-- Notifies the holders of assignment_ids and, when notify_admins is set, every admin.
-- Inserts nothing for a draft, for the caller or for a deactivated user.
create function private.insert_trip_notices(
	notice_kind text, target_trip_id uuid, assignment_ids uuid[], notify_admins boolean, notice_time timestamptz,
	trip_change json default null, reminder boolean default false, answered_assignment_id uuid default null
) returns void
language plpgsql set search_path = public, pg_temp as $$
declare
	trip_facts jsonb;
begin
	select jsonb_build_object(
		'id', trips.id, 'code', trips.code, 'startDate', trips.start_date, 'endDate', trips.end_date,
		'startAt', app.format_instant(trips.start_at), 'startTz', trips.start_tz,
		'route', trips.route, 'registration', aircraft.registration)
	into trip_facts
	from trips
	join aircraft on aircraft.id = trips.aircraft_id
	where trips.id = target_trip_id and trips.status <> 'draft';
	if not found then
		return;
	end if;

	insert into notices (user_id, user_role, kind, is_reminder, actor_id, trip_id, assignment_id, trip, change, created_at)
	select recipient.id, recipient.role, notice_kind, reminder, app.get_caller_id(), target_trip_id,
		recipient.assignment_id, trip_facts, trip_change, notice_time
	from (
		select users.id, users.role, assignments.id as assignment_id
		from assignments join users on users.id = assignments.user_id
		where assignments.id = any (assignment_ids) and assignments.trip_id = target_trip_id and users.active
		union all
		select id, role, answered_assignment_id from users where notify_admins and role = 'admin' and active) as recipient
	where recipient.id <> app.get_caller_id();

	-- An offer that is still to be pushed or mailed must not announce the old route or dates.
	if notice_kind = 'change' then
		update notices set trip = trip_facts where assignment_id = any (assignment_ids) and kind = 'offer' and opened_at is null;
	end if;

	-- A new offer replaces the card of an earlier withdrawal from the same trip.
	if notice_kind = 'offer' then
		update notices set dismissed_at = notice_time
		where user_id = any (array(select user_id from assignments where id = any (assignment_ids)))
			and trip_id = target_trip_id and kind in ('removal', 'offer_withdrawal') and dismissed_at is null;
	end if;
end $$;

create function app.create_assignment_notices(notice_kind text, target_trip_id uuid, assignment_ids uuid[], notice_time timestamptz)
returns void
language plpgsql security definer set search_path = public, pg_temp as $$
begin
	perform private.assert_caller_role('admin');
	if notice_kind not in ('offer', 'cancellation', 'removal', 'offer_withdrawal') then
		raise invalid_parameter_value using message = format('notice_kind %L is not an assignment notice', notice_kind);
	end if;
	perform private.insert_trip_notices(notice_kind, target_trip_id, assignment_ids, notice_kind = 'cancellation', notice_time);
end $$;

create function app.create_change_notices(target_trip_id uuid, trip_change json, notice_time timestamptz) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
begin
	perform private.assert_caller_role('admin');
	perform private.insert_trip_notices(
		'change', target_trip_id,
		array(select id from assignments where trip_id = target_trip_id and state in ('offered', 'accepted')),
		true, notice_time, trip_change);
end $$;

-- Repeats the offer when trip_change is null, and that change otherwise.
create function app.create_reminder_notice(target_assignment_id uuid, trip_change json, notice_time timestamptz) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
begin
	perform private.assert_caller_role('admin');
	perform private.insert_trip_notices(
		case when trip_change is null then 'offer' else 'change' end, trip_id, array[id], false, notice_time, trip_change,
		reminder => true)
	from assignments where id = target_assignment_id;
end $$;

create function app.create_response_notices(target_assignment_id uuid, notice_time timestamptz) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
begin
	perform private.insert_trip_notices(
		case state when 'accepted' then 'acceptance' else 'decline' end, trip_id, '{}', true, notice_time,
		answered_assignment_id => id)
	from assignments where id = target_assignment_id and user_id = app.get_caller_id() and state in ('accepted', 'declined');
	if not found then
		raise insufficient_privilege using message = 'target_assignment_id must be an assignment that the caller has answered';
	end if;
end $$;

-- A contractor's message notifies every admin. An admin's message notifies the contractor.
create function app.create_message_notices(target_message_id uuid) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
declare
	sent record;
begin
	select messages.thread_id, messages.sender_id, messages.sent_at, threads.contractor_id into sent
	from messages join threads on threads.id = messages.thread_id
	where messages.id = target_message_id and messages.sender_id = app.get_caller_id();
	if not found then
		raise insufficient_privilege using message = 'target_message_id must be a message that the caller has sent';
	end if;

	insert into notices (user_id, user_role, kind, actor_id, thread_id, message_id, created_at)
	select recipient.id, recipient.role, 'message', sent.sender_id, sent.thread_id, target_message_id, sent.sent_at
	from (
		select id, role from users where sent.sender_id = sent.contractor_id and role = 'admin' and active
		union all
		select id, role from users where id = sent.contractor_id and role = 'contractor' and active) as recipient
	where recipient.id <> sent.sender_id;
end $$;

create function app.create_test_notice(notice_time timestamptz) returns uuid
language plpgsql security definer set search_path = public, pg_temp as $$
declare
	notice_id uuid;
begin
	perform private.assert_caller_role('admin', 'contractor', 'developer');
	insert into notices (user_id, user_role, kind, actor_id, created_at)
	values (app.get_caller_id(), app.get_caller_role(), 'test', app.get_caller_id(), notice_time)
	returning id into notice_id;
	return notice_id;
end $$;

create function app.erase_notification_data(target_user_id uuid) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
begin
	perform private.assert_caller_role('admin');
	delete from notices where user_id = target_user_id;
	delete from notification_prefs where user_id = target_user_id;
	delete from device_tokens where user_id = target_user_id;
end $$;

grant execute on function app.create_assignment_notices, app.create_change_notices, app.create_reminder_notice,
	app.create_response_notices, app.create_message_notices, app.create_test_notice, app.erase_notification_data
	to crewlark_app;
