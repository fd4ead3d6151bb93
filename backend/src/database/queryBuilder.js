import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';

const plugins = [new CamelCasePlugin({ maintainNestedObjectKeys: true })];

/** Kysely over anything with the shape of a pg pool. */
export const queryBuilderOn = (pool) =>
  new Kysely({ dialect: new PostgresDialect({ pool }), plugins });
