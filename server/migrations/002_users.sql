-- Lower case, without accents or punctuation: "Zoë O’Neill" becomes "zoe oneill".
create function app.fold_text(input text) returns text
language sql immutable parallel safe
return lower(regexp_replace(normalize(input, nfkd), '[[:punct:][:cntrl:]+\u0300-\u036f\u2010-\u201f]', '', 'g'));
grant execute on function app.fold_text to crewlark_app, crewlark_system;

create table users (
	id uuid primary key default gen_random_uuid(),
	email text unique check (email = lower(email)),
	name text not null,
	phone text,
	role text not null check (role in ('admin', 'contractor', 'developer')),
	crew_type text check (crew_type in ('pilot', 'flight_attendant', 'mechanic', 'manager')),
	active boolean not null default true,
	created_at timestamptz not null,
	last_sign_in_at timestamptz,
	deletion_requested_at timestamptz,
	deleted_at timestamptz,
	-- Truncated so that it fits in a page cursor.
	sort_name text collate "C" not null generated always as (left(app.fold_text(name), 60)) stored,
	-- Omits the e-mail domain, which many users share.
	search_text text not null generated always as (
		app.fold_text(name || ' ' || split_part(coalesce(email, ''), '@', 1) || ' ' || coalesce(phone, ''))
	) stored,
	check ((role = 'contractor') = (crew_type is not null)),
	check ((email is null) = (deleted_at is not null))
);
create index users_sort_name_idx on users (sort_name, id);
create index users_role_idx on users (role, sort_name, id);
create index users_deletion_request_idx on users (id) where deletion_requested_at is not null and deleted_at is null;
create index users_admin_idx on users (id) where role = 'admin' and active;

alter table users enable row level security;
create policy system_all on users to crewlark_system using (true);
create policy caller_select on users for select to crewlark_app
	using ((select app.get_caller_role() in ('admin', 'developer')) or id = (select app.get_caller_id()));
create policy admin_insert on users for insert to crewlark_app
	with check ((select app.get_caller_role() = 'admin'));
create policy admin_update on users for update to crewlark_app
	using ((select app.get_caller_role() = 'admin'))
	with check (deleted_at is null and (active or id <> (select app.get_caller_id())));

grant select, insert, update on users to crewlark_system;
grant select, insert (email, name, phone, role, crew_type, created_at),
	update (email, name, phone, role, crew_type, active) on users to crewlark_app;

-- Sets the caller for the rest of the transaction. The role comes from the users table.
-- Returns false, and sets nothing, when user_id is unknown or deactivated.
create function app.set_caller(user_id uuid) returns boolean
language plpgsql security definer set search_path = public, pg_temp as $$
begin
	perform set_config('app.caller_id', id::text, true), set_config('app.caller_role', role, true)
	from users where id = user_id and active;
	return found;
end $$;
grant execute on function app.set_caller to crewlark_app;
