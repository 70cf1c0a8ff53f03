-- Column grants apply to every caller alike, so an update policy on one's own row would also expose role and active.
-- The first two functions therefore write the caller's row. Each returns whether it changed anything.

-- Updates the columns that are keys of changes: name, phone or both.
create function app.update_profile(changes jsonb) returns boolean
language plpgsql security definer set search_path = public, pg_temp as $$
declare
	current_row users;
	next_row users;
begin
	perform private.assert_caller_role('admin', 'contractor');
	select * into current_row from users where id = app.get_caller_id() and active for no key update;
	next_row := jsonb_populate_record(current_row, changes);
	update users set name = next_row.name, phone = next_row.phone
	where id = current_row.id and (name, phone) is distinct from (next_row.name, next_row.phone);
	return found;
end $$;

-- A null requested_at cancels the request. A repeated request keeps its first time.
create function app.set_deletion_request(requested_at timestamptz) returns boolean
language plpgsql security definer set search_path = public, pg_temp as $$
begin
	perform private.assert_caller_role('admin', 'contractor');
	update users set deletion_requested_at = requested_at
	where id = app.get_caller_id() and active and (deletion_requested_at is null) <> (requested_at is null);
	return found;
end $$;

-- Device tokens are deleted by cascade.
create function app.end_user_sessions(target_user_id uuid) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
begin
	perform private.assert_caller_role('admin');
	delete from private.sessions where user_id = target_user_id;
end $$;

create function app.erase_user(target_user_id uuid, anonymous_name text, erased_at timestamptz) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
begin
	perform private.assert_caller_role('admin');
	update users set name = anonymous_name, email = null, phone = null, last_sign_in_at = null, deleted_at = erased_at
	where id = target_user_id and deletion_requested_at is not null and not active;
	if not found then
		raise insufficient_privilege using message = 'target_user_id must be a deactivated user who requested deletion';
	end if;
	update assignments set decline_reason = null where user_id = target_user_id and decline_reason is not null;
	delete from private.sign_in_attempts where user_id = target_user_id;
end $$;

grant execute on function app.update_profile, app.set_deletion_request, app.end_user_sessions, app.erase_user
	to crewlark_app;
