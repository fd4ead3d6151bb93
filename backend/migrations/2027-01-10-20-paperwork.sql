alter table documents
  -- Set on a policy that covers every car in a fleet.
  add fleet_id uuid references fleets,
  -- The fields that its owner kept as the reader suggested them.
  add read_from_photo text[] not null default '{}',
  -- Its rejection or revocation, so that a wallet has both without reading the history.
  add refused_at timestamptz,
  add refusal_reason text,
  add check (fleet_id is null or vehicle_id is null);
create index on documents (fleet_id) where fleet_id is not null;

update documents set refused_at = event.created_at, refusal_reason = event.reason
from (
  select distinct on (document_id) document_id, created_at, reason from document_events
  where revoked or to_status = 'rejected' order by document_id, seq desc) event
where event.document_id = documents.id;

-- Nobody need review the papers of a car that has been removed.
with withdrawn as (
  update documents set status = 'archived', archived_at = greatest(retired_at, documents.created_at)
  from vehicles
  where vehicles.id = vehicle_id and retired_at is not null and status = 'pending'
    and type not in ('licence', 'hire_licence', 'background_check')
  returning documents.id, archived_at),
dequeued as (delete from review_items where id in (select id from withdrawn))
insert into document_events (document_id, from_status, to_status, reason, created_at)
select id, 'pending', 'archived', 'its vehicle was removed', archived_at from withdrawn;
