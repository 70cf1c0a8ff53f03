create table aircraft (
	id uuid primary key default gen_random_uuid(),
	registration text not null,
	match_key text not null unique generated always as (replace(registration, '-', '')) stored,
	type text not null,
	active boolean not null default true
);

create table trips (
	id uuid primary key default gen_random_uuid(),
	code text not null unique check (code ~ '^[A-Z0-9-]{2,20}$'),
	aircraft_id uuid not null references aircraft,
	status text not null check (status in ('draft', 'published', 'confirmed', 'in_progress', 'completed', 'cancelled')),
	start_at timestamptz not null,
	end_at timestamptz not null,
	-- The earliest and latest airport-local dates of the legs.
	start_date date not null,
	end_date date not null,
	notes text,
	created_by uuid not null references users,
	updated_by uuid not null references users,
	updated_at timestamptz not null,
	version integer not null default 1,
	check (start_at < end_at)
);

create table trip_legs (
	id uuid primary key default gen_random_uuid(),
	trip_id uuid not null references trips,
	seq integer not null,
	origin text not null,
	destination text not null,
	origin_name text,
	destination_name text,
	depart_at timestamptz not null,
	arrive_at timestamptz not null,
	origin_tz text not null,
	destination_tz text not null,
	unique (trip_id, seq),
	check (depart_at < arrive_at)
);

create table crew_requirements (
	trip_id uuid not null references trips,
	crew_type text not null check (crew_type in ('pilot', 'flight_attendant', 'mechanic', 'manager')),
	count integer not null check (count between 1 and 10),
	primary key (trip_id, crew_type)
);

create table assignments (
	id uuid primary key default gen_random_uuid(),
	trip_id uuid not null references trips,
	user_id uuid not null references users,
	crew_type text not null check (crew_type in ('pilot', 'flight_attendant', 'mechanic', 'manager')),
	state text not null default 'offered' check (state in ('offered', 'accepted', 'declined', 'withdrawn')),
	decline_reason text,
	responded_at timestamptz,
	created_at timestamptz not null
);
create unique index assignments_open_idx on assignments (trip_id, user_id) where state in ('offered', 'accepted');

alter table aircraft enable row level security;
alter table trips enable row level security;
alter table trip_legs enable row level security;
alter table crew_requirements enable row level security;
alter table assignments enable row level security;

create policy staff_select on aircraft for select to crewlark_app
	using ((select app.get_caller_role() in ('admin', 'developer')));
create policy admin_update on aircraft for update to crewlark_app
	using ((select app.get_caller_role() = 'admin'));
create policy staff_select on trips for select to crewlark_app
	using ((select app.get_caller_role() in ('admin', 'developer')));

grant select, update (type, active) on aircraft to crewlark_app;
grant select on trips to crewlark_app;
