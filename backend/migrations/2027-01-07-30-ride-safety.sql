create table passenger_blocks (
  driver_id uuid not null references users,
  passenger_id uuid not null references users,
  seq bigint generated always as identity,
  created_at timestamptz not null,
  primary key (passenger_id, driver_id)
);
create index on passenger_blocks (driver_id, seq);

alter table driver_marks add was_trusted boolean not null default false;

create table ride_reports (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  ride_id uuid not null references rides,
  reporter_id uuid not null references users,
  kind text not null check (kind in ('safety', 'lost_item', 'fare', 'other')),
  -- Null once either participant is erased.
  text text,
  reason text,
  -- Safety first, then oldest, as one number that can be a page's cursor.
  queue_position bigint generated always as
    (seq + case kind when 'safety' then 0 else 1000000000000 end) stored,
  created_at timestamptz not null,
  closed_at timestamptz,
  unique (ride_id, reporter_id, kind)
);
create index on ride_reports (queue_position) where closed_at is null;
create index on ride_reports (reporter_id, seq);

-- Only its sender and the staff on a report can read a withheld message.
alter table ride_messages add withheld boolean not null default false;
create index on ride_messages (sender_id, seq);

-- Null until the driver has chosen.
alter table users add shows_portrait boolean;

create table portraits (
  user_id uuid primary key references users,
  sealed_image bytea not null
);

-- `country_code` is the pickup's, where it is known.
alter table rides add country_code text, add trusted_at_booking boolean not null default false;
update rides set trusted_at_booking = true
from driver_marks m
where (m.passenger_id, m.driver_id, m.mark) = (rides.passenger_id, rides.driver_id, 'trusted');

-- Earlier "Felt unsafe" cancellations leave the passenger's notices and the driver's score.
update notifications set body = 'You can book another driver.'
where kind = 'ride_update' and body = 'Felt unsafe. You can book another driver.';
update push_queue set body = 'You can book another driver.'
where body = 'Felt unsafe. You can book another driver.';

update trust_scores t set
  cancellations = t.cancellations - freed.count,
  (factors, score) = (
    select factors, least(100, greatest(0, round(70 + (
      select sum((factor ->> 'contribution')::numeric) from jsonb_array_elements(factors) factor))))
    from (
      select (t.cancellations - freed.count)::numeric as own, greatest(20, t.rides_accepted) as rides
    ) tally, lateral (
      select jsonb_set(t.factors, '{3}', (t.factors -> 3) || jsonb_build_object(
        'value', round(own / rides, 4),
        'contribution', greatest(-30, round(-60 * own / rides, 1)))) as factors
    ) rescored)
from (
  select driver_id, count(*) from ride_events join rides on rides.id = ride_id
  where reason = 'felt_unsafe' group by driver_id
) freed
where t.driver_id = freed.driver_id;

-- Fares that were set before a change of currency would be relabelled on going online.
update ride_offers set base_fare = null, fare_per_km = null,
  online = false, lat = null, lng = null, position_at = null
from users where users.id = driver_id
  and currency <> case country_code when 'GB' then 'GBP' when 'US' then 'USD' else 'EUR' end;
