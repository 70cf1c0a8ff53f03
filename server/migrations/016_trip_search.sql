-- A substring of a code is a prefix of one of its suffixes, so a prefix query on this index finds substrings of any length.
create function app.to_suffix_vector(match_key text) returns tsvector
language sql immutable parallel safe cost 1000
return array_to_tsvector(array(select substr(match_key, start) from generate_series(1, length(match_key)) as start));
grant execute on function app.to_suffix_vector to crewlark_app, crewlark_system;

create index trips_code_search_idx on trips using gin (app.to_suffix_vector(match_key))
	with (gin_pending_list_limit = 64);

-- Returns the trips whose code or registration contains search_key. It is a definer function because the
-- text search operator is not leakproof, so PostgreSQL would not use the index under a row policy.
create function app.search_trips(search_key text)
returns table (id uuid, status text, start_at timestamptz, end_at timestamptz, start_date date, end_date date)
-- Starting a parallel worker takes longer than the search.
language plpgsql stable security definer set search_path = public, pg_temp set max_parallel_workers_per_gather = 0 as $$
begin
	perform private.assert_caller_role('admin', 'developer');
	if search_key !~ '^[A-Z0-9]+$' then
		return;
	end if;
	return query
	select trip.id, trip.status, trip.start_at, trip.end_at, trip.start_date, trip.end_date
	from trips as trip
	where app.to_suffix_vector(trip.match_key) @@ (search_key || ':*')::tsquery
		or trip.aircraft_id = any (array(select aircraft.id from aircraft where strpos(aircraft.match_key, search_key) > 0));
end $$;
grant execute on function app.search_trips to crewlark_app;
