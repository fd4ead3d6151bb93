import { sql } from 'kysely';
import { notFound } from '../errors.js';

export const insertRow = (db, table, values) =>
  db.insertInto(table).values(values).returningAll().executeTakeFirstOrThrow();

export const updateRow = (db, table, id, changes) =>
  db.updateTable(table).set(changes).where('id', '=', id).returningAll().executeTakeFirstOrThrow();

export const findRow = (db, table, id) =>
  db.selectFrom(table).selectAll().where('id', '=', id).executeTakeFirst();

/** A query for the caller's own rows, which name them in `column`. */
export const ownRows = ({ db, user }, table, column) =>
  db.selectFrom(table).where(column, '=', user.id);

/** A condition that, unlike `in`, takes an empty list. */
export const isAnyOf = (column, ids) => sql`${sql.ref(column)} = any(${ids}::uuid[])`;

/** Rows by their ids. */
export async function findRows(db, table, ids) {
  const rows = await db.selectFrom(table).selectAll().where(isAnyOf('id', ids)).execute();
  return new Map(rows.map((row) => [row.id, row]));
}

/** The row, or a 404 that calls it a `thing`. */
export async function getRow(db, table, id, thing) {
  const row = await findRow(db, table, id);
  if (!row) throw notFound(thing);
  return row;
}

export const exists = async (query) =>
  Boolean(
    await query
      .select((eb) => eb.lit(1).as('one'))
      .limit(1)
      .executeTakeFirst(),
  );

export async function countRows(query) {
  const { count } = await query.select((eb) => eb.fn.countAll().as('count')).executeTakeFirst();
  return count;
}

export function pick(row, names) {
  const picked = {};
  for (const name of names) picked[name] = row[name];
  return picked;
}
