import { createHash } from 'node:crypto';
import { sql } from 'kysely';
import pg from 'pg';

const PLACEHOLDERS = new Proxy({}, { get: (_, name) => Symbol(name) });

const fields = {};
const camelCase = (column) =>
  (fields[column] ??= column.replace(/_(.)/g, (_, letter) => letter.toUpperCase()));

function renamed(row, read = (value) => value) {
  const copy = {};
  for (const column in row) copy[camelCase(column)] = read(row[column], column);
  return copy;
}

/** A query's rows as one JSON column, so that one round trip can bring several lists. */
export const asJson = (query) =>
  sql`(select coalesce(json_agg(listed), '[]') from (${query}) listed)`;

// Unlike Date, this reads years past 9999 and the odd offsets of old dates.
const parseInstant = pg.types.getTypeParser(pg.types.builtins.TIMESTAMPTZ);

const readInstant = (value, column) =>
  value && column.endsWith('_at') ? parseInstant(value.replace('T', ' ')) : value;

/** The rows from `asJson`, as a query of their own would give them. */
export const fromJson = (rows) => rows.map((row) => renamed(row, readInstant));

function valueOf(given, name) {
  if (given[name] === undefined) throw new Error(`A prepared query got no value for ${name}.`);
  return given[name];
}

/**
 * A hot query, built once here and planned once per connection. `build(db, names)` gets a
 * placeholder for each name, and the result is called as `(unit, values) => rows`.
 * Name the columns: after a migration adds one, PostgreSQL refuses to run a prepared `*`.
 */
export function prepared(build) {
  let compiled, name;
  return async ({ db, pool, connection = pool }, given) => {
    compiled ??= build(db, PLACEHOLDERS).compile(db);
    name ??= createHash('sha1').update(compiled.sql).digest('hex');
    const values = compiled.parameters.map((parameter) =>
      typeof parameter === 'symbol' ? valueOf(given, parameter.description) : parameter,
    );
    const { rows } = await connection.query({ name, text: compiled.sql, values });
    return rows.map((row) => renamed(row));
  };
}
