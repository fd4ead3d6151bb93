-- A plate's letters and digits, from text that is already in capitals. Greek and Bulgarian plates
-- use only letters that look Latin, and are typed either way. The ranges are written out because
-- character classes depend on the database's locale.
create function plate_key(plate text) returns text language sql immutable strict parallel safe
  return nullif(regexp_replace(
    translate(normalize(plate, nfkc), 'ΑΒΕΖΗΙΚΜΝΟΡΤΥΧАВЕКМНОРСТУХ', 'ABEZHIKMNOPTYXABEKMHOPCTYX'),
    '[^0-9A-Z\u00c0-\u00d6\u00d8-\u024f\u0386-\u1fff\u3041-\ud7a3]', '', 'g'), '');

alter table vehicles add plate_key text generated always as (plate_key(plate)) stored;
create index on vehicles (plate_key);

-- The unique keys are the rule: one driver at a time for a vehicle, and for a plate in a country.
-- A row outlasts going offline, since a ride can too. The next driver clears one that is idle.
create table plate_holds (
  driver_id uuid primary key references ride_offers (driver_id) on delete cascade,
  vehicle_id uuid not null unique references vehicles,
  plate_key text,
  country_code text,
  unique (plate_key, country_code)
);

-- An offer could move to another vehicle during a ride.
update ride_offers set vehicle_id = rides.vehicle_id
from rides
where rides.driver_id = ride_offers.driver_id and ride_offers.vehicle_id <> rides.vehicle_id
  and rides.status in ('accepted', 'arrived', 'in_progress');

-- Of drivers who share a plate, it goes to one on a ride, then to one whose vehicle an approved
-- paper names, then to the last who was heard from.
insert into plate_holds
select offer.driver_id, vehicles.id, vehicles.plate_key, users.country_code
from ride_offers offer
join users on users.id = offer.driver_id
left join rides
  on rides.driver_id = offer.driver_id and rides.status in ('accepted', 'arrived', 'in_progress')
join vehicles on vehicles.id = coalesce(rides.vehicle_id, offer.vehicle_id)
where offer.online or rides.id is not null
order by rides.id is null,
  not exists (select from documents where vehicle_id = vehicles.id and status = 'valid'),
  offer.position_at desc
on conflict do nothing;

with displaced as (
  update ride_offers set online = false, lat = null, lng = null, position_at = null
  where online and not exists (select from plate_holds where driver_id = ride_offers.driver_id)
  returning driver_id)
insert into notifications (user_id, kind, title, body, data, created_at)
select driver_id, 'offer', 'You are offline',
  'Another driver has gone online in a vehicle with your plate.', '{}', now()
from displaced;

create function hold_plate() returns trigger language plpgsql as $$
begin
  insert into plate_holds
  select users.id, vehicles.id, vehicles.plate_key, users.country_code
  from users, vehicles where users.id = new.driver_id and vehicles.id = new.vehicle_id
  on conflict (driver_id) do update set vehicle_id = excluded.vehicle_id,
    plate_key = excluded.plate_key, country_code = excluded.country_code
  where not exists (
    select from rides
    where driver_id = new.driver_id and status in ('accepted', 'arrived', 'in_progress'));
  return null;
end $$;

create trigger hold_plate after insert or update of online, vehicle_id on ride_offers
  for each row when (new.online) execute function hold_plate();
