-- Runs with its owner's rights, because a recipient cannot read the actor's row and jobs cannot read messages.
-- content is a NoticeContent and deliveries is a ChannelDelivery[].
create view private.notice_records as
select notice.id, notice.seq, notice.user_id, notice.user_role, notice.kind, notice.is_reminder, notice.trip_id,
	notice.assignment_id, notice.opened_at,
	json_build_object(
		'id', notice.id,
		'kind', notice.kind,
		'isReminder', notice.is_reminder,
		'actorName', (select name from users where id = notice.actor_id),
		'trip', notice.trip,
		'change', notice.change,
		'crewType', (select crew_type from assignments where id = notice.assignment_id),
		'declineReason', (select decline_reason from assignments where notice.kind = 'decline' and id = notice.assignment_id),
		'threadId', notice.thread_id,
		'messageBody', (select body from messages where notice.kind = 'message' and id = notice.message_id),
		'createdAt', app.format_instant(notice.created_at),
		'openedAt', app.format_instant(notice.opened_at)) as content,
	(select json_agg(json_build_object(
			'channel', channel, 'state', state, 'reason', reason, 'dueAt', app.format_instant(due_at),
			'sentAt', app.format_instant(sent_at), 'failureCount', failure_count) order by channel desc)
		from private.deliveries where notice_id = notice.id) as deliveries
from notices as notice;
grant select on private.notice_records to crewlark_system;

-- Returns null unless the caller is the recipient of target_notice_id.
create function app.get_notice_record(target_notice_id uuid) returns json
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
	return (
		select json_build_object('content', content, 'deliveries', deliveries) from private.notice_records
		where id = target_notice_id and user_id = app.get_caller_id() and user_role = app.get_caller_role());
end $$;

-- Returns the progress of the latest notice that the holder of each of the trip's assignments was sent.
create function app.list_trip_deliveries(target_trip_id uuid) returns json
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
	perform private.assert_caller_role('admin', 'developer');
	return (
		select coalesce(json_agg(json_build_object(
			'assignmentId', assignment.id,
			'kind', latest.kind,
			'isReminder', latest.is_reminder,
			'openedAt', app.format_instant(latest.opened_at),
			'deliveries', latest.deliveries,
			'lastRemindedAt', (
				select app.format_instant(max(created_at)) from notices where assignment_id = assignment.id and is_reminder)
		) order by assignment.seq), '[]')
		from assignments as assignment
		cross join lateral (
			select kind, is_reminder, opened_at, deliveries from private.notice_records
			where assignment_id = assignment.id and user_role = 'contractor'
			order by seq desc limit 1) as latest
		where assignment.trip_id = target_trip_id);
end $$;

grant execute on function app.get_notice_record, app.list_trip_deliveries to crewlark_app;
