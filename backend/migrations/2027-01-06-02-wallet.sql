create table files (
  key uuid primary key,
  owner_id uuid not null references users,
  content_type text not null,
  created_at timestamptz not null
);
create index on files (owner_id);

create table verifications (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  user_id uuid not null references users,
  status text not null check (status in ('pending', 'in_review', 'approved', 'rejected')),
  -- Legal name, date of birth and country, encrypted.
  sealed_fields bytea,
  id_image_key uuid,
  selfie_key uuid,
  checks jsonb not null default '[]',
  partner_tries integer not null default 0,
  created_at timestamptz not null
);
create index on verifications (user_id, seq);
create index on verifications (seq) where status = 'pending';
create unique index one_open_verification on verifications (user_id)
  where status in ('pending', 'in_review');

create table verification_events (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  user_id uuid not null references users,
  verification_id uuid not null references verifications,
  kind text not null check (kind in ('submitted', 'partner_result', 'decision')),
  status text not null,
  reason text,
  actor_id uuid references users,
  partner_ref text,
  created_at timestamptz not null
);
create index on verification_events (user_id, seq);

create table fleets (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  operator_id uuid not null references users,
  name text not null,
  created_at timestamptz not null
);
create index on fleets (operator_id, seq);

-- A vehicle is never edited, only retired, so a ride that names one has it frozen.
create table vehicles (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  owner_id uuid not null references users,
  fleet_id uuid references fleets,
  make text not null,
  model text not null,
  colour text not null,
  plate text,
  seats integer not null,
  retired_at timestamptz,
  created_at timestamptz not null
);
create index on vehicles (owner_id);
create index on vehicles (fleet_id) where fleet_id is not null;

create table documents (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  owner_id uuid not null references users,
  vehicle_id uuid references vehicles,
  type text not null
    check (type in ('licence', 'insurance', 'vehicle_registration', 'background_check', 'other')),
  issuer text,
  number_masked text,
  issue_date date not null,
  expiry_date date not null check (expiry_date >= issue_date),
  -- The two dates as instants in the owner's time zone.
  starts_at timestamptz not null,
  ends_at timestamptz not null,
  status text not null check (status in ('pending', 'valid', 'rejected', 'expired', 'archived')),
  file_keys text[] not null default '{}',
  replaced_by_id uuid references documents,
  approved_at timestamptz,
  archived_at timestamptz,
  created_at timestamptz not null
);
create index on documents (owner_id, seq);
create index on documents (ends_at) where status in ('pending', 'valid');

create table document_events (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  document_id uuid not null references documents,
  from_status text,
  to_status text not null,
  reason text,
  actor_id uuid references users,
  created_at timestamptz not null
);
create index on document_events (document_id, seq);

create table reminders_sent (
  document_id uuid not null references documents,
  threshold integer not null,
  sent_at timestamptz not null,
  primary key (document_id, threshold)
);

-- The open review queue. `id` is the verification's or the document's own.
create table review_items (
  id uuid primary key,
  seq bigint generated always as identity unique,
  kind text not null check (kind in ('identity', 'document')),
  owner_id uuid not null references users,
  -- False while the partner is still checking: the item keeps its place but is not shown.
  ready boolean not null,
  created_at timestamptz not null
);

create trigger append_only before update or delete or truncate on verification_events
  for each statement execute function refuse_change();
create trigger append_only before update or delete or truncate on document_events
  for each statement execute function refuse_change();
create trigger never_deleted before delete or truncate on documents
  for each statement execute function refuse_change();

create table fleet_members (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  fleet_id uuid not null references fleets,
  driver_id uuid references users,
  contact text not null,
  status text not null check (status in ('invited', 'revoked', 'active', 'suspended', 'left')),
  invite_code text not null unique,
  suspension_reason text,
  -- Kept current by refreshStanding, so that the roster filters and counts by index.
  compliance text,
  compliance_cause jsonb,
  invited_at timestamptz not null,
  joined_at timestamptz
);
create index on fleet_members (fleet_id, seq) where status in ('invited', 'active', 'suspended');
create index on fleet_members (fleet_id, compliance, seq);
create index on fleet_members (contact);
create unique index one_membership on fleet_members (driver_id, fleet_id)
  where status in ('active', 'suspended');
