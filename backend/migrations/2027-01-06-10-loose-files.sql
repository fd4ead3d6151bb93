-- A file gets its row before its bytes are stored, and is loose until a record refers to it.
alter table files add column loose boolean not null default false;
create index on files (created_at) where loose;
