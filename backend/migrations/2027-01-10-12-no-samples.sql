-- ANALYZE keeps samples of each column's values in pg_statistic, where erasure cannot reach them,
-- and leaves them there when a table becomes empty. This turns sampling off for every column that
-- can hold people's details. The server calls it after its migrations, to cover new columns too.
create function stop_sampling() returns void language plpgsql as $$
declare
  target record;
begin
  for target in
    select relname, attname, format_type(atttypid, atttypmod) as type, exists (
      select from pg_stats
      where (schemaname, tablename, pg_stats.attname) = (current_schema, relname, col.attname)
    ) as sampled
    from pg_attribute col join pg_class on pg_class.oid = attrelid
    where relnamespace = current_schema::regnamespace and relkind = 'r'
      and attstattarget is distinct from 0 and not attisdropped
      and atttypid = any('{text, text[], jsonb, bytea}'::regtype[])
      and relname not in ('imported_places', 'map_shapes', 'place_words')
      -- These hold only states and ids, and queries are planned by them.
      and attname not in (
        'action', 'actor', 'after', 'channel', 'compliance', 'currency', 'data', 'kind', 'mark',
        'staff_role', 'state', 'status', 'step', 'target_type', 'type', 'verification_status')
  loop
    -- Setting the same type again drops the samples. It needs no superuser, and rewrites no rows.
    if target.sampled then
      execute format('alter table %I alter %I type %s', target.relname, target.attname, target.type);
    end if;
    execute format('alter table %I alter %I set statistics 0', target.relname, target.attname);
  end loop;
end $$;

-- A column's type cannot be set while a trigger or another column depends on it.
drop trigger refill_listing on users;
alter table vehicles drop plate_key;
select stop_sampling();
alter table vehicles add plate_key text generated always as (plate_key(plate)) stored;
create index on vehicles (plate_key);
create trigger refill_listing after update of public_name on users
  for each row execute function refill_listing('id');
