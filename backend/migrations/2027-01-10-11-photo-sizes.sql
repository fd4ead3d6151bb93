-- For the limit on photos stored in a day. Earlier files count as nothing.
alter table files add megabytes float8 not null default 0;
