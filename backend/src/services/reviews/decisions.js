import { shortenLegalName } from '#common/accounts.js';
import { DOCUMENT_LABELS, statusAt } from '#common/documents.js';
import { problem } from '../../errors.js';
import { findRow } from '../../database/rows.js';
import { lockUser } from '../accounts/users.js';
import { writeAudit } from '../audit.js';
import { changeStatus } from '../documents/records.js';
import { refreshStanding } from '../drivers/standing.js';
import { openSubmission, recordVerification } from '../identity/submissions.js';
import { notify } from '../notifications.js';
import { getReviewed, nextReviewId } from './queue.js';

async function decideIdentity(unit, submission, user, { outcome, reason }) {
  const { legalName } = openSubmission(unit, submission);
  const userChanges = outcome === 'approved' && { publicName: shortenLegalName(legalName) };
  const event = { kind: 'decision', status: outcome, reason };
  await recordVerification(unit, { user, submission, event, userChanges });
  await unit.db.deleteFrom('reviewItems').where('id', '=', submission.id).execute();
  notify(unit, user.id, {
    kind: 'identity_decision',
    title: `Identity ${outcome}`,
    body: reason,
  });
  return outcome;
}

async function decideDocument(unit, document, owner, { outcome, reason }) {
  const approved = outcome === 'approved';
  if (approved && statusAt(document, unit.now) === 'expired') throw problem('document_expired');
  const status = approved ? 'valid' : 'rejected';
  await changeStatus(unit, document, status, reason, approved && { approvedAt: unit.now });
  await refreshStanding(unit, owner);
  notify(unit, owner.id, {
    kind: 'document_decision',
    title: `${DOCUMENT_LABELS[document.type]} ${outcome}`,
    body: reason,
    data: { documentId: document.id },
  });
  return status;
}

function whyClosed(row, owner) {
  if (owner.status === 'deletion_requested') return 'account_closing';
  return { pending: 'not_ready', expired: 'document_expired' }[row.status] ?? 'already_decided';
}

export async function decide(unit, { id, ...decision }) {
  const { ownerId } = await getReviewed(unit, id);
  if (ownerId === unit.user.id) throw problem('own_record');
  const owner = await lockUser(unit, ownerId);
  const { kind, row } = await getReviewed(unit, id);
  const item = await findRow(unit.db, 'reviewItems', id);
  if (!item?.ready) throw problem(whyClosed(row, owner));

  const status = await (kind === 'identity' ? decideIdentity : decideDocument)(
    unit,
    row,
    owner,
    decision,
  );
  await writeAudit(unit, {
    action: 'decision',
    targetType: kind === 'identity' ? 'verification' : 'document',
    targetId: id,
    subjectId: ownerId,
    reason: decision.reason,
    before: { status: row.status },
    after: { status },
  });
  return { id, status, nextId: await nextReviewId(unit) };
}
