-- The limits on messages and on dropped requests read only an account's latest rows.
create index on ride_messages (sender_id, created_at);
create index on rides (passenger_id, updated_at) where status in ('cancelled', 'declined');

-- Orders the sessions that were opened in the same instant.
alter table sessions add seq bigint generated always as identity;

-- A session has one push device: the last that it registered.
delete from devices
where id not in (select distinct on (session_id) id from devices order by session_id, created_at desc);
drop index devices_session_id_idx;
alter table devices add unique (session_id);

-- A ride request must be answered within a minute, so its push goes ahead of the others.
alter table push_queue
  add urgent boolean generated always as (data @> '{"kind": "ride_request"}') stored;
drop index push_queue_seq_idx;
create index on push_queue (urgent desc, seq) where not taken;
