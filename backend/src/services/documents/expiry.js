import { isRenewed } from '#common/cover.js';
import { DOCUMENT_LABELS, EXPIRABLE_STATUSES, moveToZone, statusAt } from '#common/documents.js';
import { pick, updateRow } from '../../database/rows.js';
import { lockUser } from '../accounts/users.js';
import { refreshStanding } from '../drivers/standing.js';
import { notify } from '../notifications.js';
import { transactEach } from '../unit.js';
import { changeStatus, documentsOf } from './records.js';

async function expireWallet(unit, owner) {
  const wallet = await documentsOf(unit, owner.id);
  for (const document of wallet.filter((one) => statusAt(one, unit.now) !== one.status)) {
    await changeStatus({ ...unit, user: null }, document, 'expired', 'expired automatically');
    if (isRenewed(document, wallet)) continue;
    notify(unit, owner.id, {
      kind: 'document_expired',
      title: `${DOCUMENT_LABELS[document.type]} has expired`,
      body: 'Add the renewed document to your wallet.',
      data: { documentId: document.id },
    });
  }
  await refreshStanding(unit, owner);
}

export async function expireDocuments(parts) {
  const owners = await parts.db
    .selectFrom('documents')
    .select('ownerId')
    .distinct()
    .where('status', 'in', EXPIRABLE_STATUSES)
    .where('endsAt', '<=', parts.clock.now())
    .execute();
  await transactEach(parts, owners, async (unit, { ownerId }) =>
    expireWallet(unit, await lockUser(unit, ownerId)),
  );
}

/** Follows a locked owner's change of zone, which its own audit entry records. */
export async function moveDocumentsToZone(unit, owner) {
  const current = (await documentsOf(unit, owner.id)).filter((document) =>
    EXPIRABLE_STATUSES.includes(statusAt(document, unit.now)),
  );
  for (const document of moveToZone(current, owner.timeZone)) {
    await updateRow(unit.db, 'documents', document.id, pick(document, ['startsAt', 'endsAt']));
  }
  await expireWallet(unit, owner);
}
