-- When the reminder job next needs to look at this person's wallet. Without it, every run would
-- read every document in its last month.
alter table trust_scores add remind_at timestamptz;

-- Two days before the first threshold, which allows for any time zone.
update trust_scores set remind_at = first_end - interval '32 days'
from (select owner_id, min(ends_at) as first_end from documents where status = 'valid' group by 1) wallet
where owner_id = driver_id;

create index on trust_scores (remind_at) where remind_at is not null;
