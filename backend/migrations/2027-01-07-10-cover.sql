alter table documents
  drop constraint documents_type_check,
  add check (type in ('licence', 'hire_licence', 'insurance', 'vehicle_licence',
    'vehicle_inspection', 'vehicle_registration', 'background_check', 'other')),
  alter expiry_date drop not null,
  alter ends_at drop not null,
  add revoked_at timestamptz;
create index on documents (vehicle_id) where vehicle_id is not null;

alter table document_events add revoked boolean not null default false;

alter table verification_events
  drop constraint verification_events_kind_check,
  add check (kind in ('submitted', 'partner_result', 'decision', 'revocation'));

alter table verifications add approved_at timestamptz, add revoked_at timestamptz;
update verifications set approved_at = event.created_at
from verification_events event
where event.verification_id = verifications.id and event.status = 'approved';

-- The approved submission that counts.
alter table users add identity_id uuid references verifications;
update users set identity_id = approved.id
from verifications approved where approved.user_id = users.id and approved.status = 'approved';

-- What follows from a driver's papers, kept so that searches and rosters need not work it out.
create table standings (
  driver_id uuid primary key references users,
  -- The vehicle of their ride, or else of their offer. The next two columns are for that one.
  vehicle_id uuid references vehicles,
  covered_until timestamptz,
  -- For each required type, in order, the papers that count one after another: [{id, endsAt}].
  runs json not null default '{}',
  compliance text,
  compliance_cause jsonb,
  next_expiry jsonb,
  -- The types that were required when this row was written.
  required_types text[] not null default '{}',
  -- When time alone can next change it.
  recheck_at timestamptz
);
create index on standings (recheck_at) where recheck_at is not null;

-- With no required types, these rows are judged afresh when the server starts.
insert into standings (driver_id)
select id from users
where erased_at is null and id in (
  select owner_id from documents
  union select driver_id from ride_offers
  union select driver_id from fleet_members);

update standings set compliance = member.compliance, compliance_cause = member.compliance_cause
from fleet_members member where member.driver_id = standings.driver_id and member.status = 'active';

-- When the reminder job next needs to look at a wallet.
create table reminder_times (
  owner_id uuid primary key references users,
  due_at timestamptz
);
create index on reminder_times (due_at) where due_at is not null;
insert into reminder_times
select driver_id, remind_at from trust_scores where remind_at is not null;

-- The identity and the papers that covered a ride when it was accepted.
create table ride_covers (
  ride_id uuid primary key references rides,
  identity_id uuid references verifications,
  document_ids uuid[] not null
);
-- The ride records have columns for as many papers as any ride had.
create index on ride_covers (cardinality(document_ids));
create index on rides (created_at, seq);

create trigger append_only before update or delete or truncate on ride_covers
  for each statement execute function refuse_change();

-- Now in standings and reminder_times.
alter table ride_offers drop covered_until;
alter table trust_scores drop recheck_at, drop remind_at;
alter table fleet_members drop compliance, drop compliance_cause;
