import { StartupError } from '../errors.js';

const ROWS_AT_ONCE = 2000;

const TABLES = `
  select attrelid::regclass::text as name,
    string_agg(quote_ident(attname), ', ' order by attnum) filter (where attgenerated = '') as columns
  from pg_attribute join pg_class on oid = attrelid
  where relnamespace = 'public'::regnamespace and relkind = 'r' and relname <> 'migrations'
    and attnum > 0 and not attisdropped
  group by attrelid`;

const FOREIGN_KEYS = `
  select format('alter table %s drop constraint %I', conrelid::regclass, conname) as lift,
    format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as restore
  from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace`;

const SEQUENCES = `select sequencename as name, last_value::text from pg_sequences where last_value > 0`;

const rowsOf = async (client, ...statement) => (await client.query(...statement)).rows;

async function copyTable(source, target, { name, columns }) {
  await source.query(`declare copied cursor for select to_json(t)::text as json from ${name} t`);
  let count = 0;
  for (let rows; (rows = await rowsOf(source, `fetch ${ROWS_AT_ONCE} from copied`)).length;) {
    await target.query(
      `insert into ${name} (${columns}) overriding system value
       select ${columns} from json_populate_recordset(null::${name}, $1)`,
      [`[${rows.map(({ json }) => json)}]`],
    );
    count += rows.length;
  }
  await source.query('close copied');
  return count;
}

async function copyAll(source, target) {
  if ((await rowsOf(target, 'select from users limit 1')).length) {
    throw new StartupError('The database at DATABASE_URL already has users. Give an empty one.');
  }
  const foreignKeys = await rowsOf(target, FOREIGN_KEYS);
  for (const { lift } of foreignKeys) await target.query(lift);
  let count = 0;
  for (const table of await rowsOf(target, TABLES)) {
    // The rows already hold all that triggers would add.
    await target.query(`alter table ${table.name} disable trigger user; delete from ${table.name}`);
    count += await copyTable(source, target, table);
    await target.query(`alter table ${table.name} enable trigger user`);
  }
  for (const { restore } of foreignKeys) await target.query(restore);
  for (const { name, last_value } of await rowsOf(source, SEQUENCES)) {
    await target.query('select setval($1, $2)', [name, last_value]);
  }
  return count;
}

/** Copies every row between two migrated databases, all or none, and gives their number. */
export async function copyDatabase(from, to) {
  const clients = await Promise.all([from.pool.connect(), to.pool.connect()]);
  const onBoth = (statement) => Promise.all(clients.map((client) => client.query(statement)));
  try {
    await onBoth('begin');
    const count = await copyAll(...clients);
    await onBoth('commit');
    return count;
  } catch (error) {
    await onBoth('rollback');
    throw error;
  } finally {
    for (const client of clients) client.release();
  }
}
