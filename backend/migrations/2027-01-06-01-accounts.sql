-- `seq` columns give every list a stable order and a cheap cursor.

create function refuse_change() returns trigger language plpgsql as $$
begin
  raise exception '% on % is not allowed: the record is permanent', tg_op, tg_table_name;
end $$;

create table users (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity unique,
  contact text unique,
  display_name text,
  public_name text,
  search_text text not null default '',
  country_code text,
  time_zone text not null,
  modes text[] not null default '{passenger}',
  muted_topics text[] not null default '{}',
  staff_role text not null default 'none' check (staff_role in ('none', 'reviewer', 'admin')),
  status text not null default 'active'
    check (status in ('active', 'suspended', 'deletion_requested')),
  suspension_reason text,
  verification_status text not null default 'none'
    check (verification_status in ('none', 'pending', 'in_review', 'approved', 'rejected')),
  deletion_requested_at timestamptz,
  erased_at timestamptz,
  created_at timestamptz not null
);
create index on users (status) where staff_role = 'admin';

create table deletion_requests (
  user_id uuid primary key references users,
  seq bigint generated always as identity unique
);

-- Contacts and codes are keyed hashes here and in rate_limits.
create table sign_in_codes (
  contact_hash text primary key,
  code_hash text not null,
  tries integer not null,
  expires_at timestamptz not null
);

-- The layout that rate-limiter-flexible expects.
create table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);

-- The layout that Socket.IO's PostgreSQL adapter expects.
create table socket_io_attachments (
  id bigserial unique,
  created_at timestamptz default now(),
  payload bytea
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  expires_at timestamptz not null
);
create index on sessions (user_id);

create table stored_replies (
  user_id uuid not null references users,
  key text not null,
  request_hash text not null,
  reply text,
  created_at timestamptz not null,
  primary key (user_id, key)
);

create table notifications (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  user_id uuid not null references users,
  -- Whose name or words the text holds, so that erasure can find it.
  about_user_id uuid references users,
  kind text not null,
  title text not null,
  body text not null,
  data jsonb not null,
  read_at timestamptz,
  created_at timestamptz not null
);
create index on notifications (user_id, seq);
create index on notifications (user_id) where read_at is null;
create index on notifications (about_user_id) where about_user_id is not null;

create table devices (
  id uuid primary key default gen_random_uuid(),
  token text not null unique,
  platform text not null,
  user_id uuid not null references users,
  session_id uuid not null references sessions on delete cascade,
  created_at timestamptz not null
);
create index on devices (user_id);
create index on devices (session_id);

create table push_queue (
  seq bigint generated always as identity primary key,
  device_id uuid not null references devices on delete cascade,
  title text not null,
  body text not null,
  data jsonb not null,
  created_at timestamptz not null
);
create index on push_queue (device_id);

create table audit_entries (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity unique,
  actor_id uuid not null references users,
  action text not null,
  target_type text not null,
  target_id uuid not null,
  -- The person whom the target belongs to.
  subject_id uuid references users,
  reason text,
  before jsonb,
  after jsonb,
  created_at timestamptz not null
);
create index on audit_entries (actor_id, seq);
create index on audit_entries (target_id, seq);
create index on audit_entries (action, seq);

create trigger append_only before update or delete or truncate on audit_entries
  for each statement execute function refuse_change();
