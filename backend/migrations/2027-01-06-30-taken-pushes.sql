-- Set before a push goes to the relay, so that neither another server nor a restart repeats it.
alter table push_queue add column taken boolean not null default false;
create index on push_queue (seq) where not taken;
