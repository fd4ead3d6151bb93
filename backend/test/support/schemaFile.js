// Describes the database that the migrations build, as the text of backend/schema.sql.
import { readFile, writeFile } from 'node:fs/promises';
import { openDatabase } from '../../src/database/open.js';

const SCHEMA_FILE = new URL('../../schema.sql', import.meta.url);
export const NO_DESCRIPTION = '-- (Say here what a row is.)';

const HEADER = `-- The database as the files in migrations/ leave it: tables by name, then functions.
-- This file is for reading, and is never run. After adding a migration, run \`npm run schema\`.
-- That rewrites everything but the comment above each table, which you write here.`;

const WIDTH = 100;

const TABLES = `
  select relname as name, relpersistence = 'u' as unlogged, reloptions as options,
    (select json_agg(json_build_object(
        'name', attname, 'type', format_type(atttypid, atttypmod), 'required', attnotnull,
        'identity', attidentity <> '', 'generated', attgenerated <> '',
        'value', pg_get_expr(adbin, adrelid, true)) order by attnum)
      from pg_attribute left join pg_attrdef on (adrelid, adnum) = (attrelid, attnum)
      where attrelid = t.oid and attnum > 0 and not attisdropped) as columns,
    array(
      select json_build_object('text', pg_get_constraintdef(oid, true), 'column', (
        select attname from pg_attribute where attrelid = t.oid and array[attnum] = conkey))
      from pg_constraint where conrelid = t.oid and contype <> 'n'
      order by contype desc, conname) as constraints,
    array(
      select pg_get_indexdef(indexrelid, 0, true) from pg_index
      where indrelid = t.oid and not exists (
        select from pg_constraint where conindid = indexrelid and conrelid = t.oid)
      order by indexrelid::regclass::text) as indexes,
    array(
      select pg_get_triggerdef(oid, true) from pg_trigger
      where tgrelid = t.oid and not tgisinternal order by tgname) as triggers
  from pg_class t where relnamespace = 'public'::regnamespace and relkind = 'r' order by relname`;

const EXTENSIONS = `select extname from pg_extension where extname <> 'plpgsql' order by extname`;

const VIEWS_AND_FUNCTIONS = `
  select relname as name, format(e'create view %I as\\n%s', relname, pg_get_viewdef(oid, true)) as text
  from pg_class where relnamespace = 'public'::regnamespace and relkind = 'v'
  union all
  select proname, pg_get_functiondef(oid) from pg_proc
  where pronamespace = 'public'::regnamespace
    and not exists (select from pg_depend where objid = pg_proc.oid and deptype = 'e')
  order by name, text`;

/** PostgreSQL's own wording, brought back to the way in which the migrations are written. */
const plain = (text) =>
  text
    .replace(/'[^']*'|[A-Z]+/g, (part) => (part.startsWith("'") ? part : part.toLowerCase()))
    .replaceAll('timestamp with time zone', 'timestamptz')
    .replaceAll('double precision', 'float8')
    .replace(/(?<=')::\w+(\[\])?/g, '')
    .replace(/= any \(array\[(.*?)\]\)/g, 'in ($1)')
    .replace(/ using btree|public\./g, '');

function wrap(line, indent) {
  if (line.length <= WIDTH) return line;
  const cut = line.lastIndexOf(' ', WIDTH);
  if (cut <= indent.length) return line;
  return `${line.slice(0, cut)}\n${wrap(indent + line.slice(cut + 1), indent)}`;
}

function describeColumn({ name, type, required, identity, generated, value }, constraints) {
  const own = constraints
    .filter(({ column }) => column === name)
    .map(({ text }) => text.replace(/^(PRIMARY KEY|UNIQUE) \(\w+\)|^FOREIGN KEY \(\w+\) /, '$1'));
  const words = [
    name,
    type,
    required && !identity && !own.includes('PRIMARY KEY') && 'not null',
    identity && 'generated always as identity',
    value && (generated ? `generated always as (${value}) stored` : `default ${value}`),
    ...own,
  ];
  return words.filter(Boolean).join(' ');
}

function describeTable({ name, unlogged, options, columns, constraints, indexes, triggers }) {
  const lines = [
    ...columns.map((column) => describeColumn(column, constraints)),
    ...constraints.filter(({ column }) => !column).map(({ text }) => text),
  ];
  return [
    `create ${unlogged ? 'unlogged ' : ''}table ${name} (`,
    lines.map((line) => wrap(`  ${plain(line)}`, '    ')).join(',\n'),
    `)${options ? ` with (${options.join(', ')})` : ''};`,
    ...[...indexes, ...triggers].map((text) => wrap(`${plain(text)};`, '  ')),
  ].join('\n');
}

// A body between dollar quotes is stored as it was written, and stays so.
function describeRoutine({ text }) {
  const [head, ...body] = text.trim().replace(/;$/, '').split('$function$');
  const lines = plain(head).replace(' or replace', '').split('\n');
  return `${[lines.map((line) => wrap(line, '  ')).join('\n'), ...body].join('$$')};`;
}

const commentsIn = (text) =>
  new Map(
    [...text.matchAll(/((?:^--.*\n)+)create (?:unlogged )?table (\w+)/gm)].map(
      ([, comment, table]) => [table, comment.trim()],
    ),
  );

export const readSchemaFile = async () =>
  (await readFile(SCHEMA_FILE, 'utf8')).replaceAll('\r', '');

/** Always from the embedded database, since each version of PostgreSQL words things differently. */
export async function describeSchema() {
  const comments = commentsIn(await readSchemaFile());
  const { pool, close } = await openDatabase({ databaseUrl: 'memory:' });
  const all = async (query, describe) => (await pool.query(query)).rows.map(describe);
  const withComment = (table) =>
    `${comments.get(table.name) ?? NO_DESCRIPTION}\n${describeTable(table)}`;
  try {
    const parts = [
      HEADER,
      ...(await all(EXTENSIONS, ({ extname }) => `create extension ${extname};`)),
      ...(await all(TABLES, withComment)),
      ...(await all(VIEWS_AND_FUNCTIONS, describeRoutine)),
    ];
    return `${parts.join('\n\n')}\n`;
  } finally {
    await close();
  }
}

export const writeSchemaFile = async () => writeFile(SCHEMA_FILE, await describeSchema());
