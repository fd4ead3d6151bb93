-- Another fleet's papers do not count, so compliance belongs to a membership and not to a driver.
alter table fleet_members add compliance text, add compliance_cause jsonb, add next_expiry jsonb;
update fleet_members member
set compliance = standings.compliance, compliance_cause = standings.compliance_cause,
  next_expiry = standings.next_expiry
from standings
where standings.driver_id = member.driver_id and member.status in ('active', 'suspended');
alter table standings drop compliance, drop compliance_cause, drop next_expiry;

-- Members are judged afresh when the server starts.
update standings set recheck_at = 'epoch'
where driver_id in (select driver_id from fleet_members where status in ('active', 'suspended'));

-- A second row holds the papers that took over between a ride's acceptance and its start.
alter table ride_covers
  add at_start boolean not null default false,
  drop constraint ride_covers_pkey,
  add primary key (ride_id, at_start);
drop index ride_covers_cardinality_idx;
create index on ride_covers (at_start, cardinality(document_ids));
