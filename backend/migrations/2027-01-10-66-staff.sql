-- The reviewer who has an item open, so that colleagues are sent to another.
alter table review_items add opened_by uuid references users, add opened_until timestamptz;
create index on review_items (opened_by) where opened_by is not null;

-- A keyed hash of each word of an approved name, for admins' searches. The server fills in the
-- names that were approved earlier, since only it has the key.
alter table verifications add name_hashes text[];
create index on verifications using gin (name_hashes);
create index names_to_hash on verifications (seq)
  where approved_at is not null and sealed_fields is not null and name_hashes is null;

create index closed_reports on ride_reports (seq) where closed_at is not null;
