-- A user without a row has DEFAULT_NOTIFICATION_PREFS from the domain workspace.
create table notification_prefs (
	user_id uuid primary key references users,
	new_assignment boolean not null,
	trip_changed boolean not null,
	assignment_response boolean not null,
	new_message boolean not null,
	quiet_hours boolean not null,
	quiet_start text not null check (quiet_start ~ '^([01]\d|2[0-3]):[0-5]\d$'),
	quiet_end text not null check (quiet_end ~ '^([01]\d|2[0-3]):[0-5]\d$'),
	time_zone text not null,
	time_zone_pinned boolean not null,
	paused_until timestamptz,
	wake_for_imminent_trips boolean not null,
	email_missed boolean not null,
	check (quiet_start <> quiet_end)
);

alter table notification_prefs enable row level security;
create policy system_select on notification_prefs for select to crewlark_system using (true);
create policy owner_all on notification_prefs to crewlark_app using (user_id = (select app.get_caller_id()));

grant select on notification_prefs to crewlark_system;
grant select,
	insert (user_id, new_assignment, trip_changed, assignment_response, new_message, quiet_hours, quiet_start,
		quiet_end, time_zone, time_zone_pinned, paused_until, wake_for_imminent_trips, email_missed),
	update (new_assignment, trip_changed, assignment_response, new_message, quiet_hours, quiet_start,
		quiet_end, time_zone, time_zone_pinned, paused_until, wake_for_imminent_trips, email_missed)
	on notification_prefs to crewlark_app;
