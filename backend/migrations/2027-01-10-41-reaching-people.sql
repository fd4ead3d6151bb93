-- What the reporter of a safety report was told about who has been alerted.
alter table ride_reports add receipt text;

create index on users (staff_role) where staff_role <> 'none';

-- For each required type, whose paper covered the member when they were last judged.
alter table fleet_members add cover_sources jsonb;

-- The jobs take a fresh look at members: to fill that in, and to warn their operators.
update standings set recheck_at = 'epoch'
where driver_id in (select driver_id from fleet_members where status = 'active');
