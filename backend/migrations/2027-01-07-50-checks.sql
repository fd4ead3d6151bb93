-- The automatic checks of a submission or document. `id` is that item's own.
create table item_checks (
  id uuid primary key,
  -- Drawn again when the item is queued again, so that an answer about older photos is dropped.
  seq bigint generated always as identity,
  kind text not null check (kind in ('identity', 'document')),
  owner_id uuid not null references users,
  -- `skipped`: decided before documents were read.
  state text not null check (state in ('waiting', 'done', 'failed', 'skipped')),
  -- Of the work still to do, lowest first. Null when there is none.
  priority smallint,
  tries integer not null default 0,
  results jsonb not null default '[]',
  -- What was typed and what was read, for each check, encrypted.
  sealed_readings bytea
);
create index on item_checks (owner_id);
create index on item_checks (priority, seq) where priority is not null;

-- Keyed hashes. Items that share one are duplicates.
create table item_hashes (
  item_id uuid not null,
  hash text collate "C" not null,
  owner_id uuid not null references users,
  subject text not null check (subject in ('identity', 'number', 'photo')),
  primary key (item_id, hash)
);
create index on item_hashes (hash, owner_id);
create index on item_hashes (owner_id);

-- Keyed hashes of parts of a photo, which find the few photos worth comparing with it.
create table photo_patches (
  hash text collate "C" not null,
  file_key uuid not null references files on delete cascade,
  primary key (hash, file_key)
);
create index on photo_patches (file_key);

-- Stored items are hashed after all new work. Only those still in review are read as well.
insert into item_checks (id, kind, owner_id, state, priority, results)
select id, 'identity', user_id,
  case status when 'pending' then 'waiting' else
    case checks when '[]' then 'failed' else 'done' end end,
  case status when 'pending' then 1 else 30000 end,
  checks
from verifications where sealed_fields is not null order by seq;

insert into item_checks (id, kind, owner_id, state, priority)
select id, 'document', owner_id,
  case status when 'pending' then 'waiting' else 'skipped' end,
  case status when 'pending' then 2 else 30000 end
from documents where file_keys <> '{}' order by seq;

alter table verifications drop column checks, drop column partner_tries;
