-- These triggers ran on every ride step, and mostly wrote back what was there.

drop trigger refill_listing on trust_scores;
create trigger list_driver after insert on trust_scores
  for each row execute function refill_listing('driver_id');
create trigger refill_listing after update on trust_scores for each row
  when ((old.score, old.rating_sum, old.rating_count) <> (new.score, new.rating_sum, new.rating_count))
  execute function refill_listing('driver_id');

drop trigger one_live_ride on rides;
create trigger one_live_ride after insert on rides
  for each row execute function track_live_rides();
create trigger still_one_live_ride after update of status on rides for each row
  when (not array[old.status, new.status] <@ '{accepted,arrived,in_progress}')
  execute function track_live_rides();
