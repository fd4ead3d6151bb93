import { sql } from 'kysely';
import { shortenLegalName } from '#common/accounts.js';
import { later } from '#common/calendar.js';
import { canRevoke, isAnyCarPolicy } from '#common/documents.js';
import { DAY_MS, MINUTE_MS, URGENT_RENEWAL_DAYS } from '#common/limits.js';
import { presentDocument } from '../../presenters/documents.js';
import { presentVehicle } from '../../presenters/drivers.js';
import { notFound } from '../../errors.js';
import { readPage } from '../../database/paging.js';
import { findRow, pick } from '../../database/rows.js';
import { findingsOn } from '../verification/checkFindings.js';
import { claimedNameOf } from '../verification/checkQuestions.js';
import { addVerifiedNames, approvalBefore, openSubmission } from '../cover/identities.js';
import { documentEventsOf } from '../verification/documentEvents.js';
import { verificationEventsOf } from '../verification/identitySubmissions.js';

const waitingItems = (db) => db.selectFrom('reviewItems').where('ready', '=', true);

// Looked up row by row, so that a page never joins the whole queue.
const lookUp = (eb, table, column, key) =>
  eb.selectFrom(table).select(column).whereRef(`${table}.id`, '=', `reviewItems.${key}`);

// An open review screen asks for its item more often than this, which keeps the item open.
const KEPT_OPEN_MS = 2 * MINUTE_MS;

const openingBy = ({ user, now }) => ({ openedBy: user.id, openedUntil: later(now, KEPT_OPEN_MS) });

const isOpenToColleague = ({ user, now }) =>
  sql`coalesce(opened_by <> ${user.id} and opened_until > ${now}, false)`;

const withColleague = (unit, items) =>
  items.selectAll().select(
    sql`(select coalesce(display_name, 'A colleague') from users
      where id = opened_by and ${isOpenToColleague(unit)})`.as('colleague'),
  );

/** Items that the caller may decide, and that no colleague has open. */
const freeItems = (unit) =>
  waitingItems(unit.db)
    .select('id')
    .where('ownerId', '!=', unit.user.id)
    .where((eb) => eb.not(isOpenToColleague(unit)));

/** Notes that the caller has the first of these items open, and gives its id. */
async function openFirstOf(unit, items) {
  const opened = await unit.db
    .updateTable('reviewItems')
    .set(openingBy(unit))
    .where('id', '=', items.orderBy('seq').limit(1).forUpdate().skipLocked())
    .returning('id')
    .executeTakeFirst();
  return opened?.id ?? null;
}

export const nextReviewId = (unit) => openFirstOf(unit, freeItems(unit));

/** A reviewer has one item open at a time. */
async function turnTo(unit, id) {
  await unit.db
    .updateTable('reviewItems')
    .set({ openedBy: null })
    .where('openedBy', '=', unit.user.id)
    .where('id', '!=', id)
    .execute();
  await openFirstOf(unit, freeItems(unit).where('id', '=', id));
}

const peopleIn = ({ owner, duplicates }) => [owner, ...duplicates.map((other) => other.owner)];

// The last day of the approved papers that a waiting one renews, if that is near.
const oldPaperExpiry = ({ now }) => sql`(
  select max(old.expiry_date) from documents renewal join documents old using (owner_id, type)
  where renewal.id = review_items.id and old.status = 'valid' and old.ends_at > ${now}
    and coalesce(old.vehicle_id = renewal.vehicle_id, true)
    and coalesce(old.fleet_id = renewal.fleet_id, true)
    and old.ends_at < coalesce(renewal.ends_at, 'infinity')
  having max(old.ends_at) <= ${later(now, (URGENT_RENEWAL_DAYS + 1) * DAY_MS)})`;

export async function listReviews(unit, page) {
  const query = withColleague(unit, waitingItems(unit.db)).select((eb) => [
    lookUp(eb, 'users', 'displayName', 'ownerId').as('ownerName'),
    lookUp(eb, 'documents', 'type', 'id').as('documentType'),
    oldPaperExpiry(unit).as('oldPaperExpiry'),
  ]);
  const items = await readPage(query, page, { order: 'asc' });
  const findings = await findingsOn(
    unit,
    items.data.map(({ id }) => id),
  );
  const reviews = items.map((item, index) => ({
    ...pick(item, ['id', 'kind', 'documentType', 'oldPaperExpiry', 'createdAt']),
    owner: { id: item.ownerId, displayName: item.ownerName },
    own: item.ownerId === unit.user.id,
    openedBy: item.colleague,
    ...findings[index],
  }));
  await addVerifiedNames(unit, reviews.data.flatMap(peopleIn));
  return reviews;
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

async function describeEarlier(unit, submission) {
  const row = await approvalBefore(unit, submission);
  if (!row) return null;
  return { submission: openSubmission(unit, row), revocation: await revocationOf(unit, row) };
}

async function describeIdentity(unit, row, owner) {
  const submission = openSubmission(unit, row);
  return {
    status: row.status,
    stillCounts: owner.identityId === row.id,
    fileKeys: [row.idImageKey, row.selfieKey].filter(Boolean),
    submission,
    publicName: submission.legalName && shortenLegalName(submission.legalName),
    earlier: await describeEarlier(unit, row),
    revocation: await revocationOf(unit, row),
    events: await verificationEventsOf(unit, owner.id),
  };
}

async function describeDocumentItem(unit, row, owner) {
  const document = presentDocument(row, unit.now, owner.timeZone);
  const events = await documentEventsOf(unit, row.id);
  return {
    status: document.status,
    stillCounts: document.status === 'valid',
    fileKeys: row.fileKeys,
    document,
    vehicle: row.vehicleId && presentVehicle(await findRow(unit.db, 'vehicles', row.vehicleId)),
    anyCar: isAnyCarPolicy(row),
    fleet: row.fleetId && pick(await findRow(unit.db, 'fleets', row.fleetId), ['id', 'name']),
    revocation: reasonAndTime(events.find(({ revoked }) => revoked)),
    events,
  };
}

export async function showReview(unit, { id }) {
  const { kind, ownerId, row } = await getReviewed(unit, id);
  const owner = await findRow(unit.db, 'users', ownerId);
  await turnTo(unit, id);
  const queued = unit.db.selectFrom('reviewItems').where('id', '=', id);
  const item = await withColleague(unit, queued).executeTakeFirst();
  const [findings] = await findingsOn(unit, [id], { withReadings: true });
  const review = {
    id,
    kind,
    open: item?.ready ?? false,
    openedBy: item?.colleague ?? null,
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
  await addVerifiedNames(unit, peopleIn(review));
  return review;
}
