import { shortenLegalName } from '#common/accounts.js';
import { canRevoke, isAnyCarPolicy } from '#common/documents.js';
import { presentDocument } from '../../presenters/documents.js';
import { presentVehicle } from '../../presenters/drivers.js';
import { notFound } from '../../errors.js';
import { readPage } from '../../database/paging.js';
import { findRow, pick } from '../../database/rows.js';
import { findingsOn } from '../verification/checkFindings.js';
import { claimedNameOf } from '../verification/checkQuestions.js';
import { openSubmission, submissionsOf } from '../cover/identities.js';
import { documentEventsOf } from '../verification/documentEvents.js';
import { verificationEventsOf } from '../verification/identitySubmissions.js';

const waitingItems = (db) => db.selectFrom('reviewItems').where('ready', '=', true);

// Looked up row by row, so that a page never joins the whole queue.
const lookUp = (eb, table, column, key) =>
  eb.selectFrom(table).select(column).whereRef(`${table}.id`, '=', `reviewItems.${key}`);

export async function listReviews(unit, page) {
  const query = waitingItems(unit.db)
    .selectAll()
    .select((eb) => [
      lookUp(eb, 'users', 'displayName', 'ownerId').as('ownerName'),
      lookUp(eb, 'documents', 'type', 'id').as('documentType'),
    ]);
  const items = await readPage(query, page, { order: 'asc' });
  const findings = await findingsOn(
    unit,
    items.data.map(({ id }) => id),
  );
  return items.map((item, index) => ({
    ...pick(item, ['id', 'kind', 'documentType', 'createdAt']),
    owner: { id: item.ownerId, displayName: item.ownerName },
    own: item.ownerId === unit.user.id,
    ...findings[index],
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

const reasonAndTime = (event) => (event ? pick(event, ['reason', 'createdAt']) : null);

const revocationOf = async ({ db }, { id, userId }) =>
  reasonAndTime(
    await db
      .selectFrom('verificationEvents')
      .selectAll()
      .where((eb) => eb.and({ userId, verificationId: id, kind: 'revocation' }))
      .executeTakeFirst(),
  );

async function approvalBefore(unit, { userId, seq }) {
  const row = await submissionsOf(unit, userId)
    .where('seq', '<', seq)
    .where('approvedAt', 'is not', null)
    .orderBy('seq', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!row) return null;
  return { submission: openSubmission(unit, row), revocation: await revocationOf(unit, row) };
}

async function describeIdentity(unit, row, owner) {
  const submission = openSubmission(unit, row);
  return {
    status: row.status,
    fileKeys: [row.idImageKey, row.selfieKey].filter(Boolean),
    submission,
    publicName: submission.legalName && shortenLegalName(submission.legalName),
    earlier: await approvalBefore(unit, row),
    revocation: await revocationOf(unit, row),
    events: await verificationEventsOf(unit, owner.id),
  };
}

async function describeDocumentItem(unit, row, owner) {
  const document = presentDocument(row, unit.now, owner.timeZone);
  const events = await documentEventsOf(unit, row.id);
  return {
    status: document.status,
    fileKeys: row.fileKeys,
    document,
    vehicle: row.vehicleId && presentVehicle(await findRow(unit.db, 'vehicles', row.vehicleId)),
    anyCar: isAnyCarPolicy(row),
    revocation: reasonAndTime(events.find(({ revoked }) => revoked)),
    events,
  };
}

export async function showReview(unit, { id }) {
  const { kind, ownerId, row } = await getReviewed(unit, id);
  const owner = await findRow(unit.db, 'users', ownerId);
  const item = await findRow(unit.db, 'reviewItems', id);
  const [findings] = await findingsOn(unit, [id], { withReadings: true });
  return {
    id,
    kind,
    open: item?.ready ?? false,
    revocable: canRevoke(row),
    own: ownerId === unit.user.id,
    createdAt: (item ?? row).createdAt,
    owner: {
      ...pick(owner, ['id', 'displayName', 'verificationStatus']),
      legalName: await claimedNameOf(unit, owner),
    },
    ...findings,
    ...(await (kind === 'identity' ? describeIdentity : describeDocumentItem)(unit, row, owner)),
  };
}
