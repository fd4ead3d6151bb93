-- When the reminder job next needs to look at this person's wallet. Without it, every run would
-- read every document in its last month.
alter table trust_scores add remind_at timestamptz;

update trust_scores set remind_at = 'epoch'
where driver_id in (select owner_id from documents where status = 'valid');

create index on trust_scores (remind_at) where remind_at is not null;
