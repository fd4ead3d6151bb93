import { presentDocument } from '../../presenters/documents.js';
import { presentVehicle } from '../../presenters/drivers.js';
import { notFound } from '../../errors.js';
import { readPage } from '../../database/paging.js';
import { findRow, pick } from '../../database/rows.js';
import { documentEventsOf } from '../documents/records.js';
import { latestSubmission, openSubmission, verificationEventsOf } from '../identity/submissions.js';

const waitingItems = (db) => db.selectFrom('reviewItems').where('ready', '=', true);

// Looked up row by row, so that a page never joins the whole queue.
const lookUp = (eb, table, column, key) =>
  eb.selectFrom(table).select(column).whereRef(`${table}.id`, '=', `reviewItems.${key}`);

export async function listReviews({ db, user }, page) {
  const query = waitingItems(db)
    .selectAll()
    .select((eb) => [
      lookUp(eb, 'users', 'displayName', 'ownerId').as('ownerName'),
      lookUp(eb, 'documents', 'type', 'id').as('documentType'),
      lookUp(eb, 'verifications', 'checks', 'id').as('checks'),
    ]);
  return (await readPage(query, page, { order: 'asc' })).map((item) => ({
    ...pick(item, ['id', 'kind', 'documentType', 'createdAt']),
    owner: { id: item.ownerId, displayName: item.ownerName },
    own: item.ownerId === user.id,
    checks: item.checks ?? [],
  }));
}

/** The oldest item that the caller may decide. */
export async function nextReviewId({ db, user }) {
  const item = await waitingItems(db)
    .select('id')
    .where('ownerId', '!=', user.id)
    .orderBy('seq')
    .limit(1)
    .executeTakeFirst();
  return item?.id ?? null;
}

/** The submission or document that an id names, whether or not it is still in the queue. */
export async function getReviewed({ db }, id) {
  const submission = await findRow(db, 'verifications', id);
  if (submission) return { kind: 'identity', ownerId: submission.userId, row: submission };
  const document = await findRow(db, 'documents', id);
  if (document) return { kind: 'document', ownerId: document.ownerId, row: document };
  throw notFound('item');
}

async function describeIdentity(unit, row, owner) {
  return {
    status: row.status,
    checks: row.checks,
    fileKeys: [row.idImageKey, row.selfieKey].filter(Boolean),
    submission: openSubmission(unit, row),
    events: await verificationEventsOf(unit, owner.id),
  };
}

async function describeDocumentItem(unit, row, owner) {
  const document = presentDocument(row, unit.now, owner.timeZone);
  return {
    status: document.status,
    checks: [],
    fileKeys: row.fileKeys,
    document,
    vehicle: row.vehicleId && presentVehicle(await findRow(unit.db, 'vehicles', row.vehicleId)),
    events: await documentEventsOf(unit, row.id),
  };
}

export async function showReview(unit, { id }) {
  const { kind, ownerId, row } = await getReviewed(unit, id);
  const owner = await findRow(unit.db, 'users', ownerId);
  const identity = await latestSubmission(unit, ownerId);
  const item = await findRow(unit.db, 'reviewItems', id);
  return {
    id,
    kind,
    open: item?.ready ?? false,
    own: ownerId === unit.user.id,
    createdAt: (item ?? row).createdAt,
    owner: {
      ...pick(owner, ['id', 'displayName', 'verificationStatus']),
      legalName: identity ? openSubmission(unit, identity).legalName : null,
    },
    ...(await (kind === 'identity' ? describeIdentity : describeDocumentItem)(unit, row, owner)),
  };
}
