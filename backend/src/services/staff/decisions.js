import { canRevoke } from '#common/documents.js';
import { problem } from '../../errors.js';
import { findRow } from '../../database/rows.js';
import { lockUser } from '../work/users.js';
import { writeAudit } from '../work/audit.js';
import { excludesPassengers } from '../verification/checkQueue.js';
import { decideDocument, revokeDocument } from '../verification/documentVerdicts.js';
import { decideIdentity, revokeIdentity } from '../verification/identityVerdicts.js';
import { getReviewed, nextReviewId } from './reviewQueue.js';

const KINDS = {
  identity: { targetType: 'verification', decision: decideIdentity, revoke: revokeIdentity },
  document: { targetType: 'document', decision: decideDocument, revoke: revokeDocument },
};

async function whyUndecidable({ db }, row, owner, { outcome, confirm }) {
  if ((await findRow(db, 'reviewItems', row.id))?.ready) {
    if (outcome !== 'approved' || confirm || row.type !== 'insurance') return null;
    const checked = await findRow(db, 'itemChecks', row.id);
    return excludesPassengers(checked?.results) && 'hire_use_unconfirmed';
  }
  if (owner.status === 'deletion_requested') return 'account_closing';
  return { pending: 'not_ready', expired: 'document_expired' }[row.status] ?? 'already_decided';
}

export async function showVerdict(unit, { id }) {
  const { row } = await getReviewed(unit, id);
  return { id, status: row.status, nextId: await nextReviewId(unit) };
}

/** A staff action on someone else's item, with its audit entry. `whyNot` may give an error code. */
const staffAction =
  (action, whyNot) =>
  async (unit, { id, ...verdict }) => {
    const { ownerId } = await getReviewed(unit, id);
    if (ownerId === unit.user.id) throw problem('own_record');
    const owner = await lockUser(unit, ownerId);
    const { kind, row } = await getReviewed(unit, id);
    const obstacle = await whyNot(unit, row, owner, verdict);
    if (obstacle) throw problem(obstacle);

    const status = await KINDS[kind][action](unit, row, owner, verdict);
    await writeAudit(unit, {
      action,
      targetType: KINDS[kind].targetType,
      targetId: id,
      subjectId: ownerId,
      reason: verdict.reason,
      before: { status: row.status },
      after: { status },
    });
    return showVerdict(unit, { id });
  };

export const decide = staffAction('decision', whyUndecidable);
export const revoke = staffAction('revoke', (unit, row) => !canRevoke(row) && 'not_revocable');
