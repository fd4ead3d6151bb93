-- An Idempotency-Key that has been used. It names the record that its write gave, and holds no copy.
create table request_keys (
  -- A user's id or, for signing in, a keyed hash of the request.
  caller text not null,
  key text not null,
  request_hash text,
  -- Null when the write gave no record, or the one whose id is in its path.
  record_id uuid,
  -- A refusal whose effects were kept, such as a wrong PIN.
  refusal jsonb,
  expires_at timestamptz not null,
  primary key (caller, key)
);

insert into request_keys
select user_id, key, request_hash, (parsed ->> 'id')::uuid, parsed -> 'refusal',
  created_at + interval '24 hours'
from stored_replies, cast(reply as jsonb) as parsed;

insert into request_keys (caller, key, expires_at)
select contact_hash, sent_for, expires_at from sign_in_codes where sent_for is not null;

-- Why an invite's code did not reach its contact. Null once it has been sent.
alter table fleet_members add not_sent_reason text;
update fleet_members set not_sent_reason = parsed ->> 'notSentReason'
from stored_replies, cast(reply as jsonb) as parsed
where reply like '%"notSentReason":"%' and fleet_members.id = (parsed ->> 'id')::uuid;

drop table stored_replies;

-- A code is now deleted when it is used.
delete from sign_in_codes where used_by is not null;
alter table sign_in_codes drop sent_for, drop used_by;
