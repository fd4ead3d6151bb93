import { nameOf, statusAt, tiedVehicleId } from '#common/documents.js';
import { problem } from '../../errors.js';
import { findRow, findRows } from '../../database/rows.js';
import { documentsOf } from '../cover/papers.js';
import { refreshAfterChanges } from '../driving/coverChanges.js';
import { notify } from '../notices/notifications.js';
import { changeStatus, queueForReview } from './documentEvents.js';

async function announce(unit, document, owner, verb, reason) {
  if (owner.erasedAt) return;
  await refreshAfterChanges(unit, [owner], [document]);
  const vehicle = document.vehicleId && (await findRow(unit.db, 'vehicles', document.vehicleId));
  await notify(unit, owner.id, {
    kind: 'document_decision',
    title: `${nameOf(document, vehicle)} ${verb}`,
    body: reason,
    data: { documentId: document.id },
    subject: `A document of yours was ${verb}`,
    paper: document,
  });
}

/**
 * Gives the new status. A document that is back in review has covered rides already: it keeps the
 * time of its first approval, and a rejection now revokes that.
 */
export async function decideDocument(unit, document, owner, { outcome, reason }) {
  const { now } = unit;
  const approved = outcome === 'approved';
  if (approved && statusAt(document, now) === 'expired') throw problem('document_expired');
  const [status, changes] = approved
    ? ['valid', { approvedAt: document.approvedAt ?? now }]
    : ['rejected', { revokedAt: document.approvedAt && now }];
  await changeStatus(unit, document, status, reason, changes);
  await announce(unit, document, owner, outcome, reason);
  return status;
}

/** Gives the new status. An expired or archived document keeps the one that it has. */
export async function revokeDocument(unit, document, owner, { reason }) {
  const current = statusAt(document, unit.now);
  const status = current === 'valid' ? 'rejected' : current;
  await changeStatus(unit, document, status, reason, { revokedAt: unit.now });
  await announce(unit, document, owner, 'revoked', reason);
  return status;
}

/** Sends a locked owner's valid documents back to the queue, where they count for nothing. */
export async function returnToReview(unit, owner) {
  const wallet = await documentsOf(unit, owner.id);
  const cars = await findRows(unit.db, 'vehicles', wallet.map(tiedVehicleId).filter(Boolean));
  const valid = wallet.filter(
    (one) => statusAt(one, unit.now) === 'valid' && !cars.get(tiedVehicleId(one))?.retiredAt,
  );
  if (!valid.length) return;
  for (const document of valid) {
    await changeStatus(unit, document, 'pending', 'returned to review with a new identity');
    await queueForReview(unit, document);
  }
  await refreshAfterChanges(unit, [owner], valid);
  await notify(unit, owner.id, {
    kind: 'document_decision',
    title: 'Your documents are back in review',
    body: 'They count again once they have been checked against your new identity.',
    data: { documentId: valid[0].id },
  });
}
