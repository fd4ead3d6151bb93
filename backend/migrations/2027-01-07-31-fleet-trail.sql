-- A fleet operator's reasons may name the driver, so they are kept where erasure can reach them.
create table operator_reasons (
  entry_id uuid primary key,
  reason text not null
);

create index audit_entries_by_fleet on audit_entries ((after ->> 'fleetId'), seq)
  where after ->> 'fleetId' is not null;

alter table fleet_members
  drop constraint fleet_members_status_check,
  add check (status in ('invited', 'revoked', 'active', 'suspended', 'left', 'removed'));
create index on fleet_members (driver_id, seq);

-- A suspension outlasts leaving, so those who left while suspended get its reason back.
update fleet_members m set suspension_reason = (
  select case action when 'suspend' then reason end from audit_entries
  where target_id = m.driver_id and after ->> 'fleetId' = m.fleet_id::text and action <> 'fleet_leave'
  order by seq desc limit 1)
where status = 'left' and not exists (
  select from fleet_members where driver_id = m.driver_id and fleet_id = m.fleet_id and seq > m.seq);

-- Erasure asks whether another driver has used a vehicle.
create index rides_by_vehicle on rides (vehicle_id);

update notifications
set title = 'Details removed', body = 'The other person has closed their account.'
where about_user_id in (select user_id from deletion_requests);
