alter table rides
  -- The driver said that they had arrived, and no position has shown it yet.
  add arrival_doubted boolean not null default false,
  -- The PIN came from that doubt, and not from the passenger.
  add pin_added boolean not null default false,
  -- When the passenger was asked whether they are all right.
  add safety_check_at timestamptz,
  add follow_token text;
create unique index rides_by_follow_token on rides (follow_token) where follow_token is not null;

-- A driver keeps no address of a request that they never accepted.
update notifications set body = regexp_replace(body, ', from .*', '')
where kind = 'ride_request' and not exists (
  select from ride_events where ride_id = (data ->> 'rideId')::uuid and step = 'accept');

-- Staff's answer outlasts the other person's account. Those already removed are put back.
update notifications set about_user_id = null where kind = 'report_closed';
update notifications set title = 'Your report has an answer', body = report.reason
from ride_reports report
where notifications.kind = 'report_closed' and title = 'Details removed'
  and report.id = (data ->> 'reportId')::uuid and report.reason is not null;
