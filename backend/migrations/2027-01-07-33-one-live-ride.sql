-- A ride is live by its status alone. A driver's ride counts from acceptance, since they may have
-- several requests waiting.
drop function track_live_rides cascade;
drop table live_rides;

-- With `is not null`, a query for one person's rides can use only the index of their role.
drop index live_rides_by_passenger;
create unique index one_live_ride_as_passenger on rides (passenger_id)
  where passenger_id is not null and status in ('requested', 'accepted', 'arrived', 'in_progress');
create unique index one_live_ride_as_driver on rides (driver_id)
  where driver_id is not null and status in ('accepted', 'arrived', 'in_progress');

-- No index spans both roles. The lock makes a rival transaction wait, and then see this ride.
create function refuse_ride_in_both_roles() returns trigger language plpgsql as $$
begin
  perform from users where id in (new.passenger_id, new.driver_id) order by id for no key update;
  if exists (
    select from rides
    where driver_id = new.passenger_id and status in ('accepted', 'arrived', 'in_progress')
  ) or new.status <> 'requested' and exists (
    select from rides
    where passenger_id = new.driver_id and status in ('requested', 'accepted', 'arrived', 'in_progress')
  ) then
    raise unique_violation using message = 'one_live_ride: this person has one in the other role';
  end if;
  return null;
end $$;

create trigger one_live_ride after insert or update of status on rides for each row
  when (new.status in ('requested', 'accepted')) execute function refuse_ride_in_both_roles();
