import { readPage } from '../database/paging.js';
import { pick } from '../database/rows.js';

/** `before` and `after` hold states, ids and field names, never personal values. */
export async function writeAudit({ db, user, now }, entry) {
  await db
    .insertInto('auditEntries')
    .values({ actorId: user?.id, ...entry, createdAt: now })
    .execute();
}

const FIELDS = [
  'id',
  'actorId',
  'actorName',
  'action',
  'targetType',
  'targetId',
  'subjectId',
  'subjectName',
  'reason',
  'before',
  'after',
  'createdAt',
];

// Names are looked up on reading, so that erasure leaves only a bare id.
const nameOf = (eb, column) =>
  eb
    .selectFrom('users')
    .select((user) => user.fn.coalesce('displayName', 'contact').as('name'))
    .whereRef('users.id', '=', column);

export async function listAuditEntries({ db }, { cursor, limit, ...filters }) {
  const given = Object.entries(filters).filter(([, value]) => value);
  const query = db
    .selectFrom('auditEntries')
    .selectAll()
    .select((eb) => [
      nameOf(eb, 'actorId').as('actorName'),
      nameOf(eb, 'subjectId').as('subjectName'),
    ])
    .where((eb) => eb.and(Object.fromEntries(given)));
  return (await readPage(query, { cursor, limit })).map((entry) => pick(entry, FIELDS));
}
