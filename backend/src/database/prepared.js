import { createHash } from 'node:crypto';

const PLACEHOLDERS = new Proxy({}, { get: (_, name) => Symbol(name) });

const camelCase = (column) => column.replace(/_(.)/g, (_, letter) => letter.toUpperCase());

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
  let compiled, name, columns;

  function renamed(row) {
    columns ??= Object.keys(row).map((column) => [column, camelCase(column)]);
    const copy = {};
    for (const [column, field] of columns) copy[field] = row[column];
    return copy;
  }

  return async ({ db, pool, connection = pool }, given) => {
    compiled ??= build(db, PLACEHOLDERS).compile(db);
    name ??= createHash('sha1').update(compiled.sql).digest('hex');
    const values = compiled.parameters.map((parameter) =>
      typeof parameter === 'symbol' ? valueOf(given, parameter.description) : parameter,
    );
    return (await connection.query({ name, text: compiled.sql, values })).rows.map(renamed);
  };
}
