create extension if not exists cube;

-- A position in space on a globe of radius 1. Straight distances between such points sort
-- exactly as great circles do, which raw degrees do not.
create function globe_point(lat float8, lng float8) returns cube
  language sql immutable strict parallel safe
  return cube(array[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)]);

-- Running tallies, so that a new ride or rating never has to read the old ones.
create table trust_scores (
  driver_id uuid primary key references users,
  score integer not null,
  factors jsonb not null,
  rides_accepted integer not null default 0,
  rides_completed integer not null default 0,
  cancellations integer not null default 0,
  rating_count integer not null default 0,
  rating_sum integer not null default 0,
  tag_totals jsonb not null default '{}',
  lapsed_type_count integer not null default 0,
  -- When time alone next changes this driver's cover or compliance.
  recheck_at timestamptz,
  computed_at timestamptz not null
);
create index on trust_scores (recheck_at) where recheck_at is not null;

create table ride_offers (
  id uuid primary key default gen_random_uuid(),
  driver_id uuid not null unique references users,
  vehicle_id uuid references vehicles,
  online boolean not null default false,
  base_fare numeric(6, 2),
  fare_per_km numeric(7, 4),
  currency text not null,
  covered_until timestamptz,
  lat float8,
  lng float8,
  spot cube generated always as (globe_point(lat, lng)) stored,
  position_at timestamptz,
  updated_at timestamptz not null
);
create index online_offers_by_spot on ride_offers using gist (spot) where online;

create table rides (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  passenger_id uuid not null references users,
  driver_id uuid not null references users check (driver_id <> passenger_id),
  vehicle_id uuid not null references vehicles,
  -- {lat, lng, addressText}; null once the passenger is erased.
  pickup jsonb,
  dropoff jsonb,
  distance_km float8 not null,
  status text not null check (status in
    ('requested', 'accepted', 'arrived', 'in_progress', 'completed', 'cancelled', 'declined')),
  fare_estimate numeric(12, 2) not null,
  currency text not null,
  note text,
  end_note text,
  pin text,
  wrong_pins integer not null default 0,
  rating integer check (rating between 1 and 5),
  rating_tags text[] not null default '{}',
  rating_comment text,
  deadline_at timestamptz,
  completed_at timestamptz,
  created_at timestamptz not null,
  updated_at timestamptz not null
);
create index on rides (passenger_id, seq);
create index on rides (driver_id, seq);
create index on rides (driver_id, completed_at) where completed_at is not null;
create index on rides (passenger_id, driver_id) where completed_at is not null;
-- Only live rides have a deadline.
create index on rides (deadline_at) where deadline_at is not null;
create index on rides (driver_id) where deadline_at is not null;
create index on rides (passenger_id) where deadline_at is not null;

-- The primary key is the rule: one live ride per person, in either role.
create table live_rides (
  user_id uuid primary key references users,
  ride_id uuid not null references rides
);
create index on live_rides (ride_id);

create function track_live_rides() returns trigger language plpgsql as $$
begin
  delete from live_rides where ride_id = new.id;
  if new.status in ('requested', 'accepted', 'arrived', 'in_progress') then
    insert into live_rides values (new.passenger_id, new.id);
  end if;
  if new.status in ('accepted', 'arrived', 'in_progress') then
    insert into live_rides values (new.driver_id, new.id);
  end if;
  return null;
end $$;

create trigger one_live_ride after insert or update of status on rides
  for each row execute function track_live_rides();

create table ride_events (
  seq bigint generated always as identity primary key,
  ride_id uuid not null references rides,
  step text not null,
  status text not null,
  actor text not null check (actor in ('passenger', 'driver', 'server')),
  reason text,
  created_at timestamptz not null
);
create index on ride_events (ride_id, seq);

create trigger append_only before update or delete or truncate on ride_events
  for each statement execute function refuse_change();

create table ride_messages (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  ride_id uuid not null references rides,
  sender_id uuid not null references users,
  text text not null,
  created_at timestamptz not null
);
create index on ride_messages (ride_id, seq);

-- One row per pair, so a driver is never both trusted and blocked.
create table driver_marks (
  passenger_id uuid not null references users,
  driver_id uuid not null references users,
  seq bigint generated always as identity,
  mark text not null check (mark in ('trusted', 'blocked')),
  created_at timestamptz not null,
  primary key (passenger_id, driver_id)
);
create index on driver_marks (driver_id, mark);

create table saved_places (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  user_id uuid not null references users,
  label text not null,
  lat float8 not null,
  lng float8 not null,
  address_text text not null
);
create index on saved_places (user_id, seq);
