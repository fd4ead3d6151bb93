-- Statistics from a quiet hour make every index of live rides look empty, and the planner then
-- read the wrong one from end to end. With these conditions, a query for one person's live rides
-- can use only the index of their role.
drop index rides_driver_id_idx, rides_passenger_id_idx;
create index live_rides_by_driver on rides (driver_id)
  where driver_id is not null and status in ('requested', 'accepted', 'arrived', 'in_progress');
create index live_rides_by_passenger on rides (passenger_id)
  where passenger_id is not null and status in ('requested', 'accepted', 'arrived', 'in_progress');
