-- The queue of pushes also carries mail and texts.
alter table push_queue rename to outbox;
alter index push_queue_pkey rename to outbox_pkey;
alter index push_queue_device_id_idx rename to outbox_device_id_idx;
alter table outbox rename constraint push_queue_device_id_fkey to outbox_device_id_fkey;
drop index push_queue_urgent_seq_idx;
alter table outbox alter urgent drop expression;
alter table outbox
  alter urgent set default false,
  alter urgent set not null,
  alter device_id drop not null,
  alter data set default '{}',
  add channel text not null default 'push' check (channel in ('push', 'mail', 'text')),
  add user_id uuid references users,
  add contact text,
  add retry_at timestamptz;
create index on outbox (channel, urgent desc, seq) where not taken;
create index on outbox (user_id) where user_id is not null;

-- Notices expire. Those that are already stored count from now.
alter table notifications add expires_at timestamptz not null default now() + interval '365 days';
update notifications set expires_at = now() + interval '30 days'
where kind in ('ride_request', 'ride_update', 'ride_message');
create index on notifications (expires_at);

-- Reading the inbox moves one marker, however many notices it holds.
alter table users add inbox_read_seq bigint not null default 0, add inbox_read_at timestamptz;
update users set inbox_read_seq = latest.seq, inbox_read_at = latest.read_at
from (
  select user_id, max(seq) as seq, max(read_at) as read_at from notifications
  where read_at is not null group by user_id) latest
where users.id = latest.user_id;
drop index notifications_user_id_idx;
