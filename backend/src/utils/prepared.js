import { createHash } from 'node:crypto';
import { CompiledQuery } from 'kysely';

const PLACEHOLDERS = new Proxy({}, { get: (_, name) => Symbol(name) });

/**
 * A hot query, built once here and planned once per connection. `build(db, names)` gets a
 * placeholder for each name, and the result is called as `(unit, values) => rows`.
 * Name the columns: after a migration adds one, PostgreSQL refuses to run a prepared `*`.
 */
export function prepared(build) {
  let compiled, name;
  return async ({ db }, values) => {
    compiled ??= build(db, PLACEHOLDERS).compile(db);
    name ??= createHash('sha1').update(compiled.sql).digest('hex');
    const parameters = compiled.parameters.map((parameter) =>
      typeof parameter === 'symbol' ? (values[parameter.description] ?? null) : parameter,
    );
    // Kysely has no names for statements, but hands this object to the driver as it is.
    const statement = CompiledQuery.raw({ name, text: compiled.sql }, parameters);
    return (await db.executeQuery(statement)).rows;
  };
}
