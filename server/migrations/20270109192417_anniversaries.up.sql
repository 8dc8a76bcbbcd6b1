-- Returns such as 1031 for 31 October.
CREATE FUNCTION get_utc_month_day(moment timestamptz) RETURNS integer
LANGUAGE sql IMMUTABLE AS $$
    SELECT (date_part('month', moment AT TIME ZONE 'UTC') * 100 + date_part('day', moment AT TIME ZONE 'UTC'))::integer
$$;

CREATE INDEX ON topics (get_utc_month_day(created_at));
