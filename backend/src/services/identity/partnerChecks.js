import { dateIn } from '#common/calendar.js';
import { unlessClaimed } from '../../database/open.js';
import { findRow, updateRow } from '../../database/rows.js';
import { lockUser } from '../accounts/users.js';
import { transact } from '../unit.js';
import { openSubmission, recordVerification } from './submissions.js';

// So that an image which brings the process down cannot do so on every start.
const MAX_TRIES = 3;

async function askPartner(parts, row) {
  const submission = await updateRow(parts.db, 'verifications', row.id, {
    partnerTries: row.partnerTries + 1,
  });
  if (submission.partnerTries > MAX_TRIES) return null;
  try {
    const { legalName, dateOfBirth, idImageKey, selfieKey } = openSubmission(parts, submission);
    return await parts.partner.check({
      legalName,
      dateOfBirth,
      today: dateIn(parts.clock.now(), 'UTC'),
      idImage: await parts.fileStore.read(idImageKey),
      selfie: await parts.fileStore.read(selfieKey),
    });
  } catch (err) {
    parts.logger.warn({ err }, 'The verification partner gave no answer');
    return null;
  }
}

async function passToReviewers(unit, { id, userId }, answer) {
  const user = await lockUser(unit, userId);
  const submission = await findRow(unit.db, 'verifications', id);
  if (submission.status !== 'pending') return;

  await updateRow(unit.db, 'verifications', id, { checks: JSON.stringify(answer?.checks ?? []) });
  await unit.db.updateTable('reviewItems').set({ ready: true }).where('id', '=', id).execute();
  const event = {
    kind: 'partner_result',
    status: 'in_review',
    reason: answer ? 'Automatic checks finished' : 'Automatic checks could not run',
    partnerRef: answer?.reference,
  };
  await recordVerification(unit, { user, submission, event });
}

async function check(parts, id, stopping) {
  const submission = await findRow(parts.db, 'verifications', id);
  if (submission.status !== 'pending') return;
  const answer = await askPartner(parts, submission);
  if (stopping.aborted) return;
  await transact(parts, null, (unit) => passToReviewers(unit, submission, answer));
}

/** Whatever the partner says, or fails to, a pending submission goes on to a person. */
export async function runPartnerChecks(parts, stopping) {
  const pending = await parts.db
    .selectFrom('verifications')
    .select('id')
    .where('status', '=', 'pending')
    .orderBy('seq')
    .execute();
  for (const { id } of pending) {
    if (stopping.aborted) return;
    await unlessClaimed(parts.database, id, () => check(parts, id, stopping));
  }
}
