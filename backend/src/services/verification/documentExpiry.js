import { sql } from 'kysely';
import { EXPIRABLE_STATUSES, nameOf, periodAfterMove, statusAt } from '#common/documents.js';
import { renewalAdvice } from '#common/reminders.js';
import { findVehicle, isStillNeeded } from '#common/wallet.js';
import { prepared } from '../../database/prepared.js';
import { updateRow } from '../../database/rows.js';
import { visitInBatches } from '../cover/batches.js';
import { documentsOf } from '../cover/papers.js';
import { refreshAfterChanges } from '../driving/coverChanges.js';
import { notifyAll } from '../notices/notifications.js';

// What changeStatus does for one document, in one statement, since a backlog can be long.
const recordExpiries = prepared(
  (db, { ids, statuses, now }) => sql`
    with due as (
      select id, owner_id, vehicle_id, fleet_id, type, issuer, status, expiry_date, ends_at
      from unnest(${ids}::uuid[]) owner, lateral (
        select * from documents where owner_id = owner offset 0) held
      where status = any(${statuses}) and ends_at <= ${now}),
    changed as (update documents set status = 'expired' where id = any(array(select id from due))),
    dequeued as (delete from review_items where id = any(array(select id from due))),
    recorded as (
      insert into document_events (document_id, from_status, to_status, reason, created_at)
      select id, status, 'expired', 'expired automatically', ${now} from due)
    select id, owner_id, vehicle_id, fleet_id, type, issuer, status, expiry_date, ends_at from due`,
);

/** Expires what is due in locked owners' wallets. `moved` are documents that changed just before. */
async function expireWallets(unit, owners, moved = []) {
  const ids = owners.map(({ id }) => id);
  const expired = await recordExpiries(unit, { ids, statuses: EXPIRABLE_STATUSES, now: unit.now });
  const wallets = await refreshAfterChanges(unit, owners, [...expired, ...moved]);
  const noticeOf = (document) => {
    const wallet = wallets.get(document.ownerId);
    if (!isStillNeeded(wallet, document)) return [];
    return {
      userId: document.ownerId,
      kind: 'document_expired',
      title: `${nameOf(document, findVehicle(wallet, document.vehicleId))} has expired`,
      body: renewalAdvice(wallet, document, 'Add the renewed document to your wallet.'),
      data: { documentId: document.id },
      paper: document,
    };
  };
  await notifyAll(unit, expired.flatMap(noticeOf));
}

export function expireDocuments(parts) {
  const owners = parts.db
    .selectFrom('documents')
    .select('ownerId as id')
    .where('status', 'in', EXPIRABLE_STATUSES)
    .where('endsAt', '<=', parts.clock.now());
  return visitInBatches(parts, owners, expireWallets);
}

/** Follows a locked owner's change of zone, which its own audit entry records. */
export async function moveDocumentsToZone(unit, owner) {
  const current = (await documentsOf(unit, owner.id)).filter((document) =>
    EXPIRABLE_STATUSES.includes(statusAt(document, unit.now)),
  );
  for (const document of current)
    await updateRow(unit.db, 'documents', document.id, periodAfterMove(document, owner.timeZone));
  await expireWallets(unit, [owner], current);
}
