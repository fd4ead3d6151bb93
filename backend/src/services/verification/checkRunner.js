import { shortenLegalName } from '#common/accounts.js';
import { unlessClaimed } from '../../database/open.js';
import { findRow } from '../../database/rows.js';
import { notify } from '../notices/notifications.js';
import { lockUser, updateUser } from '../work/users.js';
import { rememberIdentity, rememberPhotos } from './duplicates.js';
import { findCopies } from './photoCopies.js';
import { prepareQuestion } from './checkQuestions.js';
import { beginTry, excludesPassengers, finishChecks, nextToCheck } from './checkQueue.js';
import { openSubmission } from '../cover/identities.js';
import { transact } from '../work/unit.js';
import { recordVerification } from './identitySubmissions.js';

// So that an image which brings the server down cannot do so on every start.
const MAX_TRIES = 3;

/** The keys of the item's photos and their copies, and the partner's `answer` if it gives one. */
async function examine(parts, item) {
  const findings = { photoKeys: [] };
  if (item.tries > MAX_TRIES) return findings;
  try {
    const { question, photos } = await prepareQuestion(parts, item);
    for (const [key, image] of photos) {
      findings.photoKeys.push(key, ...(await findCopies(parts, key, image)));
    }
    // An ID that an earlier release checked is read again for its number, which was not kept then.
    if (item.state === 'waiting' || item.kind === 'identity')
      findings.answer = await parts.partner.check(question);
  } catch (err) {
    // Nobody waits for an old item's hashes, so they are tried again at the next run.
    if (item.state !== 'waiting') throw err;
    if (!parts.stopping.aborted) parts.logger.warn({ err, id: item.id }, 'Checks could not run');
  }
  return findings;
}

async function passToReviewers(unit, user, submission, answer) {
  await unit.db
    .updateTable('reviewItems')
    .set({ ready: true })
    .where('id', '=', submission.id)
    .execute();
  const event = {
    kind: 'partner_result',
    status: 'in_review',
    reason: answer ? 'Automatic checks finished' : 'Automatic checks could not run',
    partnerRef: answer?.reference,
  };
  await recordVerification(unit, { user, submission, event });
}

/** A name that 0.2.0 shortened can show a title or a whole surname. */
async function correctPublicName(unit, user, { legalName }) {
  const publicName = shortenLegalName(legalName);
  if (publicName !== user.publicName) await updateUser(unit, user, { publicName });
}

/** A policy can be approved before its checks end. */
async function warnApprover(unit, { id }) {
  const { status } = await findRow(unit.db, 'documents', id);
  if (status !== 'valid') return;
  const approval = await unit.db
    .selectFrom('documentEvents')
    .select('actorId')
    .where((eb) => eb.and({ documentId: id, fromStatus: 'pending', toStatus: 'valid' }))
    .orderBy('seq', 'desc')
    .executeTakeFirstOrThrow();
  await notify(unit, approval.actorId, {
    kind: 'review_warning',
    title: 'A policy that you approved may exclude passengers',
    body: 'Its automatic checks ended after your approval. Read its use again, and revoke it if it does not cover hire.',
    data: { reviewId: id },
  });
}

async function record(unit, item, { photoKeys, answer }) {
  const owner = await lockUser(unit, item.ownerId);
  if (!(await finishChecks(unit, item, answer))) return;
  await rememberPhotos(unit, item, photoKeys);
  if (item.kind !== 'identity')
    return excludesPassengers(answer?.checks) && warnApprover(unit, item);

  const submission = await findRow(unit.db, 'verifications', item.id);
  const identity = openSubmission(unit, submission);
  await rememberIdentity(unit, item, { ...identity, idNumber: answer?.idNumber });
  if (owner.identityId === item.id) await correctPublicName(unit, owner, identity);
  if (submission.status === 'pending') await passToReviewers(unit, owner, submission, answer);
}

async function check(parts, id) {
  const item = await beginTry(parts, id);
  if (!item) return;
  const findings = await examine(parts, item);
  if (!parts.stopping.aborted) await transact(parts, null, (unit) => record(unit, item, findings));
}

/** Whatever the partner says, or fails to, a person then decides. */
async function checkQueued(parts, { urgent }) {
  const withOtherServers = new Set();
  while (!parts.stopping.aborted) {
    const id = await nextToCheck(parts, urgent, [...withOtherServers]);
    if (!id) return;
    withOtherServers.add(id);
    await unlessClaimed(parts.database, id, () => {
      withOtherServers.delete(id);
      return check(parts, id);
    });
  }
}

// Two jobs, so that no identity waits for a paper to be finished.
export const checkIdentities = (parts) => checkQueued(parts, { urgent: true });
export const checkPapers = (parts) => checkQueued(parts, { urgent: false });

export const loadReader = ({ partner, logger, stopping }) =>
  partner.load().catch((err) => {
    if (stopping.aborted) return;
    logger.error(
      { err },
      'The document reader cannot load, so no photo will be checked or read. It needs glibc on Linux (not Alpine), and the Visual C++ runtime on Windows.',
    );
  });
