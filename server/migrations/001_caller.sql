-- Requests run as crewlark_app, to which every row-level security policy applies.
-- Sign-in and background jobs run as crewlark_system. `migrate` creates both roles.

alter table schema_migrations enable row level security;

-- Functions that requests may call.
create schema app;
-- Secrets and internal functions. crewlark_app has no access.
create schema private;

revoke create on schema public from public;
alter default privileges revoke execute on functions from public;
grant usage on schema public, app to crewlark_app, crewlark_system;
grant usage on schema private to crewlark_system;

-- A transaction-local setting reads back as '' on a reused connection, hence nullif.
create function app.get_caller_id() returns uuid
language sql stable parallel safe
return nullif(current_setting('app.caller_id', true), '')::uuid;

create function app.get_caller_role() returns text
language sql stable parallel safe
return nullif(current_setting('app.caller_role', true), '');

-- Produces the format of JavaScript's Date.prototype.toISOString.
create function app.format_instant(instant timestamptz) returns text
language sql stable parallel safe
return to_char(instant at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

-- Raises insufficient_privilege, which the server maps to 403, unless the caller has one of allowed_roles.
create function private.assert_caller_role(variadic allowed_roles text[]) returns void
language plpgsql stable set search_path = pg_catalog, pg_temp as $$
begin
	if not coalesce(app.get_caller_role() = any (allowed_roles), false) then
		raise insufficient_privilege using message = format('caller role must be one of %s', allowed_roles);
	end if;
end $$;

grant execute on function app.get_caller_id, app.get_caller_role, app.format_instant to crewlark_app, crewlark_system;
